import { acceptTagSuggestion, findTagError, parseTags, suggestTags } from '../tags';

test.each(['window', '#Window', ' window ', '＃ＷＩＮＤＯＷ', 'window, Window,'])(
  'parseTags reads %j as one tag',
  (text) => {
    expect(parseTags(text)).toEqual(['window']);
  },
);

test.each(['soft light,窗', 'soft  light，窗', 'soft light、窗', '#soft light #窗', 'soft light；窗'])(
  'parseTags reads %j as two tags',
  (text) => {
    expect(parseTags(text)).toEqual(['soft light', '窗']);
  },
);

test.each([
  ['a,b,c,d,e,f,g,h,i,j', null],
  ['a,b,c,d,e,f,g,h,i,j,k', 'tooManyTags'],
  ['🌸'.repeat(20), null],
  ['a'.repeat(21), 'tagTooLong'],
])('findTagError for %j is %s', (tagInput, expectedError) => {
  expect(findTagError({ tags: ['a'], tagInput })).toBe(expectedError);
});

test('suggestTags omits the tags already added or typed', () => {
  expect(suggestTags(['window', 'table', 'home'], { tags: ['window'], tagInput: 'table, ' })).toEqual(['home']);
});

test('suggestTags matches the tag being typed', () => {
  expect(suggestTags(['window', 'table'], { tags: [], tagInput: 'home, #Win' })).toEqual(['window']);
});

test('suggestTags returns nothing at the limit of 10 tags', () => {
  expect(suggestTags(['window'], { tags: [...'abcdefghij'], tagInput: '' })).toEqual([]);
});

test('acceptTagSuggestion replaces only the tag being typed', () => {
  expect(acceptTagSuggestion({ tags: [], tagInput: 'home, win' }, 'window')).toEqual({
    tags: ['home', 'window'],
    tagInput: '',
  });
});
