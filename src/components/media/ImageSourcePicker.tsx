import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { requestStamp } from '@/lib/state/stampRequest';
import { showErrorToast } from '@/lib/state/toastStore';
import { useServices } from '@/services/ServicesContext';

import { ActionList, type ListAction } from '../ui/ActionList';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import type { PhotoSelectionProps } from './PhotoChooser';
import { JournalPhotoChooser, LessonPhotoChooser } from './StoredPhotoChoosers';

/** Stores no file itself, so a picked image is never in the media directory without a row. */
export function ImageSourcePicker(props: PhotoSelectionProps): ReactNode {
  const { maxCount, onPick, onClose } = props;
  const { t } = useTranslation();
  const { camera, photoLibrary } = useServices();
  const [step, setStep] = useState<'sources' | 'journal' | 'lessons' | 'cameraDenied'>('sources');

  async function pickFromLibrary(): Promise<void> {
    onClose();
    const uris = await photoLibrary.pickImages(maxCount);
    if (uris.length > 0) onPick(uris.map((uri) => ({ kind: 'file', uri })));
  }

  function openStampCamera(): void {
    onClose();
    requestStamp((source) => onPick([source]));
    router.navigate('/capture');
  }

  async function takePhoto(): Promise<void> {
    if ((await camera.requestPermission()) !== 'granted') return setStep('cameraDenied');
    onClose();
    const uri = await camera.takeSystemPhoto();
    if (uri) onPick([{ kind: 'file', uri }]);
  }

  async function openSettings(): Promise<void> {
    setStep('sources');
    await camera.openSettings();
  }

  const sourceActions: ListAction[] = [
    {
      title: t('media.stampCamera'),
      description: t('media.stampCameraDescription'),
      icon: 'aperture',
      onPress: openStampCamera,
    },
    { title: t('media.takePhoto'), icon: 'camera', onPress: () => takePhoto().catch(showErrorToast) },
    { title: t('media.fromLibrary'), icon: 'image', onPress: () => pickFromLibrary().catch(showErrorToast) },
    { title: t('media.fromJournal'), icon: 'bookmark', onPress: () => setStep('journal') },
    { title: t('media.fromLessons'), icon: 'book-open', onPress: () => setStep('lessons') },
  ];

  switch (step) {
    case 'journal':
      return <JournalPhotoChooser {...props} onChangeSource={() => setStep('sources')} />;
    case 'lessons':
      return <LessonPhotoChooser {...props} onChangeSource={() => setStep('sources')} />;
    case 'cameraDenied':
      return (
        <Sheet
          title={t('media.cameraDeniedTitle')}
          message={t('media.cameraDeniedMessage')}
          buttons={
            <>
              <Button label={t('media.openSettings')} onPress={() => openSettings().catch(showErrorToast)} />
              <Button
                variant="tonal"
                label={t('media.fromLibrary')}
                onPress={() => pickFromLibrary().catch(showErrorToast)}
              />
            </>
          }
          onClose={onClose}
        />
      );
    case 'sources':
      return (
        <Sheet title={t('media.addPhotos')} onClose={onClose}>
          <ActionList actions={sourceActions} />
        </Sheet>
      );
  }
}
