import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { roundCorners, sizes, spacing } from '@/design/tokens';
import { useCreateDraft } from '@/hooks/useJournalDrafts';
import { useRemoveLessonPhoto } from '@/hooks/useLessonPhotos';
import type { Size } from '@/lib/catalogue/schemas/primitives';
import type { LessonPhoto } from '@/lib/progress/lessonPhotos';

import { PhotoViewer } from '../media/PhotoViewer';
import { StoredImage } from '../media/StoredImage';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';

/** Opens the photo full screen, where it can be saved to the journal or removed. */
export function LessonPhotoTile({ photo, label, size }: { photo: LessonPhoto; label: string; size: Size }): ReactNode {
  const { t } = useTranslation();
  const { mutate: createDraft } = useCreateDraft();
  const { mutate: removePhoto } = useRemoveLessonPhoto();
  const [overlay, setOverlay] = useState<'viewer' | 'confirmRemoval' | null>(null);

  function saveToJournal(): void {
    setOverlay(null);
    createDraft(
      { source: { kind: 'stored', photo, journalEntryId: photo.journalEntryId } },
      { onSuccess: (entryId) => router.navigate(`/entry/${entryId}/edit`) },
    );
  }

  const viewerActions = (
    <View style={styles.actions}>
      <IconButton
        variant="tonal"
        icon="trash-2"
        label={t('media.removePhoto')}
        onPress={() => setOverlay('confirmRemoval')}
      />
      <Button label={t('camera.saveToJournal')} onPress={saveToJournal} style={styles.save} />
    </View>
  );
  return (
    <>
      <Touchable label={label} accessibilityHint={t('common.viewFullScreen')} onPress={() => setOverlay('viewer')}>
        <StoredImage path={photo.thumbnailPath} style={[roundCorners('md'), size]} />
      </Touchable>
      {overlay === 'viewer' && (
        <PhotoViewer photo={photo} label={label} footer={viewerActions} onClose={() => setOverlay(null)} />
      )}
      {overlay === 'confirmRemoval' && (
        <ConfirmSheet
          isDestructive
          title={t('media.removePhotoTitle')}
          message={t('media.removePhotoMessage')}
          confirmLabel={t('media.removePhoto')}
          onConfirm={() => removePhoto(photo)}
          onClose={() => setOverlay(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    width: '100%',
    maxWidth: sizes.maxActionWidth,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
  },
  save: { flex: 1 },
});
