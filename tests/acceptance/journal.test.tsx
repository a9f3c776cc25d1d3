import { screen } from '@testing-library/react-native';

import { createNodeEnvironment } from '../../dev/node/createNodeEnvironment';
import { seedEntry } from '../../dev/seed/journal';
import { pressButton, pressControl, renderApp, typeText } from '../utils/renderApp';

describe('acceptance 8: the camera permission is denied', () => {
  beforeEach(async () => {
    const environment = createNodeEnvironment();
    environment.faults.add('cameraDenied');
    await renderApp('/journal', environment);
    await pressControl('tab', 'Camera');
  });

  test('the Camera tab explains and offers Open settings', () => {
    expect(screen.getByRole('heading', { name: 'The camera is switched off' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });

  test('Import saves an entry', async () => {
    await pressButton('Import');
    await pressButton('Save to journal');
    await typeText('Note', 'A blue door');
    await pressButton('Save');
    expect(screen.getByRole('button', { name: 'A blue door · Today' })).toBeOnTheScreen();
  });
});

describe('acceptance 9: three entries, one tagged "window"', () => {
  beforeEach(async () => {
    const environment = createNodeEnvironment();
    await seedEntry(environment, { note: 'A branch', tags: ['window'] });
    await seedEntry(environment, { note: 'A bowl', tags: ['table'] });
    await seedEntry(environment, { note: 'A sofa' });
    await renderApp('/journal', environment);
    await typeText('Search notes and tags', 'win');
  });

  test('searching "win" shows exactly that entry', () => {
    expect(screen.getByRole('button', { name: /Today/ })).toHaveTextContent('A branch');
  });

  test('once it is a favourite, Favourites shows exactly that entry', async () => {
    await pressButton(/^A branch/);
    await pressControl('checkbox', 'Favourite');
    await pressButton('Back');
    await pressButton('Clear search');
    await pressControl('radio', 'Favourites');
    expect(screen.getByRole('button', { name: /Today/ })).toHaveTextContent('A branch');
  });
});
