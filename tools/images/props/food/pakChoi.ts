import { MathUtils } from 'three';

import { createGradient, mixColors } from '../../scene/colors';
import { createSurfaceGeometry } from '../../scene/geometry';
import { createGroup } from '../../scene/nodes';
import { sampleFractalNoise, sampleNoise } from '../../scene/noise';
import type { Color, GroupNode, MeshNode, Point3 } from '../../scene/types';
import { paintFood } from './foodMesh';

// In this file, u runs across a leaf and v from the base of its stalk to its tip.

const LEAF_LENGTH = 0.102;
const LEAF_POSES = [
  { angle: -12, height: 0.001, scale: 1 },
  { angle: 13, height: 0.001, scale: 0.96 },
  { angle: -4, height: 0.003, scale: 1.02 },
  { angle: 3, height: 0.007, scale: 0.86 },
];

const getStalkColor = createGradient('#e2e4b4', '#bcd088', '#94b456', '#7ca040', '#5c8428');
const getBladeColor = createGradient('#1c3c10', '#2f5a18', '#4a7a20');

function getStalkHalfWidth(v: number): number {
  const baseRounding = Math.sqrt(1 - (1 - Math.min(1, v / 0.13)) ** 2);
  const bulb = Math.exp(-(((v - 0.14) / 0.22) ** 2));
  return baseRounding * (0.0052 * (1 - v) + 0.0074 * bulb);
}

/** Returns the signed distance from the midrib. */
function getMidribOffset(u: number, v: number): number {
  const bladeHalfWidth = 0.02 * MathUtils.smoothstep(v, 0.3, 0.68) * Math.sqrt(1 - v ** 9);
  return (2 * u - 1) * Math.max(getStalkHalfWidth(v), bladeHalfWidth);
}

/** Returns 1 on a side vein and 0 midway between two. */
function getVeinProximity(offset: number, v: number, seed: number): number {
  const phase = v * 26 - 62 * Math.abs(offset) ** 0.6 + sampleNoise(offset * 110, v * 7, seed + 0.5);
  return 1 - Math.abs(Math.sin(phase));
}

function getLeafPoint(u: number, v: number, seed: number): Point3 {
  const offset = getMidribOffset(u, v);
  const stalkHeight = 0.75 * Math.sqrt(Math.max(0, getStalkHalfWidth(v) ** 2 - offset ** 2));
  const bladeWeight = MathUtils.smoothstep(Math.abs(offset) - getStalkHalfWidth(v), 0, 0.009);
  const folds = 0.0058 * sampleFractalNoise(offset * 105, v * 5.5, seed * 3 + 0.4);
  const relief = bladeWeight * (folds - 0.0007 * getVeinProximity(offset, v, seed) - 5 * offset ** 2);
  const sideBend = 0.007 * v * sampleNoise(v * 2.2, seed + 0.3) + 0.003 * bladeWeight * sampleNoise(v * 9, u * 3, seed);
  return [offset + sideBend, v * LEAF_LENGTH, stalkHeight + relief + 0.005 * Math.sin(Math.PI * v ** 1.5)];
}

function getLeafColor(u: number, v: number, seed: number): Color {
  const offset = getMidribOffset(u, v);
  const stalkWeight = 1 - MathUtils.smoothstep(Math.abs(offset) - getStalkHalfWidth(v), 0, 0.0012);
  const veinWeight = 0.4 * MathUtils.smoothstep(getVeinProximity(offset, v, seed), 0.72, 1);
  return mixColors(
    getBladeColor(0.45 + 0.5 * sampleNoise(offset * 70, v * 5, seed + 0.7)),
    getStalkColor(v + 0.1 + 0.1 * sampleNoise(u * 16, v * 1.5, seed + 0.2)),
    Math.max(stalkWeight, veinWeight),
  );
}

function createPakChoiLeaf(seed: number): MeshNode {
  const geometry = createSurfaceGeometry((u, v) => getLeafPoint(u, v, seed), [72, 140]);
  return paintFood(geometry, 'wet', (_, [u, v]) => getLeafColor(u, v, seed));
}

/** A blanched head, 10 cm long, that lies along +Y from the origin. Each seed gives different folds. */
export function createPakChoi(seed = 0): GroupNode {
  return createGroup(
    LEAF_POSES.map(({ angle, height, scale }, index) => ({
      ...createPakChoiLeaf(seed * LEAF_POSES.length + index),
      position: [0, 0, height],
      rotation: [0, -angle * 1.2, angle],
      scale,
    })),
  );
}
