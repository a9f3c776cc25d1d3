import { MathUtils } from 'three';

import { createKettle } from '../../props/kettles';
import { createShallowLiquid } from '../../props/liquids';
import { createStool, STOOL_HEIGHT } from '../../props/stools';
import { createTabletop } from '../../props/surfaces';
import { createVessel } from '../../props/vessels';
import { sampleCrackle } from '../../scene/cellTiles';
import { defineScene } from '../../scene/defineScene';
import { LIMESTONE } from '../../scene/materialPresets';
import { createMetal, createWood } from '../../scene/materials';
import { placeNode, rotateNode } from '../../scene/nodes';
import { getPolarPoint } from '../../scene/points';
import { sampleTileNoise, TILES } from '../../scene/tiles';
import type { Color, Material, Scene } from '../../scene/types';
import { createFloorBackdrop, createTiledBackdrop } from '../../stillLife/backdrops';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';

const { smoothstep } = MathUtils;

const TARNISH = { tile: TILES.stone, size: 0.3 };
const KETTLE_AGES: Record<string, [copper: Material, caneColor: Color]> = {
  new: [createMetal('#f7a67c', 0.24), '#f0d29a'],
  used: [{ ...createMetal('#cf8250', 0.34), secondColor: '#96522e', pattern: TARNISH }, '#c48c4a'],
  old: [{ ...createMetal('#8c5632', 0.42), metallic: 0.8, secondColor: '#40352a', pattern: TARNISH }, '#7d4a22'],
};

function createCrackleScene(): Scene {
  const glaze = {
    color: '#c4d6c6',
    secondColor: '#6b3f16',
    roughness: 0.15,
    pattern: { tile: sampleCrackle, size: 0.085 },
  };
  return createStillLifeScene(
    [
      createTabletop(createWood('#6b452e', 0.3)),
      createVessel('teacup', glaze),
      createShallowLiquid(0.0318, 0.0215, '#9c5410', '#d2b064'),
    ],
    { target: [0, 0, 0.026], frameSize: 0.14, elevation: 40, lightDirection: [-1, -0.8, 0.9] },
  );
}

function createCopperKettleScene(copper: Material, caneColor: Color): Scene {
  return createStillLifeScene(
    [createTiledBackdrop('#a9c2b4', LIMESTONE), placeNode(createKettle(copper, caneColor), [0.028, 0, 0], 25)],
    { target: [0, 0, 0.12], frameSize: 0.39, elevation: 13 },
  );
}

/** Blue paint that exposes the wood where getWear, over the mesh's UVs, exceeds 0.5. */
function createWornPaint(getWear: (u: number, v: number) => number): Material {
  return {
    color: '#416a86',
    secondColor: '#c79a62',
    roughness: 0.5,
    specular: 0.25,
    pattern: { tile: (u, v) => [smoothstep(getWear(u, v), 0.44, 0.58), 0], size: 1, projection: 'uv' },
  };
}

function sampleScuffs(u: number, v: number): number {
  return (
    0.3 * sampleTileNoise(u, v, 9, 14) + 0.3 * sampleTileNoise(u, v, 16, 110) + 0.15 * sampleTileNoise(u, v, 90) - 0.375
  );
}

/** The tile's v runs from the centre of the seat's top (0) over its rim (0.55) to the underside. */
function getSeatWear(u: number, v: number): number {
  const [x, y] = getPolarPoint(Math.min(v * 1.4, 0.36 + v * 0.2), u * 360);
  return 0.85 - 0.65 * smoothstep(v, 0.08, 0.28) + 0.32 * Math.exp(-(((v - 0.53) / 0.06) ** 2)) + sampleScuffs(x, y);
}

function createWornStoolScene(): Scene {
  const stool = createStool(createWood('#c79a62'), {
    seat: createWornPaint(getSeatWear),
    leg: createWornPaint((u, v) => 0.2 + 0.4 * v ** 8 + sampleScuffs(v, u / 4)),
    rung: createWornPaint((u, v) => 1.05 - 2.4 * Math.abs(v - 0.5) + sampleScuffs(v, u / 4)),
  });
  return createStillLifeScene([createFloorBackdrop('#e6dcc8', '#a98560', 0.3), rotateNode(stool, 82)], {
    target: [0.01, 0, STOOL_HEIGHT / 2 + 0.015],
    frameSize: 0.72,
    elevation: 28,
    light: 'window',
    lightDirection: [-1, -0.7, 0.7],
    skyStrength: 0.55,
  });
}

export default [
  defineScene('objects_06_crackle', createCrackleScene),
  ...Object.entries(KETTLE_AGES).map(([age, finishes]) =>
    defineScene(`objects_06_${age}`, () => createCopperKettleScene(...finishes)),
  ),
  defineScene('objects_06_stool', createWornStoolScene),
];
