import { mapRange } from '../../mapRange';
import { createPaperBoat } from '../../props/boats';
import { createPersimmon } from '../../props/fruit/persimmon';
import { createPaintedSky, createWater } from '../../props/landscape';
import { createLeaf } from '../../props/leaves';
import { createFilledTeacup, createTeapot } from '../../props/teaware';
import { createTree } from '../../props/trees';
import { createVessel } from '../../props/vessels';
import { createRandom } from '../../random';
import { defineScene } from '../../scene/defineScene';
import { createIndoorSky } from '../../scene/lightRigs';
import { createSun } from '../../scene/lights';
import { createFabric, createFoliage, createGlaze, createMatte, createWood } from '../../scene/materials';
import { placeNode } from '../../scene/nodes';
import { getPolarPoint, parsePoints2 } from '../../scene/points';
import { createCylinder, createPlane } from '../../scene/primitives';
import type { Camera, Scene } from '../../scene/types';
import { createLanternLane } from './lanternLane';
import { createSunnyScene } from './outdoorScenes';
import { createTableAgainstWall } from './tableProps';

function createPuddleScene(): Scene {
  const random = createRandom(4);
  const fallenLeaves = mapRange(46, (index) =>
    placeNode(
      createLeaf(0.055, 0.032, createFoliage(index % 2 ? '#e9a824' : '#cf6420'), -0.12),
      [random(-0.6, 0.6), random(0.12, 2), 0],
      random(0, 360),
    ),
  );
  const tree = createTree(['#e08a1c', '#f2c53d'], { leafCount: 16, leafLength: 0.14 });
  const nodes = [
    createWater('#2b3436', 0.002),
    placeNode(createPaperBoat('#faf6ec'), [0, 0, -0.002], 16),
    ...fallenLeaves,
    createPlane([200, 200], createMatte('#a8904a'), { position: [0, 103, 0.002] }),
    ...parsePoints2('-3.6,17 3.4,15 -0.5,30 7,32 -8,34 3,44 -4,48', 'm').map(([x, y]) =>
      placeNode(tree, [x, y, 0], x * 50),
    ),
    createPaintedSky(['#f8ecd4', '#b5d2e4', '#7fb0dc']),
  ];
  const camera: Camera = { position: [0, -0.5, 0.05], target: [0, 0, 0.035], focalLength: 55, fStop: 7 };
  return createSunnyScene(nodes, camera, [-0.8, -1, 0.3]);
}

/** elevation is the camera's angle above the table. */
function createTeaSetScene(elevation: number): Scene {
  const [distance, height] = getPolarPoint(1.12, elevation);
  const celadon = createGlaze('#a5c4b2');
  const cup = createFilledTeacup(celadon);
  return {
    nodes: [
      createTableAgainstWall(createWood('#7c5334'), '#d9c5a3', 0.45),
      createCylinder(0.2, 0.004, createFabric('#e2d3b2', 0.3)),
      placeNode(createTeapot(celadon), [0.035, 0.085, 0.004], 15, 1.2),
      placeNode(cup, [-0.125, -0.025, 0.004]),
      placeNode(cup, [-0.045, -0.115, 0.004]),
      placeNode(createVessel('plate', createGlaze('#27384c')), [0.095, -0.09, 0.004], 0, 0.6),
      placeNode(createPersimmon(), [0.095, -0.09, 0.008]),
      createSun({ direction: [-1, -0.5, 0.7], strength: 1.4, angularSize: 6 }),
    ],
    sky: createIndoorSky(0.6),
    camera: { position: [0, -distance, 0.07 + height], target: [0, 0, 0.07], focalLength: 76 },
  };
}

function createOverheadLanternScene(): Scene {
  const camera: Camera = { position: [0.2, 0.2, 1.2], target: [0, 3.2, 5], focalLength: 25, roll: 12 };
  const ground = createPlane([40, 60], createMatte('#e6ddcc'));
  return { ...createSunnyScene([createLanternLane(0.2), ground], camera, [-0.4, -1, 0.45]), exposure: 0.4 };
}

export default [
  defineScene('photography_05_puddle', createPuddleScene),
  defineScene('photography_05_level', () => createTeaSetScene(2)),
  defineScene('photography_05_seated', () => createTeaSetScene(40)),
  defineScene('photography_05_above', () => createTeaSetScene(90)),
  defineScene('photography_05_lanterns', createOverheadLanternScene),
];
