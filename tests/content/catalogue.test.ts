import { COURSE_THEMES } from '@/lib/catalogue/schemas/course';
import { POLES_BY_AXIS, PREFERENCE_AXES } from '@/lib/catalogue/schemas/question';

import { catalogue } from '../../dev/node/contentLoader';

const lessons = catalogue.listCourses().flatMap(catalogue.listLessons);

function hasPage(lesson, kindPattern) {
  return lesson.pages.some((page) => kindPattern.test(page.kind));
}

test('there is one course for each theme', () => {
  expect(catalogue.listCourses().map(({ theme }) => theme)).toEqual(COURSE_THEMES);
});

test('the courses have 112 days in all', () => {
  expect(lessons).toHaveLength(112);
});

test('every seventh day ends in a work', () => {
  expect(lessons.filter(({ day, exercise }) => day % 7 === 0 && exercise.kind !== 'work').map(({ id }) => id)).toEqual(
    [],
  );
});

test.each([
  ['general', /_editor|_sequence/, 11],
  ['photography', /_editor|_sequence/, 7],
  ['colour', /color_editor/, 8],
  ['typography', /typography_editor/, 8],
  ['visual-story', /composition_editor/, 14],
])('%s has a page of kind %s on at least %d days', (courseId, kindPattern, minDayCount) => {
  expect(
    lessons.filter((lesson) => lesson.courseId === courseId && hasPage(lesson, kindPattern)).length,
  ).toBeGreaterThanOrEqual(minDayCount);
});

test.each([1, 2, 3])('free day %d has an interactive page', (day) => {
  expect(hasPage(catalogue.findLesson(`general-v1-day-${day}`), /_editor|_sequence/)).toBe(true);
});

test('a term id has the same name in every lesson', () => {
  const terms = lessons
    .flatMap((lesson) => lesson.terms)
    .map(({ id, name }) => ({ id, name: `${name.en} ${name.zh}` }));
  expect(terms.filter((term) => terms.some(({ id, name }) => id === term.id && name !== term.name))).toEqual([]);
});

describe.each(PREFERENCE_AXES)('the %s axis', (axis) => {
  const questions = lessons
    .flatMap((lesson) => lesson.questions)
    .filter(({ preferenceAxis }) => preferenceAxis === axis);

  test('has at least six questions', () => {
    expect(questions.length).toBeGreaterThanOrEqual(6);
  });

  test.each(POLES_BY_AXIS[axis])('has %s as option A at least once', (pole) => {
    expect(questions.map(({ options }) => options[0].pole)).toContain(pole);
  });
});

test('every case links to an existing lesson', () => {
  const links = catalogue.listCases().map(({ relatedLesson }) => relatedLesson);
  expect(
    links.filter((link) => !lessons.some(({ courseId, day }) => courseId === link.courseId && day === link.day)),
  ).toEqual([]);
});
