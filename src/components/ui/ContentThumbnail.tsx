import type { ReactNode } from 'react';

import { roundCorners, sizes } from '@/design/tokens';

import { ContentImage } from './ContentImage';

export const THUMBNAIL_STYLE = { ...roundCorners('md'), width: sizes.thumbnail, height: sizes.thumbnail };

/** The square image at the start of a ListRow. */
export function ContentThumbnail({ imageId }: { imageId: string }): ReactNode {
  return <ContentImage isDecorative imageId={imageId} style={THUMBNAIL_STYLE} />;
}
