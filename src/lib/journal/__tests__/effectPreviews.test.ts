import sharp from 'sharp';

import { runMediaOperation } from '@/lib/media/mediaOperation';

import { createNodeEnvironment } from '../../../../dev/node/createNodeEnvironment';
import { createColorGrid, createFileSource, readPixel } from '../../../../tests/utils/mediaFiles';
import { renderEffectPreview, writePreviewSource } from '../effectPreviews';

let environment;

beforeEach(() => {
  environment = createNodeEnvironment();
});

async function renderRedPreview(width, height, effect) {
  const { services } = environment;
  const { uri } = createFileSource(
    environment,
    await createColorGrid(width, height, [['red']])
      .jpeg()
      .toBuffer(),
  );
  const photo = await runMediaOperation(services, (media) => media.importPhoto(uri));
  return renderEffectPreview(services, await writePreviewSource(services, photo), effect);
}

test('a Mono preview has equal channels', async () => {
  const path = await renderRedPreview(32, 32, 'mono');
  expect(new Set(await readPixel(environment, path)).size).toBe(1);
});

test('the preview of a large photo is 1200 px on its shorter side', async () => {
  const path = await renderRedPreview(3000, 1500, 'original');
  expect(await sharp(environment.fileStore.files.get(path)).metadata()).toMatchObject({ width: 2400, height: 1200 });
});
