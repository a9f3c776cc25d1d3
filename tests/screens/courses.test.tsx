import { screen } from '@testing-library/react-native';

import { createFixtureCatalogue } from '../../dev/fixtureCatalogue';
import { catalogue, createContentLoader } from '../../dev/node/contentLoader';
import { createNodeEnvironment } from '../../dev/node/createNodeEnvironment';
import { seedCompletedDays } from '../../dev/seed/lessons';
import { pressButton, renderApp, typeText } from '../utils/renderApp';

const { dayCount } = catalogue.findCourse('general');
const IN_PROGRESS_TEXT = `Learning to see · Day 3/${dayCount}`;

test('a search without a match says so', async () => {
  await renderApp();
  await typeText('Search courses', 'zebra');
  expect(screen.getByRole('heading', { name: 'No course matches that' })).toBeOnTheScreen();
});

test('a finished course offers its summary', async () => {
  const environment = createNodeEnvironment();
  await seedCompletedDays(environment.services, 'general', dayCount);
  await renderApp('/course/general', environment);
  expect(screen.getByRole('button', { name: 'See what you learned' })).toBeOnTheScreen();
});

describe('with two days completed', () => {
  let environment;

  beforeEach(async () => {
    environment = createNodeEnvironment();
    await seedCompletedDays(environment.services, 'general', 2);
  });

  test('Courses shows the current day', async () => {
    await renderApp('/', environment);
    expect(screen.getByText(IN_PROGRESS_TEXT)).toBeOnTheScreen();
  });

  test('a paused course leaves the in-progress list', async () => {
    await renderApp('/course/general', environment);
    await pressButton('Pause course');
    await pressButton('Back');
    await screen.findByText(/Free trial · Paused$/);
    expect(screen.queryByText(IN_PROGRESS_TEXT)).toBeNull();
  });

  test('a paused course keeps its progress', async () => {
    await renderApp('/course/general', environment);
    await pressButton('Pause course');
    expect(screen.getByRole('button', { name: 'Continue day 3' })).toBeOnTheScreen();
  });

  describe('after version 2 is published', () => {
    beforeEach(async () => {
      await environment.services.billing.purchase('course_general');
      environment.services.catalogue = createFixtureCatalogue(createContentLoader());
      await renderApp('/', environment);
      await pressButton(/^Learning to see, /);
    });

    test('the learner stays on version 1, labelled legacy', () => {
      expect(screen.getByText(/Owned · Legacy · Version 1$/)).toBeOnTheScreen();
    });

    test('the purchase covers version 2', async () => {
      await pressButton('Open version 2');
      expect(screen.getByText(/Owned · Version 2$/)).toBeOnTheScreen();
    });

    test('starting version 2 keeps the progress of version 1', async () => {
      for (const name of ['Open version 2', 'Start', 'Continue', 'Leave lesson', 'Open version 1'])
        await pressButton(name);
      expect(screen.getByRole('button', { name: 'Continue day 3' })).toBeOnTheScreen();
    });
  });
});
