import { createHash } from 'node:crypto';

import { drawFilledShapes, tintPath } from '../filledShape';
import { shiftLightness } from '../oklch';
import { createCurvePath } from '../pathData';
import { getAngle, getDistance, getPointAtAngle, type Point } from '../points';
import { type Body, mirrorPoints, SIDES } from './body';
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

/** `back` is behind the body, `front` is below the arms, and `overlay` is above the arms and the head. */
export type GarmentLayers = Partial<Record<'back' | 'front' | 'sleeves' | 'overlay', Panel[]>>;
export type Garment = (body: Body) => GarmentLayers;

export const INK_COLOR = '#231a1c';
const SHADE_COLOR = '#24162b';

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

export function createPanelPair(rightPanel: Panel): Panel[] {
  return SIDES.map((side) => transformPanel(rightPanel, ([x, y]) => [x * side, y]));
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

/** A crescent along `curve` that tapers to both ends. */
function createCrescentPath(curve: Curve, width: number): string {
  const normalAngle = getAngle(curve[0], curve[curve.length - 1]) - 90;
  const offsetCurve = curve.map((point, index) =>
    getPointAtAngle(point, width * Math.sin((Math.PI * index) / (curve.length - 1)), normalAngle),
  );
  return `${createCurvePath(curve, offsetCurve.reverse())}Z`;
}

function drawFold(curve: Curve): string {
  const [start, end] = [curve[0], curve[curve.length - 1]];
  const width = Math.min(13, 3 + getDistance(start, end) * 0.035);
  return drawFilledShapes([
    tintPath(createCrescentPath(curve, width), SHADE_COLOR, 0.15),
    tintPath(createCrescentPath(curve, -width * 0.6), '#ffffff', 0.08),
    tintPath(createCrescentPath(curve, 1.6), INK_COLOR, 0.42),
  ]);
}

export function drawLine(path: string, opacity: number, width = 1.6, color = INK_COLOR): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-opacity="${opacity}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

function drawStitches(curve: Curve): string {
  const path = createCurvePath(curve);
  return `<g stroke-dasharray="4 5">${drawLine(path, 0.4, 1.3)}<g stroke-dashoffset="4.5">${drawLine(path, 0.3, 1.3, '#ffffff')}</g></g>`;
}

function drawButton([x, y]: Point): string {
  return `<circle cx="${x}" cy="${y}" r="5.5" fill="#d9c9ad" stroke="${INK_COLOR}" stroke-opacity=".7" stroke-width="1.4"/>${drawLine(`M${x - 1.5} ${y}h3`, 0.6)}`;
}

function drawPattern({ fabric, grainAngle = 0 }: Panel, path: string, id: string): string {
  if (typeof fabric === 'string') return '';
  return `<pattern id="${id}" width="${fabric.tileSize}" height="${fabric.tileSize}" patternUnits="userSpaceOnUse" patternTransform="rotate(${grainAngle})">${drawFilledShapes(fabric.tile)}</pattern>
    <path d="${path}" fill="url(#${id})"/>`;
}

/** Draws a panel lit from the upper left, with the shadow that it casts on the layers below. */
export function drawPanel(panel: Panel): string {
  const { seams = [], stitches = [], folds = [], buttons = [] } = panel;
  const id = createHash('sha1').update(JSON.stringify(panel)).digest('hex');
  const path = `${createCurvePath(...panel.outline)}Z`;
  const exterior = `d="M-900 -900H900V2000H-900Z${path}" fill-rule="evenodd"`;
  const xValues = panel.outline.flat().map(([x]) => x);
  const shadeWidth = Math.min(30, (Math.max(...xValues) - Math.min(...xValues)) * 0.12);
  return `<path d="${path}" transform="translate(2 5)" fill="${SHADE_COLOR}" fill-opacity=".17"/>
    <path d="${path}" fill="${getGroundColor(panel.fabric)}"/>${drawPattern(panel, path, `pattern-${id}`)}
    <clipPath id="clip-${id}"><path d="${path}"/></clipPath>
    <g clip-path="url(#clip-${id})">
      <path ${exterior} transform="translate(${-shadeWidth} 0)" fill="${SHADE_COLOR}" fill-opacity=".15"/>
      <path ${exterior} transform="translate(6 1)" fill="#fff8e8" fill-opacity=".14"/>
      ${folds.map(drawFold).join('')}${seams.map((seam) => drawLine(createCurvePath(seam), 0.4)).join('')}
      ${stitches.map(drawStitches).join('')}
    </g>
    ${drawLine(path, 0.62, 1.8)}${buttons.map(drawButton).join('')}`;
}
