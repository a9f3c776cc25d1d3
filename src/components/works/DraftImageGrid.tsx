import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';

import { spacing } from '@/design/tokens';
import { playHaptic } from '@/hooks/haptics';
import { useMoveDraftImage, useRemoveDraftImage } from '@/hooks/useWorks';
import type { Lesson } from '@/lib/catalogue/schemas/lesson';
import type { Size } from '@/lib/catalogue/schemas/primitives';
import { fitSize } from '@/lib/geometry';
import type { ImageSource } from '@/lib/media/storedPhoto';
import { joinDetails } from '@/lib/text/joinDetails';
import { isImageInCurrentVersion, WORK_LIMITS, type Work } from '@/lib/works/work';

import { AddPhotoTile } from '../media/AddPhotoTile';
import { ImageSourcePicker } from '../media/ImageSourcePicker';
import { PhotoViewer } from '../media/PhotoViewer';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Text } from '../ui/Text';
import { DraftImageTile } from './DraftImageTile';

const COLUMN_COUNT = 3;
const TILE_ASPECT_RATIO = 4 / 5;

interface DraftImageGridProps {
  lesson: Lesson;
  work: Work;
  /** A full grid fits in this size. */
  maxSize: Size;
  isAddingImages: boolean;
  onAddImages(sources: ImageSource[]): void;
}

export function DraftImageGrid({ lesson, work, maxSize, isAddingImages, onAddImages }: DraftImageGridProps): ReactNode {
  const { t } = useTranslation();
  const { mutate: removeImage } = useRemoveDraftImage(lesson);
  const { mutate: saveMove } = useMoveDraftImage(lesson);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [failedMoveCount, setFailedMoveCount] = useState(0);
  const [viewedPath, setViewedPath] = useState<string | null>(null);
  const [pendingRemovalPath, setPendingRemovalPath] = useState<string | null>(null);
  const { images } = work.draft;
  const viewedIndex = images.findIndex(({ path }) => path === viewedPath);

  const gridWidth = fitSize(TILE_ASPECT_RATIO, maxSize).width;
  const width = (gridWidth - (COLUMN_COUNT - 1) * spacing.sm) / COLUMN_COUNT;
  const size = { width, height: width / TILE_ASPECT_RATIO };
  const remainingCount = WORK_LIMITS.imageCount - images.length;
  // The Add tile lies over the first free cell, outside the grid, so that it takes no part in a drag.
  const addTilePosition = {
    left: (images.length % COLUMN_COUNT) * (size.width + spacing.sm),
    top: Math.floor(images.length / COLUMN_COUNT) * (size.height + spacing.sm),
  };

  /** A failure remounts the grid, which otherwise keeps showing the dragged order. */
  function moveImage(path: string, targetIndex: number): void {
    saveMove({ path, targetIndex }, { onError: () => setFailedMoveCount((count) => count + 1) });
  }

  /** Asks first if the draft may hold the only copy of the image. */
  function requestRemoval(path: string): void {
    setViewedPath(null);
    if (isImageInCurrentVersion(work, path)) removeImage(path);
    else setPendingRemovalPath(path);
  }

  return (
    <View style={{ width: gridWidth, gap: spacing.sm, zIndex: 1 }}>
      <View style={remainingCount > 0 && { minHeight: addTilePosition.top + size.height }}>
        <Sortable.Grid
          key={failedMoveCount}
          data={images}
          columns={COLUMN_COUNT}
          rowGap={spacing.sm}
          columnGap={spacing.sm}
          keyExtractor={(image) => image.path}
          onDragStart={() => playHaptic('impact')}
          onOrderChange={() => playHaptic('selection')}
          onDragEnd={({ key, toIndex }) => moveImage(key, toIndex)}
          renderItem={({ item, index }) => (
            <DraftImageTile
              image={item}
              index={index}
              imageCount={images.length}
              height={size.height}
              onOpen={() => setViewedPath(item.path)}
              onMove={(targetIndex) => moveImage(item.path, targetIndex)}
              onRemove={() => requestRemoval(item.path)}
            />
          )}
        />
        {remainingCount > 0 && (
          <View style={{ position: 'absolute', ...addTilePosition }}>
            <AddPhotoTile size={size} isLoading={isAddingImages} onPress={() => setIsPickerOpen(true)} />
          </View>
        )}
      </View>
      <Text variant="caption">
        {images.length === 0
          ? t('works.emptyHint')
          : joinDetails(
              t('works.imageCount', { number: images.length, total: WORK_LIMITS.imageCount }),
              images.length > 1 && t('works.reorderHint'),
            )}
      </Text>
      {isPickerOpen && (
        <ImageSourcePicker maxCount={remainingCount} onPick={onAddImages} onClose={() => setIsPickerOpen(false)} />
      )}
      {viewedIndex >= 0 && (
        <PhotoViewer
          photo={images[viewedIndex]}
          label={t('works.image', { number: viewedIndex + 1, total: images.length })}
          onClose={() => setViewedPath(null)}
          footer={
            <Button
              variant="tonal"
              icon="trash-2"
              label={t('works.removeImage')}
              onPress={() => requestRemoval(images[viewedIndex].path)}
            />
          }
        />
      )}
      {pendingRemovalPath !== null && (
        <ConfirmSheet
          isDestructive
          title={t('works.removeImageTitle')}
          message={t('works.removeImageMessage')}
          confirmLabel={t('works.removeImage')}
          onConfirm={() => removeImage(pendingRemovalPath)}
          onClose={() => setPendingRemovalPath(null)}
        />
      )}
    </View>
  );
}
