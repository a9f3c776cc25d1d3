import type { TFunction } from 'i18next';
import type { AccessibilityActionInfo } from 'react-native';

import type { Point } from '@/lib/catalogue/schemas/primitives';
import type { TransformStepName } from '@/lib/interactive/transform';

export const MOVE_AND_SCALE_STEPS = ['moveLeft', 'moveRight', 'moveUp', 'moveDown', 'enlarge', 'shrink'] as const;

export function listTransformActions(t: TFunction, stepNames: readonly TransformStepName[]): AccessibilityActionInfo[] {
  return stepNames.map((name) => ({ name, label: t(`interactive.${name}`) }));
}

/** `center` and `width` are fractions of the canvas. */
export function formatPosition(t: TFunction, center: Point, width: number): string {
  const [x, y, size] = [center.x, center.y, width].map((fraction) => Math.round(fraction * 100));
  return t('interactive.position', { x, y, size });
}
