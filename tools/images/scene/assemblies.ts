import { mapRange } from '../mapRange';
import { createGroup, createTube, parsePath, placeNode } from './primitives';
import { getPolarPoint, offsetPoint } from './transforms';
import type { GroupNode, Material, MeshNode, MeshOptions, Point3, SceneNode } from './types';

/** One smooth tube for each path in the text "x,y,z x,y,z …; x,y,z x,y,z …", in metres. */
export function createRods(paths: string, radius: number | number[], material: Material): GroupNode {
  return createGroup(paths.split(';').map((path) => createTube(parsePath(path, 1), radius, material)));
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

/** Returns nodes together with their reflection in the plane x = 0. */
export function mirrorNodes(nodes: SceneNode[]): GroupNode {
  return createGroup([...nodes, createGroup(nodes, { scale: [-1, 1, 1] })]);
}

/** Returns count instances of node, each moved by step from the previous one. */
export function repeatNode(node: SceneNode, count: number, step: Point3): GroupNode {
  return createGroup(mapRange(count, (index) => placeNode(node, offsetPoint([0, 0, 0], step, index))));
}

/** Returns count instances of node, evenly turned about the Z axis. */
export function repeatRadially(node: SceneNode, count: number): GroupNode {
  return createGroup(mapRange(count, (index) => placeNode(node, [0, 0, 0], (index * 360) / count)));
}
