import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { JournalList } from '@/components/journal/JournalList';

/** An entry's screen sets `tag`. The editor sets savedEntryId, which resets the filters that could hide a new stamp. */
export default function JournalScreen(): ReactNode {
  const { tag = '', savedEntryId } = useLocalSearchParams<{ tag?: string; savedEntryId?: string }>();
  return <JournalList key={savedEntryId} tag={tag} onChangeTag={(newTag) => router.setParams({ tag: newTag })} />;
}
