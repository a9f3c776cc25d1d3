import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, sizes, spacing } from '@/design/tokens';
import { useTheme } from '@/hooks/useTheme';

import { useSurfaceStyle } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  /** The visible text, if it differs from the accessible name. */
  text?: string;
  isSelected?: boolean;
  trailingIcon?: IconName;
}

/** A 36 pt pill inside a 44 pt touch target. */
export function Chip({ label, text = label, isSelected = false, trailingIcon, style, ...props }: ChipProps): ReactNode {
  const { colors } = useTheme();
  const surfaceStyle = useSurfaceStyle(isSelected);
  const foreground = isSelected ? 'background' : 'text';
  return (
    <Touchable label={label} style={[styles.target, style]} {...props}>
      <View style={[surfaceStyle, styles.pill, isSelected && { backgroundColor: colors.text }]}>
        <Text variant="chip" color={foreground} style={styles.text}>
          {text}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={foreground} />}
      </View>
    </Touchable>
  );
}

/** Wraps chips onto as many lines as they need. */
export function ChipGroup({ style, ...props }: ViewProps): ReactNode {
  return <View style={[styles.group, style]} {...props} />;
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, maxWidth: '100%', paddingVertical: spacing.xs },
  pill: {
    minHeight: sizes.touchTarget - 2 * spacing.xs,
    borderRadius: radius.full,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  text: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
