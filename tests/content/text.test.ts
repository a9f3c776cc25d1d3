import { allFiles, collectValues, lessonFiles } from './contentFiles';

test('Chinese text uses full-width punctuation', () => {
  const texts = collectValues(allFiles, /^zh$/);
  expect(texts.filter((text) => /\p{Script=Han}[,;:?!"]|\p{Script=Han}\.(\s|$)/u.test(text))).toEqual([]);
});

test('English text uses typographic quotes', () => {
  expect(collectValues(allFiles, /^en$/).filter((text) => /['"]/.test(text))).toEqual([]);
});

test('no option note praises, corrects or gives a percentage', () => {
  const notes = collectValues(lessonFiles, /^note$/).flatMap(Object.values);
  const judgementPattern = /%|\b(correct|incorrect|wrong|well done|(good|great) (choice|eye))\b|正确|错误|答对|很棒/i;
  expect(notes.filter((note) => judgementPattern.test(note))).toEqual([]);
});
