import { getPointAtAngle, type Point } from '../points';
import { cutEye, cutMouth, type Expression } from './faces';
import type { PaperFigure } from './figure';
import { PAPER } from './palette';
import { convertToMark, cutCircle, cutEllipse, cutLeaf, cutPath, cutStrip, type Piece, tintPiece } from './pieces';

/** Pip is this fruit with a face, wings and legs. */
export function cutPersimmon(): PaperFigure {
  const calyx = [205, 325, 262].map((angle) =>
    cutLeaf([42, 20], { length: 17, width: 9, angle }, angle === 262 ? PAPER.moss : PAPER.pine),
  );
  return { anchor: [42, 84], color: PAPER.red, pieces: [cutEllipse([42, 44], [30, 27]), ...calyx] };
}

interface BirdOptions extends Expression {
  hasRaisedWings?: boolean;
}

/** Pip, the round red bird. Like every character, she faces right. */
export function cutBird({ hasRaisedWings = false, ...expression }: BirdOptions = {}): PaperFigure {
  const body = cutPersimmon();
  const legs = [35, 49].flatMap((x) => [
    cutStrip([x, 66], [x, 83], 2.4, PAPER.ink),
    cutStrip([x - 2, 83], [x + 7, 83], 2.4, PAPER.ink),
  ]);
  const isBeakOpen = expression.mood === 'surprised' || expression.mood === 'happy';
  const tail = tintPiece(cutPath('M22 62L0 54L8 50L-1 41L20 45'));
  const farWing = hasRaisedWings ? tintPiece(cutLeaf([60, 38], { length: 40, width: 20, angle: -52 })) : [];
  const breast = cutPath('M32 69Q35 53 52 53Q62 53 68 57Q60 71 43 71', PAPER.peach);
  const nearWing = tintPiece(
    hasRaisedWings
      ? cutLeaf([29, 48], { length: 44, width: 22, angle: 232 })
      : cutLeaf([36, 48], { length: 27, width: 17, angle: 152 }),
  );
  const cheek = convertToMark(cutEllipse([41, 45], [4, 3], PAPER.pink));
  const beak = cutPath(isBeakOpen ? 'M54 41L79 38L63 45L75 51L56 50' : 'M54 40L79 44L56 50', PAPER.yellow);
  const pieces = [
    ...legs,
    ...tail,
    ...farWing,
    ...body.pieces,
    breast,
    ...nearWing,
    cheek,
    ...cutEye([46, 35], 5.6, 1, expression),
    ...cutEye([62, 33.5], 5, -1, expression),
    beak,
  ];
  return { ...body, pieces };
}

function cutBearHead(expression: Expression): Piece[] {
  const ears = [48, 106].flatMap((x) => [cutCircle([x, 17], 12), cutCircle([x, 17], 6, PAPER.pink)]);
  const head = cutPath('M37 50C37 22 56 12 78 12C102 12 119 24 119 50C119 70 100 79 78 79C56 79 37 70 37 50');
  const muzzle = cutEllipse([86, 57], [17, 13.5], PAPER.cream);
  const nose = cutPath('M80 49Q87 45 94 49Q92 56 87 56Q82 56 80 49', PAPER.ink);
  const cheek = convertToMark(cutEllipse([56, 54], [6, 4.2], '#eba08f99'));
  return [
    ...ears,
    head,
    muzzle,
    nose,
    cheek,
    cutMouth([86.5, 62], 6, expression),
    ...cutEye([66, 39], 5.8, 1, expression),
    ...cutEye([101, 38], 5.5, -1, expression),
  ];
}

function cutBearScarf(): Piece[] {
  return [
    cutPath('M56 82L72 85L70 120L53 117', PAPER.cream),
    ...[102, 111].map((y) => convertToMark(cutStrip([56, y], [69, y + 2], 3, PAPER.moss))),
    cutPath('M41 68Q78 86 113 68L116 79Q78 99 38 80', PAPER.cream),
  ];
}

interface BearOptions extends Expression {
  /** In degrees, clockwise from straight ahead. */
  armAngles?: [back: number, front: number];
}

/** Mo, the large blue bear. */
export function cutBear({ armAngles = [112, 68], ...expression }: BearOptions = {}): PaperFigure {
  const shoulders: Point[] = [
    [40, 94],
    [112, 94],
  ];
  const [backArm, frontArm] = shoulders.map((shoulder, index) =>
    cutStrip(shoulder, getPointAtAngle(shoulder, 48, armAngles[index]), 23),
  );
  const frontLeg = tintPiece(cutPath('M82 150L116 150L113 179Q125 181 123 190L84 190'));
  const backLeg = cutPath('M35 150L72 150L68 179Q79 181 77 190L39 190');
  const torso = cutPath('M48 62C24 86 18 130 28 156Q40 175 76 175Q114 175 124 154C132 126 124 86 104 62');
  const belly = convertToMark(cutEllipse([83, 134], [28, 31], '#ffffff30'));
  const pieces = [
    ...frontLeg,
    ...tintPiece(frontArm),
    backLeg,
    torso,
    belly,
    ...tintPiece(backArm, '#1a0a1418'),
    ...cutBearHead(expression),
    ...cutBearScarf(),
  ];
  return { anchor: [78, 190], color: PAPER.blue, pieces };
}

