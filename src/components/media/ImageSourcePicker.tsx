import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { spacing } from '@/design/tokens';
import { requestStamp } from '@/lib/state/stampRequest';
import { showErrorToast } from '@/lib/state/toastStore';
import { useServices } from '@/services/ServicesContext';

import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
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

  switch (step) {
    case 'journal':
      return <JournalPhotoChooser {...props} />;
    case 'lessons':
      return <LessonPhotoChooser {...props} />;
    case 'cameraDenied':
      return (
        <Sheet title={t('media.cameraDeniedTitle')} onClose={onClose}>
          <Text variant="bodySmall" color="textSecondary">
            {t('media.cameraDeniedMessage')}
          </Text>
          <View style={{ gap: spacing.sm }}>
            <Button label={t('media.openSettings')} onPress={() => openSettings().catch(showErrorToast)} />
            <Button
              variant="tonal"
              label={t('media.fromLibrary')}
              onPress={() => pickFromLibrary().catch(showErrorToast)}
            />
          </View>
        </Sheet>
      );
    case 'sources':
      return (
        <Sheet title={t('media.addPhotos')} onClose={onClose}>
          <View>
            <ListRow
              title={t('media.stampCamera')}
              description={t('media.stampCameraDescription')}
              leading={<Icon name="aperture" />}
              onPress={openStampCamera}
            />
            <ListRow
              title={t('media.takePhoto')}
              leading={<Icon name="camera" />}
              onPress={() => takePhoto().catch(showErrorToast)}
            />
            <ListRow
              title={t('media.fromLibrary')}
              leading={<Icon name="image" />}
              onPress={() => pickFromLibrary().catch(showErrorToast)}
            />
            <ListRow
              title={t('media.fromJournal')}
              leading={<Icon name="bookmark" />}
              onPress={() => setStep('journal')}
            />
            <ListRow
              title={t('media.fromLessons')}
              leading={<Icon name="book-open" />}
              hasDivider={false}
              onPress={() => setStep('lessons')}
            />
          </View>
        </Sheet>
      );
  }
}
