import { typographyPage } from '../../../../tests/utils/interactivePages';
import { applyTypographyValues, parseTypographyValues } from '../typographyEditor';

test('the initial values leave each block as written', () => {
  const values = parseTypographyValues(typographyPage, undefined);
  expect(applyTypographyValues(typographyPage, values)).toEqual(typographyPage.blocks);
});

test('a control changes only its own blocks', () => {
  expect(applyTypographyValues(typographyPage, [40, null]).map((block) => block.fontSize)).toEqual([40, 14]);
});

test('a changed control gives all of its blocks the same value', () => {
  const blocks = applyTypographyValues(typographyPage, [null, 'left']);
  expect(blocks.map((block) => block.textAlign)).toEqual(['left', 'left']);
});

test.each([
  ['too few values', [40]],
  ['a size outside its range', [400, 'left']],
  ['a choice of another property', [40, 'bold']],
])('falls back to the initial values for %s', (_name, storedState) => {
  expect(parseTypographyValues(typographyPage, storedState)).toEqual([null, null]);
});
