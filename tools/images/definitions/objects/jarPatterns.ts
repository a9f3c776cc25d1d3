import { createCurvePath, createLeafPath } from '../../illustration/pathData';
import { getPointAtAngle, type Point } from '../../illustration/points';
import { drawSvg } from '../../illustration/svg';
import { mapRange } from '../../mapRange';
import type { Texture } from '../../scene/types';

const COBALT = '#21408c';
const COBALT_WASH = '#7d9bd0';
const TEXTURE_SIZE = [2400, 1200] as const;

function drawCobaltLine(path: string): string {
  return `<path d="${path}" fill="none" stroke="${COBALT}" stroke-width="7" stroke-linecap="round"/>`;
}

function drawCobaltLeaf(base: Point, length: number, angle: number, fill = COBALT): string {
  return `<path d="${createLeafPath(base, { length, width: length * 0.42, angle })}" fill="${fill}" stroke="${COBALT}" stroke-width="4"/>`;
}

function drawFlower(center: Point, radius: number): string {
  return [
    ...mapRange(12, (index) => drawCobaltLeaf(center, radius, index * 30, COBALT_WASH)),
    ...mapRange(8, (index) => drawCobaltLeaf(center, radius * 0.55, index * 45)),
    `<circle cx="${center[0]}" cy="${center[1]}" r="${radius * 0.13}" fill="#fff"/>`,
  ].join('');
}

function drawScroll(center: Point, startAngle: number): string {
  const points = mapRange(15, (index, fraction) =>
    getPointAtAngle(center, 150 - 68 * fraction, startAngle + index * 30),
  );
  const leaves = points.slice(0, 13).map((point, index) => drawCobaltLeaf(point, 58, startAngle + index * 30 + 48));
  return drawCobaltLine(createCurvePath(points)) + leaves.join('') + drawFlower(center, 78);
}

function createJarTexture(elements: string[]): Texture {
  const bands = [150, 890].map((y) => drawCobaltLine(`M0 ${y}H2400`));
  return { markup: drawSvg([...bands, ...elements], TEXTURE_SIZE), size: TEXTURE_SIZE };
}

export function createSprigTexture(): Texture {
  return createJarTexture([
    drawCobaltLine('M1150 690Q1160 560 1230 460'),
    drawCobaltLeaf([1158, 632], 76, -150),
    drawCobaltLeaf([1170, 588], 76, -12),
    drawFlower([1230, 460], 70),
  ]);
}

export function createScrollTexture(): Texture {
  return createJarTexture([
    ...mapRange(8, (index) => drawScroll([index * 300, 370], 20) + drawScroll([index * 300 + 150, 640], 200)),
    ...mapRange(
      48,
      (index) => drawCobaltLeaf([index * 50, 154], 66, 90) + drawCobaltLeaf([index * 50, 886], 92, -90, COBALT_WASH),
    ),
  ]);
}
