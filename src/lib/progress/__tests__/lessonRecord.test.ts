import { canCompleteLesson, EMPTY_LESSON_INPUT, selectOption } from '../lessonRecord';
import { getCurrentStepIndex } from '../lessonSteps';

const question = { id: 'reason', multi: false };
const answers = [{ questionId: 'reason', optionIds: ['a'] }];

test.each([
  ['replaces a single choice', false, 'b', ['b']],
  ['keeps a single choice that is selected again', false, 'a', ['a']],
  ['adds to a multiple choice', true, 'b', ['a', 'b']],
  ['deselects a multiple choice', true, 'a', []],
])('selectOption %s', (_description, multi, optionId, expectedIds) => {
  expect(selectOption(answers, { ...question, multi }, optionId)).toEqual([
    { questionId: 'reason', optionIds: expectedIds },
  ]);
});

test('selectOption keeps the answers to other questions', () => {
  expect(selectOption(answers, { id: 'mood' }, 'b')).toEqual([...answers, { questionId: 'mood', optionIds: ['b'] }]);
});

test('canCompleteLesson is false with one of two questions answered', () => {
  expect(canCompleteLesson({ questions: [question, { id: 'mood' }] }, { ...EMPTY_LESSON_INPUT, answers })).toBe(false);
});

test.each([
  ['an unanswered question', false, {}],
  ['a deselected answer', false, { answers: [{ questionId: 'reason', optionIds: [] }] }],
  ['every answer and no reflection', true, { answers }],
  ['a reflection of 2000 emoji', true, { answers, reflection: '🌸'.repeat(2000) }],
  ['a reflection of 2001 characters', false, { answers, reflection: '光'.repeat(2001) }],
])('canCompleteLesson with %s is %s', (_description, canComplete, input) => {
  expect(canCompleteLesson({ questions: [question] }, { ...EMPTY_LESSON_INPUT, ...input })).toBe(canComplete);
});

test.each([
  ['the saved step', { stepId: 'reflection', answers }, 2],
  ['the first step if the saved id is unknown', { stepId: 'removed', answers }, 0],
  ['an earlier question that has lost its answer', { stepId: 'reflection' }, 1],
])('getCurrentStepIndex returns %s', (_description, input, expectedIndex) => {
  const steps = [
    { id: 'look', kind: 'page' },
    { id: 'reason', kind: 'question', question },
    { id: 'reflection', kind: 'reflection' },
  ];
  expect(getCurrentStepIndex(steps, { ...EMPTY_LESSON_INPUT, ...input })).toBe(expectedIndex);
});
