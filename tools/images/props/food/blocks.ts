import { BoxGeometry, type BufferGeometry } from 'three';

import { createGradient } from '../../scene/colors';
import { deformGeometry } from '../../scene/geometry';
import { sampleNoiseAt } from '../../scene/noise';
import { createVector } from '../../scene/transforms';
import type { MeshNode, Point3 } from '../../scene/types';
import { paintFood } from './foodMesh';

/** A centred box with rounded edges, whose faces are displaced by up to `unevenness` metres. */
function createBlockGeometry(size: Point3, edgeRadius: number, unevenness: number): BufferGeometry {
  const limit = createVector(size).multiplyScalar(0.5).subScalar(edgeRadius);
  return deformGeometry(new BoxGeometry(...size, 26, 26, 26), (vertex) => {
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

/** A 3 cm cube of red-braised pork belly, centred on the origin, with its skin up. */
export function createBraisedPork(): MeshNode {
  const getColor = createGradient('#40200e', '#5c3016', '#a87034', '#542810', '#b07834', '#94521a', '#66260a');
  return paintFood(createBlockGeometry([0.031, 0.028, 0.03], 0.005, 0.0026), 'wet', (vertex) =>
    getColor(0.48 + vertex[2] / 0.03 + 0.13 * sampleNoiseAt(vertex, 0.011)),
  );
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
