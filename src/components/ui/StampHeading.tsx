import type { ReactNode } from 'react';
import { View } from 'react-native';

import { spacing } from '@/design/tokens';
import { useLayout } from '@/hooks/useLayout';

import { ContentStamp } from './ContentStamp';
import { Reveal } from './Reveal';
import { Text } from './Text';

interface StampHeadingProps {
  imageId: string;
  overline: string;
  title: string;
  message: string;
}

const STAMP_WIDTH_PER_SCREEN_HEIGHT = 0.22;

/** The top of a completion screen: a tilted stamp above centred text. */
export function StampHeading({ imageId, overline, title, message }: StampHeadingProps): ReactNode {
  const { height } = useLayout();
  return (
    <View style={{ gap: spacing.sm }}>
      <Reveal offsetY={spacing.lg} style={{ alignSelf: 'center', marginBottom: spacing.md }}>
        <ContentStamp imageId={imageId} width={height * STAMP_WIDTH_PER_SCREEN_HEIGHT} rotationDegrees={-3} />
      </Reveal>
      <Text variant="overline" align="center">
        {overline}
      </Text>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text variant="body" color="textSecondary" align="center">
        {message}
      </Text>
    </View>
  );
}
