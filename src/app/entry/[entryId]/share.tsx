import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EntrySharePreview } from '@/components/journal/EntrySharePreview';
import { ScreenLoader } from '@/components/ui/ScreenLoader';
import { useJournalEntry } from '@/hooks/useJournal';

export default function ShareEntryScreen(): ReactNode {
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const entryQuery = useJournalEntry(entryId);
  return <ScreenLoader query={entryQuery}>{(entry) => <EntrySharePreview entry={entry} />}</ScreenLoader>;
}
