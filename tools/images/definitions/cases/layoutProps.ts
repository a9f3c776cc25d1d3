import { shiftLightness } from '../../illustration/oklch';
import { drawBox, drawSvgBox } from '../../illustration/print/html';
import { BOARD_SHADOW } from './layoutSurfaces';

/** A cup and saucer seen from above, 520 px wide. */
export function drawCupFromAbove(left: number, top: number, glazeColor: string, drinkColor: string): string {
  const [lightColor, darkColor] = [0.05, -0.13].map((offset) => shiftLightness(glazeColor, offset));
  const concave = { borderRadius: '50%', background: `linear-gradient(135deg, ${darkColor}, ${lightColor} 75%)` };
  const rim = `inset 0 0 0 9px ${lightColor}, inset 10px 12px 14px #0003`;
  return drawBox(
    { ...concave, left, top, width: 520, height: 520, boxShadow: `${rim}, ${BOARD_SHADOW}` },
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
