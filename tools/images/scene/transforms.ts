import { Euler, MathUtils, Matrix4, Quaternion, Vector3 } from 'three';

import type { Point3, Transform } from './types';

// Intrinsic ZYX order equals rotating about the fixed X, Y and Z axes in turn.
const EULER_ORDER = 'ZYX';

export function createVector(point: Point3): Vector3 {
  return new Vector3(...point);
}

/** Returns point + offset × factor. */
export function offsetPoint(point: Point3, offset: Point3, factor = 1): Point3 {
  return createVector(point).addScaledVector(createVector(offset), factor).toArray();
}

/** Returns the rotation that turns a node's +Z axis towards direction. */
export function getRotationTowards(direction: Point3): Point3 {
  const quaternion = new Quaternion().setFromUnitVectors(new Vector3(0, 0, 1), createVector(direction).normalize());
  const { x, y, z } = new Euler().setFromQuaternion(quaternion, EULER_ORDER);
  return [MathUtils.radToDeg(x), MathUtils.radToDeg(y), MathUtils.radToDeg(z)];
}

export function composeMatrix({ position = [0, 0, 0], rotation = [0, 0, 0], scale = 1 }: Transform): Matrix4 {
  const [x, y, z] = rotation.map(MathUtils.degToRad);
  return new Matrix4().compose(
    createVector(position),
    new Quaternion().setFromEuler(new Euler(x, y, z, EULER_ORDER)),
    createVector(typeof scale === 'number' ? [scale, scale, scale] : scale),
  );
}
