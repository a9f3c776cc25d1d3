import type { BufferGeometry, Vector3 } from 'three';
import { mergeGeometries } from 'three/examples/jsm/utils/BufferGeometryUtils.js';

import { createTubeGeometry } from '../scene/geometry';
import { createVector } from '../scene/transforms';
import type { Point3 } from '../scene/types';

const SEGMENT_LENGTH = 0.16;
const TWIG_RADIUS = 0.0035;
/** 0 minimises the total length of wood, so limbs meander. 1 gives straight limbs from the trunk to each tip. */
const PATH_LENGTH_WEIGHT = 0.62;

interface LimbNode {
  position: Vector3;
  /** Distance from the root along the limbs. */
  pathLength: number;
  /** Number of tips that this node supports. */
  tipCount: number;
  parent?: LimbNode;
  children: LimbNode[];
}

/** Returns a chain of new nodes, about SEGMENT_LENGTH apart, from start to tip. */
function growBranch(start: LimbNode, tip: Vector3): LimbNode[] {
  const length = start.position.distanceTo(tip);
  const segmentCount = Math.ceil(length / SEGMENT_LENGTH);
  const chain = [start];
  for (let index = 1; index <= segmentCount; index++) {
    const fraction = index / segmentCount;
    const position = start.position.clone().lerp(tip, fraction);
    const parent = chain[index - 1];
    chain.push({ position, pathLength: start.pathLength + length * fraction, tipCount: 1, parent, children: [] });
    parent.children.push(chain[index]);
  }
  for (let node: LimbNode | undefined = start; node; node = node.parent) node.tipCount++;
  return chain.slice(1);
}

/** Joins each tip in turn to the node with the lowest cost. Returns every node, with the root first. */
function growSkeleton(tips: Point3[], trunkHeight: number): LimbNode[] {
  const root: LimbNode = { position: createVector([0, 0, -0.1]), pathLength: 0, tipCount: 0, children: [] };
  const trunk = [root, ...growBranch(root, createVector([0, 0, trunkHeight]))];
  const crown = trunk.splice(-2);
  for (const tip of tips.map(createVector)) {
    const costs = crown.map(({ position, pathLength }) => position.distanceTo(tip) + PATH_LENGTH_WEIGHT * pathLength);
    crown.push(...growBranch(crown[costs.indexOf(Math.min(...costs))], tip));
  }
  return [...trunk, ...crown];
}

function findThickestChild({ children }: LimbNode): LimbNode | undefined {
  return [...children].sort((first, second) => second.tipCount - first.tipCount).at(0);
}

/** Follows the thickest child at each fork, from node to a tip. */
function traceThickestPath(node: LimbNode): LimbNode[] {
  const child = findThickestChild(node);
  return child ? [node, ...traceThickestPath(child)] : [node];
}

/** A limb's cross-section is proportional to its tipCount, and the trunk flares at the ground. */
function getLimbRadius({ tipCount, pathLength }: LimbNode): number {
  return TWIG_RADIUS * Math.sqrt(tipCount) * (1 + 0.9 * Math.exp(-3.5 * pathLength));
}

/** A trunk at the origin with limbs that reach every point of tips. bendPoint displaces the straight skeleton. */
export function createLimbGeometry(
  tips: Point3[],
  trunkHeight: number,
  bendPoint: (point: Point3) => Point3,
): BufferGeometry {
  const limbStarts = growSkeleton(tips, trunkHeight).filter(
    (node) => !node.parent || findThickestChild(node.parent) !== node,
  );
  return mergeGeometries(
    limbStarts.map((start) => {
      const limb = traceThickestPath(start);
      const path = start.parent ? [start.parent, ...limb] : limb;
      const points = path.map(({ position }) => bendPoint(position.toArray()));
      return createTubeGeometry(points, limb.map(getLimbRadius), [start.tipCount > 20 ? 12 : 4, 2 * limb.length]);
    }),
  );
}
