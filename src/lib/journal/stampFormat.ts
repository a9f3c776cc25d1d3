import type { Crop, Point, Size } from '../catalogue/schemas/primitives';
import { clampNumber } from '../clampNumber';
import { fitSize } from '../geometry';

export const STAMP_FORMATS = ['portrait', 'square', 'landscape'] as const;
export type StampFormat = (typeof STAMP_FORMATS)[number];

export const STAMP_ASPECT_RATIOS: Record<StampFormat, number> = { portrait: 4 / 5, square: 1, landscape: 5 / 4 };

export interface Framing {
  format: StampFormat;
  crop: Crop;
}

const ROTATED_FORMATS: Record<StampFormat, StampFormat> = {
  portrait: 'landscape',
  square: 'square',
  landscape: 'portrait',
};
const SQUARE_TOLERANCE = 0.1;
const PREVIEW_CROP_TOLERANCE = 0.02;
const MAX_CROP_ZOOM = 5;

function matchesFormat({ width, height }: Size, format: StampFormat, tolerance: number): boolean {
  return Math.abs(width / height / STAMP_ASPECT_RATIOS[format] - 1) <= tolerance;
}

export function getNearestFormat(size: Size): StampFormat {
  if (matchesFormat(size, 'square', SQUARE_TOLERANCE)) return 'square';
  return size.width > size.height ? 'landscape' : 'portrait';
}

/**
 * Returns the format that shows what the frame showed. A photo is upright even if the device was held sideways, and
 * then the frame was sideways too. iOS returns the frame's shape; Android returns the whole sensor, whose long side is
 * parallel to the window's.
 */
export function getCapturedFormat(photoSize: Size, frameFormat: StampFormat, windowSize: Size): StampFormat {
  const rotatedFormat = ROTATED_FORMATS[frameFormat];
  const croppedFormat = [frameFormat, rotatedFormat].find((format) =>
    matchesFormat(photoSize, format, PREVIEW_CROP_TOLERANCE),
  );
  const isPhotoLandscape = photoSize.width > photoSize.height;
  const isWindowLandscape = windowSize.width > windowSize.height;
  return croppedFormat ?? (isPhotoLandscape === isWindowLandscape ? frameFormat : rotatedFormat);
}

/** Returns the largest centred crop of `format`. */
export function getCenteredFraming(photoSize: Size, format: StampFormat): Framing {
  const cropSize = fitSize(STAMP_ASPECT_RATIOS[format], photoSize);
  const width = Math.min(1, cropSize.width / photoSize.width);
  const height = Math.min(1, cropSize.height / photoSize.height);
  return { format, crop: { x: (1 - width) / 2, y: (1 - height) / 2, width, height } };
}

/** Drags the photo by `offset`, in fractions of the frame, keeping the frame covered. */
export function panCrop({ x, y, width, height }: Crop, offset: Point): Crop {
  'worklet';
  return {
    x: clampNumber(x - offset.x * width, 0, 1 - width),
    y: clampNumber(y - offset.y * height, 0, 1 - height),
    width,
    height,
  };
}

/** Magnifies the photo by `scale` around `focus`, in fractions of the frame, keeping the frame covered. */
export function zoomCrop(crop: Crop, scale: number, focus: Point): Crop {
  'worklet';
  const coverage = Math.max(crop.width, crop.height);
  const allowedScale = clampNumber(scale, coverage, coverage * MAX_CROP_ZOOM);
  return panCrop(
    { ...crop, width: crop.width / allowedScale, height: crop.height / allowedScale },
    { x: focus.x * (1 - allowedScale), y: focus.y * (1 - allowedScale) },
  );
}
