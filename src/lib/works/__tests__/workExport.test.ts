import { createNodeEnvironment } from '../../../../dev/node/createNodeEnvironment';
import { seedWork } from '../../../../dev/seed/works';
import { decodePixel, matchColor, readPixel } from '../../../../tests/utils/mediaFiles';
import { LowStorageError } from '../../media/storageSpace';
import { getCaptionLayout } from '../captionLayout';
import { createWorkPdf, saveImageSet } from '../workExport';
import { buildWorkHtml } from '../workHtml';
import { getWork } from '../workRepository';

const documentText = { language: 'en', title: 'Light', subtitle: 'Version 1', caption: '' };

test.each(['title', 'caption'])('markup in the %s stays text', (field) => {
  const html = buildWorkHtml({ ...documentText, [field]: '</title><script>' }, ['', '']);
  expect(html).toContain('&lt;script&gt;');
  expect(html).not.toContain('<script>');
});

test('a caption of 60 short lines keeps its line breaks, in three columns', () => {
  const { columns } = getCaptionLayout('光\n'.repeat(60));
  expect(columns.map((column) => column.split('\n').length)).toEqual([20, 20, 20]);
});

test('a caption with too many lines for three columns has slashes instead of line breaks', () => {
  expect(getCaptionLayout('光\n'.repeat(100)).columns).toEqual([Array(100).fill('光').join(' / ')]);
});

describe('exporting a version', () => {
  let environment, images;

  beforeEach(async () => {
    environment = createNodeEnvironment();
    const lesson = await seedWork(environment);
    ({ images } = (await getWork(environment.services.database, lesson.id)).currentVersion);
  });

  afterEach(() => jest.useRealTimers());

  test('saves the image set in order', async () => {
    await saveImageSet(environment.services, images, jest.fn());
    expect(environment.photoLibrary.savedImages).toEqual(
      images.map(({ path }) => environment.fileStore.files.get(path)),
    );
  });

  test('reports the saved count and the cause after a partial failure', async () => {
    const failAfterTwoImages = (savedCount) => savedCount === 2 && environment.faults.add('diskFull');
    expect(await saveImageSet(environment.services, images, failAfterTwoImages)).toMatchObject({
      status: 'failed',
      savedCount: 2,
      error: expect.any(LowStorageError),
    });
  });

  test('reports a denied photo library', async () => {
    environment.faults.add('photoLibraryDenied');
    expect(await saveImageSet(environment.services, images, jest.fn())).toEqual({ status: 'denied' });
  });

  test('prints the images in order', async () => {
    const printHtml = jest.spyOn(environment.pdfPrinter, 'printHtml');
    await createWorkPdf(environment.services, documentText, images, jest.fn());
    const base64Images = printHtml.mock.lastCall[0].match(/(?<=base64,)[^"]+/g);
    const printedColors = await Promise.all(base64Images.map((base64) => decodePixel(Buffer.from(base64, 'base64'))));
    const storedColors = await Promise.all(images.map(({ path }) => readPixel(environment, path)));
    expect(printedColors).toEqual(storedColors.map((color) => matchColor(...color)));
  });

  test('times out if printing takes over a minute', async () => {
    jest.useFakeTimers();
    jest
      .spyOn(environment.pdfPrinter, 'printHtml')
      .mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 61_000)));
    const result = createWorkPdf(environment.services, documentText, images, jest.fn());
    await Promise.all([expect(result).rejects.toThrow('printHtml exceeded'), jest.runAllTimersAsync()]);
  });

  test.each(['lowStorage', 'diskFull'])('rejects a PDF with LowStorageError on %s', async (fault) => {
    environment.faults.add(fault);
    await expect(createWorkPdf(environment.services, documentText, images, jest.fn())).rejects.toThrow(LowStorageError);
  });
});
