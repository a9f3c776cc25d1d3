import { mapRange } from '../../mapRange';
import type { Point } from '../points';
import { createPaperFigure, type PaperFigure } from './figure';
import { PAPER } from './palette';
import { convertToMark, cutCircle, cutCrescent, cutEllipse, cutLeaf, cutPath, cutStrip } from './pieces';

/** Anchored where the spars cross. */
export function cutKite(): PaperFigure {
  const knots: Point[] = [
    [-3, 48],
    [-3, 62],
    [3, 75],
  ];
  return createPaperFigure(PAPER.red, [
    convertToMark(cutPath('M0 34Q-10 60 7 82Q-8 60 1.5 34', PAPER.ink)),
    ...knots.flatMap((knot) => [-10, 170].map((angle) => cutLeaf(knot, { length: 8, width: 6, angle }))),
    cutPath('M0 -26L24 0L0 38L-24 0'),
    ...['M0 -26L24 0L0 0', 'M0 38L-24 0L0 0'].map((path) => convertToMark(cutPath(path, '#ffffff38'))),
  ]);
}

/** Anchored at the handle. */
export function cutUmbrella(): PaperFigure {
  return createPaperFigure(PAPER.red, [
    cutStrip([0, -2], [0, -92], 2.4, PAPER.ink),
    cutCrescent([-5, -3], { radius: 6.2, depth: 8 }, PAPER.ink),
    cutPath('M-50 -48C-46 -98 46 -98 50 -48Q34 -60 17 -48Q0 -60 -17 -48Q-34 -60 -50 -48'),
    convertToMark(cutPath('M0 -85Q-16 -72 -17 -48Q0 -60 17 -48Q16 -72 0 -85', '#ffffff38')),
  ]);
}

export function cutBoat(): PaperFigure {
  return createPaperFigure(PAPER.terracotta, [
    cutPath('M-84 -40Q0 -28 88 -44Q76 -4 52 0L-56 0Q-78 -8 -84 -40'),
    cutPath('M-86 -42Q0 -30 90 -46L87 -38Q0 -22 -84 -34', PAPER.cream),
    convertToMark(cutPath('M-72 -18Q0 -10 74 -20Q0 -7 -72 -18', '#1a0a1450')),
  ]);
}

/** The roof and the door take the figure's colour. */
export function cutHouse(): PaperFigure {
  return createPaperFigure(PAPER.terracotta, [
    cutPath('M18 -84L18 -112L30 -112L30 -78', PAPER.brown),
    cutPath('M-40 0L-39 -70L39 -70L41 0', PAPER.white),
    cutPath('M-50 -64L0 -114L51 -64'),
    cutPath('M-11 0L-11 -20Q0 -38 11 -20L11 0'),
    ...[-21, 21].map((x) => cutEllipse([x, -46], [7, 8], PAPER.night)),
  ]);
}

export function cutBowl(): PaperFigure {
  const dots = mapRange(5, (index) => convertToMark(cutCircle([index * 9 - 18, -17], 2, '#ffffffb0')));
  return createPaperFigure(PAPER.terracotta, [
    cutPath('M-29 -24L29 -24Q27 -7 12 -3L12 0L-12 0L-12 -3Q-27 -7 -29 -24'),
    ...dots,
  ]);
}

export function cutLog(): PaperFigure {
  const bark = mapRange(6, (index) =>
    convertToMark(
      cutLeaf([index * 44 - 140, -10 - (index % 3) * 7], { length: 56, width: 2.4, angle: 0 }, '#1a0a1450'),
    ),
  );
  return createPaperFigure(PAPER.brown, [
    cutPath('M-150 0Q-162 -17 -150 -34L150 -34L150 0'),
    ...bark,
    cutEllipse([150, -17], [11, 17], PAPER.sand),
    convertToMark(cutEllipse([150, -17], [5, 9], '#7a523860')),
  ]);
}
