import { createPiercedWall } from '../../props/architecture';
import { createBicycle } from '../../props/bicycle';
import { createSailingBoat } from '../../props/boats';
import { createTiledCoping } from '../../props/chineseGarden';
import { createLemon } from '../../props/fruit/citrus';
import { createPaintedSky, createRidge } from '../../props/landscape';
import { createPottedGeranium } from '../../props/pottedPlants';
import { createBeachHut, createDeckchair, createParasol } from '../../props/seaside';
import { createBoulder } from '../../props/stones';
import { createClimber, createShutteredWindow, createStreetDoor } from '../../props/street';
import { createPaving, createWall } from '../../props/surfaces';
import { createTree } from '../../props/trees';
import { createFrontalCamera } from '../../scene/cameras';
import { defineScene } from '../../scene/defineScene';
import { createClearSky } from '../../scene/lightRigs';
import { createSun } from '../../scene/lights';
import { createMatte, createPlaster, createStone } from '../../scene/materials';
import { placeInstances, placeNode, rotateNode } from '../../scene/nodes';
import { createArchOutline, createPolygonOutline } from '../../scene/outlines';
import { parsePoints3 } from '../../scene/points';
import { createBox, createExtrusion, createPlane, createSphere } from '../../scene/primitives';
import { offsetPoint } from '../../scene/transforms';
import type { Point2, Point3, Scene } from '../../scene/types';
import { createOpenSea, createSeashore } from './seashore';

const SUMMER_SKY_COLORS = ['#dcebee', '#9cc8e6', '#5f9fd8'];

/** The opening is a regular polygon, which reads as a circle when sideCount is high. */
function createGardenGateScene(sideCount: number, radius: number): Scene {
  function createOutline(outlineRadius: number): Point2[] {
    return createPolygonOutline(sideCount, outlineRadius, { centerHeight: 1.1 });
  }
  return {
    nodes: [
      createPaving('#b5b0a4', [12, 14]),
      createPiercedWall([10, 0.3, 3.1], [createOutline(radius)], createPlaster('#efece4', 0)),
      createExtrusion(createOutline(radius + 0.08), 0.36, createStone('#6c6f72'), {
        holes: [createOutline(radius - 0.04)],
        position: [0, -0.03, 0],
      }),
      placeNode(createTiledCoping(8), [0, 0.15, 3.05]),
      createWall(createPlaster('#f1ead8', 0), 5.5, [14, 3.6]),
      placeNode(
        createTree(['#c9381c', '#f08a2c'], { seed: 2, leafCount: 14, leafLength: 0.07 }),
        [0.4, 3.4, 0],
        0,
        0.6,
      ),
      createSphere(1, createStone('#6c7a3c', 0.7), { position: [0, 3.1, 0], scale: [1.5, 1, 0.12] }),
      placeNode(createBoulder([0.36, 0.3, 0.6], '#8a8c88', 2), [-0.6, 2.8, 0.25]),
      createSun({ direction: [-1, -0.22, 0.9], strength: 2.1 }),
    ],
    sky: { ...createClearSky(0.85), backdrop: ['#dfe9ea', '#9cc0dc'] },
    camera: createFrontalCamera([-0.65, 3.75]),
    sampleCount: 6,
  };
}

function createDeckchairBeachScene(focalLength: number, target: Point3): Scene {
  const cameraPosition: Point3 = [0, -20, 4];
  const huts = ['#4f86a0', '#e6b84c', '#7fa58a', '#d9785a'].map((color, index) =>
    placeNode(createBeachHut(color), [-3.6 - index * 2.4, 3, 0]),
  );
  return {
    nodes: [
      createSeashore(9, cameraPosition),
      createPaintedSky(SUMMER_SKY_COLORS, { cloudColor: '#f6f6f0', extent: 0.19, seed: 4 }),
      rotateNode(createDeckchair('#d9482a'), 25),
      ...huts,
      ...parsePoints3('-2.6,-0.4,0 -3.9,-2.6,0 -5.2,-1,0 -2,-4.6,0', 'm').map((position, index) =>
        placeNode(createDeckchair(index % 2 ? '#2f5f8f' : '#e0a530'), position, 30 - index * 14),
      ),
      placeNode(createParasol('#2f5f8f'), [-4.5, -1.6, 0]),
      placeNode(createParasol('#d9482a'), [-2.9, -4, 0]),
      createSun({ direction: [0.8, -0.8, 1], strength: 1.35 }),
    ],
    sky: createClearSky(),
    camera: { position: cameraPosition, target, focalLength },
    sampleCount: 8,
  };
}

