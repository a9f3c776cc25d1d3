import { createPolygonPath } from '../pathData';
import { PAPER } from './palette';
import { cutPath, type Piece } from './pieces';
import { getTextureFill } from './textures';

export function drawPieceFill({ points }: Piece, fill: string): string {
  return `<path d="${createPolygonPath(points)}" fill="${fill}"/>`;
}

export function drawPieceShadow(piece: Piece): string {
  return piece.isMark ? '' : `<g transform="translate(.5 .8)">${drawPieceFill(piece, '#1a0a1433')}</g>`;
}

export function drawPieceTexture(piece: Piece): string {
  return piece.isMark ? '' : drawPieceFill(piece, getTextureFill(piece.points.length));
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
