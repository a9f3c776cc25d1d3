import { mapRange } from '../../mapRange';
import { createRowingBoat } from '../../props/boats';
import { createPaintedSky, createRidge, createStillWater } from '../../props/landscape';
import { createTree } from '../../props/trees';
import { createRandom } from '../../random';
import { mixColors } from '../../scene/colors';
import { createSun } from '../../scene/lights';
import { createMatte, createStone } from '../../scene/materials';
import { createGroup, placeNode, repeatNode } from '../../scene/nodes';
import { createSemicircleOutline } from '../../scene/outlines';
import { getPolarPoint } from '../../scene/points';
import { createBox, createExtrusion, createTube } from '../../scene/primitives';
import { sampleRunningBond, TILES } from '../../scene/tiles';
import type { GroupNode, Point2, Point3, Scene, TileSample } from '../../scene/types';
import { defineCaseScene } from './defineCaseImage';

const ARCH_RADIUS = 3;
const HALF_LENGTH = 10;
const BRIDGE_WIDTH = 1.8;
const VOUSSOIR_COUNT = 23;
const MIST_COLOR = '#f3dcc0';

function getDeckHeight(x: number): number {
  return 0.5 + 3.15 * Math.exp(-((x / 5.6) ** 2));
}

function createArchRing(): GroupNode {
  const random = createRandom(2);
  const stones = mapRange(VOUSSOIR_COUNT, (index) => {
    const [startAngle, endAngle] = [index + 0.03, index + 0.97].map((position) => (position * 180) / VOUSSOIR_COUNT);
    const [innerRadius, outerRadius] = [ARCH_RADIUS - 0.03, ARCH_RADIUS + 0.36];
    const outline = [
      getPolarPoint(innerRadius, startAngle),
      getPolarPoint(outerRadius, startAngle),
      getPolarPoint(outerRadius, endAngle),
      getPolarPoint(innerRadius, endAngle),
    ];
    return createExtrusion(outline, BRIDGE_WIDTH + 0.12, createStone(mixColors('#cfc6b4', '#a39c8e', random()), 2), {
      position: [0, -0.06, 0],
    });
  });
  return createGroup(stones);
}

function sampleMasonry(u: number, v: number): TileSample {
  const { isJoint, shade } = sampleRunningBond([u, v], [5, 12], [0.035, 0.08]);
  const [stoneMix] = TILES.stone(u, v);
  return [isJoint ? 1 : 0.4 * shade + 0.3 * stoneMix, 0];
}

function createArchBridge(): GroupNode {
  const stone = createStone('#c4bcab', 2);
  const deck = mapRange(41, (_, fraction): Point2 => {
    const x = HALF_LENGTH * (2 * fraction - 1);
    return [x, getDeckHeight(x)];
  });
  const arch = createSemicircleOutline(ARCH_RADIUS, 49);
  const railing = createGroup([
    ...[0, 0.3, 0.58].map((height) =>
      createTube(
        deck.map(([x, z]): Point3 => [x, 0, z + height]),
        height ? 0.05 : 0.1,
        stone,
      ),
    ),
    ...deck
      .filter((_, index) => index % 2)
      .map(([x, z]) => createBox([0.15, 0.15, 0.82], stone, { position: [x, 0, z], bevelRadius: 0.03 })),
  ]);
  const masonry = { ...createMatte('#8f8b80'), secondColor: '#45483f', pattern: { tile: sampleMasonry, size: 3.6 } };
  return createGroup([
    createExtrusion([...deck, [HALF_LENGTH, 0], ...arch, [-HALF_LENGTH, 0]], BRIDGE_WIDTH, masonry),
    createArchRing(),
    repeatNode(railing, 2, [0, BRIDGE_WIDTH, 0]),
  ]);
}

function createBridgeScene(): Scene {
  return {
    nodes: [
      createStillWater('#a9b9b4', 0.003),
      createPaintedSky([MIST_COLOR, '#f3cfae', '#c9d3d3', '#8fb2cc'], { cloudColor: '#fbe6cf', extent: 0.36 }),
      placeNode(createRidge([1700, 190], '#bcc4c4', MIST_COLOR, 3), [130, 800, 0]),
      placeNode(createRidge([1100, 100], '#9fb0ae', MIST_COLOR, 6), [-140, 500, 0]),
      createArchBridge(),
      placeNode(
        createTree(['#c9481f', '#f0a035'], { seed: 3, leafCount: 44, leafLength: 0.045 }),
        [-6, 4.5, 0.6],
        0,
        1.8,
      ),
      placeNode(createTree(['#6c8438', '#c9b847'], { seed: 5, leafCount: 44, leafLength: 0.05 }), [6.8, 5, 1], 0, 1.45),
      placeNode(createRowingBoat('#b5351f'), [0.9, 20, 0], 12),
      createSun({ direction: [-1, -0.5, 0.35], strength: 1.5, color: '#ffdcae', angularSize: 3 }),
    ],
    sky: { color: '#c4d6ee', horizonColor: MIST_COLOR, strength: 0.6 },
    camera: { position: [0, -26, 1.1], target: [0, 0, 0.3], focalLength: 62 },
  };
}

export default [defineCaseScene('case_moon_bridge', createBridgeScene)];
