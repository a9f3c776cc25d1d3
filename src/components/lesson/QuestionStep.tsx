import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/hooks/useLanguage';
import { useLayout } from '@/hooks/useLayout';
import type { LessonEditor } from '@/hooks/useProgress';
import type { Question } from '@/lib/catalogue/schemas/question';

import { OptionList } from './OptionList';
import { QuestionImages } from './QuestionImages';
import { StepLayout } from './StepLayout';

/** In one column the images are shorter than on other steps, so that the first options are visible below them. */
function useImageScale(imageCount: number): number {
  const { isTablet, isWide } = useLayout();
  if (isWide) return 1;
  if (isTablet) return 0.8;
  return imageCount === 1 ? 0.62 : 0.72;
}

export function QuestionStep({ question, editor }: { question: Question; editor: LessonEditor }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const imageScale = useImageScale(question.imageRefs.length);
  return (
    <StepLayout
      overline={t(question.multi ? 'lesson.chooseAny' : 'lesson.chooseOne', { optionCount: question.options.length })}
      title={question.prompt[language]}
      renderMedia={({ width, height }) => (
        <QuestionImages question={question} maxSize={{ width, height: height * imageScale }} />
      )}
    >
      <OptionList question={question} editor={editor} />
    </StepLayout>
  );
}
