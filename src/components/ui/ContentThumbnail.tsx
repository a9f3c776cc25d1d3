import type { ReactNode } from 'react';

import { roundCorners, sizes } from '@/design/tokens';

import { ContentImage } from './ContentImage';

/** The square image at the start of a ListRow. */
export function ContentThumbnail({ imageId }: { imageId: string }): ReactNode {
  return (
    <ContentImage
      isDecorative
      imageId={imageId}
      style={{ ...roundCorners('md'), width: sizes.thumbnail, height: sizes.thumbnail }}
    />
  );
}
