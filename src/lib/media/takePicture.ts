import type { CameraPreviewHandle } from '@/services/camera';

import { AppError } from '../errors';
import { rejectAfterTimeout } from '../rejectAfterTimeout';

const CAPTURE_TIMEOUT_MS = 10_000;

/** Returns the photo's URI. The timeout exists because a capture may never settle on Android. */
export async function takePicture(preview: CameraPreviewHandle): Promise<string> {
  try {
    return await rejectAfterTimeout(
      preview.takePicture(),
      CAPTURE_TIMEOUT_MS,
      new Error(`No picture after timeoutMs=${CAPTURE_TIMEOUT_MS}`),
    );
  } catch (error) {
    throw new AppError('media.captureFailed', 'takePicture failed', { cause: error });
  }
}
