import type { Translate } from '../../illustration/defineIllustration';
import { FONTS } from '../../illustration/fonts';
import { drawBox, drawRow, drawSvgBox, drawText } from '../../illustration/print/html';
import { drawBranchShadow, drawDaylight, SHEET_SHADOW } from '../../illustration/print/lighting';
import { INK } from '../../illustration/print/palette';
import { drawNoiseSurface } from '../../illustration/print/surfaces';
import { drawCupFromAbove } from '../../illustration/print/tabletopProps';
import { mapRange } from '../../mapRange';
import { createRandom } from '../../random';
import { defineCaseLayout } from './defineCaseImage';

const CARD_STYLE = {
  width: 1320,
  height: 820,
  borderRadius: 44,
  overflow: 'hidden',
  boxShadow: SHEET_SHADOW,
  fontFamily: FONTS.grotesque,
};

function drawSecurityPattern(color: string): string {
  const waves = mapRange(60, (index) => `<path d="M${-index * 9} ${index * 14}q55 -34 110 0${'t110 0'.repeat(17)}"/>`);
  return drawSvgBox(
    `<g fill="none" stroke="${color}" stroke-width="1.4" opacity=".16">${waves.join('')}</g>`,
    [1320, 820],
  );
}

function drawBarcode(): string {
  const random = createRandom(2);
  const bars = mapRange(
    30,
    (index) => `<rect x="${index * 12}" width="${Math.ceil(random(0, 3)) * 3}" height="96" fill="${INK.black}"/>`,
  );
  return drawSvgBox(bars, [360, 96], { left: 890, top: 604 });
}

function drawSeatField(label: string, value: string, left: number): string {
  return drawBox(
    {
      left,
      top: 356,
      width: 182,
      height: 186,
      paddingTop: 20,
      border: '4px solid',
      textAlign: 'center',
      background: INK.white,
    },
    drawText(label, 30),
    drawText(value, 78, { fontWeight: 700, lineHeight: 1.3, letterSpacing: '-.03em' }),
  );
}

function drawTicket(t: Translate): string {
  const accentColor = t('#dd6429', '#2a78b0');
  const stationStyle = { top: 62, fontWeight: 700, lineHeight: 1.15, letterSpacing: t('-.035em', '.04em') };
  const arrowWidth = t(210, 300);
  return drawBox(
    { ...CARD_STYLE, left: 130, top: 640, rotate: '-4deg', color: INK.black, background: t('#fbf3dc', '#e3f1f5') },
    drawSecurityPattern(accentColor),
    drawText(t('York', '杭州东'), 122, { ...stationStyle, left: 70 }),
    drawSvgBox(
      `<path d="M0 40H${arrowWidth - 10}m-32 -30l32 30l-32 30" fill="none" stroke="${accentColor}" stroke-width="11"/>`,
      [arrowWidth, 80],
      { left: t(390, 510), top: 98 },
    ),
    drawText(t('Edinburgh', '黄山北'), 122, { ...stationStyle, right: 70 }),
    drawRow(
      { left: 74, right: 74, top: 220, fontSize: 34 },
      ...t(['Platform 5', 'Arrives 12:10'], ['Hangzhoudong', 'Huangshanbei']),
    ),
    drawBox({ left: 70, right: 70, top: 310, borderTop: '2px solid' }),
    drawText(t('Friday 14 May, departs', '5月14日　星期五　开车时间'), 34, { left: 74, top: 354 }),
    drawText('09:42', 150, { left: 68, top: 404, fontWeight: 500, lineHeight: 1, letterSpacing: '-.03em' }),
    drawSeatField(t('Coach', '车厢'), t('C', '06'), 890),
    drawSeatField(t('Seat', '座位'), t('42', '12F'), 1068),
    drawBarcode(),
    drawText(
      t(
        'Adult single, standard class, £38.50\nValid only on the train and date shown.\nKeep this ticket until you leave the station.',
        '二等座　全价票　¥118.00\n限乘当日当次车，开车前五分钟停止检票。\n请妥善保管，出站时查验。',
      ),
      24,
      { left: 74, top: 598, lineHeight: 1.5 },
    ),
    drawRow(
      {
        left: 0,
        right: 0,
        bottom: 0,
        padding: '0 74px',
        lineHeight: '72px',
        fontSize: 26,
        fontWeight: 600,
        letterSpacing: '.12em',
        color: INK.white,
        background: accentColor,
      },
      t('COAST LINE', '祝您旅途愉快'),
      '40718 2265',
    ),
  );
}

function drawRouteCard(t: Translate): string {
  const stops = t(
    ['York', 'Durham', 'Newcastle', 'Berwick', 'Edinburgh'],
    ['杭州东', '富阳', '桐庐', '千岛湖', '黄山北'],
  );
  return drawBox(
    { ...CARD_STYLE, left: 170, top: 960, rotate: '5deg', color: INK.white, background: INK.navy },
    drawBox({ left: 150, right: 150, top: 646, height: 8, background: INK.ochre }),
    ...stops.map((stop, index) =>
      drawBox(
        { left: 30 + index * 255, top: 630, width: 240, textAlign: 'center' },
        drawBox({
          width: 40,
          height: 40,
          margin: '0 auto 18px',
          borderRadius: 20,
          border: `8px solid ${INK.ochre}`,
          background: INK.navy,
        }),
        drawText(stop, 32),
      ),
    ),
  );
}

export default [
  defineCaseLayout('case_train_ticket', (t) => [
    drawNoiseSurface('wood', '#b98650'),
    drawCupFromAbove({ left: 960, top: 30, glazeColor: '#ebe6da', drinkColor: t('#7a3510', '#a8932f') }),
    drawRouteCard(t),
    drawTicket(t),
    drawBranchShadow([-60, -40], 30),
    drawDaylight(),
  ]),
];
