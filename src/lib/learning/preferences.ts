import { POLES_BY_AXIS, PREFERENCE_AXES, type PreferenceAxis } from '../catalogue/schemas/question';
import { getSelectedOptionIds } from '../progress/lessonRecord';
import type { RecordedLesson } from './recordedLessons';

const MIN_ANSWER_COUNT = 3;
/** A pole with a smaller share of the choices, such as 4 of 7, is described as an even split. */
const MIN_PREFERRED_SHARE = 0.6;

type Pole = (typeof POLES_BY_AXIS)[PreferenceAxis][number];

interface Choice {
  pole: Pole;
  imageId: string;
  source: RecordedLesson;
}

export interface AxisSummary {
  axis: PreferenceAxis;
  /** Null below MIN_ANSWER_COUNT answers, where nothing is claimed. */
  tendency: Pole | 'both' | null;
  /** The chosen images that support `tendency`. */
  imageIds: string[];
  /** A lesson that supports `tendency` and has a reflection. */
  quotedLesson: RecordedLesson | undefined;
}

/** Returns one array of choices for each question of `axis` in which the learner chose a pole. */
function listAnswers(recordedLessons: readonly RecordedLesson[], axis: PreferenceAxis): Choice[][] {
  const answers: Choice[][] = [];
  for (const source of recordedLessons) {
    for (const question of source.lesson.questions.filter(({ preferenceAxis }) => preferenceAxis === axis)) {
      const selectedIds = getSelectedOptionIds(source.record.answers, question);
      const choices = question.options.flatMap(({ id, pole, imageId }) =>
        pole && imageId && selectedIds.includes(id) ? { pole, imageId, source } : [],
      );
      if (choices.length > 0) answers.push(choices);
    }
  }
  return answers;
}

function summarizeAxis(recordedLessons: readonly RecordedLesson[], axis: PreferenceAxis): AxisSummary {
  const answers = listAnswers(recordedLessons, axis);
  const choices = answers.flat();
  const choicesByPole = POLES_BY_AXIS[axis].map((pole) => choices.filter((choice) => choice.pole === pole));

  function createSummary(tendency: AxisSummary['tendency'], evidence: Choice[]): AxisSummary {
    const imageIds = [...new Set(evidence.map(({ imageId }) => imageId))];
    return { axis, tendency, imageIds, quotedLesson: evidence.find(({ source }) => source.record.reflection)?.source };
  }

  if (answers.length < MIN_ANSWER_COUNT) return createSummary(null, choices);
  const preferredChoices = choicesByPole.find(
    (poleChoices) => poleChoices.length / choices.length >= MIN_PREFERRED_SHARE,
  );
  if (preferredChoices) return createSummary(preferredChoices[0].pole, preferredChoices);
  // One choice of each pole comes first, so that a card with few images shows both.
  return createSummary('both', [...choicesByPole.map(([firstChoice]) => firstChoice), ...choices]);
}

/** Returns a summary for each axis with at least one choice. Those with a tendency come first. */
export function summarizePreferences(recordedLessons: readonly RecordedLesson[]): AxisSummary[] {
  const summaries = PREFERENCE_AXES.map((axis) => summarizeAxis(recordedLessons, axis)).filter(
    ({ imageIds }) => imageIds.length > 0,
  );
  return [
    ...summaries.filter(({ tendency }) => tendency !== null),
    ...summaries.filter(({ tendency }) => tendency === null),
  ];
}
