import { createLeafyStems } from '../../props/household';
import { createPottedPlant } from '../../props/pottedPlants';
import { createCushion } from '../../props/sofa';
import { createVessel } from '../../props/vessels';
import { createIndoorSky, createWindowLight } from '../../scene/lightRigs';
import { createSun } from '../../scene/lights';
import { createFabric, createGlaze, createWood } from '../../scene/materials';
import { createGroup, placeNode } from '../../scene/primitives';
import type { Camera, Color, GroupNode, Material, Point3, Scene, SceneNode } from '../../scene/types';

export const OAK = createWood('#bd8f5c');
export const WALNUT = createWood('#845634');
export const LINEN = createFabric('#e9e1d0', 0.5);
export const RUST_WOOL = createFabric('#c2562e', 0.8);
export const OCHRE_WOOL = createFabric('#e0a636', 0.7);
export const MOSS_WOOL = createFabric('#66784a', 0.6);
export const BOOK_COLORS = ['#35566b', '#e6dcc6', '#b8552f', '#6a7a4e', '#d9a441', '#e6dcc6', '#4a4038'];

/** A level camera at eye height, shifted to centre on target so that uprights stay upright. frameHeight is in metres. */
export function createRoomCamera(position: Point3, [x, y, z]: Point3, frameHeight: number): Camera {
  const distance = Math.hypot(x - position[0], y - position[1]);
  const eyeHeight = position[2];
  return {
    position,
    target: [x, y, eyeHeight],
    focalLength: (36 * distance) / frameHeight,
    shift: [0, (z - eyeHeight) / frameHeight],
  };
}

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

export function createVaseOfLeaves(color: Color): GroupNode {
  return createGroup([
    createVessel('pearVase', createGlaze(color)),
    placeNode(createLeafyStems(0.5, '#5d8040'), [0, 0, 0.13]),
  ]);
}

export function createFloorPlant(scale = 2.5): GroupNode {
  return placeNode(createPottedPlant(), [0, 0, 0], 0, scale);
}

/** A cushion that leans on the back of a sofa or armchair that is centred on the origin. */
export function createSeatCushion(material: Material, x: number): GroupNode {
  return createCushion(0.42, material, { position: [x, 0, 0.43], rotation: [-20, 0, -x * 20] });
}
