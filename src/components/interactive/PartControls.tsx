import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '@/hooks/useLanguage';
import type { ColorPage } from '@/lib/interactive/colorEditor';

import { ChipSelector } from '../ui/ChipSelector';
import { ControlGrid } from './ControlGrid';

interface PartControlsProps {
  parts: ColorPage['parts'];
  renderControls(partId: string): ReactNode[];
}

/** Chips that choose a part of a colour picture, above the controls of that part. */
export function PartControls({ parts, renderControls }: PartControlsProps): ReactNode {
  const language = useLanguage();
  const [selectedPartId, setSelectedPartId] = useState(parts[0].id);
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
            <ControlGrid controls={renderControls(id)} />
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
