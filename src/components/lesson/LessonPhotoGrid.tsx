import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/design/tokens';
import { useLayout } from '@/hooks/useLayout';
import { useAddLessonPhotos, useLessonPhotos } from '@/hooks/useLessonPhotos';
import type { Lesson } from '@/lib/catalogue/schemas/lesson';
import { MAX_LESSON_PHOTO_COUNT } from '@/lib/progress/lessonPhotos';

import { AddPhotoTile } from '../media/AddPhotoTile';
import { ImageSourcePicker } from '../media/ImageSourcePicker';
import { QueryView } from '../ui/QueryView';
import { Text } from '../ui/Text';
import { LessonPhotoTile } from './LessonPhotoTile';

const COLUMN_COUNT = 3;
const TILE_ASPECT_RATIO = 4 / 5;

export function LessonPhotoGrid({ lesson }: { lesson: Lesson }): ReactNode {
  const { t } = useTranslation();
  const { textWidth } = useLayout();
  const photosQuery = useLessonPhotos(lesson.id);
  const addition = useAddLessonPhotos(lesson);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const tileWidth = Math.floor((textWidth - (COLUMN_COUNT - 1) * spacing.sm) / COLUMN_COUNT);
  const tileSize = { width: tileWidth, height: tileWidth / TILE_ASPECT_RATIO };
  const emptyGridSize = { width: textWidth, height: textWidth / 2 };
  return (
    <QueryView query={photosQuery}>
      {(photos) => (
        <View style={styles.section}>
          <View style={styles.grid}>
            {photos.map((photo, index) => (
              <LessonPhotoTile
                key={photo.id}
                photo={photo}
                label={t('media.photoNumber', { number: index + 1 })}
                size={tileSize}
              />
            ))}
            {photos.length < MAX_LESSON_PHOTO_COUNT && (
              <AddPhotoTile
                size={photos.length === 0 ? emptyGridSize : tileSize}
                isLoading={addition.isPending}
                onPress={() => setIsPickerOpen(true)}
              />
            )}
          </View>
          <Text variant="caption">
            {t(photos.length === 0 ? 'media.lessonPhotosEmptyHint' : 'media.lessonPhotosHint')}
          </Text>
          {isPickerOpen && (
            <ImageSourcePicker
              maxCount={MAX_LESSON_PHOTO_COUNT - photos.length}
              onPick={addition.mutate}
              onClose={() => setIsPickerOpen(false)}
            />
          )}
        </View>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
