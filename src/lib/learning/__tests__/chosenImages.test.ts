import { catalogue } from '../../../../dev/node/contentLoader';
import { listChosenImageIds } from '../chosenImages';

/** Returns `lesson` with the option at optionIndex selected in its preference question. */
function createRecordedLesson(lesson, optionIndex) {
  const { id, options } = lesson.questions.find((question) => question.id === 'preference');
  return { lesson, record: { answers: [{ questionId: id, optionIds: [options[optionIndex].id] }] } };
}

const lesson = catalogue.findLesson('general-v1-day-1');

test('option B chooses the second image of a question that has no axis', () => {
  expect(listChosenImageIds([createRecordedLesson(lesson, 1)])).toEqual(['general_01_close']);
});

test('an option that names neither image chooses none', () => {
  expect(listChosenImageIds([createRecordedLesson(lesson, 2)])).toEqual([]);
});

test('every day of the story course adds an image to its summary', () => {
  const lessons = catalogue.listLessons(catalogue.findCourse('visual-story'));
  expect(listChosenImageIds(lessons.map((item) => createRecordedLesson(item, 0)))).toHaveLength(lessons.length);
});
