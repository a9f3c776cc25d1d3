import { createDressForm } from '../../props/dressForm';
import { createWall } from '../../props/surfaces';
import { createPeggedCloth, createRumpledCloth } from '../../props/textiles';
import { defineScene } from '../../scene/defineScene';
import { OAK, WALNUT } from '../../scene/materialPresets';
import { createFabric, createPlaster, createReliefFabric } from '../../scene/materials';
import { createGroup, placeNode } from '../../scene/nodes';
import { createBox, createCylinder } from '../../scene/primitives';
import { createKnitTile, sampleTileNoise } from '../../scene/tiles';
import type { Color, Material, Scene, Tile, TileSample } from '../../scene/types';
import { createFloorBackdrop } from '../../stillLife/backdrops';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';

const SWATCH_COLOR = '#5f8f80';
const KNIT_TILE = createKnitTile([8, 10], { slope: -0.9, fuzz: 0.2 });

function sampleCorduroyTile(u: number, v: number): TileSample {
  const height = Math.sqrt(Math.abs(Math.sin(u * 16 * Math.PI))) * (0.8 + 0.2 * sampleTileNoise(u, v, 180));
  return [1 - height, height];
}

function createSwatchFabric(color: Color, tile: Tile, size: number): Material {
  return { ...createReliefFabric(color, { tile, size, bumpDepth: 0.002, projection: 'uv' }, 0.4), sheen: 0.5 };
}

function createSatin(color: Color): Material {
  return { color, roughness: 0.4, metallic: 0.55, specular: 0.5 };
}

function createPegRailScene(): Scene {
  const cloths = [
    createPeggedCloth([0.34, 0.74], 2, createFabric('#cf9f52', 0.36)),
    createPeggedCloth([0.23, 0.8], 4, createFabric('#efe7d6', 0.3)),
    createPeggedCloth([0.14, 0.86], 6, createSatin('#b8502f')),
  ];
  const peg = createCylinder(0.013, 0.075, WALNUT, { position: [0, 0.04, 0], rotation: [90, 0, 0] });
  const nodes = [
    createWall(createPlaster('#8c9c98'), 0.04),
    createBox([2, 0.02, 0.07], OAK, { position: [0, 0.03, 0.965] }),
    ...[-0.23, 0.08, 0.31].map((x, index) => placeNode(createGroup([peg, cloths[index]]), [x, 0, 1])),
  ];
  return createStillLifeScene(nodes, { target: [0, 0, 0.6], frameSize: 1.15, elevation: 2, exposure: 0.2 });
}

function createSkirtScene(stiffness: number): Scene {
  const nodes = [
    createFloorBackdrop('#c5cdc2', '#c9a678', 0.6),
    createDressForm(createFabric('#b85a36', 0.3), stiffness),
  ];
  return createStillLifeScene(nodes, { target: [0, 0, 0.78], frameSize: 1.8, elevation: 7, exposure: 0.25 });
}

function createSwatchScene(material: Material, seed: number): Scene {
  return createStillLifeScene([createRumpledCloth(material, seed)], {
    target: [0, 0, 0.02],
    frameSize: 0.36,
    elevation: 80,
    lightDirection: [-1, -0.2, 1],
    exposure: 0.15,
  });
}

export default [
  defineScene('clothing_05_pegs', createPegRailScene),
  defineScene('clothing_05_crisp', () => createSkirtScene(1)),
  defineScene('clothing_05_supple', () => createSkirtScene(0.5)),
  defineScene('clothing_05_fluid', () => createSkirtScene(0)),
  defineScene('clothing_05_satin', () => createSwatchScene(createSatin(SWATCH_COLOR), 5)),
  defineScene('clothing_05_knit', () => createSwatchScene(createSwatchFabric(SWATCH_COLOR, KNIT_TILE, 0.2), 5)),
  defineScene('clothing_05_corduroy', () =>
    createSwatchScene(createSwatchFabric('#c08434', sampleCorduroyTile, 0.14), 1),
  ),
];
