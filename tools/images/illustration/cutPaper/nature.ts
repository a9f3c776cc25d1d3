import { mapRange } from '../../mapRange';
import { createRandom } from '../../random';
import { getPointAtAngle } from '../points';
import { createPaperFigure, type PaperFigure } from './figure';
import { PAPER } from './palette';
import { convertToMark, cutCircle, cutLeaf, cutPath, cutStrip, tintPiece } from './pieces';

export function cutRoundTree(): PaperFigure {
  const random = createRandom(3);
  const leaves = mapRange(26, (index) => {
    // Steps of the golden angle, 137.5°, spread the points evenly.
    const base = getPointAtAngle([0, -118], Math.sqrt(index + 0.5) * 9.4, index * 137.5);
    return convertToMark(
      cutLeaf(base, { length: 12, width: 6, angle: random(-130, -50) }, index % 3 ? '#ffffff30' : '#10201838'),
    );
  });
  return createPaperFigure(PAPER.moss, [
    cutPath('M-44 -84C-76 -96 -68 -142 -44 -150C-38 -190 26 -194 40 -156C74 -148 76 -96 44 -84Q0 -58 -44 -84'),
    ...leaves,
    cutPath('M-9 0L-5 -72L-26 -102L-22 -104L-2 -84L2 -118L6 -118L6 -78L24 -96L27 -93L6 -64L10 0', PAPER.brown),
  ]);
}

export function cutPineTree(): PaperFigure {
  return createPaperFigure(PAPER.pine, [
    cutPath('M-5 0L-4 -30L4 -30L5 0', PAPER.brown),
    ...tintPiece(cutPath('M-42 -18L0 -96L44 -20')),
    ...tintPiece(cutPath('M-34 -56L0 -124L33 -54'), '#1a0a1414'),
    cutPath('M-23 -92L1 -154L24 -94'),
  ]);
}

export function cutBirchTrunk(length: number): PaperFigure {
  const random = createRandom(length);
  const scars = mapRange(Math.floor(length / 26), (index) => {
    const side = index % 2 ? 1 : -1;
    return convertToMark(
      cutLeaf(
        [side * 8, -16 - index * 25 + random(-6, 6)],
        { length: random(7, 13), width: 3, angle: 90 + side * 90 },
        '#26232bb0',
      ),
    );
  });
  return createPaperFigure(PAPER.white, [cutPath(`M-11 0L-8 ${-length}L8 ${-length}L11 0`), ...scars]);
}

export function cutRoundRock(): PaperFigure {
  return createPaperFigure(PAPER.violet, [
    cutPath('M-46 0C-60 -50 -34 -90 0 -90C36 -90 60 -48 46 0'),
    convertToMark(cutPath('M-38 -34Q-38 -76 -2 -80Q-28 -66 -38 -34', '#ffffff30')),
  ]);
}

export function cutPointedRock(): PaperFigure {
  return createPaperFigure(PAPER.violet, [
    cutPath('M-44 0L-52 -66L-24 -40L2 -122L22 -48L50 -84L44 0'),
    convertToMark(cutPath('M-24 -40L2 -122L-6 -18', '#ffffff30')),
  ]);
}

export function cutCloud(): PaperFigure {
  return createPaperFigure(PAPER.white, [
    cutPath('M-48 0C-58 -16 -40 -28 -28 -22C-24 -46 12 -48 18 -26C36 -36 60 -18 48 0'),
  ]);
}

/** A sun or a moon, anchored at its centre. */
export function cutDisc(): PaperFigure {
  return createPaperFigure(PAPER.yellow, [cutCircle([0, 0], 36)]);
}

export function cutDaisy(): PaperFigure {
  return createPaperFigure(PAPER.white, [
    cutStrip([0, 0], [1, -36], 2, PAPER.pine),
    cutLeaf([0, -6], { length: 18, width: 8, angle: -40 }, PAPER.pine),
    ...mapRange(7, (index) => cutLeaf([1, -38], { length: 14, width: 9, angle: index * 51.4 })),
    cutCircle([1, -38], 4, PAPER.ochre),
  ]);
}

export function cutFern(): PaperFigure {
  const leaves = mapRange(6, (index) =>
    [-150, -30].map((angle) => cutLeaf([0, -10 - index * 11], { length: 26 - index * 3, width: 9, angle })),
  );
  return createPaperFigure(PAPER.pine, [
    cutStrip([0, 0], [0, -70], 2),
    ...leaves.flat(),
    cutLeaf([0, -66], { length: 16, width: 7, angle: -90 }),
  ]);
}

export function cutBulrushes(): PaperFigure {
  const stems = [-100, -88, -77].flatMap((angle, index) => {
    const length = 66 + (index % 2) * 22;
    const head = cutStrip(
      getPointAtAngle([0, 0], length - 20, angle),
      getPointAtAngle([0, 0], length - 7, angle),
      6,
      PAPER.brown,
    );
    return [cutStrip([0, 0], getPointAtAngle([0, 0], length, angle), 1.6), head];
  });
  return createPaperFigure(PAPER.pine, [
    ...stems,
    ...[-116, -94, -62].map((angle) => cutLeaf([0, 0], { length: 56, width: 7, angle })),
  ]);
}

const PEAR_STALK = [
  cutStrip([0, -40], [2, -51], 2.2, PAPER.brown),
  cutLeaf([2, -47], { length: 17, width: 9, angle: -22 }, PAPER.pine),
];

export function cutPear(): PaperFigure {
  const freckles = mapRange(5, (index) =>
    convertToMark(cutCircle([5 + (index % 2) * 5, -8 - index * 3], 0.7, PAPER.moss)),
  );
  const flesh = cutPath('M0 0C-22 0 -21 -20 -12 -27C-8 -32 -9 -43 0 -43C9 -43 8 -32 12 -27C21 -20 22 0 0 0');
  return createPaperFigure(PAPER.lime, [...PEAR_STALK, flesh, ...freckles]);
}

export function cutPearCore(): PaperFigure {
  return createPaperFigure(PAPER.lime, [
    ...PEAR_STALK,
    cutPath('M-12 -6Q2 -18 -7 -35L7 -35Q0 -18 13 -6', PAPER.white),
    cutPath('M-14 -7L14 -7Q12 0 0 0Q-12 0 -14 -7'),
    cutPath('M-8 -34Q-7 -43 0 -43Q7 -43 8 -34'),
    convertToMark(cutLeaf([0.5, -13], { length: 7, width: 3, angle: -90 }, PAPER.ink)),
  ]);
}

export function cutSplash(): PaperFigure {
  const drops = mapRange(7, (index) => {
    const angle = -156 + index * 22;
    return [
      cutLeaf([0, 0], { length: index % 2 ? 62 : 46, width: 14, angle }),
      cutCircle(getPointAtAngle([0, 0], index % 2 ? 74 : 58, angle), 3.4),
    ];
  });
  return createPaperFigure(PAPER.white, drops.flat());
}

export function cutLooseLeaf(): PaperFigure {
  return createPaperFigure(PAPER.terracotta, [
    cutLeaf([-22, 0], { length: 48, width: 26, angle: 0 }),
    convertToMark(cutStrip([-28, 0], [14, 0], 1.4, PAPER.ink)),
  ]);
}
