import type { ReactNode } from 'react';

import { useLanguage } from '@/hooks/useLanguage';
import {
  getChannels,
  getTrackColors,
  listControlledParts,
  type Channels,
  type ColorControl,
  type ColorPage,
  type ColorValues,
} from '@/lib/interactive/colorEditor';

import { Slider } from '../ui/Slider';
import { MAX_CONTROL_ROW_COUNT } from './ControlGrid';
import { PartControls } from './PartControls';
import type { ControlHandlers } from './useControlValues';

/** The channels are separate props, so the track is recomputed only if one of their values changes. */
interface ColorSliderProps extends Channels {
  control: ColorControl;
  index: number;
  value: number;
  handlers: ControlHandlers<number>;
}

function ColorSlider({
  control,
  index,
  value,
  handlers,
  hue,
  lightness,
  saturation,
  area,
}: ColorSliderProps): ReactNode {
  const language = useLanguage();
  return (
    <Slider
      label={control.label[language]}
      value={value}
      min={control.min}
      max={control.max}
      trackColors={getTrackColors({ hue, lightness, saturation, area }, control)}
      onChange={(newValue) => handlers.onChange(index, newValue)}
      onChangeEnd={(newValue) => handlers.onChangeEnd(index, newValue)}
    />
  );
}

interface ColorControlsProps {
  page: ColorPage;
  values: ColorValues;
  handlers: ControlHandlers<number>;
}

/** The sliders of a page. If there are many, they are grouped by their first part. */
export function ColorControls({ page, values, handlers }: ColorControlsProps): ReactNode {
  const parts = listControlledParts(page);

  function renderSlider(control: ColorControl): ReactNode {
    const index = page.controls.indexOf(control);
    const channels = getChannels(page, values, control.partIds[0]);
    return (
      <ColorSlider
        key={index}
        control={control}
        index={index}
        value={values[index]}
        handlers={handlers}
        {...channels}
      />
    );
  }

  if (page.controls.length <= MAX_CONTROL_ROW_COUNT || parts.length === 1) return page.controls.map(renderSlider);
  return (
    <PartControls
      parts={parts}
      renderControls={(partId) => page.controls.filter(({ partIds }) => partIds[0] === partId).map(renderSlider)}
    />
  );
}
