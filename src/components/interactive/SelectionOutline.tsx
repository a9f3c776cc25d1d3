import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { fixedColors, radius, shadows, sizes } from '@/design/tokens';
import { ColorSchemeContext } from '@/hooks/useTheme';
import type { CompositionItem } from '@/lib/interactive/compositionEditor';
import { getDirection, getHandlePosition, getItemSize } from '@/lib/interactive/compositionGeometry';

import { Icon } from '../ui/Icon';
import { getLiveItem, type LivePanel } from './useCompositionGesture';

const HANDLE_SIZE = 26;
const OUTLINE_MARGIN = 4;
const ICON_ARROW_ANGLE = -45;

/** The box around the selected item, and the handle that scales and rotates it. */
export function SelectionOutline({ panel, item }: { panel: LivePanel; item: CompositionItem }): ReactNode {
  const { geometry, scale, draftItem, handleDragPoint } = panel;

  const outlineStyle = useAnimatedStyle(() => {
    const liveItem = getLiveItem(draftItem.get(), item);
    const itemSize = getItemSize(geometry, liveItem);
    const width = itemSize.width * scale + 2 * OUTLINE_MARGIN;
    const height = itemSize.height * scale + 2 * OUTLINE_MARGIN;
    return {
      width,
      height,
      transform: [
        { translateX: liveItem.x * scale - width / 2 },
        { translateY: liveItem.y * scale - height / 2 },
        { rotate: `${liveItem.rotation}deg` },
      ],
    };
  });

  const handleStyle = useAnimatedStyle(() => {
    const liveItem = getLiveItem(draftItem.get(), item);
    const point = handleDragPoint.get() ?? getHandlePosition(geometry, liveItem);
    const angle = getDirection(liveItem, point) - ICON_ARROW_ANGLE;
    return { transform: [{ translateX: point.x * scale }, { translateY: point.y * scale }, { rotate: `${angle}deg` }] };
  });

  return (
    <ColorSchemeContext value="light">
      <Animated.View style={[styles.outline, outlineStyle]} />
      <Animated.View style={[styles.handle, handleStyle]}>
        <Icon name="maximize-2" size={14} />
      </Animated.View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  outline: {
    position: 'absolute',
    top: 0,
    left: 0,
    borderRadius: OUTLINE_MARGIN,
    borderWidth: sizes.borderWidth,
    borderColor: fixedColors.handle,
    outlineStyle: 'solid',
    outlineWidth: sizes.borderWidth,
    outlineColor: fixedColors.handleOutline,
    pointerEvents: 'none',
  },
  handle: {
    position: 'absolute',
    top: -HANDLE_SIZE / 2,
    left: -HANDLE_SIZE / 2,
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: fixedColors.handle,
    boxShadow: shadows.handle,
    pointerEvents: 'none',
  },
});
