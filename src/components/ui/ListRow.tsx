import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/design/tokens';
import { useTheme } from '@/hooks/useTheme';

import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children' | 'label'> {
  title: string;
  /** Shown above the title. */
  caption?: string;
  /** Shown below the title. */
  description?: string;
  /** The accessible name. Defaults to the visible text. */
  label?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasDivider?: boolean;
}

export function ListRow({
  title,
  caption,
  description,
  label,
  leading,
  trailing,
  hasDivider = true,
  style,
  ...props
}: ListRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      label={label ?? [caption, title, description].filter(Boolean).join(', ')}
      style={[styles.row, hasDivider && { borderBottomWidth: sizes.borderWidth, borderColor: colors.border }, style]}
      {...props}
    >
      {leading}
      <View style={styles.text}>
        {caption !== undefined && <Text variant="caption">{caption}</Text>}
        <Text variant="label">{title}</Text>
        {description !== undefined && <Text variant="caption">{description}</Text>}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.headerHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1, paddingVertical: spacing.xs },
});
