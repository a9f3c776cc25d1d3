import type { Translate } from '../../illustration/defineIllustration';
import { FONTS } from '../../illustration/fonts';
import { definePrint, drawLitLayers } from '../../illustration/print/definePrint';
import { drawBox, drawText, drawVerticalText, placeMotif } from '../../illustration/print/html';
import {
  drawCatMotif,
  drawDiscMotif,
  drawScallopedBandsMotif,
  drawUmbrellaMotif,
} from '../../illustration/print/objectMotifs';
import { INK } from '../../illustration/print/palette';
import { drawSheet } from '../../illustration/print/stationery';
import { drawNoiseSurface, drawPlankSurface, drawTileSurface } from '../../illustration/print/surfaces';

function drawPoemCard(t: Translate): string {
  const english = drawBox(
    { left: 84, top: 130 },
    drawText('Rain', 96, { fontStyle: 'italic' }),
    drawText(
      'The rain is raining all around,\nIt falls on field and tree,\nIt rains on the umbrellas here,\nAnd on the ships at sea.',
      48,
      { lineHeight: 2.5, marginTop: 30 },
    ),
    drawText('Robert Louis Stevenson', 30, { marginTop: 50 }),
  );
  const chinese = [
    drawVerticalText('春夜喜雨　杜甫', 38, { right: 70, top: 130 }),
    drawVerticalText('好雨知时节\n当春乃发生\n随风潜入夜\n润物细无声', 72, {
      right: 140,
      top: 130,
      lineHeight: 2.3,
      letterSpacing: '.4em',
    }),
  ].join('');
  return drawLitLayers(
    drawNoiseSurface('linen', '#47647e'),
    drawSheet(
      { color: INK.navy, fontFamily: t(FONTS.serif, FONTS.kai), rotate: '1.5deg' },
      t(english, chinese),
      placeMotif(drawUmbrellaMotif(INK.red), { left: 560, top: 830, size: 240, rotation: 14 }),
    ),
  );
}

function drawWelcomeLetter(t: Translate, lineHeight: number): string {
  const message = t(
    'The key sticks, so lift it as you turn. There is bread in the tin and milk in the fridge. The hot tap sings for a minute before it runs warm. If a black cat calls, she has already been fed.',
    '门锁有点涩，转钥匙时往上提一提。面包在铁盒里，牛奶在冰箱里。热水龙头要先哼上一分钟，水才会热。要是有只黑猫来叫门，别信她，她已经吃过了。',
  );
  return drawLitLayers(
    drawPlankSurface('#8a5a36'),
    drawSheet(
      { padding: '110px 90px', fontFamily: FONTS.serif, borderBottom: `30px solid ${INK.terracotta}` },
      drawText(t('Welcome', '欢迎来住'), 104, { fontWeight: 700, color: INK.terracotta }),
      placeMotif(drawCatMotif(INK.black), { left: 640, top: 80, size: 160 }),
      drawText(message, t(50, 58), { lineHeight, marginTop: 90 - lineHeight * 25 }),
    ),
  );
}

function drawSwimPoster(t: Translate): string {
  const details = t(
    'The outdoor pool opens on 1 May.\nLanes from six, families from ten.\nBring a towel and a warm jumper.',
    '露天泳池五月一日开放。\n六点起晨泳，十点起亲子场。\n记得带上毛巾和外套。',
  );
  return drawLitLayers(
    drawTileSurface('#7fb4bf', { finish: 'glazed', groutColor: '#e6efe9', tileSize: [120, 120] }),
    drawSheet(
      { background: INK.cream, color: INK.navy, padding: 76 },
      drawText(t('COME\nON IN', '下水\n正好'), t(230, 220), {
        fontWeight: 900,
        lineHeight: t(0.84, 1.02),
        letterSpacing: t(-6, 0),
        wordSpacing: 44,
      }),
      drawText(details, 38, { marginTop: 56, lineHeight: 1.85 }),
      placeMotif(drawDiscMotif(INK.red), { left: 570, top: 770, size: 240 }),
      placeMotif(drawScallopedBandsMotif([INK.sky, '#6aa3c4', INK.blue, INK.navy]), { left: 0, top: 900, size: 880 }),
    ),
  );
}

export default [
  definePrint('typography_09_poem', drawPoemCard),
  definePrint('typography_09_open', (t) => drawWelcomeLetter(t, 2)),
  definePrint('typography_09_close', (t) => drawWelcomeLetter(t, 1.2)),
  definePrint('typography_09_swim', drawSwimPoster),
];
