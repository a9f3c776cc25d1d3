import { mapRange } from '../../mapRange';
import { createRandom } from '../../random';
import { getPolarPoint, GOLDEN_ANGLE } from '../../scene/points';
import type { Point3 } from '../../scene/types';
import type { StemPose } from './stem';

interface BunchOptions {
  stemCount: number;
  mouthRadius: number;
  mouthHeight: number;
  /** Shortest and longest length of stem above the mouth. */
  lengthRange: [min: number, max: number];
  /** Angle from the vertical of the outermost stem. */
  spreadAngle: number;
  seed?: number;
}

/** Returns the poses of stems that fan out from the mouth of a vase, with their flowers biased towards the viewer. */
export function createBunchPoses({
  stemCount,
  mouthRadius,
  mouthHeight,
  lengthRange,
  spreadAngle,
  seed = 1,
}: BunchOptions): StemPose[] {
  const random = createRandom(seed);
  return mapRange(stemCount, (index) => {
    const azimuth = index * GOLDEN_ANGLE + 60;
    const radialFraction = Math.sqrt((index + 0.3) / stemCount);
    const [rise, run] = getPolarPoint(random(...lengthRange), spreadAngle * radialFraction);
    const radius = mouthRadius * radialFraction;
    const path: Point3[] = [
      [...getPolarPoint(radius * 0.5, azimuth), mouthHeight - 0.06],
      [...getPolarPoint(radius, azimuth), mouthHeight],
      [...getPolarPoint(radius + run * 0.4, azimuth + random(-8, 8)), mouthHeight + rise * 0.55],
      [...getPolarPoint(radius + run, azimuth), mouthHeight + rise],
    ];
    const [x, y] = getPolarPoint(radialFraction * 0.8, azimuth);
    return { path, facing: [x + random(-0.2, 0.2), y * 0.4 - 0.8, random(0.4, 0.9)] };
  });
}
