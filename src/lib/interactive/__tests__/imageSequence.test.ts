import { sequencePage } from '../../../../tests/utils/interactivePages';
import { parseFrameIndex } from '../imageSequence';

test('restores a stored frame index', () => {
  expect(parseFrameIndex(sequencePage, 2)).toBe(2);
});

test.each([undefined, 3, -1, 0.5, '1'])('falls back to the first frame for %p', (storedState) => {
  expect(parseFrameIndex(sequencePage, storedState)).toBe(0);
});
