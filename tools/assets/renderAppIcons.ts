import path from 'node:path';
import sharp from 'sharp';

import { fixedColors } from '@/design/tokens';
import { getStampOutlinePath } from '@/lib/media/stampGeometry';

const ICON_SIZE = 1024;
const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets');

/** The mark is drawn in a box of 100 x 125 units, with few holes so that they are visible at icon size. */
const OUTLINE_PATH = getStampOutlinePath({ width: 100, height: 125 }, 6);
const COLOR_MARK = `
  <path d="${OUTLINE_PATH}" fill="${fixedColors.stampBackground}"/>
  <rect x="13" y="13" width="74" height="99" fill="#E3B04B"/>
  <circle cx="57" cy="64" r="21" fill="#D6452B"/>
  <rect x="13" y="76" width="74" height="36" fill="#27425F"/>`;
const MONOCHROME_MARK = `<path d="${OUTLINE_PATH}M13 13h74v63h-74Z" fill-rule="evenodd"/><circle cx="57" cy="64" r="21"/>`;

function drawIcon(mark: string, markWidthFraction: number): ReturnType<typeof sharp> {
  const side = 100 / markWidthFraction;
  const viewBox = `${(100 - side) / 2} ${(125 - side) / 2} ${side} ${side}`;
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${ICON_SIZE}" height="${ICON_SIZE}" viewBox="${viewBox}">${mark}</svg>`,
    ),
  );
}

/** Keeps the mark's corners inside Android's safe circle, whose diameter is 66/108 of the icon. */
const ADAPTIVE_MARK_FRACTION = 0.38;

const ICONS = {
  'icon.png': drawIcon(COLOR_MARK, 0.56).flatten({ background: '#000000' }),
  'adaptive-icon.png': drawIcon(COLOR_MARK, ADAPTIVE_MARK_FRACTION),
  'monochrome-icon.png': drawIcon(MONOCHROME_MARK, ADAPTIVE_MARK_FRACTION),
  'splash-icon.png': drawIcon(COLOR_MARK, 0.56),
};

for (const [fileName, icon] of Object.entries(ICONS)) void icon.toFile(path.join(OUTPUT_DIRECTORY, fileName));
