import { useMutation } from '@tanstack/react-query';

import { getErrorMessageKey } from '@/lib/errors';
import type { JournalDraft } from '@/lib/journal/journalEntry';
import type { DraftRequest } from '@/lib/journal/journalOperations';

import { useCreateDraft, useJournalDrafts } from './useJournalDrafts';

interface CaptureRequest extends Omit<DraftRequest, 'source'> {
  /** Takes or picks a photo. Resolves to undefined on cancel. */
  getPhotoUri(): Promise<string | undefined>;
}

interface StampCapture {
  /** The draft of the last photo, until it is saved or discarded. */
  draft: JournalDraft | undefined;
  /** Every stored draft, except the one that a pending capture is creating. */
  earlierDrafts: JournalDraft[];
  isPending: boolean;
  error: Error | null;
  capturePhoto(request: CaptureRequest): void;
  dismissError(): void;
  /** Defined while a readable photo has failed to be stored. */
  retryStoring?(): void;
}

export function useStampCapture(): StampCapture {
  const drafts = useJournalDrafts();
  const creation = useCreateDraft({ hasInlineError: true });
  const acquisition = useMutation({
    meta: { hasInlineError: true },
    onMutate: () => ({ draftsBeforeCapture: drafts }),
    async mutationFn({ getPhotoUri, ...request }: CaptureRequest) {
      creation.reset();
      const uri = await getPhotoUri();
      if (uri) creation.mutate({ ...request, source: { kind: 'file', uri } });
    },
  });
  const isPending = acquisition.isPending || creation.isPending;
  const canRetry = creation.isError && getErrorMessageKey(creation.error) !== 'media.unreadableImage';
  return {
    draft: drafts.find(({ id }) => id === creation.data),
    earlierDrafts: (isPending && acquisition.context?.draftsBeforeCapture) || drafts,
    isPending,
    error: acquisition.error ?? creation.error,
    capturePhoto: acquisition.mutate,
    dismissError() {
      acquisition.reset();
      creation.reset();
    },
    retryStoring: canRetry ? () => creation.mutate(creation.variables) : undefined,
  };
}
