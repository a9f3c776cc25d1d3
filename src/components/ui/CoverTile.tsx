import type { ReactNode } from 'react';

import { roundCorners, spacing } from '@/design/tokens';
import { useLayout } from '@/hooks/useLayout';

import { ContentImage } from './ContentImage';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CoverTileProps {
  imageId: string;
  title: string;
  caption: string;
  onPress(): void;
}

/** One cell of a grid of `columnCount` columns (see useLayout) separated by `spacing.gutter`. */
export function CoverTile({ imageId, title, caption, onPress }: CoverTileProps): ReactNode {
  const { columnWidth } = useLayout();
  return (
    <Touchable label={`${title}, ${caption}`} onPress={onPress} style={{ width: columnWidth }}>
      <ContentImage
        isDecorative
        imageId={imageId}
        style={{ ...roundCorners('lg'), width: columnWidth, aspectRatio: 4 / 5, marginBottom: spacing.sm }}
      />
      <Text variant="label">{title}</Text>
      <Text variant="caption">{caption}</Text>
    </Touchable>
  );
}
