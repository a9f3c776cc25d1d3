import type { Translate } from '../../illustration/defineIllustration';
import { FONTS } from '../../illustration/fonts';
import { drawBox, drawText, drawVerticalText } from '../../illustration/print/html';
import { BOARD_SHADOW, drawBranchShadow, drawDaylight, SHEET_SHADOW } from '../../illustration/print/lighting';
import { INK } from '../../illustration/print/palette';
import { drawNoiseSurface } from '../../illustration/print/surfaces';
import { defineCaseLayout } from './defineCaseImage';

type Dish = [name: string, description: string, price: string];

const ENGLISH_SECTIONS: Record<string, Dish[]> = {
  'TO START': [
    ['Leek soup', 'chives, warm soda bread', '7'],
    ['Roast beetroot', 'goat’s curd, walnuts, dill', '8'],
    ['Smoked mackerel', 'pickled cucumber on rye', '9'],
  ],
  MAINS: [
    ['Mushroom pie', 'buttered greens, mustard gravy', '16'],
    ['Half a chicken', 'lemon, thyme, new potatoes', '18'],
    ['Baked hake', 'white beans and parsley', '19'],
  ],
  PUDDINGS: [
    ['Pear crumble', 'with cold pouring cream', '7'],
    ['Rice pudding', 'a spoonful of plum jam', '6'],
    ['Lemon tart', 'baked this morning', '7'],
  ],
};

const CHINESE_SECTIONS: Record<string, Dish[]> = {
  凉菜: [
    ['桂花糖藕', '糯米慢煮', '十八'],
    ['香干马兰', '麻油现拌', '十六'],
    ['四喜烤麸', '木耳花生', '十六'],
    ['糟香毛豆', '隔夜入味', '十二'],
    ['五香熏鱼', '现炸现浸', '廿八'],
  ],
  汤面: [
    ['阳春细面', '清汤小葱', '十二'],
    ['雪菜肉丝', '加冬笋片', '二十'],
    ['红汤焖肉', '文火半日', '廿六'],
    ['香菇素浇', '配油面筋', '十八'],
    ['清炒虾仁', '手剥河虾', '卅八'],
  ],
  甜点: [
    ['酒酿圆子', '撒干桂花', '十二'],
    ['赤豆糖粥', '细沙浇面', '十元'],
    ['冰糖银耳', '莲子红枣', '十二'],
    ['枣泥拉糕', '面缀松仁', '十四'],
    ['绿豆凉汤', '薄荷水冲', '十元'],
  ],
};

function drawHorizontalDish([name, description, price]: Dish): string {
  return drawBox(
    { height: 102, lineHeight: 1.08 },
    drawText(`<span style="font-weight:600">${name}</span>&ensp;${price}`, 39),
    drawText(description, 28, { fontStyle: 'italic', color: '#6b6256' }),
  );
}

function drawVerticalDish([name, description, price]: Dish, index: number): string {
  return drawBox(
    { right: 226 + index * 128, top: 66, width: 80, lineHeight: 1 },
    drawVerticalText(name, 40, { right: 0, top: 0, fontWeight: 600 }),
    drawVerticalText(description, 25, { right: 50, top: 2, color: '#6b6256' }),
    drawVerticalText(price, 27, { right: 6, top: 196 }),
  );
}

function drawMenuSheet(t: Translate): string {
  const sections = Object.entries(t(ENGLISH_SECTIONS, CHINESE_SECTIONS)).map(([heading, dishes], index) =>
    drawBox(
      { left: 0, right: 0, top: 330 + index * 424 },
      drawText(heading, t(27, 34), {
        height: 50,
        lineHeight: 1,
        fontWeight: 700,
        letterSpacing: '.3em',
        textIndent: '.3em',
        color: INK.red,
      }),
      ...dishes.map(t(drawHorizontalDish, drawVerticalDish)),
    ),
  );
  return drawBox(
    {
      left: 48,
      right: 48,
      top: 80,
      bottom: 48,
      textAlign: 'center',
      fontFamily: FONTS.serif,
      color: INK.black,
      background: '#fbf5e6',
      boxShadow: SHEET_SHADOW,
    },
    drawText(t('The Pear Tree', '桥头面馆'), 100, {
      left: 0,
      right: 0,
      top: 100,
      lineHeight: 1.1,
      fontWeight: t(500, 700),
      fontFamily: t(FONTS.display, FONTS.kai),
    }),
    drawText(t('Lunch, from noon until three', '午市十一点至两点'), 28, {
      left: 0,
      right: 0,
      top: 218,
      letterSpacing: t('.02em', '.3em'),
    }),
    ...sections,
  );
}

function drawClipboard(sheet: string): string {
  const brass = { background: 'linear-gradient(#f3dc9d, #c39a4b 45%, #8d6528 80%, #d9b76c)', boxShadow: SHEET_SHADOW };
  return drawBox(
    {
      left: 230,
      top: 100,
      width: 1140,
      height: 1750,
      rotate: '2deg',
      borderRadius: 30,
      background: 'linear-gradient(120deg, #96653b, #6d4323)',
      boxShadow: `inset 2px 3px 3px #fff5, ${BOARD_SHADOW}`,
    },
    sheet,
    drawBox({ ...brass, left: 370, top: 30, width: 400, height: 102, borderRadius: '34px 34px 10px 10px' }),
    ...[404, 710].map((left) => drawBox({ ...brass, left, top: 52, width: 26, height: 26, borderRadius: 13 })),
  );
}

export default [
  defineCaseLayout('case_lunch_menu', (t) => [
    drawNoiseSurface('linen', '#73845a'),
    drawClipboard(drawMenuSheet(t)),
    drawBranchShadow([1720, 2060], 228),
    drawDaylight(),
  ]),
];
