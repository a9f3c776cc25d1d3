import { createContext, use, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

/** Provided by ScrollContent. */
export const ScrollIntoViewContext = createContext<((target: View) => void) | null>(null);

/** While isActive, the enclosing ScrollContent scrolls `children` into view whenever their layout changes. */
export function ScrollTarget({ isActive, children }: PropsWithChildren<{ isActive: boolean }>): ReactNode {
  const scrollIntoView = use(ScrollIntoViewContext);
  const viewRef = useRef<View>(null);

  function handleLayout(): void {
    if (isActive && viewRef.current) scrollIntoView?.(viewRef.current);
  }

  return (
    <View ref={viewRef} onLayout={handleLayout}>
      {children}
    </View>
  );
}
