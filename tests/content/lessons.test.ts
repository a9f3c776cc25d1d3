import { lessonFileSchema } from '@/lib/catalogue/schemas/lesson';
import { LANGUAGES } from '@/lib/catalogue/schemas/primitives';
import { PAIR_LETTERS, POLES_BY_AXIS } from '@/lib/catalogue/schemas/question';
import { parseTermLinks } from '@/lib/catalogue/termLinks';

import { collectImageIds, collectValues, countWords, findDuplicates, lessonFiles } from './contentFiles';

function getIds(items) {
  return items.map((item) => item.id);
}

describe.each(lessonFiles)('lesson %s', (lessonPath, lesson) => {
  test('matches the schema', () => {
    expect(lessonFileSchema.safeParse(lesson).error?.issues).toBeUndefined();
  });

  test('has unique step ids', () => {
    expect(findDuplicates([...getIds(lesson.pages), ...getIds(lesson.questions), 'reflection', 'exercise'])).toEqual(
      [],
    );
  });

  test('has unique option ids in each question', () => {
    expect(lesson.questions.flatMap((question) => findDuplicates(getIds(question.options)))).toEqual([]);
  });

  test.each(LANGUAGES)('links exactly its own terms in %s', (language) => {
    const linkedTermIds = lesson.pages
      .flatMap((page) => parseTermLinks(page.body[language]))
      .flatMap((segment) => segment.termId ?? []);
    expect(new Set(linkedTermIds)).toEqual(new Set(getIds(lesson.terms)));
  });

  test('has term names that fit in a journal tag', () => {
    const names = lesson.terms.flatMap((term) => Object.values(term.name));
    expect(names.filter((name) => name.length > 20 || /[,，、]/.test(name))).toEqual([]);
  });

  test('states its principle in 60 to 120 English words', () => {
    const wordCount = countWords(lesson.pages.find((page) => page.kind === 'text').body.en);
    expect(wordCount).toBeGreaterThanOrEqual(60);
    expect(wordCount).toBeLessThanOrEqual(120);
  });

  test('has at least three images of its own', () => {
    const [, slug, day] = /^(.+)\/v\d+\/day-(\d\d)$/.exec(lessonPath);
    const ownImageIds = collectImageIds(lesson).filter((id) => id.startsWith(`${slug.replace('-', '_')}_${day}_`));
    expect(new Set(ownImageIds).size).toBeGreaterThanOrEqual(3);
  });

  test('offers exactly the poles of each preferenceAxis', () => {
    for (const question of lesson.questions) {
      expect(new Set(collectValues(question, /^pole$/))).toEqual(new Set(POLES_BY_AXIS[question.preferenceAxis]));
    }
  });

  test('gives an image to each option that has a pole', () => {
    const options = lesson.questions.flatMap((question) => question.options);
    expect(options.filter(({ pole, imageId }) => pole && !imageId)).toEqual([]);
  });

  test('labels each option that chooses an image with the letter of that image', () => {
    const mislabelledOptions = lesson.questions.flatMap(({ options, imageRefs }) =>
      options.filter(
        ({ imageId, label }) => imageId && !label.en.startsWith(`${PAIR_LETTERS[imageRefs.indexOf(imageId)]},`),
      ),
    );
    expect(mislabelledOptions).toEqual([]);
  });
});

test.each(LANGUAGES)('no option note is repeated in %s', (language) => {
  const notes = lessonFiles.flatMap(([, lesson]) => collectValues(lesson.questions, /^note$/));
  expect(findDuplicates(notes.map((note) => note[language]))).toEqual([]);
});
