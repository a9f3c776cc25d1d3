import type { PropsWithChildren, ReactNode } from 'react';

import { spacing } from '@/design/tokens';
import { useLayout } from '@/hooks/useLayout';
import type { Size } from '@/lib/catalogue/schemas/primitives';

import { useImageAspectRatio } from '../ui/ContentImage';
import { FlexibleMedia } from '../ui/FlexibleMedia';
import { ScrollContent } from '../ui/ScrollContent';
import { ZoomableContentImage } from '../ui/ZoomableContentImage';
import { StepHeading, StepLayout, type StepHeadingProps } from './StepLayout';

const MIN_IMAGE_HEIGHT_FRACTION = 0.4;

/** A step that leads with one image. In one column, the image shrinks so that the text below it fits. */
export function ImageStepLayout({
  imageId,
  children,
  ...heading
}: PropsWithChildren<StepHeadingProps & { imageId: string }>): ReactNode {
  const { height, mediaWidth, isTablet, isWide } = useLayout();
  const aspectRatio = useImageAspectRatio(imageId);

  function renderImage(maxSize: Size): ReactNode {
    return <ZoomableContentImage imageId={imageId} maxSize={maxSize} />;
  }

  if (isWide) {
    return (
      <StepLayout {...heading} renderMedia={renderImage}>
        {children}
      </StepLayout>
    );
  }
  return (
    <ScrollContent columnStyle={[{ paddingTop: spacing.sm }, isTablet && { justifyContent: 'center' }]}>
      <FlexibleMedia
        aspectRatio={aspectRatio}
        maxWidth={mediaWidth}
        minHeight={height * MIN_IMAGE_HEIGHT_FRACTION}
        renderMedia={renderImage}
      />
      <StepHeading {...heading} />
      {children}
    </ScrollContent>
  );
}
