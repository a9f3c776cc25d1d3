import { act, fireEvent, screen } from '@testing-library/react-native';

import { listLessonSteps } from '@/lib/progress/lessonSteps';

import { catalogue } from '../../dev/node/contentLoader';
import { createNodeEnvironment } from '../../dev/node/createNodeEnvironment';
import { advanceTimers, renderApp } from '../utils/renderApp';

const lessons = catalogue.listCourses().flatMap((course) => catalogue.listLessons(course));

/** Longer than the double-tap interval. */
const PRESS_INTERVAL_MS = 400;

/** Cheaper than pressControl, because it skips the role query and does not wait for the autosave. */
function pressLabel(label) {
  fireEvent.press(screen.getByLabelText(label));
  act(() => jest.advanceTimersByTime(PRESS_INTERVAL_MS));
}

// The recorded calls of React Native's mocks would otherwise keep every rendered lesson in memory.
afterEach(() => jest.clearAllMocks());

test.each(lessons)('$id plays to completion', async (lesson) => {
  const environment = createNodeEnvironment();
  await environment.services.billing.purchase('membership_yearly');
  await renderApp(`/lesson/${lesson.id}`, environment);

  const steps = listLessonSteps(lesson);
  for (const step of steps) {
    if (step.kind === 'question') pressLabel(step.question.options[0].label.en);
    pressLabel(step === steps.at(-1) ? 'Finish' : 'Continue');
  }
  await advanceTimers();

  expect(await screen.findByText(`Day ${lesson.day} complete`)).toBeOnTheScreen();
});
