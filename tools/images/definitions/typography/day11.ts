import type { Translate } from '../../illustration/defineIllustration';
import { FONTS } from '../../illustration/fonts';
import { defineEditorBackground, definePrint, drawLitLayers } from '../../illustration/print/definePrint';
import { drawBox, drawRow, drawText, placeMotif } from '../../illustration/print/html';
import { drawHillsMotif, drawNoodleBowlMotif, drawScallopedBandsMotif } from '../../illustration/print/objectMotifs';
import { INK } from '../../illustration/print/palette';
import { drawSheet } from '../../illustration/print/stationery';
import { drawNoiseSurface, drawPlankSurface, drawTerrazzoSurface } from '../../illustration/print/surfaces';
import { mapRange } from '../../mapRange';

function drawMagazinePage(t: Translate): string {
  const article = t(
    'The bus stops where the road does. From there it is an hour on foot to the white house, where someone will already have put the kettle on. Bring boots and a book.',
    '公路到头，班车也就到站了。再走一个钟头，便是那座白房子，屋里早有人烧上了水。带一双好走的鞋，再带一本书，就够了。',
  );
  return drawLitLayers(
    drawTerrazzoSurface('#cfc6b4'),
    drawSheet(
      { padding: '540px 70px 0', rotate: '-1.5deg' },
      drawBox(
        { left: 0, top: 0, width: 880, height: 490, overflow: 'hidden' },
        placeMotif(drawHillsMotif(), { left: 0, top: -20, size: 880 }),
      ),
      drawText(t('A slow weekend\nin the hills', '到山里\n过一个慢周末'), 96, {
        fontFamily: FONTS.display,
        fontWeight: 800,
        lineHeight: t(1.08, 1.22),
        color: INK.pine,
      }),
      drawText(article, t(34, 37), { marginTop: 40, lineHeight: 1.65 }),
      drawRow(
        { left: 70, right: 70, bottom: 44, fontSize: 24, color: INK.terracotta, fontWeight: 600 },
        t('TRAVEL', '行走'),
        '24',
      ),
    ),
  );
}

function drawCookbook(t: Translate, titleFont: string): string {
  return drawLitLayers(
    drawNoiseSurface('linen', INK.sand),
    drawSheet(
      {
        padding: '100px 80px 0 120px',
        color: INK.white,
        borderRadius: '6px 16px 16px 6px',
        background: `linear-gradient(90deg,#0003,#fff2 2%,#0003 4.5%,#0000 6%),${INK.red}`,
      },
      drawText(t('One\nbowl', '一碗\n好面'), t(230, 210), {
        fontFamily: titleFont,
        fontWeight: 800,
        lineHeight: '232px',
      }),
      drawText(t('Forty suppers\nfor tired\npeople', '下班以后\n也做得动的\n四十顿晚饭'), 48, {
        left: 124,
        bottom: 100,
        lineHeight: 1.4,
      }),
      placeMotif(drawNoodleBowlMotif(INK.navy), { left: 470, top: 690, size: 380 }),
    ),
  );
}

function drawFairFlyer(t: Translate): string {
  const colors = [INK.red, INK.yellow, INK.blue, INK.moss];
  const flags = mapRange(8, (index) =>
    drawBox({
      left: index * 110,
      top: 0,
      width: 110,
      height: 130,
      background: colors[index % 4],
      clipPath: 'polygon(0 0,100% 0,50% 100%)',
    }),
  );
  return drawLitLayers(
    drawPlankSurface('#587a94'),
    drawSheet(
      {
        padding: '190px 40px 90px',
        textAlign: 'center',
        display: 'grid',
        alignContent: 'space-between',
        color: INK.navy,
      },
      ...flags,
      drawText(t('School Fair', '校园游园会'), 140, { fontFamily: FONTS.display, fontWeight: 900, color: INK.red }),
      drawText(t('SATURDAY 12 JUNE', '6 月 12 日　周六'), 88, { fontFamily: FONTS.condensed, fontWeight: 700 }),
      drawText(t('Cakes, games and a raffle', '点心、游戏、抽奖'), 76, { fontFamily: FONTS.script, fontWeight: 700 }),
      drawText(t('Gates open 11:00', '11:00 OPEN'), 62, { fontFamily: FONTS.mono }),
      drawText(t('EVERYONE WELCOME', '欢迎全家一起来'), 60, {
        fontFamily: FONTS.geometric,
        fontWeight: 200,
        letterSpacing: 6,
      }),
    ),
  );
}

export default [
  definePrint('typography_11_magazine', drawMagazinePage),
  definePrint('typography_11_one_family', (t) => drawCookbook(t, FONTS.grotesque)),
  definePrint('typography_11_two_families', (t) => drawCookbook(t, FONTS.display)),
  definePrint('typography_11_fair', drawFairFlyer),
  defineEditorBackground('typography_11_paper', INK.pink, () =>
    placeMotif(drawScallopedBandsMotif([INK.terracotta, INK.plum, INK.navy]), { left: 0, top: 850, size: 1080 }),
  ),
];
