import { mapRange } from '../../mapRange';
import { createBookRow } from '../../props/books';
import { createWallShelf } from '../../props/cabinets';
import { createSpindleChair } from '../../props/chairs';
import { createRoom } from '../../props/room';
import { createSofa } from '../../props/sofa';
import { createCushion, createRug, createThrow } from '../../props/softFurnishings';
import { createDomeLamp } from '../../props/tableLamps';
import { createTable } from '../../props/tables';
import { createVessel } from '../../props/vessels';
import { createLevelCamera } from '../../scene/cameras';
import { defineScene } from '../../scene/defineScene';
import { createFabric, createGlaze, createPaint } from '../../scene/materials';
import { createGroup, placeNode } from '../../scene/nodes';
import type { Scene } from '../../scene/types';
import { createBedroom } from './furnishings';
import { FURNITURE_OAK, OCHRE_WOOL, RUST_WOOL } from './materials';
import { createWallPrint } from './prints';
import { createDaylitScene, createSunlitScene } from './roomScenes';

const SOFA_PROFILE =
  '0.42,0.66 0.39,0.85 0.29,0.885 0.2,0.82 0.145,0.62 0.1,0.49 -0.1,0.47 -0.36,0.46 -0.43,0.38 -0.435,0.16';

function createBlueBedScene(): Scene {
  const nodes = [
    createBedroom('#41648a', 0),
    createCushion(0.38, OCHRE_WOOL, { position: [-0.2, -0.55, 0.53], rotation: [-28, 0, 4] }),
    createWallPrint('moon', 0.42, [-0.2, 1.45]),
  ];
  return createSunlitScene(nodes, createLevelCamera([-0.9, -4.2, 1.55], [-0.36, -0.4, 0.98], 2.45), [-0.2, -0.4, 0.95]);
}

function createBlanketScene(blanketWidth: number): Scene {
  const blanket = placeNode(createThrow(blanketWidth, SOFA_PROFILE, RUST_WOOL), [0.66 - blanketWidth / 2, 0, 0]);
  const nodes = [
    createRoom('#e4e0d6'),
    placeNode(createRug([2.2, 1.5], '#ddd3bd'), [0, -1.4, 0]),
    placeNode(createGroup([createSofa(createFabric('#8fa39c', 0.6)), blanket]), [0, -0.5, 0]),
    createWallPrint('frond', 0.42, [-0.25, 1.4]),
  ];
  return createDaylitScene(nodes, createLevelCamera([-0.5, -4.8, 1.45], [0, -0.5, 0.85], 2.3));
}

function createGreenWallScene(): Scene {
  const bookColors = mapRange(9, (index) => ['#e6dcc6', '#c9a878', '#f0ebe0'][index % 3]);
  const shelf = createWallShelf(1, FURNITURE_OAK);
  const shelves = [
    placeNode(shelf, [0, 0, 1.2]),
    placeNode(createBookRow(bookColors, 1), [0.16, -0.1, 1.2]),
    placeNode(createVessel('moonJar', createGlaze('#ece4d2')), [-0.25, -0.11, 1.2]),
    placeNode(shelf, [0, 0, 1.56]),
    placeNode(createBookRow(bookColors, 2), [-0.44, -0.1, 1.56]),
    placeNode(createVessel('budVase', createGlaze('#e04a28')), [0.28, -0.11, 1.56]),
  ];
  const nodes = [
    createRoom('#45645a'),
    ...shelves,
    placeNode(createTable([1.15, 0.52, 0.73], FURNITURE_OAK), [0, -0.3, 0]),
    placeNode(createSpindleChair(FURNITURE_OAK), [0.18, -0.72, 0], 200),
    placeNode(createDomeLamp(createPaint('#e04a28', 0.3)), [-0.36, -0.3, 0.73], 0, 1.05),
  ];
  return createDaylitScene(nodes, createLevelCamera([0, -4.6, 1.25], [0, -0.3, 0.92], 2.35));
}

export default [
  defineScene('home_03_bedroom', createBlueBedScene),
  defineScene('home_03_folded', () => createBlanketScene(0.24)),
  defineScene('home_03_spread', () => createBlanketScene(1.2)),
  defineScene('home_03_study', createGreenWallScene),
];
