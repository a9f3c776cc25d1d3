import type { Translate } from '../../illustration/defineIllustration';
import { definePrint, drawLitLayers } from '../../illustration/print/definePrint';
import { drawText, placeMotif } from '../../illustration/print/html';
import { drawScallopedBandsMotif } from '../../illustration/print/objectMotifs';
import { INK } from '../../illustration/print/palette';
import { drawSheet, drawTape } from '../../illustration/print/stationery';
import { drawLiftDoors, drawTileSurface } from '../../illustration/print/surfaces';

/** Each revision keeps the changes of the revisions before it. */
const REVISIONS = ['original', 'sized', 'weighted', 'grouped', 'aligned'] as const;
type Revision = (typeof REVISIONS)[number];

function drawLiftNotice(t: Translate, revision: Revision): string {
  const applied = REVISIONS.slice(0, REVISIONS.indexOf(revision) + 1);
  const [headingSize, dateSize, detailSize] = applied.includes('sized') ? [t(190, 170), 68, 40] : [54, 54, 54];
  const fontWeight = applied.includes('weighted') ? 800 : 400;
  const marginTop = applied.includes('grouped') ? t(110, 150) : 0;
  const textAlign = applied.includes('aligned') ? 'left' : 'center';
  const details = t(
    'We are replacing the cables.\nFor help with bags,\nring the caretaker at flat 1.',
    '因更换钢缆，请走楼梯。\n如需帮忙提重物，\n请到一楼值班室找我们。',
  );
  return drawLitLayers(
    drawLiftDoors(),
    drawSheet(
      { background: INK.yellow, padding: 76, display: 'grid', alignContent: 'center', textAlign },
      drawText(t('Lift closed', '电梯停运'), headingSize, { fontWeight, lineHeight: `${headingSize + 14}px` }),
      drawText(t('Tuesday 9 March\n9 am to 1 pm', '3 月 9 日　星期二\n9:00—13:00'), dateSize, {
        fontWeight,
        marginTop,
        lineHeight: 1.3,
      }),
      drawText(details, detailSize, { marginTop, lineHeight: 1.4 }),
    ),
    drawTape(),
  );
}

function drawWaterNotice(t: Translate): string {
  const details = t(
    'Dear residents, because of work on the main pipe there will be no water on Thursday from 2 to 5 pm. Please fill a kettle beforehand. Thank you for your understanding.',
    '各位住户：因主管道检修，本周四下午两点至五点暂停供水，请提前储水。给您带来不便，敬请谅解。',
  );
  return drawLitLayers(
    drawTileSurface('#d9a58a', { finish: 'glazed', groutColor: '#efe2d2' }),
    drawSheet(
      { color: INK.navy, paddingTop: 130 },
      drawText(t('NOTICE', '通　知'), t(180, 210), { fontWeight: 900, textAlign: 'center', color: INK.blue }),
      drawText(details, t(42, 50), { marginTop: 70, lineHeight: 1.65 }),
      drawText(t('The building office', '物业服务处'), 42, { marginTop: 50, textAlign: 'right' }),
      placeMotif(drawScallopedBandsMotif([INK.sky, INK.blue, INK.navy]), { left: 0, top: 960, size: 880 }),
    ),
    drawTape(),
  );
}

export default [
  ...REVISIONS.map((revision) => definePrint(`typography_07_${revision}`, (t) => drawLiftNotice(t, revision))),
  definePrint('typography_07_water', drawWaterNotice),
];
