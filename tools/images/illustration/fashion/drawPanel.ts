import { createHash } from 'node:crypto';

import { drawFilledShapes, tintPath } from '../filledShape';
import { createCurvePath } from '../pathData';
import { getAngle, getDistance, getPointAtAngle, type Point } from '../points';
import { drawStroke } from '../svg';
import { getGroundColor } from './fabric';
import type { Curve, Panel } from './panel';

export const INK_COLOR = '#231a1c';
export const SHADE_COLOR = '#24162b';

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

function drawSeam(curve: Curve): string {
  return drawStroke(createCurvePath(curve), { color: INK_COLOR, width: 1.6, opacity: 0.4 });
}

/** Dark and light dashes alternate, so that the stitches are visible on any fabric. */
function drawStitches(curve: Curve): string {
  const path = createCurvePath(curve);
  const darkDashes = drawStroke(path, { color: INK_COLOR, width: 1.3, opacity: 0.4 });
  const lightDashes = drawStroke(path, { color: '#ffffff', width: 1.3, opacity: 0.3 });
  return `<g stroke-dasharray="4 5">${darkDashes}<g stroke-dashoffset="4.5">${lightDashes}</g></g>`;
}

function drawButton([x, y]: Point): string {
  return `<circle cx="${x}" cy="${y}" r="5.5" fill="#d9c9ad" stroke="${INK_COLOR}" stroke-opacity=".7" stroke-width="1.4"/>${drawStroke(`M${x - 1.5} ${y}h3`, { color: INK_COLOR, width: 1.6, opacity: 0.6 })}`;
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
  // The area outside the panel, shifted and clipped to the panel, gives a band of shade or light along one edge.
  const exterior = `d="M-900 -900H900V2000H-900Z${path}" fill-rule="evenodd"`;
  const xValues = panel.outline.flat().map(([x]) => x);
  const shadeWidth = Math.min(30, (Math.max(...xValues) - Math.min(...xValues)) * 0.12);
  return `<path d="${path}" transform="translate(2 5)" fill="${SHADE_COLOR}" fill-opacity=".17"/>
    <path d="${path}" fill="${getGroundColor(panel.fabric)}"/>${drawPattern(panel, path, `pattern-${id}`)}
    <clipPath id="clip-${id}"><path d="${path}"/></clipPath>
    <g clip-path="url(#clip-${id})">
      <path ${exterior} transform="translate(${-shadeWidth} 0)" fill="${SHADE_COLOR}" fill-opacity=".15"/>
      <path ${exterior} transform="translate(6 1)" fill="#fff8e8" fill-opacity=".14"/>
      ${folds.map(drawFold).join('')}${seams.map(drawSeam).join('')}
      ${stitches.map(drawStitches).join('')}
    </g>
    ${drawStroke(path, { color: INK_COLOR, width: 1.8, opacity: 0.62 })}${buttons.map(drawButton).join('')}`;
}
