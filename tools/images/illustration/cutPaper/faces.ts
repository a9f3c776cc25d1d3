import { getPointAtAngle, type Point } from '../points';
import { PAPER } from './palette';
import { convertToMark, cutCircle, cutCrescent, cutEllipse, cutStrip, type Piece } from './pieces';

export type Mood = 'calm' | 'happy' | 'asleep' | 'worried' | 'stern' | 'surprised';

export interface Expression {
  mood?: Mood;
  /** The direction of the pupils in degrees, clockwise from straight ahead. */
  gazeAngle?: number;
}

/** How far the inner end of a brow drops, in eye radii. Moods that are not listed have no brows. */
const BROW_SLOPES: Partial<Record<Mood, number>> = { worried: -0.38, stern: 0.42 };

/** `inwardSign` is 1 if the nose is to the right of the eye and -1 if it is to the left. */
export function cutEye([x, y]: Point, radius: number, inwardSign: number, expression: Expression): Piece[] {
  const { mood = 'calm', gazeAngle = 0 } = expression;
  const cutEyelid = (tipY: number, depth: number): Piece =>
    convertToMark(cutCrescent([x, tipY], { radius: radius * 1.15, depth }, PAPER.ink));
  if (mood === 'happy') return [cutEyelid(y + radius * 0.4, -radius * 1.3)];
  if (mood === 'asleep') return [cutEyelid(y, radius * 0.8)];

  const [whiteRadius, pupilRadius] = mood === 'surprised' ? [radius * 1.25, radius * 0.42] : [radius, radius * 0.58];
  const pieces = [
    cutEllipse([x, y], [whiteRadius, whiteRadius * 1.08], PAPER.white),
    cutCircle(getPointAtAngle([x, y], radius * 0.4, gazeAngle), pupilRadius, PAPER.ink),
  ];
  const slope = BROW_SLOPES[mood];
  if (slope) {
    const [browY, drop] = [y - radius * 1.6, slope * radius * inwardSign];
    pieces.push(cutStrip([x - radius, browY - drop], [x + radius, browY + drop], radius * 0.42, PAPER.ink));
  }
  return pieces.map(convertToMark);
}

/** The curve of the mouth, in mouth radii. */
const MOUTH_DEPTHS = { calm: 0.15, happy: 1, asleep: 0.4, worried: -0.4, stern: -0.4 };

export function cutMouth([x, y]: Point, radius: number, { mood = 'calm' }: Expression): Piece {
  if (mood === 'surprised') return convertToMark(cutEllipse([x, y + 1], [radius * 0.5, radius * 0.65], PAPER.ink));
  const depth = MOUTH_DEPTHS[mood] * radius;
  return convertToMark(cutCrescent([x, y - depth * 0.5], { radius, depth }, PAPER.ink));
}
