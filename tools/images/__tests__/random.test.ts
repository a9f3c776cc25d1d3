import { createRandom } from '../random';

describe('createRandom', () => {
  test('returns the Mulberry32 sequence, from which the committed images were built', () => {
    const random = createRandom(1);

    expect([random(), random(), random()]).toEqual([0.6270739405881613, 0.002735721180215478, 0.5274470399599522]);
  });

  test('maps the sequence linearly to [min, max)', () => {
    expect(createRandom(1)(-10, 90)).toBeCloseTo(52.707, 3);
  });
});
