import type { Translate } from '../../illustration/defineIllustration';
import { FONTS } from '../../illustration/fonts';
import { drawBox, drawSvgBox, drawText } from '../../illustration/print/html';
import { drawBranchShadow, drawDaylight, SHEET_SHADOW } from '../../illustration/print/lighting';
import { INK } from '../../illustration/print/palette';
import { drawNoiseSurface } from '../../illustration/print/surfaces';
import { mapRange } from '../../mapRange';
import { createRandom } from '../../random';
import { defineCaseLayout } from './defineCaseImage';

const POSTER_SIZE = [1200, 1700] as const;
const WATER_COLOR = '#12284a';

/** The moon's reflection: white piano keys, with black keys in groups of two and three. */
function drawKeyboardReflection(): string {
  const random = createRandom(6);
  const whiteKeys = mapRange(11, (index) => {
    const left = 690 - index * 9 - random(0, 60);
    return `<rect x="${left}" y="${690 + index * 44}" width="${950 + random(0, 14) - left}" height="37" rx="9" fill="#b9d3de" opacity="${0.92 - index * 0.05}"/>`;
  });
  const blackKeys = [1, 2, 4, 5, 6, 8, 9].map(
    (index) => `<rect x="810" y="${672 + index * 44}" width="170" height="29" rx="5" fill="${WATER_COLOR}"/>`,
  );
  return [...whiteKeys, ...blackKeys].join('');
}

function drawPoster(t: Translate): string {
  const [width, height] = POSTER_SIZE;
  const detailStyle = { top: 1530, lineHeight: 1.4, color: INK.sky };
  return drawBox(
    {
      left: 200,
      top: 150,
      width,
      height,
      fontFamily: FONTS.geometric,
      color: INK.cream,
      background: '#1d3f70',
      boxShadow: SHEET_SHADOW,
    },
    drawSvgBox(
      [
        '<circle cx="810" cy="350" r="215" fill="#ffc93c"/>',
        '<path d="M0 560Q130 480 270 570T560 640L700 670H0ZM960 670Q1090 600 1200 610V670Z" fill="#16325c"/>',
        `<rect y="668" width="${width}" height="${height}" fill="${WATER_COLOR}"/>`,
        drawKeyboardReflection(),
      ],
      POSTER_SIZE,
    ),
    drawText(t('Summer nights\nin the park', '公园夏夜\n露天音乐会'), 34, {
      left: 80,
      top: 76,
      lineHeight: 1.3,
      color: INK.sky,
    }),
    drawText(t('Piano\nby the lake', '湖畔\n钢琴之夜'), t(168, 150), {
      left: 72,
      top: 1120,
      fontWeight: 500,
      lineHeight: '176px',
      letterSpacing: t('-.025em', '.06em'),
      fontFamily: t(FONTS.geometric, FONTS.song),
    }),
    drawText(t('<b>Saturday 17 July</b>\nFrom 8.30 pm', '<b>7月17日　星期六</b>\n晚八点半开始'), 34, {
      ...detailStyle,
      left: 80,
    }),
    drawText(t('<b>The boathouse lawn</b>\nUse the east gate', '<b>船坞旁大草坪</b>\n请从东门入园'), 34, {
      ...detailStyle,
      left: 450,
    }),
    drawText(t('<b>Free entry</b>\nBring a blanket', '<b>免费入场</b>\n请自带坐垫'), 34, { ...detailStyle, left: 860 }),
    ...[-50, width - 110].flatMap((left, column) =>
      [-8, height - 44].map((top, row) =>
        drawBox({
          left,
          top,
          width: 160,
          height: 52,
          rotate: `${column === row ? -42 : 40}deg`,
          background: '#efe3c4d8',
          boxShadow: '1px 2px 3px #0004',
        }),
      ),
    ),
  );
}

export default [
  defineCaseLayout('case_concert_poster', (t) => [
    drawNoiseSurface('plaster', '#d9ab8e'),
    drawPoster(t),
    drawBranchShadow([-160, 640], 20),
    drawDaylight(),
  ]),
];
