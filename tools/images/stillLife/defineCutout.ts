import type { ImageDefinition, ImageSize } from '../imageDefinition';
import { defineScene } from '../scene/defineScene';
import type { SceneNode } from '../scene/types';
import { createStillLifeScene, type StillLifeOptions } from './stillLifeScene';

/** Defines a transparent image for an interactive page. size is in pixels. */
export function defineCutout(
  id: string,
  createNode: () => SceneNode,
  size: ImageSize,
  options: StillLifeOptions,
): ImageDefinition {
  const sceneOptions = { sampleCount: 10, ...options };
  return defineScene(id, () => createStillLifeScene([createNode()], sceneOptions), { size, transparent: true });
}
