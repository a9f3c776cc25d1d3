import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/design/tokens';

import { Chip } from './Chip';

interface ChipSelectorProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  isCentered?: boolean;
}

/** A single choice as one row of chips. It extends over the screen margins and scrolls if it does not fit. */
export function ChipSelector<Value extends string | number>({
  options,
  value,
  onChange,
  isCentered = false,
}: ChipSelectorProps<Value>): ReactNode {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={[styles.row, isCentered && styles.centeredRow]}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          aria-checked={option.value === value}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  row: { paddingHorizontal: spacing.lg, gap: spacing.sm },
  centeredRow: { flexGrow: 1, justifyContent: 'center' },
});
