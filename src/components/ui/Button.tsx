import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { roundCorners, sizes, spacing, type ColorName } from '@/design/tokens';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'primary' | 'tonal' | 'plain' | 'destructive';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner and disables the button. */
  isLoading?: boolean;
}

const VARIANT_COLORS: Record<ButtonVariant, { background?: ColorName; foreground: ColorName }> = {
  primary: { background: 'text', foreground: 'background' },
  tonal: { background: 'control', foreground: 'text' },
  plain: { foreground: 'text' },
  destructive: { background: 'destructive', foreground: 'background' },
};

export function Button({
  variant = 'primary',
  label,
  icon,
  isLoading = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Touchable
      label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, background && { backgroundColor: colors[background] }, style]}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={foreground} />}
      <Text variant="label" color={foreground} align="center" maxFontSizeMultiplier={1.5} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...roundCorners('lg'),
    minHeight: sizes.buttonHeight,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
});
