import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { StyleSheet, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

import { spacing } from '@/design/tokens';
import { useTheme } from '@/hooks/useTheme';

interface TopEdgeFade {
  /** Render it just before the scroll view, in a column without a gap. It takes no space. */
  topEdgeFade: ReactNode;
  onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
}

/** Fades content out at the top edge of a scroll view, only while that view is scrolled. */
export function useTopEdgeFade(): TopEdgeFade {
  const { background } = useTheme().colors;
  const [isScrolled, setIsScrolled] = useState(false);
  return {
    topEdgeFade: isScrolled && <LinearGradient colors={[background, `${background}00`]} style={styles.fade} />,
    onScroll: ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0),
  };
}

const styles = StyleSheet.create({
  fade: { height: spacing.md, marginBottom: -spacing.md, zIndex: 1, pointerEvents: 'none' },
});
