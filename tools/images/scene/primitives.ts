import {
  BoxGeometry,
  type BufferGeometry,
  ExtrudeGeometry,
  PlaneGeometry,
  Shape,
  SphereGeometry,
  Vector2,
} from 'three';

import { createLatheGeometry, createTubeGeometry, smoothProfile } from './geometry';
import type { GroupNode, Material, MeshNode, MeshOptions, Point2, Point3, SceneNode, Transform } from './types';

/** Meshes with equal geometry, material and modifiers are rendered as instances of one mesh. */
export function createMesh(geometry: BufferGeometry, material: Material, options: MeshOptions = {}): MeshNode {
  return { kind: 'mesh', geometry, material, ...options };
}

/** A node can be the child of any number of groups. */
export function createGroup(children: SceneNode[], transform: Transform = {}): GroupNode {
  return { kind: 'group', children, ...transform };
}

/** Returns an instance of node at position, turned about Z by angle. */
export function placeNode(node: SceneNode, position: Point3, angle = 0, scale: Transform['scale'] = 1): GroupNode {
  return createGroup([node], { position, rotation: [0, 0, angle], scale });
}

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
  const geometry = createLatheGeometry(parsePoints(`0,0 ${radius},0 ${radius},${height} 0,${height}`));
  return createMesh(geometry, material, { bevelRadius: Math.min(0.003, radius / 6, height / 6), ...options });
}

/** Parses "x,y x,y …", the format of an SVG polygon's points, and multiplies each number by unit. */
export function parsePoints(text: string, unit = 1): Point2[] {
  return text
    .trim()
    .split(/\s+/)
    .map((pair) => {
      const [x, y] = pair.split(',').map(Number);
      if (!Number.isFinite(x + y)) throw new Error(`Point "${pair}" is not in the form x,y.`);
      return [x * unit, y * unit];
    });
}

/**
 * Revolves a smooth curve through profile about Z: from the base, up the outside and down the inside.
 * profile is [radius, height] points in metres, or the text "radius,height …" in millimetres.
 */
export function createLathe(profile: string | readonly Point2[], material: Material, options?: MeshOptions): MeshNode {
  const controlPoints = typeof profile === 'string' ? parsePoints(profile, 0.001) : profile;
  return createMesh(createLatheGeometry(smoothProfile(controlPoints)), material, options);
}

/** Parses "x,y,z x,y,z …" and returns the points in metres. The default unit is one millimetre. */
export function parsePath(text: string, unit = 0.001): Point3[] {
  return text
    .trim()
    .split(/\s+/)
    .map((triple) => {
      const [x, y, z] = triple.split(',').map((value) => Number(value) * unit);
      if (!Number.isFinite(x + y + z)) throw new Error(`Point "${triple}" is not in the form x,y,z.`);
      return [x, y, z];
    });
}

/** A smooth, capped tube through points, or through text for parsePath. Several radii taper it from start to end. */
export function createTube(
  points: string | readonly Point3[],
  radius: number | number[],
  material: Material,
  options?: MeshOptions,
): MeshNode {
  const controlPoints = typeof points === 'string' ? parsePath(points) : points;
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
