import { MathUtils } from 'three';

import type { Point } from '../points';
import { subdivideSpline } from '../splines';
import { type Body, LEVELS } from './body';
import { type Curve, type Panel, transformPanel } from './panel';
import { type Profile, sampleProfile } from './profile';

/** How far a full turn moves the centre front at each level, as a fraction of the torso's half-width. */
const TURN_OFFSETS: Profile = [
  [150, 0.03],
  [LEVELS.neck, 0.05],
  [LEVELS.shoulder, 0.15],
  [260, 0.25],
  [LEVELS.chest, 0.29],
  [LEVELS.waist, 0.28],
  [LEVELS.hip, 0.26],
];
/** The neck is round, so a turn does not narrow it. */
const TURNED_WIDTH_SCALES: Profile = [
  [LEVELS.neck, 1],
  [LEVELS.shoulderSeam, 0.82],
];
const SAMPLE_SPACING = 36;

/** Narrows the torso and moves its centre front to the right, as on a rotated elliptic cylinder. */
function getTurnedX({ chest, hip, pose }: Body, [x, y]: Point): number {
  const halfWidth = Math.max(chest, hip) + 12;
  const depth = Math.max(0, 1 - (x / halfWidth) ** 2);
  const turnedX = x * sampleProfile(TURNED_WIDTH_SCALES, y) + depth * halfWidth * sampleProfile(TURN_OFFSETS, y);
  return MathUtils.lerp(x, turnedX, pose.torso.turn);
}

/** Maps a point of the upright, front-facing torso, or of cloth that hangs from it, to the body's pose. */
export function poseTorsoPoint(body: Body, [x, y]: Point): Point {
  const { shoulderX, shoulderSlope, hipX, hipSlope, hemX, hemSpread } = body.pose.torso;
  const spineX = MathUtils.lerp(shoulderX, hipX, MathUtils.smoothstep(y, LEVELS.shoulder, LEVELS.hip));
  const slope = MathUtils.lerp(shoulderSlope, hipSlope, MathUtils.smoothstep(y, LEVELS.shoulder, LEVELS.waist + 40));
  const hemFraction = Math.max(0, MathUtils.inverseLerp(LEVELS.hip, LEVELS.ankle, y));
  const hemOffset = hemFraction * (hemX - hipX + hemSpread * MathUtils.clamp(x / body.hip, -1, 1));
  return [spineX + getTurnedX(body, [x, y]) + hemOffset, y + x * slope];
}

/** Subdivides the curves and the straight edges between them, so that both can bend. */
function subdivideOutline(outline: Curve[]): Curve[] {
  return outline.flatMap((curve, index) => {
    const edge = [curve[curve.length - 1], outline[(index + 1) % outline.length][0]];
    return [curve, edge].map((points) => subdivideSpline(points, SAMPLE_SPACING));
  });
}

/** Bends panels that are drawn on the upright, front-facing torso into the body's pose. */
export function poseTorsoPanels(body: Body, panels: Panel[]): Panel[] {
  if (body.pose.isFlat) return panels;
  const subdivideCurves = (curves: Curve[] = []): Curve[] =>
    curves.map((curve) => subdivideSpline(curve, SAMPLE_SPACING));
  return panels.map((panel) => {
    const subdividedPanel = {
      ...panel,
      outline: subdivideOutline(panel.outline),
      seams: subdivideCurves(panel.seams),
      stitches: subdivideCurves(panel.stitches),
      folds: subdivideCurves(panel.folds),
    };
    return transformPanel(subdividedPanel, (point) => poseTorsoPoint(body, point));
  });
}
