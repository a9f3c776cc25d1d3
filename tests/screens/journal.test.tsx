import { screen } from '@testing-library/react-native';

import { createNodeEnvironment } from '../../dev/node/createNodeEnvironment';
import { seedDraft, seedEntry } from '../../dev/seed/journal';
import { pressButton, pressControl, relaunchApp, renderApp, typeText } from '../utils/renderApp';

let environment;

beforeEach(() => {
  environment = createNodeEnvironment();
});

test('a pick that Android interrupted is offered as a draft', async () => {
  environment.photoLibrary.pendingUris.push(await environment.getSampleImageUri(0));
  await renderApp('/journal', environment);
  expect(screen.getByText('1 unfinished stamp')).toBeOnTheScreen();
});

test('an earlier search does not hide a stamp just saved from the camera', async () => {
  await seedEntry(environment, { note: 'A bowl' });
  await renderApp('/journal', environment);
  await typeText('Search notes and tags', 'bowl');
  await pressControl('tab', 'Camera');
  for (const name of ['Import', 'Save to journal', 'Save']) await pressButton(name);
  expect(screen.getByRole('button', { name: 'Stamp · Today' })).toBeOnTheScreen();
});

test('an entry that fails to load offers Back', async () => {
  await seedEntry(environment, { note: 'A bowl' });
  await renderApp('/journal', environment);
  environment.faults.add('databaseRead');
  await pressButton(/^A bowl/);
  expect(screen.getByRole('heading', { name: 'This didn’t open' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
});

describe('a draft', () => {
  beforeEach(async () => {
    await seedDraft(environment);
    await renderApp('/journal', environment);
    await pressButton(/unfinished stamp/);
  });

  describe('whose save fails', () => {
    beforeEach(async () => {
      await typeText('Note', 'Half a thought');
      environment.faults.add('diskFull');
      await pressButton('Save');
    });

    test('shows the error', () => {
      expect(screen.getByRole('alert')).toHaveTextContent(/out of storage/);
    });

    test('is offered again after a process kill', async () => {
      await relaunchApp(environment, '/journal');
      await pressButton(/unfinished stamp/);
      expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half a thought');
    });
  });

  test('cannot be saved with a tag that is too long', async () => {
    await typeText('Add tags', 'a'.repeat(21));
    expect(screen.getByRole('alert')).toHaveTextContent('A tag can be up to 20 characters.');
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('is no longer offered once discarded', async () => {
    await pressButton('Discard');
    await pressButton('Discard stamp');
    expect(screen.getByRole('heading', { name: 'Journal' })).toBeOnTheScreen();
    expect(screen.queryByText(/unfinished stamp/)).toBeNull();
  });
});

describe('an entry', () => {
  beforeEach(async () => {
    await seedEntry(environment, { note: 'A branch', tags: ['window'] });
    await seedEntry(environment, { note: 'A bowl', tags: ['table'] });
    await renderApp('/journal', environment);
    await pressButton(/^A branch/);
  });

  test('filters the journal by a tapped tag', async () => {
    await pressButton('Show stamps tagged window');
    expect(screen.getByRole('button', { name: /Today/ })).toHaveTextContent('A branch');
  });

  test('takes a suggested earlier tag', async () => {
    await pressButton('Edit');
    await pressButton('Add tag table');
    await pressButton('Save');
    expect(screen.getByRole('button', { name: 'Show stamps tagged table' })).toBeOnTheScreen();
  });

  test('shows a changed effect', async () => {
    await pressButton('Change effect');
    await pressControl('radio', 'Mono');
    expect(screen.getByRole('heading', { name: /2027 · Mono/ })).toBeOnTheScreen();
  });

  test('is shared as one image', async () => {
    await pressButton('Share');
    await pressButton('Share card');
    expect(environment.shareSheet.sharedFiles).toMatchObject([{ mimeType: 'image/jpeg' }]);
  });

  test('leaves the journal once its deletion is confirmed', async () => {
    await pressButton('Delete');
    await pressButton('Delete stamp');
    expect(screen.getByRole('button', { name: /Today/ })).toHaveTextContent('A bowl');
  });
});
