import { defineIllustration } from '../../illustration/defineIllustration';
import { FONTS } from '../../illustration/fonts';
import { drawLitLayers } from '../../illustration/print/definePrint';
import { drawBox, drawRow, drawText, drawVerticalText, placeMotif } from '../../illustration/print/html';
import { SHEET_SHADOW } from '../../illustration/print/lighting';
import { drawSteamingCupMotif } from '../../illustration/print/objectMotifs';
import { INK } from '../../illustration/print/palette';
import { drawSprigMotif } from '../../illustration/print/plantMotifs';
import { drawSheet } from '../../illustration/print/stationery';
import { drawNoiseSurface, drawPlankSurface, drawTileSurface } from '../../illustration/print/surfaces';
import { drawPencilMotif } from '../../illustration/print/tabletopProps';
import { mapRange } from '../../mapRange';

function drawStreetSign(): string {
  return drawLitLayers(
    drawTileSurface('#8d8f8c', { finish: 'brick', groutColor: '#c4c1b8', tileSize: [250, 80] }),
    ...mapRange(4, (index) =>
      placeMotif(drawSprigMotif(index % 2 ? INK.pine : INK.moss, INK.yellow), {
        left: 480 + index * 130,
        top: -120 + index * 14,
        size: 400,
        rotation: 215 - index * 20,
      }),
    ),
    drawSheet(
      {
        left: 70,
        top: 420,
        width: 940,
        height: 560,
        padding: 0,
        borderRadius: 36,
        border: `14px solid ${INK.white}`,
        textAlign: 'center',
      },
      drawRow(
        { padding: '50px 44px', background: INK.blue, color: INK.white, fontSize: 52, alignItems: 'center' },
        '西',
        drawText('桂花路', 200, { fontWeight: 600, letterSpacing: 10 }),
        '东',
      ),
      drawRow(
        { padding: '34px 48px', color: INK.navy, fontSize: 48 },
        'W',
        drawText('Guihua Rd', 92, { fontWeight: 600 }),
        'E',
      ),
    ),
  );
}

function drawCafeCard(gapWidth: string): string {
  const gap = `<span style="display:inline-block;width:${gapWidth}"></span>`;
  const lines = [
    ['本店', 'WiFi', '免费'],
    ['每天', '8', '点开门'],
    ['一杯', 'Latte', '起送'],
  ];
  return drawLitLayers(
    drawPlankSurface('#c79a64'),
    drawSheet(
      { background: INK.pine, color: INK.cream, padding: '450px 0 0 84px', borderRadius: 28 },
      placeMotif(drawSteamingCupMotif(INK.ochre), { left: 530, top: 90, size: 280 }),
      drawText(lines.map((runs) => runs.join(gap)).join('\n'), 102, { fontWeight: 500, lineHeight: 1.95 }),
    ),
  );
}

/** Draws one character in each square of manuscript paper, with the punctuation highlighted. */
function drawManuscript(lines: string[]): string {
  const rows = lines.map((line) => {
    const cells = [...line.padEnd(5, '　')].map((character) => {
      const background = '，。'.includes(character) ? INK.yellow : 'none';
      return drawText(character, 108, {
        width: 140,
        height: 140,
        lineHeight: '136px',
        outline: `2px solid ${INK.terracotta}`,
        background,
      });
    });
    return drawBox({ display: 'flex', marginBottom: 56 }, ...cells);
  });
  return drawLitLayers(
    drawNoiseSurface('linen', INK.navy),
    drawSheet({ padding: '210px 90px 0', fontFamily: FONTS.kai, fontWeight: 500, textAlign: 'center' }, ...rows),
    placeMotif(drawPencilMotif(INK.red), { left: 330, top: 800, size: 640, rotation: 76 }),
  );
}

function drawTeaBox(): string {
  return drawLitLayers(
    drawNoiseSurface('linen', INK.terracotta),
    drawSheet(
      {
        left: 170,
        width: 740,
        background: INK.celadon,
        borderRadius: 26,
        boxShadow: `10px 14px #7f9c88,${SHEET_SHADOW}`,
      },
      drawBox(
        {
          inset: 70,
          background: INK.white,
          color: INK.pine,
          fontFamily: FONTS.serif,
          outline: '3px solid',
          outlineOffset: -20,
        },
        drawVerticalText('茉莉花茶', 170, { right: 56, top: 90, fontWeight: 600 }),
        drawVerticalText('Jasmine tea', 76, { right: 280, top: 100, letterSpacing: 1, fontWeight: 500 }),
        placeMotif(drawSprigMotif(INK.moss, INK.ochre), { left: 40, top: 620, size: 240, rotation: -8 }),
        drawText('净含量 100 克', 38, { left: 70, bottom: 60 }),
      ),
    ),
  );
}

export default [
  defineIllustration('typography_12_street_sign', drawStreetSign),
  defineIllustration('typography_12_no_gaps', () => drawCafeCard('0')),
  defineIllustration('typography_12_gaps', () => drawCafeCard('.25em')),
  defineIllustration('typography_12_leading_marks', () =>
    drawManuscript(['外面下雨了', '，我们在家', '里喝茶看书', '。']),
  ),
  defineIllustration('typography_12_attached_marks', () =>
    drawManuscript(['外面下雨', '了，我们在', '家里喝茶看', '书。']),
  ),
  defineIllustration('typography_12_tea_box', drawTeaBox),
];
