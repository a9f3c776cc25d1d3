import { renderScene } from '../blender/renderScene';
import type { ImageDefinition, ImageOptions, Language } from '../imageDefinition';
import type { Scene } from './types';

/** Defines an image that Blender renders from the scene that createScene returns. */
export function defineScene(
  id: string,
  createScene: (language: Language) => Scene,
  options: ImageOptions = {},
): ImageDefinition {
  return { id, ...options, renderImage: (context) => renderScene(createScene(context.language), options, context) };
}
