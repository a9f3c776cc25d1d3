import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImageSource } from '@/lib/media/storedPhoto';
import { showErrorToast } from '@/lib/state/toastStore';
import { useServices } from '@/services/ServicesContext';

import { ActionSheet } from '../ui/ActionSheet';

interface ImageSourcePickerProps {
  maxCount: number;
  /** Receives 1 to maxCount sources. Pass them to `media.storeSources` in the operation that commits their rows. */
  onPick(sources: ImageSource[]): void;
  /** Called on dismissal, and also before onPick. */
  onClose(): void;
}

export function ImageSourcePicker({ maxCount, onPick, onClose }: ImageSourcePickerProps): ReactNode {
  const { t } = useTranslation();
  const { photoLibrary } = useServices();

  async function pickFromLibrary(): Promise<void> {
    const uris = await photoLibrary.pickImages(maxCount);
    if (uris.length > 0) onPick(uris.map((uri) => ({ kind: 'file', uri })));
  }

  return (
    <ActionSheet
      title={t('media.addPhotos')}
      actions={[
        { title: t('media.fromLibrary'), icon: 'image', onPress: () => pickFromLibrary().catch(showErrorToast) },
      ]}
      onClose={onClose}
    />
  );
}
