import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/design/tokens';

import { ContentStamp } from './ContentStamp';

const ROTATIONS_DEGREES = [-7, 0, 7];

/** The first three of imageIds as overlapping stamps. */
export function StampFan({ imageIds, stampWidth }: { imageIds: readonly string[]; stampWidth: number }): ReactNode {
  return (
    <View style={styles.row}>
      {imageIds.slice(0, ROTATIONS_DEGREES.length).map((imageId, index) => (
        <View key={imageId} style={index === 1 && styles.middleStamp}>
          <ContentStamp imageId={imageId} width={stampWidth} rotationDegrees={ROTATIONS_DEGREES[index]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', paddingTop: spacing.sm },
  middleStamp: { zIndex: 1, marginHorizontal: -spacing.sm, marginTop: -spacing.sm },
});
