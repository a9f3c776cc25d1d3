import { createBicycle } from '../../props/bicycle';
import { createSailingBoat } from '../../props/boats';
import { createApple } from '../../props/fruit/appleAndPear';
import { createLemon, createOrange } from '../../props/fruit/citrus';
import { createPottedGeranium } from '../../props/pottedPlants';
import { createParasol } from '../../props/seaside';
import { createMug, createTeapot } from '../../props/teaware';
import { createWrinkledCloth } from '../../props/textiles';
import { createVessel } from '../../props/vessels';
import { defineScene } from '../../scene/defineScene';
import { createIndoorSky } from '../../scene/lightRigs';
import { createSun } from '../../scene/lights';
import { createFabric, createGlaze, createStoneware, createWood } from '../../scene/materials';
import { createGroup, placeNode, scaleNode } from '../../scene/nodes';
import type { Camera, GroupNode, Scene } from '../../scene/types';
import { createSunnyScene } from './outdoorScenes';
import { createBeach, createStreet } from './settings';
import { createTableAgainstWall } from './tableProps';

function createBicycleScene(): Scene {
  const bicycle = createGroup([createBicycle('#c42a1c')], { position: [0.1, -0.4, 0], rotation: [-7, 0, 0] });
  const camera: Camera = { position: [0, -7, 1.1], target: [0.15, 0, 1.3], focalLength: 68 };
  return createSunnyScene([createStreet('#9fc4bb'), bicycle], camera, [-0.9, -0.8, 0.55]);
}

/** The lemons lie in one layer, because overlapping lemons lose their outlines when seen from above. */
function createLemonBowl(): GroupNode {
  const lemon = createLemon();
  return createGroup([
    scaleNode(createVessel('bowl', createGlaze('#24508f')), [1.6, 1.6, 1.25]),
    placeNode(lemon, [-0.05, 0.046, 0.033], 38),
    placeNode(lemon, [0.035, 0.05, 0.028], 4),
    placeNode(lemon, [0.067, -0.022, 0.034], 252),
    placeNode(lemon, [0.002, -0.022, 0.017], 100),
    placeNode(lemon, [-0.058, -0.042, 0.035], 305),
  ]);
}

function createLemonTableScene(camera: Camera): Scene {
  const cream = createStoneware('#ece4d2');
  const plate = createVessel('plate', cream);
  return {
    nodes: [
      createTableAgainstWall(createWood('#b58a5a'), '#e6dccb', 0.5),
      createWrinkledCloth([0.54, 0.68], createFabric('#efe9dc'), { rotation: [0, 0, 8], wrinkleHeight: 0.004 }),
      placeNode(createLemonBowl(), [0, 0, 0.003]),
      placeNode(createTeapot(createGlaze('#b8452c')), [-0.27, 0.33, 0], 200, 1.3),
      placeNode(createVessel('bottle', createGlaze('#2f5236')), [0.33, 0.4, 0]),
      placeNode(createPottedGeranium('#e8607a'), [0.08, 0.42, 0], 0, 0.42),
      placeNode(createMug(createGlaze('#7fa896'), '#5a3016'), [-0.32, 0.02, 0], 200),
      placeNode(createMug(cream, '#5a3016'), [0.33, 0.08, 0], -20),
      placeNode(plate, [-0.19, -0.32, 0.004]),
      placeNode(createApple(), [-0.21, -0.31, 0.011]),
      placeNode(createApple(), [-0.135, -0.34, 0.012], 80, 0.9),
      placeNode(plate, [0.22, -0.27, 0.004], 0, 0.85),
      placeNode(createOrange(), [0.22, -0.27, 0.01]),
      createSun({ direction: [-1, -0.35, 0.8], strength: 1.15, angularSize: 5 }),
    ],
    sky: createIndoorSky(0.62),
    camera,
  };
}

function createParasolScene(): Scene {
  const parasol = createGroup([createParasol('#e2492c')], { rotation: [-6, 7, 0] });
  const nodes = [createBeach(16), parasol, placeNode(createSailingBoat('#ffffff', '#ffffff'), [-30, 170, 0], 15)];
  return createSunnyScene(nodes, { position: [0.2, -9, 1], target: [0.2, 0, 1.55], focalLength: 62 }, [-0.45, -0.3, 1]);
}

export default [
  defineScene('photography_01_bicycle', createBicycleScene),
  defineScene('photography_01_table', () =>
    createLemonTableScene({ position: [0, -1.25, 1.35], target: [0, 0.1, 0.08], focalLength: 66 }),
  ),
  defineScene('photography_01_lemons', () =>
    createLemonTableScene({ position: [0, -0.39, 0.55], target: [0, 0, 0.05], focalLength: 66, shift: [0, -0.04] }),
  ),
  defineScene('photography_01_parasol', createParasolScene),
];
