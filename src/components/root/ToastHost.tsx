import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { roundCorners, shadows, sizes, spacing } from '@/design/tokens';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useTheme } from '@/hooks/useTheme';
import { hideToast, useToastStore } from '@/lib/state/toastStore';

import { Reveal } from '../ui/Reveal';
import { Text } from '../ui/Text';

const TOAST_DURATION_MS = 4500;

/** Shows the current toast just below the header, clear of its buttons, the pinned actions and the keyboard. */
export function ToastHost(): ReactNode {
  const toast = useToastStore((state) => state.toast);
  const getErrorMessage = useErrorMessage();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const message = toast && ('error' in toast ? getErrorMessage(toast.error) : toast.message);

  useEffect(() => {
    if (message === null) return;
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, message]);

  if (message === null) return null;
  const content = (
    <View style={[styles.container, { top: insets.top + sizes.headerHeight + spacing.sm }]}>
      <Reveal
        offsetY={-spacing.md}
        style={[styles.toast, { backgroundColor: colors.text, borderColor: colors.textSecondary }]}
      >
        <Text role="alert" variant="bodySmall" color="background" align="center" maxFontSizeMultiplier={1.5}>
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
    ...roundCorners('md'),
    width: '100%',
    maxWidth: sizes.maxActionWidth,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.gutter,
    borderWidth: StyleSheet.hairlineWidth,
    boxShadow: shadows.raised,
  },
});
