import { screen } from '@testing-library/react-native';

import { catalogue } from '../../dev/node/contentLoader';
import { createNodeEnvironment } from '../../dev/node/createNodeEnvironment';
import { playLesson } from '../utils/playLesson';
import { renderApp } from '../utils/renderApp';

const lessons = catalogue.listCourses().flatMap((course) => catalogue.listLessons(course));

test.each(lessons)('$id plays to completion', async (lesson) => {
  const environment = createNodeEnvironment();
  await environment.services.billing.purchase('membership_yearly');
  await renderApp(`/lesson/${lesson.id}`, environment);
  await playLesson(lesson);
  expect(screen.getByText(`Day ${lesson.day} complete`)).toBeOnTheScreen();
});
