import type { ReactNode } from 'react';

import type { StoredPhoto } from '@/lib/media/storedPhoto';

import { ImageViewer } from '../ui/ImageViewer';
import { StoredImage } from './StoredImage';

interface PhotoViewerProps {
  photo: StoredPhoto;
  label: string;
  footer?: ReactNode;
  onClose(): void;
}

export function PhotoViewer({ photo, label, footer, onClose }: PhotoViewerProps): ReactNode {
  return (
    <ImageViewer aspectRatio={photo.width / photo.height} footer={footer} onClose={onClose}>
      <StoredImage isZoomable path={photo.path} label={label} />
    </ImageViewer>
  );
}
