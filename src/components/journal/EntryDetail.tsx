import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/design/tokens';
import { useUpdateEntry } from '@/hooks/useJournal';
import { useJournalDrafts } from '@/hooks/useJournalDrafts';
import { useLayout } from '@/hooks/useLayout';
import type { JournalEntry } from '@/lib/journal/journalEntry';

import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Footer } from '../ui/Footer';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScrollContent } from '../ui/ScrollContent';
import { EntryPicture } from './EntryPicture';
import { EntryText } from './EntryText';
import { FavouriteToggle } from './FavouriteToggle';

/** Leaves room for the header, the footer, and either the effect switcher or the start of the note. */
const RESERVED_HEIGHT = 300;

export function EntryDetail({ entry, onDelete }: { entry: JournalEntry; onDelete(): void }): ReactNode {
  const { t } = useTranslation();
  const { isWide, gridWidth, textWidth, height } = useLayout();
  const { mutate: updateEntry } = useUpdateEntry(entry.id);
  const hasDraft = useJournalDrafts().some(({ id }) => id === entry.id);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const columnWidth = isWide ? (gridWidth - spacing.md) / 2 : textWidth;
  return (
    <Screen>
      <ScreenHeader>
        <FavouriteToggle isFavourite={entry.favourite} onChange={(favourite) => updateEntry({ favourite })} />
        <IconButton icon="trash-2" label={t('journal.delete')} onPress={() => setIsConfirmingDelete(true)} />
      </ScreenHeader>
      <ScrollContent maxWidth={isWide ? gridWidth : textWidth} columnStyle={isWide && styles.wideColumn}>
        <EntryPicture entry={entry} maxSize={{ width: columnWidth, height: height - RESERVED_HEIGHT }} />
        <EntryText entry={entry} width={columnWidth} />
      </ScrollContent>
      <Footer>
        <View style={styles.actions}>
          <Button
            variant="tonal"
            icon="edit-3"
            label={t(hasDraft ? 'journal.keepEditing' : 'journal.edit')}
            onPress={() => router.navigate(`/entry/${entry.id}/edit`)}
            style={styles.action}
          />
          <Button
            icon="share"
            label={t('journal.share')}
            onPress={() => router.navigate(`/entry/${entry.id}/share`)}
            style={styles.action}
          />
        </View>
      </Footer>
      {isConfirmingDelete && (
        <ConfirmSheet
          isDestructive
          title={t('journal.deleteTitle')}
          message={t('journal.deleteMessage')}
          confirmLabel={t('journal.confirmDelete')}
          onConfirm={onDelete}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  wideColumn: { flexDirection: 'row', alignItems: 'center' },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
});
