import { mapRange } from '../../mapRange';
import { type FilledShape, fillPath } from '../filledShape';
import { createCurvePath, createEllipsePath, createLeafPath, createRectanglePath } from '../pathData';
import type { Point } from '../points';
import { fillPlate, PLATE_HEIGHT, PLATE_WIDTH } from './definePlate';

const CENTER_X = PLATE_WIDTH / 2;
const CENTER_Y = PLATE_HEIGHT / 2;

export function createNestedDiscs([background, ...colors]: string[]): FilledShape[] {
  const discs = colors.map((color, index) =>
    fillPath(createEllipsePath(CENTER_X, CENTER_Y + index * 72, 450 - index * 135), color),
  );
  return [fillPlate(background), ...discs];
}

export function createSteppedBands([background, ...colors]: string[]): FilledShape[] {
  const flights = colors.map((color, index) =>
    fillPath(`M0 ${675 + index * 270}${'h135v-135'.repeat(8)}V${PLATE_HEIGHT * 2}H0Z`, color),
  );
  return [fillPlate(background), ...flights];
}

export function createFrond([background, leftColor, rightColor, stemColor]: string[]): FilledShape[] {
  const leaves = mapRange(5, (index, fraction) => {
    const base: Point = [CENTER_X, 1160 - index * 170];
    const length = 500 - fraction * 150;
    const elevation = 22 + fraction * 20;
    return [
      fillPath(createLeafPath(base, { length, width: length * 0.29, angle: 180 + elevation }), leftColor),
      fillPath(createLeafPath(base, { length, width: length * 0.29, angle: -elevation }), rightColor),
    ];
  });
  return [
    fillPlate(background),
    ...leaves.flat(),
    fillPath(createRectanglePath(CENTER_X - 8, 380, 16, 970), stemColor),
    fillPath(createLeafPath([CENTER_X, 440], { length: 340, width: 115, angle: -90 }), stemColor),
  ];
}

export function createNestedArches([background, ...colors]: string[]): FilledShape[] {
  const arches = colors.map((color, index) => {
    const radius = 440 - index * 105;
    return fillPath(`M${CENTER_X - radius} ${PLATE_HEIGHT}V640a1 1 0 0 1 ${radius * 2} 0V${PLATE_HEIGHT}Z`, color);
  });
  return [fillPlate(background), ...arches];
}

export function createWaves([background, ...colors]: string[]): FilledShape[] {
  const waves = colors.map((color, waveIndex) => {
    const baseline = ((waveIndex + 1) * PLATE_HEIGHT) / (colors.length + 1);
    const crest = mapRange(17, (_, fraction): Point => {
      return [fraction * PLATE_WIDTH, baseline + 70 * Math.sin(fraction * 7 + waveIndex * 0.9)];
    });
    return fillPath(`${createCurvePath(crest)}V${PLATE_HEIGHT}H0Z`, color);
  });
  return [fillPlate(background), ...waves];
}

export function createCenteredSquare(color: string, centerY = CENTER_Y, size = 190): FilledShape {
  return fillPath(createRectanglePath(CENTER_X - size / 2, centerY - size / 2, size, size), color);
}

/** Stacks bands from the top. Their heights are proportional to their weights. */
export function createBands(bands: [color: string, weight: number][]): FilledShape[] {
  const sumWeights = (count: number): number => bands.slice(0, count).reduce((sum, [, weight]) => sum + weight, 0);
  return bands.map(([color], index) => {
    const top = Math.round((sumWeights(index) / sumWeights(bands.length)) * PLATE_HEIGHT);
    return fillPath(createRectanglePath(0, top, PLATE_WIDTH, PLATE_HEIGHT), color);
  });
}
