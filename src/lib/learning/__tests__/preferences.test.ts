import { summarizePreferences } from '../preferences';

/** Returns one recorded lesson per option id, each with a single question on the `light` axis. */
function createRecordedLessons(optionIds) {
  return optionIds.map((optionId, index) => {
    const poleOptions = ['hard', 'soft'].map((pole) => ({
      id: pole,
      pole,
      imageId: `${pole}_${index}`,
    }));
    return {
      lesson: {
        questions: [{ id: 'question', preferenceAxis: 'light', options: [...poleOptions, { id: 'neutral' }] }],
      },
      record: { answers: [{ questionId: 'question', optionIds: [optionId] }], reflection: `reflection ${index}` },
    };
  });
}

function summarizeAnswers(optionIds) {
  return summarizePreferences(createRecordedLessons(optionIds))[0];
}

test.each([
  [['hard', 'hard'], null],
  [['hard', 'hard', 'neutral'], null],
  [['hard', 'hard', 'soft'], 'hard'],
  [['hard', 'soft', 'soft', 'hard'], 'both'],
  [['hard', 'hard', 'hard', 'hard', 'soft', 'soft', 'soft'], 'both'],
])('the tendency of %j is %s', (optionIds, expectedTendency) => {
  expect(summarizeAnswers(optionIds).tendency).toBe(expectedTendency);
});

test('an axis without choices has no summary', () => {
  expect(summarizePreferences(createRecordedLessons(['neutral']))).toEqual([]);
});

test('below the threshold, every chosen image is shown', () => {
  expect(summarizeAnswers(['hard', 'soft']).imageIds).toEqual(['hard_0', 'soft_1']);
});

test('a tendency shows only the images of its pole', () => {
  expect(summarizeAnswers(['hard', 'soft', 'soft']).imageIds).toEqual(['soft_1', 'soft_2']);
});

test('an even split starts with an image of each pole', () => {
  expect(summarizeAnswers(['hard', 'hard', 'soft', 'soft']).imageIds.slice(0, 2)).toEqual(['hard_0', 'soft_2']);
});

test('the quoted reflection is from a day on which the preferred pole was chosen', () => {
  expect(summarizeAnswers(['hard', 'soft', 'soft']).quotedLesson.record.reflection).toBe('reflection 1');
});
