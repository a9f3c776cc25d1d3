import type { Translate } from '../../illustration/defineIllustration';
import { FONTS } from '../../illustration/fonts';
import { drawBox, drawText } from '../../illustration/print/html';
import { BOARD_SHADOW, drawBranchShadow, drawDaylight } from '../../illustration/print/lighting';
import { INK } from '../../illustration/print/palette';
import { drawNoiseSurface } from '../../illustration/print/surfaces';
import { drawCupFromAbove, drawReadingGlasses } from '../../illustration/print/tabletopProps';
import { defineCaseLayout } from './defineCaseImage';

const PAGE_WIDTH = 702;
const PAGE_HEIGHT = 1053;
// Margins are one ninth of the page at the spine and head, and two ninths at the fore-edge and foot.
const INNER_MARGIN = PAGE_WIDTH / 9;
const TOP_MARGIN = PAGE_HEIGHT / 9;
const TEXT_HEIGHT = TOP_MARGIN * 6;

/** Henry David Thoreau, Walden, "Sounds". Public domain. */
const ENGLISH_PARAGRAPHS = [
  'But while we are confined to books, though the most select and classic, and read only par&shy;ticular written languages, which are them&shy;selves but dialects and provincial, we are in danger of forgetting the language which all things and events speak without metaphor, which alone is copious and standard. Much is published, but little printed. The rays which stream through the shutter will be no longer remem&shy;bered when the shutter is wholly re&shy;moved. No method nor discipline can super&shy;sede the necessity of being forever on the alert. What is a course of history or philo&shy;sophy, or poetry, no matter how well selected, or the best society, or the most admirable routine of life, compared with the discipline of looking always at what is to be seen? Will you be a reader, a student merely, or a seer? Read your fate, see what is before you, and walk on into futurity.',
  'I did not read books the first summer; I hoed beans. Nay, I often did better than this. There were times when I could not afford to sacrifice the bloom of the present moment to any work, whether of the head or hands. I love a broad margin to my life. Sometimes, in a summer morning, having taken my accus&shy;tomed bath, I sat in my sunny doorway from sunrise till noon, rapt in a revery, amidst the pines and hickories and sumachs, in undis&shy;turbed solitude and stillness, while the birds sang around or flitted noiseless through the house, until by the sun falling in at my west window, or the noise of some traveller’s wagon on the distant highway, I was reminded of the lapse of time. I grew in those seasons like corn in the night, and they were far better than any work of the hands would have been.',
];

/** Shen Fu, Six Records of a Floating Life, chapter 2, abridged. Public domain. */
const CHINESE_PARAGRAPHS = [
  '余忆童稚时，能张目对日，明察秋毫，见藐小之物必细察其纹理，故时有物外之趣。',
  '夏蚊成雷，私拟作群鹤舞于空中，心之所向，则或千或百，果然鹤也；昂首观之，项为之强。又留蚊于素帐中，徐喷以烟，使之冲烟而飞鸣，作青云白鹤观，果如鹤唳云端，为之怡然称快。',
  '余常于土墙凹凸处，花台小草丛杂处，蹲其身，使与台齐；定神细视，以丛草为林，以虫蚁为兽，以土砾凸者为丘，凹者为壑，神游其中，怡然自得。',
  '一日，见二虫斗草间，观之，兴正浓，忽有庞然大物，拔山倒树而来，盖一癞虾蟆，舌一吐而二虫尽为所吞。余年幼，方出神，不觉呀然一惊。神定，捉虾蟆，鞭数十，驱之别&NoBreak;院。',
];

function drawTextBlocks(t: Translate): string {
  const lineHeight = TEXT_HEIGHT / t(22, 13);
  const heading = drawBox(
    { height: lineHeight * t(9, 6), paddingTop: 70, textAlign: 'center', lineHeight: 1.5 },
    drawText(t('IV', '卷二'), 24, { letterSpacing: '.2em', color: INK.red }),
    drawText(t('Sounds', '闲情记趣'), 56, { letterSpacing: t('0', '.16em') }),
  );
  const paragraphs = t(ENGLISH_PARAGRAPHS, CHINESE_PARAGRAPHS).map((paragraph, index) =>
    drawText(paragraph, t(20, 29.2), { textIndent: t(index === 0 ? '0' : '1.2em', '2em') }),
  );
  return drawBox(
    {
      left: INNER_MARGIN * 2,
      right: INNER_MARGIN * 2,
      top: TOP_MARGIN,
      height: TEXT_HEIGHT + 2,
      columnCount: 2,
      columnGap: INNER_MARGIN * 2,
      columnFill: 'auto',
      overflow: 'hidden',
      textAlign: 'justify',
      textWrap: t('pretty', 'wrap'),
      lineHeight: `${lineHeight}px`,
    },
    '<style>div { widows: 1; orphans: 1; }</style>',
    heading,
    ...paragraphs,
  );
}

function drawOpenBook(t: Translate): string {
  const folioTop = TOP_MARGIN + TEXT_HEIGHT + 36;
  const pageShading =
    '#0001, #0000 6%, #fff2 38%, #3a220a14 46%, #3a220a70 50%, #3a220a22 51%, #fff2 57%, #0000 80%, #0001';
  return drawBox(
    {
      left: 98,
      top: 520,
      width: PAGE_WIDTH * 2,
      height: PAGE_HEIGHT,
      rotate: '-3deg',
      scale: '.98',
      fontFamily: t(FONTS.serif, FONTS.song),
      color: INK.black,
    },
    drawBox({ inset: '-18px -38px -22px', borderRadius: 10, background: '#a5482c', boxShadow: BOARD_SHADOW }),
    drawBox({
      left: 706,
      top: 1000,
      width: 28,
      height: 260,
      rotate: '-9deg',
      background: 'linear-gradient(#8a5d14, #ecbb55 60%, #c9922e)',
      clipPath: 'polygon(0 0, 100% 0, 100% 92%, 0 100%)',
    }),
    drawBox({
      inset: '2px -20px -4px',
      borderRadius: '20px / 8px',
      background: 'repeating-linear-gradient(90deg, #efe5cf 0 2px, #c9bb9c 3px 4px)',
      boxShadow: '2px 3px 6px #0007',
    }),
    drawBox({ inset: 0, background: '#faf3e1' }),
    drawTextBlocks(t),
    drawText(t('WALDEN', '浮生六记'), 17, {
      right: INNER_MARGIN * 2,
      top: 62,
      width: INNER_MARGIN * 6,
      textAlign: 'center',
      letterSpacing: '.3em',
    }),
    drawText(t('108', '36'), 21, { left: INNER_MARGIN * 2, top: folioTop }),
    drawText(t('109', '37'), 21, { right: INNER_MARGIN * 2, top: folioTop }),
    drawBox({ inset: 0, background: `linear-gradient(90deg, ${pageShading})` }),
  );
}

export default [
  defineCaseLayout('case_book_spread', (t) => [
    drawNoiseSurface('linen', '#3a5673'),
    drawCupFromAbove({ left: 140, top: -50, glazeColor: '#bfd2c0', drinkColor: '#a4661c' }),
    drawOpenBook(t),
    drawReadingGlasses(890, 1660, -14),
    drawBranchShadow([1700, -80], 140),
    drawDaylight(),
  ]),
];
