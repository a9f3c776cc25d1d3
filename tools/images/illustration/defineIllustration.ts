import type { ImageDefinition, ImageOptions, Language } from '../imageDefinition';
import { rasterizeMarkup } from './rasterizeMarkup';

/** Defines an image that Chromium rasterises from the HTML or SVG fragment that drawMarkup returns. */
export function defineIllustration(
  id: string,
  drawMarkup: (language: Language) => string,
  options: ImageOptions = {},
): ImageDefinition {
  return { id, ...options, renderImage: (context) => rasterizeMarkup(drawMarkup(context.language), options, context) };
}

/** Returns the value for the language that is being rendered. */
export type Translate = <Value>(en: Value, zh: Value) => Value;

function createTranslate(language: Language): Translate {
  return (en, zh) => (language === 'en' ? en : zh);
}

/** Defines an illustration with one file for each language. */
export function defineLocalizedIllustration(
  id: string,
  drawMarkup: (t: Translate) => string,
  options: ImageOptions,
): ImageDefinition {
  return defineIllustration(id, (language) => drawMarkup(createTranslate(language)), { ...options, localized: true });
}
