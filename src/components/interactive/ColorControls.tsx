import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '@/hooks/useLanguage';
import { getTrackColors, listControlledParts, type ColorPage, type ColorValues } from '@/lib/interactive/colorEditor';
import { replaceAtIndex } from '@/lib/replaceAtIndex';

import { ChipSelector } from '../ui/ChipSelector';
import { Slider } from '../ui/Slider';
import { ControlGrid, MAX_CONTROL_ROW_COUNT } from './ControlGrid';

interface ColorControlsProps {
  page: ColorPage;
  values: ColorValues;
  onChange(values: ColorValues): void;
  onChangeEnd(values: ColorValues): void;
}

/** The sliders of a page. If there are many, chips choose the part whose sliders show. */
export function ColorControls({ page, values, onChange, onChangeEnd }: ColorControlsProps): ReactNode {
  const language = useLanguage();
  const parts = listControlledParts(page);
  const [selectedPartId, setSelectedPartId] = useState(parts[0].id);

  function renderSlider(control: ColorPage['controls'][number]): ReactNode {
    const index = page.controls.indexOf(control);
    return (
      <Slider
        key={index}
        label={control.label[language]}
        value={values[index]}
        min={control.min}
        max={control.max}
        trackColors={getTrackColors(page, values, control)}
        onChange={(value) => onChange(replaceAtIndex(values, index, value))}
        onChangeEnd={(value) => onChangeEnd(replaceAtIndex(values, index, value))}
      />
    );
  }

  if (page.controls.length <= MAX_CONTROL_ROW_COUNT || parts.length === 1) return page.controls.map(renderSlider);
  return (
    <>
      <ChipSelector
        options={parts.map(({ id, label }) => ({ value: id, label: label[language] }))}
        value={selectedPartId}
        onChange={(partId) => setSelectedPartId(partId)}
      />
      <View style={styles.groups}>
        {parts.map(({ id }) => (
          <View
            key={id}
            aria-hidden={id !== selectedPartId}
            style={[styles.group, id !== selectedPartId && styles.hidden]}
          >
            <ControlGrid controls={page.controls.filter(({ partIds }) => partIds[0] === id).map(renderSlider)} />
          </View>
        ))}
      </View>
    </>
  );
}

// The groups overlap in a row as tall as the tallest one, so choosing a part does not resize the canvas.
const styles = StyleSheet.create({
  groups: { flexDirection: 'row' },
  group: { width: '100%', marginRight: '-100%' },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
