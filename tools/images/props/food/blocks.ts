import { BoxGeometry, type BufferGeometry, MathUtils } from 'three';

import { mapRange } from '../../mapRange';
import { createGradient, mixColors } from '../../scene/colors';
import { deformGeometry } from '../../scene/geometry';
import { sampleNoise, sampleNoiseAt } from '../../scene/noise';
import { TILES } from '../../scene/tiles';
import { createVector, offsetPoint } from '../../scene/transforms';
import type { MeshNode, Point3 } from '../../scene/types';
import { paintFood } from './foodMesh';

/** A centred box with rounded edges, whose faces are displaced by up to `unevenness` metres. */
function createBlockGeometry(size: Point3, edgeRadius: number, unevenness: number, segmentCount = 26): BufferGeometry {
  const limit = createVector(size).multiplyScalar(0.5).subScalar(edgeRadius);
  return deformGeometry(new BoxGeometry(...size, segmentCount, segmentCount, segmentCount), (vertex) => {
    const core = createVector(vertex).clamp(limit.clone().negate(), limit);
    const offset =
      unevenness * (sampleNoiseAt(vertex, 0.017) + 0.5 * sampleNoiseAt([vertex[0], vertex[1], vertex[2] * 3], 0.011));
    return createVector(vertex)
      .sub(core)
      .setLength(edgeRadius + offset)
      .add(core)
      .toArray();
  });
}

/** Returns a position in the layers of pork belly: 0 at the bottom of a cube and 1 at its skin. */
function getPorkLayer([x, y, z]: Point3, seed: number): number {
  const waviness =
    0.3 * sampleNoise(x * 38 + seed * 2.7, y * 38, z * 60) + 0.05 * sampleNoise(x * 190, y * 190, z * 190);
  return 0.5 + z / 0.03 + waviness * (1 - MathUtils.smoothstep(z, 0.002, 0.014));
}

/** 1 in the two layers of lean meat and 0 in the fat and skin. */
function getLeanWeight(layer: number): number {
  const { smoothstep } = MathUtils;
  return 1 - smoothstep(layer, 0.24, 0.3) + smoothstep(layer, 0.39, 0.44) - smoothstep(layer, 0.54, 0.6);
}

/** A 3 cm cube of red-braised pork belly, centred on the origin, with its skin up. */
export function createBraisedPork(seed: number): MeshNode {
  const getFatColor = createGradient(
    '#8c4a1c',
    ['#a8662e', 0.36],
    ['#b87436', 0.66],
    ['#96420f', 0.8],
    ['#6e1e06', 0.9],
    '#5c1705',
  );
  const getLeanColor = createGradient('#240d05', '#4a1f0c', '#74391a');
  const sampleFibers = ([x, y, z]: Point3): number => sampleNoise(x * 520 + z * 260, y * 520, z * 170 + seed);
  const block = createBlockGeometry([0.031, 0.028, 0.03], 0.0042, 0.0007, 64);
  const pork = paintFood(block, 'wet', (vertex) => {
    const layer = getPorkLayer(vertex, seed);
    const color = mixColors(getFatColor(layer), getLeanColor(0.5 + 0.8 * sampleFibers(vertex)), getLeanWeight(layer));
    const sauce =
      sampleNoise(vertex[0] * 110 + seed, vertex[1] * 110, vertex[2] * 35) + 0.3 * sampleNoiseAt(vertex, 0.0018);
    return mixColors(color, '#340e03', 0.7 * MathUtils.smoothstep(sauce, -0.05, 0.6));
  });
  const geometry = deformGeometry(pork.geometry, (vertex) => {
    const [x, y, z] = vertex;
    const widthScale = 1 + getLeanWeight(getPorkLayer(vertex, seed)) * (0.025 + 0.06 * sampleFibers(vertex));
    const [slumpX, slumpY, slumpZ] = mapRange(3, (axis) =>
      sampleNoise(x * 30 + seed * 1.7, y * 30 + axis * 5.3, z * 30),
    );
    return offsetPoint([x * widthScale, y * widthScale, z], [slumpX, slumpY, slumpZ], 0.004);
  });
  const pattern = { tile: TILES.plaster, size: 0.11, bumpDepth: 0.0007 };
  return { ...pork, geometry, material: { ...pork.material, pattern, roughness: 0.13, emission: 0.1 } };
}

/** A block of silken tofu, 7 cm wide and 3.4 cm tall, centred on the origin. */
export function createTofu(): MeshNode {
  const getColor = createGradient('#b98444', ['#f0e2c0', 0.22], '#f8f0da');
  return paintFood(createBlockGeometry([0.07, 0.062, 0.034], 0.0035, 0.0007), 'moist', (vertex) =>
    getColor(0.42 + vertex[2] / 0.034 + 0.1 * sampleNoiseAt(vertex, 0.01)),
  );
}

/** A pat of butter, centred on the origin. */
export function createButter(): MeshNode {
  return paintFood(createBlockGeometry([0.024, 0.021, 0.008], 0.003, 0.0012), 'moist', () => '#fae69a');
}
