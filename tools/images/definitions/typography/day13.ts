import type { Translate } from '../../illustration/defineIllustration';
import { FONTS } from '../../illustration/fonts';
import { definePrint, drawLitLayers } from '../../illustration/print/definePrint';
import { drawBox, drawText, placeMotif } from '../../illustration/print/html';
import { drawCatMotif, drawDiscMotif, drawFerryMotif, drawUmbrellaMotif } from '../../illustration/print/objectMotifs';
import { INK } from '../../illustration/print/palette';
import { drawSprigMotif, drawWheatMotif } from '../../illustration/print/plantMotifs';
import {
  drawAubergineMotif,
  drawCarrotMotif,
  drawCitrusMotif,
  drawLemonMotif,
  drawPeaMotif,
  drawRadishMotif,
  drawTomatoMotif,
} from '../../illustration/print/produceMotifs';
import { drawPin, drawSheet } from '../../illustration/print/stationery';
import { drawNoiseSurface, drawPlankSurface, drawTileSurface } from '../../illustration/print/surfaces';
import { mapRange } from '../../mapRange';

interface CatalogueLayout {
  columnCount: number;
  /** The number of columns and rows that the first item spans. */
  leadSpan?: number;
  hasGuides?: boolean;
}

const GUTTER = 24;
const CONTENT_WIDTH = 760;

function drawSeedCatalogue(t: Translate, { columnCount, leadSpan = 1, hasGuides }: CatalogueLayout): string {
  const items = [
    [drawTomatoMotif(), t('Tomato', '番茄'), INK.pink],
    [drawPeaMotif(), t('Pea', '豌豆'), INK.cream],
    [drawCarrotMotif(), t('Carrot', '胡萝卜'), INK.sky],
    [drawAubergineMotif(), t('Aubergine', '茄子'), INK.yellow],
    [drawRadishMotif(), t('Radish', '小萝卜'), INK.celadon],
    [drawWheatMotif(INK.ochre), t('Wheat', '小麦'), INK.navy],
    [drawLemonMotif(), t('Lemon', '柠檬'), INK.sky],
    [drawSprigMotif(INK.pine), t('Bay', '月桂'), INK.pink],
    [drawCitrusMotif(INK.orange), t('Orange', '甜橙'), INK.cream],
  ];
  const columnWidth = (CONTENT_WIDTH + GUTTER) / columnCount - GUTTER;
  const cells = items.slice(0, columnCount ** 2 - leadSpan ** 2 + 1).map(([motif, name, background], index) => {
    const span = index === 0 ? leadSpan : 1;
    const width = span * (columnWidth + GUTTER) - GUTTER;
    const picture = drawBox(
      { width, height: width * 0.9 },
      placeMotif(motif, { left: width * 0.1, top: width * 0.05, size: width * 0.8 }),
    );
    return drawBox(
      { gridArea: `span ${span} / span ${span}`, display: 'grid', gridTemplateRows: '1fr auto', gap: 6 },
      drawBox({ background, display: 'grid', alignContent: 'center' }, picture),
      drawText(name, 32, { fontWeight: 500 }),
    );
  });
  const guides = mapRange(hasGuides ? columnCount : 0, (index) =>
    drawBox({
      left: 60 + index * (columnWidth + GUTTER),
      top: 0,
      bottom: 0,
      width: columnWidth,
      borderInline: '3px solid #1e8fd0',
      background: '#1e8fd014',
    }),
  );
  return drawLitLayers(
    drawPlankSurface('#55684a'),
    drawSheet(
      { padding: '84px 60px 0', fontFamily: FONTS.geometric },
      drawText(t('Seeds for spring', '春播种子目录'), 88, {
        fontFamily: FONTS.serif,
        fontWeight: 700,
        color: INK.pine,
      }),
      drawBox(
        {
          display: 'grid',
          grid: `repeat(${columnCount},1fr) / repeat(${columnCount},1fr)`,
          gap: GUTTER,
          height: 870,
          marginTop: 34,
        },
        ...cells,
      ),
      ...guides,
    ),
  );
}

