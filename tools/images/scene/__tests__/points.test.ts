import { getGridPoints, getPolarPoint, parsePoints2, parsePoints3 } from '../points';

describe('parsePoints2', () => {
  test('converts millimetres to metres', () => {
    expect(parsePoints2('500,-250', 'mm')).toEqual([[0.5, -0.25]]);
  });

  test.each(['1', '1,2,3', '1,', '1,a'])('rejects the malformed point "%s"', (point) => {
    expect(() => parsePoints2(`0,0 ${point}`, 'm')).toThrow(`Point "${point}" must be 2 comma-separated numbers.`);
  });
});

describe('parsePoints3', () => {
  test('accepts line breaks and indentation around points', () => {
    expect(parsePoints3('\n  1,2,3\n  4,5,6 ', 'm')).toEqual([
      [1, 2, 3],
      [4, 5, 6],
    ]);
  });
});

describe('getPolarPoint', () => {
  test('measures degrees from the first axis towards the second', () => {
    expect(getPolarPoint(2, 30)).toEqual([expect.closeTo(Math.sqrt(3)), expect.closeTo(1)]);
  });
});

describe('getGridPoints', () => {
  test('lists a centred grid row by row', () => {
    expect(getGridPoints([3, 2], [1, 4])).toEqual(parsePoints3('-1,-2,0 0,-2,0 1,-2,0 -1,2,0 0,2,0 1,2,0', 'm'));
  });
});
