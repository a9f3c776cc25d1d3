import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, sizes, spacing } from '@/design/tokens';
import { useTheme } from '@/hooks/useTheme';
import { joinDetails } from '@/lib/text/joinDetails';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** Prefixes the accessible name of each segment. */
  label: string;
  /** An option with an icon shows it instead of its label. */
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange(value: Value): void;
  style?: StyleProp<ViewStyle>;
}

/** A single choice among a few short options: a 36 pt pill inside 44 pt touch targets. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" style={[styles.row, style]}>
      <View style={[styles.track, { backgroundColor: colors.control }]} />
      {options.map((option) => {
        const isSelected = option.value === value;
        const foreground = isSelected ? 'background' : 'text';
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={joinDetails(label, option.label)}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors.text }]}>
              {option.icon ? (
                <Icon name={option.icon} size={18} color={foreground} />
              ) : (
                <Text variant="chip" color={foreground} maxFontSizeMultiplier={1.3}>
                  {option.label}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  track: { position: 'absolute', left: 0, right: 0, top: spacing.xs, bottom: spacing.xs, borderRadius: radius.full },
  target: { flex: 1, paddingVertical: spacing.xs },
  segment: {
    minHeight: sizes.touchTarget - 2 * spacing.xs,
    borderRadius: radius.full,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
