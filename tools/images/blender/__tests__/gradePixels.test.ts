import { gradePixels } from '../gradePixels';

function gradePixel(rgba: number[], grade = {}) {
  return [...gradePixels(Float32Array.from(rgba), grade)];
}

function gradeGrey(light: number, grade = {}) {
  return gradePixel([light, light, light, 1], grade)[0];
}

describe('gradePixels', () => {
  test('keeps middle grey within two levels of its sRGB value, 118', () => {
    expect(Math.abs(gradeGrey(0.18) - 118)).toBeLessThanOrEqual(2);
  });

  test('keeps highlights above 1 distinct', () => {
    expect(gradeGrey(4)).toBeGreaterThan(gradeGrey(2));
  });

  test('doubles the light for each stop of exposure', () => {
    expect(gradeGrey(0.05, { exposure: 3 })).toBe(gradeGrey(0.4));
  });

  test('pivots contrast about middle grey', () => {
    const changes = [0.05, 0.18, 0.5].map((light) => gradeGrey(light, { contrast: 1.5 }) - gradeGrey(light));

    expect(changes.map(Math.sign)).toEqual([-1, 0, 1]);
  });

  test('reduces a colour to its Rec. 709 luminance at saturation 0', () => {
    const expectedLevel = gradeGrey(0.2126);

    expect(gradePixel([1, 0, 0, 1], { saturation: 0 })).toEqual([expectedLevel, expectedLevel, expectedLevel, 255]);
  });

  test('unpremultiplies alpha, so that the edge of a cut-out is not darkened', () => {
    const [red, green, blue] = gradePixel([0.4, 0.2, 0.1, 1]);

    expect(gradePixel([0.1, 0.05, 0.025, 0.25])).toEqual([red, green, blue, 64]);
  });
});
