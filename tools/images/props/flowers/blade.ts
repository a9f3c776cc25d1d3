import { MathUtils } from 'three';

import { mapRange } from '../../mapRange';
import { createRandom } from '../../random';
import { createGradient, mixColors } from '../../scene/colors';
import { createSurfaceGeometry, interpolateValues, paintGeometry } from '../../scene/geometry';
import { createGroup, createMesh } from '../../scene/nodes';
import { sampleNoise } from '../../scene/noise';
import { getPointAtFraction, getPolarPoint } from '../../scene/points';
import type { Color, GroupNode, Material, MeshNode, Point2, Point3 } from '../../scene/types';

/** A petal or a leaf. */
export interface Blade {
  length: number;
  width: number;
  /** Fraction of the length at which the blade is widest. */
  widestFraction: number;
  /** 0.4 gives a blunt tip and 1 a pointed one. */
  tipSharpness: number;
  /** Angles of the midrib from +Z towards +Y, spread evenly from base to tip. */
  angles: number[];
  /** Angle through which each side curls inwards at the widest point. */
  cupAngle: number;
  /** From base to tip. */
  colors: Color[];
  /** Height of irregular waves, as a fraction of width. */
  ruffle?: number;
  /** Height of fine lengthwise creases, as a fraction of width. */
  crease?: number;
  lobeCount?: number;
  veinColor?: Color;
  /** If set, the blade has the glossier, more opaque finish of a leaf. */
  roughness?: number;
}

const SEGMENT_COUNTS = [24, 28] as const;

export const PETAL_MATERIAL: Material = {
  color: '#ffffff',
  hasVertexColors: true,
  roughness: 0.55,
  specular: 0.15,
  translucency: 0.25,
  // Replaces the light that the renderer's two diffuse bounces lose between petals.
  emission: 0.07,
};

/** Maps v to a fraction of the length, with denser samples at the base and the tip. */
function getLengthFraction(v: number): number {
  return (1 - Math.cos(Math.PI * v)) / 2;
}

function getHalfWidth({ width, widestFraction, tipSharpness, lobeCount = 0 }: Blade, fraction: number): number {
  const outline =
    fraction < widestFraction
      ? 0.06 + 0.94 * Math.sin((Math.PI / 2) * (fraction / widestFraction))
      : Math.max(0, 1 - ((fraction - widestFraction) / (1 - widestFraction)) ** 2) ** tipSharpness;
  return (width / 2) * outline * (1 - 0.4 * Math.sin(Math.PI * fraction * lobeCount) ** 4);
}

/** Returns the midrib's [y, z] at each row of vertices. */
function traceMidrib({ angles, length }: Blade): Point2[] {
  const fractions = mapRange(SEGMENT_COUNTS[1] + 1, (_, v) => getLengthFraction(v));
  const points: Point2[] = [[0, 0]];
  fractions.slice(1).forEach((fraction, index) => {
    const [rise, run] = getPolarPoint(length * (fraction - fractions[index]), interpolateValues(angles, fraction));
    points.push([points[index][0] + run, points[index][1] + rise]);
  });
  return points;
}

/** Grows from the origin. At an angle of 0 it points along +Z and its inner face looks towards the viewer. */
export function createBlade(blade: Blade, seed = 0): MeshNode {
  const { width, ruffle = 0.05, crease = 0.012, veinColor, roughness } = blade;
  const midrib = traceMidrib(blade);
  const cupRadius = width / 2 / MathUtils.degToRad(blade.cupAngle);
  const getColor = createGradient(...blade.colors);

  function getPoint(u: number, v: number): Point3 {
    const fraction = getLengthFraction(v);
    const [y, z] = getPointAtFraction(midrib, v);
    const arcAngle = ((2 * u - 1) * getHalfWidth(blade, fraction)) / cupRadius;
    const across = (arcAngle * cupRadius) / width;
    const waves = ruffle * sampleNoise(across * 3.5, fraction * 2.5, seed + 0.4);
    const creases = crease * sampleNoise((across * 9) / (fraction + 0.15), fraction * 1.5, seed + 5.6);
    const fold = veinColor ? 0.22 * Math.abs(across) : 0;
    const midribOffset = cupRadius * (1 - Math.cos(arcAngle)) + width * (fold + 2 * fraction * (waves + creases));
    const [inward, upward] = getPolarPoint(midribOffset, interpolateValues(blade.angles, fraction));
    return [cupRadius * Math.sin(arcAngle), y - inward, z + upward];
  }

  const geometry = paintGeometry(createSurfaceGeometry(getPoint, SEGMENT_COUNTS), (_, [u, v]) => {
    const streak = 0.12 * sampleNoise(u * 13, v, seed + 2.5) + 0.5 * v * (u - 0.5) ** 2;
    const color = getColor(getLengthFraction(v) + streak);
    return veinColor && Math.abs(u - 0.5) < 0.02 ? mixColors(color, veinColor, 1 - 0.6 * v) : color;
  });
  const finish = roughness ? { roughness, specular: 0.35, translucency: 0.15, emission: 0 } : {};
  return createMesh(geometry, { ...PETAL_MATERIAL, ...finish }, { smoothAngle: 180 });
}

/** A ring of `count` overlapping blades about +Z. A positive tiltAngle tilts each one outwards. */
export function createWhorl(
  blade: Blade,
  count: number,
  { tiltAngle = 0, startAngle = 0, scale = 1, seed = 1 } = {},
): GroupNode {
  const random = createRandom(seed);
  const variants = mapRange(3, (index) => createBlade(blade, index));
  return createGroup(
    mapRange(count, (index) =>
      createGroup([variants[index % variants.length]], {
        rotation: [random(-4, 4) - tiltAngle, 4, startAngle + (360 * (index + random(-0.08, 0.08))) / count],
        scale: scale * random(0.94, 1.04),
      }),
    ),
  );
}
