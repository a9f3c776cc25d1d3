import type { Translate } from '../../illustration/defineIllustration';
import { FONTS } from '../../illustration/fonts';
import { defineEditorBackground, definePrint, drawLitLayers } from '../../illustration/print/definePrint';
import { drawBox, drawRow, drawText, placeMotif } from '../../illustration/print/html';
import { drawNoodleBowlMotif, drawSteamingCupMotif } from '../../illustration/print/objectMotifs';
import { INK } from '../../illustration/print/palette';
import { drawPin, drawSheet } from '../../illustration/print/stationery';
import { drawNoiseSurface, drawPlankSurface, drawTileSurface } from '../../illustration/print/surfaces';
import { drawChopsticksMotif } from '../../illustration/print/tabletopProps';

function drawNoodleMenu(t: Translate): string {
  const sections = [
    {
      heading: t('Noodles', '汤面'),
      dishes: t('Spring onion\nBraised beef\nTomato and egg', '阳春面\n红烧牛肉面\n番茄鸡蛋面'),
      prices: t('7\n11\n8', '12\n28\n18'),
    },
    {
      heading: t('Small plates', '小菜'),
      dishes: t('Smashed cucumber\nTea egg', '拍黄瓜\n茶叶蛋'),
      prices: t('4\n2', '8\n3'),
    },
    {
      heading: t('Drinks', '饮品'),
      dishes: t('Soya milk\nSour plum juice', '豆浆\n酸梅汤'),
      prices: t('2\n3', '4\n6'),
    },
  ];
  const groups = sections.map(({ heading, dishes, prices }) =>
    drawBox(
      { marginTop: 78 },
      drawText(heading, 48, { fontWeight: 800, color: INK.red, marginBottom: 6 }),
      drawRow({ lineHeight: 1.36 }, drawText(dishes, 44), drawText(prices, 44, { textAlign: 'right' })),
    ),
  );
  return drawLitLayers(
    drawPlankSurface('#a8703f'),
    drawSheet(
      { left: 90, width: 790, padding: '90px 84px', background: INK.cream, fontFamily: FONTS.serif, rotate: '-1.5deg' },
      drawText(t('Lane End', '巷口面馆'), 92, { fontWeight: 900 }),
      placeMotif(drawNoodleBowlMotif(INK.red), { left: 530, top: 44, size: 180 }),
      ...groups,
    ),
    placeMotif(drawChopsticksMotif(), { left: 520, top: 260, size: 920, rotation: 2 }),
  );
}

function drawLibraryProgramme(t: Translate, innerGap: number, outerGap: number): string {
  const events = [
    [t('Story time', '绘本故事会'), t('Tuesday at ten', '周二上午十点')],
    [t('Chess club', '象棋小组'), t('Thursday at four', '周四下午四点')],
    [t('Repair café', '旧物修理铺'), t('Saturday at two', '周六下午两点')],
  ];
  const groups = events.map((lines) =>
    drawBox({ display: 'grid', gap: innerGap }, ...lines.map((line) => drawText(line, 66))),
  );
  return drawLitLayers(
    drawNoiseSurface('plaster', '#b98a58'),
    drawSheet(
      {
        padding: '340px 100px 0',
        background: INK.white,
        color: INK.navy,
        fontFamily: FONTS.geometric,
        fontWeight: 500,
      },
      drawBox({ left: 0, top: 0, width: 880, height: 270, background: INK.blue }),
      drawText(t('At the library', '图书馆本周'), t(82, 92), {
        left: 100,
        top: 124,
        color: INK.white,
        fontWeight: 700,
      }),
      ...[INK.yellow, INK.pink, INK.red].map((background, index) =>
        drawBox({ left: 690 + index * 48, top: 110 + index * 22, width: 42, height: 160 - index * 22, background }),
      ),
      drawBox({ display: 'grid', gap: outerGap }, ...groups),
    ),
    drawPin([540, 140], INK.red),
  );
}

function drawCakeBoard(t: Translate): string {
  const lineStyle = { marginTop: 70, fontWeight: 700 };
  return drawLitLayers(
    drawTileSurface('#efe6d6', { finish: 'glazed', groutColor: '#c9bda8' }),
    drawSheet(
      {
        background: '#27332e',
        border: '34px solid #b98650',
        padding: 56,
        color: INK.white,
        textAlign: 'center',
        fontFamily: FONTS.script,
      },
      placeMotif(drawSteamingCupMotif(INK.celadon), { left: 316, top: 60, size: 190 }),
      drawText(t('Cakes today', '今日蛋糕'), 60, { marginTop: 220, color: INK.celadon }),
      drawText(t('Lemon drizzle', '柠檬磅蛋糕'), 112, lineStyle),
      drawText(t('sold out!', '卖完啦！'), 76, { ...lineStyle, color: INK.yellow }),
      drawText(t('Carrot cake', '胡萝卜蛋糕'), 112, lineStyle),
    ),
  );
}

function drawMenuPanel(): string {
  return drawBox(
    { left: 680, top: 0, width: 400, height: 1080, background: INK.red },
    placeMotif(drawNoodleBowlMotif(INK.navy), { left: 50, top: 190, size: 300 }),
    placeMotif(drawSteamingCupMotif(INK.cream), { left: 90, top: 630, size: 240 }),
  );
}

export default [
  definePrint('typography_04_menu', drawNoodleMenu),
  definePrint('typography_04_even', (t) => drawLibraryProgramme(t, 46, 46)),
  definePrint('typography_04_grouped', (t) => drawLibraryProgramme(t, 0, 115)),
  definePrint('typography_04_cake_board', drawCakeBoard),
  defineEditorBackground('typography_04_paper', INK.cream, drawMenuPanel),
];
