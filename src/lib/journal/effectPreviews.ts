import type { Services } from '@/services/services';

import type { StoredPhoto } from '../media/storedPhoto';
import { createTemporaryPath } from '../media/temporaryFiles';
import { COLOR_GRADES, EFFECTS, type Effect } from './effects';
import { getCenteredFraming } from './stampFormat';

type PreviewServices = Pick<Services, 'createUuid' | 'fileStore' | 'imageProcessor'>;

const PREVIEW_SHORT_SIDE = 1200;
const SWITCHER_THUMBNAIL_SIDE = 168;

/** Writes a screen-size copy of `photo` to a temporary file, so that no preview decodes the original. Returns its path. */
export async function writePreviewSource(services: PreviewServices, photo: StoredPhoto): Promise<string> {
  const path = createTemporaryPath(services, 'preview.jpg');
  const longSideRatio = Math.max(photo.width / photo.height, photo.height / photo.width);
  const maxDimension = Math.round(PREVIEW_SHORT_SIDE * longSideRatio);
  await services.imageProcessor.normalizeImage(services.fileStore.getUri(photo.path), path, maxDimension);
  return path;
}

/** Renders the image at sourcePath with `effect` to a temporary file, and returns its path. */
export async function renderEffectPreview(
  services: PreviewServices,
  sourcePath: string,
  effect: Effect,
): Promise<string> {
  const path = createTemporaryPath(services, `${effect}.jpg`);
  await services.imageProcessor.renderImages(sourcePath, [
    { path, maxDimension: Infinity, colorGrade: COLOR_GRADES[effect] },
  ]);
  return path;
}

/** Renders a small square of the photo with each effect, and returns the temporary paths in the order of EFFECTS. */
export async function renderEffectThumbnails(services: PreviewServices, photo: StoredPhoto): Promise<string[]> {
  const targets = EFFECTS.map((effect) => ({
    path: createTemporaryPath(services, `${effect}.jpg`),
    maxDimension: SWITCHER_THUMBNAIL_SIDE,
    crop: getCenteredFraming(photo, 'square').crop,
    colorGrade: COLOR_GRADES[effect],
  }));
  await services.imageProcessor.renderImages(photo.thumbnailPath, targets);
  return targets.map(({ path }) => path);
}
