import { mapRange } from '../../mapRange';
import { createRandom } from '../../random';
import { type FilledShape, fillPath } from '../filledShape';
import { createEllipsePath, createLeafPath, createRectanglePath } from '../pathData';
import type { Point } from '../points';
import { fillBelow, shadePath } from './fills';

const MARBLE_COLOR = '#ece6d8';
const BLOSSOM_POINTS: Point[] = [
  [152, 170],
  [190, 192],
  [206, 150],
  [236, 178],
  [252, 140],
  [282, 170],
  [300, 132],
  [322, 196],
  [232, 226],
  [270, 212],
  [338, 160],
];

const RIDGE_X_VALUES = mapRange(25, (index) => index * 15);

function createPaintedBeam(beamColor: string): FilledShape[] {
  const panelXValues = mapRange(4, (index) => 8 + index * 90);
  return [
    fillPath(createRectanglePath(0, 66, 360, 38), beamColor),
    fillPath(
      panelXValues.map((x) => `M${x} 92l9-9h56l9 9l-9 9h-56Z`),
      '#e5c579',
    ),
    fillPath(
      panelXValues.map((x) => `M${x + 2} 92l7.6-7.6h54.8l7.6 7.6l-7.6 7.6h-54.8Z`),
      '#2a4f86',
    ),
    fillPath(
      panelXValues.flatMap((x) =>
        mapRange(4, (index) =>
          createLeafPath([x + 37, 92], { length: index % 2 ? 6 : 16, width: 4, angle: index * 90 }),
        ),
      ),
      '#e5c579',
    ),
    shadePath(createRectanglePath(0, 66, 360, 14), 0.4),
    fillPath(
      RIDGE_X_VALUES.map((x) => createRectanglePath(x + 4, 72, 7, 6)),
      beamColor,
      0.1,
    ),
  ];
}

function createGlazedRoof(tileColor: string): FilledShape[] {
  return [
    fillPath(
      [createRectanglePath(0, 16, 360, 48), ...RIDGE_X_VALUES.map((x) => `M${x} 63h15q-3 6-7.5 8q-4.5-2-7.5-8Z`)],
      tileColor,
      -0.14,
    ),
    fillPath(
      [createRectanglePath(0, 8, 360, 11), ...RIDGE_X_VALUES.map((x) => createRectanglePath(x - 4, 22, 8, 40))],
      tileColor,
    ),
    fillPath(
      [
        createRectanglePath(0, 8, 360, 2.5),
        ...RIDGE_X_VALUES.map((x) => createRectanglePath(x - 3, 22, 2, 36) + createEllipsePath(x, 62, 5.2)),
      ],
      tileColor,
      0.08,
    ),
    fillPath(
      [
        ...RIDGE_X_VALUES.map((x) => createEllipsePath(x, 62, 2.8)),
        createRectanglePath(0, 34, 360, 0.7),
        createRectanglePath(0, 46, 360, 0.7),
      ],
      tileColor,
      -0.12,
    ),
  ];
}

function createBranchPath([x, y]: Point): string {
  const limbs = [
    'm0 0q-60-34-124-50q-50-6-86-26q38 16 86 21q70 14 124 45Z',
    'm-110-48q-30-18-44-48q18 28 50 46Z',
    'm-60-34q-26-36-48-72q28 36 53 72Z',
    'm-26-18q-16-50-34-96q22 44 39 98Z',
    'm-64-33q-30 0-64 14q32-18 60-18Z',
    'm-35-48q8-18 13-38q-2 22-11 42Z',
  ];
  return limbs.map((limb) => `M${x} ${y}${limb}`).join('');
}

function createPetalPaths([offsetX, offsetY]: Point, turns: number[]): string[] {
  const random = createRandom(3);
  return BLOSSOM_POINTS.flatMap(([x, y]) => {
    const [angle, length] = [random(-125, -75), random(16, 23)];
    return turns.map((turn) =>
      createLeafPath([x + offsetX, y + offsetY + 2], { length, width: length * 0.4, angle: angle + turn }),
    );
  });
}

function createMagnoliaBranch(): FilledShape[] {
  return [
    shadePath([createBranchPath([360, 268]), ...createPetalPaths([-8, 20], [-34, 0, 34])], 0.16),
    fillPath(createBranchPath([360, 246]), '#3d2a24'),
    fillPath(createPetalPaths([0, 0], [-42, 42]), '#e8d9c8'),
    fillPath(createPetalPaths([0, 0], [-15, 14]), '#fdf8ec'),
  ];
}

function createBalustrade(): FilledShape[] {
  const postXValues = mapRange(5, (index) => 14 + index * 80);
  return [
    fillPath(
      [
        createRectanglePath(0, 284, 360, 7),
        createRectanglePath(0, 304, 360, 40),
        ...postXValues.map((x) => `M${x + 40} 290h12q-6 5 0 14h-12q6-9 0-14Z`),
      ],
      MARBLE_COLOR,
      -0.04,
    ),
    shadePath(
      postXValues.map((x) => `M${x + 12} 284h3v60h-3ZM${x + 22} 312h48v2h-46v20h-2Z`),
      0.16,
    ),
    fillPath(
      postXValues.map((x) => `M${x} 344v-68h3v-3q-6-10 3-19q9 9 3 19v3h3v68Z`),
      MARBLE_COLOR,
    ),
    fillBelow(MARBLE_COLOR, 344, -0.12),
  ];
}

export function createPalaceWall(wallColor: string, tileColor: string, beamColor: string): FilledShape[] {
  return [
    fillBelow('#b4cfdc'),
    fillBelow(wallColor, 100),
    shadePath(`M0 100h360v20${'q-7.5 7-15 0'.repeat(24)}Z`, 0.26),
    ...createPaintedBeam(beamColor),
    ...createGlazedRoof(tileColor),
    ...createMagnoliaBranch(),
    ...createBalustrade(),
  ];
}
