import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { sizes, spacing } from '@/design/tokens';
import type { Point } from '@/lib/catalogue/schemas/primitives';
import type { CompositionItem } from '@/lib/interactive/compositionEditor';
import {
  convertToDegrees,
  dragItemHandle,
  findItemAtPoint,
  findItemToDrag,
  isPointOnHandle,
  transformItem,
  type PanelGeometry,
} from '@/lib/interactive/compositionGeometry';
import type { Transform } from '@/lib/interactive/transform';

/** What the gesture and the animated views of one panel share. */
export interface LivePanel {
  geometry: PanelGeometry;
  /** Points per canvas unit. */
  scale: number;
  /** The item that a gesture is changing, until the change is saved. */
  draftItem: SharedValue<CompositionItem | null>;
  /** The position of the finger while it drags the handle. */
  handleDragPoint: SharedValue<Point | null>;
}

export interface ItemEditingProps {
  items: readonly CompositionItem[];
  selectedItem?: CompositionItem;
  onSelect(itemId: number | null): void;
  onChangeEnd(item: CompositionItem): void;
}

interface Drag {
  item: CompositionItem;
  startPoint: Point;
  isOnHandle: boolean;
}

export function getLiveItem(draftItem: CompositionItem | null, item: CompositionItem): CompositionItem {
  'worklet';
  return draftItem?.id === item.id ? draftItem : item;
}

/** One finger drags an item or its handle; two fingers scale and rotate the selected item. All run on the UI thread. */
export function useCompositionGesture(
  { geometry, scale, draftItem, handleDragPoint }: LivePanel,
  { items, selectedItem, onSelect, onChangeEnd }: ItemEditingProps,
): ComposedGesture {
  const activeDrag = useSharedValue<Drag | null>(null);

  function convertToCanvasPoint({ x, y }: Point): Point {
    'worklet';
    return { x: x / scale, y: y / scale };
  }

  function findDrag(touch: Point): Drag | null {
    'worklet';
    const startPoint = convertToCanvasPoint(touch);
    const isOnHandle = selectedItem !== undefined && isPointOnHandle(geometry, selectedItem, startPoint);
    const item = isOnHandle ? selectedItem : findItemToDrag(geometry, items, startPoint, selectedItem);
    return item ? { item, startPoint, isOnHandle } : null;
  }

  function transformDraft(item: CompositionItem | undefined, transform: Transform): void {
    'worklet';
    if (item) draftItem.set(transformItem(geometry, getLiveItem(draftItem.get(), item), transform));
  }

  function saveDraft(): void {
    'worklet';
    const item = draftItem.get();
    handleDragPoint.set(null);
    if (item) scheduleOnRN(onChangeEnd, item);
  }

  const pan = Gesture.Pan()
    .minDistance(sizes.dragThreshold)
    .averageTouches(true)
    .onTouchesDown(({ numberOfTouches, changedTouches }, stateManager) => {
      'worklet';
      // A drag that starts on the background scrolls the page.
      if (numberOfTouches === 1 && !findDrag(changedTouches[0])) stateManager.fail();
    })
    .onBegin((event) => {
      'worklet';
      activeDrag.set(findDrag(event));
    })
    .onStart(() => {
      'worklet';
      scheduleOnRN(onSelect, activeDrag.get()?.item.id ?? null);
    })
    .onChange((event) => {
      'worklet';
      const drag = activeDrag.get();
      const { width, height } = geometry.canvas;
      if (drag?.isOnHandle) {
        const point = convertToCanvasPoint(event);
        handleDragPoint.set(point);
        draftItem.set(dragItemHandle(geometry, drag.item, drag.startPoint, point));
      } else {
        transformDraft(drag?.item, { offsetX: event.changeX / scale / width, offsetY: event.changeY / scale / height });
      }
    })
    .onEnd(saveDraft);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => {
      'worklet';
      if (activeDrag.get()?.isOnHandle) activeDrag.set(null);
      transformDraft(selectedItem, { scaleFactor: scaleChange });
    })
    .onEnd(saveDraft);

  const rotation = Gesture.Rotation()
    .onChange(({ rotationChange }) => {
      'worklet';
      transformDraft(selectedItem, { angle: convertToDegrees(rotationChange) });
    })
    .onEnd(saveDraft);

  const tap = Gesture.Tap()
    .maxDistance(spacing.sm)
    .onEnd((event) => {
      'worklet';
      if (findDrag(event)?.isOnHandle) return;
      scheduleOnRN(onSelect, findItemAtPoint(geometry, items, convertToCanvasPoint(event))?.id ?? null);
    });

  return Gesture.Race(Gesture.Simultaneous(pan, pinch, rotation), tap);
}
