import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/hooks/useLanguage';
import { usePageState } from '@/hooks/usePageState';
import { parseColorValues } from '@/lib/interactive/colorEditor';
import { joinDetails } from '@/lib/text/joinDetails';

import { CanvasFrame } from './CanvasFrame';
import { ColorControls } from './ColorControls';
import { ColorIsolation, ColorPicture } from './ColorPicture';
import { InteractiveLayout, type InteractivePageProps } from './InteractiveLayout';
import { KeepButton } from './KeepButton';
import { HoldButton, PageActions, ResetButton } from './PageActions';

export function ColorEditor({ lesson, page, editor }: InteractivePageProps<'color_editor'>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const pageState = usePageState(editor, page.id, (storedState) => parseColorValues(page, storedState));
  const [isIsolated, setIsIsolated] = useState(false);
  const aspectRatio = page.canvas.width / page.canvas.height;
  const values = pageState.state;
  const parts = joinDetails(...page.parts.map((part) => part.label[language]));
  return (
    <InteractiveLayout
      lesson={lesson}
      page={page}
      aspectRatio={aspectRatio}
      renderCanvas={(size) => (
        <CanvasFrame accessible role="img" aria-label={t('interactive.colorPicture', { parts })}>
          <ColorPicture page={page} values={values} size={size} />
          {isIsolated && <ColorIsolation page={page} values={values} size={size} />}
        </CanvasFrame>
      )}
    >
      <ColorControls page={page} values={values} onChange={pageState.previewState} onChangeEnd={pageState.saveState} />
      <PageActions>
        <HoldButton label={t('interactive.holdToIsolate')} isHeld={isIsolated} onChange={setIsIsolated} />
        <ResetButton isChanged={pageState.isChanged} onReset={pageState.resetState} />
        <KeepButton
          lesson={lesson}
          aspectRatio={aspectRatio}
          renderPictures={(size) => [<ColorPicture key={page.id} page={page} values={values} size={size} />]}
        />
      </PageActions>
    </InteractiveLayout>
  );
}
