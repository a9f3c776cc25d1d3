import { drawFilledShapes, fillPath, tintPath } from '../filledShape';
import { shiftLightness } from '../oklch';
import { createEllipsePath } from '../pathData';
import { drawStroke } from '../svg';
import type { Body } from './body';
import { drawPanel, INK_COLOR } from './drawPanel';
import { FACE_PATHS, type FacePaths } from './facePaths';
import { HAIR_PATHS } from './hair';
import type { Panel } from './panel';
import { poseTorsoPoint } from './torso';

/** The pivot of the head, in the coordinates of the head. */
const PIVOT_Y = 130;
/** How far the head is carried in front of the neck. */
const FORWARD_OFFSET = 3;

function placeHead(body: Body, markup: string): string {
  const { head, isMirrored } = body.pose;
  const [x, y] = poseTorsoPoint(body, [0, PIVOT_Y + 13]);
  const widthScale = (0.8 + body.neck * 0.008) * head.direction;
  const transform = `translate(${x} ${y}) rotate(${head.tilt}) scale(${widthScale} 1) translate(${FORWARD_OFFSET} ${-PIVOT_Y})`;
  return `<g transform="scale(${isMirrored ? -1 : 1} 1) ${transform}">${markup}</g>`;
}

function drawSkin(path: string, skinColor: string): string {
  return (
    drawFilledShapes([fillPath(path, skinColor)]) + drawStroke(path, { color: INK_COLOR, width: 1.6, opacity: 0.45 })
  );
}

function drawFeatures(body: Body, face: FacePaths): string {
  const { skinColor, hairColor, lipColor = '#a8443838' } = body;
  const { lids, pupils } = face.eyes[body.pose.head.gaze];
  return [
    drawFilledShapes([
      tintPath(face.cheeks, '#d2553f', 0.16),
      ...(body.hasBeard ? [tintPath(face.beard, hairColor, 0.92)] : []),
      fillPath(
        pupils.map((pupil) => createEllipsePath(...pupil, 3.4, 4.1)),
        INK_COLOR,
      ),
      fillPath(face.lips, skinColor),
      fillPath(face.lips, lipColor),
    ]),
    drawStroke(lids, { color: INK_COLOR, width: 2.2, opacity: 0.9 }),
    drawStroke(face.brows, { color: shiftLightness(hairColor, -0.12), width: 2.6, opacity: 0.9 }),
    drawStroke(face.creases, { color: INK_COLOR, width: 1.6, opacity: 0.5 }),
  ].join('');
}

export function drawBackHair(body: Body): string {
  const { back } = HAIR_PATHS[body.pose.head.view][body.hairStyle];
  return placeHead(body, drawFilledShapes([fillPath(back, body.hairColor, -0.02)]));
}

export function drawHead(body: Body, headwear: Panel[]): string {
  const face = FACE_PATHS[body.pose.head.view];
  const hair = HAIR_PATHS[body.pose.head.view][body.hairStyle];
  const layers = [
    drawFilledShapes([tintPath(face.jawShadow, '#3a1c1c', 0.2)]),
    drawSkin(face.outline, body.skinColor),
    drawSkin(face.ear, body.skinColor),
    drawFeatures(body, face),
    drawFilledShapes([fillPath(hair.front, body.hairColor)]),
    drawStroke(hair.strands, { color: '#8d7f78', width: 1.8, opacity: 0.35 }),
    body.hasGlasses ? drawStroke(face.glasses, { color: '#4a3226', width: 2.4, opacity: 0.9 }) : '',
    ...headwear.map(drawPanel),
  ];
  return placeHead(body, layers.join(''));
}
