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
import { SplitLayout } from '../ui/SplitLayout';
import { EntryEffectControl } from './EntryEffectControl';
import { EntryPicture } from './EntryPicture';
import { EntryText } from './EntryText';
import { FavouriteToggle } from './FavouriteToggle';

/** Leaves room for the header, the footer, and either the effect switcher or the start of the note. */
const RESERVED_HEIGHT = 310;

export function EntryDetail({ entry, onDelete }: { entry: JournalEntry; onDelete(): void }): ReactNode {
  const { t } = useTranslation();
  const { isWide, mainPaneSize, textWidth, height } = useLayout();
  const { mutate: updateEntry, isPending, variables: lastChanges } = useUpdateEntry(entry.id);
  const hasDraft = useJournalDrafts().some(({ id }) => id === entry.id);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const pendingEffect = isPending ? lastChanges.effect : undefined;
  const maxStampSize = isWide
    ? { width: mainPaneSize.width - spacing.xxl, height: mainPaneSize.height - spacing.xxl }
    : { width: textWidth, height: height - RESERVED_HEIGHT };
  const picture = <EntryPicture entry={entry} maxSize={maxStampSize} isRendering={pendingEffect !== undefined} />;
  const effectControl = (
    <EntryEffectControl
      photo={entry.original}
      effect={pendingEffect ?? entry.effect}
      onChange={(effect) => updateEntry({ effect })}
    />
  );
  return (
    <Screen>
      <ScreenHeader>
        <FavouriteToggle isFavourite={entry.favourite} onChange={(favourite) => updateEntry({ favourite })} />
        <IconButton icon="trash-2" label={t('journal.delete')} onPress={() => setIsConfirmingDelete(true)} />
      </ScreenHeader>
      <SplitLayout mainPane={picture}>
        <ScrollContent columnStyle={isWide && styles.centeredColumn}>
          {!isWide && picture}
          {!isWide && effectControl}
          <EntryText entry={entry} />
          {isWide && effectControl}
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
      </SplitLayout>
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
  centeredColumn: { justifyContent: 'center' },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
});
