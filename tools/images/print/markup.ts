import type { CSSProperties } from 'react';

import { defineIllustration } from '../illustration/defineIllustration';
import type { ImageDefinition } from '../imageDefinition';

/** Returns the value for the language that is being rendered. */
export type Translate = <Value>(en: Value, zh: Value) => Value;

export const INK = {
  black: '#25221f',
  white: '#fdfaf3',
  cream: '#f5ecd9',
  sand: '#e3d2b4',
  yellow: '#f3c645',
  ochre: '#dda23b',
  orange: '#e57f35',
  red: '#cf4229',
  terracotta: '#b95f3d',
  pink: '#f0bfae',
  plum: '#5d2e3f',
  navy: '#1f3752',
  blue: '#2f66a3',
  sky: '#b9d3de',
  celadon: '#b3cbb8',
  moss: '#66803f',
  pine: '#24503f',
} as const;

const UNITLESS_PROPERTIES = ['fontWeight', 'lineHeight', 'opacity', 'columnCount', 'flex'];
const OFFSET_PROPERTIES = ['left', 'top', 'right', 'bottom', 'inset'];

function formatDeclaration([property, value]: [string, unknown]): string {
  const unit = typeof value === 'number' && !UNITLESS_PROPERTIES.includes(property) ? 'px' : '';
  return `${property.replace(/[A-Z]/g, '-$&').toLowerCase()}:${value}${unit}`;
}

/** Returns a <div>. Lengths in style are pixels, and any offset positions the element absolutely. */
export function drawBox(style: CSSProperties, ...children: string[]): string {
  const position = OFFSET_PROPERTIES.some((property) => property in style) ? 'absolute' : 'relative';
  const declarations = Object.entries({ position, ...style }).map(formatDeclaration);
  return `<div style="${declarations.join(';')}">${children.join('')}</div>`;
}

/** text may contain inline HTML, and \n breaks a line. */
export function drawText(text: string, fontSize: number, style: CSSProperties = {}): string {
  return drawBox({ fontSize, whiteSpace: 'pre-line', ...style }, text);
}

/** Sets text in columns that run from top to bottom and from right to left. */
export function drawVerticalText(text: string, fontSize: number, style: CSSProperties): string {
  return drawText(text, fontSize, { writingMode: 'vertical-rl', whiteSpace: 'pre', letterSpacing: '.12em', ...style });
}

/** Spreads children along one baseline. */
export function drawRow(style: CSSProperties, ...children: string[]): string {
  const cells = children.map((child) => drawBox({}, child));
  return drawBox({ display: 'flex', justifyContent: 'space-between', alignItems: 'baseline', ...style }, ...cells);
}

/** Places SVG elements that are drawn in a 200 × 200 box. `rotation` is clockwise, in degrees. */
export function placeMotif(elements: string, left: number, top: number, size: number, rotation = 0): string {
  const svg = `<svg viewBox="0 0 200 200" style="display:block;overflow:visible">${elements}</svg>`;
  return drawBox({ left, top, width: size, height: size, rotate: `${rotation}deg` }, svg);
}

/** Defines an illustration with one file for each language. */
export function definePrint(id: string, drawMarkup: (t: Translate) => string): ImageDefinition {
  return defineIllustration(id, (language) => drawMarkup((en, zh) => (language === 'en' ? en : zh)), {
    localized: true,
    quality: 66,
  });
}

/** Defines the square background of a typography_editor page. */
export function defineEditorBackground(id: string, background: string, drawOrnament: () => string): ImageDefinition {
  return defineIllustration(id, () => drawBox({ inset: 0, background }, drawOrnament()), { size: [1080, 1080] });
}
