import { getPointAtAngle, type Point } from '../points';
import { cutEye, cutMouth, type Expression } from './faces';
import {
  convertToMark,
  cutEllipse,
  cutLeaf,
  cutPath,
  cutStrip,
  PAPER,
  type PaperFigure,
  type Piece,
  tintPiece,
} from './pieces';

/** Pip is this fruit with a face, wings and legs. */
export function createPersimmonFigure(): PaperFigure {
  const calyx = [205, 325, 262].map((angle) =>
    cutLeaf([42, 20], 17, 9, angle, angle === 262 ? PAPER.moss : PAPER.pine),
  );
  return { anchor: [42, 84], color: PAPER.red, pieces: [cutEllipse(42, 44, 30, 27), ...calyx] };
}

/** Pip, the round red bird. Like every character, she faces right. */
export function createBird({
  hasRaisedWings = false,
  ...expression
}: Expression & { hasRaisedWings?: boolean } = {}): PaperFigure {
  const body = createPersimmonFigure();
  const legs = [35, 49].flatMap((x) => [
    cutStrip([x, 66], [x, 83], 2.4, PAPER.ink),
    cutStrip([x - 2, 83], [x + 7, 83], 2.4, PAPER.ink),
  ]);
  const isBeakOpen = expression.mood === 'surprised' || expression.mood === 'happy';
  const pieces = [
    ...legs,
    ...tintPiece(cutPath('M22 62L0 54L8 50L-1 41L20 45')),
    ...(hasRaisedWings ? tintPiece(cutLeaf([60, 38], 40, 20, -52)) : []),
    ...body.pieces,
    cutPath('M32 69Q35 53 52 53Q62 53 68 57Q60 71 43 71', PAPER.peach),
    ...tintPiece(hasRaisedWings ? cutLeaf([29, 48], 44, 22, 232) : cutLeaf([36, 48], 27, 17, 152)),
    convertToMark(cutEllipse(41, 45, 4, 3, PAPER.pink)),
    ...cutEye([46, 35], 5.6, 1, expression),
    ...cutEye([62, 33.5], 5, -1, expression),
    cutPath(isBeakOpen ? 'M54 41L79 38L63 45L75 51L56 50' : 'M54 40L79 44L56 50', PAPER.yellow),
  ];
  return { ...body, pieces };
}

function cutBearHead(expression: Expression): Piece[] {
  return [
    ...[48, 106].flatMap((x) => [cutEllipse(x, 17, 12, 12), cutEllipse(x, 17, 6, 6, PAPER.pink)]),
    cutPath('M37 50C37 22 56 12 78 12C102 12 119 24 119 50C119 70 100 79 78 79C56 79 37 70 37 50'),
    cutEllipse(86, 57, 17, 13.5, PAPER.cream),
    cutPath('M80 49Q87 45 94 49Q92 56 87 56Q82 56 80 49', PAPER.ink),
    convertToMark(cutEllipse(56, 54, 6, 4.2, '#eba08f99')),
    cutMouth([86.5, 62], 6, expression),
    ...cutEye([66, 39], 5.8, 1, expression),
    ...cutEye([101, 38], 5.5, -1, expression),
  ];
}

/** Mo, the large blue bear. `armAngles` are the back and front arms in degrees, clockwise from straight ahead. */
export function createBear({
  armAngles = [112, 68],
  ...expression
}: Expression & { armAngles?: Point } = {}): PaperFigure {
  const shoulders: Point[] = [
    [40, 94],
    [112, 94],
  ];
  const [backArm, frontArm] = shoulders.map((shoulder, index) =>
    cutStrip(shoulder, getPointAtAngle(shoulder, 48, armAngles[index]), 23),
  );
  const pieces = [
    ...tintPiece(cutPath('M82 150L116 150L113 179Q125 181 123 190L84 190')),
    ...tintPiece(frontArm),
    cutPath('M35 150L72 150L68 179Q79 181 77 190L39 190'),
    cutPath('M48 62C24 86 18 130 28 156Q40 175 76 175Q114 175 124 154C132 126 124 86 104 62'),
    convertToMark(cutEllipse(83, 134, 28, 31, '#ffffff30')),
    ...tintPiece(backArm, '#1a0a1418'),
    ...cutBearHead(expression),
    cutPath('M56 82L72 85L70 120L53 117', PAPER.cream),
    ...[102, 111].map((y) => convertToMark(cutStrip([56, y], [69, y + 2], 3, PAPER.moss))),
    cutPath('M41 68Q78 86 113 68L116 79Q78 99 38 80', PAPER.cream),
  ];
  return { anchor: [78, 190], color: PAPER.blue, pieces };
}

