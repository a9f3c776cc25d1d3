import { mapRange } from '../../mapRange';
import { createBentBand, createBentWood, setUvRegion } from '../../props/bentwood';
import { darkenColor } from '../../scene/colors';
import { createSurfaceGeometry } from '../../scene/geometry';
import { WALNUT } from '../../scene/materialPresets';
import { createMatte, createMetal, createWood } from '../../scene/materials';
import { createGroup, createMesh, placeNode } from '../../scene/nodes';
import { getPolarPoint } from '../../scene/points';
import { createCylinder, createSphere, createTube } from '../../scene/primitives';
import type { Color, GroupNode, Material, Point2, Point3, Scene } from '../../scene/types';
import { createPlasterBackdrop } from '../../stillLife/backdrops';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';
import { defineCaseScene } from './defineCaseImage';

const BAND_THICKNESS = 0.002;
const FINGER_START_ANGLE = -122;
const FINGER_SWEEP_ANGLE = 52;
const COPPER = createMetal('#e8935c', 0.42);

interface BoxShape {
  radiusX: number;
  height: number;
  fingerCount: number;
}

function getOvalPoint([radiusX, radiusY]: Point2, fraction: number, z: number, outset: number): Point3 {
  const [x, y] = getPolarPoint(1, FINGER_START_ANGLE + fraction * FINGER_SWEEP_ANGLE);
  return [x * (radiusX + outset), y * (radiusY + outset), z];
}

/** One tapering finger of the band's overlapping end, with its tacks. It rises out of the band at fraction -1. */
function createSwallowtail(radii: Point2, [bottom, top]: Point2, material: Material): GroupNode {
  const centerZ = (bottom + top) / 2;

  function getFingerPoint(u: number, v: number): Point3 {
    const fraction = u * 2 - 1;
    const height = (top - bottom) * (1 - 0.8 * Math.max(0, fraction) ** 1.7);
    return getOvalPoint(radii, fraction, centerZ + (v - 0.5) * height, BAND_THICKNESS * Math.min(1, u * 3 - 0.1));
  }

  const geometry = createSurfaceGeometry(getFingerPoint, [48, 1]);
  const cutEdges = [0, 1].map((v) =>
    createTube(
      mapRange(12, (_, fraction) => getFingerPoint(0.52 + 0.48 * fraction, v)),
      [0.0008, 0.001, 0.001],
      createMatte(darkenColor(material.color, 0.35)),
    ),
  );
  const tacks = [-0.08, 0.42, 0.92].map((fraction) =>
    createSphere(0.002, COPPER, {
      position: getOvalPoint(radii, fraction, centerZ, BAND_THICKNESS * 1.4),
      scale: [1, 0.6, 1],
    }),
  );
  return createGroup([
    createMesh(setUvRegion(geometry, [0.3, (top - bottom) * 5], bottom * 5), material, { thickness: BAND_THICKNESS }),
    ...cutEdges,
    ...tacks,
  ]);
}

function createOvalBox(color: Color, { radiusX, height, fingerCount }: BoxShape): GroupNode {
  const material = createBentWood(color, darkenColor(color, 0.24));
  const radii: Point2 = [radiusX, radiusX * 0.68];
  const lidRadii: Point2 = [radii[0] + 0.004, radii[1] + 0.004];
  const lidBottom = height - 0.017;
  const fingerHeight = lidBottom / fingerCount;
  return createGroup([
    createBentBand(radii, [0, height - 0.005], material),
    ...mapRange(fingerCount, (index) =>
      createSwallowtail(radii, [index * fingerHeight, (index + 1) * fingerHeight], material),
    ),
    createBentBand(lidRadii, [lidBottom, height], material),
    createSwallowtail(lidRadii, [lidBottom, height], material),
    createCylinder(
      lidRadii[0] - 0.0013,
      0.005,
      { ...createWood(color, 0.2), secondColor: material.secondColor },
      { position: [0, 0, height - 0.005], scale: [1, lidRadii[1] / lidRadii[0], 1] },
    ),
  ]);
}

function createShakerBoxScene(): Scene {
  return createStillLifeScene(
    [
      createPlasterBackdrop('#d5d0c2', WALNUT),
      createOvalBox('#487189', { radiusX: 0.118, height: 0.094, fingerCount: 3 }),
      placeNode(createOvalBox('#b95538', { radiusX: 0.096, height: 0.078, fingerCount: 3 }), [0, 0, 0.094]),
      placeNode(createOvalBox('#e5b676', { radiusX: 0.074, height: 0.06, fingerCount: 2 }), [0, 0, 0.172]),
    ],
    {
      target: [0, -0.04, 0.128],
      frameSize: 0.355,
      elevation: 17,
      light: 'sun',
      lightDirection: [-0.8, -0.8, 0.95],
      exposure: 0.1,
    },
  );
}

export default [defineCaseScene('case_shaker_boxes', createShakerBoxScene)];
