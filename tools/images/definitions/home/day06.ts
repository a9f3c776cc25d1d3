import type { ImageDefinition } from '../../imageDefinition';
import { createBookStack } from '../../props/books';
import { createCabinet } from '../../props/cabinets';
import { createRoom } from '../../props/room';
import { createBedsideLamp, createPaperLamp } from '../../props/roomLamps';
import { createCushion, createRug } from '../../props/softFurnishings';
import { createRoundTable, createTable } from '../../props/tables';
import { createFilledTeacup, createTeapot } from '../../props/teaware';
import { createVessel } from '../../props/vessels';
import { createLevelCamera } from '../../scene/cameras';
import { defineScene } from '../../scene/defineScene';
import { createFabric, createGlaze, createStoneware } from '../../scene/materials';
import { mirrorNodes, placeNode, scaleNode } from '../../scene/nodes';
import type { GroupNode, Point2, Scene, SceneNode } from '../../scene/types';
import { createFloorPlant, createVaseOfLeaves } from './furnishings';
import { BOOK_COLORS, FURNITURE_OAK, FURNITURE_WALNUT, RUST_WOOL } from './materials';
import { createWallPrint } from './prints';
import { createDaylitScene, createSunlitScene } from './roomScenes';

const CUTOUT_PIXELS_PER_METRE = 900;
// The alpha channel is not denoised, so a smooth outline needs more samples.
const CUTOUT_SAMPLE_COUNT = 24;

function createSmallLamp(): GroupNode {
  return createBedsideLamp(createGlaze('#b8552f'));
}

function createChestScene(): Scene {
  const nodes = [
    createRoom('#e2d8c6'),
    placeNode(createCabinet([0.9, 0.42, 0.85], [2, 3], FURNITURE_WALNUT), [0, -0.24, 0]),
    placeNode(createVaseOfLeaves('#2f5578'), [-0.17, -0.17, 0.85], 0, 1.15),
    placeNode(createSmallLamp(), [0.14, -0.2, 0.85]),
    placeNode(createVessel('bowl', createStoneware('#ece4d2')), [-0.04, -0.36, 0.85]),
  ];
  return createSunlitScene(nodes, createLevelCamera([0, -3.4, 1.3], [-0.02, -0.2, 1.13], 1.35), [0.35, 0, 1.5]);
}

function createBenchScene(printHeight: number): Scene {
  const nodes = [
    createRoom('#c5d0cc'),
    placeNode(createTable([1.25, 0.38, 0.45], FURNITURE_OAK), [-0.12, -0.24, 0]),
    createCushion(0.4, RUST_WOOL, { position: [-0.5, -0.2, 0.44], rotation: [-18, 0, 6] }),
    placeNode(createBookStack(BOOK_COLORS.slice(0, 2)), [0.25, -0.25, 0.45]),
    placeNode(createFloorPlant(2.2), [0.78, -0.3, 0]),
    createWallPrint('sunset', 0.52, [-0.08, printHeight]),
  ];
  return createDaylitScene(nodes, createLevelCamera([0.05, -5, 1.25], [0.08, 0, 1.12], 2.7));
}

function createFloorSeatingScene(): Scene {
  const floorCushion = createCushion(0.55, createFabric('#35506e', 0.6), {
    position: [0, 0.27, 0.07],
    rotation: [90, 0, 0],
    scale: [1, 0.7, 1],
  });
  const nodes = [
    createRoom('#e6d9c0'),
    placeNode(createRug([2.3, 1.5], '#d2c08c'), [0, -0.95, 0]),
    placeNode(createRoundTable(0.36, 0.3, FURNITURE_WALNUT), [0, -0.95, 0.01]),
    placeNode(createTeapot(createGlaze('#a5c4b2')), [0.06, -0.9, 0.31], 0, 1.15),
    placeNode(createFilledTeacup(createGlaze('#a5c4b2')), [-0.16, -1.02, 0.31]),
    mirrorNodes([placeNode(floorCushion, [0.64, -1.05, 0], 8)]),
    placeNode(createPaperLamp(0.03), [0.62, -0.3, 0.01], 0, 1.1),
    placeNode(createVaseOfLeaves('#3a3632'), [-0.6, -0.26, 0.01], 180, 2.1),
    createWallPrint('moon', 0.3, [0.08, 0.78]),
  ];
  return createDaylitScene(nodes, createLevelCamera([0, -4.8, 1.05], [0, -0.7, 0.85], 2.5));
}

/** A front view without perspective, so that cut-outs line up with the sideboard wherever they are moved. */
function createElevationScene(nodes: SceneNode[], centerHeight: number, orthographicSize: number): Scene {
  return createDaylitScene(nodes, { position: [0, -3, centerHeight], target: [0, 0, centerHeight], orthographicSize });
}

/** width and height are the frame's, in metres. The object stands on its bottom edge. */
function defineElevationCutout(id: string, createObject: () => SceneNode, [width, height]: Point2): ImageDefinition {
  const size = [Math.round(width * CUTOUT_PIXELS_PER_METRE), Math.round(height * CUTOUT_PIXELS_PER_METRE)] as const;
  return defineScene(
    id,
    () => ({
      ...createElevationScene([createObject()], height / 2, Math.max(width, height)),
      sampleCount: CUTOUT_SAMPLE_COUNT,
    }),
    { size, transparent: true },
  );
}

function createEmptySideboardScene(): Scene {
  return createElevationScene(
    [createRoom('#d9d2c0'), placeNode(createCabinet([1.1, 0.4, 0.7], [2, 3], FURNITURE_WALNUT), [0, -0.23, 0])],
    1.05,
    1.2,
  );
}

export default [
  defineScene('home_06_chest', createChestScene),
  defineScene('home_06_high', () => createBenchScene(1.98)),
  defineScene('home_06_low', () => createBenchScene(1.2)),
  defineScene('home_06_floor', createFloorSeatingScene),
  defineScene('home_06_sideboard', createEmptySideboardScene, { size: [900, 900] }),
  defineElevationCutout('home_06_vase', () => createVaseOfLeaves('#2f5578'), [0.56, 0.72]),
  defineElevationCutout('home_06_lamp', createSmallLamp, [0.34, 0.43]),
  defineElevationCutout('home_06_books', () => createBookStack(BOOK_COLORS.slice(0, 4)), [0.28, 0.12]),
  defineElevationCutout(
    'home_06_jar',
    () => scaleNode(createVessel('moonJar', createGlaze('#e0a636')), 0.65),
    [0.16, 0.14],
  ),
  defineElevationCutout('home_06_print', () => createWallPrint('moon', 0.26, [0, 0.185]), [0.3, 0.37]),
];
