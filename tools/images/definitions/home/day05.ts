import { mapRange } from '../../mapRange';
import { createWickerBasket } from '../../props/baskets';
import { createArmchair } from '../../props/chairs';
import { createPottedPlant } from '../../props/pottedPlants';
import { createRoom } from '../../props/room';
import { createCushion, createFoldedCloth, createThrow } from '../../props/softFurnishings';
import { createStool, STOOL_HEIGHT } from '../../props/stools';
import { createTabletop, createTiling, createWall } from '../../props/surfaces';
import { createWrinkledCloth } from '../../props/textiles';
import { createJug, createVessel } from '../../props/vessels';
import { createLevelCamera } from '../../scene/cameras';
import { defineScene } from '../../scene/defineScene';
import {
  createFabric,
  createGlaze,
  createMetal,
  createPaint,
  createPlaster,
  createReliefFabric,
  createStone,
  createWood,
} from '../../scene/materials';
import { createGroup, placeNode, repeatNode } from '../../scene/nodes';
import { createHoop, createRods } from '../../scene/primitives';
import { createKnitTile } from '../../scene/tiles';
import { offsetPoint } from '../../scene/transforms';
import type { Color, Material, Point3, Scene, SceneNode } from '../../scene/types';
import { createFloorPlant, createSeatCushion } from './furnishings';
import { FURNITURE_OAK, FURNITURE_WALNUT } from './materials';
import { createDaylitScene, createSunlitScene } from './roomScenes';

const CHAIR_POSITION: Point3 = [-0.2, -0.72, 0];
const CHAIR_ANGLE = 16;
const PLANT_POSITION: Point3 = [0.5, -0.3, 0];
const KNIT_TILE = createKnitTile([12, 16]);

function createChunkyKnit(color: Color, tileSize: number): Material {
  return createReliefFabric(color, { tile: KNIT_TILE, size: tileSize, bumpDepth: tileSize / 70 }, 0.38);
}

function createBasketAndJugScene(): Scene {
  const nodes = [
    createWall(createPlaster('#d9cdb8', 0.005), 0.24),
    createTabletop(createWood('#a9794a', 0.4), [2, 0.9]),
    placeNode(createWickerBasket(0.13, 0.2), [-0.1, 0.08, 0]),
    createCushion(0.25, createChunkyKnit('#c9683c', 0.2), {
      position: [-0.1, 0.08, 0.12],
      rotation: [-8, -8, 10],
      scale: [0.85, 1.6, 1],
    }),
    placeNode(createJug(createGlaze('#27485c')), [0.15, 0.02, 0], 10, 1.1),
    createWrinkledCloth([0.3, 0.2], createFabric('#ece4d2'), { position: [0.03, -0.2, 0], rotation: [0, 0, -12] }),
    placeNode(createVessel('bowl', createMetal('#e0b86a', 0.3)), [0.02, -0.18, 0.004], 0, 0.85),
  ];
  return createSunlitScene(
    nodes,
    { position: [0, -1.5, 0.55], target: [0, 0, 0.15], focalLength: 78 },
    [0.2, 0.24, 0.5],
  );
}

function createSmoothFurnishings(): SceneNode[] {
  const glaze = createPaint('#efe8d8', 0.12);
  return [
    placeNode(createSeatCushion({ ...createPaint('#efe6d2', 0.35), sheen: 0.5 }, 0), CHAIR_POSITION, CHAIR_ANGLE),
    placeNode(createVessel('cylinderVase', glaze), PLANT_POSITION, 0, [4.4, 4.4, 1.75]),
  ];
}

function createTexturedFurnishings(): SceneNode[] {
  const knit = createChunkyKnit('#f4ebd8', 0.5);
  const blanket = createThrow(
    0.34,
    '0.52,0.6 0.48,0.86 0.38,0.91 0.29,0.84 0.21,0.6 0.14,0.46 -0.1,0.455 -0.34,0.47 -0.41,0.38 -0.42,0.12',
    knit,
  );
  const jute = createChunkyKnit('#d2b280', 0.35);
  const rugCoils = mapRange(27, (index) => createHoop(0.03 + index * 0.03, 0.017, jute, { scale: [1, 1, 0.6] }));
  return [
    placeNode(
      createGroup([placeNode(blanket, [-0.12, 0, 0]), placeNode(createSeatCushion(knit, 0), [0.04, -0.03, 0.02])]),
      CHAIR_POSITION,
      CHAIR_ANGLE,
    ),
    placeNode(createWickerBasket(0.2, 0.3), PLANT_POSITION),
    createGroup(rugCoils, { position: [0, -1.05, 0.002] }),
  ];
}

function createArmchairScene(furnishings: SceneNode[]): Scene {
  const nodes = [
    createRoom('#ddd6c8', '#8f6a48'),
    placeNode(createArmchair(createPaint('#b0703c', 0.36), FURNITURE_WALNUT), CHAIR_POSITION, CHAIR_ANGLE),
    placeNode(createFloorPlant(2.05), offsetPoint(PLANT_POSITION, [0, 0, 0.02])),
    ...furnishings,
  ];
  return createDaylitScene(nodes, createLevelCamera([0, -3.8, 1.35], [0, -0.6, 0.5], 1.85));
}

function createBathroomScene(): Scene {
  const wallTiles = createTiling(
    ['#e9eeec', '#dfe8e6'].map((color) => createPaint(color, 0.12)),
    [0.2, 0.1],
    [11, 20],
    { groutColor: '#b5b8b2', rowOffset: 0.5 },
  );
  const towel = createThrow(
    0.36,
    '-0.035,0.82 -0.04,1.12 -0.065,1.16 -0.09,1.12 -0.09,0.9 -0.09,0.62',
    createFabric('#c9784c', 0.9),
  );
  const nodes = [
    createGroup([wallTiles], { position: [0, 0, 1], rotation: [90, 0, 0] }),
    placeNode(createTiling([createStone('#6f8a8c'), createStone('#789394')], [0.2, 0.2], [12, 10]), [0, -1, 0]),
    createRods(
      '-0.08,-0.075,1.14 0.5,-0.075,1.14; -0.06,0,1.14 -0.06,-0.075,1.14; 0.48,0,1.14 0.48,-0.075,1.14',
      0.01,
      createMetal('#d5d5d2', 0.15),
    ),
    placeNode(towel, [0.21, 0, 0]),
    placeNode(createStool(FURNITURE_OAK), [-0.26, -0.26, 0]),
    placeNode(createPottedPlant(), [-0.26, -0.26, STOOL_HEIGHT], 0, 1.05),
    placeNode(createWickerBasket(0.17, 0.26), [0.26, -0.26, 0]),
    placeNode(
      repeatNode(createFoldedCloth([0.23, 0.2, 0.08], createFabric('#f0e9da', 0.7)), 2, [0, 0, 0.08]),
      [0.26, -0.26, 0.19],
    ),
  ];
  return createDaylitScene(nodes, createLevelCamera([-0.3, -3.4, 1.1], [0.02, -0.15, 0.62], 1.65));
}

export default [
  defineScene('home_05_surfaces', createBasketAndJugScene),
  defineScene('home_05_smooth', () => createArmchairScene(createSmoothFurnishings())),
  defineScene('home_05_textured', () => createArmchairScene(createTexturedFurnishings())),
  defineScene('home_05_bathroom', createBathroomScene),
];
