import type { Question } from '../catalogue/schemas/question';
import { getSelectedOptionIds, type Answers } from '../progress/lessonRecord';
import type { RecordedLesson } from './recordedLessons';

function listPreferredImageIds(question: Question, answers: Answers): string[] {
  const selectedIds = getSelectedOptionIds(answers, question);
  return question.options.flatMap(({ id, imageId }) => (imageId && selectedIds.includes(id) ? imageId : []));
}

/** Returns each image that the learner chose from a pair, in the order of recordedLessons. */
export function listChosenImageIds(
  recordedLessons: readonly RecordedLesson[],
  includesQuestion: (question: Question) => boolean = () => true,
): string[] {
  const imageIds = recordedLessons.flatMap(({ lesson, record }) =>
    lesson.questions.filter(includesQuestion).flatMap((question) => listPreferredImageIds(question, record.answers)),
  );
  return [...new Set(imageIds)];
}
