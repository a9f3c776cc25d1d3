import type { CSSProperties } from 'react';

import { FONTS } from '../fonts';
import { drawBox } from './html';
import { INK } from './palette';

export const PAPER_SHADOW = '1px 2px 3px #1c100640, 14px 20px 30px #1c100647';

const WINDOW_LIGHT = [
  'radial-gradient(circle at 25% 15%,transparent 55%,#3a1e0a1f)',
  'linear-gradient(125deg,#fff1cf14,transparent 45%,#2a1c300f)',
].join();

/** Stacks layers in paint order and lights them from the top left. */
export function drawLitLayers(...layers: string[]): string {
  const textDefaults = { color: INK.black, fontFamily: FONTS.grotesque, lineHeight: 1.25 };
  const light = drawBox({ inset: 0, background: WINDOW_LIGHT });
  return drawBox({ inset: 0, fontVariantNumeric: 'lining-nums', ...textDefaults }, ...layers, light);
}

/** Draws a sheet of paper. It is 880 × 1150 and centred unless style overrides its bounds. */
export function drawSheet(style: CSSProperties, ...children: string[]): string {
  const bounds = { left: 100, top: 100, width: 880, height: 1150, padding: 90 };
  const paper = { background: INK.white, boxShadow: PAPER_SHADOW, overflow: 'hidden' };
  return drawBox({ ...bounds, ...paper, ...style }, ...children);
}

export function drawTape(left = 440, top = 68, rotation = -3): string {
  const clipPath = 'polygon(0 0,100% 0,98% 25%,100% 50%,97% 75%,100% 100%,0 100%,2% 70%,0 45%,3% 20%)';
  return drawBox({ left, top, width: 200, height: 62, rotate: `${rotation}deg`, background: '#e9d7a8d9', clipPath });
}

/** Draws a round head centred on x and y: a pin, a magnet or a screw. */
export function drawPin(x: number, y: number, color: string, diameter = 38): string {
  return drawBox({
    left: x - diameter / 2,
    top: y - diameter / 2,
    width: diameter,
    height: diameter,
    borderRadius: '50%',
    background: `radial-gradient(circle at 34% 30%,#ffffff90,transparent 45%),${color}`,
    boxShadow: '4px 6px 7px #0006',
  });
}

export function drawRule(style: CSSProperties = {}): string {
  return drawBox({ height: 3, background: 'currentColor', ...style });
}

const OBJECT_SHADOW = 'style="filter:drop-shadow(2px 2.5px 1.5px #1c100670)"';

export function drawPencilMotif(color: string): string {
  return `<g ${OBJECT_SHADOW}><path d="M95 0h10v176H95z" fill="${color}"/><path d="M102 0h3v176h-3z" opacity=".2"/>
    <path d="M95 0h3v176h-3z" fill="#fff" opacity=".25"/><path d="M95 176h10l-5 24z" fill="#ecd3a8"/>
    <path d="M98.4 192h3.2l-1.6 8z" fill="${INK.black}"/><path d="M95 0h10v14H95z" fill="${INK.black}"/></g>`;
}

/** Draws a cup on its saucer, seen from above. */
export function drawSaucerMotif(glaze: string, drinkColor: string): string {
  return `<circle cx="100" cy="100" r="92" fill="${glaze}" style="filter:drop-shadow(6px 8px 6px #1c100660)"/>
    <circle cx="100" cy="100" r="74" opacity=".05"/>
    <g fill="${glaze}" style="filter:drop-shadow(7px 9px 5px #1c100650)"><rect x="150" y="91" width="36" height="18" rx="8"/>
    <circle cx="100" cy="100" r="60"/></g><circle cx="100" cy="100" r="54" opacity=".14"/>
    <circle cx="101" cy="101" r="48" fill="${drinkColor}"/>
    <path d="M66 84a38 38 0 0 1 22-20" fill="none" stroke="#fff" stroke-width="4" stroke-linecap="round" opacity=".4"/>`;
}

export function drawChopsticksMotif(): string {
  return `<g ${OBJECT_SHADOW}><path d="M93 0h5l-.5 200H95zM103 0h5l-4.5 200H101z" fill="#2e1d16"/>
    <path d="M93 0h5v34h-4.7zM103 0h5l-.8 34h-4.5z" fill="${INK.red}"/></g>`;
}
