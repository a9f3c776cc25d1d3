import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { fixedColors, roundCorners, shadows, sizes, spacing } from '@/design/tokens';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useToastPlacement } from '@/hooks/useToastPlacement';
import { hideToast, useToastStore } from '@/lib/state/toastStore';

import { Reveal } from '../ui/Reveal';
import { Text } from '../ui/Text';

const TOAST_DURATION_MS = 4500;

/** Just below the header, or just above the tab bar or a row of pinned actions, which rises with the keyboard. */
function useToastPosition(): ViewStyle {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  if (useToastPlacement() === 'top') return { top: insets.top + sizes.headerHeight + spacing.md };
  return { bottom: Math.max(keyboardHeight, insets.bottom, spacing.gutter) + sizes.buttonHeight + spacing.lg };
}

export function ToastHost(): ReactNode {
  const toast = useToastStore((state) => state.toast);
  const getErrorMessage = useErrorMessage();
  const position = useToastPosition();
  const message = toast && ('error' in toast ? getErrorMessage(toast.error) : toast.message);

  useEffect(() => {
    if (message === null) return;
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, message]);

  if (message === null) return null;
  const content = (
    <View style={[styles.container, position]}>
      <Reveal offsetY={spacing.md} style={styles.toast}>
        <Text role="alert" variant="chip" style={styles.message} align="center" maxFontSizeMultiplier={1.5}>
          {message}
        </Text>
      </Reveal>
    </View>
  );
  // An iOS modal screen is presented above the root view, so the toast needs a window-level container.
  if (Platform.OS !== 'ios') return content;
  return <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{content}</FullWindowOverlay>;
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: spacing.lg, right: spacing.lg, alignItems: 'center', pointerEvents: 'none' },
  toast: {
    ...roundCorners('xl'),
    backgroundColor: fixedColors.toastBackground,
    maxWidth: sizes.maxActionWidth,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.gutter,
    boxShadow: shadows.raised,
  },
  message: { color: fixedColors.toastText },
});
