import { z } from 'zod';

import type { PageOfKind } from '../catalogue/schemas/pages';

/** Returns the stored frame index, or 0 if storedState is not an index of the page's frames. */
export function parseFrameIndex(page: PageOfKind<'image_sequence'>, storedState: unknown): number {
  return z.int().nonnegative().lt(page.frames.length).catch(0).parse(storedState);
}
