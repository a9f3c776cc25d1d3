import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius, roundCorners, sizes } from '@/design/tokens';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** `tonal` matches a Button beside it; `floating` is opaque, for use over an image. */
  variant?: 'plain' | 'tonal' | 'round' | 'floating';
}

export function IconButton({ icon, variant = 'plain', style, ...props }: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = {
    plain: undefined,
    tonal: colors.control,
    round: colors.control,
    floating: colors.background,
  }[variant];
  return (
    <Touchable style={[styles.button, variant === 'tonal' && styles.tonal, { backgroundColor }, style]} {...props}>
      <Icon name={icon} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tonal: { ...roundCorners('lg'), width: sizes.buttonHeight, height: sizes.buttonHeight },
});
