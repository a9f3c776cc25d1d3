import { createBicycle } from '../../props/bicycle';
import { createTiledCoping } from '../../props/chineseGarden';
import { createCelestialDisc } from '../../props/landscape';
import { createPottedGeranium } from '../../props/pottedPlants';
import { createShutteredWindow, createStreetDoor } from '../../props/street';
import { createPaving, createWall } from '../../props/surfaces';
import { createGradient } from '../../scene/colors';
import { createSurfaceGeometry, paintGeometry } from '../../scene/geometry';
import { createPointLight, createSun } from '../../scene/lights';
import { createPlaster, createUnlitPaint } from '../../scene/materials';
import { createGroup, createMesh, placeInstances, placeNode } from '../../scene/nodes';
import { createBox } from '../../scene/primitives';
import type { GroupNode, Point3, Scene } from '../../scene/types';
import { defineCaseScene } from './defineCaseImage';

const LIT_WINDOW_POSITION: Point3 = [1, 0, 3.3];

/** Lamplight in the panes of a shuttered window, with a geranium against it. The origin is on the sill. */
function createLamplight(): GroupNode {
  const getGlowColor = createGradient('#ffe2a0', '#ffab3d', '#e0701c');
  const panes = paintGeometry(
    createSurfaceGeometry((u, v) => [(u - 0.5) * 0.68, -0.008, v * 1.1]),
    ([x, , z]) => getGlowColor(Math.hypot(x + 0.12, z - 0.55) / 0.7),
  );
  return createGroup([
    createMesh(panes, createUnlitPaint(1.8)),
    placeNode(createPottedGeranium('#d9482b'), [0.2, -0.09, 0], 0, 0.55),
    createPointLight({ position: [-0.08, -0.24, 0.5], strength: 0.16, color: '#ffa648', radius: 0.1 }),
  ]);
}

function createDuskScene(): Scene {
  const shutteredWindow = createShutteredWindow('#4f7f86');
  return {
    nodes: [
      createWall(createPlaster('#d9d6d0'), 0, [12, 5]),
      placeNode(createTiledCoping(12), [0, 0.05, 5]),
      createBox([0.5, 0.4, 0.9], createPlaster('#a9a29c'), { position: [-1.5, 0.6, 5] }),
      createBox([0.62, 0.5, 0.08], createPlaster('#77736f'), { position: [-1.5, 0.6, 5.9] }),
      createPaving('#9c9a98', [10, 12]),
      placeInstances(shutteredWindow, [[-1.1, 0, 3.3], [1, 0, 1.15], LIT_WINDOW_POSITION]),
      placeNode(createLamplight(), LIT_WINDOW_POSITION),
      placeNode(createStreetDoor('#35586b'), [-1.1, 0, 0]),
      placeNode(createBicycle('#22303c'), [0.95, -0.42, 0]),
      createCelestialDisc([7, 60, 25.2], 0.62, '#e9eefb'),
      createSun({ direction: [-0.7, -0.6, 1], strength: 0.14, color: '#7fa6ff', angularSize: 40 }),
    ],
    sky: { color: '#5f8cf0', horizonColor: '#7894dc', strength: 0.42, backdrop: ['#7f9ad6', '#142a6b'] },
    camera: { position: [0, -13, 1.7], target: [0, 0, 1.7], focalLength: 68, shift: [0, 0.19] },
    exposure: 0.4,
  };
}

export default [defineCaseScene('case_lit_window', createDuskScene)];
