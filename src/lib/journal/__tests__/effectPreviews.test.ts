import sharp from 'sharp';

import { createNodeEnvironment } from '../../../../dev/node/createNodeEnvironment';
import { createColorGrid, createFileSource, readPixel } from '../../../../tests/utils/mediaFiles';
import { findDraft } from '../draftRepository';
import { renderEffectPreview, writePreviewSource } from '../effectPreviews';
import { createDraft } from '../journalOperations';

let environment;

beforeEach(() => {
  environment = createNodeEnvironment();
});

async function renderRedPreview(width, height, effect) {
  const { services } = environment;
  const image = createColorGrid(width, height, [['red']]);
  const draftId = await createDraft(services, { source: createFileSource(environment, await image.jpeg().toBuffer()) });
  const { original } = await findDraft(services.database, draftId);
  return renderEffectPreview(services, await writePreviewSource(services, original), effect);
}

test('a Mono preview has equal channels', async () => {
  const path = await renderRedPreview(32, 32, 'mono');
  expect(new Set(await readPixel(environment, path)).size).toBe(1);
});

test('the preview of a large photo is 1200 px on its shorter side', async () => {
  const path = await renderRedPreview(3000, 1500, 'original');
  expect(await sharp(environment.fileStore.files.get(path)).metadata()).toMatchObject({ width: 2400, height: 1200 });
});
