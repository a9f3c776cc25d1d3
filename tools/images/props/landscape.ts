import { MathUtils } from 'three';

import { createGradient, mixColors } from '../scene/colors';
import { createSurfaceGeometry, paintGeometry } from '../scene/geometry';
import { createUnlitPaint } from '../scene/materials';
import { createMesh } from '../scene/nodes';
import { sampleFractalNoise, sampleNoise } from '../scene/noise';
import { createPlane, createSphere } from '../scene/primitives';
import { sampleTileNoise } from '../scene/tiles';
import type { Color, MeshNode, Point2, Point3, TileSample } from '../scene/types';

const SKY_DISTANCE = 3000;

function sampleRipples(u: number, v: number): TileSample {
  const height = 0.7 * sampleTileNoise(u, v, 7, 19) + 0.3 * sampleTileNoise(u + v, v, 13, 41);
  return [height, height];
}

/** Water at z = 0 that reaches the horizon. A rippleHeight of 0.004 is a calm lake and 0.06 is a breezy sea. */
export function createWater(color: Color, rippleHeight = 0.006): MeshNode {
  const pattern = { tile: sampleRipples, size: 7, bumpDepth: rippleHeight };
  return createPlane([6000, 6000], { color, roughness: 0.03 + rippleHeight * 4, specular: 0.6, pattern });
}

/** Water that is a pure mirror tinted by color, so that a reflection is as distinct as its subject. */
export function createStillWater(color: Color, rippleHeight: number): MeshNode {
  const water = createWater(color, rippleHeight);
  return { ...water, material: { ...water.material, metallic: 1, roughness: 0.02 } };
}

interface SkyOptions {
  cloudColor?: Color;
  /** Tangent of the elevation at which the last colour is reached. Lower it for a long lens. */
  extent?: number;
  seed?: number;
}

/** A sky beyond the horizon at +Y that, unlike Sky.backdrop, reflects in water. colors run upwards. */
export function createPaintedSky(colors: Color[], { cloudColor, extent = 0.45, seed = 1 }: SkyOptions = {}): MeshNode {
  const getColor = createGradient(...colors);
  const height = SKY_DISTANCE * extent * 1.6;
  const sheet = createSurfaceGeometry((u, v) => [(u - 0.5) * height * 2.4, SKY_DISTANCE, v * height], [150, 130]);
  const geometry = paintGeometry(sheet, (_, [u, v]) => {
    const color = getColor(v * 1.6);
    const density = MathUtils.smoothstep(sampleFractalNoise(u * 8 + v * 3, Math.sqrt(v) * 17, seed + 0.4), 0, 0.75);
    return cloudColor ? mixColors(color, cloudColor, density * Math.min(1, v * 12)) : color;
  });
  return createMesh(geometry, createUnlitPaint(), { visibility: 'no_shadow' });
}

/** The flat outline of a distant range of hills, which fades from color at its peaks to mistColor at z = 0. */
export function createRidge([width, height]: Point2, color: Color, mistColor: Color, seed: number): MeshNode {
  const outline = createSurfaceGeometry(
    (u, v) => {
      const peak = Math.sin(Math.PI * u) ** 1.2 * (0.7 + 0.5 * sampleFractalNoise(u * 6, seed + 0.3, 0.6));
      return [(u - 0.5) * width, 0, v * height * peak * (1 + 0.014 * sampleNoise(u * 170))];
    },
    [400, 4],
  );
  const geometry = paintGeometry(outline, ([, , z]) => mixColors(mistColor, color, Math.min(1, (1.5 * z) / height)));
  return createMesh(geometry, createUnlitPaint(), { visibility: 'no_shadow' });
}

/** The visible disc of the sun or moon. It casts no light. */
export function createCelestialDisc(position: Point3, radius: number, color: Color): MeshNode {
  return createSphere(radius, { color, isUnlit: true, emission: 2.2 }, { position, visibility: 'no_shadow' });
}
