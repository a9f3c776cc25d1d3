import { screen } from '@testing-library/react-native';

import { listEntries } from '@/lib/journal/entryRepository';
import { addLessonPhotos } from '@/lib/progress/lessonPhotos';

import { createNodeEnvironment } from '../../dev/node/createNodeEnvironment';
import { seedEntry } from '../../dev/seed/journal';
import { getVersionOneLesson } from '../../dev/seed/lessons';
import { pressButton, pressControl, renderApp } from '../utils/renderApp';

async function openRecordWithPhoto(day, environment = createNodeEnvironment()) {
  const lesson = getVersionOneLesson(environment.services, 'general', day);
  await addLessonPhotos(environment.services, lesson, [{ kind: 'file', uri: await environment.getSampleImageUri(0) }]);
  return renderApp(`/lesson/${lesson.id}/record`, environment);
}

test.each(['Take a photo', 'Photo library'])('%s adds a photo to the exercise', async (sourceName) => {
  await openRecordWithPhoto(1);
  await pressButton('Add photos');
  await pressButton(sourceName);
  expect(screen.getByRole('button', { name: 'Photo 2' })).toBeOnTheScreen();
});

test('the stamp camera adds its stamp to the exercise', async () => {
  await openRecordWithPhoto(1);
  for (const name of ['Add photos', /^Stamp camera/, 'Continue', 'Take photo', 'Save to journal', 'Save'])
    await pressButton(name);
  expect(screen.getByRole('button', { name: 'Photo 2' })).toBeOnTheScreen();
});

test('a journal entry can be added to the exercise', async () => {
  const environment = createNodeEnvironment();
  await seedEntry(environment, { note: 'A branch' });
  await openRecordWithPhoto(2, environment);
  await pressButton('Add photos');
  await pressButton('From your journal');
  await pressControl('checkbox', /^A branch/);
  await pressButton('Add 1 photo');
  expect(screen.getByRole('button', { name: 'Photo 2' })).toBeOnTheScreen();
});

test('a lesson photo can be saved to the journal', async () => {
  const { services } = await openRecordWithPhoto(1);
  await pressButton('Photo 1');
  await pressButton('Save to journal');
  await pressButton('Save');
  expect(await listEntries(services.database)).toHaveLength(1);
});

test('the record shows the photos of a lesson that has no photo exercise', async () => {
  await openRecordWithPhoto(3);
  expect(screen.getByRole('button', { name: 'Photo 1' })).toBeOnTheScreen();
});
