import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/hooks/useLanguage';
import { useLayout } from '@/hooks/useLayout';
import type { Size } from '@/lib/catalogue/schemas/primitives';

import { ContentImageRow } from '../ui/ContentImageRow';
import { ZoomableContentImage } from '../ui/ZoomableContentImage';
import { ReflectionField, type ReflectionFieldProps } from './ReflectionField';
import { StepLayout } from './StepLayout';

/** In one column, a single image leaves room for the field below it. */
const SINGLE_IMAGE_HEIGHT_FRACTION = 0.45;

export function ReflectionStep(props: ReflectionFieldProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { textWidth, isWide } = useLayout();
  const { prompt, imageIds } = props.reflection;

  function renderImages(maxSize: Size): ReactNode {
    if (imageIds.length === 1) {
      const imageSize = isWide ? maxSize : { width: textWidth, height: maxSize.height * SINGLE_IMAGE_HEIGHT_FRACTION };
      return <ZoomableContentImage imageId={imageIds[0]} maxSize={imageSize} />;
    }
    if (isWide) return <ContentImageRow imageIds={imageIds} width={maxSize.width} columnCount={imageIds.length} />;
    return <ContentImageRow imageIds={imageIds} width={textWidth} />;
  }

  return (
    <StepLayout
      overline={t('lesson.reflectionOverline')}
      title={prompt[language]}
      renderMedia={imageIds.length > 0 ? renderImages : undefined}
    >
      <ReflectionField {...props} />
    </StepLayout>
  );
}
