import { createHandrail, createStaircase } from '../../props/architecture';
import { createPear } from '../../props/fruit/appleAndPear';
import { createTabletop, createWall } from '../../props/surfaces';
import { createWrinkledCloth } from '../../props/textiles';
import { createVessel } from '../../props/vessels';
import { createRandom } from '../../random';
import { createFramedCamera } from '../../scene/cameras';
import { defineScene } from '../../scene/defineScene';
import { createClearSky, createIndoorSky, createWindowLight } from '../../scene/lightRigs';
import { createAreaLight, createSun } from '../../scene/lights';
import { createFabric, createGlaze, createMatte, createPaint, createPlaster } from '../../scene/materials';
import { createGroup, placeNode } from '../../scene/nodes';
import { getGridPoints } from '../../scene/points';
import type { Material, Scene } from '../../scene/types';

function createCourtyardStairScene(jarMaterial?: Material): Scene {
  const whitewash = createMatte('#f1e9dc');
  const stairs = createGroup([createStaircase(20, 0.9, whitewash), createHandrail(20, createPaint('#5b4a48'))]);
  return {
    nodes: [
      createTabletop(createPlaster('#dfd0ba'), [14, 18]),
      createWall(createPlaster('#e59a80', 0.004), 0.9, [12, 4.1]),
      placeNode(stairs, [-1.9, 0, 0]),
      ...(jarMaterial ? [placeNode(createVessel('storageJar', jarMaterial), [0.95, -0.6, 0], 0, 1.7)] : []),
      createSun({ direction: [1, -0.8, 0.46], strength: 1.6 }),
    ],
    sky: { ...createClearSky(0.5), backdrop: ['#7db4e2', '#3a82cc'] },
    camera: { position: [0, -11, 1.5], target: [0, 0, 1.5], focalLength: 76, shift: [0, 0.09] },
  };
}

function createPearRowsScene(): Scene {
  const random = createRandom(3);
  const pear = createPear('#aab250', '#929238');
  const pears = getGridPoints([3, 4], [0.125, 0.17]).map(([x, y]) => {
    const widthScale = random(0.94, 1.08);
    return createGroup([pear], {
      position: [x, y, 0.001],
      rotation: [random(2, 10), 0, random(0, 360)],
      scale: [widthScale, widthScale, random(0.92, 1.06)],
    });
  });
  return {
    nodes: [
      createWrinkledCloth([1, 1.4], createFabric('#8c9ca6', 0.22), { wrinkleHeight: 0.006 }),
      ...pears,
      createAreaLight({ position: [0.9, 0.1, 0.8], target: [0, 0, 0], size: 1, strength: 0.5, color: '#e4eeff' }),
      createWindowLight({
        direction: [-1, -0.7, 1.3],
        target: [0.128, 0.085, 0.045],
        size: [0.135, 0.2],
        distance: 1.1,
        paneCounts: [1, 1],
        strength: 1.9,
        color: '#ffe9c4',
      }),
    ],
    sky: createIndoorSky(0.36, [1, -0.3, 0.4]),
    camera: createFramedCamera({ target: [0, -0.01, 0.04], frameSize: 0.62, elevation: 44 }),
    sampleCount: 8,
  };
}

export default [
  defineScene('general_02_blue_jar', () => createCourtyardStairScene(createGlaze('#0f52b5'))),
  defineScene('general_02_pale_jar', () => createCourtyardStairScene(createGlaze('#cdd0d2'))),
  defineScene('general_02_courtyard', () => createCourtyardStairScene(), { size: [1000, 1000] }),
  defineScene('general_02_pears', createPearRowsScene),
];
