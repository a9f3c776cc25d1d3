import { mapRange } from '../../mapRange';
import { createRandom } from '../../random';
import { type FilledShape, fillPath, tintPath } from '../filledShape';
import { createCurvePath, createEllipsePath } from '../pathData';
import type { Point } from '../points';
import { fillBelow } from './fills';

const WATER_LEVEL = 196;

interface Peak {
  x: number;
  height: number;
  halfWidth: number;
}

const FAR_PEAKS: Peak[] = [
  { x: 30, height: 120, halfWidth: 36 },
  { x: 118, height: 178, halfWidth: 36 },
  { x: 180, height: 118, halfWidth: 30 },
  { x: 246, height: 150, halfWidth: 34 },
  { x: 330, height: 124, halfWidth: 40 },
];
const MIDDLE_PEAKS: Peak[] = [
  { x: 72, height: 128, halfWidth: 32 },
  { x: 142, height: 72, halfWidth: 30 },
  { x: 216, height: 58, halfWidth: 28 },
  { x: 292, height: 116, halfWidth: 32 },
];
const NEAR_PEAKS: Peak[] = [
  { x: 6, height: 104, halfWidth: 36 },
  { x: 66, height: 44, halfWidth: 34 },
  { x: 306, height: 36, halfWidth: 28 },
  { x: 358, height: 80, halfWidth: 30 },
];

/** A bell curve with a flatter top and steeper sides than a Gaussian. */
function getPeakElevation(peak: Peak, x: number): number {
  const distance = Math.abs(x - peak.x) / peak.halfWidth;
  return peak.height * Math.exp(-0.7 * distance ** 2.6);
}

/** A `direction` of -1 gives the ridge, and a positive one gives its reflection. */
function createRidgePath(peaks: Peak[], direction: number): string {
  const random = createRandom(peaks.length);
  const skyline = mapRange(46, (index): Point => {
    const x = index * 8;
    const height = Math.max(...peaks.map((peak) => getPeakElevation(peak, x)));
    return [x, WATER_LEVEL + direction * height * random(0.975, 1.025)];
  });
  return `${createCurvePath(skyline)}V${WATER_LEVEL}H0Z`;
}

const RAFT_PATH =
  'M138 250q10 6 22 6h62q10 0 17-5q-4 9-17 9h-62q-16 0-22-10ZM196 257l1-13l-2-1l2-12h6l3 12l-2 1l2 13h-3l-2-10l-2 10ZM191 230l9-7l9 7ZM213 206h1l-4 58h-1ZM202 232l10 3v2l-10-1ZM162 247h14l-2 10h-10Z';
const BIRDS_PATH = 'M52 20q6-4 10 1q5-5 11-2q-7 0-11 5q-4-5-10-4ZM78 6q5-3 8 1q4-4 9-2q-6 0-9 4q-3-4-8-3Z';

export function createKarstRiver(skyColor: string, hillColor: string, raftColor: string): FilledShape[] {
  const random = createRandom(2);
  const ridges = [FAR_PEAKS, MIDDLE_PEAKS, NEAR_PEAKS].flatMap((peaks, index) => [
    fillPath(createRidgePath(peaks, -1), hillColor, 0.08 - index * 0.08),
    { ...fillPath(createRidgePath(peaks, 0.8), hillColor, 0.08 - index * 0.08), opacity: 0.34 },
  ]);
  const ripples = mapRange(34, (_, fraction) =>
    createEllipsePath(random(0, 360), 200 + fraction * 150, random(14, 44), 0.5 + fraction),
  );
  return [
    fillBelow(skyColor),
    tintPath(createEllipsePath(272, 20, 32), '#f8f5ea', 0.14),
    fillPath(createEllipsePath(272, 20, 19), '#fbf9f1'),
    ...ridges,
    tintPath([...ripples, 'M0 195.5h360v1H0Z'], skyColor, 0.8),
    tintPath(
      [createEllipsePath(190, 264, 44, 2), createEllipsePath(200, 270, 9, 1.4), createEllipsePath(201, 276, 6, 1.2)],
      raftColor,
      0.35,
    ),
    fillPath([RAFT_PATH, BIRDS_PATH], raftColor),
  ];
}
