import { LinearGradient } from 'expo-linear-gradient';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/design/tokens';
import { useTheme } from '@/hooks/useTheme';
import { useToastsAtTop } from '@/hooks/useToastPlacement';

interface FooterProps extends PropsWithChildren {
  /** Aligns the actions with the side pane of a StepLayout. */
  isInSidePane?: boolean;
}

/** Pins the screen's actions above the bottom inset, or above the keyboard while it is open. */
export function Footer({ isInSidePane = false, children }: FooterProps): ReactNode {
  const { colors } = useTheme();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom + spacing.xs, spacing.md);
  const [contentHeight, setContentHeight] = useState(0);
  useToastsAtTop(contentHeight > sizes.buttonHeight + spacing.md);
  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - spacing.sm }} style={isInSidePane && styles.sidePane}>
      <LinearGradient colors={[`${colors.background}00`, colors.background]} style={styles.fade} />
      <View style={[styles.footer, { backgroundColor: colors.background, paddingBottom }]}>
        <View onLayout={({ nativeEvent }) => setContentHeight(nativeEvent.layout.height)} style={styles.column}>
          {children}
        </View>
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  sidePane: { alignSelf: 'flex-end', width: sizes.sidePaneWidth },
  footer: { alignItems: 'center', paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  // As tall as the bottom padding of ScrollContent, so it covers nothing at the end of the scroll.
  fade: { position: 'absolute', top: -spacing.md, left: 0, right: 0, height: spacing.md, pointerEvents: 'none' },
  column: { width: '100%', maxWidth: sizes.maxTextWidth, gap: spacing.sm },
});
