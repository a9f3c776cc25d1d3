import type { Translate } from '../../illustration/defineIllustration';
import { FONTS } from '../../illustration/fonts';
import { drawBox, drawRow, drawText } from '../../illustration/print/html';
import { BOARD_SHADOW, drawBranchShadow, drawDaylight } from '../../illustration/print/lighting';
import { INK } from '../../illustration/print/palette';
import { drawNoiseSurface } from '../../illustration/print/surfaces';
import { defineCaseLayout } from './defineCaseImage';
import { CHINESE_ENTRIES, type DictionaryEntry, ENGLISH_ENTRIES } from './dictionaryEntries';

function drawHeadword(headword: string): string {
  return `<span style="font:800 1.08em/1 ${FONTS.grotesque};color:#14110f">${headword}</span>`;
}

function formatEnglishEntry([headword, pronunciation, wordClass, senses, example]: DictionaryEntry): string {
  const definition = senses.map((sense, index) =>
    senses.length > 1 ? `<b style="color:${INK.red}">${index + 1}</b>&nbsp;${sense}` : sense,
  );
  return `${drawHeadword(headword)}&ensp;/${pronunciation}/ <i>${wordClass}</i> ${definition.join('. ')}: <i>${example}.</i>`;
}

function formatChineseEntry([headword, pronunciation, wordClass, senses, example]: DictionaryEntry): string {
  const definition = senses.map((sense, index) =>
    senses.length > 1 ? `<span style="color:${INK.red}">${'❶❷'[index]}</span>&NoBreak;${sense}` : sense,
  );
  const label = `<span style="font-size:.72em;padding:0 3px;border:1px solid;border-radius:5px">${wordClass}</span>`;
  return `${drawHeadword(headword)}&ensp;${pronunciation} ${label} ${definition.join('。')}：<span style="font-family:${FONTS.kai};line-height:1;white-space:nowrap">${example}。</span>`;
}

function drawColumns(t: Translate): string {
  const entries = t(ENGLISH_ENTRIES.map(formatEnglishEntry), CHINESE_ENTRIES.map(formatChineseEntry));
  return drawBox(
    {
      left: 100,
      right: 110,
      top: 170,
      columnCount: 2,
      columnGap: 56,
      columnRule: '1px solid #0005',
      lineHeight: t('45px', '52px'),
    },
    ...entries.map((entry) =>
      drawText(entry, t(31, 35), { paddingLeft: 32, textIndent: -32, marginBottom: t(14, 5), breakInside: 'avoid' }),
    ),
  );
}

function drawPage(t: Translate): string {
  const entries = t(ENGLISH_ENTRIES, CHINESE_ENTRIES);
  const guideWords = `${entries[0][0]} – ${entries[entries.length - 1][0]}`;
  return drawBox(
    { left: 150, top: 150, width: 1240, height: 1680, rotate: '2deg', fontFamily: FONTS.serif, color: '#3b3631' },
    drawBox({ inset: '-24px -96px -34px -400px', borderRadius: 14, background: INK.navy, boxShadow: BOARD_SHADOW }),
    drawBox({
      inset: '0 -72px -12px -400px',
      borderRadius: '72px / 14px',
      background: 'repeating-linear-gradient(90deg, #efe7d3 0 2px, #c4b79b 3px 5px)',
      boxShadow: '4px 5px 8px #0008',
    }),
    ...[1, 2, 3, 4, 5, 6].map((index) =>
      drawBox({
        right: -index * 11,
        top: 640 + index * 120,
        width: 11,
        height: 120,
        background: INK.red,
        opacity: 0.75,
      }),
    ),
    drawBox({
      inset: '0 0 0 -400px',
      background:
        'linear-gradient(90deg, #faf5e8 240px, #e3dbca 350px, #a09684 400px, #e6ddc8 424px, #fdf9ef 540px, #f7f1e2)',
    }),
    drawRow(
      { left: 100, right: 110, top: 66, height: 72, fontSize: 38, borderBottom: '3px solid' },
      '612',
      drawHeadword(guideWords),
    ),
    drawText('L', 56, {
      right: 0,
      top: 640,
      width: 76,
      lineHeight: '120px',
      textAlign: 'center',
      borderRadius: '16px 0 0 16px',
      fontWeight: 800,
      fontFamily: FONTS.grotesque,
      color: INK.white,
      background: INK.red,
    }),
    drawColumns(t),
  );
}

export default [
  defineCaseLayout('case_dictionary_page', (t) => [
    drawNoiseSurface('wood', '#c79a63'),
    drawPage(t),
    drawBranchShadow([1780, 2140], 225),
    drawDaylight(),
  ]),
];
