import type { CSSProperties } from 'react';

import type { Translate } from '../../illustration/defineIllustration';
import { FONTS } from '../../illustration/fonts';
import { defineEditorBackground, definePrint, drawLitLayers } from '../../illustration/print/definePrint';
import { drawBox, drawText, placeMotif } from '../../illustration/print/html';
import { drawDistantHills } from '../../illustration/print/landscape';
import { drawScallopedBandsMotif, drawSteamingCupMotif } from '../../illustration/print/objectMotifs';
import { INK } from '../../illustration/print/palette';
import { drawPin, drawSheet } from '../../illustration/print/stationery';
import { drawTileSurface } from '../../illustration/print/surfaces';
import { drawMarmaladeJar } from './marmaladeJar';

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
    const screws = [150, 930].map((x) => drawPin([x, top + 160], INK.ochre, 22));
    return drawSheet({ top, height: 320, padding: 0, ...style }, name) + screws.join('');
  });
  return drawLitLayers(
    drawTileSurface('#dfcdb0', { finish: 'brick', groutColor: '#efe6d4', tileSize: [250, 88] }),
    ...signs,
  );
}

function drawWarningSign(t: Translate): string {
  return drawLitLayers(
    drawDistantHills(1000),
    placeMotif(drawScallopedBandsMotif([INK.sky, '#8db6cc', '#5c90b8', INK.blue]), { left: 0, top: 960, size: 1080 }),
    drawBox({ left: 510, top: 800, width: 60, height: 550, background: 'linear-gradient(90deg,#8b9296,#565d61)' }),
    placeMotif(drawScallopedBandsMotif(['#28527f', INK.navy]), { left: 0, top: 1220, size: 1080 }),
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
