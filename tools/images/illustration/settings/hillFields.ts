import { mapRange } from '../../mapRange';
import { type FilledShape, fillPath, tintPath } from '../filledShape';
import { createEllipsePath, createLeafPath } from '../pathData';
import type { Point } from '../points';
import { fillBelow, shadePath } from './fills';

function createCypress([x, y]: Point, height: number): FilledShape[] {
  return [
    shadePath(createLeafPath([x, y - 1], { length: height * 0.7, width: 3, angle: 16 })),
    fillPath(
      `M${x - 3} ${y}q${-height * 0.15} ${-height * 0.3} 3 ${-height}q${height * 0.15 + 3} ${height * 0.7} 3 ${height}Z`,
      '#35492f',
    ),
    tintPath(
      createLeafPath([x - 2.5, y - 3], { length: height * 0.85, width: height * 0.06, angle: -88 }),
      '#c6d07a',
      0.25,
    ),
  ];
}

function createFarmhouse(): FilledShape[] {
  return [
    fillPath('M196 126V102l16-10l16 10h34v26Z', '#f5ecd7'),
    shadePath('M228 102h34v26l-34-1Z'),
    fillPath('M193 103l19-14h38l16 14h-38l-16-10l-18 12Z', '#a85f3c'),
    fillPath('M209 114h7v12h-7ZM210 102h4v6h-4ZM236 109h5v7h-5ZM250 109h5v7h-5Z', '#4b3f38'),
  ];
}

function createSunnySky(): FilledShape[] {
  return [
    fillBelow('#eee5cd'),
    fillPath(createEllipsePath(84, 30, 24), '#fffdf4'),
    tintPath(
      ['M170 14q10-14 28-10q14-16 34-5q20-2 28 15Z', 'M20-34q10-12 26-9q16-14 34-2q16 0 22 11Z'],
      '#ffffff',
      0.7,
    ),
  ];
}

function createHayField(middleColor: string): FilledShape[] {
  const mownRows = mapRange(6, (row) => {
    const [leftY, controlY, rightY] = [198 + row * 16, 150 + row * 15, 166 + row * 16];
    return `M0 ${leftY}Q170 ${controlY} 360 ${rightY}v4Q170 ${controlY + 3} 0 ${leftY + 1}Z`;
  });
  const bales = [
    [236, 196],
    [286, 184],
    [318, 210],
    [176, 180],
  ];
  return [
    fillPath('M0 186Q170 140 360 156V370H0Z', middleColor),
    fillPath(mownRows, middleColor, -0.045),
    shadePath(bales.map(([x, y]) => createEllipsePath(x + 10, y + 6, 13, 2))),
    fillPath(
      bales.map(([x, y]) => `M${x} ${y - 7}h8a6 7 0 0 1 0 14h-8Z`),
      middleColor,
      -0.14,
    ),
    fillPath(
      bales.map(([x, y]) => createEllipsePath(x, y, 6, 7)),
      middleColor,
      0.09,
    ),
  ];
}

function createPloughedField(nearColor: string): FilledShape[] {
  const furrows = mapRange(13, (index) => {
    const [topX, topY] = [index * 22 - 10, 214 + index ** 2 * 0.26];
    const controlX = index * 30 - 60;
    const bottomX = index * 50 - 220;
    return `M${topX} ${topY}Q${controlX} 280 ${bottomX} 372h15Q${controlX + 6} 280 ${topX + 1} ${topY}Z`;
  });
  return [fillPath('M0 204Q170 196 360 268V370H0Z', nearColor), fillPath(furrows, nearColor, -0.08)];
}

export function createHillFields(farColor: string, middleColor: string, nearColor: string): FilledShape[] {
  return [
    ...createSunnySky(),
    fillPath('M0 92Q60 58 140 84T360 66V370H0Z', farColor, 0.12),
    fillPath('M0 108Q50 100 120 128Q230 112 360 132V370H0Z', farColor),
    fillPath('M0 136Q70 124 120 128Q220 136 360 164V370H0Z', farColor, -0.06),
    ...createFarmhouse(),
    ...createCypress([180, 128], 48),
    ...createCypress([276, 130], 54),
    ...createCypress([294, 132], 40),
    ...createHayField(middleColor),
    ...createPloughedField(nearColor),
    ...createCypress([34, 206], 84),
    ...createCypress([62, 206], 66),
    ...createCypress([86, 208], 50),
  ];
}
