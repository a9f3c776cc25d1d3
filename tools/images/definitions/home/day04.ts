import { createSpindleChair } from '../../props/chairs';
import { createOrange } from '../../props/fruit/citrus';
import { createRoom } from '../../props/room';
import { createBedsideLamp, createFloorLamp, createPaperLamp, createPendantLamp } from '../../props/roomLamps';
import { createSofa } from '../../props/sofa';
import { createRug } from '../../props/softFurnishings';
import { createRoundTable } from '../../props/tables';
import { createMug, createTeapot } from '../../props/teaware';
import { createVessel } from '../../props/vessels';
import { createLevelCamera } from '../../scene/cameras';
import { defineScene } from '../../scene/defineScene';
import { createAreaLight, createPointLight } from '../../scene/lights';
import { createGlaze, createGlow, createMatte, createStoneware } from '../../scene/materials';
import { createGroup, mirrorNodes, placeNode } from '../../scene/nodes';
import { createBox, createSphere } from '../../scene/primitives';
import type { Scene } from '../../scene/types';
import { createBedroom, createSeatCushion } from './furnishings';
import { FURNITURE_OAK, FURNITURE_WALNUT, MOSS_WOOL, OCHRE_WOOL } from './materials';
import { createWallPrint } from './prints';
import { createLamplitScene } from './roomScenes';

type Lighting = 'ceiling' | 'one_lamp' | 'three_lamps';

function createBedsideScene(): Scene {
  const nodes = [
    createBedroom('#a9aa8c', 0.2),
    placeNode(createMug(createGlaze('#35566b')), [-0.93, -0.33, 0.52], -20, 0.9),
  ];
  return createLamplitScene(nodes, createLevelCamera([-1.3, -3, 1.1], [-0.8, -0.25, 0.88], 1.65));
}

function createLivingRoomScene(lighting: Lighting): Scene {
  const smallLampStrength = lighting === 'three_lamps' ? 0.2 : 0;
  const ceilingLamp = createSphere(0.17, createGlow('#fff2dc', 3), {
    position: [0, -1.3, 2.44],
    scale: [1, 1, 0.45],
    visibility: 'no_shadow',
  });
  const ceilingLight = [
    ceilingLamp,
    createAreaLight({ position: [0, -1.3, 2.34], target: [0, -1.3, 0], size: 0.3, strength: 0.35, color: '#ffe2bc' }),
    createPointLight({ position: [0, -1.3, 2.15], strength: 0.9, color: '#ffe2bc', radius: 0.1 }),
  ];
  const nodes = [
    createRoom('#e2dbcd'),
    createBox([9, 2.6, 0.1], createMatte('#f0ece4'), { position: [0, -1.3, 2.45] }),
    placeNode(createRug([2.4, 1.6], '#cdbb9a'), [0, -1.5, 0]),
    placeNode(createGroup([createSofa(MOSS_WOOL), createSeatCushion(OCHRE_WOOL, -0.45)]), [-0.02, -0.62, 0]),
    createWallPrint('arches', 0.46, [0.05, 1.42]),
    placeNode(createFloorLamp(lighting === 'ceiling' ? 0 : 0.5), [-0.98, -0.36, 0]),
    placeNode(createRoundTable(0.21, 0.55, FURNITURE_WALNUT), [1.03, -0.36, 0]),
    placeNode(createBedsideLamp(createGlaze('#b8552f'), smallLampStrength), [1.03, -0.34, 0.55]),
    placeNode(createPaperLamp(smallLampStrength / 2), [0.72, -1.5, 0.01], 0, 0.85),
    ...(lighting === 'ceiling' ? ceilingLight : [{ ...ceilingLamp, material: createMatte('#f0ece4') }]),
  ];
  return createLamplitScene(nodes, createLevelCamera([0, -5.6, 1.25], [0, -0.4, 1.14], 3.3));
}

function createPendantScene(): Scene {
  const bowl = createVessel('bowl', createStoneware('#ece4d2'));
  const nodes = [
    createRoom('#c5c5b5'),
    placeNode(createRoundTable(0.48, 0.73, FURNITURE_OAK), [0, -0.62, 0]),
    mirrorNodes([
      placeNode(createSpindleChair(FURNITURE_WALNUT), [0.62, -0.55, 0], -72),
      placeNode(bowl, [0.28, -0.68, 0.73]),
    ]),
    placeNode(createTeapot(createGlaze('#35566b')), [0, -0.52, 0.73], 0, 1.15),
    placeNode(createOrange(), [-0.04, -0.85, 0.73]),
    placeNode(createOrange(), [0.05, -0.82, 0.73]),
    placeNode(createPendantLamp('#c8502c', 0.7), [0, -0.62, 1.42]),
  ];
  return createLamplitScene(nodes, createLevelCamera([0, -3.5, 1.42], [0, -0.6, 0.97], 2.35));
}

export default [
  defineScene('home_04_bedside', createBedsideScene),
  defineScene('home_04_ceiling', () => createLivingRoomScene('ceiling')),
  defineScene('home_04_one_lamp', () => createLivingRoomScene('one_lamp')),
  defineScene('home_04_three_lamps', () => createLivingRoomScene('three_lamps')),
  defineScene('home_04_supper', createPendantScene),
];
