import type { CSSProperties } from 'react';

import type { Translate } from '../../illustration/defineIllustration';
import { FONTS } from '../../illustration/fonts';
import { drawBox, drawSvgBox, drawText } from '../../illustration/print/html';
import { BOARD_SHADOW } from '../../illustration/print/lighting';
import { INK } from '../../illustration/print/palette';
import { drawTileSurface } from '../../illustration/print/surfaces';
import { CASE_IMAGE_SIZE, defineCaseLayout } from './defineCaseImage';

const LINE_COLOR = '#c8432b';

function drawEnamelPanel(style: CSSProperties, ...children: string[]): string {
  const screwStyle = {
    width: 20,
    height: 20,
    borderRadius: 10,
    background: 'radial-gradient(circle at 35% 30%, #fff, #777 70%)',
    boxShadow: '1px 2px 2px #0008',
  };
  const screws = ['left', 'right'].flatMap((side) =>
    ['top', 'bottom'].map((edge) => drawBox({ ...screwStyle, [side]: 22, [edge]: 22 })),
  );
  return drawBox(
    {
      borderRadius: 26,
      overflow: 'hidden',
      fontFamily: FONTS.grotesque,
      color: INK.black,
      boxShadow: BOARD_SHADOW,
      ...style,
    },
    ...children,
    drawBox({
      inset: 0,
      borderRadius: 26,
      background: 'linear-gradient(160deg, #fff2, #0000 40%, #00000012)',
      boxShadow: 'inset 4px 5px 4px #fffa, inset -5px -7px 8px #0005',
    }),
    ...screws,
  );
}

/** Stacks a name in both languages, with the reader's language above at fontSize. */
function drawBilingualName(t: Translate, [en, zh]: [string, string], fontSize: number, style: CSSProperties): string {
  return drawBox(
    style,
    drawText(t(en, zh), fontSize * t(0.8, 1), {
      fontWeight: 600,
      lineHeight: `${fontSize * 1.16}px`,
      letterSpacing: t('-.03em', '.04em'),
    }),
    drawText(t(zh, en), fontSize * t(0.54, 0.48), { fontWeight: 500, lineHeight: `${fontSize * 0.62}px` }),
  );
}

function drawArrow(left: number, top: number, color: string, rotation: number): string {
  return drawSvgBox(
    `<path d="M4 60H106M58 10L108 60L58 110" fill="none" stroke="${color}" stroke-width="17"/>`,
    [124, 120],
    { left, top, rotate: `${rotation}deg` },
  );
}

function drawNamePanel(t: Translate): string {
  return drawEnamelPanel(
    { left: 120, top: 720, width: 1360, height: 860, background: '#faf7ee' },
    drawBilingualName(t, ['Willow Bridge', '杨柳桥'], 176, { left: 340, top: 130 }),
    drawText('4', 140, {
      left: 84,
      top: 150,
      width: 200,
      lineHeight: '200px',
      borderRadius: 100,
      textAlign: 'center',
      fontWeight: 600,
      color: INK.white,
      background: LINE_COLOR,
    }),
    drawBox(
      { left: 0, right: 0, bottom: 0, height: 280, color: INK.white, background: LINE_COLOR },
      drawBilingualName(t, ['Next stop', '下一站'], 54, { left: 84, top: 92 }),
      drawBilingualName(t, ['Botanic Garden', '植物园'], 96, { left: 344, top: 50 }),
      drawArrow(1150, 80, INK.white, 0),
    ),
  );
}

function drawExitPanel(t: Translate): string {
  return drawEnamelPanel(
    { left: 120, top: 330, width: 860, height: 290, background: '#f6c531' },
    drawArrow(110, 85, INK.black, 180),
    drawBilingualName(t, ['Exit', '出口'], 116, { left: 344, top: 38 }),
    drawText('B', 124, {
      left: 630,
      top: 65,
      width: 160,
      lineHeight: '160px',
      borderRadius: 14,
      textAlign: 'center',
      fontWeight: 600,
      color: '#f6c531',
      background: INK.black,
    }),
  );
}

export default [
  defineCaseLayout('case_station_sign', (t) => [
    drawTileSurface('#2f6b5c', { finish: 'glazed', groutColor: '#b9b7a4', imageSize: CASE_IMAGE_SIZE }),
    drawBox({ inset: 0, background: 'radial-gradient(ellipse at 30% 0, #fff3c838, #0000 55%, #00100c55)' }),
    drawExitPanel(t),
    drawNamePanel(t),
  ]),
];
