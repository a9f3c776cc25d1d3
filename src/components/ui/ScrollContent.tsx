import { useRef, type ComponentProps, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/design/tokens';

import { ScrollIntoViewContext } from './ScrollTarget';
import { useTopEdgeFade } from './useTopEdgeFade';

interface ScrollContentProps extends Omit<ComponentProps<typeof KeyboardAwareScrollView>, 'onScroll'> {
  maxWidth?: number;
  /** Set this if neither a Footer nor the tab bar lies below. */
  hasBottomInset?: boolean;
  columnStyle?: StyleProp<ViewStyle>;
  ref?: RefObject<KeyboardAwareScrollViewRef | null>;
}

/** Keeps the focused field and its counter above the Footer, which moves with the keyboard. */
const KEYBOARD_OFFSET = sizes.buttonHeight + spacing.md + spacing.xxl;

/** A scrolling, centred column inside the screen margins. */
export function ScrollContent({
  maxWidth = sizes.maxTextWidth,
  hasBottomInset = false,
  columnStyle,
  ref,
  children,
  ...props
}: ScrollContentProps): ReactNode {
  const insets = useSafeAreaInsets();
  const ownScrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const scrollRef = ref ?? ownScrollRef;
  const columnRef = useRef<View>(null);
  const { topEdgeFade, onScroll } = useTopEdgeFade();

  /** Scrolls down until the bottom of `target` is visible, but not past its top. */
  function scrollIntoView(target: View): void {
    const viewport = scrollRef.current?.getNativeScrollRef()?.getBoundingClientRect();
    const column = columnRef.current?.getBoundingClientRect();
    if (!viewport || !column) return;
    const { top, bottom } = target.getBoundingClientRect();
    const currentOffset = viewport.top - column.top;
    const distance = Math.min(bottom + spacing.lg - viewport.bottom, top - viewport.top);
    if (distance > 0) scrollRef.current?.scrollTo({ y: currentOffset + distance });
  }

  return (
    <>
      {topEdgeFade}
      <KeyboardAwareScrollView
        ref={scrollRef}
        onScroll={onScroll}
        onContentSizeChange={() => scrollRef.current?.flashScrollIndicators()}
        bottomOffset={KEYBOARD_OFFSET}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: spacing.md + (hasBottomInset ? insets.bottom : 0) }]}
        {...props}
      >
        <View ref={columnRef} style={[styles.column, { maxWidth }, columnStyle]}>
          <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
        </View>
      </KeyboardAwareScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', paddingHorizontal: spacing.lg },
  column: { flexGrow: 1, width: '100%', gap: spacing.md },
});
