import type { Translate } from '../../illustration/defineIllustration';
import { FONTS } from '../../illustration/fonts';
import { definePrint, drawLitLayers } from '../../illustration/print/definePrint';
import { drawBox, drawRow, drawText, placeMotif } from '../../illustration/print/html';
import { SHEET_SHADOW } from '../../illustration/print/lighting';
import { drawBicycleMotif } from '../../illustration/print/objectMotifs';
import { INK } from '../../illustration/print/palette';
import { drawTomatoMotif } from '../../illustration/print/produceMotifs';
import { drawPin, drawRule, drawSheet } from '../../illustration/print/stationery';
import { drawNoiseSurface, drawPlankSurface, drawTileSurface } from '../../illustration/print/surfaces';
import { mapRange } from '../../mapRange';
import { createRandom, pickItem } from '../../random';

function drawTomatoSign(t: Translate): string {
  const random = createRandom(5);
  const tomatoes = mapRange(42, (index) => {
    const color = pickItem(random, [INK.red, INK.red, '#b93421', INK.orange]);
    const [left, top] = [(index % 6) * 205 - 120, Math.floor(index / 6) * 205 - 90];
    return placeMotif(drawTomatoMotif(color), {
      left: left + random(-24, 24),
      top: top + random(-24, 24),
      size: 280,
      rotation: random(-70, 70),
    });
  });
  return drawLitLayers(
    drawPlankSurface('#4a2a1a'),
    ...tomatoes,
    drawSheet(
      { left: 190, top: 250, width: 700, height: 830, padding: 60, rotate: '-3deg', textAlign: 'center' },
      drawText(t('Vine tomatoes', '沙瓤番茄'), t(80, 104), {
        fontFamily: t(FONTS.geometric, FONTS.kai),
        fontWeight: 700,
      }),
      drawText(t('<span style="font-size:.4em">£</span>3', '6<span style="font-size:.25em">元</span>'), 500, {
        fontFamily: FONTS.geometric,
        fontWeight: 700,
        lineHeight: 1.04,
        color: INK.pine,
      }),
      drawText(t('a kilo, picked this morning', '一斤，今早刚摘的'), 40, {
        fontFamily: t(FONTS.geometric, FONTS.kai),
      }),
    ),
  );
}

function drawCyclingSlide(t: Translate, numberSize: number): string {
  return drawLitLayers(
    drawNoiseSurface('plaster', '#d9c8ac'),
    drawBox({ left: 538, top: 1120, width: 4, height: 110, background: INK.black }),
    drawBox({ left: 516, top: 1226, width: 48, height: 48, border: `6px solid ${INK.black}`, borderRadius: 24 }),
    drawSheet(
      {
        left: 60,
        top: 210,
        width: 960,
        height: 900,
        background: INK.pine,
        color: INK.cream,
        border: '22px solid #f4f1ea',
      },
      drawBox(
        { left: 60, bottom: 60 },
        drawText('42', numberSize, { fontWeight: 700, lineHeight: 1, letterSpacing: '-.04em' }),
        drawText(t('of us now\ncycle to work', '位同事\n骑车上班'), 76, { fontWeight: 700, lineHeight: 1.2 }),
        drawText(t('Staff travel survey, May', '五月通勤小调查'), 38, { marginTop: 30, color: INK.celadon }),
      ),
      placeMotif(drawBicycleMotif(INK.yellow, INK.cream), { left: 620, top: 590, size: 240 }),
    ),
    drawBox({
      left: 30,
      top: 170,
      width: 1020,
      height: 48,
      borderRadius: 14,
      background: '#3b3936',
      boxShadow: SHEET_SHADOW,
    }),
    drawBox({ left: 46, top: 1106, width: 988, height: 20, borderRadius: 10, background: '#3b3936' }),
  );
}

function drawTearOffCalendar(t: Translate): string {
  const bounds = { left: 180, width: 720, height: 1000 };
  return drawLitLayers(
    drawTileSurface(INK.celadon, { finish: 'glazed', groutColor: '#e9e6d8' }),
    ...[200, 190].map((top) => drawSheet({ ...bounds, top })),
    drawSheet(
      { ...bounds, top: 180, padding: '130px 60px 0', color: INK.red, textAlign: 'center', fontFamily: FONTS.serif },
      drawRow({ fontSize: 52, fontWeight: 600 }, t('October', '十月'), t('Week 42', '第 42 周')),
      drawRule({ marginTop: 16 }),
      drawText('18', 500, { fontWeight: 800, lineHeight: 1.02, letterSpacing: -14 }),
      drawText(t('Sunday', '星期日'), 96, { fontWeight: 700, letterSpacing: t(0, 16) }),
      drawRule({ margin: '34px 0 22px' }),
      drawText(t('A good day to plant garlic', '宜　晒被子　种大蒜'), 32),
    ),
    drawBox({
      left: 170,
      top: 150,
      width: 740,
      height: 110,
      borderRadius: 8,
      background: INK.pine,
      boxShadow: SHEET_SHADOW,
    }),
    drawPin([540, 204], INK.ochre),
  );
}

export default [
  definePrint('typography_02_tomatoes', drawTomatoSign),
  definePrint('typography_02_small_number', (t) => drawCyclingSlide(t, 92)),
  definePrint('typography_02_large_number', (t) => drawCyclingSlide(t, 500)),
  definePrint('typography_02_calendar', drawTearOffCalendar),
];
