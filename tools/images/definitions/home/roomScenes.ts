import { createIndoorSky, createWindowLight } from '../../scene/lightRigs';
import { createSun } from '../../scene/lights';
import type { Camera, Point3, Scene, SceneNode } from '../../scene/types';

/** A room in soft daylight from the left. */
export function createDaylitScene(nodes: SceneNode[], camera: Camera): Scene {
  const daylight = createSun({ direction: [-1, -0.75, 0.6], strength: 1, color: '#fff6ea', angularSize: 18 });
  return { nodes: [...nodes, daylight], camera, sky: { ...createIndoorSky(0.62), backdrop: ['#e2f1fa', '#7fb8ee'] } };
}

/** A room with a patch of window sunlight that is centred on sunTarget. */
export function createSunlitScene(nodes: SceneNode[], camera: Camera, sunTarget: Point3): Scene {
  const sunlight = createWindowLight({
    direction: [-1, -0.9, 0.55],
    target: sunTarget,
    size: [1.3, 1.6],
    distance: 3.4,
    barWidth: 0.035,
    strength: 1.4,
    color: '#ffedd2',
    angularSize: 0.8,
  });
  return { nodes: [...nodes, sunlight], camera, sky: createIndoorSky(0.88) };
}

/** A room after dark, lit by the lamps among nodes. */
export function createLamplitScene(nodes: SceneNode[], camera: Camera): Scene {
  return { nodes, camera, sky: { color: '#dccfca', strength: 0.24 }, sampleCount: 4 };
}
