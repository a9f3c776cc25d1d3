import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useShareFile } from '@/hooks/useShareFile';
import type { StoredPhoto } from '@/lib/media/storedPhoto';
import { showErrorToast } from '@/lib/state/toastStore';
import { useServices } from '@/services/ServicesContext';

import { StoredImage } from '../media/StoredImage';
import { Button } from '../ui/Button';
import { THUMBNAIL_STYLE } from '../ui/ContentThumbnail';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

/** Replaces saving when the photo library is denied. The system share sheet takes one file at a time. */
export function ShareImagesSheet({ images, onClose }: { images: readonly StoredPhoto[]; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { camera } = useServices();
  const shareImage = useShareFile('image/jpeg');
  if (shareImage.isPending) return null;
  return (
    <Sheet
      title={t('works.deniedTitle')}
      message={t('works.deniedMessage')}
      buttons={
        <Button
          variant="tonal"
          label={t('media.openSettings')}
          onPress={() => camera.openSettings().then(onClose, showErrorToast)}
        />
      }
      onClose={onClose}
    >
      <View>
        {images.map(({ path, thumbnailPath }, index) => (
          <ListRow
            key={path}
            title={t('works.shareImage', { number: index + 1 })}
            leading={<StoredImage path={thumbnailPath} style={THUMBNAIL_STYLE} />}
            trailing={<Icon name="share" />}
            hasDivider={index < images.length - 1}
            onPress={() => shareImage.mutate(path)}
          />
        ))}
      </View>
    </Sheet>
  );
}
