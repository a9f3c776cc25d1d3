import { Box2, Vector2 } from 'three';

import type { Sprite } from '@/lib/catalogue/schemas/compositionEditorPage';

import type { ImageDefinition } from '../../imageDefinition';
import { defineIllustration } from '../defineIllustration';
import { createPolygonPath } from '../pathData';
import type { Point } from '../points';
import { drawCollage } from './defineCollage';
import { drawPieceFill, drawPieceShadow, drawPieceTexture } from './drawPieces';
import type { PaperFigure } from './figure';
import type { Piece } from './pieces';
import type { SpriteSource } from './spriteSources';

/** Leaves room for the shadows of the pieces. */
const PADDING = 2;
const MIN_OVERLAY_LENGTH = 380;

/** Moves the pieces of figure so that their padded bounding box starts at the origin. */
function normalizeFigure(figure: PaperFigure): { width: number; height: number; pieces: Piece[] } {
  const points = figure.pieces.flatMap((piece) => piece.points.map((point) => new Vector2(...point)));
  const { min, max } = new Box2().setFromPoints(points).expandByScalar(PADDING);
  const pieces = figure.pieces.map((piece) => ({
    ...piece,
    points: piece.points.map(([x, y]): Point => [x - min.x, y - min.y]),
  }));
  return { width: Math.ceil(max.x - min.x), height: Math.ceil(max.y - min.y), pieces };
}

function getOverlayId(name: string): string {
  return `visual_story_sprite_${name}`;
}

/** A silhouette is all flat colour, so its shapes need no image above them. */
export function needsOverlay({ figure }: SpriteSource): boolean {
  return figure.pieces.some(({ isMark }) => !isMark);
}

/** Paints piece over lowerLayers. A piece without a fill cuts a hole, through which the sprite's colour shows. */
function addOverlayPiece(lowerLayers: string, piece: Piece, index: number): string {
  const shadowedLayers = lowerLayers + drawPieceShadow(piece);
  if (piece.fill) return shadowedLayers + drawPieceFill(piece, piece.fill) + drawPieceTexture(piece);
  const mask = `<mask id="hole${index}"><rect width="100%" height="100%" fill="#fff"/>${drawPieceFill(piece, '#000')}</mask>`;
  return `${mask}<g mask="url(#hole${index})">${shadowedLayers}</g>${drawPieceTexture(piece)}`;
}

/** Defines the transparent image that holds a sprite's texture and fixed colours. */
export function defineSpriteOverlay(name: string, { figure }: SpriteSource): ImageDefinition {
  const { width, height, pieces } = normalizeFigure(figure);
  const pixelsPerUnit = Math.ceil(MIN_OVERLAY_LENGTH / Math.max(width, height));
  return defineIllustration(
    getOverlayId(name),
    () => drawCollage([pieces.reduce(addOverlayPiece, '')], [width, height]),
    {
      size: [width * pixelsPerUnit, height * pixelsPerUnit],
      transparent: true,
    },
  );
}

/** Returns the content of a sprite file. Its shapes are the pieces that the learner can recolour. */
export function createSpriteFile(name: string, source: SpriteSource): Sprite {
  const { width, height, pieces } = normalizeFigure(source.figure);
  return {
    width,
    height,
    label: source.label,
    shapes: pieces.filter(({ fill }) => !fill).map(({ points }) => ({ path: createPolygonPath(points), opacity: 1 })),
    defaultColor: source.figure.color,
    imageId: needsOverlay(source) ? getOverlayId(name) : undefined,
  };
}
