import { createWickerBasket } from '../../props/baskets';
import { createBookStack } from '../../props/books';
import { createArmchair, createSpindleChair } from '../../props/chairs';
import { createPacket, createToteBag } from '../../props/household';
import { createPottedGeranium, createPottedPlant } from '../../props/pottedPlants';
import { createRightWall, createRoom } from '../../props/room';
import { createFloorLamp } from '../../props/roomLamps';
import { createCushion } from '../../props/softFurnishings';
import { createStool, STOOL_HEIGHT } from '../../props/stools';
import { createTiling } from '../../props/surfaces';
import { createRoundTable } from '../../props/tables';
import { createMug } from '../../props/teaware';
import { createTree } from '../../props/trees';
import { createLevelCamera } from '../../scene/cameras';
import { defineScene } from '../../scene/defineScene';
import { createFabric, createGlaze, createMatte, createPaint, createPlaster, createStone } from '../../scene/materials';
import { createGroup, placeNode, repeatNode } from '../../scene/nodes';
import { parsePoints2 } from '../../scene/points';
import { createBox, createPlane, createRods } from '../../scene/primitives';
import type { GroupNode, Scene, SceneNode } from '../../scene/types';
import { createFloorPlant, createSeatCushion } from './furnishings';
import { BOOK_COLORS, FURNITURE_OAK, FURNITURE_WALNUT, OCHRE_WOOL } from './materials';
import { createWallPrint } from './prints';
import { createDaylitScene, createLamplitScene } from './roomScenes';

const WALL_COLOR = '#d5d0c2';
const CORNER_X = 0.95;
const CAMERA = createLevelCamera([-1.6, -4.2, 1.3], [0.22, -0.5, 0.92], 2.95);

function createRoomCorner(): GroupNode {
  return createGroup([createRoom(WALL_COLOR), createRightWall(WALL_COLOR, CORNER_X)]);
}

function createChair(): GroupNode {
  return createGroup([createArmchair(createFabric('#41648a', 0.6)), createSeatCushion(OCHRE_WOOL, 0)]);
}

function createClutter(): SceneNode[] {
  const carton = createGroup([
    createBox([0.42, 0.32, 0.26], createMatte('#c29a66')),
    createBox([0.05, 0.322, 0.261], createPaint('#a87a44')),
    createBox([0.11, 0.002, 0.07], createMatte('#f4eee0'), { position: [0.12, -0.16, 0.12] }),
  ]);
  return [
    placeNode(carton, [0.62, -1.15, 0], -8),
    placeNode(carton, [0.64, -1.13, 0.26], -30, 0.72),
    placeNode(createPacket([0.14, 0.06, 0.2], '#e0301c', '#f8d848'), [0.64, -1.13, 0.447], -10),
    placeNode(createToteBag(createFabric('#2f9a7a', 0.4)), [CORNER_X - 0.04, -0.95, 1.6], -90),
    createRods(`${CORNER_X},-0.95,1.6 ${CORNER_X - 0.07},-0.95,1.6`, 0.008, FURNITURE_OAK),
    placeNode(createWickerBasket(0.18, 0.24), [-0.55, -1.3, 0]),
    createCushion(0.33, createFabric('#e58aa0', 0.5), {
      position: [-0.55, -1.3, 0.08],
      rotation: [0, 10, 0],
      scale: [0.85, 2, 1],
    }),
  ];
}

/** The furniture lined up along the wall. */
function createUnarrangedScene(clutter: SceneNode[]): Scene {
  const nodes = [
    createRoomCorner(),
    placeNode(createChair(), [-0.42, -0.55, 0]),
    placeNode(createFloorLamp(), [0.68, -0.27, 0]),
    placeNode(createRoundTable(0.2, 0.48, FURNITURE_WALNUT), [0.26, -0.24, 0]),
    placeNode(createPottedPlant(), [0.26, -0.24, 0.48], 0, 1.3),
    placeNode(createBookStack(BOOK_COLORS.slice(1, 4)), [0.1, -0.95, 0], 25),
    createWallPrint('arches', 0.38, [-0.25, 1.95]),
  ];
  return createDaylitScene([...nodes, ...clutter], CAMERA);
}

function createArrangedCorner(lampStrength: number): SceneNode[] {
  return [
    createRoomCorner(),
    placeNode(createChair(), [0.1, -0.72, 0], -38),
    placeNode(createFloorLamp(lampStrength), [0.69, -0.82, 0]),
    placeNode(createRoundTable(0.2, 0.48, FURNITURE_WALNUT), [-0.5, -0.5, 0]),
    placeNode(createBookStack(BOOK_COLORS.slice(1, 4)), [-0.5, -0.5, 0.48], -15),
    placeNode(createPottedPlant(), [-0.5, -0.5, 0.57], 0, 1.3),
    createWallPrint('arches', 0.38, [0.36, 1.28]),
  ];
}

function createBalconyScene(): Scene {
  const iron = createPaint('#2a302f');
  const nodes = [
    placeNode(createTiling([createStone('#c48260'), createStone('#b97554')], [0.22, 0.22], [18, 14]), [0, -1.5, 0]),
    createBox([0.2, 3, 3.4], createPlaster('#efe3cc', 0.0012), { position: [1, -1.46, 0] }),
    repeatNode(createRods('0.84,0,0 0.84,0,1', 0.007, iron), 26, [-0.11, 0, 0]),
    createRods('-2,0,1 0.9,0,1; -2,0,0.08 0.9,0,0.08', 0.016, iron),
    ...parsePoints2('1.2,5 3.8,6.5 2.6,9', 'm').map(([x, y]) =>
      placeNode(createTree(['#6f9a3c', '#c5d468'], { seed: y }), [x, y, -4.2 + y * 0.1], 0, 1.2),
    ),
    createPlane([60, 30], createMatte('#6f8f45'), { position: [0, 10, -4] }),
    placeNode(createSpindleChair(createPaint('#e0a636')), [0.42, -1.02, 0], -70),
    placeNode(createStool(FURNITURE_OAK), [-0.16, -0.62, 0]),
    placeNode(createMug(createGlaze('#f0e9da')), [-0.16, -0.62, STOOL_HEIGHT]),
    placeNode(createFloorPlant(2.6), [0.52, -0.32, 0]),
    placeNode(createPottedGeranium('#e02a24'), [-0.5, -0.26, 0], 0, 0.8),
  ];
  return createDaylitScene(nodes, { ...createLevelCamera([-1.5, -3.8, 1.25], [0.08, -0.6, 0.72], 2.25), fStop: 2.8 });
}

export default [
  defineScene('home_07_found', () => createUnarrangedScene(createClutter())),
  defineScene('home_07_cleared', () => createUnarrangedScene([])),
  defineScene('home_07_gathered', () => createDaylitScene(createArrangedCorner(0), CAMERA)),
  defineScene('home_07_evening', () => createLamplitScene(createArrangedCorner(0.55), CAMERA)),
  defineScene('home_07_balcony', createBalconyScene),
];
