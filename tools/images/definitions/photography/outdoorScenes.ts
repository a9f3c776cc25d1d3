import { createClearSky, createSoftLight } from '../../scene/lightRigs';
import { createSun } from '../../scene/lights';
import type { Camera, Point3, Scene, SceneNode } from '../../scene/types';

/** An outdoor scene under a clear sky. sunDirection points towards the sun. */
export function createSunnyScene(nodes: SceneNode[], camera: Camera, sunDirection: Point3 = [-1, -0.8, 0.8]): Scene {
  const sun = createSun({ direction: sunDirection, strength: 1.35, color: '#ffefd6' });
  return { nodes: [...nodes, sun], camera, sky: createClearSky(0.5) };
}

/** An outdoor scene in soft, low light. */
export function createMorningScene(nodes: SceneNode[], camera: Camera): Scene {
  return {
    nodes: [...nodes, createSoftLight([-1, -0.8, 0.5], 0.9)],
    sky: { color: '#dfe8ec', strength: 0.65 },
    camera,
  };
}
