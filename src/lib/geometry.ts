import type { Size } from './catalogue/schemas/primitives';

/** Returns the largest size of aspectRatio (width / height) that fits in `bounds`. */
export function fitSize(aspectRatio: number, bounds: Size): Size {
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  return { width, height: width / aspectRatio };
}
