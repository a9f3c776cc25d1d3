import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/design/tokens';
import { useLanguage } from '@/hooks/useLanguage';
import { useLayout } from '@/hooks/useLayout';
import type { LessonEditor } from '@/hooks/useProgress';
import type { Lesson } from '@/lib/catalogue/schemas/lesson';
import type { Page, PageOfKind } from '@/lib/catalogue/schemas/pages';
import type { Size } from '@/lib/catalogue/schemas/primitives';
import { fitSize } from '@/lib/geometry';

import { PageBody } from '../lesson/PageBody';
import { StepHeading, StepLayout } from '../lesson/StepLayout';
import { FlexibleMedia } from '../ui/FlexibleMedia';
import { ScrollContent } from '../ui/ScrollContent';

export interface InteractivePageProps<Kind extends Page['kind']> {
  lesson: Lesson;
  page: PageOfKind<Kind>;
  editor: LessonEditor;
}

interface InteractiveLayoutProps extends PropsWithChildren {
  lesson: Lesson;
  page: Page;
  aspectRatio: number;
  /** Keeps the canvas inside the screen margins, clear of the system's back gesture. */
  isDraggable?: boolean;
  renderCanvas(size: Size): ReactNode;
}

const MIN_CANVAS_HEIGHT = 220;

/** The prompt, the canvas and the controls (`children`). The canvas takes the height that the others leave. */
export function InteractiveLayout(props: InteractiveLayoutProps): ReactNode {
  const { lesson, page, aspectRatio, isDraggable = false, renderCanvas, children } = props;
  const { t } = useTranslation();
  const { mediaWidth, textWidth, isTablet, isWide } = useLayout();
  const heading = { overline: t('interactive.overline'), title: page.title[useLanguage()] };
  const prompt = <PageBody body={page.body} terms={lesson.terms} variant={isTablet ? 'body' : 'note'} />;

  if (isWide) {
    return (
      <StepLayout {...heading} renderMedia={(maxSize) => renderCanvas(fitSize(aspectRatio, maxSize))}>
        {prompt}
        {children}
      </StepLayout>
    );
  }

  return (
    <ScrollContent alwaysBounceVertical={false} columnStyle={isTablet ? styles.tabletColumn : styles.phoneColumn}>
      <View style={styles.introduction}>
        <StepHeading {...heading} />
        {prompt}
      </View>
      <FlexibleMedia
        aspectRatio={aspectRatio}
        maxWidth={isDraggable || isTablet ? textWidth : mediaWidth}
        minHeight={MIN_CANVAS_HEIGHT}
        renderMedia={renderCanvas}
        style={styles.canvas}
      />
      {children}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  phoneColumn: { paddingTop: spacing.sm, marginBottom: -spacing.xs, gap: spacing.xs },
  tabletColumn: { justifyContent: 'center' },
  introduction: { gap: spacing.xs },
  canvas: { marginVertical: spacing.sm },
});
