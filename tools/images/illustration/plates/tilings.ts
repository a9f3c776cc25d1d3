import { mapRange } from '../../mapRange';
import { createRandom, pickItem } from '../../random';
import { type FilledShape, fillPath } from '../filledShape';
import { createEllipsePath, createPolygonPath, createRectanglePath, formatPoint } from '../pathData';
import type { Point } from '../points';
import { fillPlate, PLATE_WIDTH } from './definePlate';

const COLUMN_COUNT = 4;
const ROW_COUNT = 5;
const CELL_SIZE = PLATE_WIDTH / COLUMN_COUNT;

interface Cell {
  column: number;
  row: number;
  center: Point;
  /** Clockwise from the top left. */
  corners: Point[];
}

const CELLS = mapRange(COLUMN_COUNT * ROW_COUNT, (index): Cell => {
  const [column, row] = [index % COLUMN_COUNT, Math.floor(index / COLUMN_COUNT)];
  const [left, top, right, bottom] = [column, row, column + 1, row + 1].map((line) => line * CELL_SIZE);
  return {
    column,
    row,
    center: [(left + right) / 2, (top + bottom) / 2],
    corners: [
      [left, top],
      [right, top],
      [right, bottom],
      [left, bottom],
    ],
  };
});

function rotateCorners({ corners }: Cell, turnCount: number): Point[] {
  return [...corners.slice(turnCount), ...corners.slice(0, turnCount)];
}

export function createQuarterCircles(colors: string[]): FilledShape[] {
  const random = createRandom(11);
  return CELLS.flatMap((cell) => {
    const [center, start, , end] = rotateCorners(cell, Math.floor(random(0, 4))).map(formatPoint);
    const background = colors[(cell.column + cell.row * 2) % colors.length];
    const foreground = pickItem(
      random,
      colors.filter((color) => color !== background),
    );
    return [
      fillPath(createPolygonPath(cell.corners), background),
      fillPath(`M${center}L${start}A${CELL_SIZE} ${CELL_SIZE} 0 0 1 ${end}Z`, foreground),
    ];
  });
}

export function createTriangles([background, ...colors]: string[]): FilledShape[] {
  const random = createRandom(5);
  const triangles = CELLS.map((cell) => {
    const corners = rotateCorners(cell, Math.floor(random(0, 4))).slice(1);
    return fillPath(createPolygonPath(corners), colors[(cell.column + cell.row * 2) % colors.length]);
  });
  return [fillPlate(background), ...triangles];
}

export function createStaggeredDots(background: string, dotColor: string): FilledShape[] {
  const dots = CELLS.filter(({ column, row }) => (column + row) % 2 === 1).map(({ center }) =>
    createEllipsePath(...center, 112),
  );
  return [fillPlate(background), fillPath(dots, dotColor)];
}

/** Overlapping circles: the coin pattern (钱纹) of China and the shippō of Japan. */
export function createCoinPattern(background: string, lineColor: string): FilledShape[] {
  const radius = CELL_SIZE / 2;
  const coins = CELLS.flatMap(({ center: [x, y] }) => {
    const tips: Point[] = [
      [x + radius, y],
      [x, y + radius],
      [x - radius, y],
      [x, y - radius],
    ];
    const starArcs = tips.map((tip) => `A${radius * 1.5} ${radius * 1.5} 0 0 0 ${formatPoint(tip)}`);
    return [
      fillPath(createEllipsePath(x, y, radius), lineColor),
      fillPath(`M${x} ${y - radius}${starArcs.join('')}Z`, background),
      fillPath(createEllipsePath(x, y, 15), lineColor),
    ];
  });
  return [fillPlate(background), ...coins];
}

/** Columns of unequal rectangles, after Korean jogakbo wrapping cloths. */
export function createPatchwork(colors: string[]): FilledShape[] {
  const random = createRandom(8);
  return [0, 310, 480, 850].flatMap((left, column) =>
    mapRange(4, (row) => {
      const top = row === 0 ? 0 : Math.round(row * 340 + random(-130, 130));
      return fillPath(createRectanglePath(left, top, 400, 700), colors[(column * 3 + row) % colors.length]);
    }),
  );
}
