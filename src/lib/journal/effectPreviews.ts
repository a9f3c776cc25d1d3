import type { Services } from '@/services/services';

import type { StoredPhoto } from '../media/storedPhoto';
import { createTemporaryPath } from '../media/temporaryFiles';
import { COLOR_GRADES, EFFECTS, type Effect } from './effects';
import { getCenteredFraming } from './stampFormat';

type PreviewServices = Pick<Services, 'createUuid' | 'imageProcessor'>;

const PREVIEW_SHORT_SIDE = 1200;
const SWITCHER_THUMBNAIL_SIDE = 168;

/** Renders the whole photo with `effect` to a temporary file at screen resolution, and returns its path. */
export async function renderEffectPreview(
  services: PreviewServices,
  photo: StoredPhoto,
  effect: Effect,
): Promise<string> {
  const path = createTemporaryPath(services, `${effect}.jpg`);
  const maxDimension = PREVIEW_SHORT_SIDE * Math.max(photo.width / photo.height, photo.height / photo.width);
  await services.imageProcessor.renderImages(photo.path, [{ path, maxDimension, colorGrade: COLOR_GRADES[effect] }]);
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
