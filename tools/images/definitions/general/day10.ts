import type { ImageDefinition, ImageSize } from '../../imageDefinition';
import { createPear } from '../../props/fruit';
import { createCelestialDisc } from '../../props/landscape';
import { createFramedPrint } from '../../props/pictureFrames';
import { createWall } from '../../props/surfaces';
import { createTree } from '../../props/trees';
import { createVessel } from '../../props/vessels';
import { createFrontalCamera } from '../../scene/cameras';
import { defineScene } from '../../scene/defineScene';
import { createSurfaceGeometry } from '../../scene/geometry';
import { createClearSky } from '../../scene/lightRigs';
import { createSun } from '../../scene/lights';
import { OAK } from '../../scene/materialPresets';
import { createMatte, createMetal, createPlaster, createStoneware } from '../../scene/materials';
import { createGroup, createMesh, placeNode } from '../../scene/nodes';
import { createCylinder, createLathe, createRods, createTube } from '../../scene/primitives';
import type { Color, GroupNode, MeshNode, Point2, Point3, Scene, SceneNode } from '../../scene/types';
import { createShelfBackdrop } from '../../stillLife/backdrops';
import { defineCutout } from '../../stillLife/defineCutout';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';

const WALL_COLOR = '#7f9488';
const LIGHT_DIRECTION: Point3 = [-0.5, -1, 0.6];

function createHangingDisc(radius: number, color: Color, [x, z]: Point2): MeshNode {
  return createCylinder(radius, 0.004, createMatte(color), { position: [x, 0, z - radius], rotation: [90, 0, 0] });
}

function createMobile(): Scene {
  const wire = createMatte('#2a2826');
  const nodes = [
    createWall(createPlaster('#efe8da', 0), 0.16),
    createRods(
      '-0.22,0,0.8 -0.08,0,0.86 0.17,0,0.82; 0.04,0,0.62 0.17,0,0.67 0.3,0,0.65; -0.08,0,0.38 0.04,0,0.43 0.16,0,0.39',
      0.003,
      wire,
    ),
    createRods(
      '-0.08,0,0.86 -0.08,0,1.6; -0.22,0,0.8 -0.22,0,0.72; 0.17,0,0.82 0.17,0,0.67; 0.3,0,0.65 0.3,0,0.58; 0.04,0,0.62 0.04,0,0.43; -0.08,0,0.38 -0.08,0,0.27; 0.16,0,0.39 0.16,0,0.32',
      0.0012,
      wire,
    ),
    createHangingDisc(0.125, '#cf452a', [-0.22, 0.725]),
    createHangingDisc(0.058, '#22262c', [0.3, 0.585]),
    createHangingDisc(0.045, '#e6ad30', [-0.08, 0.275]),
    createHangingDisc(0.04, '#2c5590', [0.16, 0.325]),
  ];
  return createStillLifeScene(nodes, {
    target: [0.02, 0, 0.55],
    frameSize: 1.08,
    elevation: 0,
    lightDirection: LIGHT_DIRECTION,
  });
}

function createCandlestick(): GroupNode {
  return createGroup([
    createLathe('0,0 36,1 36,6 12,16 7,40 12,52 7,64 7,92 15,102 15,116 0,116', createMetal('#d9b06a', 0.35)),
    createLathe('0,110 10,112 10,150 8.5,250 6,260 0,262', createMatte('#f6efdc')),
    createTube('0,0,260 1,0,270', 0.0008, createMatte('#2a2826')),
  ]);
}

function createWhiteJar(): MeshNode {
  return createVessel('moonJar', createStoneware('#efe8d8'));
}

function createMantel(ornaments: SceneNode[], frameSize = 0.92): Scene {
  const nodes = [createShelfBackdrop(WALL_COLOR, OAK, 0.14), ...ornaments];
  return createStillLifeScene(nodes, {
    target: [0, 0, frameSize * 0.34],
    frameSize,
    elevation: 4,
    lightDirection: LIGHT_DIRECTION,
  });
}

function arrangeOrnaments(jarX: number, printX: number, candleXs: number[]): SceneNode[] {
  const artwork =
    '<circle cx="300" cy="370" r="150" fill="#d9662f"/><rect x="90" y="400" width="420" height="220" fill="#2f4a63"/>';
  return [
    placeNode(createWhiteJar(), [jarX, 0, 0]),
    placeNode(createFramedPrint([0.22, 0.28], artwork), [printX, 0.14, 0.5]),
    ...candleXs.map((x) => placeNode(createCandlestick(), [x, 0, 0])),
  ];
}

function createTreeAndMoon(): Scene {
  const hill = createSurfaceGeometry((u, v) => [
    (u - 0.5) * 24,
    (v - 0.5) * 24,
    -0.012 * ((u - 0.42) * 24) ** 2 - 0.02 * ((v - 0.5) * 24) ** 2,
  ]);
  return {
    nodes: [
      createMesh(hill, createPlaster('#8a8a4c', 0.03)),
      placeNode(createTree(['#2f4a2c', '#66803a'], { leafCount: 170 }), [-1.5, 0, -0.05]),
      createCelestialDisc([5.4, 20, 11.6], 0.62, '#fff3d6'),
      createSun({ direction: [-1, -0.7, 0.3], strength: 1.2, color: '#ffc890', angularSize: 10 }),
    ],
    sky: { ...createClearSky(0.45), backdrop: ['#eab9a0', '#1f4a8c'] },
    camera: createFrontalCamera([-1.6, 8.4], 0.6),
  };
}

function defineOrnament(name: string, createNode: () => SceneNode, size: ImageSize, height: number): ImageDefinition {
  return defineCutout(`general_10_${name}`, createNode, size, {
    target: [0, 0, height / 2],
    frameSize: height * 1.08,
    elevation: 4,
    lightDirection: LIGHT_DIRECTION,
  });
}

export default [
  defineScene('general_10_mobile', createMobile),
  defineScene('general_10_mirrored', () => createMantel(arrangeOrnaments(0, 0, [-0.24, 0.24]))),
  defineScene('general_10_offset', () => createMantel(arrangeOrnaments(-0.19, -0.07, [0.18, 0.27]))),
  defineScene('general_10_tree', createTreeAndMoon),
  defineScene('general_10_shelf', () => createMantel([], 0.72), { size: [720, 720] }),
  defineOrnament('jar', createWhiteJar, [440, 440], 0.204),
  defineOrnament('candle', createCandlestick, [180, 580], 0.27),
  defineOrnament('pear', createPear, [180, 256], 0.118),
];
