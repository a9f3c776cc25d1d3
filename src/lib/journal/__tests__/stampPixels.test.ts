import sharp from 'sharp';

import { createNodeEnvironment } from '../../../../dev/node/createNodeEnvironment';
import { createColorGrid, createFileSource, matchColor, readPixel } from '../../../../tests/utils/mediaFiles';
import { listDrafts } from '../draftRepository';
import { EFFECTS } from '../effects';
import { findEntry } from '../entryRepository';
import { createDraft, saveDraft, updateEntry } from '../journalOperations';

let environment;

beforeEach(() => {
  environment = createNodeEnvironment();
});

async function saveImage(image, initialValues) {
  const source = createFileSource(environment, await image.toBuffer());
  const entryId = await createDraft(environment.services, { source, initialValues });
  await saveDraft(environment.services, entryId);
  return findEntry(environment.services.database, entryId);
}

async function renderColor(color, effect) {
  const entry = await saveImage(createColorGrid(32, 32, [[color]]).png(), { effect });
  return readPixel(environment, entry.rendered.path);
}

describe('effects', () => {
  test('Original keeps a colour', async () => {
    expect(await renderColor('rgb(200,90,40)', 'original')).toEqual(matchColor(200, 90, 40));
  });

  test('Warm turns grey towards amber', async () => {
    expect(await renderColor('#808080', 'warm')).toEqual(matchColor(143, 128, 114));
  });

  test('Faded lifts black', async () => {
    expect(Math.min(...(await renderColor('black', 'faded')))).toBeGreaterThan(25);
  });

  test('Faded lowers saturation', async () => {
    const [red, , blue] = await renderColor('rgb(200,90,40)', 'faded');
    expect(red - blue).toBeLessThan(110);
  });

  test('Mono gives equal channels', async () => {
    expect(new Set(await renderColor('rgb(200,90,40)', 'mono')).size).toBe(1);
  });

  test('High contrast darkens a shadow without clipping it', async () => {
    expect(await renderColor('#404040', 'contrast')).toEqual(matchColor(38, 38, 38));
  });

  test('High contrast brightens a highlight without clipping it', async () => {
    expect(await renderColor('#c0c0c0', 'contrast')).toEqual(matchColor(211, 211, 211));
  });

  test('the thumbnail has the effect too', async () => {
    const entry = await saveImage(createColorGrid(32, 32, [['red']]).png(), { effect: 'mono' });
    expect(new Set(await readPixel(environment, entry.rendered.thumbnailPath)).size).toBe(1);
  });

  test('changing effects leaves the bytes of the original unchanged', async () => {
    const { id, original } = await saveImage(createColorGrid(32, 32, [['red']]).png());
    const originalBytes = environment.fileStore.files.get(original.path).slice();
    for (const effect of EFFECTS) await updateEntry(environment.services, id, { effect });
    const changedEntry = await findEntry(environment.services.database, id);
    expect(environment.fileStore.files.get(changedEntry.original.path)).toEqual(originalBytes);
  });

  test('changing from Mono to Original restores the colour', async () => {
    const { id } = await saveImage(createColorGrid(32, 32, [['red']]).png(), { effect: 'mono' });
    await updateEntry(environment.services, id, { effect: 'original' });
    const { rendered } = await findEntry(environment.services.database, id);
    expect(await readPixel(environment, rendered.path)).toEqual(matchColor(255, 0, 0));
  });
});

describe('imports', () => {
  const RED = [255, 0, 0];
  const GREEN = [0, 255, 0];
  const BLUE = [0, 0, 255];
  const WHITE = [255, 255, 255];
  const QUADRANTS = [
    ['red', 'lime'],
    ['blue', 'white'],
  ];

  test.each([
    [1, 'landscape', RED, GREEN],
    [2, 'landscape', GREEN, RED],
    [3, 'landscape', WHITE, BLUE],
    [4, 'landscape', BLUE, WHITE],
    [5, 'portrait', RED, BLUE],
    [6, 'portrait', BLUE, RED],
    [7, 'portrait', WHITE, GREEN],
    [8, 'portrait', GREEN, WHITE],
  ])('EXIF orientation %i gives an upright %s stamp', async (orientation, format, topLeft, topRight) => {
    const entry = await saveImage(createColorGrid(160, 128, QUADRANTS).withMetadata({ orientation }).jpeg());
    expect(entry.format).toBe(format);
    expect(await readPixel(environment, entry.rendered.path, 0.2, 0.2)).toEqual(matchColor(...topLeft));
    expect(await readPixel(environment, entry.rendered.path, 0.8, 0.2)).toEqual(matchColor(...topRight));
  });

  test('a 48 MP photo is stored at 4096 px and rendered at 2048 px', async () => {
    const entry = await saveImage(
      sharp({ create: { width: 8000, height: 6000, channels: 3, background: 'red' } }).jpeg(),
    );
    expect(entry).toMatchObject({ original: { width: 4096, height: 3072 }, rendered: { width: 2048, height: 1638 } });
  });

  test('a panorama gives a landscape stamp of its centre', async () => {
    const { rendered } = await saveImage(createColorGrid(1200, 120, [['red', 'lime', 'blue']]).jpeg());
    expect(rendered).toMatchObject({ width: 150, height: 120 });
    expect(await readPixel(environment, rendered.path, 0, 0)).toEqual(matchColor(...GREEN));
  });

  test('the transparent area of a PNG becomes white', async () => {
    const { rendered } = await saveImage(createColorGrid(64, 64, [['none', 'red']]).png());
    expect(await readPixel(environment, rendered.path, 0.1)).toEqual(matchColor(...WHITE));
  });

  test('the stamp shows the chosen crop', async () => {
    const crop = { x: 0, y: 0.5, width: 0.5, height: 0.5 };
    const { rendered } = await saveImage(createColorGrid(128, 128, QUADRANTS).png(), { crop });
    expect(await readPixel(environment, rendered.path)).toEqual(matchColor(...BLUE));
  });

  test('location metadata is not stored', async () => {
    const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } };
    const { original } = await saveImage(
      createColorGrid(32, 32, [['red']])
        .withExif(exif)
        .jpeg(),
    );
    expect((await sharp(environment.fileStore.files.get(original.path)).metadata()).exif).toBeUndefined();
  });

  test.each([
    ['an empty file', Buffer.alloc(0)],
    ['a text file', Buffer.from('not an image')],
    ['a truncated JPEG header', Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0, 16])],
  ])('%s is refused and changes nothing', async (_description, bytes) => {
    const source = createFileSource(environment, bytes);
    await expect(createDraft(environment.services, { source })).rejects.toMatchObject({
      messageKey: 'media.unreadableImage',
    });
    expect(await listDrafts(environment.services.database)).toEqual([]);
    expect(await environment.fileStore.listFiles('media')).toEqual([]);
  });
});