function createYellowHouseScene(): Scene {
  const shutteredWindow = createShutteredWindow('#4f8578');
  return {
    nodes: [
      createPaving('#cfc4ae', [10, 10]),
      createWall(createPlaster('#efd3a0', 0.004), 0, [10, 7]),
      placeNode(createStreetDoor('#2f5a80'), [-1.1, 0, 0]),
      placeInstances(shutteredWindow, parsePoints3('-1.1,0,3.5 1.2,0,3.5 1.2,0,1.4', 'm')),
      placeNode(createBicycle('#b8382a'), [1.25, -0.4, 0]),
      placeNode(createPottedGeranium('#e0402e'), [-0.08, -0.4, 0]),
      createClimber('-2.1,-0.1,0 -2.05,-0.05,1.2 -2.1,-0.05,2 -1.9,-0.05,2.6 -1.3,-0.05,2.85 -0.7,-0.05,2.85', [
        '#c92a72',
        '#ee6aa0',
      ]),
      createSun({ direction: [-1, -0.75, 0.85], strength: 1.6 }),
    ],
    sky: createClearSky(),
    camera: createFrontalCamera([-0.7, 5.5]),
  };
}

function createSeaWindowScene(): Scene {
  const cameraPosition: Point3 = [0.75, -4.2, 1.6];
  const opening = createArchOutline(0.95, 1.45).map(([x, z]): Point2 => [x, z + 0.85]);
  return {
    nodes: [
      createPiercedWall([8, 0.6, 5], [opening], createPlaster('#f0dcc0')),
      createBox([1.15, 0.7, 0.05], createStone('#c9764c'), { position: [0, 0.24, 0.81] }),
      placeNode(createOpenSea(60, offsetPoint(cameraPosition, [0, 0, 12])), [0, 0, -12]),
      placeNode(createPaintedSky(SUMMER_SKY_COLORS, { cloudColor: '#f6f6f0', extent: 0.2, seed: 2 }), [0, 0, -14]),
      placeNode(createRidge([420, 62], '#7fa3bd', '#b4cdd9', 3), [-700, 2600, -12]),
      createPlane([400, 60], createMatte('#2b8c9c'), { position: [0, 30, -12] }),
      placeNode(createSailingBoat('#ffffff', '#ffffff'), [-21, 150, -12], -50, 1.5),
      placeNode(createLemon(), [-0.2, 0.06, 0.86], 20, 1.4),
      createSun({ direction: [1, 0.5, 1], strength: 1.8 }),
    ],
    sky: { ...createClearSky(1), color: '#f0ece6', backdrop: ['#cfe6f2', '#1f7fd9'] },
    camera: { position: cameraPosition, target: [0, 0, 1.52], focalLength: 66 },
  };
}

export default [
  defineScene('general_13_moon_gate', () => createGardenGateScene(72, 1.2)),
  defineScene('general_13_hexagonal_gate', () => createGardenGateScene(6, 1.33)),
  defineScene('general_13_wide_beach', () => createDeckchairBeachScene(78, [-2.6, 0, 1.2])),
  defineScene('general_13_one_chair', () => createDeckchairBeachScene(170, [0.1, 0, 1.1])),
  defineScene('general_13_house', createYellowHouseScene, { size: [1440, 1800] }),
  defineScene('general_13_window', createSeaWindowScene),
];
