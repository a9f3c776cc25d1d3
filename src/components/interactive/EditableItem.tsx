import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useLanguage } from '@/hooks/useLanguage';
import type { CompositionItem } from '@/lib/interactive/compositionEditor';
import { transformItem } from '@/lib/interactive/compositionGeometry';
import { TRANSFORM_STEPS, type TransformStepName } from '@/lib/interactive/transform';
import { joinDetails } from '@/lib/text/joinDetails';
import { useServices } from '@/services/ServicesContext';

import { SpritePicture } from './SpritePicture';
import { formatPosition, listTransformActions, MOVE_AND_SCALE_STEPS } from './transformAccessibility';
import { getLiveItem, type LivePanel } from './useCompositionGesture';

interface EditableItemProps {
  panel: LivePanel;
  item: CompositionItem;
  isSelected: boolean;
  onSelect(): void;
  onChangeEnd(item: CompositionItem): void;
}

/** An item that follows the panel's gesture, and offers the same changes as screen-reader actions. */
export function EditableItem({ panel, item, isSelected, onSelect, onChangeEnd }: EditableItemProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const sprite = useServices().catalogue.getSprite(item.spriteId);
  const { geometry, scale, draftItem } = panel;
  const { canvas } = geometry;
  const width = sprite.width * scale;
  const height = sprite.height * scale;

  const liveStyle = useAnimatedStyle(() => {
    const liveItem = getLiveItem(draftItem.get(), item);
    return {
      transform: [
        { translateX: liveItem.x * scale - width / 2 },
        { translateY: liveItem.y * scale - height / 2 },
        { rotate: `${liveItem.rotation}deg` },
        { scale: liveItem.scale },
      ],
    };
  });

  function performAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    onSelect();
    if (actionName === 'activate') return;
    onChangeEnd(transformItem(geometry, item, TRANSFORM_STEPS[actionName as TransformStepName]));
  }

  const center = { x: item.x / canvas.width, y: item.y / canvas.height };
  return (
    <Animated.View
      accessible
      role="button"
      aria-label={sprite.label[language]}
      aria-selected={isSelected}
      aria-valuetext={joinDetails(
        formatPosition(t, center, (sprite.width * item.scale) / canvas.width),
        t('interactive.rotation', { angle: Math.round(item.rotation) }),
      )}
      accessibilityActions={[
        { name: 'activate', label: t('interactive.select') },
        ...listTransformActions(t, [...MOVE_AND_SCALE_STEPS, 'rotateLeft', 'rotateRight']),
      ]}
      onAccessibilityAction={performAction}
      onAccessibilityTap={onSelect}
      style={[styles.item, { width, height }, liveStyle]}
    >
      {/* Drawn at its saved scale to stay sharp. The inverse scale here cancels the one in liveStyle. */}
      <View style={{ transform: [{ scale: 1 / item.scale }, { scaleX: item.isFlipped ? -1 : 1 }] }}>
        <SpritePicture sprite={sprite} scale={item.scale * scale} color={item.color} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  item: { position: 'absolute', top: 0, left: 0, alignItems: 'center', justifyContent: 'center' },
});
