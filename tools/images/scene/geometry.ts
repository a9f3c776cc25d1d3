import { type BufferGeometry, CatmullRomCurve3, Float32BufferAttribute, MathUtils, PlaneGeometry } from 'three';

import { mapRange } from '../mapRange';
import { parseLinearColor } from './colors';
import { getPointAtFraction, parsePoints3 } from './points';
import { createVector } from './transforms';
import type { Color, MeshNode, Point2, Point3 } from './types';

/** Interpolates linearly through evenly spaced values, for a fraction in [0, 1]. */
export function interpolateValues(values: readonly number[], fraction: number): number {
  const position = fraction * (values.length - 1);
  return MathUtils.lerp(values[Math.floor(position)], values[Math.ceil(position)], position % 1);
}

/** Interpolates linearly through evenly spaced points, for a fraction in [0, 1]. */
export function interpolatePolyline(points: readonly Point2[], fraction: number): Point2 {
  const xValues = points.map(([x]) => x);
  const yValues = points.map(([, y]) => y);
  return [interpolateValues(xValues, fraction), interpolateValues(yValues, fraction)];
}

/** A smooth curve through points in metres, or through the text "x,y,z …" in millimetres. */
export function createCurve(points: string | readonly Point3[]): CatmullRomCurve3 {
  return new CatmullRomCurve3((typeof points === 'string' ? parsePoints3(points, 'mm') : points).map(createVector));
}

/** Returns points on a smooth curve through controlPoints. Close control points make a tight corner. */
export function smoothProfile(controlPoints: readonly Point2[], segmentsPerSpan = 6): Point2[] {
  const curve = createCurve(controlPoints.map(([x, y]) => [x, y, 0]));
  return curve.getPoints((controlPoints.length - 1) * segmentsPerSpan).map(({ x, y }) => [x, y]);
}

export function getVertices(geometry: BufferGeometry): Point3[] {
  const positions = geometry.getAttribute('position');
  return mapRange(positions.count, (index) => [positions.getX(index), positions.getY(index), positions.getZ(index)]);
}

/** Returns a copy of geometry with each vertex moved. */
export function deformGeometry(geometry: BufferGeometry, moveVertex: (vertex: Point3) => Point3): BufferGeometry {
  const positions = getVertices(geometry).flatMap((vertex) => moveVertex(vertex));
  return geometry.clone().setAttribute('position', new Float32BufferAttribute(positions, 3));
}

/** Returns a copy of mesh with each vertex moved, before the mesh's own transform. */
export function deformMesh(mesh: MeshNode, moveVertex: (vertex: Point3) => Point3): MeshNode {
  return { ...mesh, geometry: deformGeometry(mesh.geometry, moveVertex) };
}

/** Returns a copy of geometry with vertex colours, for a material with hasVertexColors. */
export function paintGeometry(
  geometry: BufferGeometry,
  getColor: (vertex: Point3, uv: Point2) => Color,
): BufferGeometry {
  const uvs = geometry.getAttribute('uv');
  const colors = getVertices(geometry).flatMap((vertex, index) =>
    parseLinearColor(getColor(vertex, [uvs.getX(index), uvs.getY(index)])),
  );
  return geometry.clone().setAttribute('color', new Float32BufferAttribute(colors, 3));
}

/** Samples getPoint over u and v in [0, 1], which are also the surface's UVs. Coincident edges are welded. */
export function createSurfaceGeometry(
  getPoint: (u: number, v: number) => Point3,
  [uSegmentCount, vSegmentCount]: Point2 = [32, 32],
): BufferGeometry {
  const geometry = new PlaneGeometry(1, 1, uSegmentCount, vSegmentCount);
  const uvs = geometry.getAttribute('uv');
  const positions = mapRange(uvs.count, (index) => getPoint(uvs.getX(index), uvs.getY(index))).flat();
  return geometry.setAttribute('position', new Float32BufferAttribute(positions, 3));
}

/** Revolves [radius, height] points about Z. List them from the base, up the outside and down the inside. */
export function createLatheGeometry(profile: readonly Point2[], segmentCount = 64): BufferGeometry {
  return createSurfaceGeometry(
    (u, v) => {
      const [radius, height] = getPointAtFraction(profile, v);
      // The UV seam is at the back, and u = 0.5 faces the viewer.
      return [-radius * Math.sin(u * 2 * Math.PI), radius * Math.cos(u * 2 * Math.PI), height];
    },
    [segmentCount, profile.length - 1],
  );
}

function getTubeSpanCount(pointCount: number, radiusCount: number): number {
  return Math.max((pointCount - 1) * (pointCount > 24 ? 2 : 8), radiusCount - 1);
}

/** Sweeps a circle along a smooth curve through points and caps both ends. radii are spread evenly along it. */
export function createTubeGeometry(
  points: readonly Point3[],
  radii: readonly number[],
  [sideCount, spanCount]: Point2 = [12, getTubeSpanCount(points.length, radii.length)],
): BufferGeometry {
  const curve = createCurve(points);
  const { normals, binormals } = curve.computeFrenetFrames(spanCount);
  return createSurfaceGeometry(
    (u, v) => {
      const ringIndex = Math.round(v * (spanCount + 2)) - 1;
      const index = MathUtils.clamp(ringIndex, 0, spanCount);
      const radius = ringIndex === index ? interpolateValues(radii, index / spanCount) : 0;
      return curve
        .getPointAt(index / spanCount)
        .addScaledVector(normals[index], radius * Math.cos(u * 2 * Math.PI))
        .addScaledVector(binormals[index], radius * Math.sin(u * 2 * Math.PI))
        .toArray();
    },
    [sideCount, spanCount + 2],
  );
}
