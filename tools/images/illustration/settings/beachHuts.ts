import { mapRange } from '../../mapRange';
import { createRandom } from '../../random';
import { type FilledShape, fillPath, tintPath } from '../filledShape';
import { createEllipsePath, createLeafPath, createRectanglePath } from '../pathData';
import { fillBelow, shadePath } from './fills';

const TRIM_COLOR = '#faf6ec';

function createHut(color: string, x: number): FilledShape[] {
  const boardJoints = mapRange(12, (row) => {
    const halfWidth = Math.min(46, 14 + row * 14);
    return createRectanglePath(x - halfWidth, 108 + row * 11.5, halfWidth * 2, 1);
  });
  return [
    shadePath(`M${x - 44} 246h90l30 18h-106Z`, 0.22),
    fillPath([createRectanglePath(x - 42, 240, 5, 15), createRectanglePath(x + 37, 240, 5, 15)], '#6d5744'),
    fillPath(`M${x - 46} 246V132l46-38l46 38V246Z`, color),
    fillPath(boardJoints, color, -0.08),
    shadePath(`M${x - 46} 148V132l46-38l46 38v5l-43-31Z`),
    fillPath(
      [
        `M${x - 53} 133l53-45l53 45l-4 5l-49-41l-49 41Z`,
        createRectanglePath(x - 23, 156, 46, 90),
        createEllipsePath(x, 132, 9),
      ],
      TRIM_COLOR,
    ),
    fillPath(`M${x - 55} 132l55-47l55 47l-2 2l-53-45l-53 45Z`, '#4b4a50'),
    fillPath(createRectanglePath(x - 19, 160, 38, 86), color, -0.05),
    fillPath(
      mapRange(4, (index) => createRectanglePath(x - 12 + index * 7.6, 160, 0.8, 86)),
      color,
      -0.14,
    ),
    fillPath(
      [
        createEllipsePath(x, 132, 6),
        createEllipsePath(x + 14, 206, 1.8),
        createRectanglePath(x - 21, 174, 13, 2),
        createRectanglePath(x - 21, 228, 13, 2),
      ],
      '#39404a',
    ),
    fillPath(`M${x - 25} 246h50v7h4v8h-58v-8h4Z`, '#c9ab84'),
    shadePath([createRectanglePath(x - 25, 249, 50, 4), createRectanglePath(x - 29, 256, 58, 5)]),
  ];
}

function createGrassTuft(x: number, y: number, color: string): FilledShape {
  const random = createRandom(x);
  return fillPath(
    mapRange(16, () =>
      createLeafPath([x + random(-9, 9), y], { length: random(26, 58), width: 1.8, angle: random(-118, -52) }),
    ),
    color,
  );
}

function createSkyWithGulls(): FilledShape[] {
  return [
    fillBelow('#d3e3e8'),
    tintPath(
      ['M20 44q6-14 22-11q10-20 32-10q14-4 20 10q18-1 22 11Z', 'M196-14q8-16 26-12q14-22 38-10q18-4 24 11q22-2 28 11Z'],
      '#ffffff',
      0.75,
    ),
    fillPath('M250 46q8-6 13 1q6-7 14-3q-9 0-14 7q-5-6-13-5ZM290 28q6-4 9 1q4-5 10-2q-6 0-10 5q-3-5-9-4Z', '#66707c'),
  ];
}

function createSeaAndSand(seaColor: string): FilledShape[] {
  const random = createRandom(4);
  return [
    fillBelow(seaColor, 168),
    tintPath(
      mapRange(22, () => createEllipsePath(random(0, 360), random(174, 212), random(6, 16), 0.6)),
      '#ffffff',
      0.6,
    ),
    fillBelow('#ebdcbf', 216),
    fillPath('M0 306Q90 284 190 312T360 304V370H0Z', '#e2cfab'),
    shadePath(
      mapRange(26, () => createEllipsePath(random(0, 360), random(272, 366), random(1.5, 5), 0.9)),
      0.1,
    ),
  ];
}

export function createBeachHuts(hutColors: string[], seaColor: string): FilledShape[] {
  return [
    ...createSkyWithGulls(),
    ...createSeaAndSand(seaColor),
    ...hutColors.flatMap((color, index) => createHut(color, 64 + index * 116)),
    createGrassTuft(30, 346, '#9a9e72'),
    createGrassTuft(62, 366, '#7c8660'),
    createGrassTuft(326, 356, '#8c946a'),
  ];
}
