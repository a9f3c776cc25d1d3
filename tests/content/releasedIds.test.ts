import { lessonFiles } from './contentFiles';
import releasedIds from './releasedIds.json';

/** Returns the ids that a stored record of `lesson` can refer to, each with the meaning that it must keep. */
function listStoredIds({ pages, questions, reflection, exercise }) {
  return [
    ...pages.map(({ id, kind }) => `${id}:${kind}`),
    ...questions.flatMap(({ id, options }) =>
      options.map((option) => [`${id}/${option.id}`, option.pole].filter(Boolean).join(':')),
    ),
    ...(reflection ? ['reflection'] : []),
    `exercise:${exercise.kind}`,
    ...(exercise.selfCheckItems ?? []).map(({ id }) => `exercise/${id}`),
  ];
}

const lessonsByPath = new Map(lessonFiles);

// releasedIds.json only grows. Removing or redefining an id needs a new course version.
test.each(Object.entries(releasedIds))('%s keeps its released ids', (lessonPath, ids) => {
  expect(listStoredIds(lessonsByPath.get(lessonPath))).toEqual(expect.arrayContaining(ids.split(' ')));
});

test('every lesson is listed in releasedIds.json', () => {
  const unlistedLessons = lessonFiles.filter(([lessonPath]) => !(lessonPath in releasedIds));
  expect(
    Object.fromEntries(unlistedLessons.map(([lessonPath, lesson]) => [lessonPath, listStoredIds(lesson).join(' ')])),
  ).toEqual({});
});
