import fc from 'fast-check';

import { cropSchema } from '@/lib/catalogue/schemas/primitives';

import { gestureOffset } from '../../../../tests/utils/arbitraries';
import { getCapturedFormat, getCenteredFraming, getNearestFormat, panCrop, zoomCrop } from '../stampFormat';

const PORTRAIT_WINDOW = { width: 390, height: 844 };
const LANDSCAPE_WINDOW = { width: 1180, height: 820 };

test.each([
  [3000, 4000, 'portrait'],
  [1000, 1040, 'square'],
  [9000, 1000, 'landscape'],
])('an import of %i × %i is %s', (width, height, expectedFormat) => {
  expect(getNearestFormat({ width, height })).toBe(expectedFormat);
});

test.each([
  ['iOS, upright', 3000, 2400, 'landscape', PORTRAIT_WINDOW, 'landscape'],
  ['iOS, sideways', 3000, 2400, 'portrait', PORTRAIT_WINDOW, 'landscape'],
  ['Android, upright', 3000, 4000, 'landscape', PORTRAIT_WINDOW, 'landscape'],
  ['Android, sideways', 4000, 3000, 'portrait', PORTRAIT_WINDOW, 'landscape'],
  ['Android, sideways with a square frame', 4000, 3000, 'square', PORTRAIT_WINDOW, 'square'],
  ['an Android tablet in landscape', 4000, 3000, 'portrait', LANDSCAPE_WINDOW, 'portrait'],
])(
  'a capture on %s has the shape that the frame showed',
  (_name, width, height, frameFormat, windowSize, expectedFormat) => {
    expect(getCapturedFormat({ width, height }, frameFormat, windowSize)).toBe(expectedFormat);
  },
);

test('dragging the photo right moves the crop left', () => {
  expect(panCrop({ x: 0.5, y: 0, width: 0.5, height: 1 }, { x: 0.5, y: 0 }).x).toBe(0.25);
});

test('zooming keeps the focus on the same part of the photo', () => {
  expect(zoomCrop({ x: 0, y: 0, width: 1, height: 1 }, 2, { x: 1, y: 0.5 })).toEqual({
    x: 0.5,
    y: 0.25,
    width: 0.5,
    height: 0.5,
  });
});

test('any sequence of gestures leaves a valid crop', () => {
  const gesture = fc.record({
    scale: fc.double({ min: 0.1, max: 10, noNaN: true }),
    x: gestureOffset,
    y: gestureOffset,
  });
  fc.assert(
    fc.property(fc.array(gesture), (gestures) => {
      let { crop } = getCenteredFraming({ width: 4000, height: 3000 }, 'portrait');
      for (const { scale, ...point } of gestures) crop = panCrop(zoomCrop(crop, scale, point), point);
      expect(cropSchema.safeParse(crop).success).toBe(true);
    }),
    { seed: 1 },
  );
});
