import type { Translate } from '../../illustration/defineIllustration';
import { FONTS } from '../../illustration/fonts';
import { createPolygonPath } from '../../illustration/pathData';
import type { Point } from '../../illustration/points';
import { drawBox, drawRow, drawSvgBox, drawText } from '../../illustration/print/html';
import { BOARD_SHADOW, drawBranchShadow, drawDaylight, SHEET_SHADOW } from '../../illustration/print/lighting';
import { INK } from '../../illustration/print/palette';
import { drawNoiseSurface } from '../../illustration/print/surfaces';
import { mapRange } from '../../mapRange';
import { createRandom } from '../../random';
import { defineCaseLayout } from './defineCaseImage';

const PAGE_WIDTH = 1040;
const CALENDAR_RED = '#c9321f';

function drawTornStub(seed: number): string {
  const random = createRandom(seed);
  const edge = mapRange(60, (_, fraction): Point => [
    fraction * PAGE_WIDTH,
    104 + random(0, 9) + 14 * Math.sin(fraction * 7 + seed * 2) + seed * 6,
  ]);
  const path = createPolygonPath([[0, 0], ...edge, [PAGE_WIDTH, 0]]);
  return drawSvgBox(`<path d="${path}" fill="${INK.white}"/>`, [PAGE_WIDTH, 170], {
    filter: 'drop-shadow(1px 3px 2px #0005)',
  });
}

/** March 2027 starts on a Monday. */
function drawMonthGrid(t: Translate): string {
  const weekdays = [...t('MTWTFSS', '一二三四五六日')].map((name) => drawBox({ fontWeight: 700 }, name));
  const days = mapRange(31, (index) =>
    drawBox(index === 20 ? { borderRadius: 21, color: INK.white, background: CALENDAR_RED } : {}, String(index + 1)),
  );
  return drawBox(
    {
      right: 22,
      top: 18,
      display: 'grid',
      gridTemplateColumns: 'repeat(7, 42px)',
      columnGap: 8,
      textAlign: 'center',
      fontSize: 23,
      lineHeight: '42px',
    },
    ...weekdays,
    ...days,
  );
}

function drawAlmanac(t: Translate): string {
  return drawBox(
    { left: 70, right: 70, top: 1110, height: 292, border: '3px solid', textAlign: 'left' },
    drawBox(
      {
        left: 0,
        top: 0,
        bottom: 0,
        width: 506,
        padding: '22px 30px',
        borderRight: '2px solid',
        fontFamily: FONTS.serif,
      },
      drawText(t('Day 80 of 365', '二月十四　春分'), 48, { fontWeight: 700, lineHeight: 1.3, marginBottom: 14 }),
      drawText(
        t(
          'Day and night are about equal.\n<b>Sow</b> peas, leeks and lettuce.\n<b>Look for</b> blackthorn in flower.\n<b>Listen for</b> the first chiffchaff.',
          '昼夜平分，此后白天渐长。\n<b>宜</b>　踏青　栽种　会友\n<b>忌</b>　熬夜　久坐\n春分麦起身，一刻值千金。',
        ),
        29,
        { lineHeight: 1.42 },
      ),
    ),
    drawMonthGrid(t),
  );
}

function drawCalendarPad(t: Translate): string {
  const pageEdges = mapRange(14, (index) => `${index * 1.2}px ${index * 2.4}px 0 ${index % 2 ? '#c6bba4' : '#f1e9d6'}`);
  return drawBox(
    {
      left: 270,
      top: 290,
      width: PAGE_WIDTH,
      height: 1470,
      textAlign: 'center',
      fontFamily: FONTS.geometric,
      color: CALENDAR_RED,
      background: 'linear-gradient(172deg, #fdfaf1 70%, #f1ead9)',
      boxShadow: `${pageEdges.join()}, 34px 52px 26px #0b1a1466, 64px 84px 80px #0b1a1444`,
    },
    drawRow(
      { left: 70, right: 70, top: 170, borderBottom: '3px solid', fontSize: 62, lineHeight: 1.5, fontWeight: 500 },
      t('March', '三月大'),
      '2027',
    ),
    drawText('21', 800, {
      left: 0,
      right: 0,
      top: 182,
      lineHeight: 1,
      fontWeight: 800,
      fontFamily: FONTS.serif,
      letterSpacing: '-.02em',
    }),
    drawText(t('SUNDAY', '星期日'), 92, {
      left: 70,
      right: 70,
      top: 950,
      lineHeight: '136px',
      fontWeight: 600,
      letterSpacing: '.24em',
      textIndent: '.24em',
      color: INK.white,
      background: CALENDAR_RED,
    }),
    drawAlmanac(t),
    ...[3, 2, 1].map(drawTornStub),
    drawBox({
      left: -12,
      right: -22,
      top: -20,
      height: 100,
      borderRadius: 8,
      background: 'linear-gradient(#e2614a, #bd2f1d 20%, #a72616 85%, #70160b)',
      boxShadow: SHEET_SHADOW,
    }),
    ...[170, 840].map((left) => drawRivet(left, 12)),
  );
}

function drawRivet(left: number, top: number): string {
  return drawBox({
    left,
    top,
    width: 36,
    height: 36,
    borderRadius: 18,
    background: 'radial-gradient(circle at 32% 30%, #fff0bd, #b98c3a 50%, #5c3d12)',
    boxShadow: BOARD_SHADOW,
  });
}

export default [
  defineCaseLayout('case_tear_off_calendar', (t) => [
    drawNoiseSurface('plaster', '#9dbba8'),
    drawSvgBox('<path d="M650 280L795 122L940 280" fill="none" stroke="#8d2415" stroke-width="7"/>', [1600, 300], {
      filter: 'drop-shadow(10px 12px 4px #0005)',
    }),
    drawRivet(777, 112),
    drawCalendarPad(t),
    drawBranchShadow([1740, 40], 135),
    drawDaylight(),
  ]),
];
