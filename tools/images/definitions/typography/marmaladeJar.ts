import type { Translate } from '../../illustration/defineIllustration';
import { createCurvePath } from '../../illustration/pathData';
import { getPointAtAngle, type Point } from '../../illustration/points';
import { drawLitLayers } from '../../illustration/print/definePrint';
import { drawBox, drawSvgLayer, drawText, placeMotif } from '../../illustration/print/html';
import { INK } from '../../illustration/print/palette';
import { drawCitrusMotif } from '../../illustration/print/produceMotifs';
import { drawTileSurface } from '../../illustration/print/surfaces';
import { drawStroke } from '../../illustration/svg';
import { mapRange } from '../../mapRange';
import { createRandom, pickItem } from '../../random';

const JAR_OUTLINE =
  'M240 240H840V285Q940 320 940 450V1140Q940 1226 850 1232Q540 1256 230 1232Q140 1226 140 1140V450Q140 320 240 285Z';

function drawJarContents(): string {
  const random = createRandom(3);
  const peelShreds = mapRange(150, () => {
    const start: Point = [random(130, 930), random(330, 1230)];
    const angle = random(0, 360);
    const path = createCurvePath([start, getPointAtAngle(start, 44, angle), getPointAtAngle(start, 88, angle + 6)]);
    return drawStroke(path, {
      color: pickItem(random, ['#c25a0a', '#ffc04d', '#ffd477']),
      width: random(10, 17),
      opacity: random(0.3, 0.75),
    });
  });
  return drawBox(
    {
      inset: 0,
      clipPath: `path('${JAR_OUTLINE}')`,
      background: 'radial-gradient(at 58% 60%, #f59a22 25%, #bd560c 70%)',
    },
    drawSvgLayer(peelShreds),
    drawBox({
      left: 140,
      top: 230,
      width: 800,
      height: 104,
      borderRadius: '0 0 50% 50% / 0 0 20px 20px',
      background: '#d5d9bd',
      boxShadow: '0 6px 8px #7a3005',
    }),
    drawSvgLayer(drawStroke(JAR_OUTLINE, { color: '#4a1c02', width: 70, opacity: 0.4 }), { filter: 'blur(16px)' }),
    drawSvgLayer(
      [
        drawStroke(JAR_OUTLINE, { color: '#f2ecd0', width: 18, opacity: 0.55 }),
        drawStroke('M284 326Q206 366 204 460V1130Q204 1176 236 1186', { color: '#ffffff', width: 24, opacity: 0.6 }),
      ],
      { filter: 'blur(3px)' },
    ),
  );
}

function drawJarLabel(t: Translate, fontFamily: string): string {
  return drawBox(
    {
      left: 139,
      top: 490,
      width: 802,
      height: 590,
      paddingTop: 220,
      textAlign: 'center',
      fontFamily,
      color: INK.navy,
      background: 'linear-gradient(90deg,#ddd2ba,#fdfaf3 16%,#faf4e6 72%,#cfc2a6)',
      clipPath: "path('M0 0Q401 30 802 0V570Q401 610 0 570Z')",
    },
    placeMotif(drawCitrusMotif(INK.orange), { left: 316, top: 40, size: 170 }),
    drawText(t('Marmalade', '香橙果酱'), t(130, 160), { fontWeight: 600 }),
    drawText(t('Bitter orange, thick cut', '带皮慢熬　微苦回甘'), 52, { marginTop: 20 }),
  );
}

function drawJarLid(): string {
  const brass = 'linear-gradient(90deg,#9c7a34,#f1dc9a 18%,#c9a552 45%,#8a6826)';
  return drawBox(
    {
      left: 215,
      top: 150,
      width: 650,
      height: 108,
      borderRadius: '20px 20px 8px 8px',
      background: brass,
      boxShadow: 'inset 0 5px 4px #fff6',
    },
    drawBox({
      inset: '24px 6px 26px',
      background: 'repeating-linear-gradient(90deg,#0000 0 12px,#4a300830 14px 18px)',
    }),
    drawBox({
      inset: '90px -6px 0',
      borderRadius: 9,
      background: brass,
      boxShadow: 'inset 0 3px 2px #fff6, 0 7px 7px #0005',
    }),
  );
}

export function drawMarmaladeJar(t: Translate, fontFamily: string): string {
  const worktop = drawBox({
    inset: '1110px 0 0',
    background: 'linear-gradient(#8f6238,#c2925e)',
    boxShadow: '0 -4px 14px #0005',
  });
  return drawLitLayers(
    drawTileSurface(INK.celadon, { finish: 'glazed', groutColor: '#e9e6d8' }),
    worktop,
    drawSvgLayer(
      '<path d="M170 1210Q540 1300 900 1240L1070 1110V480Q1070 390 980 350V250H800Z" fill="#2b1503" opacity=".34"/>',
      { filter: 'blur(14px)' },
    ),
    drawJarContents(),
    drawJarLabel(t, fontFamily),
    drawJarLid(),
  );
}
