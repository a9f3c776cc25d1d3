import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes } from '@/design/tokens';
import { usePageState } from '@/hooks/usePageState';
import type { Size } from '@/lib/catalogue/schemas/primitives';
import {
  createItem,
  MAX_ITEM_COUNT,
  parseCompositionState,
  replaceItem,
  type CompositionItem,
} from '@/lib/interactive/compositionEditor';
import { replaceAtIndex } from '@/lib/replaceAtIndex';
import { showToast } from '@/lib/state/toastStore';

import { Text } from '../ui/Text';
import { ActionButton } from './ActionButton';
import { CompositionCanvas } from './CompositionCanvas';
import { CompositionPicture } from './CompositionPicture';
import { InteractiveLayout, type InteractivePageProps } from './InteractiveLayout';
import { ItemTools } from './ItemTools';
import { PageActions } from './PageActions';
import { PanelSelector } from './PanelSelector';
import { SpriteTray } from './SpriteTray';

export function CompositionEditor({ lesson, page, editor }: InteractivePageProps<'composition_editor'>): ReactNode {
  const { t } = useTranslation();
  const pageState = usePageState(editor, page.id, (storedState) => parseCompositionState(page, storedState));
  const [panelIndex, setPanelIndex] = useState(0);
  const [selectedItemId, setSelectedItemId] = useState<number | null>(null);
  const aspectRatio = page.canvas.width / page.canvas.height;
  const items = pageState.state[panelIndex];
  const selectedItem = items.find((item) => item.id === selectedItemId);

  function saveItems(changedItems: CompositionItem[]): void {
    pageState.saveState(replaceAtIndex(pageState.state, panelIndex, changedItems));
  }

  function addItem(spriteId: string): void {
    if (items.length >= MAX_ITEM_COUNT) return showToast(t('interactive.panelFull'));
    const item = createItem(page, items, spriteId);
    saveItems([...items, item]);
    setSelectedItemId(item.id);
  }

  function selectPanel(index: number): void {
    setPanelIndex(index);
    setSelectedItemId(null);
  }

  function renderPicture(size: Size, index: number): ReactNode {
    return <CompositionPicture page={page} panelIndex={index} items={pageState.state[index]} size={size} />;
  }

  return (
    <InteractiveLayout
      isDraggable
      lesson={lesson}
      page={page}
      aspectRatio={aspectRatio}
      renderCanvas={(size) => (
        <CompositionCanvas
          key={panelIndex}
          page={page}
          panelIndex={panelIndex}
          items={items}
          size={size}
          selectedItem={selectedItem}
          onSelect={setSelectedItemId}
          onChangeEnd={(item) => saveItems(replaceItem(items, item))}
        />
      )}
    >
      {page.panels.length > 1 && (
        <PanelSelector page={page} state={pageState.state} selectedIndex={panelIndex} onSelect={selectPanel} />
      )}
      <View style={styles.tools}>
        {/* The hidden hint keeps its height, so selecting an item does not resize the canvas during a drag. */}
        <Text
          aria-hidden={selectedItem !== undefined}
          variant="caption"
          align="center"
          style={selectedItem && styles.hidden}
        >
          {t('interactive.selectHint')}
        </Text>
        {selectedItem && (
          <View style={styles.itemTools}>
            <ItemTools palette={page.palette} items={items} item={selectedItem} onChange={saveItems} />
          </View>
        )}
      </View>
      {page.addableSpriteIds.length > 0 && <SpriteTray spriteIds={page.addableSpriteIds} onAdd={addItem} />}
      <PageActions
        pageState={pageState}
        result={{ lesson, aspectRatio, pictureCount: page.panels.length, renderPicture }}
      >
        <ActionButton
          isRepeatable
          icon="corner-up-left"
          label={t('interactive.undo')}
          disabled={!pageState.canUndo}
          onPress={pageState.undoChange}
        />
      </PageActions>
    </InteractiveLayout>
  );
}

const styles = StyleSheet.create({
  tools: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  hidden: { opacity: 0 },
  itemTools: { position: 'absolute', left: 0, right: 0 },
});
