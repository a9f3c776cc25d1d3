import { shiftLightness } from '../oklch';
import type { Point } from '../points';
import { type Body, mirrorPoints, type Side } from './body';
import { type Fabric, getGroundColor } from './fabric';

export type Curve = Point[];

/** One piece of cloth. Its outline has a corner between consecutive curves. */
export interface Panel {
  fabric: Fabric;
  outline: Curve[];
  seams?: Curve[];
  stitches?: Curve[];
  folds?: Curve[];
  buttons?: Point[];
  /** Rotation of the fabric's pattern, in degrees. */
  grainAngle?: number;
}

/** In paint order. `back`, `front` and `neckwear` are drawn on the upright torso. Limb panels are already posed. */
export interface GarmentLayers {
  back?: Panel[];
  createLegPanels?: (side: Side) => Panel[];
  front?: Panel[];
  /** Below the hand of that side. */
  createHeldPanels?: (side: Side) => Panel[];
  createSleevePanels?: (side: Side) => Panel[];
  neckwear?: Panel[];
  /** In the coordinates of the head. */
  headwear?: Panel[];
}

export type Garment = (body: Body) => GarmentLayers;

export function transformPanel(panel: Panel, transformPoint: (point: Point) => Point): Panel {
  const transformCurves = (curves: Curve[] = []): Curve[] => curves.map((curve) => curve.map(transformPoint));
  return {
    ...panel,
    outline: transformCurves(panel.outline),
    seams: transformCurves(panel.seams),
    stitches: transformCurves(panel.stitches),
    folds: transformCurves(panel.folds),
    buttons: panel.buttons?.map(transformPoint),
  };
}

export function mirrorPanel(panel: Panel): Panel {
  return { ...transformPanel(panel, ([x, y]) => [-x, y]), grainAngle: -(panel.grainAngle ?? 0) };
}

export function createPanelPair(rightPanel: Panel): Panel[] {
  return [mirrorPanel(rightPanel), rightPanel];
}

/** Appends the mirror image of rightCurves in reverse order, which closes a symmetrical outline. */
export function mirrorCurves(rightCurves: Curve[]): Curve[] {
  return [...rightCurves, ...rightCurves.map((curve) => mirrorPoints(curve, -1).reverse()).reverse()];
}

export function createStraightOutline(corners: Point[]): Curve[] {
  return corners.map((corner) => [corner]);
}

/** The inside of a garment, seen through an opening. */
export function createLining(fabric: Fabric, rightCorners: Point[]): Panel {
  return {
    fabric: shiftLightness(getGroundColor(fabric), -0.14),
    outline: mirrorCurves(createStraightOutline(rightCorners)),
  };
}
