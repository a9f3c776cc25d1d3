import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { roundCorners, sizes, spacing } from '@/design/tokens';
import { useTheme } from '@/hooks/useTheme';

import { ZoomableContentImage } from './ZoomableContentImage';

interface ContentImageRowProps {
  imageIds: readonly string[];
  width: number;
  columnCount?: number;
  /** Outlines the unused cells of the first row. */
  hasEmptyCells?: boolean;
}

/** Uncropped, zoomable bundled images, columnCount to a row of `width`. */
export function ContentImageRow({
  imageIds,
  width,
  columnCount = 3,
  hasEmptyCells = false,
}: ContentImageRowProps): ReactNode {
  const { colors } = useTheme();
  const imageWidth = Math.floor((width - (columnCount - 1) * spacing.sm) / columnCount);
  const cellSize = { width: imageWidth, height: imageWidth * 1.25 };
  const emptyCellCount = hasEmptyCells ? Math.max(0, columnCount - imageIds.length) : 0;
  return (
    <View style={[styles.row, { width }]}>
      {imageIds.map((imageId) => (
        <ZoomableContentImage key={imageId} imageId={imageId} maxSize={cellSize} />
      ))}
      {Array.from({ length: emptyCellCount }, (_, index) => (
        <View
          key={index}
          style={[styles.emptyCell, cellSize, { backgroundColor: colors.surface, borderColor: colors.border }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  emptyCell: { ...roundCorners('md'), borderWidth: sizes.borderWidth, borderStyle: 'dashed' },
});
