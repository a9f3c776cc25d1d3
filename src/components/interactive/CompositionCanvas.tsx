import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { sizes } from '@/design/tokens';
import type { Point } from '@/lib/catalogue/schemas/primitives';
import type { CompositionItem } from '@/lib/interactive/compositionEditor';
import { useServices } from '@/services/ServicesContext';

import { CanvasFrame } from './CanvasFrame';
import { CompositionPicture, type CompositionPictureProps } from './CompositionPicture';
import { EditableItem } from './EditableItem';
import { SelectionOutline } from './SelectionOutline';
import { useCompositionGesture, type ItemEditingProps } from './useCompositionGesture';

/** The panel being edited. */
export function CompositionCanvas(props: CompositionPictureProps & ItemEditingProps): ReactNode {
  const { page, panelIndex, items, size, selectedItem, onSelect, onChangeEnd } = props;
  const { catalogue } = useServices();
  const draftItem = useSharedValue<CompositionItem | null>(null);
  const handleDragPoint = useSharedValue<Point | null>(null);
  const scale = size.width / page.canvas.width;
  const spriteSizes = Object.fromEntries(
    items.map(({ spriteId }) => {
      const { width, height } = catalogue.getSprite(spriteId);
      return [spriteId, { width, height }];
    }),
  );
  const geometry = { canvas: page.canvas, spriteSizes, touchRadius: sizes.touchTarget / 2 / scale };
  const panel = { geometry, scale, draftItem, handleDragPoint };
  const gesture = useCompositionGesture(panel, props);

  // The draft is discarded only after the saved items have rendered, so the item does not jump back in between.
  useEffect(() => {
    draftItem.set(null);
  }, [draftItem, items]);

  return (
    <CanvasFrame>
      <GestureDetector gesture={gesture}>
        <View collapsable={false}>
          <CompositionPicture page={page} panelIndex={panelIndex} items={[]} size={size}>
            {items.map((item) => (
              <EditableItem
                key={item.id}
                panel={panel}
                item={item}
                isSelected={item === selectedItem}
                onSelect={() => onSelect(item.id)}
                onChangeEnd={onChangeEnd}
              />
            ))}
            {selectedItem && (
              <SelectionOutline key={`selection-${selectedItem.id}`} panel={panel} item={selectedItem} />
            )}
          </CompositionPicture>
        </View>
      </GestureDetector>
    </CanvasFrame>
  );
}
