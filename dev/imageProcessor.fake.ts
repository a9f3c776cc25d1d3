import { writeRenderedImages, type SkiaModule } from '@/services/device/skiaRenderer';
import type { ImageProcessor } from '@/services/imageProcessor';

import type { FakeFileStore } from './fileStore.fake';

/** Runs the production renderer on CanvasKit, which also replaces the platform's decoder and so cannot read HEIC. */
export function createFakeImageProcessor(
  fileStore: FakeFileStore,
  loadSkia: () => Promise<SkiaModule>,
): ImageProcessor {
  return {
    async normalizeImage(sourceUri, path, maxDimension) {
      const sourceBytes = await fileStore.readUri(sourceUri);
      const [size] = await writeRenderedImages(await loadSkia(), fileStore, sourceBytes, [{ path, maxDimension }]);
      return size;
    },
    async renderImages(sourcePath, targets) {
      return writeRenderedImages(await loadSkia(), fileStore, await fileStore.readBytes(sourcePath), targets);
    },
  };
}
