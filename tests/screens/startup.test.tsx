import { screen } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';

import { createNodeEnvironment } from '../../dev/node/createNodeEnvironment';
import { pressButton, renderApp } from '../utils/renderApp';

jest.mock('expo-localization', () => ({ ...jest.requireActual('expo-localization'), useLocales: jest.fn() }));

beforeEach(() => {
  useLocales.mockReturnValue([{ languageCode: 'en' }]);
});

test('the app has four tabs', async () => {
  await renderApp();
  expect(screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel)).toEqual([
    'Courses',
    'Cases',
    'Camera',
    'Journal',
  ]);
});

test('a Chinese device starts in Chinese', async () => {
  useLocales.mockReturnValue([{ languageCode: 'zh' }]);
  await renderApp();
  expect(screen.getByText('开始你的第一门课')).toBeOnTheScreen();
});

test('an unknown link offers a way back to Courses', async () => {
  await renderApp('/nowhere');
  await pressButton('Go to Courses');
  expect(screen.getByText('Start your first course')).toBeOnTheScreen();
});

test('Retry opens the app after the database failed to open', async () => {
  const environment = createNodeEnvironment();
  environment.faults.add('databaseOpen');
  await renderApp('/', environment);
  environment.faults.clear();
  await pressButton('Retry');
  expect(await screen.findByText('Start your first course')).toBeOnTheScreen();
});

describe('a render error', () => {
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
  afterEach(() => console.error.mockRestore());

  test('shows the error screen', async () => {
    const environment = createNodeEnvironment();
    const listCourses = () => {
      throw new Error('injected failure');
    };
    environment.services.catalogue = { ...environment.services.catalogue, listCourses };
    await renderApp('/', environment);
    expect(await screen.findByRole('heading', { name: 'Something stopped working' })).toBeOnTheScreen();
  });
});
