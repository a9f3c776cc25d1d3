import { type ImageDefinition, type ImageSize, LESSON_IMAGE_SIZE } from '../../imageDefinition';
import { defineIllustration } from '../defineIllustration';
import { drawFilledShapes, tintPath } from '../filledShape';
import { createEllipsePath } from '../pathData';
import type { Point } from '../points';
import { drawSvg } from '../svg';
import { LEVELS } from './body';
import { drawFigure, type Figure } from './figure';
import { createWallAndFloor, type Wall } from './walls';

const FIGURE_WIDTH = 410;

/** Returns where the figure at `index` of figureCount stands in an image of the given size. */
export function getFigurePlacement(
  index: number,
  figureCount: number,
  [width, height]: ImageSize,
): { feet: Point; scale: number } {
  const spacing = (width * 0.92) / figureCount;
  const scale = Math.min((height * 0.9) / LEVELS.sole, spacing / FIGURE_WIDTH);
  return {
    feet: [width / 2 + (index - (figureCount - 1) / 2) * spacing - 14 * scale, (height + LEVELS.sole * scale) / 2],
    scale,
  };
}

/** Draws figures in a row before a wall. */
export function drawFashionPlate(figures: Figure[], wall: Wall, size = LESSON_IMAGE_SIZE): string {
  const placements = figures.map((_, index) => getFigurePlacement(index, figures.length, size));
  const { feet, scale } = placements[0];
  const floorY = feet[1] - 130 * scale;
  const background = drawFilledShapes([
    ...createWallAndFloor(wall, floorY),
    tintPath(
      placements.map(({ feet: [x, y] }) => createEllipsePath(x + 24 * scale, y - 12 * scale, 185 * scale, 22 * scale)),
      '#24162b',
      0.13,
    ),
  ]);
  return background + figures.map((figure, index) => drawFigure(figure, placements[index].feet, scale)).join('');
}

export function defineFashionPlate(id: string, figures: Figure[], wall: Wall): ImageDefinition {
  return defineIllustration(id, () => drawSvg(drawFashionPlate(figures, wall)));
}
