import { createBookStack } from '../../props/books';
import { createCabinet } from '../../props/cabinets';
import { createSpindleChair } from '../../props/chairs';
import { createRoom, createRoomWithWindow } from '../../props/room';
import { createSofa } from '../../props/sofa';
import { createRug } from '../../props/softFurnishings';
import { createRoundTable, createTable } from '../../props/tables';
import { createMug } from '../../props/teaware';
import { createCurtain } from '../../props/textiles';
import { createJug, createVessel } from '../../props/vessels';
import { createLevelCamera } from '../../scene/cameras';
import { defineScene } from '../../scene/defineScene';
import { createFabric, createGlaze, createPaint, createStoneware } from '../../scene/materials';
import { createGroup, mirrorNodes, placeNode } from '../../scene/nodes';
import { parsePoints2 } from '../../scene/points';
import { createRods } from '../../scene/primitives';
import type { Scene } from '../../scene/types';
import { createFloorPlant, createSeatCushion } from './furnishings';
import { BOOK_COLORS, FURNITURE_OAK, FURNITURE_WALNUT, LINEN } from './materials';
import { createWallPrint } from './prints';
import { createDaylitScene, createSunlitScene } from './roomScenes';

function createSofaScene(): Scene {
  const sofa = createGroup([createSofa(LINEN), createSeatCushion(createFabric('#35566b', 0.6), 0.45)]);
  const nodes = [
    createRoom('#e6dfd0'),
    placeNode(createRug([2.4, 1.6], '#cdbb9a'), [0, -1.45, 0]),
    placeNode(sofa, [0.1, -0.48, 0]),
    createWallPrint('sunset', 0.68, [0.1, 1.52]),
    placeNode(createFloorPlant(2.4), [-1.02, -0.3, 0]),
    placeNode(createRoundTable(0.3, 0.36, FURNITURE_WALNUT), [-0.25, -1.45, 0.01]),
    placeNode(createBookStack(['#e6dcc6', '#6a7a4e']), [-0.32, -1.45, 0.37]),
    placeNode(createMug(createGlaze('#efe8d8')), [-0.09, -1.5, 0.37]),
  ];
  return createSunlitScene(nodes, createLevelCamera([-0.1, -5.4, 1.25], [-0.1, -0.4, 1.05], 3), [0.2, 0, 1.35]);
}

/** positions is the text "x,z …", with the centres of five prints. */
function createSideboardScene(positions: string): Scene {
  const [arches, moon, frond, pear, sunset] = parsePoints2(positions, 'm');
  const nodes = [
    createRoom('#dcdccb'),
    placeNode(createCabinet([1.4, 0.4, 0.7], [3, 2], FURNITURE_WALNUT), [0, -0.23, 0]),
    createWallPrint('arches', 0.4, arches),
    createWallPrint('moon', 0.27, moon),
    createWallPrint('frond', 0.27, frond),
    createWallPrint('pear', 0.2, pear),
    createWallPrint('sunset', 0.2, sunset),
    placeNode(createBookStack(BOOK_COLORS.slice(0, 3)), [-0.42, -0.25, 0.7]),
    placeNode(createVessel('moonJar', createStoneware('#ece4d2')), [0.45, -0.24, 0.7], 0, 0.85),
  ];
  return createDaylitScene(nodes, createLevelCamera([0, -5, 1.3], [0, 0, 1.17], 2.85));
}

function createWindowTableScene(): Scene {
  const chair = createSpindleChair(createPaint('#2f3a38'));
  const nodes = [
    createRoomWithWindow('#e2d6c0', [0, 0.95], [1.15, 1.3]),
    placeNode(createTable([0.9, 0.66, 0.73], FURNITURE_OAK), [0, -0.45, 0]),
    mirrorNodes([placeNode(chair, [0.66, -0.48, 0], -82)]),
    placeNode(createJug(createGlaze('#d9482a')), [-0.14, -0.42, 0.73], 0, 1.25),
    placeNode(createVessel('bowl', createStoneware('#ece4d2')), [0.17, -0.52, 0.73], 0, 1.25),
    mirrorNodes([createCurtain([0.36, 2.3], createFabric('#f4eee0', 0.5), { position: [0.8, -0.12, 0.06] })]),
    createRods('-1.02,-0.12,2.36 1.02,-0.12,2.36', 0.011, FURNITURE_WALNUT),
  ];
  return createDaylitScene(nodes, createLevelCamera([0, -5, 1.3], [0, -0.3, 1.18], 2.85));
}

export default [
  defineScene('home_01_sofa', createSofaScene),
  defineScene('home_01_scattered', () => createSideboardScene('-0.8,1.95 0.85,1.15 0.75,2.2 -0.9,1.05 0.05,1.62')),
  defineScene('home_01_gathered', () => createSideboardScene('0,1.36 0.41,1.23 -0.41,1.5 -0.375,1.13 0.375,1.6')),
  defineScene('home_01_window', createWindowTableScene),
];