function drawWallCalendar(t: Translate): string {
  const weekdays = [...t('MTWTFSS', '一二三四五六日')].map((name) =>
    drawText(name, 30, { fontWeight: 700, lineHeight: 2 }),
  );
  const dates = mapRange(35, (index) => {
    const date = index - 2;
    const color = index % 7 > 4 ? INK.red : INK.black;
    const ring = date === 17 ? { outline: `5px solid ${INK.blue}`, borderRadius: '50%' } : {};
    return drawText(date >= 1 && date <= 30 ? String(date) : '', 50, { color, lineHeight: '92px', ...ring });
  });
  return drawLitLayers(
    drawNoiseSurface('plaster', INK.ochre),
    drawSheet(
      { padding: '440px 60px 0', fontFamily: FONTS.geometric },
      drawBox({ left: 0, top: 0, width: 880, height: 410, background: INK.sky }),
      ...[INK.red, INK.navy, INK.yellow].map((color, index) =>
        placeMotif(drawUmbrellaMotif(color), {
          left: 60 + index * 260,
          top: 100,
          size: 240,
          rotation: index * 14 - 14,
        }),
      ),
      drawText(t('April', '四月'), 92, { fontWeight: 600, margin: '0 0 16px 28px' }),
      drawBox({ display: 'grid', gridTemplateColumns: 'repeat(7,1fr)', textAlign: 'center' }, ...weekdays, ...dates),
    ),
    drawPin([540, 136], INK.black, 28),
  );
}

function drawFilmPoster(t: Translate): string {
  const films = t(
    ['The Long\nFerry', 'Two\nUmbrellas', 'A Cat\nin Winter'],
    ['漫长的\n渡轮', '两把\n雨伞', '猫的\n冬天'],
  );
  const motifs = [drawFerryMotif(INK.white), drawUmbrellaMotif(INK.red), drawCatMotif(INK.black)];
  const columns = films.map((film, index) =>
    drawBox(
      { left: 60 + index * 262, top: 560, width: 236 },
      drawBox(
        { height: 236, background: [INK.blue, INK.cream, INK.ochre][index] },
        placeMotif(motifs[index], { left: 23, top: 23, size: 190 }),
      ),
      drawText(t(`${5 + index * 7} July`, `7 月 ${5 + index * 7} 日`), 36, {
        margin: '28px 0 12px',
        color: INK.yellow,
      }),
      drawText(film, 42, { fontWeight: 700 }),
    ),
  );
  return drawLitLayers(
    drawTileSurface('#a85a40', { finish: 'brick', groutColor: '#c9b298', tileSize: [250, 88] }),
    drawSheet(
      { background: '#18283c', color: INK.cream, padding: '80px 60px' },
      drawText(t('Films\non the\nroof', '天台\n电影'), t(146, 196), { fontWeight: 800, lineHeight: t(0.95, 1.08) }),
      placeMotif(drawDiscMotif(INK.yellow), { left: 584, top: 90, size: 236 }),
      ...columns,
      drawText(t('Free. Bring a cushion.', '免费入场，请自带坐垫。'), 32, { left: 322, bottom: 44 }),
    ),
  );
}

export default [
  definePrint('typography_13_calendar', drawWallCalendar),
  definePrint('typography_13_equal', (t) => drawSeedCatalogue(t, { columnCount: 3 })),
  definePrint('typography_13_lead', (t) => drawSeedCatalogue(t, { columnCount: 3, leadSpan: 2 })),
  definePrint('typography_13_guides', (t) => drawSeedCatalogue(t, { columnCount: 3, leadSpan: 2, hasGuides: true })),
  definePrint('typography_13_one_column', (t) => drawSeedCatalogue(t, { columnCount: 1 })),
  definePrint('typography_13_two_columns', (t) => drawSeedCatalogue(t, { columnCount: 2 })),
  definePrint('typography_13_films', drawFilmPoster),
];
