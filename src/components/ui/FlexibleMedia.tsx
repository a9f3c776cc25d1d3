import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '@/lib/catalogue/schemas/primitives';
import { fitSize } from '@/lib/geometry';

interface FlexibleMediaProps {
  aspectRatio: number;
  maxWidth: number;
  /** If the column does not fit with media of this height, it scrolls. */
  minHeight: number;
  renderMedia(size: Size): ReactNode;
}

/** An image that takes the height that its siblings in a ScrollContent leave. */
export function FlexibleMedia({ aspectRatio, maxWidth, minHeight, renderMedia }: FlexibleMediaProps): ReactNode {
  const [height, setHeight] = useState(minHeight);
  const maxHeight = maxWidth / aspectRatio;
  return (
    <View
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={[styles.area, { width: maxWidth, minHeight: Math.min(minHeight, maxHeight), maxHeight }]}
    >
      <View style={[StyleSheet.absoluteFill, styles.media]}>
        {renderMedia(fitSize(aspectRatio, { width: maxWidth, height }))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, alignSelf: 'center' },
  media: { alignItems: 'center' },
});
