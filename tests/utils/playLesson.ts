import { listLessonSteps } from '@/lib/progress/lessonSteps';

import { pressButton, pressControl } from './renderApp';

export function chooseOption(question, optionIndex = 0) {
  return pressControl(question.multi ? 'checkbox' : 'radio', question.options[optionIndex].label.en);
}

/** From the first step of an open player, answers and continues until the step with stepId is shown. */
export async function playToStep(lesson, stepId) {
  for (const step of listLessonSteps(lesson)) {
    if (step.id === stepId) return;
    if (step.kind === 'question') await chooseOption(step.question);
    await pressButton('Continue');
  }
}

/** From the first step of an open player, passes through every step and finishes. */
export async function playLesson(lesson) {
  const lastStep = listLessonSteps(lesson).at(-1);
  await playToStep(lesson, lastStep.id);
  if (lastStep.kind === 'question') await chooseOption(lastStep.question);
  await pressButton('Finish');
}
