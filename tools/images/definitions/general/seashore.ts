import { MathUtils } from 'three';

import { createGradient, mixColors } from '../../scene/colors';
import { createSurfaceGeometry, paintGeometry } from '../../scene/geometry';
import { createMatte } from '../../scene/materials';
import { createGroup, createMesh } from '../../scene/nodes';
import { sampleFractalNoise, sampleNoise } from '../../scene/noise';
import { sampleTileNoise } from '../../scene/tiles';
import type { Color, GroupNode, Material, MeshNode, Point2, Point3, TileSample } from '../../scene/types';

const { smoothstep } = MathUtils;

const SAND_COLOR = '#ecd9b2';
const WET_SAND_COLOR = '#bfa982';
const HORIZON_DISTANCE = 2900;
const WAVE_HEIGHT = 0.11;
const PAINTED_SURFACE: Material = { ...createMatte('#ffffff'), hasVertexColors: true };

const getShallowsColor = createGradient(['#b9cdb0', 0], ['#6fc0b6', 0.2], ['#35a0ac', 0.5], ['#1d6890', 1]);

/** Returns the foam cover in [0, 1]: a line at the shore, a breaker 2 m out and a mesh of foam behind each. */
function sampleFoam(x: number, shoreDistance: number): number {
  const roughness = sampleFractalNoise(x * 2.2, shoreDistance * 2.2, 0.4);
  const mesh = 1 - smoothstep(Math.abs(sampleFractalNoise(x * 1.1, shoreDistance * 1.7, 3.5)), 0.02, 0.17);
  const frontDistances = [shoreDistance, shoreDistance - 2 - 1.1 * sampleNoise(x * 0.35, 5.5)];
  const covers = frontDistances.map((frontDistance) => {
    const distance = frontDistance + 0.13 * roughness;
    const crest = 1 - smoothstep(distance + 0.2 * roughness, 0.1, 0.36);
    return smoothstep(distance, -0.05, 0.02) * Math.max(crest, 0.8 * mesh * (1 - smoothstep(distance, 0.2, 1.5)));
  });
  return Math.max(...covers);
}

/** Returns the colour of sand, foam or waterColor. shoreDistance is negative on land. */
export function getShoreColor(x: number, shoreDistance: number, waterColor: Color): Color {
  const sandColor = mixColors(SAND_COLOR, WET_SAND_COLOR, smoothstep(shoreDistance, -1.2, -0.2));
  const baseColor = mixColors(sandColor, waterColor, smoothstep(shoreDistance, -0.05, 0.6));
  return mixColors(baseColor, '#ffffff', sampleFoam(x, shoreDistance));
}

/** Lightens color where wave, in about [-1, 1], is positive and darkens it where wave is negative. */
export function shadeWave(color: Color, wave: number): Color {
  return wave > 0
    ? mixColors(color, '#cfeaf0', 0.42 * smoothstep(wave, 0.05, 0.8))
    : mixColors(color, '#0d4a68', 0.36 * smoothstep(-wave, 0, 0.6));
}

/** Noise is logarithmic in distance, so that painted waves are foreshortened like upright ones. */
function sampleWaves([x, y]: Point2, [, cameraY, cameraHeight]: Point3, waveHeight: number): number {
  const distance = y - cameraY;
  const row = (cameraHeight / waveHeight) * Math.log(distance);
  const ripples = sampleFractalNoise(x / (waveHeight * 7), row, 0.5) / (1 + distance / (waveHeight * 2500));
  return ripples + 0.45 * sampleNoise((x * 5) / distance, row * 0.2);
}

/** A surface at z = 0 from nearY to the horizon, whose vertices are evenly spaced as seen from cameraPosition. */
function createSeaSurface(nearY: number, [, cameraY]: Point3, getColor: (point: Point2) => Color): MeshNode {
  const surface = createSurfaceGeometry(
    (u, v) => {
      const distance = 1 / MathUtils.lerp(1 / (nearY - cameraY), 1 / HORIZON_DISTANCE, v);
      return [(u - 0.5) * 0.7 * distance, cameraY + distance, 0];
    },
    [900, 420],
  );
  return createMesh(
    paintGeometry(surface, ([x, y]) => getColor([x, y])),
    PAINTED_SURFACE,
  );
}

function sampleTroddenSand(u: number, v: number): TileSample {
  const grain = sampleTileNoise(u, v, 300);
  const hollows = 0.6 * sampleTileNoise(u + v, v - u, 13) + 0.3 * sampleTileNoise(u, v, 43);
  return [grain ** 4, hollows + 0.03 * grain];
}

/** Sand at z = 0 that meets the sea at about y = shoreY. The waves are painted for a camera at cameraPosition. */
export function createSeashore(shoreY: number, cameraPosition: Point3): GroupNode {
  const drySandY = shoreY - 3.6;
  const sand: Material = {
    ...createMatte(SAND_COLOR),
    secondColor: '#e0cba2',
    pattern: { tile: sampleTroddenSand, size: 6, bumpDepth: 0.07 },
  };
  const drySand = createSurfaceGeometry((u, v) => [(u - 0.5) * 80, drySandY - (1 - v) * 50, 0], [1, 1]);
  const sea = createSeaSurface(drySandY, cameraPosition, ([x, y]) => {
    // Halving the distance widens the foam, which the low camera would otherwise foreshorten to a line.
    const shoreDistance = (y - shoreY) / 2 + 0.7 * sampleNoise(x * 0.3) + 0.18 * sampleNoise(x * 1.2);
    const wave = sampleWaves([x, y], cameraPosition, WAVE_HEIGHT) * smoothstep(shoreDistance, -2, 6);
    return getShoreColor(x, shoreDistance, shadeWave(getShallowsColor(shoreDistance / (shoreDistance + 14)), wave));
  });
  return createGroup([createMesh(drySand, sand), sea]);
}

/** Deep water at z = 0 from nearY to the horizon. The waves are painted for a camera at cameraPosition. */
export function createOpenSea(nearY: number, cameraPosition: Point3): MeshNode {
  const getWaterColor = createGradient('#4a86a4', ['#1c5f88', 0.12], '#2b8c9c');
  return createSeaSurface(nearY, cameraPosition, ([x, y]) =>
    shadeWave(getWaterColor(nearY / y), sampleWaves([x, y], cameraPosition, 3 * WAVE_HEIGHT)),
  );
}
