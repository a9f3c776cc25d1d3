import type { Translate } from '../../illustration/defineIllustration';
import { FONTS } from '../../illustration/fonts';
import { defineEditorBackground, definePrint, drawLitLayers } from '../../illustration/print/definePrint';
import { drawBox, drawRow, drawText, placeMotif } from '../../illustration/print/html';
import { drawDistantHills } from '../../illustration/print/landscape';
import { drawHillsMotif } from '../../illustration/print/objectMotifs';
import { INK } from '../../illustration/print/palette';
import { drawSprigMotif } from '../../illustration/print/plantMotifs';
import {
  drawCarrotMotif,
  drawPeaMotif,
  drawRadishMotif,
  drawTomatoMotif,
} from '../../illustration/print/produceMotifs';
import { drawSheet } from '../../illustration/print/stationery';
import { drawNoiseSurface, drawPlankSurface } from '../../illustration/print/surfaces';
import { mapRange } from '../../mapRange';

const PRODUCE_MOTIFS = [drawCarrotMotif(), drawTomatoMotif(), drawPeaMotif(), drawRadishMotif()];

function getGardenStory(t: Translate): string {
  return t(
    'The garden began with one bucket of mint that somebody left on the roof. By June there were beans on the railings and a pumpkin in the old bath. Nobody had planned it, and nobody was in charge. People who had only ever nodded on the stairs now stopped to argue about slugs. In August we carried up a table, then six chairs, then a lamp on a very long lead. We ate the pumpkin in October. It fed eleven of us, and the seeds are drying on a windowsill.',
    '楼顶的菜园，是从一桶没人要的薄荷开始的。到了六月，栏杆上爬满豆角，旧浴缸里结了一个南瓜。没有谁计划过，也没有谁负责。从前在楼梯上只点点头的邻居，如今会停下来，为怎么对付蜗牛争上半天。八月，我们搬上去一张桌子，接着是六把椅子，后来又拉了一盏灯。十月，南瓜熟了，十一个人才吃完。瓜子晾在窗台上，留着明年再种。',
  );
}

function drawPaperback(t: Translate): string {
  const page = { top: 110, height: 1130, fontFamily: FONTS.serif };
  return drawLitLayers(
    drawNoiseSurface('linen', INK.ochre),
    drawSheet({ left: -40, top: 92, width: 1050, height: 1166, background: INK.pine, borderRadius: 10 }),
    drawSheet({ ...page, left: -760, background: 'linear-gradient(90deg,#f5ecd9 85%,#cdbf9f)' }),
    drawSheet(
      {
        ...page,
        left: 120,
        width: 866,
        padding: '250px 100px 0',
        background: 'linear-gradient(90deg,#c4b594,#f1e7d1 5%,#faf3e3 16%)',
        boxShadow: '4px 0 #ddd1b6,8px 0 #f1e7d1',
      },
      placeMotif(drawSprigMotif(INK.moss), { left: 378, top: 90, size: 110 }),
      drawText(t('The roof garden', '楼顶的菜园'), 52, {
        textAlign: 'center',
        margin: '-20px 0 56px',
        fontWeight: 600,
      }),
      drawText(getGardenStory(t), t(32, 33.3), {
        lineHeight: t(1.6, 1.9),
        textAlign: t('left', 'justify'),
        textIndent: t(0, 66.6),
      }),
      drawText('17', 26, { left: 0, right: 0, bottom: 60, textAlign: 'center' }),
    ),
  );
}

function drawNewsletter(t: Translate, columnCount: number): string {
  return drawLitLayers(
    drawPlankSurface('#b98a58'),
    drawSheet(
      { left: 60, width: 960, padding: '100px 50px 0', fontFamily: FONTS.serif },
      drawText(t('Stairwell News', '楼道小报'), t(98, 112), { fontWeight: 900, color: INK.pine, textAlign: 'center' }),
      drawBox(
        { height: 250, margin: '26px 0 44px', background: INK.celadon },
        ...PRODUCE_MOTIFS.map((motif, index) => placeMotif(motif, { left: 24 + index * 204, top: 24, size: 200 })),
      ),
      drawText(getGardenStory(t), t(27, 29.6), {
        columnCount,
        columnGap: t(36, 74),
        lineHeight: t(1.55, 1.85),
        textAlign: t('left', 'justify'),
      }),
      drawRow(
        { left: 50, right: 50, bottom: 56, paddingTop: 20, borderTop: '3px solid', fontSize: 32, color: INK.pine },
        t('Autumn issue', '秋季号'),
        t('Please pass it on', '看完请传给邻居'),
      ),
    ),
  );
}

function drawTrailSign(t: Translate): string {
  const directions = t(
    'From the gate, follow the stream until the path divides at a fallen oak. Take the upper fork and climb through the beech wood to the white cottage, where you can fill your bottle at the tap by the wall. Keep the fence on your left as far as the second stile, then cross the open field towards the mast. The way down begins behind the bench and is slippery after rain. Turn right at the lane and you will be back at this sign in time for tea.',
    '从山门出发，沿小溪一直走，到一棵倒下的老树旁，路分成两条。走上面那条，穿过竹林，就能看到一座白房子，墙边的水龙头可以接水。然后贴着左手边的篱笆，一直走到第二个路口，再穿过草坡，朝信号塔的方向去。下山的路从长椅后面开始，雨后很滑，请放慢脚步。到了村道向右转，不多久就会回到这块牌子跟前，正好赶上喝茶。',
  );
  return drawLitLayers(
    drawDistantHills(1240),
    drawBox({ inset: '1200px 0 0', background: 'linear-gradient(#7fa08a, #a9b56e)' }),
    ...[170, 850].map((left) => drawBox({ left, top: 900, width: 60, height: 450, background: '#6b4a2e' })),
    ...mapRange(7, (index) =>
      placeMotif(drawSprigMotif(index % 2 ? INK.pine : INK.moss), {
        left: index * 165 - 110,
        top: 1090 + (index % 3) * 30,
        size: 320,
        rotation: index * 7 - 20,
      }),
    ),
    drawSheet(
      {
        left: 24,
        top: 190,
        width: 1032,
        height: 850,
        padding: '520px 22px 0',
        border: '16px solid #6b4a2e',
        background: INK.cream,
      },
      drawBox(
        { left: 0, top: 0, width: 1000, height: 490, overflow: 'hidden' },
        placeMotif(drawHillsMotif(), { left: 0, top: -70, size: 1000 }),
      ),
      drawText(t('The hill walk', '环山步道'), 68, { fontWeight: 700, color: INK.pine }),
      drawText(directions, t(20, 20.7), { marginTop: 18, lineHeight: 1.5 }),
    ),
  );
}

function drawProduceRow(): string {
  return mapRange(7, (index) =>
    placeMotif(PRODUCE_MOTIFS[index % 4], { left: 26 + index * 148, top: 916, size: 140 }),
  ).join('');
}

export default [
  definePrint('typography_08_paperback', drawPaperback),
  definePrint('typography_08_one_column', (t) => drawNewsletter(t, 1)),
  definePrint('typography_08_three_columns', (t) => drawNewsletter(t, 3)),
  definePrint('typography_08_trail_sign', drawTrailSign),
  defineEditorBackground('typography_08_paper', INK.white, drawProduceRow),
];
