import { createNodeEnvironment } from '../../../../dev/node/createNodeEnvironment';
import { seedWork } from '../../../../dev/seed/works';
import { LowStorageError } from '../../media/storageSpace';
import { createFileName } from '../../text/createFileName';
import { getCaptionLayout } from '../captionLayout';
import { createWorkPdf, saveImageSet } from '../workExport';
import { buildWorkHtml } from '../workHtml';
import { getWork } from '../workRepository';

const documentText = { language: 'en', title: 'Light', subtitle: 'Version 1', caption: '' };

test.each(['title', 'caption'])('markup in the %s stays text', (field) => {
  expect(buildWorkHtml({ ...documentText, [field]: '</title><script>' }, ['', ''])).not.toContain('<script>');
});

test.each([
  ['一天的光', '一天的光.pdf'],
  ['../a/b: "c"?', 'a b c.pdf'],
  ['100% #1\n', '100 1.pdf'],
  ['...', 'Linger.pdf'],
])('the title %j gives the file name %s', (title, expectedName) => {
  expect(createFileName(title, 'pdf')).toBe(expectedName);
});

test('a caption of 60 short lines keeps its line breaks, in three columns', () => {
  const { columns } = getCaptionLayout('光\n'.repeat(60));
  expect(columns.map((column) => column.split('\n').length)).toEqual([20, 20, 20]);
});

describe('exporting a version', () => {
  let environment, images;

  beforeEach(async () => {
    environment = createNodeEnvironment();
    const lesson = await seedWork(environment);
    ({ images } = (await getWork(environment.services.database, lesson.id)).currentVersion);
  });

  test('saves the image set in order', async () => {
    await saveImageSet(environment.services, images, jest.fn());
    expect(environment.photoLibrary.savedImages).toEqual(
      images.map(({ path }) => environment.fileStore.files.get(path)),
    );
  });

  test('reports the saved count after a partial failure', async () => {
    const failAfterTwoImages = (savedCount) => savedCount === 2 && environment.faults.add('diskFull');
    expect(await saveImageSet(environment.services, images, failAfterTwoImages)).toMatchObject({
      status: 'failed',
      savedCount: 2,
    });
  });

  test.each(['lowStorage', 'diskFull'])('rejects a PDF with LowStorageError on %s', async (fault) => {
    environment.faults.add(fault);
    await expect(createWorkPdf(environment.services, documentText, images, jest.fn())).rejects.toThrow(LowStorageError);
  });
});
