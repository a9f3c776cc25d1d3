import { MathUtils } from 'three';

import { createGradient, darkenColor, mixColors } from '../../scene/colors';
import { sampleNoise } from '../../scene/noise';
import type { MeshNode } from '../../scene/types';
import { createCutPiece, type FacePoint } from './cutPiece';

const { smoothstep } = MathUtils;

const CITRUS_FRUITS = {
  orange: { radius: 0.035, fleshColor: '#f28406', peelColor: '#f0800e' },
  bloodOrange: { radius: 0.032, fleshColor: '#9c1418', peelColor: '#e4601a' },
  grapefruit: { radius: 0.043, fleshColor: '#e8502c', peelColor: '#f4aa38' },
  lemon: { radius: 0.026, fleshColor: '#eecf50', peelColor: '#f4cc1c' },
};

type CitrusKind = keyof typeof CITRUS_FRUITS;

/** Distances are fractions of the face's radius. */
interface Chambers {
  count: number;
  innerDistance: number;
  outerDistance: number;
  wallWidth: number;
}

const CITRUS_CHAMBERS: Chambers = { count: 10, innerDistance: 0.06, outerDistance: 0.88, wallWidth: 0.002 };
const TOMATO_CHAMBERS: Chambers = { count: 6, innerDistance: 0.26, outerDistance: 0.8, wallWidth: 0.04 };
const CUCUMBER_CHAMBERS: Chambers = { count: 10, innerDistance: 0.18, outerDistance: 0.5, wallWidth: 0.04 };

/** Noise that is stretched along each radius of the face. */
function sampleFibers({ x, y, distance }: FacePoint, density: number): number {
  const scale = density / (distance + 0.15);
  return sampleNoise(x * scale, y * scale, distance * 3);
}

/** Returns 1 inside each rounded chamber of a fruit, and 0 on the walls around them. */
function getChamberWeight({ angle, distance }: FacePoint, chambers: Chambers): number {
  const { count, innerDistance, outerDistance, wallWidth } = chambers;
  const phase = (angle + 0.07 * Math.sin(3 * angle)) * (count / 2);
  const wallDistance = (Math.abs(Math.sin(phase)) * 2 * distance) / count;
  const endFalloff = smoothstep(outerDistance - distance, 0, 0.14) * smoothstep(distance - innerDistance, 0, 0.1);
  return smoothstep(wallDistance * Math.sqrt(endFalloff), wallWidth, wallWidth + 0.022);
}

function createCitrusPiece(kind: CitrusKind, isHalf: boolean): MeshNode {
  const { radius, fleshColor, peelColor } = CITRUS_FRUITS[kind];
  const getFleshColor = createGradient(darkenColor(fleshColor, 0.1), fleshColor, mixColors(fleshColor, '#ffd27a', 0.4));
  const getRindColor = createGradient(
    '#fbe8c0',
    [mixColors(fleshColor, '#fbe8c0', 0.6), 0.4],
    ['#fbe8c0', 0.89],
    [peelColor, 0.96],
    peelColor,
  );
  const getFleshWeight = (point: FacePoint): number => getChamberWeight(point, CITRUS_CHAMBERS);
  return createCutPiece({
    radius,
    height: isHalf ? radius : 0.005,
    isHalf,
    getColor: (point) =>
      mixColors(getRindColor(point.distance), getFleshColor(0.5 + sampleFibers(point, 14)), getFleshWeight(point)),
    getRelief: (point) => 0.0004 * getFleshWeight(point) * (0.5 + sampleFibers(point, 14)),
  });
}

export function createCitrusSlice(kind: CitrusKind): MeshNode {
  return createCitrusPiece(kind, false);
}

export function createCitrusHalf(kind: CitrusKind): MeshNode {
  return createCitrusPiece(kind, true);
}

export function createTomatoSlice(): MeshNode {
  const color = '#cc2c16';
  const getWallColor = createGradient(mixColors(color, '#ffd0a0', 0.45), mixColors(color, '#ffb090', 0.2), color);
  const getPulpWeight = (point: FacePoint): number => getChamberWeight(point, TOMATO_CHAMBERS);
  return createCutPiece({
    radius: 0.033,
    height: 0.006,
    getColor: (point) => {
      const seedWeight = smoothstep(
        sampleNoise(point.x * 15, point.y * 15) - 2 * Math.abs(point.distance - 0.54),
        0.04,
        0.3,
      );
      const pulpColor = mixColors(darkenColor(color, 0.17), '#e0a048', seedWeight);
      return mixColors(
        getWallColor(point.distance + 0.5 * (1 - point.distance ** 8) * sampleFibers(point, 5)),
        pulpColor,
        getPulpWeight(point),
      );
    },
    getRelief: (point) => -0.001 * getPulpWeight(point),
    getOutline: ({ angle }) => 1 - 0.018 * Math.cos(6 * angle),
  });
}

/** The stalk points towards +X. */
export function createFigHalf(): MeshNode {
  const getFleshColor = createGradient(
    '#500c18',
    ['#8c1c28', 0.25],
    ['#b83c38', 0.68],
    ['#e8c898', 0.82],
    ['#d8d094', 0.93],
    ['#45243e', 0.97],
    '#45243e',
  );
  const getPulpWeight = ({ distance }: FacePoint): number => 1 - smoothstep(distance, 0.68, 0.88);
  return createCutPiece({
    radius: 0.025,
    height: 0.02,
    isHalf: true,
    getColor: (point) => {
      const fleshColor = getFleshColor(point.distance + 0.3 * getPulpWeight(point) * sampleFibers(point, 9));
      const seedWeight = smoothstep(sampleNoise(point.x * 17, point.y * 17), 0.34, 0.52);
      return mixColors(fleshColor, '#f0c27c', seedWeight * getPulpWeight(point));
    },
    getRelief: (point) => 0.0007 * getPulpWeight(point) * (sampleFibers(point, 9) - 0.5),
    getOutline: ({ angle, distance }) => 1 + 0.45 * distance ** 2 * Math.exp(-(Math.abs(angle / 0.36) ** 1.4)),
  });
}

export function createCucumberSlice(): MeshNode {
  const getColor = createGradient(
    '#d5e0a0',
    ['#bcd484', 0.45],
    ['#e0ecb4', 0.6],
    ['#b4d470', 0.9],
    ['#2c5a20', 0.96],
    '#2c5a20',
  );
  return createCutPiece({
    radius: 0.017,
    height: 0.004,
    getColor: (point) => mixColors(getColor(point.distance), '#f4f4d4', getChamberWeight(point, CUCUMBER_CHAMBERS)),
  });
}
