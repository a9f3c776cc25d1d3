import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/hooks/useLanguage';
import { useLayout } from '@/hooks/useLayout';

import { ContentImageRow } from '../ui/ContentImageRow';
import { ReflectionField, type ReflectionFieldProps } from './ReflectionField';
import { StepLayout } from './StepLayout';

export function ReflectionStep(props: ReflectionFieldProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { textWidth } = useLayout();
  const { prompt, imageIds } = props.reflection;
  return (
    <StepLayout overline={t('lesson.reflectionOverline')} title={prompt[language]}>
      {imageIds.length > 0 && <ContentImageRow imageIds={imageIds} width={textWidth} />}
      <ReflectionField {...props} />
    </StepLayout>
  );
}
