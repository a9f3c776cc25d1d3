import { z } from 'zod';

import type { PageOfKind } from '../catalogue/schemas/pages';
import { cropSchema, type Crop, type Point, type Size } from '../catalogue/schemas/primitives';
import { clampNumber } from '../clampNumber';
import { fitSize } from '../geometry';
import type { Transform } from './transform';

type CropPage = PageOfKind<'crop_editor'>;
type AspectRatioName = CropPage['aspectRatios'][number];

export interface CropState {
  aspectRatio: AspectRatioName;
  crop: Crop;
}

/** The extent of a crop is the larger of its fractional width and height, so 1 is the largest crop of its ratio. */
const INITIAL_EXTENT = 0.7;
const MIN_EXTENT = 0.2;

export function parseAspectRatio(name: AspectRatioName): number {
  const [width, height] = name.split(':').map(Number);
  return width / height;
}

export function getCropCenter({ x, y, width, height }: Crop): Point {
  'worklet';
  return { x: x + width / 2, y: y + height / 2 };
}

/** Returns the crop of this size inside the image whose centre is nearest to `center`. */
function positionCrop({ width, height }: Size, center: Point): Crop {
  'worklet';
  const x = clampNumber(center.x - width / 2, 0, 1 - width);
  const y = clampNumber(center.y - height / 2, 0, 1 - height);
  return { x, y, width, height };
}

function scaleCropSize({ width, height }: Size, scaleFactor: number): Size {
  'worklet';
  const extent = Math.max(width, height);
  const scaledExtent = clampNumber(extent * scaleFactor, MIN_EXTENT, 1);
  return { width: (width / extent) * scaledExtent, height: (height / extent) * scaledExtent };
}

/** Moves the crop and scales it about its centre. */
export function transformCrop(crop: Crop, { offsetX = 0, offsetY = 0, scaleFactor = 1 }: Transform): Crop {
  'worklet';
  const center = getCropCenter(crop);
  return positionCrop(scaleCropSize(crop, scaleFactor), { x: center.x + offsetX, y: center.y + offsetY });
}

/** Drags `corner` (x and y are -1 or 1) by `offset`. The opposite corner and the aspect ratio stay fixed. */
export function dragCropCorner(crop: Crop, corner: Point, offset: Point): Crop {
  'worklet';
  const anchorX = corner.x > 0 ? crop.x : crop.x + crop.width;
  const anchorY = corner.y > 0 ? crop.y : crop.y + crop.height;
  const maxWidth = corner.x > 0 ? 1 - anchorX : anchorX;
  const maxHeight = corner.y > 0 ? 1 - anchorY : anchorY;
  const scaleFactor = 1 + (corner.x * offset.x + corner.y * offset.y) / (crop.width + crop.height);
  const size = scaleCropSize(crop, Math.min(scaleFactor, maxWidth / crop.width, maxHeight / crop.height));
  return positionCrop(size, { x: anchorX + (corner.x * size.width) / 2, y: anchorY + (corner.y * size.height) / 2 });
}

function getLargestCropSize(aspectRatio: AspectRatioName, imageAspectRatio: number): Size {
  return fitSize(parseAspectRatio(aspectRatio) / imageAspectRatio, { width: 1, height: 1 });
}

/** Keeps the centre and the area of `crop`, as far as the image bounds allow. */
export function changeAspectRatio(crop: Crop, aspectRatio: AspectRatioName, imageAspectRatio: number): CropState {
  const largestSize = getLargestCropSize(aspectRatio, imageAspectRatio);
  const scaleFactor = Math.sqrt((crop.width * crop.height) / (largestSize.width * largestSize.height));
  return { aspectRatio, crop: positionCrop(scaleCropSize(largestSize, scaleFactor), getCropCenter(crop)) };
}

/** Returns storedState if it is valid for the page, or else a centred crop of the first ratio. */
export function parseCropState(page: CropPage, imageAspectRatio: number, storedState: unknown): CropState {
  const [aspectRatio] = page.aspectRatios;
  const size = scaleCropSize(getLargestCropSize(aspectRatio, imageAspectRatio), INITIAL_EXTENT);
  return z
    .object({
      aspectRatio: z.enum(page.aspectRatios),
      crop: cropSchema.refine(({ width, height }) => width > 0 && height > 0),
    })
    .catch({ aspectRatio, crop: positionCrop(size, { x: 0.5, y: 0.5 }) })
    .parse(storedState);
}
