import { mapRange } from '../../mapRange';
import { createSpoon } from '../../props/cutlery';
import { type Blade, createBlade } from '../../props/flowers/blade';
import { createLemon } from '../../props/fruit/citrus';
import { createTabletop, createTiling } from '../../props/surfaces';
import { createWrinkledCloth } from '../../props/textiles';
import { createJug } from '../../props/vessels';
import { darkenColor } from '../../scene/colors';
import { ASH } from '../../scene/materialPresets';
import { createFabric, createGlaze, createWood } from '../../scene/materials';
import { createGroup, placeNode } from '../../scene/nodes';
import { TILES } from '../../scene/tiles';
import type { GroupNode, Scene } from '../../scene/types';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';

const LEMON_LEAF: Blade = {
  length: 0.078,
  width: 0.034,
  widestFraction: 0.45,
  tipSharpness: 1,
  angles: [78, 92, 96, 80],
  cupAngle: 20,
  colors: ['#3f6428', '#2c4e22'],
  veinColor: '#9cb45c',
  roughness: 0.35,
};

/** Tiles whose glaze is uneven and differs from one to the next. */
function createSplashback(): GroupNode {
  const glazes = ['#f1efe6', '#e9eae0', '#eeeadd', '#e4e7de'].map((color) => ({
    ...createGlaze(color, darkenColor(color, 0.02)),
    pattern: { tile: TILES.clouds, size: 0.5, bumpDepth: 0.003 },
  }));
  const tiling = createTiling(glazes, [0.1, 0.1], [13, 7], { gap: 0.0022, groutColor: '#cfc8b8' });
  return createGroup([tiling], { position: [0.02, 0.2, 0.35], rotation: [90, 0, 0] });
}

export function createKitchenCounterScene(): Scene {
  const lemon = createLemon();
  const clothLayer = createWrinkledCloth([0.22, 0.19], createFabric('#b4664c', 0.13), {
    wrinkleHeight: 0.011,
    thickness: 0.0012,
  });
  const glaze = { ...createGlaze('#2c5088', '#1c3462'), pattern: { tile: TILES.wood, size: 0.3, bumpDepth: 0.00003 } };
  const nodes = [
    createSplashback(),
    createTabletop(createWood('#d2ae80', 0.5), [3, 1.6]),
    ...mapRange(2, (index) => placeNode(clothLayer, [0.085, -0.095, index * 0.002], 20 + index * 4)),
    placeNode(createJug(glaze), [-0.065, 0.07, 0]),
    createGroup([createSpoon('carved', ASH)], { position: [-0.05, 0.07, 0.16], rotation: [90, 9, 0], scale: 1.3 }),
    placeNode(lemon, [0.05, -0.06, 0.005], 25),
    placeNode(lemon, [0.115, -0.125, 0.005], -40, 0.94),
    placeNode(createBlade(LEMON_LEAF), [-0.045, -0.165, 0.002], 62),
  ];
  return createStillLifeScene(nodes, {
    target: [0.01, 0, 0.11],
    frameSize: 0.52,
    elevation: 20,
    light: 'window',
    lightDirection: [-1, -0.78, 0.5],
    skyStrength: 0.46,
    exposure: 0.08,
    sampleCount: 6,
  });
}
