import { mapRange } from '../../mapRange';
import { drawFilledShapes, fillPath, tintPath } from '../filledShape';
import { shiftLightness } from '../oklch';
import { createEllipsePath } from '../pathData';
import { getPointAtAngle } from '../points';
import type { Body } from './body';
import { drawLine, INK_COLOR } from './panel';

const FACE_PATH = 'M-47 62C-47 20-28 6 0 6S47 20 47 62C47 92 42 112 28 128Q14 143 0 143T-28 128C-42 112-47 92-47 62Z';
const BEARD_PATH =
  'M-47 76C-46 122-28 151 0 151S46 122 47 76L42 78Q38 104 22 108Q10 101 0 104Q-10 101-22 108Q-38 104-42 78Z';

function createCurlsPath(radius: number, curlRadius: number, startAngle: number, endAngle: number): string {
  return mapRange(15, (_, fraction) =>
    createEllipsePath(...getPointAtAngle([0, 56], radius, startAngle + fraction * (endAngle - startAngle)), curlRadius),
  ).join('');
}

const HAIR_PATHS: Record<Body['hairStyle'], { back: string; front: string; strands: string }> = {
  bob: {
    back: 'M-56 56C-58 10-32-6 0-6S58 10 57 56C58 90 68 124 54 146Q0 156-54 146C-68 124-57 90-56 56Z',
    front:
      'M-54 66C-56 14-32-4 0-4S56 14 54 66Q56 110 44 134Q46 90 39 56Q20 56 12 52L9 40L5 53Q-20 57-39 56Q-46 90-44 134Q-56 110-54 66Z',
    strands: 'M-8 4Q-30 16-32 46M-20 6Q-46 26-50 84M14 6Q30 18 30 44',
  },
  bun: {
    back: `${createEllipsePath(6, -12, 29, 24)}${createEllipsePath(0, 52, 55, 56)}`,
    front: 'M-51 80C-60 18-32-3 0-3S60 18 51 80Q42 46 12 27Q-34 38-51 80Z',
    strands: 'M8 8Q-30 14-46 52M8 18Q-22 26-38 48M18 10Q42 24 49 54M-12-16Q4-32 24-18',
  },
  curls: {
    back: createEllipsePath(0, 56, 70) + createCurlsPath(65, 18, 135, 405),
    front: createCurlsPath(46, 14, 178, 362) + createEllipsePath(0, 12, 34, 18),
    strands:
      'M-58 20q2-12 14-12M-30-8q8-9 19-4M12-14q12-2 17 7M48 8q11 3 11 14M-70 58q-4-11 4-18M68 48q7 9 1 18M-16 14q6-8 15-4',
  },
  parted: {
    back: createEllipsePath(0, 50, 53, 52),
    front: 'M-48 82C-62 40-52 10-30 4C-14-12 34-12 48 14C60 30 56 58 48 82L42 60Q40 44 30 32Q0 52-34 42Q-42 50-42 62Z',
    strands: 'M28 22Q0 38-34 30M26 10Q-4 22-36 18M38 22Q48 36 48 54',
  },
  cropped: {
    back: createEllipsePath(0, 48, 50, 50),
    front: 'M-47 80C-56 30-44-6 0-6S56 30 47 80L42 78Q43 52 35 34Q0 26-35 34Q-43 52-42 78Z',
    strands: 'M-30 18q6-9 16-10M-4 14q8-8 18-6M22 20q6-4 13 0',
  },
};

function tiltHead(body: Body, markup: string): string {
  return `<g transform="translate(0 9) rotate(-4 0 140) scale(${0.8 + body.neck * 0.0095} 1)">${markup}</g>`;
}

function drawFeatures({ skinColor, hairColor, hasGlasses }: Body): string {
  const lenses = createEllipsePath(-21, 77, 16, 14) + createEllipsePath(19, 77, 16, 14);
  return [
    drawFilledShapes([
      tintPath([createEllipsePath(-28, 98, 11, 8), createEllipsePath(26, 98, 11, 8)], '#d2553f', 0.15),
      fillPath([createEllipsePath(-21, 77.5, 3.7, 4.1), createEllipsePath(18, 77.5, 3.7, 4.1)], INK_COLOR),
      fillPath('M-14 115Q-6 111-1 113Q4 111 12 115Q7 124-1 124T-14 115Z', shiftLightness(skinColor, -0.06)),
      tintPath('M-14 115Q-6 111-1 113Q4 111 12 115Q7 124-1 124T-14 115Z', '#b23a34', 0.35),
    ]),
    drawLine('M-29 77Q-21 70-12 76M10 76Q19 70 27 77', 0.9, 2),
    drawLine('M-31 65Q-22 59-11 63M9 63Q20 59 29 65', 0.9, 2.6, shiftLightness(hairColor, -0.12)),
    drawLine('M2 82Q3 92 6 98Q1 103-5 100M-15 114Q-1 121 13 114', 0.48),
    hasGlasses ? drawLine(`${lenses}M-5 75Q-1 72 3 75M-37 74L-47 71M35 74L47 71`, 0.9, 2.4, '#4a3226') : '',
  ].join('');
}

export function drawBackHair(body: Body): string {
  return tiltHead(body, drawFilledShapes([fillPath(HAIR_PATHS[body.hairStyle].back, body.hairColor, -0.02)]));
}

export function drawHead(body: Body): string {
  const { front, strands } = HAIR_PATHS[body.hairStyle];
  const ears = [createEllipsePath(-48, 85, 7, 13), createEllipsePath(48, 85, 7, 13)];
  const layers = [
    drawFilledShapes([
      tintPath('M-21 130H22V152Q4 168-21 144Z', '#3a1c1c', 0.2),
      fillPath(ears, body.skinColor, -0.05),
      fillPath(FACE_PATH, body.skinColor),
    ]),
    drawLine(FACE_PATH, 0.45),
    drawFilledShapes([tintPath('M47 62C47 92 42 112 28 128Q14 143 0 143Q42 112 36 40Z', '#3a1c1c', 0.1)]),
    body.hasBeard ? drawFilledShapes([tintPath(BEARD_PATH, body.hairColor, 0.92)]) : '',
    drawFeatures(body),
    drawFilledShapes([fillPath(front, body.hairColor)]),
    drawLine(strands, 0.35, 1.8, '#8d7f78'),
  ];
  return tiltHead(body, layers.join(''));
}
