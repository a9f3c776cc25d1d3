import fc from 'fast-check';

import { gestureOffset } from '../../../../tests/utils/arbitraries';
import { cropPage } from '../../../../tests/utils/interactivePages';
import { changeAspectRatio, dragCropCorner, parseCropState, transformCrop } from '../cropEditor';

const crop = { x: 0.2, y: 0.2, width: 0.4, height: 0.2 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

function matchCrop(x, y, width, height) {
  return { x: expect.closeTo(x), y: expect.closeTo(y), width: expect.closeTo(width), height: expect.closeTo(height) };
}

test('the frame starts centred at the first aspect ratio', () => {
  expect(parseCropState(cropPage, 2, undefined)).toEqual({
    aspectRatio: '1:1',
    crop: matchCrop(0.325, 0.15, 0.35, 0.7),
  });
});

test.each([
  ['an aspect ratio that the page lacks', { aspectRatio: '3:2', crop }],
  ['a crop outside the image', { aspectRatio: '1:1', crop: { ...crop, x: 0.9 } }],
  ['an empty crop', { aspectRatio: '1:1', crop: { ...crop, width: 0 } }],
])('falls back to the initial state for %s', (_name, storedState) => {
  expect(parseCropState(cropPage, 1, storedState)).toEqual(parseCropState(cropPage, 1, undefined));
});

test('moving stops at the image bounds', () => {
  expect(transformCrop(crop, { offsetX: 5, offsetY: -5 })).toEqual(matchCrop(0.6, 0, 0.4, 0.2));
});

test('dragging a corner keeps the opposite corner and the aspect ratio', () => {
  expect(dragCropCorner(crop, BOTTOM_RIGHT, { x: 0.2, y: 0.1 })).toEqual(matchCrop(0.2, 0.2, 0.6, 0.3));
});

test('dragging a corner stops at the image bounds', () => {
  expect(dragCropCorner(crop, { x: -1, y: -1 }, { x: -5, y: -5 })).toEqual(matchCrop(0, 0.1, 0.6, 0.3));
});

test('dragging a corner past its opposite leaves the minimum size', () => {
  expect(dragCropCorner(crop, BOTTOM_RIGHT, { x: -5, y: -5 })).toEqual(matchCrop(0.2, 0.2, 0.2, 0.1));
});

test('changing the aspect ratio keeps the centre and the area', () => {
  const square = { x: 0.2, y: 0.2, width: 0.6, height: 0.6 };
  expect(changeAspectRatio(square, '16:9', 1).crop).toEqual(matchCrop(0.1, 0.275, 0.8, 0.45));
});

test('any sequence of edits yields a state that is restored unchanged', () => {
  const edit = fc.record({
    x: gestureOffset,
    y: gestureOffset,
    aspectRatio: fc.constantFrom(...cropPage.aspectRatios),
  });
  fc.assert(
    fc.property(fc.array(edit), (edits) => {
      let state = parseCropState(cropPage, 0.8, undefined);
      for (const { x, y, aspectRatio } of edits) {
        const movedCrop = transformCrop(state.crop, { offsetX: y, offsetY: x });
        state = changeAspectRatio(dragCropCorner(movedCrop, BOTTOM_RIGHT, { x, y }), aspectRatio, 0.8);
      }
      expect(parseCropState(cropPage, 0.8, state)).toEqual(state);
    }),
    { seed: 1 },
  );
});
