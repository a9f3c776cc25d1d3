import type { Point } from '../points';
import { drawPieces } from './drawPieces';
import { PAPER } from './palette';
import type { Piece } from './pieces';

export interface PaperFigure {
  /** The point that placeFigure positions. For a standing figure, it is between the feet. */
  anchor: Point;
  color: string;
  /** In paint order. */
  pieces: Piece[];
}

/** Creates a figure whose anchor is the origin of its pieces. */
export function createPaperFigure(color: string, pieces: Piece[]): PaperFigure {
  return { anchor: [0, 0], color, pieces };
}

export function createSilhouette({ anchor, pieces }: PaperFigure, color: string = PAPER.ink): PaperFigure {
  return {
    anchor,
    color,
    pieces: pieces.filter(({ isMark }) => !isMark).map(({ points }) => ({ points, isMark: true })),
  };
}

interface Placement {
  /** The position of the figure's anchor, in collage units. */
  x: number;
  y: number;
  scale?: number;
  /** Clockwise around the anchor, in degrees. */
  rotation?: number;
  isFlipped?: boolean;
  color?: string;
}

export function placeFigure(figure: PaperFigure, placement: Placement): string {
  const { x, y, scale = 1, rotation = 0, isFlipped = false, color = figure.color } = placement;
  const [anchorX, anchorY] = figure.anchor;
  const transform = `translate(${x} ${y}) rotate(${rotation}) scale(${isFlipped ? -scale : scale} ${scale})`;
  return `<g transform="${transform} translate(${-anchorX} ${-anchorY})">${drawPieces(figure.pieces, color)}</g>`;
}
