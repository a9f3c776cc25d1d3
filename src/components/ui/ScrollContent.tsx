import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/design/tokens';

interface ScrollContentProps extends ComponentProps<typeof KeyboardAwareScrollView> {
  maxWidth?: number;
  /** Set this if neither a Footer nor the tab bar lies below. */
  hasBottomInset?: boolean;
  columnStyle?: StyleProp<ViewStyle>;
}

/** Keeps the focused field and its counter above the Footer, which moves with the keyboard. */
const KEYBOARD_OFFSET = sizes.buttonHeight + spacing.md + spacing.xxl;

/** A scrolling, centred column inside the screen margins. */
export function ScrollContent({
  maxWidth = sizes.maxTextWidth,
  hasBottomInset = false,
  columnStyle,
  children,
  ...props
}: ScrollContentProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: spacing.md + (hasBottomInset ? insets.bottom : 0) }]}
      {...props}
    >
      <View style={[styles.column, { maxWidth }, columnStyle]}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', paddingHorizontal: spacing.lg },
  column: { flexGrow: 1, width: '100%', gap: spacing.md },
});
