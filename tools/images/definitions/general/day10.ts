import type { ImageDefinition, ImageSize } from '../../imageDefinition';
import { mapRange } from '../../mapRange';
import { createPear } from '../../props/fruit/appleAndPear';
import { createCelestialDisc, createRidge } from '../../props/landscape';
import { createLeafCluster } from '../../props/leaves';
import { createFramedPrint } from '../../props/pictureFrames';
import { createWall } from '../../props/surfaces';
import { createTree } from '../../props/trees';
import { createVessel } from '../../props/vessels';
import { createRandom } from '../../random';
import { createFrontalCamera } from '../../scene/cameras';
import { defineScene } from '../../scene/defineScene';
import { createSurfaceGeometry } from '../../scene/geometry';
import { createSun } from '../../scene/lights';
import { HONEY_OAK } from '../../scene/materialPresets';
import { createMatte, createMetal, createPlaster, createStoneware } from '../../scene/materials';
import { createGroup, createMesh, placeNode } from '../../scene/nodes';
import { sampleNoise } from '../../scene/noise';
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

function createMobileScene(): Scene {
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
    preset: 'even',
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

function createMantelScene(ornaments: SceneNode[], frameSize = 0.92): Scene {
  const nodes = [createShelfBackdrop(WALL_COLOR, HONEY_OAK, 0.14), ...ornaments];
  return createStillLifeScene(nodes, {
    target: [0, 0, frameSize * 0.34],
    frameSize,
    elevation: 4,
    lightDirection: LIGHT_DIRECTION,
    preset: 'even',
  });
}

function arrangeOrnaments({
  jarX,
  printX,
  candleXs,
}: {
  jarX: number;
  printX: number;
  candleXs: number[];
}): SceneNode[] {
  const artwork =
    '<circle cx="300" cy="370" r="150" fill="#d9662f"/><rect x="90" y="400" width="420" height="220" fill="#2f4a63"/>';
  return [
    placeNode(createWhiteJar(), [jarX, 0, 0]),
    placeNode(createFramedPrint([0.22, 0.28], artwork), [printX, 0.14, 0.5]),
    ...candleXs.map((x) => placeNode(createCandlestick(), [x, 0, 0])),
  ];
}

function getHillHeight(x: number, y: number): number {
  return -0.022 * (x + 2.2) ** 2 - 0.02 * y ** 2 + 0.12 * sampleNoise(x * 0.6, y * 0.6);
}

function createGrassyHill(): GroupNode {
  const random = createRandom(2);
  const ground = createSurfaceGeometry((u, v) => {
    const [x, y] = [(u - 0.5) * 12, v * 12 - 9];
    return [x, y, getHillHeight(x, y)];
  });
  const tuft = createLeafCluster(0.2, ['#3a4628', '#8c8450'], { leafCount: 160, leafLength: 0.09, widthRatio: 0.1 });
  const tufts = mapRange(2600, () => {
    const [x, y] = [random(-4.8, 4.8), random(-8, 1.5)];
    // The negative scale turns hanging leaves into upright blades.
    return placeNode(tuft, [x, y, getHillHeight(x, y) - 0.2], random(0, 360), [1, 1, -random(1.1, 1.6)]);
  });
  return createGroup([createMesh(ground, createMatte('#3a4028')), ...tufts]);
}

function createTreeAndMoonScene(): Scene {
  return {
    nodes: [
      createGrassyHill(),
      placeNode(
        createTree(['#2a3f2a', '#66763a'], { seed: 3, leafCount: 44, leafLength: 0.055 }),
        [-1.4, 0, -0.05],
        0,
        0.95,
      ),
      placeNode(createRidge([520, 46], '#b99aa4', '#dcb2a4', 3), [90, 600, -24]),
      placeNode(createRidge([260, 24], '#8c7c92', '#bf9ea2', 6), [50, 300, -22]),
      placeNode(createRidge([150, 13], '#5f5c72', '#8f7f90', 2), [24, 150, -18]),
      createCelestialDisc([5.4, 20, 11.6], 0.55, '#fff3d6'),
      createSun({ direction: [-1, -0.5, 0.2], strength: 1, color: '#ffc890', angularSize: 14 }),
    ],
    sky: { color: '#c4c4ec', horizonColor: '#f0d0c4', strength: 0.7, backdrop: ['#eebfa4', '#2a4a86'] },
    haze: { color: '#b99aa4', halfDistance: 420 },
    camera: createFrontalCamera([-1.6, 8.4], 0.6),
    sampleCount: 8,
  };
}

function defineOrnament(name: string, createNode: () => SceneNode, size: ImageSize, height: number): ImageDefinition {
  return defineCutout(`general_10_${name}`, createNode, size, {
    target: [0, 0, height / 2],
    frameSize: height * 1.08,
    elevation: 4,
    lightDirection: LIGHT_DIRECTION,
    preset: 'even',
  });
}

export default [
  defineScene('general_10_mobile', createMobileScene),
  defineScene('general_10_mirrored', () =>
    createMantelScene(arrangeOrnaments({ jarX: 0, printX: 0, candleXs: [-0.24, 0.24] })),
  ),
  defineScene('general_10_offset', () =>
    createMantelScene(arrangeOrnaments({ jarX: -0.19, printX: -0.07, candleXs: [0.18, 0.27] })),
  ),
  defineScene('general_10_tree', createTreeAndMoonScene),
  defineScene('general_10_shelf', () => createMantelScene([], 0.72), { size: [720, 720] }),
  defineOrnament('jar', createWhiteJar, [440, 440], 0.204),
  defineOrnament('candle', createCandlestick, [180, 580], 0.27),
  defineOrnament('pear', createPear, [180, 256], 0.118),
];
