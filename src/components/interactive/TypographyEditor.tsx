import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Size } from '@/lib/catalogue/schemas/primitives';
import { applyTypographyValues, getControlValue, parseTypographyValues } from '@/lib/interactive/typographyEditor';

import { HoldButton } from './ActionButton';
import { CanvasFrame } from './CanvasFrame';
import { ControlGrid, MAX_CONTROL_ROW_COUNT } from './ControlGrid';
import { InteractiveLayout, type InteractivePageProps } from './InteractiveLayout';
import { PageActions } from './PageActions';
import { TypographyField } from './TypographyField';
import { TypographyPicture } from './TypographyPicture';
import { useControlValues } from './useControlValues';

export function TypographyEditor({ lesson, page, editor }: InteractivePageProps<'typography_editor'>): ReactNode {
  const { t } = useTranslation();
  const { pageState, handlers } = useControlValues(editor, page.id, (storedState) =>
    parseTypographyValues(page, storedState),
  );
  const [isComparing, setIsComparing] = useState(false);
  const aspectRatio = page.canvas.width / page.canvas.height;
  const blocks = applyTypographyValues(page, pageState.state);
  const hasTwoColumns = page.controls.length > MAX_CONTROL_ROW_COUNT;
  const fields = page.controls.map((control, index) => (
    <TypographyField
      key={index}
      control={control}
      index={index}
      value={getControlValue(blocks, control)}
      isNarrow={hasTwoColumns}
      handlers={handlers}
    />
  ));

  function renderPicture(size: Size): ReactNode {
    return <TypographyPicture page={page} blocks={blocks} size={size} />;
  }

  function renderCanvas(size: Size): ReactNode {
    return (
      <CanvasFrame accessible>
        {isComparing ? <TypographyPicture page={page} blocks={page.blocks} size={size} /> : renderPicture(size)}
      </CanvasFrame>
    );
  }

  return (
    <InteractiveLayout lesson={lesson} page={page} aspectRatio={aspectRatio} renderCanvas={renderCanvas}>
      {hasTwoColumns ? <ControlGrid controls={fields} /> : fields}
      <PageActions pageState={pageState} result={{ lesson, aspectRatio, renderPicture }}>
        <HoldButton label={t('interactive.holdToCompare')} isHeld={isComparing} onChange={setIsComparing} />
      </PageActions>
    </InteractiveLayout>
  );
}
