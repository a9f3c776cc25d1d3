import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/services/ServicesContext';
import type { SharedMimeType } from '@/services/shareSheet';

/** Takes a path. Show no Sheet while it is pending: on iOS a Sheet would cover the system share sheet. */
export function useShareFile(mimeType: SharedMimeType): UseMutationResult<void, Error, string> {
  const { shareSheet } = useServices();
  return useMutation({ mutationFn: (path) => shareSheet.shareFile(path, mimeType) });
}
