import type { ImageDefinition, ImageSize } from '../imageDefinition';
import { defineScene } from '../scene/defineScene';
import type { SceneNode } from '../scene/types';
import { createStillLifeScene, type StillLifeOptions } from './stillLifeScene';

/** Defines the transparent image of a composition_editor sprite. size is in pixels. */
export function defineCutout(
  id: string,
  createNode: () => SceneNode,
  size: ImageSize,
  options: StillLifeOptions,
): ImageDefinition {
  const sceneOptions = { sampleCount: 10, ...options };
  return defineScene(id, () => createStillLifeScene([createNode()], sceneOptions), { size, transparent: true });
}
