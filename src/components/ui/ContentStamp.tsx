import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ContentImage } from './ContentImage';
import { Stamp } from './Stamp';

interface ContentStampProps {
  imageId: string;
  width: number;
  rotationDegrees?: number;
}

/** A bundled image as a raised portrait stamp. */
export function ContentStamp({ imageId, width, rotationDegrees = 0 }: ContentStampProps): ReactNode {
  return (
    <Stamp isRaised width={width} aspectRatio={4 / 5} style={{ transform: [{ rotate: `${rotationDegrees}deg` }] }}>
      <ContentImage imageId={imageId} style={StyleSheet.absoluteFill} />
    </Stamp>
  );
}
