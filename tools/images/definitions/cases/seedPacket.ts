import type { Translate } from '../../illustration/defineIllustration';
import { FONTS } from '../../illustration/fonts';
import { createCurvePath } from '../../illustration/pathData';
import { getPointAtAngle, type Point } from '../../illustration/points';
import { drawBox, drawSvgBox, drawText } from '../../illustration/print/html';
import { drawBranchShadow, drawDaylight, SHEET_SHADOW } from '../../illustration/print/lighting';
import { INK } from '../../illustration/print/palette';
import { drawNoiseSurface } from '../../illustration/print/surfaces';
import { mapRange } from '../../mapRange';
import { createRandom, pickItem } from '../../random';
import { defineCaseLayout } from './defineCaseImage';

const RADISH_COLOR = '#c62c48';
const LEAF_HALF_WIDTHS = [4, 26, 12, 44, 28, 66, 64, 72, 54, 34, 0];
const ROOT_GRADIENT = `<radialGradient id="root" cx=".46" cy=".1" r=".8">
  <stop stop-color="#ec6172"/><stop offset=".36" stop-color="${RADISH_COLOR}"/><stop offset=".6" stop-color="#b52445"/>
  <stop offset=".76" stop-color="#fbe9e0"/></radialGradient>`;

function drawRadishLeaf(angle: number, scale: number, color: string): string {
  const [left, right] = [-1, 1].map((side) =>
    LEAF_HALF_WIDTHS.map((halfWidth, index): Point => [side * halfWidth, -110 - Math.min(index, 9.5) * 27]),
  );
  const veins = [3, 5, 7].map((index) => {
    const reach = LEAF_HALF_WIDTHS[index] * 0.75;
    return `M${-reach} ${-116 - index * 27}q${reach * 0.7} 14 ${reach} 44q${reach * 0.3} -30 ${reach} -44`;
  });
  return `<g transform="translate(0 -84) rotate(${angle}) scale(${scale})" stroke-linecap="round">
    <path d="${createCurvePath([...left, ...right.reverse().slice(1)])}Z" fill="${color}" stroke="${INK.pine}" stroke-width="2.5"/>
    <path d="M0 -100V-345${veins.join('')}" fill="none" stroke="#d9e4ae" stroke-width="3"/>
    <path d="M-7 6L-2 -190H2L7 6Z" fill="#b9cb84" stroke="${INK.moss}" stroke-width="1.5"/></g>`;
}

function drawRadish(x: number, y: number, angle: number): string {
  return `<g transform="translate(${x} ${y}) rotate(${angle})">
    ${drawRadishLeaf(-21, 0.86, '#3f7044')}${drawRadishLeaf(22, 0.82, '#4f8049')}${drawRadishLeaf(1, 1, '#6d9850')}
    <path d="M0 -92C66 -92 104 -50 102 4C100 62 40 92 16 116C2 136 14 176 -14 226C0 172 -6 138 -18 116C-42 90 -100 62 -102 4C-104 -50 -66 -92 0 -92Z" fill="url(#root)" stroke="#7d1a30" stroke-width="2.5"/>
    <path d="M-74 -20Q-66 -56 -34 -68M30 20q20 -2 36 -12M-40 44q16 8 34 8M44 -34q14 -2 24 -8" fill="none" stroke="#fbd5d0" stroke-width="4" stroke-linecap="round" opacity=".7"/></g>`;
}

function drawSowingGuide(t: Translate): string {
  const facts = t(
    [
      ['Depth', '1 cm'],
      ['Spacing', '3 cm'],
      ['Ready in', '4 weeks'],
    ],
    [
      ['播种深度', '1 厘米'],
      ['株距', '3 厘米'],
      ['采收', '约 4 周'],
    ],
  );
  const months = mapRange(12, (index) => {
    const isSowingMonth = index >= 2 && index <= 8;
    return drawText(t('JFMAMJJASOND'[index], String(index + 1)), 28, {
      flex: 1,
      lineHeight: '56px',
      fontWeight: 500,
      color: isSowingMonth ? INK.white : INK.pine,
      background: isSowingMonth ? INK.pine : '#e4dcbf',
    });
  });
  return drawBox(
    { left: 80, right: 80, top: 1220 },
    drawBox(
      { display: 'flex', height: 132 },
      ...facts.map(([label, value]) =>
        drawBox({ flex: 1, lineHeight: 1.3 }, drawText(label, 28), drawText(value, 46, { fontWeight: 500 })),
      ),
    ),
    drawBox({ display: 'flex', gap: 4, marginBottom: 12 }, ...months),
    drawText(t('Sow outdoors from March to September', '三月至九月均可露地直播'), 28),
  );
}

function drawPacket(t: Translate): string {
  return drawBox(
    {
      left: 240,
      top: 170,
      width: 1080,
      height: 1540,
      rotate: '-3deg',
      borderRadius: 6,
      textAlign: 'center',
      fontFamily: FONTS.geometric,
      color: INK.pine,
      background: '#f8efd6',
      boxShadow: SHEET_SHADOW,
    },
    drawText(t('KITCHEN GARDEN SEEDS', '家庭菜园种子'), 28, {
      left: 0,
      right: 0,
      top: 70,
      fontWeight: 500,
      letterSpacing: '.3em',
    }),
    drawText(t('Radish', '樱桃萝卜'), t(220, 180), {
      left: 0,
      right: 0,
      top: 112,
      lineHeight: '230px',
      fontWeight: t(700, 900),
      fontFamily: FONTS.display,
      color: RADISH_COLOR,
    }),
    drawText(t('<i>crisp, round and quick to grow</i>', '皮红肉白，脆嫩易种'), 46, {
      left: 0,
      right: 0,
      top: 346,
      fontFamily: FONTS.display,
    }),
    drawSvgBox(
      [
        ROOT_GRADIENT,
        '<rect width="920" height="740" rx="150" fill="#d3dfc0"/>',
        drawRadish(250, 470, -9),
        drawRadish(672, 474, 10),
        drawRadish(460, 492, 1),
      ],
      [920, 740],
      { left: 80, top: 444 },
    ),
    drawSowingGuide(t),
    drawBox({ inset: 0, boxShadow: 'inset -26px -30px 60px #5a3c1428, inset 20px 20px 40px #fff6' }),
  );
}

function drawLooseSeeds(): string[] {
  const random = createRandom(9);
  return mapRange(44, (index) => {
    // Steps of the golden angle, 137.5°, spread the points evenly.
    const [x, y] = getPointAtAngle([0, 0], 15 * Math.sqrt(index) + random(0, index ** 2 / 26), index * 137.5);
    return drawBox({
      left: 1160 + x * (1.1 + index / 40),
      top: 1835 + y * 0.9,
      width: random(24, 30),
      height: random(20, 24),
      borderRadius: '50% 44% 52% 46%',
      background: `radial-gradient(circle at 34% 30%, #f0cc9c, ${pickItem(random, ['#b9733f', '#c98d52', '#a35c33'])} 55%, #5e2f17)`,
      boxShadow: '4px 6px 5px #000a',
    });
  });
}

export default [
  defineCaseLayout('case_seed_packet', (t) => [
    drawNoiseSurface('wood', '#5f4733'),
    drawPacket(t),
    ...drawLooseSeeds(),
    drawBranchShadow([-200, 2000], 320),
    drawDaylight(),
  ]),
];
