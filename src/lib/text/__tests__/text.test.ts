import { countCodePoints } from '../countCodePoints';
import { createFileName } from '../createFileName';
import { insertPhrase } from '../insertPhrase';
import { matchesSearchQuery } from '../searchText';

describe('matchesSearchQuery', () => {
  const fields = ['Café colour', '日常插花课', 'Mum’s chair'];

  test.each(['COLOUR', 'ｃｏｌｏｕｒ', 'cafe', '花', '插花', ' colour　插花 ', "mum's"])('matches "%s"', (query) => {
    expect(matchesSearchQuery(fields, query)).toBe(true);
  });

  test.each(['%', 'c_lour', 'colour table'])('does not match "%s"', (query) => {
    expect(matchesSearchQuery(fields, query)).toBe(false);
  });
});

test('countCodePoints counts an emoji once', () => {
  expect(countCodePoints('光🌸')).toBe(2);
});

describe('createFileName', () => {
  test.each([
    ['一天的光', '一天的光.pdf'],
    ['../a/b: "c"?', 'a b c.pdf'],
    ['100% #1\n', '100 1.pdf'],
    ['...', 'Linger.pdf'],
  ])('the title %j gives the file name %s', (title, expectedName) => {
    expect(createFileName(title, 'pdf')).toBe(expectedName);
  });

  test('keeps a long title within the file system limit of 255 bytes', () => {
    expect(createFileName('🌸'.repeat(100), 'pdf')).toBe(`${'🌸'.repeat(60)}.pdf`);
  });
});

describe('insertPhrase', () => {
  test('separates an English phrase from the words around it', () => {
    expect(insertPhrase('I likebest', 'soft light', 6).text).toBe('I like soft light best');
  });

  test('adds no space to Chinese', () => {
    expect(insertPhrase('我喜欢。', '柔光', 3).text).toBe('我喜欢柔光。');
  });

  test('drops the ellipsis of a sentence starter', () => {
    expect(insertPhrase('', 'First I saw…', 0).text).toBe('First I saw ');
  });

  test('puts the cursor after the phrase', () => {
    expect(insertPhrase('我喜欢。', '柔光', 3).cursorIndex).toBe(5);
  });
});
