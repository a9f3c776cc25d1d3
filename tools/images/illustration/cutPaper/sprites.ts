import { Box2, Vector2 } from 'three';

import type { Sprite } from '@/lib/catalogue/schemas/compositionEditorPage';

import type { ImageDefinition, Language } from '../../imageDefinition';
import { defineIllustration } from '../defineIllustration';
import { createPolygonPath } from '../pathData';
import type { Point } from '../points';
import { createBoatFigure, createHouseFigure, createKiteFigure, createUmbrellaFigure } from './belongings';
import { createBear, createBird, createFox, createHeron } from './characters';
import { drawCollage, drawPieceFill, drawPieceShadow, drawPieceTexture } from './drawing';
import {
  createBirchTrunk,
  createCloudFigure,
  createDaisyFigure,
  createDiscFigure,
  createFigure,
  createPearCore,
  createPearFigure,
  createPineTree,
  createPointedRock,
  createRoundRock,
  createRoundTree,
  createSplash,
} from './nature';
import { createSilhouette, cutCrescent, cutEllipse, cutStrip, PAPER, type PaperFigure, type Piece } from './pieces';

interface SpriteSource {
  figure: PaperFigure;
  label: Record<Language, string>;
}

function createSource(figure: PaperFigure, en: string, zh: string): SpriteSource {
  return { figure, label: { en, zh } };
}

export const SPRITE_SOURCES: Record<string, SpriteSource> = {
  bird: createSource(createBird(), 'Pip', '小柿'),
  bird_asleep: createSource(createBird({ mood: 'asleep' }), 'Pip, asleep', '睡着的小柿'),
  bird_happy: createSource(createBird({ mood: 'happy', hasRaisedWings: true }), 'Pip, delighted', '开心的小柿'),
  bird_surprised: createSource(createBird({ mood: 'surprised', hasRaisedWings: true }), 'Pip, startled', '吃惊的小柿'),
  bear: createSource(createBear(), 'Mo', '阿墨'),
  bear_asleep: createSource(createBear({ mood: 'asleep' }), 'Mo, asleep', '睡着的阿墨'),
  bear_surprised: createSource(createBear({ mood: 'surprised', armAngles: [215, -35] }), 'Mo, startled', '吃惊的阿墨'),
  fox: createSource(createFox(), 'Zig', '尖尖'),
  fox_leaping: createSource(createFox({ mood: 'happy', pose: 'leaping' }), 'Zig, leaping', '跳起来的尖尖'),
  heron: createSource(createHeron(), 'Reed', '阿芦'),
  bird_silhouette: createSource(
    createSilhouette(createBird({ hasRaisedWings: true })),
    'Pip’s silhouette',
    '小柿的剪影',
  ),
  bear_silhouette: createSource(
    createSilhouette(createBear({ armAngles: [130, -10] })),
    'Mo’s silhouette',
    '阿墨的剪影',
  ),
  fox_silhouette: createSource(createSilhouette(createFox()), 'Zig’s silhouette', '尖尖的剪影'),
  heron_silhouette: createSource(createSilhouette(createHeron()), 'Reed’s silhouette', '阿芦的剪影'),
  round_rock: createSource(createRoundRock(), 'Round rock', '圆石头'),
  pointed_rock: createSource(createPointedRock(), 'Pointed rock', '尖石头'),
  tree: createSource(createRoundTree(), 'Round tree', '圆圆的树'),
  pine: createSource(createPineTree(), 'Pine', '松树'),
  trunk: createSource(createBirchTrunk(240), 'Birch trunk', '白桦树干'),
  cloud: createSource(createCloudFigure(), 'Cloud', '云'),
  disc: createSource(createDiscFigure(), 'Sun or moon', '太阳或月亮'),
  daisy: createSource(createDaisyFigure(), 'Daisy', '雏菊'),
  pear: createSource(createPearFigure(), 'Pear', '梨'),
  pear_core: createSource(createPearCore(), 'Pear core', '梨核'),
  splash: createSource(createSplash(), 'Splash', '水花'),
  kite: createSource(createKiteFigure(), 'Kite', '风筝'),
  umbrella: createSource(createUmbrellaFigure(), 'Umbrella', '伞'),
  boat: createSource(createBoatFigure(), 'Boat', '小船'),
  house: createSource(createHouseFigure(), 'House', '房子'),
  dot: createSource(createFigure(PAPER.ink, [cutEllipse(0, 0, 15, 17)]), 'Dot', '圆点'),
  curve: createSource(createFigure(PAPER.ink, [cutCrescent(0, 0, 38, 30)]), 'Curve', '弯线'),
  dash: createSource(createFigure(PAPER.ink, [cutStrip([-24, 0], [24, 0], 10)]), 'Dash', '短线'),
};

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
