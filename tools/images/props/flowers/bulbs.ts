import { mapRange } from '../../mapRange';
import { createGradient, mixColors } from '../../scene/colors';
import { createSurfaceGeometry, paintGeometry } from '../../scene/geometry';
import { createMatte } from '../../scene/materials';
import { createGroup, createMesh, placeNode, rotateNode } from '../../scene/nodes';
import { getPolarPoint } from '../../scene/points';
import { createLathe, createTube } from '../../scene/primitives';
import type { Color, GroupNode, MeshNode } from '../../scene/types';
import { type Blade, createBlade, createWhorl, PETAL_MATERIAL } from './blade';
import { attachToStem, createFloweringStem, type StemPose } from './stem';

const TULIP_PETAL = {
  length: 0.074,
  width: 0.05,
  widestFraction: 0.48,
  tipSharpness: 0.55,
  cupAngle: 62,
  ruffle: 0.02,
};

const TULIP_LEAF: Blade = {
  length: 0.17,
  width: 0.046,
  widestFraction: 0.4,
  tipSharpness: 1.1,
  angles: [2, 10, 20, 40, 78],
  cupAngle: 50,
  colors: ['#8fae62', '#5f8a54', '#58824f'],
  ruffle: 0.14,
  roughness: 0.5,
};

const IRIS_FALL: Blade = {
  length: 0.078,
  width: 0.04,
  widestFraction: 0.72,
  tipSharpness: 0.6,
  angles: [25, 45, 85, 135, 165],
  cupAngle: -22,
  colors: ['#8c9a58', '#7468c4', '#5b4cb8', '#4b3aa6'],
  veinColor: '#ffe45c',
  ruffle: 0.09,
};

const NARCISSUS_PETAL: Blade = {
  length: 0.03,
  width: 0.023,
  widestFraction: 0.55,
  tipSharpness: 0.8,
  angles: [80, 88, 92],
  cupAngle: 18,
  colors: ['#f1efc0', '#fdfaf0', '#fdfaf0'],
};

interface TulipLeaves {
  /** Where each leaf joins the stem, as a fraction of its length. */
  leafFractions?: number[];
  /** Rotation of the first leaf about the stem. Its sign alternates from leaf to leaf. */
  leafAngle?: number;
}

export function createTulip(
  pose: StemPose,
  color: Color,
  { leafFractions = [], leafAngle = 0 }: TulipLeaves = {},
): GroupNode {
  const colors = ['#d9dc96', color, color, mixColors(color, '#fff2dc', 0.3)];
  const petal = { ...TULIP_PETAL, angles: [88, 50, 14, 0, -8, -26], colors };
  const head = createGroup([
    createWhorl(petal, 3, { scale: 0.95, tiltAngle: -2 }),
    createWhorl(petal, 3, { startAngle: 60, tiltAngle: 5 }),
  ]);
  const leaves = leafFractions.map((fraction, index) =>
    attachToStem(createBlade(TULIP_LEAF, index), pose.path, fraction, leafAngle * (-1) ** index, 1 - 0.22 * index),
  );
  return createGroup([createFloweringStem(head, pose, 0.0034, '#93b062'), ...leaves]);
}

export function createIris(pose: StemPose, headAngle: number): GroupNode {
  const standard = {
    ...IRIS_FALL,
    length: 0.06,
    width: 0.02,
    angles: [25, 28, 12, -8],
    cupAngle: 35,
    veinColor: undefined,
  };
  const sheath = { ...TULIP_LEAF, length: 0.06, width: 0.016, angles: [8, 3, 0, 6], cupAngle: 90 };
  const head = createGroup([
    createWhorl(IRIS_FALL, 3, { startAngle: headAngle + 180 }),
    createWhorl({ ...standard, colors: ['#8c9a58', '#7f72d0', '#8678d6'] }, 3, { startAngle: headAngle }),
    createWhorl({ ...standard, colors: ['#8678d6', '#b0a6e8'] }, 3, {
      startAngle: headAngle + 180,
      tiltAngle: 24,
      scale: 0.62,
    }),
    placeNode(createWhorl(sheath, 2), [0, 0, -0.045]),
  ]);
  return createFloweringStem(head, pose, 0.0034, '#63904a');
}

/** The strap-shaped leaf of an iris or a narcissus. A positive bendAngle curves it to the right. */
export function createStrapLeaf(length: number, width: number, bendAngle: number): GroupNode {
  const angles = mapRange(5, (_, fraction) => Math.abs(bendAngle) * (0.12 + fraction ** 2));
  const colors = ['#a9c078', '#5d8f48', '#4c7f44'];
  const leaf = createBlade({
    ...TULIP_LEAF,
    length,
    width,
    angles,
    colors,
    cupAngle: 22,
    widestFraction: 0.3,
    tipSharpness: 0.6,
  });
  return rotateNode(leaf, -48 * Math.sign(bendAngle));
}

export function createNarcissus(pose: StemPose): GroupNode {
  const head = createGroup([
    createWhorl(NARCISSUS_PETAL, 3),
    createWhorl(NARCISSUS_PETAL, 3, { startAngle: 60, tiltAngle: 7 }),
    createLathe('0,2 5,3 7.5,8 9.5,12 8.5,12 6,7 0,4', { ...createMatte('#f9b418'), emission: 0.1 }),
  ]);
  return createFloweringStem(head, pose, 0.0024);
}

/** The rolled bract of a calla lily, open towards -Y. */
function createSpathe(): MeshNode {
  const getColor = createGradient('#8fb05c', '#e6ebbc', '#fbf7e8', '#fdfaf2', '#fdfaf2');
  const surface = createSurfaceGeometry(
    (u, v) => {
      const tipWeight = 1 - Math.abs(2 * u - 1);
      const height = 0.045 + 0.04 * Math.sin((tipWeight * Math.PI) / 2) + 0.03 * tipWeight ** 4;
      const flare = 0.004 + 0.02 * Math.sqrt(tipWeight) + 0.016 * tipWeight ** 8;
      const radius = 0.0036 + (0.011 + 0.002 * u) * v + flare * v ** 4;
      return [...getPolarPoint(radius, 90 + (u - 0.5) * 410), height * (v - 0.16 * v ** 8) - 0.002];
    },
    [64, 28],
  );
  return createMesh(
    paintGeometry(surface, (_, [, v]) => getColor(v)),
    PETAL_MATERIAL,
    { smoothAngle: 180 },
  );
}

export function createCalla(pose: StemPose, headAngle: number): GroupNode {
  const spadix = createTube('0,0,20 0,-1,50 0,0,72', [0.003, 0.004, 0.004, 0.0034, 0.002], createMatte('#f7c22e'));
  return createFloweringStem(
    createGroup([createSpathe(), spadix], { rotation: [0, 0, headAngle] }),
    pose,
    0.0048,
    '#86aa56',
  );
}
