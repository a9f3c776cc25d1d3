import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { sizes, spacing } from '@/design/tokens';
import { useTheme } from '@/hooks/useTheme';

import { Text } from '../ui/Text';

export function RecordSection({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={{ gap: spacing.md, paddingTop: spacing.lg, borderTopWidth: sizes.borderWidth, borderColor: colors.border }}
    >
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}
