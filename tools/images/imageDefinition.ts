import type { Browser } from 'playwright-core';

export type Language = 'en' | 'zh';
export type ImageSize = readonly [width: number, height: number];

export const LESSON_IMAGE_SIZE: ImageSize = [1080, 1350];

export interface ImageOptions {
  /** Size in pixels. Defaults to 1080×1350. */
  size?: ImageSize;
  /** Encodes exact colours. For flat colour plates. */
  lossless?: boolean;
  /** Lossy WebP quality from 1 to 100. Flat artwork stays sharp below the default. */
  quality?: number;
  /** Keeps the background transparent. For cut-outs. */
  transparent?: boolean;
  /** Renders `<id>_en` and `<id>_zh`. For images that contain text. */
  localized?: boolean;
}

export interface RenderContext {
  language: Language;
  /** Output pixels per pixel of the definition's size: 1 for finals, 1/3 for drafts. */
  scale: number;
  /** Empty directory that is deleted after the image is rendered. */
  tempDirectory: string;
  getBrowser: () => Promise<Browser>;
}

export interface ImageDefinition extends ImageOptions {
  id: string;
  /** Returns the image in a lossless format that sharp can read. */
  renderImage: (context: RenderContext) => Promise<Buffer>;
}
