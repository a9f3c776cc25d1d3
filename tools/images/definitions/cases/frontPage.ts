import type { CSSProperties } from 'react';

import type { Translate } from '../../illustration/defineIllustration';
import { FONTS } from '../../illustration/fonts';
import { drawBox, drawRow, drawSvgBox, drawText } from '../../illustration/print/html';
import { INK } from '../../illustration/print/palette';
import { mapRange } from '../../mapRange';
import { createRandom, pickItem } from '../../random';
import { defineCaseLayout } from './defineCaseImage';
import { CHINESE_COPY, ENGLISH_COPY } from './frontPageCopy';
import { drawDaylight, drawNoiseSurface, SHEET_SHADOW } from './layoutSurfaces';

const MARGIN = 60;
const COLUMN_WIDTH = 276;
const GUTTER = 32;
const PICTURE_SIZE = [892, 560] as const;
const SHEET_STYLE = { left: 140, top: 130, width: 1320, height: 1730, background: '#f4eee0', boxShadow: SHEET_SHADOW };

function getGridArea(columnIndex: number, columnSpan: number, top: number): CSSProperties {
  return {
    left: MARGIN + columnIndex * (COLUMN_WIDTH + GUTTER),
    top,
    width: columnSpan * (COLUMN_WIDTH + GUTTER) - GUTTER,
  };
}

function drawTown(): string {
  const random = createRandom(12);
  const houses = mapRange(14, (index) => {
    const [x, y] = [index * 66 - 10, random(200, 280)];
    const windows = mapRange(
      6,
      (cell) => `M${x + 13 + (cell % 2) * 26} ${y + 16 + Math.floor(cell / 2) * 34}h12v18h-12Z`,
    );
    return `<path d="M${x} 390V${y}h64V390Z" fill="${pickItem(random, ['#f6eedb', '#e8c88c', '#e9bda5', '#cdd6c4'])}"/>
      <path d="M${x - 2} ${y}l16 -30h36l16 30Z" fill="#6d7f8c"/><path d="${windows.join('')}" fill="#8798a3"/>`;
  });
  return houses.join('');
}

function drawBridgePicture(): string[] {
  const balusters = mapRange(45, (_, fraction) => `M${fraction * 892} ${360 - 440 * fraction * (1 - fraction)}v-44`);
  const bridge = `<path d="M0 356Q446 136 892 356V410H820Q446 150 72 410H0Z" fill="${INK.red}"/>
    <path d="M0 316Q446 96 892 316${balusters.join('')}" fill="none" stroke="${INK.red}" stroke-width="5"/>`;
  const walkers = [0.24, 0.42, 0.455, 0.62, 0.8].map(
    (fraction) =>
      `<g transform="translate(${fraction * 892} ${358 - 440 * fraction * (1 - fraction)})" fill="${INK.navy}"><circle cy="-76" r="8"/><path d="M-11 -26L-9 -58Q0 -72 9 -58L11 -26H7L10 0H4L0 -24L-5 0H-11L-7 -26Z"/></g>`,
  );
  const random = createRandom(3);
  const ripples = mapRange(40, () => `M${random(-40, 880)} ${random(416, 556)}h${random(30, 110)}`);
  return [
    `<rect width="892" height="560" fill="#c9dde0"/><circle cx="730" cy="96" r="48" fill="#f7dc94"/>${drawTown()}`,
    `<rect y="388" width="892" height="172" fill="#5d8ea3"/><g transform="translate(0 697) scale(1 -.7)" opacity=".4">${bridge}</g>`,
    `<path d="${ripples.join('')}" stroke="#a9c8d0" stroke-width="3"/>`,
    ...walkers,
    bridge,
  ];
}

function drawFrontPage(t: Translate): string {
  const copy = t(ENGLISH_COPY, CHINESE_COPY);
  const bodySize = t(21, 22.9);
  const headlineStyle = {
    fontWeight: t(700, 900),
    lineHeight: 1.15,
    letterSpacing: t('-.02em', '0'),
    textAlign: 'left',
  } as const;
  return drawBox(
    {
      ...SHEET_STYLE,
      rotate: '-1.5deg',
      fontFamily: FONTS.serif,
      lineHeight: t('30px', '36px'),
      textAlign: t('left', 'justify'),
      color: INK.black,
    },
    drawText(copy.masthead, 132, {
      ...getGridArea(0, 4, 44),
      textAlign: 'center',
      lineHeight: 1.15,
      fontWeight: 900,
      fontFamily: FONTS.display,
      letterSpacing: t('-.01em', '.3em'),
    }),
    drawRow(
      { ...getGridArea(0, 4, 220), padding: '8px 0', fontSize: 22, borderTop: '5px solid', borderBottom: '1px solid' },
      ...copy.dateline,
    ),
    drawText(copy.headline, t(78, 88), { ...getGridArea(0, 3, 300), ...headlineStyle, whiteSpace: 'nowrap' }),
    drawSvgBox(drawBridgePicture(), PICTURE_SIZE, getGridArea(0, 3, 426)),
    drawText(copy.caption, 19, { ...getGridArea(0, 3, 994), fontFamily: FONTS.grotesque }),
    drawBox(
      { ...getGridArea(0, 3, 1054), columnCount: 3, columnGap: GUTTER },
      '<style>div { widows: 1; orphans: 1; }</style>',
      ...copy.leadParagraphs.map((paragraph) =>
        drawText(paragraph, t(22, 25), { lineHeight: t('36px', '48px'), textIndent: t('1em', '2em') }),
      ),
    ),
    drawBox(
      getGridArea(3, 1, 314),
      drawText(copy.briefsHeading, 28, {
        padding: '10px 16px',
        fontWeight: 700,
        fontFamily: FONTS.grotesque,
        color: INK.white,
        background: INK.navy,
      }),
      ...copy.briefs.map(([headline, body]) =>
        drawBox(
          { padding: t('34px 0', '36px 0'), borderTop: '1px solid' },
          drawText(headline, 31, { ...headlineStyle, marginBottom: 12 }),
          drawText(body, bodySize),
        ),
      ),
    ),
    ...copy.features.map(([headline, body], index) =>
      drawBox(
        { ...getGridArea(index * 2, 2, 1420), borderTop: '5px solid' },
        drawText(headline, t(36, 44), { ...headlineStyle, margin: '20px 0 16px' }),
        drawText(body, bodySize, { columnCount: 2, columnGap: GUTTER }),
      ),
    ),
    drawBox({
      inset: 0,
      background: 'linear-gradient(#0000 44%, #0000000f 49.9%, #00000024 50%, #ffffff40 50.2%, #0000 55%)',
    }),
  );
}

export default [
  defineCaseLayout('case_front_page', (t) => [
    drawNoiseSurface('plaster', '#b4603f'),
    drawBox({ ...SHEET_STYLE, rotate: '.4deg' }),
    drawFrontPage(t),
    drawDaylight([-380, 2260], 315),
  ]),
];
