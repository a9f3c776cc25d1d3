import type { Services } from '@/services/services';

import { runMediaOperation } from '../media/mediaOperation';
import { ensureFreeSpace, mapStorageError } from '../media/storageSpace';
import type { StoredPhoto } from '../media/storedPhoto';
import { createTemporaryPath } from '../media/temporaryFiles';
import { rejectAfterTimeout } from '../rejectAfterTimeout';
import { createFileName } from '../text/createFileName';
import { buildWorkHtml, type WorkDocumentText } from './workHtml';

const PDF_IMAGE_DIMENSION = 1400;
const PRINT_TIMEOUT_MS = 60_000;

export type ImageSetResult = { status: 'saved' | 'denied' } | { status: 'failed'; savedCount: number; error: unknown };

/** Receives the number of images processed so far. */
type ProgressListener = (imageCount: number) => void;

/** Writes the PDF to a temporary file named after the title, and returns its path. */
export function createWorkPdf(
  services: Services,
  documentText: WorkDocumentText,
  images: readonly StoredPhoto[],
  onProgress: ProgressListener,
): Promise<string> {
  const { fileStore, imageProcessor, pdfPrinter } = services;
  return runMediaOperation(services, async () => {
    ensureFreeSpace(fileStore);
    const base64Images: string[] = [];
    for (const image of images) {
      const path = createTemporaryPath(services, 'page.jpg');
      await imageProcessor.normalizeImage(fileStore.getUri(image.path), path, PDF_IMAGE_DIMENSION);
      base64Images.push(await fileStore.readBase64(path));
      onProgress(base64Images.length);
    }
    const html = buildWorkHtml(documentText, base64Images);
    const pdfUri = await rejectAfterTimeout(
      pdfPrinter.printHtml(html),
      PRINT_TIMEOUT_MS,
      new Error(`printHtml exceeded ${PRINT_TIMEOUT_MS} ms`),
    );
    const pdfPath = createTemporaryPath(services, createFileName(documentText.title, 'pdf'));
    await fileStore.importFile(pdfUri, pdfPath);
    return pdfPath;
  });
}

/** Saves `images` to the photo library in order, stopping at the first failure. */
export async function saveImageSet(
  { fileStore, photoLibrary }: Services,
  images: readonly StoredPhoto[],
  onProgress: ProgressListener,
): Promise<ImageSetResult> {
  if (!(await photoLibrary.requestSavePermission())) return { status: 'denied' };
  ensureFreeSpace(fileStore);
  for (const [index, image] of images.entries()) {
    try {
      await photoLibrary.saveImage(image.path);
    } catch (error) {
      return { status: 'failed', savedCount: index, error: mapStorageError(error) };
    }
    onProgress(index + 1);
  }
  return { status: 'saved' };
}
