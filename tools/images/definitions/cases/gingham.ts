import { MathUtils } from 'three';

import { drawSvg } from '../../illustration/svg';
import { mapRange } from '../../mapRange';
import { createApple } from '../../props/fruit/appleAndPear';
import { createTabletop } from '../../props/surfaces';
import { createWrinkledCloth } from '../../props/textiles';
import { createVessel } from '../../props/vessels';
import { darkenColor } from '../../scene/colors';
import { deformMesh } from '../../scene/geometry';
import { OAK } from '../../scene/materialPresets';
import { createGlaze, createPrint } from '../../scene/materials';
import { createGroup, placeNode, scaleNode } from '../../scene/nodes';
import type { Point3, Scene } from '../../scene/types';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';
import { defineCaseScene, DENSE_PATTERN_QUALITY } from './defineCaseImage';

const THREADS_PER_STRIPE = 14;
const THREAD_WIDTH = 20;
const REPEAT_SIZE = 2 * THREADS_PER_STRIPE * THREAD_WIDTH;

/** One repeat of a plain weave whose warp and weft have the same two stripes. */
function drawGinghamRepeat(): string {
  const crossings = mapRange(2 * THREADS_PER_STRIPE, (row) =>
    mapRange(2 * THREADS_PER_STRIPE, (column) => {
      const isWarp = (row + column) % 2 === 0;
      const color = (isWarp ? column : row) < THREADS_PER_STRIPE ? '#c03830' : '#f4ebdd';
      return `<g transform="scale(${THREAD_WIDTH}) translate(${column + 0.5} ${row + 0.5}) rotate(${isWarp ? 90 : 0})">
        <rect x="-.5" y="-.5" width="1" height="1" fill="${darkenColor(color, 0.2)}"/>
        <rect x="-.5" y="-.37" width="1" height=".74" rx=".3" fill="${color}"/></g>`;
    }),
  );
  return drawSvg(crossings.flat(), [REPEAT_SIZE, REPEAT_SIZE]);
}

function createGinghamScene(): Scene {
  const cotton = createPrint({ markup: drawGinghamRepeat(), size: [REPEAT_SIZE, REPEAT_SIZE], repeat: [8.5, 8.5] });
  const plate = createGroup([
    scaleNode(createVessel('plate', createGlaze('#f3efe4', '#ebe5d6')), 0.8),
    placeNode(createApple(), [-0.026, 0.018, 0.006], 30, 0.9),
    placeNode(createApple(), [0.034, -0.016, 0.006], 140, 0.84),
  ]);
  const cloth = createWrinkledCloth([0.56, 0.56], cotton, { wrinkleHeight: 0.016, seed: 3 });
  const plateCenter: Point3 = [0.05, 0.17, 0.0015];
  // The plate presses the cloth flat.
  const pressedCloth = deformMesh(cloth, ([x, y, z]) => [
    x,
    y,
    0.001 + z * MathUtils.smoothstep(Math.hypot(x - plateCenter[0], y - plateCenter[1]), 0.06, 0.16),
  ]);
  return createStillLifeScene(
    [
      createTabletop(OAK, [2, 2]),
      placeNode(createGroup([pressedCloth, placeNode(plate, plateCenter)]), [0.04, -0.09, 0], 14),
    ],
    {
      target: [0, 0, 0],
      frameSize: 0.46,
      elevation: 72,
      lightDirection: [-1, 0.3, 0.45],
      skyStrength: 0.3,
      exposure: 0.4,
    },
  );
}

export default [defineCaseScene('case_gingham', createGinghamScene, DENSE_PATTERN_QUALITY)];
