import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, sizes, spacing } from '@/design/tokens';
import { useTheme } from '@/hooks/useTheme';
import { fitSize } from '@/lib/geometry';
import type { CompositionPage, CompositionState } from '@/lib/interactive/compositionEditor';

import { Touchable } from '../ui/Touchable';
import { CompositionPicture } from './CompositionPicture';
import { ToolRow } from './ToolRow';

interface PanelSelectorProps {
  page: CompositionPage;
  state: CompositionState;
  selectedIndex: number;
  onSelect(panelIndex: number): void;
}

const MAX_THUMBNAIL_SIZE = { width: 72, height: sizes.touchTarget };
const RING_WIDTH = 2;

/** The panels as a strip of live thumbnails, in story order. */
export function PanelSelector({ page, state, selectedIndex, onSelect }: PanelSelectorProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const size = fitSize(page.canvas.width / page.canvas.height, MAX_THUMBNAIL_SIZE);
  return (
    <ToolRow gap={spacing.xs}>
      {state.map((items, index) => (
        <Touchable
          key={index}
          role="radio"
          label={t('interactive.panel', { number: index + 1 })}
          aria-checked={index === selectedIndex}
          onPress={() => onSelect(index)}
          style={[styles.ring, { borderColor: index === selectedIndex ? colors.text : colors.background }]}
        >
          <View style={styles.thumbnail}>
            <CompositionPicture page={page} panelIndex={index} items={items} size={size} />
          </View>
        </Touchable>
      ))}
    </ToolRow>
  );
}

const styles = StyleSheet.create({
  ring: { padding: RING_WIDTH, borderWidth: RING_WIDTH, borderRadius: radius.sm },
  thumbnail: { borderRadius: radius.sm - 2 * RING_WIDTH, overflow: 'hidden' },
});
