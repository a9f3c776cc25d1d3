import type { BufferGeometry } from 'three';

import { mapRange } from '../mapRange';
import { offsetPoint } from './transforms';
import type { GroupNode, Material, MeshNode, MeshOptions, Point3, SceneNode, Transform } from './types';

/** Meshes with equal geometry, material and modifiers are rendered as instances of one mesh. */
export function createMesh(geometry: BufferGeometry, material: Material, options: MeshOptions = {}): MeshNode {
  return { kind: 'mesh', geometry, material, ...options };
}

/** A node can be the child of any number of groups. */
export function createGroup(children: SceneNode[], transform: Transform = {}): GroupNode {
  return { kind: 'group', children, ...transform };
}

/** Returns an instance of node at position, rotated about Z by angle. */
export function placeNode(node: SceneNode, position: Point3, angle = 0, scale: Transform['scale'] = 1): GroupNode {
  return createGroup([node], { position, rotation: [0, 0, angle], scale });
}

/** Returns an instance of node, rotated about Z by angle. */
export function rotateNode(node: SceneNode, angle: number): GroupNode {
  return createGroup([node], { rotation: [0, 0, angle] });
}

/** Returns an instance of node, scaled about the origin. */
export function scaleNode(node: SceneNode, scale: Point3 | number): GroupNode {
  return createGroup([node], { scale });
}

/** Returns nodes together with their reflection in the plane where the given axis is 0. */
export function mirrorNodes(nodes: SceneNode[], axis: 'x' | 'y' = 'x'): GroupNode {
  return createGroup([...nodes, createGroup(nodes, { scale: axis === 'x' ? [-1, 1, 1] : [1, -1, 1] })]);
}

/** Returns an instance of node at each position. Each is rotated angleStep further about Z than the previous one. */
export function placeInstances(node: SceneNode, positions: Point3[], angleStep = 0): GroupNode {
  return createGroup(positions.map((position, index) => placeNode(node, position, index * angleStep)));
}

/** Returns count instances of node, each moved by step from the previous one. */
export function repeatNode(node: SceneNode, count: number, step: Point3): GroupNode {
  return createGroup(mapRange(count, (index) => placeNode(node, offsetPoint([0, 0, 0], step, index))));
}

/** Returns count instances of node, evenly rotated about the Z axis. */
export function repeatRadially(node: SceneNode, count: number): GroupNode {
  return createGroup(mapRange(count, (index) => rotateNode(node, (index * 360) / count)));
}
