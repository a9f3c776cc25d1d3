import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLayout } from '@/hooks/useLayout';
import type { Lesson } from '@/lib/catalogue/schemas/lesson';

import { Section } from '../ui/Section';
import { ImagePair } from './ImagePair';
import { StepLayout } from './StepLayout';
import { TermChips } from './TermChips';

/** The lesson's text page. A tablet has room to repeat the comparison that the text explains. */
export function PrincipleStep({
  lesson,
  title,
  children,
}: PropsWithChildren<{ lesson: Lesson; title: string }>): ReactNode {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const comparison = isTablet ? lesson.pages.find((page) => page.kind === 'comparison') : undefined;
  return (
    <StepLayout
      overline={t('lesson.principle')}
      title={title}
      renderMedia={comparison && ((maxSize) => <ImagePair images={comparison.images} maxSize={maxSize} />)}
    >
      {children}
      <Section title={t('lesson.todaysWords')}>
        <TermChips terms={lesson.terms} />
      </Section>
    </StepLayout>
  );
}
