import { createSilkLantern, createTiledCoping } from '../../props/chineseGarden';
import { createOrange } from '../../props/fruit/citrus';
import { createKettle } from '../../props/kettles';
import { createPottedPlant } from '../../props/pottedPlants';
import { createStool, STOOL_HEIGHT } from '../../props/stools';
import { createStreetDoor } from '../../props/street';
import { createPaving, createWall } from '../../props/surfaces';
import { createMug } from '../../props/teaware';
import { createVessel } from '../../props/vessels';
import { createFramedCamera, createFrontalCamera } from '../../scene/cameras';
import { defineScene } from '../../scene/defineScene';
import { createIndoorSky, createWindowLight } from '../../scene/lightRigs';
import { createPointLight, createSun } from '../../scene/lights';
import { ASH, RED_WALNUT } from '../../scene/materialPresets';
import { createFabric, createPaint, createPlaster, createStoneware } from '../../scene/materials';
import { placeInstances, placeNode, scaleNode } from '../../scene/nodes';
import { parsePoints3 } from '../../scene/points';
import { offsetPoint } from '../../scene/transforms';
import type { Scene } from '../../scene/types';
import { createFloorBackdrop, createPlasterBackdrop } from '../../stillLife/backdrops';

function createBlindShadowScene(): Scene {
  return {
    nodes: [
      createPlasterBackdrop('#9dbbc4', createFabric('#e8e0cf', 0.2)),
      placeNode(createKettle(createPaint('#efe9dc', 0.2)), [0.075, 0.07, 0], 15),
      placeNode(createMug(createStoneware('#35597a'), '#3a2010'), [0.11, -0.16, 0], -25),
      placeNode(createVessel('plate', RED_WALNUT), [-0.115, -0.1, 0]),
      placeInstances(createOrange(), parsePoints3('-155,-85,8 -82,-72,8 -108,-142,8', 'mm'), 70),
      createWindowLight({
        direction: [-1, -0.75, 0.6],
        target: [0, 0, 0.16],
        size: [0.75, 0.9],
        distance: 0.9,
        paneCounts: [1, 15],
        barWidth: 0.022,
        angularSize: 0.5,
        strength: 1.9,
        color: '#ffeccc',
      }),
    ],
    sky: createIndoorSky(0.48),
    camera: { ...createFramedCamera({ target: [-0.01, 0, 0.13], frameSize: 0.66, elevation: 20 }), fStop: undefined },
  };
}

function createPlantScene(light: 'hard' | 'soft'): Scene {
  const sun = light === 'hard' ? { strength: 1.6, angularSize: 0.5 } : { strength: 1.05, angularSize: 55 };
  return {
    nodes: [
      createFloorBackdrop('#e3c3a4', '#c9a678', 0.33),
      placeNode(createStool(ASH), [-0.14, 0, 0], 20),
      placeNode(createPottedPlant(createStoneware('#efe9dc')), [-0.14, 0, STOOL_HEIGHT], 0, 1.35),
      createSun({ direction: [-1, -0.95, 0.42], ...sun }),
    ],
    sky: createIndoorSky(light === 'hard' ? 0.36 : 0.55),
    camera: createFrontalCamera([-0.17, 1.28], 0.8),
  };
}

function createLanternGateScene(): Scene {
  const lanternPositions = parsePoints3('-0.95,-0.42,2.62 0.95,-0.42,2.62', 'm');
  return {
    nodes: [
      createPaving('#9a9a98', [10, 12]),
      createWall(createPlaster('#e9e6de', 0.006), 0, [10, 2.75]),
      placeNode(createTiledCoping(8), [0, -0.04, 2.62]),
      scaleNode(createStreetDoor('#3d3430'), 0.88),
      ...lanternPositions.flatMap((position) => [
        placeNode(createSilkLantern('#f0481e', 1.2), position),
        createPointLight({
          position: offsetPoint(position, [0, 0.22, -0.42]),
          strength: 0.16,
          color: '#ff8a3a',
          radius: 0.05,
        }),
      ]),
    ],
    sky: { color: '#6f92dc', horizonColor: '#8ba6de', strength: 0.6, backdrop: ['#5679b8', '#14275c'] },
    camera: createFrontalCamera([-0.6, 3.9]),
    sampleCount: 4,
  };
}

export default [
  defineScene('general_07_breakfast', createBlindShadowScene, { size: [1440, 1800] }),
  defineScene('general_07_soft_plant', () => createPlantScene('soft')),
  defineScene('general_07_hard_plant', () => createPlantScene('hard')),
  defineScene('general_07_lanterns', createLanternGateScene),
];
