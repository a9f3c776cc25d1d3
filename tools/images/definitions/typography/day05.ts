import type { Translate } from '../../illustration/defineIllustration';
import { FONTS } from '../../illustration/fonts';
import { definePrint, drawLitLayers } from '../../illustration/print/definePrint';
import { drawBox, drawRow, drawText, placeMotif } from '../../illustration/print/html';
import { INK } from '../../illustration/print/palette';
import { drawWheatMotif } from '../../illustration/print/plantMotifs';
import { drawSheet } from '../../illustration/print/stationery';
import { drawNoiseSurface, drawTerrazzoSurface } from '../../illustration/print/surfaces';
import { drawCupFromAbove, drawPencilMotif } from '../../illustration/print/tabletopProps';
import { mapRange } from '../../mapRange';

function drawResume(t: Translate): string {
  const entries = [
    [
      t('2022–now', '2022 至今'),
      t('Head baker', '主理面包师'),
      t('Runs the ovens and a team of five', '负责烤房，带五人小组'),
    ],
    ['2019–22', t('Pastry cook', '西点师'), t('Four hundred croissants a day', '每天做四百只可颂')],
    ['2017–19', t('Apprentice', '学徒'), t('Learned to get up at three', '学会了凌晨三点起床')],
  ];
  const rows = entries.map(([years, role, detail]) =>
    drawBox(
      { marginTop: 70 },
      drawText(years, 32, { right: 'calc(100% + 40px)', top: 14, whiteSpace: 'pre', color: INK.terracotta }),
      drawText(role, 50, { fontWeight: 700 }),
      drawText(detail, 33, { marginTop: 10 }),
    ),
  );
  return drawLitLayers(
    drawNoiseSurface('linen', INK.moss),
    drawSheet(
      { padding: '120px 30px 0 290px' },
      placeMotif(drawWheatMotif(INK.ochre), { left: 90, top: 130, size: 210 }),
      drawText(t('Mei\nTurner', '林小麦'), t(124, 140), {
        fontFamily: FONTS.serif,
        fontWeight: 700,
        lineHeight: t(1, 1.5),
      }),
      drawText(t('Baker', '面包师'), 44, { margin: '20px 0 110px', color: INK.terracotta }),
      ...rows,
    ),
    placeMotif(drawPencilMotif(INK.ochre), { left: 680, top: 600, size: 680, rotation: 4 }),
  );
}

function drawRecitalProgramme(t: Translate, textAlign: 'left' | 'center'): string {
  const pieces = t(
    'Three short waltzes\nA song without words\nTea\nDuets for four hands',
    '圆舞曲三首\n一首没有歌词的歌\n茶歇\n师生四手联弹',
  );
  const whiteKeys = mapRange(14, (index) =>
    drawBox({ left: index * 63, bottom: 0, width: 60, height: 190, background: INK.white }),
  );
  const blackKeys = [1, 2, 4, 5, 6, 8, 9, 11, 12, 13].map((index) =>
    drawBox({ left: index * 63 - 20, bottom: 76, width: 37, height: 115, background: INK.plum }),
  );
  return drawLitLayers(
    drawNoiseSurface('linen', '#d9b9a4'),
    drawSheet(
      { background: INK.plum, color: INK.cream, fontFamily: FONTS.display, padding: '110px 90px', textAlign },
      drawText(t('A winter\nrecital', '冬夜\n钢琴会'), 128, { fontWeight: 600, lineHeight: t(1.08, 1.2) }),
      drawText(t('Saturday at five', '周六下午五点'), 50, { marginTop: 30, color: INK.yellow }),
      drawText(pieces, 46, { marginTop: 60, lineHeight: 1.55 }),
      ...whiteKeys,
      ...blackKeys,
    ),
  );
}

function drawReceipt(t: Translate): string {
  const items = [
    [t('Tea', '红茶'), t('2.80', '16.00')],
    [t('Mushroom toast', '蘑菇吐司'), t('8.50', '32.00')],
    [t('Soup for two', '双人份南瓜汤'), t('12.00', '48.00')],
    [t('Bun', '小餐包'), t('0.90', '6.00')],
  ];
  return drawLitLayers(
    drawTerrazzoSurface('#d8b49c'),
    drawSheet(
      {
        left: 110,
        top: 120,
        width: 700,
        height: 1060,
        padding: '90px 56px',
        rotate: '-3deg',
        fontFamily: FONTS.mono,
        fontSize: 42,
      },
      drawText(t('CORNER CAFÉ', '街角小馆'), 68, { textAlign: 'center', fontWeight: 700 }),
      drawText(t('Table 4', '4 号桌'), 38, { textAlign: 'center', margin: '14px 0 60px' }),
      drawBox(
        { padding: '36px 0', borderBlock: '3px dashed', lineHeight: 1.9 },
        ...items.map((item) => drawRow({}, ...item)),
      ),
      drawRow({ marginTop: 40, fontWeight: 700 }, t('TOTAL', '合计'), t('24.20', '102.00')),
      drawText(t('Thank you\nCome again soon', '谢谢惠顾\n欢迎下次再来'), 36, {
        textAlign: 'center',
        marginTop: 100,
        lineHeight: 1.5,
      }),
    ),
    drawCupFromAbove({ left: 618, top: 880, glazeColor: '#3d6b58', drinkColor: '#a85a22', scale: 0.78 }),
  );
}

export default [
  definePrint('typography_05_resume', drawResume),
  definePrint('typography_05_centred', (t) => drawRecitalProgramme(t, 'center')),
  definePrint('typography_05_flush_left', (t) => drawRecitalProgramme(t, 'left')),
  definePrint('typography_05_receipt', drawReceipt),
];
