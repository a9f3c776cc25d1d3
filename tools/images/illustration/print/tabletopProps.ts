import { shiftLightness } from '../oklch';
import { drawBox, drawSvgBox } from './html';
import { BOARD_SHADOW } from './lighting';
import { INK } from './palette';

interface CupOptions {
  left: number;
  top: number;
  glazeColor: string;
  drinkColor: string;
  /** Around the centre. */
  scale?: number;
}

/** A cup and saucer seen from above, 520 px wide at a scale of 1. */
export function drawCupFromAbove({ left, top, glazeColor, drinkColor, scale = 1 }: CupOptions): string {
  const [lightColor, darkColor] = [0.05, -0.13].map((offset) => shiftLightness(glazeColor, offset));
  const concave = { borderRadius: '50%', background: `linear-gradient(135deg, ${darkColor}, ${lightColor} 75%)` };
  const rim = `inset 0 0 0 9px ${lightColor}, inset 10px 12px 14px #0003`;
  return drawBox(
    { ...concave, left, top, width: 520, height: 520, scale: String(scale), boxShadow: `${rim}, ${BOARD_SHADOW}` },
    drawBox({
      left: 390,
      top: 150,
      width: 110,
      height: 42,
      rotate: '-26deg',
      borderRadius: 20,
      background: lightColor,
      boxShadow: `inset 0 -8px 10px #0002, ${BOARD_SHADOW}`,
    }),
    drawBox({ ...concave, inset: 92, boxShadow: `${rim}, ${BOARD_SHADOW}` }),
    drawBox({
      inset: 124,
      borderRadius: '50%',
      background: `radial-gradient(circle at 64% 66%, ${shiftLightness(drinkColor, 0.08)}, ${drinkColor} 60%)`,
      boxShadow: `0 0 4px 4px ${shiftLightness(drinkColor, 0.22)}, inset 26px 30px 24px #0005`,
    }),
    drawBox({
      inset: 134,
      borderRadius: '50%',
      borderBottom: '5px solid #fffa',
      rotate: '-42deg',
      filter: 'blur(1.5px)',
    }),
  );
}

/** Folded wire-rimmed glasses seen from above, 640 px wide. */
export function drawReadingGlasses(left: number, top: number, rotation: number): string {
  const wire = `<circle cx="170" cy="140" r="112"/><circle cx="470" cy="140" r="112"/>
    <path d="M280 118Q320 78 360 118M60 112H24L500 58Q590 46 612 -0M580 112H616L140 78Q60 70 34 20" transform="translate(0 6)"/>`;
  return drawSvgBox(
    `<g fill="#ffffff1c"><circle cx="170" cy="140" r="112"/><circle cx="470" cy="140" r="112"/></g>
    <g fill="none" stroke-linecap="round" stroke-linejoin="round"><g stroke="#96692a" stroke-width="10">${wire}</g>
    <g stroke="#f6dc9c" stroke-width="3.5" transform="translate(-1.5 -2)">${wire}</g></g>`,
    [640, 270],
    { left, top, rotate: `${rotation}deg`, filter: 'drop-shadow(12px 18px 6px #0008)' },
  );
}

const OBJECT_SHADOW = 'style="filter:drop-shadow(2px 2.5px 1.5px #1c100670)"';

export function drawPencilMotif(color: string): string {
  return `<g ${OBJECT_SHADOW}><path d="M95 0h10v176H95z" fill="${color}"/><path d="M102 0h3v176h-3z" opacity=".2"/>
    <path d="M95 0h3v176h-3z" fill="#fff" opacity=".25"/><path d="M95 176h10l-5 24z" fill="#ecd3a8"/>
    <path d="M98.4 192h3.2l-1.6 8z" fill="${INK.black}"/><path d="M95 0h10v14H95z" fill="${INK.black}"/></g>`;
}

export function drawChopsticksMotif(): string {
  return `<g ${OBJECT_SHADOW}><path d="M93 0h5l-.5 200H95zM103 0h5l-4.5 200H101z" fill="#2e1d16"/>
    <path d="M93 0h5v34h-4.7zM103 0h5l-.8 34h-4.5z" fill="${INK.red}"/></g>`;
}
