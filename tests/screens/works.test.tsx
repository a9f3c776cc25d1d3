import { fireEvent, screen } from '@testing-library/react-native';

import { getWork, listWorkVersions } from '@/lib/works/workRepository';

import { createNodeEnvironment } from '../../dev/node/createNodeEnvironment';
import { seedAnsweredLesson } from '../../dev/seed/lessons';
import { seedWork } from '../../dev/seed/works';
import { performAccessibilityAction } from '../utils/accessibilityActions';
import { advanceTimers, pressButton, relaunchApp, renderApp, typeText } from '../utils/renderApp';

const LESSON_ID = 'general-v1-day-3';
let environment;

beforeEach(() => {
  environment = createNodeEnvironment();
});

async function openWork(versionCount) {
  await seedWork(environment, versionCount);
  await renderApp(`/work/${LESSON_ID}`, environment);
}

test('a work is made from the exercise of day 3', async () => {
  await seedAnsweredLesson(environment.services, 'general', 3, { stepId: 'exercise' });
  await renderApp(`/lesson/${LESSON_ID}`, environment);
  for (const name of ['Start a work', 'Add photos', /library/i]) await pressButton(name);
  await screen.findByLabelText('Image 1 of 1');
  await pressButton('Save version');
  expect(screen.getByRole('heading', { name: 'Version 1' })).toBeOnTheScreen();
});

test('the editor repeats the exercise that the work answers', async () => {
  await openWork(1);
  const { exercise } = environment.services.catalogue.findLesson(LESSON_ID);
  expect(screen.getByRole('heading', { name: exercise.title.en })).toBeOnTheScreen();
});

test('cancelling the warning before the 51st version changes nothing', async () => {
  await openWork(50);
  const expectedVersions = await listWorkVersions(environment.services.database, LESSON_ID);
  await typeText('Caption', 'One more');
  await pressButton('Save version');
  await pressButton('Cancel');
  expect(await listWorkVersions(environment.services.database, LESSON_ID)).toEqual(expectedVersions);
});

describe('removing an image that no version holds', () => {
  beforeEach(async () => {
    await renderApp(`/work/${LESSON_ID}`, environment);
    for (const name of ['Add photos', 'Photo library']) await pressButton(name);
    await performAccessibilityAction('Image 1 of 1', 'remove');
  });

  test('keeps it after Cancel', async () => {
    await pressButton('Cancel');
    expect(screen.getByLabelText('Image 1 of 1')).toBeOnTheScreen();
  });

  test('removes it after confirmation', async () => {
    await pressButton('Remove from work');
    expect((await getWork(environment.services.database, LESSON_ID)).draft.images).toEqual([]);
  });
});

describe('the editor of a work with two versions', () => {
  beforeEach(() => openWork(2));

  test('refuses an unchanged version with a toast', async () => {
    await pressButton('Save version');
    expect(screen.getByRole('alert')).toHaveTextContent('Nothing has changed since the current version.');
  });

  test('keeps the draft across a process kill', async () => {
    await typeText('Caption', '还没写完');
    await relaunchApp(environment, `/work/${LESSON_ID}`);
    expect(screen.getByLabelText('Caption')).toHaveDisplayValue('还没写完');
  });

  test('reorders with an accessibility action', async () => {
    await performAccessibilityAction('Image 1 of 4', 'moveLater');
    const { draft, currentVersion } = await getWork(environment.services.database, LESSON_ID);
    expect(draft.images[1]).toEqual(currentVersion.images[0]);
  });

  test('replaces unsaved changes with a restored version after asking', async () => {
    await typeText('Caption', 'Unsaved');
    for (const name of ['History', /^Version 1,/, 'Restore as new version', 'Replace and restore'])
      await pressButton(name);
    expect(screen.getByLabelText('Caption')).toHaveDisplayValue('Morning was flat and kind.');
  });

  test('offers to save unsaved changes before an export', async () => {
    await typeText('Caption', 'Unsaved');
    await pressButton('Export');
    await pressButton('Save a version and export it');
    expect(screen.getByRole('heading', { name: 'Export version 3' })).toBeOnTheScreen();
  });

  test('keeps a sheet that opens while a version is being saved', async () => {
    await typeText('Caption', 'One more');
    fireEvent.press(screen.getByRole('button', { name: 'Save version' }));
    fireEvent.press(screen.getByRole('button', { name: 'Add photos' }));
    await advanceTimers();
    expect(screen.getByRole('button', { name: 'Photo library' })).toBeOnTheScreen();
  });

  test('gets a removed image back by restoring the current version', async () => {
    await performAccessibilityAction('Image 4 of 4', 'remove');
    for (const name of ['History', /^Version 2,/, 'Restore as new version', 'Replace and restore'])
      await pressButton(name);
    expect(screen.getByLabelText('Image 4 of 4')).toBeOnTheScreen();
  });

  test('cannot save a version while images are being added', async () => {
    let finishImport;
    const { imageProcessor } = environment.services;
    const { normalizeImage } = imageProcessor;
    const importGate = new Promise((resolve) => (finishImport = resolve));
    imageProcessor.normalizeImage = (...parameters) => importGate.then(() => normalizeImage(...parameters));
    for (const name of ['Add photos', 'Photo library']) await pressButton(name);
    const disabledButton = screen.queryByRole('button', { name: 'Save version', disabled: true });
    finishImport();
    await advanceTimers();
    expect(disabledButton).not.toBeNull();
  });

  test('refuses to export with a title that is too long', async () => {
    await typeText('Title', 'a'.repeat(61));
    await pressButton('Export');
    expect(screen.getByText('Shorten the title to 60 characters first.')).toBeOnTheScreen();
  });

  test('offers the other sources when the journal has no photo', async () => {
    for (const name of ['Add photos', 'From your journal', 'Choose from elsewhere']) await pressButton(name);
    expect(screen.getByRole('button', { name: 'Photo library' })).toBeOnTheScreen();
  });

  test('offers Share when the photo library is denied', async () => {
    environment.faults.add('photoLibraryDenied');
    for (const name of ['Export', /^Image set/, 'Share image 2']) await pressButton(name);
    expect(environment.shareSheet.sharedFiles).toMatchObject([{ mimeType: 'image/jpeg' }]);
  });

  test('reports low storage during an export', async () => {
    environment.faults.add('lowStorage');
    await pressButton('Export');
    await pressButton(/^PDF/);
    expect(screen.getByRole('alert')).toHaveTextContent(/out of storage/);
  });
});
