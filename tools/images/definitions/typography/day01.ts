import type { Translate } from '../../illustration/defineIllustration';
import { FONTS } from '../../illustration/fonts';
import { defineEditorBackground, definePrint, drawLitLayers } from '../../illustration/print/definePrint';
import { drawBox, drawText, drawVerticalText, placeMotif } from '../../illustration/print/html';
import { drawCatMotif, drawLanternMotif } from '../../illustration/print/objectMotifs';
import { INK } from '../../illustration/print/palette';
import { drawPotPlantMotif } from '../../illustration/print/plantMotifs';
import { drawLemonMotif } from '../../illustration/print/produceMotifs';
import { drawPin, drawSheet, drawTape } from '../../illustration/print/stationery';
import { drawPlankSurface, drawTileSurface } from '../../illustration/print/surfaces';

function drawNightMarketPoster(t: Translate): string {
  return drawLitLayers(
    drawTileSurface('#b4694a', { finish: 'brick', groutColor: '#cdb79c', tileSize: [250, 88] }),
    drawSheet(
      { background: INK.navy, color: INK.cream },
      placeMotif(drawLanternMotif(INK.red), { left: t(490, 40), top: t(500, 150), size: 400 }),
      placeMotif(drawLanternMotif(INK.orange), { left: t(705, 370), top: t(60, 520), size: 170 }),
      t(
        drawText('Night\nmarket', 170, { left: 64, top: 90, fontWeight: 800, lineHeight: 0.98, letterSpacing: -8 }),
        drawVerticalText('夜市', 290, { right: 20, top: 80, fontFamily: FONTS.song, fontWeight: 900 }),
      ),
      drawBox(
        { left: 72, bottom: 76 },
        drawText(t('Friday\n6 till late', '周五晚六点'), 78, { fontWeight: 700, color: INK.yellow, lineHeight: 1.1 }),
        drawText(t('Dumplings, records, old books\nCanal Street car park', '小吃、唱片、旧书\n运河街停车场'), 36, {
          marginTop: 30,
          lineHeight: 1.45,
        }),
      ),
    ),
  );
}

function drawPlantSwapPoster(t: Translate, highlightIndex: number): string {
  const lines = t(['Plant swap', 'Sunday at 10', 'On the roof'], ['绿植交换会', '周日十点整', '楼顶天台见']);
  const highlight = { background: INK.red, color: INK.white };
  return drawLitLayers(
    drawPlankSurface('#6f8a72'),
    drawSheet(
      { background: INK.cream, color: INK.moss, padding: '100px 0', fontFamily: FONTS.geometric, fontWeight: 600 },
      ...lines.map((line, index) =>
        drawText(line, 118, { padding: '16px 90px', ...(index === highlightIndex ? highlight : {}) }),
      ),
      placeMotif(drawPotPlantMotif(INK.ochre, INK.pine), { left: 70, top: 700, size: 390 }),
      placeMotif(drawPotPlantMotif(INK.celadon, INK.moss), { left: 490, top: 790, size: 300 }),
    ),
    drawTape(),
  );
}

function drawTearOffTab(t: Translate, index: number): string {
  return drawSheet(
    { left: 140 + index * 100, top: 1030, width: 99, height: 240, padding: 0, borderTop: '2px dashed #999' },
    drawVerticalText(t('Miso · Flat 12', '联系五栋门卫'), 30, { left: 30, top: 22, letterSpacing: 1 }),
  );
}

function drawLostCatPoster(t: Translate): string {
  const details = t(
    'Miso has one white paw. She is shy,\nso please check your shed.',
    '她叫芝麻，有一只白爪子，胆小。\n请帮忙看看车棚和楼道。',
  );
  return drawLitLayers(
    drawPlankSurface('#3f6480'),
    ...[0, 1, 3, 4, 6, 7].map((index) => drawTearOffTab(t, index)),
    drawSheet(
      { left: 140, top: 80, width: 800, height: 950, padding: '70px 40px', textAlign: 'center', boxShadow: 'none' },
      drawText(t('LOST CAT', '寻猫启事'), 128, { fontFamily: FONTS.condensed, fontWeight: 700, color: INK.red }),
      placeMotif(drawCatMotif(INK.black), { left: 160, top: 250, size: 500 }),
      drawText(details, 38, { left: 0, right: 0, top: 790, lineHeight: 1.4 }),
    ),
    drawPin([180, 118], INK.ochre),
    drawPin([900, 118], INK.ochre),
  );
}

function drawLemons(): string {
  return (
    placeMotif(drawLemonMotif(), { left: 755, top: 765, size: 290 }) +
    placeMotif(drawLemonMotif(), { left: 565, top: 840, size: 200, rotation: -40 })
  );
}

export default [
  definePrint('typography_01_night_market', drawNightMarketPoster),
  definePrint('typography_01_event_first', (t) => drawPlantSwapPoster(t, 0)),
  definePrint('typography_01_time_first', (t) => drawPlantSwapPoster(t, 1)),
  definePrint('typography_01_lost_cat', drawLostCatPoster),
  defineEditorBackground('typography_01_paper', INK.cream, drawLemons),
];