/** Each pose lists the two far legs, then the two near legs. */
const FOX_LEGS = {
  standing: ['M50 78L68 78L62 112', 'M78 76L95 76L86 112', 'M35 66L58 80L39 112', 'M90 70L108 74L105 112'],
  leaping: ['M44 72L62 82L20 108', 'M88 68L96 82L134 98', 'M36 62L54 82L6 96', 'M96 62L100 81L146 82'],
};

function cutFoxEars(): Piece[] {
  return [
    cutPath('M81 30L82 -6L103 24'),
    cutPath('M103 24L121 -8L125 28'),
    cutPath('M86 22L86 6L96 22', PAPER.brown),
    cutPath('M110 22L119 5L121 22', PAPER.brown),
  ];
}

interface FoxOptions extends Expression {
  pose?: keyof typeof FOX_LEGS;
  eyeRadius?: number;
}

/** Zig, the yellow fox, who has no curves except his eyes. */
export function cutFox({ pose = 'standing', eyeRadius = 5.2, ...expression }: FoxOptions = {}): PaperFigure {
  const legs = FOX_LEGS[pose].map((path, index) => cutPath(path, index < 2 ? PAPER.ink : PAPER.brown));
  const tail = cutPath('M46 62L32 30L-2 10L0 54L36 76');
  const tailTip = cutPath('M-2 10L22 24L13 27L14 36L6 33L-1 41', PAPER.white);
  const torso = cutPath('M33 58L96 48L109 78L72 86L38 84');
  const chest = cutPath('M88 54L116 58L105 86', PAPER.white);
  const head = cutPath('M82 22L124 21L131 38L154 47L112 63L72 46');
  const muzzle = cutPath('M72 46L104 44L118 50L154 47L112 63', PAPER.white);
  const nose = cutPath('M146 42L158 45L150 52', PAPER.ink);
  const pieces = [
    tail,
    tailTip,
    ...legs,
    torso,
    chest,
    ...cutFoxEars(),
    head,
    muzzle,
    nose,
    ...cutEye([102, 34], eyeRadius, 1, expression),
    ...cutEye([120, 33], eyeRadius - 0.4, -1, expression),
  ];
  return { anchor: [74, 112], color: PAPER.ochre, pieces };
}

/** Reed, the tall white heron. Her beak follows her gaze. */
export function cutHeron(expression: Expression = {}): PaperFigure {
  const { gazeAngle = 6 } = expression;
  const head: Point = [57, 23];
  const beak = [
    getPointAtAngle(head, 10, gazeAngle - 36),
    getPointAtAngle(head, 50, gazeAngle),
    getPointAtAngle(head, 10, gazeAngle + 36),
  ];
  const legs = [40, 52].flatMap((x) => [
    cutStrip([x, 122], [x, 209], 2.6, PAPER.ink),
    cutEllipse([x, 166], [2.6, 3.2], PAPER.ink),
    cutStrip([x - 3, 209], [x + 10, 209], 2.4, PAPER.ink),
  ]);
  const crest = [172, 194].map((angle) =>
    cutLeaf(getPointAtAngle(head, 7, gazeAngle - 110), { length: 36, width: 6, angle: gazeAngle + angle }, PAPER.night),
  );
  const torso = cutPath('M2 134Q20 88 52 88C62 74 44 56 47 26L63 28C58 52 82 72 72 106Q62 138 2 134');
  const wing = cutPath('M-2 130Q22 92 52 98Q62 112 44 122L30 124L33 127L16 127L18 131', PAPER.grey);
  const neckMarks = [62, 71, 80].map((y, index) =>
    convertToMark(cutLeaf([62 + index * 3, y], { length: 7, width: 2.5, angle: 72 }, PAPER.night)),
  );
  const eyeRing = convertToMark(cutEllipse([58, 21], [5.6, 5.9], PAPER.sky));
  const pieces = [
    ...legs,
    ...crest,
    torso,
    wing,
    ...neckMarks,
    { points: beak, fill: PAPER.ochre },
    cutEllipse(head, [13, 12]),
    eyeRing,
    ...cutEye([58, 21], 4.4, 1, expression),
  ];
  return { anchor: [46, 210], color: PAPER.white, pieces };
}
