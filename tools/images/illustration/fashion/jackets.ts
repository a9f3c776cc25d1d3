import { mapRange } from '../../mapRange';
import { shiftLightness } from '../oklch';
import { parsePoints, type Point } from '../points';
import type { Body } from './body';
import { type Fabric, getGroundColor } from './fabric';
import { COAT_HEM_Y, createJacket, type JacketCut } from './jacketShell';
import { createPanelPair, createStraightOutline, type Curve, type Garment, mirrorCurves, type Panel } from './panel';
import { createPatchPocket } from './trims';

function createButtonStand(fabric: Fabric, { gap, hemY }: JacketCut, topY: number, buttonCount: number): Panel {
  const spacing = Math.min(82, (hemY - topY - 36) / (buttonCount - 1));
  const buttons = mapRange(buttonCount, (index, fraction): Point => [
    -gap * (1 + fraction * 0.2) - 15,
    topY + index * spacing,
  ]);
  // An outline of one point has no area, so only the buttons are drawn.
  return { fabric, outline: [[buttons[0]]], buttons };
}

function createNotchedLapels({ neck }: Body, fabric: Fabric, gap: number): Panel[] {
  const x = neck + gap * 0.3;
  return [
    ...createPanelPair({
      fabric,
      outline: createStraightOutline([
        [neck + 3, 154],
        [neck + 22, 170],
        [x + 44, 218],
        [x + 20, 232],
        [x - 5, 214],
      ]),
    }),
    ...createPanelPair({
      fabric,
      outline: [
        [[x - 5, 212]],
        [[x + 21, 231]],
        [
          [x + 48, 238],
          [x * 0.5 + gap * 0.5 + 31, 320],
          [gap - 1, 402],
        ],
      ],
    }),
  ];
}

function createTieBelt({ waist }: Body, fabric: Fabric): Panel[] {
  const band = mirrorCurves([
    [
      [0, 424],
      [waist + 7, 420],
    ],
    [
      [waist + 9, 448],
      [0, 453],
    ],
  ]);
  const longTail = ['14,440 0,520 -4,610', '20,622 24,520 30,440'].map(parsePoints);
  const shortTail = ['22,440 42,500 50,572', '73,560 62,494 38,436'].map(parsePoints);
  const knot = ['10,420 26,416 40,422', '42,452 26,459 10,454'].map(parsePoints);
  return [band, longTail, shortTail, knot].map((outline) => ({
    fabric: shiftLightness(getGroundColor(fabric), -0.08),
    outline,
  }));
}

interface TailoredCoatCut extends JacketCut {
  hasPocketFlaps?: boolean;
}

/** A blazer or, with a low hem, an overcoat. */
export function createTailoredCoat(fabric: Fabric, { hasPocketFlaps = true, ...cut }: TailoredCoatCut): Garment {
  return createJacket(fabric, cut, 400, (body) => {
    const right = Math.max(body.hip, body.chest) + 4;
    const left = Math.max(right - 62, cut.gap + 30);
    const flaps = createPanelPair({
      fabric,
      outline: createStraightOutline([
        [left, 528],
        [right, 532],
        [right + 1, 554],
        [left, 551],
      ]),
    });
    const fastening = cut.isBelted
      ? createTieBelt(body, fabric)
      : [createButtonStand(fabric, cut, 416, cut.hemY > COAT_HEM_Y ? 3 : 2)];
    return [
      ...(hasPocketFlaps && right - left > 30 ? flaps : []),
      ...createNotchedLapels(body, fabric, cut.gap),
      ...fastening,
    ];
  });
}

/** A work jacket with a pointed collar and patch pockets. */
export function createChoreJacket(fabric: Fabric, cut: JacketCut): Garment {
  const { gap, hemY } = cut;
  return createJacket(fabric, cut, 212, ({ neck, chest }) => {
    const pocketX = (chest + gap) / 2 + 12;
    const pocketWidth = Math.min(64, chest - gap - 12);
    return [
      ...createPanelPair(createPatchPocket(fabric, [pocketX - 4, 282], pocketWidth * 0.8)),
      ...(hemY > 520
        ? createPanelPair(createPatchPocket(fabric, [pocketX + 12, Math.min(hemY - 105, 530)], pocketWidth))
        : []),
      ...createPanelPair({
        fabric,
        outline: [
          [
            [neck + 3, 153],
            [(neck + gap) / 2 + 5, 188],
            [gap, 214],
          ],
          [
            [gap * 0.6 + 46, 246],
            [neck + 36, 204],
            [neck + 22, 168],
          ],
        ],
      }),
      createButtonStand(fabric, cut, 258, hemY > 520 ? 5 : 4),
    ];
  });
}

function createKnotFastening(fabric: Fabric, centerY: number): Panel {
  const rightHalf = ['0,-7 5,-6 8,-3', '32,-4 36,0 32,4', '8,3 5,6 0,7'].map(parsePoints);
  return { fabric, outline: mirrorCurves(rightHalf.map((curve) => curve.map(([x, y]) => [x, centerY + y]))) };
}

/** A Chinese jacket with a stand collar and knotted fastenings (盘扣). */
export function createKnotButtonJacket(fabric: Fabric, knotColor: string): Garment {
  return createJacket(fabric, { hemY: 600, gap: 0, flare: 4 }, 194, ({ neck, chest }) => {
    const throat: Point = [1, 197];
    const collarTop: Curve = [[neck + 4, 146], [neck * 0.4, 166], throat];
    const collarSeam: Curve = [throat, [neck * 0.8, 190], [neck + 11, 172]];
    return [
      ...createPanelPair(createPatchPocket(fabric, [chest * 0.72, 492], 62)),
      ...createPanelPair({ fabric, outline: [collarTop, collarSeam] }),
      ...mapRange(5, (index) => createKnotFastening(knotColor, 216 + index * 68)),
    ];
  });
}
