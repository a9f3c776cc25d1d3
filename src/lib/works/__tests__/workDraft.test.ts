import { catalogue } from '../../../../dev/node/contentLoader';
import { createNodeEnvironment } from '../../../../dev/node/createNodeEnvironment';
import { seedEntry } from '../../../../dev/seed/journal';
import { addSampleImages } from '../../../../dev/seed/works';
import { createEntrySource } from '../../../../tests/utils/learnerData';
import { deleteEntry, updateEntry } from '../../journal/journalOperations';
import { addDraftImages, moveDraftImage, removeDraftImage, saveWorkText } from '../workDraft';
import { getWork } from '../workRepository';

const lesson = catalogue.findLesson('general-v1-day-3');
let environment, services;

beforeEach(() => {
  environment = createNodeEnvironment();
  ({ services } = environment);
});

async function listDraftPaths() {
  return (await getWork(services.database, lesson.id)).draft.images.map(({ path }) => path);
}

test('a ninth image is accepted', async () => {
  await addSampleImages(environment, lesson, Array(9).fill(0));
  expect(await listDraftPaths()).toHaveLength(9);
});

test('a tenth image is refused', async () => {
  await addSampleImages(environment, lesson, [0]);
  await expect(addSampleImages(environment, lesson, Array(9).fill(0))).rejects.toThrow('imageCount=10');
});

test('a moved image ends at the target index', async () => {
  await addSampleImages(environment, lesson, [0, 1, 2]);
  const [firstPath, secondPath, thirdPath] = await listDraftPaths();
  await moveDraftImage(services, lesson, firstPath, 1);
  expect(await listDraftPaths()).toEqual([secondPath, firstPath, thirdPath]);
});

test('removing an image that no version uses deletes its files', async () => {
  await addSampleImages(environment, lesson, [0]);
  const [path] = await listDraftPaths();
  await removeDraftImage(services, lesson, path);
  expect(await environment.fileStore.listFiles('media')).toEqual([]);
});

test('editing the work of another lesson leaves the draft unchanged', async () => {
  await addSampleImages(environment, lesson, [0]);
  const [path] = await listDraftPaths();
  await addSampleImages(environment, catalogue.findLesson('general-v1-day-7'), [1]);
  expect(await listDraftPaths()).toEqual([path]);
});

test('saving the caption keeps the title', async () => {
  await saveWorkText(services, lesson, { title: 'Light' });
  await saveWorkText(services, lesson, { caption: 'At five' });
  expect(await getWork(services.database, lesson.id)).toMatchObject({ title: 'Light', draft: { caption: 'At five' } });
});

describe('the image of a journal entry', () => {
  let entry, source;

  beforeEach(async () => {
    entry = await seedEntry(environment);
    source = createEntrySource(entry);
  });

  test('is added once if it is picked twice', async () => {
    await addDraftImages(services, lesson, [source, source]);
    expect(await listDraftPaths()).toEqual([entry.rendered.path]);
  });

  test('is refused if the draft already holds it', async () => {
    await addDraftImages(services, lesson, [source]);
    await expect(addDraftImages(services, lesson, [source])).rejects.toMatchObject({
      messageKey: 'works.alreadyAdded',
    });
  });

  test.each([
    ['is deleted', () => deleteEntry(services, entry.id)],
    ['changes its effect', () => updateEntry(services, entry.id, { effect: 'mono' })],
  ])('keeps its bytes when the entry %s', async (_description, changeEntry) => {
    const expectedBytes = await environment.fileStore.readBytes(entry.rendered.path);
    await addDraftImages(services, lesson, [source]);
    await changeEntry();
    const [path] = await listDraftPaths();
    expect(await environment.fileStore.readBytes(path)).toEqual(expectedBytes);
  });
});
