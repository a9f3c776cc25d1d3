import { type ImageDefinition, type ImageSize, LESSON_IMAGE_SIZE } from '../../imageDefinition';
import { defineIllustration } from '../defineIllustration';
import { drawFilledShapes } from '../filledShape';
import { drawSvg } from '../svg';
import { LEVELS } from './body';
import { drawWithCastShadow } from './castShadow';
import { drawFigure, type Figure, type FigurePlacement } from './figure';
import { createWallAndFloor, type Wall } from './walls';

const FIGURE_WIDTH = 410;
/** The height in the image of the floor between the feet and the wall, in figure units. */
const WALL_DISTANCE = 130;

/** Returns where the figure at `index` of figureCount stands in an image of the given size. */
export function getFigurePlacement(index: number, figureCount: number, [width, height]: ImageSize): FigurePlacement {
  const spacing = (width * 0.92) / figureCount;
  const scale = Math.min((height * 0.9) / LEVELS.sole, spacing / FIGURE_WIDTH);
  return {
    feet: [width / 2 + (index - (figureCount - 1) / 2) * spacing, (height + LEVELS.sole * scale) / 2],
    scale,
  };
}

export function drawFigureRow(figures: Figure[], size = LESSON_IMAGE_SIZE): string {
  return figures.map((figure, index) => drawFigure(figure, getFigurePlacement(index, figures.length, size))).join('');
}

/** Draws figures in a row before a wall. */
export function drawFashionPlate(figures: Figure[], wall: Wall, size = LESSON_IMAGE_SIZE): string {
  const {
    feet: [, feetY],
    scale,
  } = getFigurePlacement(0, figures.length, size);
  const floorY = feetY - WALL_DISTANCE * scale;
  return (
    drawFilledShapes(createWallAndFloor(wall, floorY)) + drawWithCastShadow(drawFigureRow(figures, size), feetY, floorY)
  );
}

export function defineFashionPlate(id: string, figures: Figure[], wall: Wall): ImageDefinition {
  return defineIllustration(id, () => drawSvg(drawFashionPlate(figures, wall)));
}
