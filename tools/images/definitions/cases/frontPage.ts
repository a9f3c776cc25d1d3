import type { CSSProperties } from 'react';

import type { Translate } from '../../illustration/defineIllustration';
import { FONTS } from '../../illustration/fonts';
import { drawBox, drawRow, drawSvgBox, drawText } from '../../illustration/print/html';
import { drawBranchShadow, drawDaylight, SHEET_SHADOW } from '../../illustration/print/lighting';
import { INK } from '../../illustration/print/palette';
import { drawNoiseSurface } from '../../illustration/print/surfaces';
import { defineCaseLayout } from './defineCaseImage';
import { CHINESE_COPY, ENGLISH_COPY } from './frontPageCopy';
import { drawBridgePicture, PICTURE_SIZE } from './frontPagePicture';

const MARGIN = 60;
const COLUMN_WIDTH = 276;
const GUTTER = 32;
const SHEET_STYLE = { left: 140, top: 130, width: 1320, height: 1730, background: '#f4eee0', boxShadow: SHEET_SHADOW };

function getGridArea(columnIndex: number, columnSpan: number, top: number): CSSProperties {
  return {
    left: MARGIN + columnIndex * (COLUMN_WIDTH + GUTTER),
    top,
    width: columnSpan * (COLUMN_WIDTH + GUTTER) - GUTTER,
  };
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
    drawBranchShadow([-380, 2260], 315),
    drawDaylight(),
  ]),
];
