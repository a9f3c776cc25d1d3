import { BoxGeometry, ExtrudeGeometry, PlaneGeometry, Shape, SphereGeometry, Vector2 } from 'three';

import { mapRange } from '../mapRange';
import { createLatheGeometry, createTubeGeometry, smoothProfile } from './geometry';
import { createGroup, createMesh } from './nodes';
import { getPolarPoint, parsePoints2, parsePoints3 } from './points';
import type { GroupNode, Material, MeshNode, MeshOptions, Point2, Point3 } from './types';

/** The origin is the centre of the bottom face. Raise bevelRadius for a rounded box. */
export function createBox(size: Point3, material: Material, options: MeshOptions = {}): MeshNode {
  const bevelRadius = Math.min(0.004, Math.min(...size) / 6);
  return createMesh(new BoxGeometry(...size).translate(0, 0, size[2] / 2), material, { bevelRadius, ...options });
}

/** A centred rectangle that faces +Z. A rotation of [90, 0, 0] makes it face the viewer. */
export function createPlane(size: Point2, material: Material, options?: MeshOptions): MeshNode {
  return createMesh(new PlaneGeometry(...size), material, options);
}

/** The origin is the centre. */
export function createSphere(radius: number, material: Material, options?: MeshOptions): MeshNode {
  const ringCount = radius < 0.008 ? 8 : 24;
  return createMesh(new SphereGeometry(radius, ringCount * 2, ringCount).rotateX(Math.PI / 2), material, options);
}

/** The origin is the centre of the bottom face. */
export function createCylinder(radius: number, height: number, material: Material, options?: MeshOptions): MeshNode {
  const geometry = createLatheGeometry([
    [0, 0],
    [radius, 0],
    [radius, height],
    [0, height],
  ]);
  return createMesh(geometry, material, { bevelRadius: Math.min(0.003, radius / 6, height / 6), ...options });
}

/**
 * Revolves a smooth curve through profile about Z: from the base, up the outside and down the inside.
 * profile is [radius, height] points in metres, or the text "radius,height …" in millimetres.
 */
export function createLathe(profile: string | readonly Point2[], material: Material, options?: MeshOptions): MeshNode {
  const controlPoints = typeof profile === 'string' ? parsePoints2(profile, 'mm') : profile;
  return createMesh(createLatheGeometry(smoothProfile(controlPoints)), material, options);
}

/** Revolves profile, the text "radius,height …" in millimetres, without smoothing and into sideCount flat sides. */
export function createFacetedLathe(
  profile: string,
  sideCount: number,
  material: Material,
  options?: MeshOptions,
): MeshNode {
  return createMesh(createLatheGeometry(parsePoints2(profile, 'mm'), sideCount), material, options);
}

/**
 * A smooth, capped tube. Several radii taper it from start to end.
 * points are in metres, or the text "x,y,z …" in millimetres.
 */
export function createTube(
  points: string | readonly Point3[],
  radius: number | number[],
  material: Material,
  options?: MeshOptions,
): MeshNode {
  const controlPoints = typeof points === 'string' ? parsePoints3(points, 'mm') : points;
  return createMesh(createTubeGeometry(controlPoints, [radius].flat()), material, options);
}

function createShape(outline: readonly Point2[]): Shape {
  return new Shape(outline.map((point) => new Vector2(...point)));
}

/** Extrudes an upright [x, z] outline from y = 0 to y = depth. A rotation of [-90, 0, 0] lays it below z = 0. */
export function createExtrusion(
  outline: readonly Point2[],
  depth: number,
  material: Material,
  { holes = [], ...options }: MeshOptions & { holes?: Point2[][] } = {},
): MeshNode {
  const shape = createShape(outline);
  shape.holes.push(...holes.map(createShape));
  const geometry = new ExtrudeGeometry(shape, { depth, bevelEnabled: false });
  return createMesh(geometry.rotateX(Math.PI / 2).translate(0, depth, 0), material, options);
}

/** One smooth tube for each path in the text "x,y,z x,y,z …; x,y,z x,y,z …", in metres. */
export function createRods(paths: string, radius: number | number[], material: Material): GroupNode {
  return createGroup(paths.split(';').map((path) => createTube(parsePoints3(path, 'm'), radius, material)));
}

/** A circular tube about the Z axis, from 0° to sweepAngle. */
export function createHoop(
  radius: number,
  tubeRadius: number,
  material: Material,
  { sweepAngle = 360, ...options }: MeshOptions & { sweepAngle?: number } = {},
): MeshNode {
  const points = mapRange(33, (_, fraction): Point3 => [...getPolarPoint(radius, fraction * sweepAngle), 0]);
  return createTube(points, tubeRadius, material, options);
}
