import { mapRange } from '../../mapRange';
import { createStool } from '../../props/stools';
import { defineScene } from '../../scene/defineScene';
import { createWood } from '../../scene/materials';
import { createGroup, placeInstances, repeatRadially, rotateNode } from '../../scene/nodes';
import { parsePoints3 } from '../../scene/points';
import { createBox } from '../../scene/primitives';
import type { GroupNode, Scene } from '../../scene/types';
import { createFloorBackdrop } from '../../stillLife/backdrops';
import { createWorkbench, createWorkshopFloor } from '../../stillLife/indoorSettings';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';

function createStoolScene(): Scene {
  return createStillLifeScene([createWorkshopFloor(), rotateNode(createStool(createWood('#ecd0a0', 0.4)), 100)], {
    target: [0, 0, 0.235],
    frameSize: 0.72,
    elevation: 32,
    exposure: 0.35,
  });
}

function createStepStoolScene(bevelRadius: number): Scene {
  const wood = createWood('#dba868', 0.4);
  const legPositions = parsePoints3('-105,55,0 105,55,0 -105,-55,0 105,-55,0', 'mm');
  const stool = createGroup([
    // The scale triples the seat's corner radius in plan.
    createBox([0.12, 0.08, 0.056], createWood(wood.color, 0.16), {
      position: [0, 0, 0.21],
      scale: [3, 3, 1],
      bevelRadius,
    }),
    placeInstances(createBox([0.056, 0.056, 0.25], wood, { bevelRadius }), legPositions),
  ]);
  return createStillLifeScene([createFloorBackdrop('#35506e', '#d9cdb8', 0.28), rotateNode(stool, -30)], {
    target: [0, 0, 0.16],
    frameSize: 0.6,
    elevation: 19,
  });
}

/** At each corner, the darker end grain of one board alternates with the face of the next. */
function createFingerJointedBox(): GroupNode {
  const endGrain = createWood('#b07a42', 0.04);
  const side = createGroup([
    createBox([0.12, 0.012, 0.084], createWood('#ecd0a0', 0.2), { position: [0, -0.0541, 0], bevelRadius: 0.0005 }),
    ...mapRange(7, (index) =>
      createBox([0.012, 0.001, 0.012], endGrain, { position: [index % 2 ? 0.054 : -0.054, -0.0598, index * 0.012] }),
    ),
  ]);
  const lidWood = createWood('#86583a', 0.2);
  return createGroup([
    repeatRadially(side, 4),
    createBox([0.121, 0.121, 0.013], lidWood, { position: [0, 0, 0.0855], bevelRadius: 0.0045 }),
    createBox([0.1, 0.1, 0.01], lidWood, { position: [0, 0, 0.08] }),
  ]);
}

function createBoxScene(): Scene {
  return createStillLifeScene([createWorkbench(), rotateNode(createFingerJointedBox(), -38)], {
    target: [0, 0, 0.058],
    frameSize: 0.27,
    elevation: 22,
    exposure: 0.25,
  });
}

export default [
  defineScene('objects_04_stool', createStoolScene),
  defineScene('objects_04_crisp', () => createStepStoolScene(0.0008)),
  defineScene('objects_04_rounded', () => createStepStoolScene(0.027)),
  defineScene('objects_04_box', createBoxScene),
];
