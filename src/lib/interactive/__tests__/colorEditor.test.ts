import { oklch } from 'culori';

import { colorPage } from '../../../../tests/utils/interactivePages';
import { getChannels, getPartColor, getShapeAttributes, getTrackColors, parseColorValues } from '../colorEditor';

const [LIGHTNESS_INDEX, SATURATION_INDEX, HUE_INDEX, AREA_INDEX] = [0, 1, 2, 3];
const initialValues = parseColorValues(colorPage, undefined);
const initialWall = oklch('#7f9f9a');

function getWallColor(controlIndex, value) {
  return oklch(getPartColor(colorPage, initialValues.with(controlIndex, value), 'wall'));
}

test('the initial values give each part its own colour', () => {
  expect(colorPage.parts.map(({ id }) => getPartColor(colorPage, initialValues, id))).toEqual(['#7f9f9a', '#9a6a5a']);
});

test('a hue starts inside a range that crosses 360 degrees', () => {
  expect(initialValues[HUE_INDEX]).toBeCloseTo(oklch('#9a6a5a').h + 360);
});

test.each([
  ['too few values', [0.5]],
  ['a value outside its range', [0.5, 0.1, 400, 9]],
  ['another type', { wall: 'red' }],
])('falls back to the initial values for %s', (_name, storedState) => {
  expect(parseColorValues(colorPage, storedState)).toEqual(initialValues);
});

test('changing lightness keeps the chroma', () => {
  expect(getWallColor(LIGHTNESS_INDEX, 0.4)).toMatchObject({
    l: expect.closeTo(0.4),
    c: expect.closeTo(initialWall.c),
  });
});

test('a saturation outside sRGB keeps the lightness', () => {
  expect(getWallColor(SATURATION_INDEX, 0.3).l).toBeCloseTo(initialWall.l);
});

test('the second part of a control keeps its difference from the first', () => {
  const { h } = getWallColor(HUE_INDEX, initialValues[HUE_INDEX] + 90);
  expect(h).toBeCloseTo(initialWall.h + 90, -1);
});

test('a shaded shape stays darker than its part', () => {
  const { fill } = getShapeAttributes(colorPage, initialValues.with(LIGHTNESS_INDEX, 0.5), colorPage.shapes[1]);
  expect(oklch(fill).l).toBeCloseTo(0.4);
});

test('four times the area doubles both sides of a shape about its origin', () => {
  const { transform } = getShapeAttributes(colorPage, initialValues.with(AREA_INDEX, 4), colorPage.shapes[2]);
  expect(transform).toBe('translate(200 400) scale(2 2) translate(-200 -400)');
});

test('a track runs from the minimum to the maximum of its control', () => {
  const colors = getTrackColors(getChannels(colorPage, initialValues, 'wall'), colorPage.controls[LIGHTNESS_INDEX]);
  expect([oklch(colors[0]).l, oklch(colors.at(-1)).l]).toEqual([expect.closeTo(0.2), expect.closeTo(0.9)]);
});
