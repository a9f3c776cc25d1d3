import * as skiaModule from '@shopify/react-native-skia';
import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';

import type { ImageProcessor } from '../imageProcessor';
import { fileStore } from './fileStore';
import { writeRenderedImages } from './skiaRenderer';

const ALPHA_FORMAT_EXTENSION = /\.(png|webp|gif|avif|tiff?)$/i;
const JPEG_COMPRESSION = 0.92;

/** expo-image decodes HEIC, applies the EXIF orientation and never holds more than the bounded size in memory. */
async function transcodeImage(uri: string, maxDimension: number, format: SaveFormat): Promise<ImageResult> {
  const decodedImage = await Image.loadAsync({ uri }, { maxWidth: maxDimension, maxHeight: maxDimension });
  const context = ImageManipulator.manipulate(decodedImage);
  try {
    const uprightImage = await context.renderAsync();
    return await uprightImage.saveAsync({ format, compress: JPEG_COMPRESSION }).finally(() => uprightImage.release());
  } finally {
    context.release();
    decodedImage.release();
    // loadAsync always writes to the disk cache, which would keep a copy of a deleted photo.
    await Image.clearDiskCache();
  }
}

export const imageProcessor: ImageProcessor = {
  async normalizeImage(sourceUri, targetPath, maxDimension) {
    // Android's JPEG encoder turns transparent pixels black, so Skia flattens the formats that can have them.
    const canHaveAlpha = ALPHA_FORMAT_EXTENSION.test(sourceUri);
    const format = canHaveAlpha ? SaveFormat.PNG : SaveFormat.JPEG;
    const { uri, width, height } = await transcodeImage(sourceUri, maxDimension, format);
    const file = new File(uri);
    try {
      // Android does not report a failed write.
      if (file.size === 0) throw new Error(`saveAsync wrote an empty file at uri=${uri}`);
      if (!canHaveAlpha) {
        await fileStore.importFile(uri, targetPath);
        return { width, height };
      }
      const [size] = await writeRenderedImages(skiaModule, fileStore, await file.bytes(), [
        { path: targetPath, maxDimension },
      ]);
      return size;
    } finally {
      if (file.exists) file.delete();
    }
  },
  async renderImages(sourcePath, targets) {
    return writeRenderedImages(skiaModule, fileStore, await fileStore.readBytes(sourcePath), targets);
  },
};
