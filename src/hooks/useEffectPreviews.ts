import { keepPreviousData, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import { renderEffectPreview, renderEffectThumbnails, writePreviewSource } from '@/lib/journal/effectPreviews';
import type { Effect } from '@/lib/journal/effects';
import type { StoredPhoto } from '@/lib/media/storedPhoto';
import { useServices } from '@/services/ServicesContext';

/** A stored photo never changes, but the system may purge a preview file that is no longer on screen. */
const PREVIEW_QUERY_OPTIONS = { staleTime: 'static', gcTime: 60_000 } as const;

/** Returns the URI of the whole photo with `effect`. Until that is rendered, it returns the last preview or the thumbnail. */
export function useEffectPreviewUri(photo: StoredPhoto, effect: Effect): string {
  const services = useServices();
  const queryClient = useQueryClient();

  async function renderPreview(): Promise<string> {
    if (effect === 'original') return photo.path;
    const sourcePath = await queryClient.query({
      ...PREVIEW_QUERY_OPTIONS,
      queryKey: ['previewSource', photo.path],
      queryFn: () => writePreviewSource(services, photo),
    });
    return renderEffectPreview(services, sourcePath, effect);
  }

  const { data: path = photo.thumbnailPath } = useQuery({
    ...PREVIEW_QUERY_OPTIONS,
    queryKey: ['effectPreview', photo.path, effect],
    queryFn: renderPreview,
    placeholderData: keepPreviousData,
  });
  return services.fileStore.getUri(path);
}

/** Returns one URI per effect, in the order of EFFECTS, or undefined if they are not rendered. */
export function useEffectThumbnailUris(photo: StoredPhoto | undefined): string[] | undefined {
  const services = useServices();
  const { data: paths } = useQuery({
    ...PREVIEW_QUERY_OPTIONS,
    queryKey: ['effectThumbnails', photo?.path],
    queryFn: photo ? () => renderEffectThumbnails(services, photo) : skipToken,
  });
  return paths?.map((path) => services.fileStore.getUri(path));
}
