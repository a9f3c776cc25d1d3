import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/hooks/useLanguage';
import type { Size } from '@/lib/catalogue/schemas/primitives';
import { parseColorValues } from '@/lib/interactive/colorEditor';
import { joinDetails } from '@/lib/text/joinDetails';

import { HoldButton } from './ActionButton';
import { CanvasFrame } from './CanvasFrame';
import { ColorControls } from './ColorControls';
import { ColorIsolation, ColorPicture } from './ColorPicture';
import { InteractiveLayout, type InteractivePageProps } from './InteractiveLayout';
import { PageActions } from './PageActions';
import { useControlValues } from './useControlValues';

export function ColorEditor({ lesson, page, editor }: InteractivePageProps<'color_editor'>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { pageState, handlers } = useControlValues(editor, page.id, (storedState) =>
    parseColorValues(page, storedState),
  );
  const [isIsolated, setIsIsolated] = useState(false);
  const aspectRatio = page.canvas.width / page.canvas.height;
  const values = pageState.state;
  const parts = joinDetails(...page.parts.map((part) => part.label[language]));

  function renderPicture(size: Size): ReactNode {
    return <ColorPicture page={page} values={values} size={size} />;
  }

  function renderCanvas(size: Size): ReactNode {
    return (
      <CanvasFrame accessible role="img" aria-label={t('interactive.colorPicture', { parts })}>
        {renderPicture(size)}
        {isIsolated && <ColorIsolation page={page} values={values} size={size} />}
      </CanvasFrame>
    );
  }

  return (
    <InteractiveLayout lesson={lesson} page={page} aspectRatio={aspectRatio} renderCanvas={renderCanvas}>
      <ColorControls page={page} values={values} handlers={handlers} />
      <PageActions pageState={pageState} result={{ lesson, aspectRatio, renderPicture }}>
        <HoldButton label={t('interactive.holdToIsolate')} isHeld={isIsolated} onChange={setIsIsolated} />
      </PageActions>
    </InteractiveLayout>
  );
}
