import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/design/tokens';
import { textStylesByLanguage, type TextVariant } from '@/design/typography';
import { useLanguage } from '@/hooks/useLanguage';
import { useTheme } from '@/hooks/useTheme';

interface TextProps extends NativeTextProps {
  variant: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

/** Large styles grow less than body text, as the system's own text styles do. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { title: 1.4, heading: 1.6, price: 1.6, tab: 1.3 };

/** `caption` and `overline` default to the secondary colour. */
export function Text({ variant, color, align, style, ...props }: TextProps): ReactNode {
  const { colors } = useTheme();
  const textStyle = textStylesByLanguage[useLanguage()][variant];
  const defaultColor = variant === 'caption' || variant === 'overline' ? 'textSecondary' : 'text';
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[textStyle, { color: colors[color ?? defaultColor], textAlign: align }, style]}
      {...props}
    />
  );
}
