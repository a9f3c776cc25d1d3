import type { ImageDefinition, ImageSize } from '../../imageDefinition';
import { mapRange } from '../../mapRange';
import { createRandom } from '../../random';
import { defineIllustration } from '../defineIllustration';
import { createPolygonPath } from '../pathData';
import { drawSvg } from '../svg';
import { cutPath, PAPER, type PaperFigure, type Piece } from './pieces';

const TEXTURE_COUNT = 4;
const TILE_SIZE = 190;

/** Returns SVG patterns of dry brush strokes and flecks, each at a different angle. */
function drawTexturePatterns(): string {
  const random = createRandom(12);
  const strokes = mapRange(46, (index) => {
    const [x, y, bend] = [random(0, TILE_SIZE), random(0, TILE_SIZE), random(-7, 7)];
    const bristles = mapRange(8, (bristleIndex) => {
      const length = random(24, 80);
      const path = `M${x + random(0, 16)} ${y + 8 + bristleIndex * 1.5}q${length / 2} ${bend} ${length} 0`;
      return `<path d="${path}" stroke-width="${random(0.5, 2.6)}" stroke-opacity="${random(0.012, index % 2 ? 0.085 : 0.034)}"/>`;
    });
    return `<g fill="none" stroke-linecap="round" stroke="${index % 2 ? '#fff6e0' : '#5a3008'}">${bristles.join('')}</g>`;
  });
  const flecks = mapRange(260, () => {
    const center = `cx="${random(0, TILE_SIZE)}" cy="${random(0, TILE_SIZE)}"`;
    return `<ellipse ${center} rx="${random(0.2, 1.1)}" ry=".3" fill="#fff6e0" fill-opacity="${random(0.08, 0.3)}"/>`;
  });
  const copies = [0, -TILE_SIZE].flatMap((x) => [0, -TILE_SIZE].map((y) => `<use href="#tile" x="${x}" y="${y}"/>`));
  const patterns = mapRange(TEXTURE_COUNT, (index) => {
    const bounds = `width="${TILE_SIZE}" height="${TILE_SIZE}" patternUnits="userSpaceOnUse"`;
    return `<pattern id="texture${index}" ${bounds} patternTransform="rotate(${index * 37 - 8})">${copies.join('')}</pattern>`;
  });
  return `<defs><g id="tile">${strokes.join('')}${flecks.join('')}</g>${patterns.join('')}</defs>`;
}

/** Wraps layers in an <svg> that defines the paper textures. */
export function drawCollage(layers: string[], size: ImageSize): string {
  return drawSvg([drawTexturePatterns(), ...layers], size);
}

export function drawPieceFill({ points }: Piece, fill: string): string {
  return `<path d="${createPolygonPath(points)}" fill="${fill}"/>`;
}

export function drawPieceShadow(piece: Piece): string {
  return piece.isMark ? '' : `<g transform="translate(.5 .8)">${drawPieceFill(piece, '#1a0a1433')}</g>`;
}

export function drawPieceTexture(piece: Piece): string {
  return piece.isMark ? '' : drawPieceFill(piece, `url(#texture${piece.points.length % TEXTURE_COUNT})`);
}

/** Draws pieces as one layer that casts a soft shadow. Pieces without a fill take `color`. */
export function drawPieces(pieces: Piece[], color: string = PAPER.ink): string {
  const paths = pieces.map(
    (piece) => drawPieceShadow(piece) + drawPieceFill(piece, piece.fill ?? color) + drawPieceTexture(piece),
  );
  const filter = pieces.every(({ isMark }) => isMark) ? 'none' : 'drop-shadow(.6px .8px 1.1px #1a0a1450)';
  return `<g style="filter:${filter}">${paths.join('')}</g>`;
}

export function drawCutPath(pathData: string, color: string): string {
  return drawPieces([cutPath(pathData)], color);
}

export interface Placement {
  /** Clockwise around the anchor, in degrees. */
  rotation?: number;
  isFlipped?: boolean;
  color?: string;
}

export function placeFigure(figure: PaperFigure, x: number, y: number, scale = 1, placement: Placement = {}): string {
  const { rotation = 0, isFlipped = false, color = figure.color } = placement;
  const [anchorX, anchorY] = figure.anchor;
  const transform = `translate(${x} ${y}) rotate(${rotation}) scale(${isFlipped ? -scale : scale} ${scale})`;
  return `<g transform="${transform} translate(${-anchorX} ${-anchorY})">${drawPieces(figure.pieces, color)}</g>`;
}

export function drawThread(pathData: string, color: string = PAPER.ink, width = 0.9): string {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round"/>`;
}

/** Defines a lesson image whose layers are drawn in a scene of 360 × 450 units. */
export function defineCollage(id: string, drawLayers: () => string[]): ImageDefinition {
  return defineIllustration(id, () => drawCollage(drawLayers(), [360, 450]));
}
