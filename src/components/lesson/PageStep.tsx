import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/hooks/useLanguage';
import type { LessonEditor } from '@/hooks/useProgress';
import type { Lesson } from '@/lib/catalogue/schemas/lesson';
import type { Page } from '@/lib/catalogue/schemas/pages';

import { ColorEditor } from '../interactive/ColorEditor';
import { CompositionEditor } from '../interactive/CompositionEditor';
import { CropEditor } from '../interactive/CropEditor';
import { ImageSequence } from '../interactive/ImageSequence';
import { TypographyEditor } from '../interactive/TypographyEditor';
import { ImagePair } from './ImagePair';
import { ImageStepLayout } from './ImageStepLayout';
import { PageBody } from './PageBody';
import { PrincipleStep } from './PrincipleStep';
import { StepLayout } from './StepLayout';

interface PageStepProps {
  lesson: Lesson;
  page: Page;
  editor: LessonEditor;
}

export function PageStep({ lesson, page, editor }: PageStepProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const title = page.title[language];
  const body = <PageBody body={page.body} terms={lesson.terms} />;
  switch (page.kind) {
    case 'image':
      return (
        <ImageStepLayout imageId={page.imageId} overline={t('lesson.look')} title={title}>
          {body}
        </ImageStepLayout>
      );
    case 'comparison':
      return (
        <StepLayout
          overline={t('lesson.compare')}
          title={title}
          renderMedia={(maxSize) => <ImagePair images={page.images} maxSize={maxSize} />}
        >
          {body}
        </StepLayout>
      );
    case 'text':
      return (
        <PrincipleStep lesson={lesson} title={title}>
          {body}
        </PrincipleStep>
      );
    case 'image_sequence':
      return <ImageSequence lesson={lesson} page={page} editor={editor} />;
    case 'crop_editor':
      return <CropEditor lesson={lesson} page={page} editor={editor} />;
    case 'color_editor':
      return <ColorEditor lesson={lesson} page={page} editor={editor} />;
    case 'typography_editor':
      return <TypographyEditor lesson={lesson} page={page} editor={editor} />;
    case 'composition_editor':
      return <CompositionEditor lesson={lesson} page={page} editor={editor} />;
  }
}
