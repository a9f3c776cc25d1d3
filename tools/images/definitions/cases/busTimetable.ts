import type { Translate } from '../../illustration/defineIllustration';
import { FONTS } from '../../illustration/fonts';
import { drawBox, drawText } from '../../illustration/print/html';
import { BOARD_SHADOW, drawBranchShadow, drawDaylight } from '../../illustration/print/lighting';
import { INK } from '../../illustration/print/palette';
import { drawNoiseSurface } from '../../illustration/print/surfaces';
import { mapRange } from '../../mapRange';
import { defineCaseLayout } from './defineCaseImage';

const FIRST_HOUR = 6;
const DEPARTURE_COUNTS = [3, 8, 10, 6, 4, 3, 3, 3, 3, 4, 6, 10, 8, 4, 3, 2, 2];
const ROW_HEIGHT = 62;
const CURRENT_STOP_INDEX = 1;

function drawHourRow(departureCount: number, rowIndex: number): string {
  const cellStyle = { top: 0, width: 80, textAlign: 'center' } as const;
  const minutes = mapRange(departureCount, (index) => {
    const minute = Math.floor((index * 60) / departureCount) + (departureCount > 4 ? 2 : 5);
    const isLastBus = rowIndex === DEPARTURE_COUNTS.length - 1 && index === departureCount - 1;
    const emphasis = isLastBus ? { fontWeight: 700, borderRadius: 10, color: INK.white, background: INK.red } : {};
    return drawText(String(minute).padStart(2, '0'), 38, { ...cellStyle, ...emphasis, left: 140 + index * 90 });
  });
  return drawBox(
    { height: ROW_HEIGHT, lineHeight: `${ROW_HEIGHT}px`, background: rowIndex % 2 ? 'none' : '#e4ebdf' },
    drawText(String(FIRST_HOUR + rowIndex).padStart(2, '0'), 40, {
      ...cellStyle,
      left: 0,
      width: 116,
      fontWeight: 700,
      color: INK.white,
      background: INK.pine,
    }),
    ...minutes,
  );
}

function drawStop(name: string, index: number): string {
  const isCurrent = index === CURRENT_STOP_INDEX;
  return drawBox(
    { left: 40 + index * 218, top: 306, width: 208, textAlign: 'center', color: isCurrent ? INK.red : INK.pine },
    drawBox({
      width: 38,
      height: 38,
      margin: '0 auto 12px',
      borderRadius: 19,
      border: '7px solid',
      background: isCurrent ? INK.red : INK.white,
    }),
    drawText(name, 30, { fontWeight: isCurrent ? 700 : 400 }),
  );
}

function drawTimetable(t: Translate): string {
  return drawBox(
    {
      inset: 34,
      fontFamily: FONTS.grotesque,
      fontVariantNumeric: 'tabular-nums',
      color: INK.black,
      background: INK.white,
    },
    drawBox(
      { height: 250, color: INK.white, background: INK.pine },
      drawText('27', 200, {
        left: 54,
        top: 24,
        lineHeight: 1,
        fontWeight: 700,
        letterSpacing: '-.05em',
        color: INK.yellow,
      }),
      drawText(t('towards', '开往'), 36, { left: 360, top: 44 }),
      drawText(t('Harbour', '轮渡码头'), t(116, 100), {
        left: 354,
        top: 100,
        lineHeight: 1,
        fontWeight: 600,
        letterSpacing: t('-.03em', '.06em'),
      }),
    ),
    drawBox({ left: 144, right: 144, top: 321, height: 8, background: INK.pine }),
    ...t(
      ['Station', 'Library', 'Market', 'Hospital', 'Harbour'],
      ['火车站', '图书馆', '菜市街', '医院', '轮渡码头'],
    ).map(drawStop),
    drawText(t('Hour', '时'), 28, { left: 60, top: 462, width: 116, textAlign: 'center' }),
    drawText(t('Minutes past', '分'), 28, { left: 216, top: 462 }),
    drawText(t('Monday to Friday', '周一至周五'), 28, { right: 60, top: 462, fontWeight: 700 }),
    drawBox({ left: 60, right: 60, top: 514 }, ...DEPARTURE_COUNTS.map(drawHourRow)),
    drawText(
      t('The last bus is shown in red. Please signal to the driver.', '红色为末班车。车辆进站时，请招手示意。'),
      27,
      { left: 60, top: 1600 },
    ),
    drawBox({
      inset: 0,
      boxShadow: 'inset 6px 9px 12px #0006',
      background: 'linear-gradient(118deg, #0000 52%, #ffffff1a 52.3% 64%, #0000 64.3%)',
    }),
  );
}

export default [
  defineCaseLayout('case_bus_timetable', (t) => [
    drawNoiseSurface('plaster', '#dcaa4e'),
    drawBox(
      {
        left: 186,
        top: 116,
        width: 1228,
        height: 1752,
        borderRadius: 30,
        background: 'linear-gradient(130deg, #eceeec, #a9afb0 35%, #d6d9d8 60%, #858c8e)',
        boxShadow: `inset 3px 4px 3px #fff, inset -4px -5px 6px #0006, ${BOARD_SHADOW}`,
      },
      drawTimetable(t),
    ),
    drawBranchShadow([1960, 2200], 225),
    drawDaylight(),
  ]),
];
