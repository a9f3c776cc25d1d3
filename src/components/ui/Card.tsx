import type { ReactNode } from 'react';
import { View, type TextStyle, type ViewProps, type ViewStyle } from 'react-native';

import { roundCorners, sizes, spacing } from '@/design/tokens';
import { useTheme } from '@/hooks/useTheme';

import { Touchable, type TouchableProps } from './Touchable';

/** Returns the tonal fill and hairline border that cards, chips and fields share. */
export function useSurfaceStyle(isSelected = false): ViewStyle & TextStyle {
  const { colors } = useTheme();
  return {
    ...roundCorners('lg'),
    backgroundColor: colors.surface,
    borderColor: isSelected ? colors.text : colors.border,
    borderWidth: sizes.borderWidth,
    overflow: 'hidden',
  };
}

export function Card({ style, ...props }: ViewProps): ReactNode {
  return <View style={[useSurfaceStyle(), { padding: spacing.md, gap: spacing.sm }, style]} {...props} />;
}

/** Has no padding, so that an image can reach its edges. */
export function TouchableCard({ isSelected, style, ...props }: TouchableProps & { isSelected?: boolean }): ReactNode {
  return <Touchable style={[useSurfaceStyle(isSelected), style]} {...props} />;
}
