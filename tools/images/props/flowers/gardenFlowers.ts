import { mapRange } from '../../mapRange';
import { createRandom } from '../../random';
import { darkenColor, mixColors } from '../../scene/colors';
import { createMatte, createStone } from '../../scene/materials';
import { createGroup, placeNode } from '../../scene/nodes';
import { GOLDEN_ANGLE } from '../../scene/points';
import { createLathe, createSphere, createTube } from '../../scene/primitives';
import type { Color, GroupNode } from '../../scene/types';
import { type Blade, createBlade, createWhorl } from './blade';
import { createFloretDisc, createStamens } from './flowerCenters';
import { arrangeLeaves, createFloweringStem, type StemPose } from './stem';

const POPPY_PETAL = {
  length: 0.05,
  width: 0.07,
  widestFraction: 0.68,
  tipSharpness: 0.42,
  cupAngle: 30,
  ruffle: 0.06,
  crease: 0.022,
};
const COSMOS_PETAL = {
  length: 0.04,
  width: 0.025,
  widestFraction: 0.72,
  tipSharpness: 0.32,
  cupAngle: 14,
  crease: 0.03,
};
const CHRYSANTHEMUM_PETAL = { length: 0.046, width: 0.011, widestFraction: 0.7, tipSharpness: 0.55, cupAngle: 70 };
const SUNFLOWER_PETAL: Blade = {
  length: 0.074,
  width: 0.019,
  widestFraction: 0.62,
  tipSharpness: 1,
  angles: [88, 86, 72, 80, 95],
  cupAngle: 30,
  colors: ['#d97c08', '#ec9a0c', '#fac018', '#fcd030'],
  ruffle: 0.14,
  crease: 0.04,
};
const BROAD_LEAF: Blade = {
  length: 0.09,
  width: 0.06,
  widestFraction: 0.38,
  tipSharpness: 1.2,
  angles: [-15, 0, 20, 45],
  cupAngle: -20,
  colors: ['#5c8238', '#456e30'],
  veinColor: '#a9c070',
  ruffle: 0.1,
  roughness: 0.6,
};

/** An Iceland poppy, whose stems have no leaves. */
export function createPoppy(pose: StemPose, color: Color): GroupNode {
  const colors = ['#d8d060', color, color, mixColors(color, '#ffe9c8', 0.22)];
  const petal = { ...POPPY_PETAL, angles: [86, 70, 58, 50], colors };
  const head = createGroup([
    createWhorl(petal, 2, { tiltAngle: -3, scale: 0.94, startAngle: 25 }),
    createWhorl(petal, 3, { tiltAngle: 10, startAngle: 100 }),
    createSphere(0.0052, createMatte('#a9bc52'), { position: [0, 0, 0.009], scale: [1, 1, 1.3] }),
    createStamens({ baseRadius: 0.003, tipRadius: 0.012, height: 0.014 }),
  ]);
  return createFloweringStem(head, pose, 0.0019);
}

export function createPoppyBud(pose: StemPose): GroupNode {
  const bud = createLathe('0,-1 5,1 8,9 7,18 3,23 0,24', createStone('#7f964e', 0.03));
  return createFloweringStem(bud, pose, 0.0016);
}

function createFeatheryLeaf(): GroupNode {
  const green = createMatte('#628c40');
  const threads = mapRange(10, (index) => {
    const height = 12 + Math.floor(index / 2) * 9;
    const tipX = (-1) ** index * (24 - index * 1.6);
    return createTube(`0,0,${height} ${tipX * 0.6},-1,${height + 7} ${tipX},2,${height + 19}`, [0.0007, 0.0003], green);
  });
  return createGroup([createTube('0,0,0 0,0,40 2,3,72', [0.0008, 0.0003], green), ...threads]);
}

export function createCosmos(pose: StemPose, color: Color): GroupNode {
  const colors = [mixColors(color, '#a01858', 0.55), color, color, mixColors(color, '#ffffff', 0.25)];
  const head = createGroup([
    createWhorl({ ...COSMOS_PETAL, angles: [74, 74, 84], colors }, 8),
    createFloretDisc(0.0075, 36, ['#f5c62a', '#e8a414']),
  ]);
  return createGroup([
    createFloweringStem(head, pose, 0.0015),
    arrangeLeaves(createFeatheryLeaf(), pose.path, [0.52, 0.53]),
  ]);
}

export function createChrysanthemum(pose: StemPose, color: Color, leafFractions: number[]): GroupNode {
  const random = createRandom(6);
  const colors = [darkenColor(color, 0.1), color, mixColors(color, '#fff0c8', 0.3)];
  const petal = createBlade({ ...CHRYSANTHEMUM_PETAL, angles: [30, 18, 0, -38], colors });
  const petals = mapRange(170, (index, fraction) =>
    createGroup([petal], {
      position: [0, 0, 0.006 * (1 - fraction)],
      rotation: [8 - 112 * fraction ** 0.85 + random(-4, 4), random(-5, 5), index * GOLDEN_ANGLE],
      scale: (0.5 + 0.55 * Math.sqrt(fraction)) * random(0.94, 1.04),
    }),
  );
  const leaf = createBlade({
    ...BROAD_LEAF,
    length: 0.07,
    width: 0.044,
    widestFraction: 0.5,
    tipSharpness: 0.8,
    lobeCount: 4,
  });
  return createGroup([
    createFloweringStem(createGroup(petals), pose, 0.0026, '#5f8040'),
    arrangeLeaves(leaf, pose.path, leafFractions),
  ]);
}

export function createSunflower(pose: StemPose): GroupNode {
  const bract = {
    ...SUNFLOWER_PETAL,
    length: 0.045,
    angles: [70, 82, 92, 105],
    colors: ['#8aa84e', '#4f7a34'],
    roughness: 0.6,
  };
  const head = createGroup([
    createLathe('3,-8 6,-2 16,4 26,9 0,10', createMatte('#7d9a48')),
    createWhorl(bract, 13),
    placeNode(createWhorl(bract, 9, { scale: 0.68 }), [0, 0, -0.003], 12),
    placeNode(createWhorl(SUNFLOWER_PETAL, 18, { tiltAngle: 4 }), [0, 0, 0.011]),
    placeNode(createWhorl(SUNFLOWER_PETAL, 18, { tiltAngle: -4, scale: 0.93, seed: 3 }), [0, 0, 0.011], 10),
    placeNode(createFloretDisc(0.029, 260, ['#3a3014', '#33200e', '#4a2a10', '#7a4a14']), [0, 0, 0.011]),
  ]);
  return createGroup([
    createFloweringStem(head, pose, 0.0045),
    arrangeLeaves(createBlade(BROAD_LEAF), pose.path, [0.66, 0.74]),
  ]);
}
