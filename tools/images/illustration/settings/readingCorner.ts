import { mapRange } from '../../mapRange';
import { type FilledShape, fillPath, tintPath } from '../filledShape';
import { createEllipsePath, createLeafPath, createRectanglePath } from '../pathData';
import { fillBelow, shadePath } from './fills';

const WOOD_COLOR = '#7d5636';
const LINEN_COLOR = '#f1eadb';

function createArmchair(color: string, cushionColor: string): FilledShape[] {
  return [
    shadePath('M170 146h66q26 0 28 28l2 24q18 2 18 20v38H170Z', 0.16),
    shadePath(createEllipsePath(196, 284, 84, 8)),
    fillPath('M130 252h9l-9 34h-4ZM221 252h9l4 34h-4ZM148 252h6l-2 22h-3ZM206 252h6l-1 22h-3Z', WOOD_COLOR),
    fillPath('M126 224l-2-66q0-28 28-28h56q28 0 28 28l-2 66Z', color),
    fillPath(
      [152, 180, 208].map((x) => createLeafPath([x, 132], { length: 88, width: 1.6, angle: 90 })),
      color,
      -0.08,
    ),
    fillPath('M120 228h120v18q0 12-12 12h-96q-12 0-12-12Z', color, -0.08),
    fillPath('M130 222q0-10 12-10h76q12 0 12 10v11q0 6-8 6h-84q-8 0-8-6Z', color, 0.05),
    fillPath('M130 223h100v1H130Z', color, -0.06),
    fillPath('M106 198q0-13 14-13t14 13v56h-10q-12 0-13-12ZM254 198q0-13-14-13t-14 13v56h10q12 0 13-12Z', color, -0.04),
    fillPath('M106 198q0-13 14-13t14 13q-14-9-28 0ZM226 198q0-13 14-13t14 13q-14-9-28 0Z', color, 0.07),
    shadePath('M168 172l52 4q-3 20 2 38h-52Z'),
    fillPath('M158 164q28 7 56 3q-5 24 1 49q-30-3-60 1q7-26 3-53Z', cushionColor),
    fillPath('M214 167q-5 24 1 49q-30-3-60 1q34-10 50-8q1-24 9-42Z', cushionColor, -0.07),
  ];
}

function createPicture(color: string): FilledShape[] {
  return [
    shadePath(createRectanglePath(149, 18, 74, 92)),
    fillPath(createRectanglePath(144, 14, 74, 92), WOOD_COLOR),
    fillPath(createRectanglePath(147, 17, 68, 86), LINEN_COLOR),
    fillPath(createEllipsePath(188, 46, 13), color),
    fillPath('M156 92V78q12-20 24-4q12-10 26 4v14Z', '#44484a'),
  ];
}

function createSideTable(vaseColor: string): FilledShape[] {
  const leaves = mapRange(9, (index) =>
    createLeafPath([60 - index * 0.9, 182 - index * 8], {
      length: 24 - index,
      width: 8,
      angle: index % 2 ? -36 : -148,
    }),
  );
  return [
    shadePath(createEllipsePath(70, 281, 34, 4), 0.16),
    fillPath('M26 218h68v5H82l7 58h-3l-9-58H43l-9 58h-3l7-58H26Z', WOOD_COLOR),
    fillPath([...leaves, createLeafPath([53, 118], { length: 20, width: 7, angle: -100 })], '#4d6b45'),
    fillPath('M60 194l-8-78h1.4l8.2 78Z', '#3d5438'),
    fillPath('M56 188h10v6q10 6 9 15q-1 7-6 9H53q-5-2-6-9q-1-9 9-15Z', vaseColor),
    shadePath('M66 194q10 6 9 15q-1 7-6 9h-6q9-10 3-24Z', 0.16),
  ];
}

function createSunlitWall(wallColor: string): FilledShape[] {
  return [
    fillBelow(wallColor),
    fillPath(
      'M14-62l66 30v92L14 30ZM86-29l66 30v92L86 63ZM14 37l66 30v92l-66-30ZM86 70l66 30v92l-66-30Z',
      wallColor,
      0.055,
    ),
  ];
}

function createFloorWithRug(): FilledShape[] {
  return [
    fillBelow(LINEN_COLOR, 244),
    fillBelow('#b99468', 255),
    shadePath(
      [255, 266, 281, 300, 324, 352].map((y) => createRectanglePath(0, y, 360, 0.9)),
      0.18,
    ),
    fillPath(createEllipsePath(190, 304, 150, 36), '#e4dac6'),
    tintPath(createEllipsePath(190, 303, 132, 30), WOOD_COLOR, 0.22),
    fillPath(createEllipsePath(190, 302.6, 128, 28.6), '#e4dac6'),
  ];
}

function createStandardLamp(): FilledShape[] {
  return [
    shadePath('M304 78h34l12 46h-27v120h-2V124h-27Z', 0.14),
    fillPath(['M302 110h2.5v164H302Z', createEllipsePath(303, 275, 18, 3.5)], '#37343a'),
    fillPath('M286 66h34l12 48h-58Z', LINEN_COLOR),
    shadePath(
      mapRange(7, (index) => `M${288 + index * 5} 66h.6L${279 + index * 8.4} 114h-2Z`),
      0.1,
    ),
  ];
}

export function createReadingCorner(wallColor: string, chairColor: string, accentColor: string): FilledShape[] {
  return [
    ...createSunlitWall(wallColor),
    ...createFloorWithRug(),
    ...createPicture(accentColor),
    ...createArmchair(chairColor, accentColor),
    ...createSideTable(LINEN_COLOR),
    ...createStandardLamp(),
  ];
}
