import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { RefObject } from 'react';
import type { View } from 'react-native';

import { ensureFreeSpace, mapStorageError } from '@/lib/media/storageSpace';
import { createTemporaryPath } from '@/lib/media/temporaryFiles';
import { useServices } from '@/services/ServicesContext';

/** Captures the view as a JPEG named fileName and opens the share sheet. */
export function useShareView(viewRef: RefObject<View | null>, fileName: string): UseMutationResult<void, Error, void> {
  const services = useServices();
  const { fileStore, shareSheet, viewCapture } = services;
  return useMutation({
    async mutationFn() {
      ensureFreeSpace(fileStore);
      const path = createTemporaryPath(services, fileName);
      const uri = await viewCapture.captureView(viewRef);
      await fileStore.importFile(uri, path).catch((error: unknown) => Promise.reject(mapStorageError(error)));
      await shareSheet.shareFile(path, 'image/jpeg');
    },
  });
}
