import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/design/tokens';

import { TouchableCard } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import type { TouchableProps } from './Touchable';

interface ChoiceCardProps extends TouchableProps {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
}

/** A full-width option, with `children` below its label. */
export function ChoiceCard({ role, label, isSelected, children, ...props }: ChoiceCardProps): ReactNode {
  return (
    <TouchableCard
      role={role}
      label={label}
      aria-checked={isSelected}
      isSelected={isSelected}
      style={styles.card}
      {...props}
    >
      <View style={styles.row}>
        <Text variant="option" style={styles.label}>
          {label}
        </Text>
        <View style={styles.mark}>
          {role === 'checkbox' && (
            <Icon name={isSelected ? 'check-square' : 'square'} color={isSelected ? 'text' : 'textSecondary'} />
          )}
          {role === 'radio' && isSelected && <Icon name="check" />}
        </View>
      </View>
      {children}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md, paddingVertical: spacing.gutter, gap: spacing.sm },
  row: { minHeight: spacing.lg, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  mark: { width: 20 },
});
