import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { spacing } from '@/design/tokens';

import { Text } from './Text';

/** Content under an overline heading. */
export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View style={{ gap: spacing.sm }}>
      <Text role="heading" variant="overline">
        {title}
      </Text>
      {children}
    </View>
  );
}
