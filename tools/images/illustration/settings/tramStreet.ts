import { mapRange } from '../../mapRange';
import { type FilledShape, fillPath, tintPath } from '../filledShape';
import { createEllipsePath, createRectanglePath } from '../pathData';
import { fillBelow, shadePath } from './fills';

const TRIM_COLOR = '#f4eee0';
const IRON_COLOR = '#33353d';
const GLASS_COLOR = '#46525f';

function createBalconyWindows(): FilledShape[] {
  const origins = [-34, 48].flatMap((y) => mapRange(6, (column) => [19 + column * 60, y]));
  const repeatPath = (relativePath: string): string[] => origins.map(([x, y]) => `M${x} ${y}${relativePath}`);
  return [
    shadePath(repeatPath('m-5 50h34l7 10h-34Z')),
    fillPath(repeatPath('m-3-3h28v53h-28Z'), TRIM_COLOR),
    fillPath(
      [...repeatPath('h22v11h-22Z'), ...repeatPath('m0 13h10v35h-10Z'), ...repeatPath('m12 13h10v35h-10Z')],
      GLASS_COLOR,
    ),
    fillPath(
      [
        ...repeatPath('m-6 31h34v1.5h-34Z'),
        ...repeatPath('m-7 48h36v3h-36Z'),
        ...mapRange(7, (bar) => repeatPath(`m${bar * 5.5 - 6} 32h1v16h-1Z`)).flat(),
      ],
      IRON_COLOR,
    ),
  ];
}

function createTram(color: string): FilledShape[] {
  const windowXValues = mapRange(6, (index) => 96 + index * 29);
  return [
    shadePath(createEllipsePath(190, 274, 140, 6), 0.3),
    fillPath(
      [
        createEllipsePath(132, 260, 14),
        createEllipsePath(228, 260, 14),
        'M48 246h264v8H48ZM176 142l70-116l1.5 1l-69 115Z',
      ],
      IRON_COLOR,
    ),
    fillPath([createEllipsePath(132, 260, 4), createEllipsePath(228, 260, 4), 'M132 258h96v4h-96Z'], '#77777c'),
    fillPath('M58 156h244l4 50H54Z', TRIM_COLOR),
    fillPath('M50 158q4-14 40-15h24v-6h132v6h24q36 1 40 15Z', '#d8d3c8'),
    shadePath('M58 158h244v4H58Z'),
    fillPath(
      [...windowXValues.map((x) => `M${x} 200v-29q0-6 6-6h11q6 0 6 6v29Z`), 'M64 165h22v35H61ZM274 165h22l3 35h-25Z'],
      GLASS_COLOR,
    ),
    tintPath(
      windowXValues.map((x) => `M${x} 196l23-23v9l-18 18h-5Z`),
      '#ffffff',
      0.14,
    ),
    fillPath('M54 205h252v33q0 10-10 10H64q-10 0-10-10Z', color),
    fillPath('M54 205h252v3H54ZM54 234h252v1.5H54ZM90 208h1.2v40H90ZM269 208h1.2v40H269Z', color, -0.13),
    fillPath('M100 214h160v14H100Z', color, 0.05),
    fillPath([createEllipsePath(54, 221, 3.5, 6), createEllipsePath(306, 221, 3.5, 6)], TRIM_COLOR),
  ];
}

function createFacades(wallColor: string): FilledShape[] {
  return [
    fillBelow(wallColor, -56),
    fillPath('M120-66h120V256H120Z', wallColor, 0.05),
    fillPath('M0-62h120v7H0ZM116-73h128v8H116ZM240-62h120v7H240Z', '#a9694c'),
    shadePath('M0-55h120v5H0ZM120-65h120v5H120ZM240-55h120v5H245V256h-5ZM0 124h360v3H0Z', 0.16),
    fillPath('M0 120h360v4H0ZM6 256V164a18 18 0 0 1 36 0v92ZM318 256V164a18 18 0 0 1 36 0v92Z', TRIM_COLOR),
    fillPath('M10 256V164a14 14 0 0 1 28 0v92ZM322 256V164a14 14 0 0 1 28 0v92Z', wallColor, -0.26),
    ...createBalconyWindows(),
  ];
}

function createTramway(): FilledShape[] {
  const cobbles = mapRange(7, (row) =>
    mapRange(16, (column) => createEllipsePath(column * 24 + (row % 2) * 12, 288 + row * 13, 10, 4.4)),
  );
  return [
    fillPath(createRectanglePath(0, 26, 360, 0.9), IRON_COLOR),
    fillBelow('#cfc9bd', 250),
    fillBelow('#8f8c8a', 260),
    tintPath(cobbles.flat(), '#ffffff', 0.1),
    fillPath(createRectanglePath(0, 273, 360, 2), '#55555b'),
  ];
}

export function createTramStreet(tramColor: string, wallColor: string): FilledShape[] {
  return [fillBelow('#dbe6ea'), ...createFacades(wallColor), ...createTramway(), ...createTram(tramColor)];
}
