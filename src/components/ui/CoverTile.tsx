import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { roundCorners, spacing } from '@/design/tokens';
import { useLayout } from '@/hooks/useLayout';

import { ContentImage } from './ContentImage';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CoverTileProps {
  imageId: string;
  title: string;
  caption: string;
  /** If given, the tile spans two columns, with its text in the second. */
  description?: string;
  onPress(): void;
}

/** One cell of a grid of `columnCount` columns (see useLayout) separated by `spacing.gutter`. */
export function CoverTile({ imageId, title, caption, description, onPress }: CoverTileProps): ReactNode {
  const { columnWidth } = useLayout();
  const hasDescription = description !== undefined;
  return (
    <Touchable label={`${title}, ${caption}`} onPress={onPress} style={hasDescription ? styles.row : styles.column}>
      <ContentImage isDecorative imageId={imageId} style={[styles.image, { width: columnWidth }]} />
      <View style={{ width: columnWidth }}>
        <Text variant="label">{title}</Text>
        <Text variant="caption">{caption}</Text>
        {hasDescription && (
          <Text variant="caption" color="text" numberOfLines={9} style={styles.description}>
            {description}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.gutter },
  image: { ...roundCorners('lg'), aspectRatio: 4 / 5 },
  description: { marginTop: spacing.sm },
});
