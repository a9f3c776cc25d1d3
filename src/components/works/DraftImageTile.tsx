import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';

import { roundCorners } from '@/design/tokens';
import type { StoredPhoto } from '@/lib/media/storedPhoto';

import { StoredImage } from '../media/StoredImage';
import { ImageBadge } from '../ui/ImageBadge';

interface DraftImageTileProps {
  image: StoredPhoto;
  index: number;
  imageCount: number;
  height: number;
  onOpen(): void;
  onMove(targetIndex: number): void;
  onRemove(): void;
}

/** A tap opens the image and a hold drags it. Accessibility actions offer the same without gestures. */
export function DraftImageTile({
  image,
  index,
  imageCount,
  height,
  onOpen,
  onMove,
  onRemove,
}: DraftImageTileProps): ReactNode {
  const { t } = useTranslation();
  const actions = [
    { name: 'activate', label: t('common.viewFullScreen'), isEnabled: true, onAction: onOpen },
    { name: 'moveEarlier', label: t('works.moveEarlier'), isEnabled: index > 0, onAction: () => onMove(index - 1) },
    {
      name: 'moveLater',
      label: t('works.moveLater'),
      isEnabled: index < imageCount - 1,
      onAction: () => onMove(index + 1),
    },
    { name: 'remove', label: t('works.removeImage'), isEnabled: true, onAction: onRemove },
  ].filter((action) => action.isEnabled);
  return (
    <Sortable.Touchable onTap={onOpen}>
      <View
        accessible
        role="button"
        aria-label={t('works.image', { number: index + 1, total: imageCount })}
        accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.find(({ name }) => name === nativeEvent.actionName)?.onAction()
        }
        style={{ ...roundCorners('md'), height, overflow: 'hidden' }}
      >
        <StoredImage path={image.thumbnailPath} />
        <ImageBadge text={String(index + 1)} />
      </View>
    </Sortable.Touchable>
  );
}
