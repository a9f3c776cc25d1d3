import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { roundCorners } from '@/design/tokens';
import { useTheme } from '@/hooks/useTheme';

/** Rounds the corners of a picture, and outlines it so that white or black paper stands apart from the screen. */
export function CanvasFrame({ style, children, ...props }: ViewProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.frame, style]} {...props}>
      {children}
      <View style={[StyleSheet.absoluteFill, styles.outline, { borderColor: colors.border }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...roundCorners('md'), overflow: 'hidden' },
  outline: { ...roundCorners('md'), borderWidth: StyleSheet.hairlineWidth, pointerEvents: 'none' },
});
