import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/hooks/useLanguage';
import { useLayout } from '@/hooks/useLayout';
import type { LessonEditor } from '@/hooks/useProgress';
import type { Lesson } from '@/lib/catalogue/schemas/lesson';
import type { Page, PageOfKind } from '@/lib/catalogue/schemas/pages';
import { fitSize } from '@/lib/geometry';

import { PageBody } from '../lesson/PageBody';
import { StepHeading, StepLayout } from '../lesson/StepLayout';
import { CanvasColumn, type CanvasProps } from './CanvasColumn';

export interface InteractivePageProps<Kind extends Page['kind']> {
  lesson: Lesson;
  page: PageOfKind<Kind>;
  editor: LessonEditor;
}

interface InteractiveLayoutProps extends CanvasProps, PropsWithChildren {
  lesson: Lesson;
  page: Page;
}

/** Up to this layout height, the introduction is condensed so that the first control shows without scrolling. */
const MAX_COMPACT_HEIGHT = 660;

/** The title, the prompt, the canvas and the controls (`children`) of an interactive page. */
export function InteractiveLayout({ lesson, page, children, ...canvas }: InteractiveLayoutProps): ReactNode {
  const { t } = useTranslation();
  const { height, isTablet, isWide } = useLayout();
  const isCompact = height <= MAX_COMPACT_HEIGHT;
  const heading = { overline: isCompact ? undefined : t('interactive.overline'), title: page.title[useLanguage()] };
  const phoneVariant = isCompact ? 'bodySmall' : 'note';
  const prompt = <PageBody body={page.body} terms={lesson.terms} variant={isTablet ? 'body' : phoneVariant} />;

  if (isWide) {
    return (
      <StepLayout {...heading} renderMedia={(maxSize) => canvas.renderCanvas(fitSize(canvas.aspectRatio, maxSize))}>
        {prompt}
        {children}
      </StepLayout>
    );
  }

  const introduction = (
    <>
      <StepHeading {...heading} />
      {prompt}
    </>
  );
  return (
    <CanvasColumn introduction={introduction} {...canvas}>
      {children}
    </CanvasColumn>
  );
}
