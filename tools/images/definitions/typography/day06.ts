import type { Translate } from '../../illustration/defineIllustration';
import { FONTS } from '../../illustration/fonts';
import { definePrint, drawLitLayers } from '../../illustration/print/definePrint';
import { drawBox, drawText, drawVerticalText, placeMotif } from '../../illustration/print/html';
import { drawPotteryMotif } from '../../illustration/print/objectMotifs';
import { INK } from '../../illustration/print/palette';
import { drawSprigMotif } from '../../illustration/print/plantMotifs';
import {
  drawAubergineMotif,
  drawCarrotMotif,
  drawCitrusMotif,
  drawPeaMotif,
  drawRadishMotif,
  drawTomatoMotif,
} from '../../illustration/print/produceMotifs';
import { drawSheet, drawTape } from '../../illustration/print/stationery';
import { drawNoiseSurface, drawPlankSurface } from '../../illustration/print/surfaces';
import { drawCupFromAbove } from '../../illustration/print/tabletopProps';

function drawTeaPacket(t: Translate): string {
  const crimp = {
    left: 0,
    width: 680,
    height: 56,
    background: 'repeating-linear-gradient(90deg,#0000 0 8px,#00000016 8px 14px)',
  };
  return drawLitLayers(
    drawPlankSurface('#4b3526'),
    drawSheet(
      {
        left: 140,
        top: 120,
        width: 680,
        height: 1080,
        fontFamily: FONTS.serif,
        background: 'linear-gradient(90deg,#e9e2d0,#fbf7ec 18%,#f7f2e4 78%,#ddd4bf)',
      },
      drawBox({ ...crimp, top: 0 }),
      drawBox({ ...crimp, bottom: 0 }),
      t(
        drawText('Spring\ngreen tea', 54, { right: 80, top: 160, textAlign: 'right' }),
        drawVerticalText('明前绿茶', 60, { right: 90, top: 150, letterSpacing: '.3em', fontWeight: 500 }),
      ),
      placeMotif(drawSprigMotif(INK.moss), { left: t(510, 502), top: t(330, 490), size: 100 }),
      drawText(t('First picking, 50 g', '头采　五十克'), 28, { left: 80, bottom: 120 }),
    ),
    drawCupFromAbove({ left: 630, top: 890, glazeColor: INK.celadon, drinkColor: '#b0a23e', scale: 0.7 }),
  );
}

function drawPotteryPoster(t: Translate, scale: number): string {
  return drawLitLayers(
    drawNoiseSurface('plaster', INK.terracotta),
    drawSheet(
      { background: INK.cream },
      drawBox(
        {
          inset: '70px 30px 30px',
          scale: String(scale),
          fontFamily: FONTS.serif,
          textAlign: 'center',
          color: INK.navy,
        },
        drawText(t('Pottery\nsale', '陶器\n开窑'), t(226, 250), {
          fontWeight: 700,
          lineHeight: 1.06,
          letterSpacing: t(-4, 60),
          marginRight: t(0, -60),
        }),
        placeMotif(drawPotteryMotif('jar', INK.ochre), { left: -30, top: 570, size: 340 }),
        placeMotif(drawPotteryMotif('bottle', INK.navy), { left: 225, top: 550, size: 360 }),
        placeMotif(drawPotteryMotif('bowl', INK.moss), { left: 510, top: 590, size: 320 }),
        drawText(t('Saturday, Kiln Yard', '本周六　老窑厂小院'), 86, { left: 0, right: 0, bottom: 0, fontWeight: 600 }),
      ),
    ),
    drawTape(),
  );
}

function drawGrocerFlyer(t: Translate): string {
  const offers = [
    [drawTomatoMotif(), t('Tomatoes', '番茄'), t('90p', '3.9')],
    [drawCarrotMotif(), t('Carrots', '胡萝卜'), t('45p', '1.8')],
    [drawAubergineMotif(), t('Aubergines', '茄子'), t('80p', '2.9')],
    [drawPeaMotif(), t('Peas', '豌豆'), t('99p', '6.8')],
    [drawCitrusMotif(INK.orange), t('Oranges', '橙子'), t('30p', '4.5')],
    [drawRadishMotif(), t('Radishes', '小萝卜'), t('60p', '2.5')],
  ];
  const cells = offers.map(([motif, name, price]) =>
    drawBox(
      { height: 410, padding: '6px 14px', background: INK.white },
      drawText(name, 50),
      placeMotif(motif, { left: 40, top: 72, size: 196 }),
      drawText(price, 120, { right: 16, bottom: t(16, 4), color: INK.red }),
    ),
  );
  return drawLitLayers(
    drawNoiseSurface('linen', INK.pine),
    drawSheet(
      { padding: 14, background: INK.yellow, fontFamily: FONTS.condensed, fontWeight: 700, rotate: '2deg' },
      drawText(t('FRESH TODAY!', '今日特价菜'), t(138, 160), {
        background: INK.red,
        color: INK.white,
        textAlign: 'center',
        lineHeight: '204px',
      }),
      drawBox({ display: 'grid', gridTemplateColumns: '1fr 1fr 1fr', gap: 10, marginTop: 10 }, ...cells),
      drawText(t('OPEN 7 TILL 7 · WHILE STOCKS LAST', '单位：元／斤　早七点开门　售完即止'), 48, {
        textAlign: 'center',
        marginTop: 12,
      }),
    ),
  );
}

export default [
  definePrint('typography_06_tea', drawTeaPacket),
  definePrint('typography_06_full', (t) => drawPotteryPoster(t, 1)),
  definePrint('typography_06_spacious', (t) => drawPotteryPoster(t, 0.52)),
  definePrint('typography_06_grocer', drawGrocerFlyer),
];
