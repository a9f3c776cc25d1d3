import { ImprovedNoise } from 'three/examples/jsm/math/ImprovedNoise.js';

import type { Point3 } from './types';

const perlinNoise = new ImprovedNoise();

/** Returns Perlin noise in about [-1, 1], with features about one unit wide. It is 0 at integer coordinates. */
export function sampleNoise(x: number, y = 0.37, z = 0.71): number {
  return perlinNoise.noise(x, y, z);
}

/** Returns noise in about [-1, 1] whose features are featureSize metres wide. */
export function sampleNoiseAt([x, y, z]: Point3, featureSize: number): number {
  return sampleNoise(x / featureSize + 0.3, y / featureSize + 0.6, z / featureSize + 0.2);
}

/** Four octaves of Perlin noise, in about [-1, 1]. */
export function sampleFractalNoise(x: number, y: number, z: number): number {
  return [1, 2.1, 4.3, 9.1].reduce((sum, octave) => sum + sampleNoise(x * octave, y * octave, z * octave) / octave, 0);
}
