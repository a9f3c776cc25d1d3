import type { Crop, Size } from '@/lib/catalogue/schemas/primitives';

type Rgb = readonly [red: number, green: number, blue: number];

/** A colour transform. Its steps apply in the order of these fields. */
export interface ColorGrade {
  /** 0 is greyscale and 1 is unchanged. */
  saturation: number;
  /** An exponent per channel. Below 1 it brightens the midtones. */
  gamma: Rgb;
  /** The strength of an S-curve, which clips no tone. 0 is unchanged. */
  contrast: number;
  /** The colours, with channels in 0..1, that black and white become. */
  blackPoint: Rgb;
  whitePoint: Rgb;
}

export interface RenderOptions {
  /** Bounds the longer side. An image is never enlarged. */
  maxDimension: number;
  crop?: Crop;
  colorGrade?: ColorGrade;
}

export interface RenderTarget extends RenderOptions {
  path: string;
}

export interface ImageProcessor {
  /**
   * Decodes an image of any format and writes it to targetPath as an upright, opaque JPEG without metadata.
   * It runs off the JavaScript thread, so use it for every resize that needs no crop or colour grade.
   */
  normalizeImage(sourceUri: string, targetPath: string, maxDimension: number): Promise<Size>;
  /** Decodes the JPEG at sourcePath once, writes one JPEG per target and returns their sizes. Blocks the JavaScript thread. */
  renderImages(sourcePath: string, targets: readonly RenderTarget[]): Promise<Size[]>;
}
