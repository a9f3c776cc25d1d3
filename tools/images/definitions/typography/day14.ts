import type { Translate } from '../../illustration/defineIllustration';
import { FONTS } from '../../illustration/fonts';
import { defineEditorBackground, definePrint, drawLitLayers } from '../../illustration/print/definePrint';
import { drawBox, drawText, drawVerticalText, placeMotif } from '../../illustration/print/html';
import { drawBalloonMotif, drawDiscMotif } from '../../illustration/print/objectMotifs';
import { INK } from '../../illustration/print/palette';
import { drawPotPlantMotif, drawSprigMotif } from '../../illustration/print/plantMotifs';
import { drawSheet } from '../../illustration/print/stationery';
import { drawNoiseSurface, drawPlankSurface, drawTerrazzoSurface } from '../../illustration/print/surfaces';

function drawEnvelope(background: string): string {
  const flap = drawBox({ inset: 0, background: '#00000018', clipPath: 'polygon(100% 0,45% 50%,100% 100%)' });
  return drawSheet({ left: 230, top: 130, width: 780, height: 1080, rotate: '6deg', background }, flap);
}

function drawMoonInvitation(t: Translate): string {
  const english = drawBox(
    { left: 76, bottom: 80 },
    drawText('Supper\nunder\nthe moon', 122, { fontFamily: FONTS.display, fontWeight: 600, lineHeight: 1.02 }),
    drawText('Saturday at seven\nOn our roof', 44, { marginTop: 60, fontWeight: 600, color: INK.yellow }),
    drawText('Bring a jumper. We have the mooncakes.', 30, { marginTop: 44 }),
  );
  const chinese = [
    drawVerticalText('月下小聚', 150, {
      right: 70,
      top: 360,
      fontFamily: FONTS.song,
      fontWeight: 700,
      letterSpacing: 14,
    }),
    drawVerticalText('周六晚七点\n我家天台', 48, {
      right: 340,
      top: 372,
      fontWeight: 600,
      lineHeight: 1.5,
      color: INK.yellow,
    }),
    drawVerticalText('带件外套就好，月饼我们备着。', 34, { left: 90, top: 372 }),
  ].join('');
  return drawLitLayers(
    drawNoiseSurface('linen', INK.sand),
    drawEnvelope(INK.terracotta),
    drawSheet(
      { top: 130, width: 780, height: 1090, rotate: '-2deg', background: INK.navy, color: INK.cream },
      placeMotif(drawDiscMotif(INK.yellow), { left: 470, top: 70, size: 230 }),
      placeMotif(drawSprigMotif(INK.moss, INK.white), { left: 590, top: 120, size: 220, rotation: -62 }),
      t(english, chinese),
    ),
  );
}

function drawHousewarmingInvitation(t: Translate, background: string, color: string): string {
  return drawLitLayers(
    drawPlankSurface('#b98a58'),
    drawEnvelope(INK.ochre),
    drawSheet(
      {
        top: 130,
        width: 800,
        height: 1090,
        padding: '370px 0 0',
        textAlign: 'center',
        background,
        color,
        outline: '3px solid',
        outlineOffset: -32,
      },
      placeMotif(drawPotPlantMotif(INK.terracotta, '#7f9c58'), { left: 280, top: 90, size: 240 }),
      drawText(t('We have\nmoved', '新居\n暖房'), t(140, 150), {
        fontFamily: FONTS.display,
        fontWeight: 700,
        lineHeight: t(1.08, 1.14),
      }),
      drawText(t('Sunday from three\n8 Orchard Lane', '周日下午三点\n果园巷八号'), 48, {
        marginTop: 56,
        fontWeight: 500,
        lineHeight: 1.4,
      }),
      drawText(t('Come and sit on a box', '椅子不够，纸箱管够'), 34, { marginTop: 46 }),
    ),
  );
}

function drawBirthdayInvitation(t: Translate): string {
  return drawLitLayers(
    drawTerrazzoSurface(INK.sky),
    drawSheet(
      {
        background: INK.yellow,
        color: INK.navy,
        rotate: '2deg',
        borderRadius: 36,
        padding: 76,
        fontFamily: FONTS.geometric,
        fontWeight: 700,
      },
      placeMotif(drawBalloonMotif(INK.white), { left: 470, top: 150, size: 440, rotation: 10 }),
      placeMotif(drawBalloonMotif(INK.blue), { left: 430, top: 400, size: 380, rotation: -6 }),
      drawText(t('Ada is', '朵朵'), 120),
      drawText(t('5', '5<span style="font-size:.14em">岁</span>'), 660, { color: INK.red, lineHeight: 0.92 }),
      drawText(t('Sunday at two\nThe park, by the ducks', '周日下午两点\n公园小鸭池边'), 58, { marginTop: 20 }),
      drawText(t('Wear boots. There will be puddles.', '请穿雨靴，我们要踩水坑。'), 36, {
        marginTop: 30,
        fontWeight: 400,
      }),
    ),
  );
}

function drawInvitationBorder(): string {
  const sprig = drawSprigMotif(INK.moss, INK.red);
  return (
    drawBox({ inset: 36, border: `3px solid ${INK.ochre}` }) +
    placeMotif(sprig, { left: 900, top: -20, size: 200, rotation: -135 }) +
    placeMotif(sprig, { left: -20, top: 900, size: 200, rotation: 45 })
  );
}

export default [
  definePrint('typography_14_moon', drawMoonInvitation),
  definePrint('typography_14_dark', (t) => drawHousewarmingInvitation(t, INK.pine, INK.cream)),
  definePrint('typography_14_light', (t) => drawHousewarmingInvitation(t, INK.cream, INK.pine)),
  definePrint('typography_14_birthday', drawBirthdayInvitation),
  defineEditorBackground('typography_14_paper', INK.cream, drawInvitationBorder),
];
