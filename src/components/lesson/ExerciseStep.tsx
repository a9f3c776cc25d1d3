import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/hooks/useLanguage';

import { ExerciseContent, type ExerciseContentProps } from './ExerciseContent';
import { StepLayout } from './StepLayout';

export function ExerciseStep(props: ExerciseContentProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <StepLayout overline={t('lesson.exerciseOverline')} title={props.exercise.title[language]}>
      <ExerciseContent {...props} />
    </StepLayout>
  );
}
