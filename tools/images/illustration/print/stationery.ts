import type { CSSProperties } from 'react';

import type { Point } from '../points';
import { drawBox } from './html';
import { SHEET_SHADOW } from './lighting';
import { INK } from './palette';

/** Draws a sheet of paper. It is 880 × 1150 and centred unless style overrides its bounds. */
export function drawSheet(style: CSSProperties, ...children: string[]): string {
  const bounds = { left: 100, top: 100, width: 880, height: 1150, padding: 90 };
  const paper = { background: INK.white, boxShadow: SHEET_SHADOW, overflow: 'hidden' };
  return drawBox({ ...bounds, ...paper, ...style }, ...children);
}

export function drawTape(): string {
  const clipPath = 'polygon(0 0,100% 0,98% 25%,100% 50%,97% 75%,100% 100%,0 100%,2% 70%,0 45%,3% 20%)';
  return drawBox({ left: 440, top: 68, width: 200, height: 62, rotate: '-3deg', background: '#e9d7a8d9', clipPath });
}

/** Draws a round head centred on [x, y]: a pin, a magnet or a screw. */
export function drawPin([x, y]: Point, color: string, diameter = 38): string {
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
