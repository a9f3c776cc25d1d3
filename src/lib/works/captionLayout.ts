/** Lengths are CSS pixels on an A4 page. */
export const CAPTION_BOX = { width: 649, maxHeight: 460, columnGap: 28, lineHeight: 1.65 };

/** In order of preference. */
const COLUMN_STYLES = [
  { columnCount: 1, fontSize: 15 },
  { columnCount: 2, fontSize: 12.5 },
  { columnCount: 3, fontSize: 11 },
];
const MAX_SINGLE_COLUMN_LINE_COUNT = 8;

interface CaptionLayout {
  text: string;
  columnCount: number;
  fontSize: number;
}

/** Counts 0.55 em for a Latin character and 1.05 em for any other. */
function estimateWidthInEms(line: string): number {
  return Array.from(line).reduce((width, character) => width + (character <= '\u024f' ? 0.55 : 1.05), 0);
}

function fitsInBox({ text, columnCount, fontSize }: CaptionLayout): boolean {
  const columnWidth = (CAPTION_BOX.width - CAPTION_BOX.columnGap * (columnCount - 1)) / columnCount;
  const lineCount = text
    .split('\n')
    .reduce((count, line) => count + Math.max(1, Math.ceil((estimateWidthInEms(line) * fontSize) / columnWidth)), 0);
  if (columnCount === 1) return lineCount <= MAX_SINGLE_COLUMN_LINE_COUNT;
  return Math.ceil(lineCount / columnCount) * fontSize * CAPTION_BOX.lineHeight <= CAPTION_BOX.maxHeight;
}

/** Chooses columns and a size that keep `caption` on the first page. If it has too many lines, slashes replace its breaks. */
export function getCaptionLayout(caption: string): CaptionLayout {
  const text = caption.trim().replace(/\s*\n\s*\n/g, '\n\n');
  const fittingLayout = COLUMN_STYLES.map((style) => ({ ...style, text })).find(fitsInBox);
  return fittingLayout ?? { ...COLUMN_STYLES[2], text: text.replace(/\s*\n\s*/g, ' / ') };
}
