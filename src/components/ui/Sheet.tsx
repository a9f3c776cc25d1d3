import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { fixedColors, roundCorners, spacing } from '@/design/tokens';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';

import { Overlay } from './Overlay';
import { Reveal } from './Reveal';
import { ModalHeader } from './ScreenHeader';
import { Text } from './Text';

interface SheetProps extends PropsWithChildren {
  title: string;
  /** Shown above `children`. */
  message?: string;
  /** They stay visible while the message and `children` scroll. */
  buttons?: ReactNode;
  /** Set it to false if a stray tap would discard slow work. */
  closesOnScrimPress?: boolean;
  onClose(): void;
}

/** A short sheet, shown while mounted: at the bottom on a phone, centred on a tablet. It holds no text field. */
export function Sheet({
  title,
  message,
  buttons,
  closesOnScrimPress = true,
  onClose,
  children,
}: SheetProps): ReactNode {
  const { colors } = useTheme();
  const { isTablet } = useLayout();
  const insets = useSafeAreaInsets();
  return (
    <Overlay onClose={onClose}>
      <Reveal
        style={[
          styles.scrim,
          {
            justifyContent: isTablet ? 'center' : 'flex-end',
            paddingTop: insets.top + spacing.sm,
            paddingBottom: Math.max(insets.bottom, spacing.sm),
          },
        ]}
      >
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          disabled={!closesOnScrimPress}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Reveal offsetY={spacing.xxl} style={[styles.sheet, { backgroundColor: colors.sheetBackground }]}>
          <ModalHeader title={title} onClose={onClose} />
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            {message !== undefined && (
              <Text variant="bodySmall" color="textSecondary">
                {message}
              </Text>
            )}
            {children}
          </ScrollView>
          {buttons && <View style={styles.buttons}>{buttons}</View>}
        </Reveal>
      </Reveal>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', paddingHorizontal: spacing.sm, backgroundColor: fixedColors.scrim },
  sheet: {
    ...roundCorners('xl'),
    width: '100%',
    maxWidth: 480,
    maxHeight: '100%',
    paddingBottom: spacing.sm,
    overflow: 'hidden',
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  buttons: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
