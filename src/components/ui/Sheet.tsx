import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { fixedColors, roundCorners, spacing } from '@/design/tokens';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';

import { Overlay } from './Overlay';
import { Reveal } from './Reveal';
import { ModalHeader } from './ScreenHeader';

interface SheetProps extends PropsWithChildren {
  title: string;
  /** Set it to false if a stray tap would discard slow work. */
  closesOnScrimPress?: boolean;
  onClose(): void;
}

/** A short sheet, shown while mounted: at the bottom on a phone, centred on a tablet. It holds no text field. */
export function Sheet({ title, closesOnScrimPress = true, onClose, children }: SheetProps): ReactNode {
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
            {children}
          </ScrollView>
        </Reveal>
      </Reveal>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', paddingHorizontal: spacing.sm, backgroundColor: fixedColors.scrim },
  sheet: { ...roundCorners('xl'), width: '100%', maxWidth: 480, maxHeight: '100%', overflow: 'hidden' },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
