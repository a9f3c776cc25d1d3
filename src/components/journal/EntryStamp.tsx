import type { ReactNode } from 'react';

import type { JournalEntry } from '@/lib/journal/journalEntry';
import { STAMP_ASPECT_RATIOS } from '@/lib/journal/stampFormat';

import { StoredImage } from '../media/StoredImage';
import { Stamp } from '../ui/Stamp';

interface EntryStampProps {
  entry: JournalEntry;
  width: number;
  isThumbnail?: boolean;
}

export function EntryStamp({ entry: { format, rendered }, width, isThumbnail = false }: EntryStampProps): ReactNode {
  return (
    <Stamp isRaised={!isThumbnail} width={width} aspectRatio={STAMP_ASPECT_RATIOS[format]}>
      <StoredImage path={isThumbnail ? rendered.thumbnailPath : rendered.path} />
    </Stamp>
  );
}
