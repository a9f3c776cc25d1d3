/** Lengths are CSS pixels on an A4 page. */
export const CAPTION_BOX = { width: 649, columnGap: 28, lineHeight: 1.65 };

/** In order of preference. maxLineCount, per column, leaves the first page room for its image. */
const COLUMN_STYLES = [
  { columnCount: 1, fontSize: 15, maxLineCount: 8 },
  { columnCount: 1, fontSize: 12.5, maxLineCount: 22 },
  { columnCount: 2, fontSize: 12.5, maxLineCount: 22 },
  { columnCount: 1, fontSize: 11, maxLineCount: 25 },
  { columnCount: 3, fontSize: 11, maxLineCount: 25 },
];
const MIN_FONT_SIZE = 11;
const CHARACTER_WIDTHS_IN_EMS = { latin: 0.55, emoji: 1.4, other: 1.05 };

interface CaptionLayout {
  /** The text of each column. WebKit ignores CSS columns when it prints, so the caption is split here. */
  columns: string[];
  fontSize: number;
}

function estimateCharacterWidth(character: string): number {
  if (character <= '\u024f') return CHARACTER_WIDTHS_IN_EMS.latin;
  const isSurrogatePair = character.length === 2;
  return isSurrogatePair ? CHARACTER_WIDTHS_IN_EMS.emoji : CHARACTER_WIDTHS_IN_EMS.other;
}

function estimateWidthInEms(line: string): number {
  return Array.from(line).reduce((width, character) => width + estimateCharacterWidth(character), 0);
}

function estimateLineCount(text: string, columnWidthInEms: number): number {
  return text
    .split('\n')
    .reduce((count, line) => count + Math.max(1, Math.ceil(estimateWidthInEms(line) / columnWidthInEms)), 0);
}

function splitIntoColumns(text: string, columnCount: number): string[] {
  const lines = text.split('\n');
  const linesPerColumn = Math.ceil(lines.length / columnCount);
  return Array.from({ length: columnCount }, (_, index) =>
    lines
      .slice(index * linesPerColumn, (index + 1) * linesPerColumn)
      .join('\n')
      .trim(),
  );
}

/** Chooses columns and a size that keep `caption` on the first page. If it has too many lines, slashes replace its breaks. */
export function getCaptionLayout(caption: string): CaptionLayout {
  const text = caption.trim().replace(/\s*\n\s*\n/g, '\n\n');
  for (const { columnCount, fontSize, maxLineCount } of COLUMN_STYLES) {
    const columns = splitIntoColumns(text, columnCount);
    const columnWidth = (CAPTION_BOX.width - CAPTION_BOX.columnGap * (columnCount - 1)) / columnCount;
    if (columns.every((column) => estimateLineCount(column, columnWidth / fontSize) <= maxLineCount)) {
      return { columns, fontSize };
    }
  }
  return { columns: [text.replace(/\s*\n\s*/g, ' / ')], fontSize: MIN_FONT_SIZE };
}
