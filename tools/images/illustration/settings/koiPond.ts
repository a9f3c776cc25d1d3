import { mapRange } from '../../mapRange';
import { type FilledShape, fillPath } from '../filledShape';
import { createCurvePath, createEllipsePath, createLeafPath, formatPoint } from '../pathData';
import { getPointAtAngle, type Point } from '../points';
import { fillBelow, shadePath } from './fills';

/** Pairs of a distance from the nose and the half-width of the body there. */
const BODY_PROFILE = [
  [4, 7],
  [16, 13],
  [38, 17],
  [66, 14],
  [94, 7.5],
  [116, 3],
];

/** The fish's spine is an arc of the circle about `center`. It swims anticlockwise, with its nose at noseAngle. */
interface KoiPose {
  center: Point;
  radius: number;
  noseAngle: number;
  scale?: number;
}

function createKoi(color: string, { center, radius, noseAngle, scale = 1 }: KoiPose): FilledShape[] {
  const getSpineAngle = (distance: number): number => noseAngle + ((distance * scale) / radius) * (180 / Math.PI);
  const getBodyPoint = (distance: number, offset: number): Point =>
    getPointAtAngle(center, radius + offset * scale, getSpineAngle(distance));
  const createFinPath = (distance: number, offset: number, length: number, turn: number): string =>
    createLeafPath(getBodyPoint(distance, offset), {
      length: length * scale,
      width: length * scale * 0.36,
      angle: getSpineAngle(distance) + 90 - turn,
    });
  const traceFlank = (side: number): Point[] =>
    BODY_PROFILE.map(([distance, halfWidth]) => getBodyPoint(distance, halfWidth * side));
  const outline = [...traceFlank(-1).reverse(), getBodyPoint(0, 0), ...traceFlank(1)];
  const fins = [-1, 1].flatMap((side) => [
    createFinPath(26, 12 * side, 30, 56 * side),
    createFinPath(70, 10 * side, 18, 38 * side),
    createFinPath(110, 0, 44, 20 * side),
  ]);
  const scales = mapRange(7, (row) =>
    [-0.5, 0.5].map((side) => createFinPath(30 + row * 9, side * (15 - row * 1.6), 7, 0)),
  );
  const dorsalFinPath = createCurvePath(
    [36, 60, 88].map((distance) => getBodyPoint(distance, 0)),
    [getBodyPoint(88, 0), getBodyPoint(58, 3.5), getBodyPoint(36, 0)],
  );
  const eyes = [-8.5, 8.5].map((offset) => createEllipsePath(...getBodyPoint(12, offset), 1.7 * scale));
  return [
    shadePath(`${createCurvePath(outline.map(([x, y]) => [x + 7, y + 10]))}Z`),
    { ...fillPath(fins, color, 0.08), opacity: 0.85 },
    fillPath(`${createCurvePath(outline)}Z`, color),
    fillPath(scales.flat(), color, 0.08),
    fillPath(`${dorsalFinPath}Z`, color, -0.1),
    fillPath(eyes, '#25222a'),
  ];
}

interface LilyPad {
  center: Point;
  radius: number;
  notchAngle: number;
}

const LILY_PADS: LilyPad[] = [
  { center: [34, 22], radius: 44, notchAngle: 40 },
  { center: [96, -42], radius: 30, notchAngle: 160 },
  { center: [330, 266], radius: 46, notchAngle: 220 },
  { center: [268, 336], radius: 28, notchAngle: -40 },
  { center: [334, -30], radius: 22, notchAngle: 120 },
  { center: [24, 320], radius: 24, notchAngle: -20 },
];

function createLilyPad({ center, radius, notchAngle }: LilyPad, waterColor: string): FilledShape[] {
  const createPadPath = (origin: Point): string => {
    const [start, end] = [10, -10].map((turn) => formatPoint(getPointAtAngle(origin, radius, notchAngle + turn)));
    return `M${formatPoint(origin)}L${start}A${radius} ${radius} 0 1 1 ${end}Z`;
  };
  return [
    shadePath(createPadPath([center[0] + 6, center[1] + 9])),
    fillPath(createPadPath(center), waterColor, 0.13),
    fillPath(
      mapRange(9, (index) =>
        createLeafPath(center, { length: radius * 0.92, width: 1.3, angle: notchAngle + 36 * (index + 1) }),
      ),
      waterColor,
      0.05,
    ),
  ];
}

function createWaterLily(): FilledShape[] {
  return [
    fillPath(
      mapRange(10, (index) => createLeafPath([312, 250], { length: 25, width: 9, angle: index * 36 })),
      '#e6dfd2',
    ),
    fillPath(
      mapRange(8, (index) => createLeafPath([312, 250], { length: 17, width: 7, angle: index * 45 + 18 })),
      '#fdfaf2',
    ),
    fillPath(createEllipsePath(312, 250, 4.5), '#e9c25a'),
  ];
}

export function createKoiPond(waterColor: string, fishColor: string): FilledShape[] {
  const ripples = [216, 170, 128].flatMap((radius, index) => [
    fillPath(createEllipsePath(180, 150, radius), waterColor, 0.06),
    fillPath(createEllipsePath(180.6, 150.6, radius - 1.2), waterColor, index * 0.012 - 0.012),
  ]);
  return [
    fillBelow(waterColor, undefined, -0.025),
    ...ripples,
    ...createKoi(fishColor, { center: [172, 166], radius: 104, noseAngle: -104 }),
    ...createKoi(fishColor, { center: [190, 134], radius: 104, noseAngle: 78 }),
    ...createKoi(fishColor, { center: [150, 240], radius: 96, noseAngle: -96, scale: 0.5 }),
    ...LILY_PADS.flatMap((pad) => createLilyPad(pad, waterColor)),
    ...createWaterLily(),
  ];
}
