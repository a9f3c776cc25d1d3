import type { Translate } from '../../illustration/defineIllustration';
import { FONTS } from '../../illustration/fonts';
import { defineEditorBackground, definePrint, drawLitLayers } from '../../illustration/print/definePrint';
import { drawBox, drawRow, drawText, placeMotif } from '../../illustration/print/html';
import { drawCatMotif, drawDiscMotif, drawFerryMotif } from '../../illustration/print/objectMotifs';
import { INK } from '../../illustration/print/palette';
import { drawWheatMotif } from '../../illustration/print/plantMotifs';
import { drawLemonMotif } from '../../illustration/print/produceMotifs';
import { drawPin, drawRule, drawSheet } from '../../illustration/print/stationery';
import { drawNoiseSurface, drawPlankSurface } from '../../illustration/print/surfaces';

function drawRecipeCard(t: Translate): string {
  const method = t(
    'Squeeze <b>four lemons</b> into a jug. Stir in <b>100 g of sugar</b> until you can no longer hear it scrape. Add <b>a litre of water</b>, taste, and leave it somewhere cold until the guests arrive.',
    '把<b>四个柠檬</b>的汁挤进壶里，加入<b>一百克糖</b>，搅到听不见沙沙声。再倒进<b>一升凉水</b>，尝一口酸甜，放进冰箱，等客人来了再端上桌。',
  );
  return drawLitLayers(
    drawNoiseSurface('linen', '#5e86a6'),
    drawSheet(
      { top: 120, height: 950, rotate: '-2deg', borderRadius: 18, fontFamily: FONTS.serif },
      drawText(t('Lemonade', '自制柠檬水'), 104, { fontWeight: 300, color: INK.blue }),
      drawRule({ margin: '26px 0 44px', color: INK.yellow, height: 6 }),
      drawText(method.replaceAll('<b>', '<b style="font-weight:900">'), t(52, 58), {
        lineHeight: t(1.55, 1.75),
        fontWeight: 300,
      }),
    ),
    drawBox(
      { inset: 0, filter: 'drop-shadow(12px 16px 12px #1c100660)' },
      placeMotif(drawLemonMotif(), { left: 620, top: 880, size: 400 }),
      placeMotif(drawLemonMotif(), { left: 330, top: 1040, size: 300, rotation: -70 }),
    ),
  );
}

function drawBreadBag(t: Translate, fontWeight: number): string {
  return drawLitLayers(
    drawNoiseSurface('linen', INK.navy),
    drawSheet(
      {
        left: 130,
        width: 820,
        padding: '250px 0 0',
        textAlign: 'center',
        background:
          'linear-gradient(90deg,#c9a06a,#dcb985 7%,#d2ac76 7.3%,#dcba88 50%,#d6b17c 92.7%,#c59b65 93%,#d0a973)',
      },
      drawBox({ left: 0, top: 0, width: 820, height: 150, background: '#e2c291', boxShadow: '0 8px 14px #4a2a0a55' }),
      placeMotif(drawDiscMotif(INK.red), { left: 340, top: 76, size: 140 }),
      placeMotif(drawWheatMotif(INK.cream), { left: 360, top: 94, size: 100 }),
      drawText(t('Daily\nbread', '每日\n面包'), t(204, 250), {
        fontWeight,
        lineHeight: t(1.08, 1.12),
        letterSpacing: t(-6, 10),
        marginTop: 20,
      }),
      ...[-24, 0, 24].map((angle) =>
        placeMotif(drawWheatMotif('#7a4a22'), { left: 325 + angle * 3, top: 860, size: 170, rotation: angle }),
      ),
      drawText(t('Baked at five, gone by noon', '五点出炉，卖完为止'), 36, { left: 0, right: 0, bottom: 50 }),
    ),
  );
}

const FERRY_DEPARTURES = ['07:10', '07:45', '08:20', '09:00', '09:40', '10:15', '11:00'];
const FERRY_ARRIVALS = ['08:00', '08:10', '09:10', '09:50', '10:05', '11:05', '11:50'];
const FAST_FERRY_INDEXES = [1, 4];

function drawFerryTimetable(t: Translate): string {
  const rows = FERRY_DEPARTURES.map((departure, index) => {
    const fontWeight = FAST_FERRY_INDEXES.includes(index) ? 800 : 300;
    const style = { fontSize: 58, fontWeight, padding: '11px 0', borderTop: `2px solid ${INK.sky}` };
    return drawRow({ ...style, fontVariantNumeric: 'tabular-nums' }, departure, FERRY_ARRIVALS[index]);
  });
  return drawLitLayers(
    drawPlankSurface('#9dbcc4'),
    drawSheet(
      { padding: '300px 90px 0', color: INK.navy, borderRadius: 30 },
      drawBox({ left: 0, top: 0, width: 880, height: 250, background: INK.navy }),
      drawText(t('Island ferry', '海岛轮渡'), 84, { left: 90, top: 80, color: INK.white, fontWeight: 500 }),
      placeMotif(drawFerryMotif(INK.white), { left: 600, top: 20, size: 200 }),
      drawRow({ fontSize: 34, marginBottom: 16 }, t('Leaves', '开船'), t('Arrives', '到岸')),
      ...rows,
      drawText(t('Fast boats are in <b>bold</b>', '<b>粗体</b>为快船'), 34, { marginTop: 22 }),
    ),
    ...[140, 940].flatMap((x) => [140, 1210].map((y) => drawPin([x, y], '#9a9a94', 24))),
  );
}

export default [
  definePrint('typography_03_recipe', drawRecipeCard),
  definePrint('typography_03_light_bag', (t) => drawBreadBag(t, 200)),
  definePrint('typography_03_heavy_bag', (t) => drawBreadBag(t, 900)),
  definePrint('typography_03_timetable', drawFerryTimetable),
  defineEditorBackground('typography_03_paper', '#f8e7a8', () =>
    placeMotif(drawCatMotif(INK.black), { left: 800, top: 820, size: 260 }),
  ),
];
