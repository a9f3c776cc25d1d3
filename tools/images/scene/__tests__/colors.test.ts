import { parseLinearColor } from '../colors';

describe('parseLinearColor', () => {
  test('decodes sRGB to linear light', () => {
    expect(parseLinearColor('#ff8000')).toEqual([1, expect.closeTo(0.216, 3), 0]);
  });

  test('rejects text that is not a CSS colour', () => {
    expect(() => parseLinearColor('#12345')).toThrow('"#12345" is not a CSS colour.');
  });
});
