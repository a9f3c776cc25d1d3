import { screen } from '@testing-library/react-native';

import { catalogue } from '../../dev/node/contentLoader';
import { createNodeEnvironment } from '../../dev/node/createNodeEnvironment';
import { seedAnsweredLesson } from '../../dev/seed/lessons';
import { pressButton, renderApp } from '../utils/renderApp';

let environment;

beforeEach(() => {
  environment = createNodeEnvironment();
});

test('the cover of the first-run card opens the course', async () => {
  await renderApp('/', environment);
  await pressButton('About Learning to see');
  expect(screen.getByText('21 days · Free trial · Version 1')).toBeOnTheScreen();
});

test('the day list marks a half-done day', async () => {
  await seedAnsweredLesson(environment.services, 'general', 2, { stepId: 'reflection' });
  await renderApp('/course/general', environment);
  expect(screen.getByText('Day 2 · In progress')).toBeOnTheScreen();
});

test.each([
  [6, 'Go on to day 7'],
  [21, 'Go back to day 1'],
])('completing day %d first offers "%s"', async (day, name) => {
  await seedAnsweredLesson(environment.services, 'general', day, { status: 'completed' });
  await renderApp(`/lesson/general-v1-day-${day}/complete`, environment);
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('Taste shows the image chosen on day 1', async () => {
  await seedAnsweredLesson(environment.services, 'general', 1, { status: 'completed' });
  await renderApp('/learning', environment);
  expect(screen.getByRole('button', { name: catalogue.getImage('general_01_table').description.en })).toBeOnTheScreen();
});

test('a lesson that fails to load can be left', async () => {
  await renderApp('/', environment);
  environment.faults.add('databaseRead');
  await pressButton('Start');
  expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
});
