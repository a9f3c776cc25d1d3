import { createPlumBranch, type Twig } from '../../props/flowers/plumBranch';
import { createFramedPrint } from '../../props/pictureFrames';
import { createSofa } from '../../props/sofa';
import { createCushion } from '../../props/softFurnishings';
import { createRoundTable } from '../../props/tables';
import { createVessel } from '../../props/vessels';
import { defineScene } from '../../scene/defineScene';
import { createIndoorSky, createWindowLight } from '../../scene/lightRigs';
import { HONEY_OAK } from '../../scene/materialPresets';
import { createFabric, createGlaze, createPaint } from '../../scene/materials';
import { createGroup, placeNode } from '../../scene/nodes';
import { parsePoints3 } from '../../scene/points';
import { createBox } from '../../scene/primitives';
import type { Scene } from '../../scene/types';
import { createFloorBackdrop } from '../../stillLife/backdrops';

const ARTWORK =
  '<circle cx="300" cy="290" r="165" fill="#dd6630"/><rect x="100" y="490" width="400" height="170" fill="#2f4a63"/>';

const TWIGS: Twig[] = [
  { points: parsePoints3('0,0,100 -15,0,200 -70,0,290 -90,0,370', 'mm'), radius: 0.003, bareFraction: 0.4 },
  { points: parsePoints3('0,0,100 15,0,210 60,0,300 65,0,400', 'mm'), radius: 0.003, bareFraction: 0.4 },
  { points: parsePoints3('15,0,210 -10,0,280 -5,0,340', 'mm'), radius: 0.002 },
];

function createSofaCornerScene(): Scene {
  const vase = createGroup([createVessel('budVase', createGlaze('#2b2826')), createPlumBranch(TWIGS, '#f08a78')]);
  return {
    nodes: [
      createFloorBackdrop('#e6d7bd', '#c39462', 0.46),
      createBox([3, 2, 0.012], createFabric('#e4d8bf', 0.7), { position: [0.9, -1.1, 0] }),
      placeNode(createSofa(createFabric('#68804f', 0.4)), [0.66, 0, 0.006]),
      createCushion(0.44, createFabric('#e29a48', 0.4), { position: [0.24, -0.06, 0.43], rotation: [-18, 0, 12] }),
      placeNode(createFramedPrint([0.56, 0.72], ARTWORK), [0.3, 0.46, 1.42]),
      placeNode(createRoundTable(0.24, 0.5, createPaint('#f1ebdf'), HONEY_OAK), [-0.48, 0, 0]),
      placeNode(vase, [-0.5, 0.02, 0.5], 0, 1.7),
      createWindowLight({
        direction: [-1, -0.9, 0.5],
        target: [-0.12, 0.2, 1],
        size: [1.5, 1.4],
        distance: 2.4,
        barWidth: 0.035,
        strength: 1.8,
        color: '#ffebc8',
      }),
    ],
    sky: createIndoorSky(0.62),
    camera: { position: [0, -4.6, 1.05], target: [0, 0, 1.02], focalLength: 72 },
  };
}

export default [defineScene('general_cover', createSofaCornerScene)];
