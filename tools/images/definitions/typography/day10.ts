import type { CSSProperties } from 'react';

import type { Translate } from '../../illustration/defineIllustration';
import { FONTS } from '../../illustration/fonts';
import { defineEditorBackground, definePrint } from '../../illustration/print/definePrint';
import { drawBox, drawText, placeMotif } from '../../illustration/print/html';
import { drawScallopedBandsMotif, drawSteamingCupMotif } from '../../illustration/print/objectMotifs';
import { INK } from '../../illustration/print/palette';
import { drawCitrusMotif } from '../../illustration/print/produceMotifs';
import { drawLitLayers, drawPin, drawSheet } from '../../illustration/print/stationery';
import { drawPlasterSurface, drawTileSurface } from '../../illustration/print/surfaces';

function drawBakerySigns(t: Translate): string {
  const styles: CSSProperties[] = [
    { fontFamily: FONTS.display, background: INK.pine, color: '#efd08a', outline: '3px solid', outlineOffset: -24 },
    { fontFamily: FONTS.geometric, background: INK.white, color: INK.navy, borderRadius: 20 },
    { fontFamily: FONTS.script, background: INK.terracotta, color: INK.white, borderRadius: 160 },
  ];
  const signs = styles.map((style, index) => {
    const top = 120 + index * 395;
    const name = drawText(t('Bakery', '永安饼家'), t(190, 164), {
      fontWeight: 700,
      lineHeight: '300px',
      textAlign: 'center',
    });
    const screws = [150, 930].map((x) => drawPin(x, top + 160, INK.ochre, 22));
    return drawSheet({ top, height: 320, padding: 0, ...style }, name) + screws.join('');
  });
  return drawLitLayers(drawTileSurface('#dfcdb0', '#efe6d4', 250, 88), ...signs);
}

function drawMarmaladeJar(t: Translate, fontFamily: string): string {
  const glass = 'linear-gradient(90deg,#b9530f,#f3a23c 12%,#ffd08a 16%,#e98a22 22%,#d9741a 75%,#993f0a)';
  const lid = 'linear-gradient(90deg,#9c7a34,#f1dc9a 18%,#c9a552 45%,#8a6826)';
  return drawLitLayers(
    drawTileSurface(INK.celadon, '#e9e6d8'),
    drawBox({ left: 0, top: 1130, width: 1080, height: 220, background: 'linear-gradient(#9a6a3e,#bd8c58)' }),
    drawBox({
      left: 170,
      top: 1170,
      width: 860,
      height: 90,
      borderRadius: '50%',
      background: '#2b150380',
      filter: 'blur(16px)',
    }),
    drawBox({ left: 230, top: 230, width: 620, height: 100, background: glass }),
    drawBox(
      { left: 140, top: 290, width: 800, height: 940, borderRadius: '150px 150px 90px 90px', background: glass },
      drawBox(
        {
          left: 0,
          top: 170,
          width: 800,
          height: 630,
          paddingTop: 230,
          textAlign: 'center',
          fontFamily,
          color: INK.navy,
          background: 'linear-gradient(90deg,#ddd2ba,#fdfaf3 16%,#faf4e6 72%,#cfc2a6)',
        },
        placeMotif(drawCitrusMotif(INK.orange), { left: 310, top: 30, size: 180 }),
        drawText(t('Marmalade', '香橙果酱'), t(130, 160), { fontWeight: 600 }),
        drawText(t('Bitter orange, thick cut', '带皮慢熬　微苦回甘'), 52, { marginTop: 30 }),
      ),
    ),
    drawBox({
      left: 205,
      top: 150,
      width: 670,
      height: 116,
      borderRadius: 22,
      background: lid,
      boxShadow: '0 8px 10px #0004',
    }),
  );
}

function drawWarningSign(t: Translate): string {
  return drawLitLayers(
    drawPlasterSurface('#d5e2e2'),
    placeMotif(drawScallopedBandsMotif([INK.sky, '#8db6cc', '#5c90b8', INK.blue]), { left: 0, top: 860, size: 1080 }),
    drawBox({ left: 510, top: 800, width: 60, height: 550, background: 'linear-gradient(90deg,#8b9296,#565d61)' }),
    placeMotif(drawScallopedBandsMotif(['#28527f', INK.navy]), { left: 0, top: 1170, size: 1080 }),
    drawSheet(
      {
        top: 160,
        height: 660,
        padding: '130px 0',
        borderRadius: 44,
        background: INK.yellow,
        outline: '12px solid',
        outlineOffset: -36,
        textAlign: 'center',
        fontFamily: FONTS.script,
      },
      drawText(t('Danger', '水深危险'), t(220, 176), { fontWeight: t(400, 300) }),
      drawText(t('Deep water, no swimming', '请勿下水游泳'), 70, { marginTop: t(30, 70), fontWeight: t(400, 300) }),
    ),
  );
}

export default [
  definePrint('typography_10_signs', drawBakerySigns),
  definePrint('typography_10_serif_jar', (t) => drawMarmaladeJar(t, FONTS.display)),
  definePrint('typography_10_sans_jar', (t) => drawMarmaladeJar(t, FONTS.geometric)),
  definePrint('typography_10_warning', drawWarningSign),
  defineEditorBackground('typography_10_paper', INK.pine, () =>
    placeMotif(drawSteamingCupMotif(INK.ochre), { left: 450, top: 110, size: 190 }),
  ),
];
