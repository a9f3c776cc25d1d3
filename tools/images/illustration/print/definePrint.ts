import type { ImageDefinition } from '../../imageDefinition';
import { defineIllustration, defineLocalizedIllustration, type Translate } from '../defineIllustration';
import { FONTS } from '../fonts';
import { drawBox } from './html';
import { drawDaylight } from './lighting';
import { INK } from './palette';

/** Flat artwork and large type stay sharp at this WebP quality. */
const PRINT_QUALITY = 66;

/** Stacks layers in paint order, under daylight and with the course's default text style. */
export function drawLitLayers(...layers: string[]): string {
  const textDefaults = { color: INK.black, fontFamily: FONTS.grotesque, lineHeight: 1.25 };
  return drawBox({ inset: 0, fontVariantNumeric: 'lining-nums', ...textDefaults }, ...layers, drawDaylight());
}

export function definePrint(id: string, drawMarkup: (t: Translate) => string): ImageDefinition {
  return defineLocalizedIllustration(id, drawMarkup, { quality: PRINT_QUALITY });
}

/** Defines the square background of a typography_editor page. */
export function defineEditorBackground(id: string, background: string, drawOrnament: () => string): ImageDefinition {
  return defineIllustration(id, () => drawBox({ inset: 0, background }, drawOrnament()), { size: [1080, 1080] });
}
