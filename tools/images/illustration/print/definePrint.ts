import type { ImageDefinition } from '../../imageDefinition';
import { defineIllustration, defineLocalizedIllustration, type Translate } from '../defineIllustration';
import { drawBox } from './html';

/** Flat artwork and large type stay sharp at this WebP quality. */
const PRINT_QUALITY = 66;

export function definePrint(id: string, drawMarkup: (t: Translate) => string): ImageDefinition {
  return defineLocalizedIllustration(id, drawMarkup, { quality: PRINT_QUALITY });
}

/** Defines the square background of a typography_editor page. */
export function defineEditorBackground(id: string, background: string, drawOrnament: () => string): ImageDefinition {
  return defineIllustration(id, () => drawBox({ inset: 0, background }, drawOrnament()), { size: [1080, 1080] });
}