/** Each pose lists the two far legs, then the two near legs. */
const FOX_LEGS = {
  standing: ['M50 78L68 78L62 112', 'M78 76L95 76L86 112', 'M35 66L58 80L39 112', 'M90 70L108 74L105 112'],
  leaping: ['M44 72L62 82L20 108', 'M88 68L96 82L134 98', 'M36 62L54 82L6 96', 'M96 62L100 81L146 82'],
};

interface FoxOptions extends Expression {
  pose?: keyof typeof FOX_LEGS;
  eyeRadius?: number;
}

/** Zig, the yellow fox, who has no curves except his eyes. */
export function createFox({ pose = 'standing', eyeRadius = 5.2, ...expression }: FoxOptions = {}): PaperFigure {
  const legs = FOX_LEGS[pose].map((path, index) => cutPath(path, index < 2 ? PAPER.ink : PAPER.brown));
  const pieces = [
    cutPath('M46 62L32 30L-2 10L0 54L36 76'),
    cutPath('M-2 10L22 24L13 27L14 36L6 33L-1 41', PAPER.white),
    ...legs,
    cutPath('M33 58L96 48L109 78L72 86L38 84'),
    cutPath('M88 54L116 58L105 86', PAPER.white),
    cutPath('M81 30L82 -6L103 24'),
    cutPath('M103 24L121 -8L125 28'),
    cutPath('M86 22L86 6L96 22', PAPER.brown),
    cutPath('M110 22L119 5L121 22', PAPER.brown),
    cutPath('M82 22L124 21L131 38L154 47L112 63L72 46'),
    cutPath('M72 46L104 44L118 50L154 47L112 63', PAPER.white),
    cutPath('M146 42L158 45L150 52', PAPER.ink),
    ...cutEye([102, 34], eyeRadius, 1, expression),
    ...cutEye([120, 33], eyeRadius - 0.4, -1, expression),
  ];
  return { anchor: [74, 112], color: PAPER.ochre, pieces };
}

/** Reed, the tall white heron. Her beak follows her gaze. */
export function createHeron(expression: Expression = {}): PaperFigure {
  const { gazeAngle = 6 } = expression;
  const head: Point = [57, 23];
  const beak = [
    getPointAtAngle(head, 10, gazeAngle - 36),
    getPointAtAngle(head, 50, gazeAngle),
    getPointAtAngle(head, 10, gazeAngle + 36),
  ];
  const pieces = [
    ...[40, 52].flatMap((x) => [
      cutStrip([x, 122], [x, 209], 2.6, PAPER.ink),
      cutEllipse(x, 166, 2.6, 3.2, PAPER.ink),
      cutStrip([x - 3, 209], [x + 10, 209], 2.4, PAPER.ink),
    ]),
    ...[172, 194].map((angle) =>
      cutLeaf(getPointAtAngle(head, 7, gazeAngle - 110), 36, 6, gazeAngle + angle, PAPER.night),
    ),
    cutPath('M2 134Q20 88 52 88C62 74 44 56 47 26L63 28C58 52 82 72 72 106Q62 138 2 134'),
    cutPath('M-2 130Q22 92 52 98Q62 112 44 122L30 124L33 127L16 127L18 131', PAPER.grey),
    ...[62, 71, 80].map((y, index) => convertToMark(cutLeaf([62 + index * 3, y], 7, 2.5, 72, PAPER.night))),
    { points: beak, fill: PAPER.ochre },
    cutEllipse(...head, 13, 12),
    convertToMark(cutEllipse(58, 21, 5.6, 5.9, PAPER.sky)),
    ...cutEye([58, 21], 4.4, 1, expression),
  ];
  return { anchor: [46, 210], color: PAPER.white, pieces };
}
