import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { LESSON_IMAGE_SIZE } from '../imageDefinition';
import { FINAL_DIRECTORY } from '../output/writeImage';

interface GridLayout {
  columnCount: number;
  gap: number;
  padding: number;
  background: string;
}

/** Lays out images of content/images/ in reading order. They must be rendered before the grid is. */
export function drawImageGrid(imageIds: string[], { columnCount, gap, padding, background }: GridLayout): string {
  const [width, height] = LESSON_IMAGE_SIZE;
  const rowCount = Math.ceil(imageIds.length / columnCount);
  const cellWidth = (width - 2 * padding - (columnCount - 1) * gap) / columnCount;
  const cellHeight = (height - 2 * padding - (rowCount - 1) * gap) / rowCount;
  const cells = imageIds.map((imageId) => {
    const imageUrl = pathToFileURL(path.join(FINAL_DIRECTORY, `${imageId}.webp`));
    return `<img src="${imageUrl}" width="${cellWidth}" height="${cellHeight}" style="object-fit:cover">`;
  });
  const grid = `display:grid;grid-template-columns:repeat(${columnCount},1fr);gap:${gap}px`;
  return `<div style="${grid};padding:${padding}px;background:${background}">${cells.join('')}</div>`;
}
