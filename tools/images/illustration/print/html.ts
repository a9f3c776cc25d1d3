import type { CSSProperties } from 'react';

import type { ImageSize } from '../../imageDefinition';
import { drawSvg } from '../svg';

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

interface MotifPlacement {
  left: number;
  top: number;
  size: number;
  /** Clockwise around the centre, in degrees. */
  rotation?: number;
}

/** Positions a motif: SVG elements that are drawn in a box of 200 × 200 units and may overflow it. */
export function placeMotif(elements: string, { left, top, size, rotation = 0 }: MotifPlacement): string {
  const svg = `<svg viewBox="0 0 200 200" style="display:block;overflow:visible">${elements}</svg>`;
  return drawBox({ left, top, width: size, height: size, rotate: `${rotation}deg` }, svg);
}

/** Positions SVG elements whose user units are pixels. */
export function drawSvgBox(elements: string | string[], size: ImageSize, style: CSSProperties = {}): string {
  return drawBox({ left: 0, top: 0, width: size[0], height: size[1], ...style }, drawSvg(elements, size));
}

/** Covers the image with SVG elements whose user units are pixels. */
export function drawSvgLayer(elements: string | string[], style: CSSProperties = {}): string {
  return drawBox({ inset: 0, ...style }, `<svg width="100%" height="100%">${[elements].flat().join('')}</svg>`);
}
