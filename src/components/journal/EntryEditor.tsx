import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/design/tokens';
import { playHaptic } from '@/hooks/haptics';
import { goBack } from '@/hooks/navigation';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useDiscardDraft, useDraftEditor, useSaveDraft } from '@/hooks/useJournalDrafts';
import { isDraftWithinLimits, MAX_NOTE_LENGTH, type JournalDraft } from '@/lib/journal/journalEntry';
import { showToast } from '@/lib/state/toastStore';

import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Footer } from '../ui/Footer';
import { SaveErrorBanner } from '../ui/SaveErrorBanner';
import { Screen } from '../ui/Screen';
import { ModalHeader } from '../ui/ScreenHeader';
import { ScrollContent } from '../ui/ScrollContent';
import { Section } from '../ui/Section';
import { TextField } from '../ui/TextField';
import { DraftPhotoFields } from './DraftPhotoFields';
import { TagField } from './TagField';

interface EntryEditorProps {
  initialDraft: JournalDraft;
  isNewEntry: boolean;
  onSaved(): void;
}

/** Every change is stored in the draft at once, so closing the editor loses nothing. */
export function EntryEditor({ initialDraft, isNewEntry, onSaved }: EntryEditorProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const editor = useDraftEditor(initialDraft);
  const saving = useSaveDraft();
  const { mutate: discardDraft } = useDiscardDraft();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { value: draft, updateValue } = editor;

  async function saveEntry(): Promise<void> {
    if (!(await editor.flushChanges())) return;
    saving.mutate(draft.id, {
      onSuccess() {
        playHaptic('success');
        if (isNewEntry) showToast(t('journal.saved'));
        onSaved();
      },
    });
  }

  return (
    <Screen topInset="modal">
      <ModalHeader title={t(isNewEntry ? 'journal.newStamp' : 'journal.editStamp')} />
      <ScrollContent>
        <DraftPhotoFields draft={draft} onChange={updateValue} />
        <Section title={t('journal.note')}>
          <TextField
            multiline
            label={t('journal.note')}
            placeholder={t('journal.notePlaceholder')}
            defaultValue={draft.note}
            lengthLimit={MAX_NOTE_LENGTH}
            readOnly={saving.isPending}
            onChangeText={(note) => updateValue({ note })}
          />
        </Section>
        <TagField state={draft} onChange={updateValue} />
      </ScrollContent>
      <Footer>
        <SaveErrorBanner autosave={editor} />
        {saving.error && !editor.error && <Banner isError message={getErrorMessage(saving.error)} />}
        <View style={styles.actions}>
          <Button
            variant="tonal"
            label={t('journal.discard')}
            disabled={saving.isPending}
            onPress={() => setIsConfirmingDiscard(true)}
          />
          <Button
            label={t('journal.save')}
            disabled={!isDraftWithinLimits(draft)}
            isLoading={saving.isPending}
            onPress={saveEntry}
            style={styles.save}
          />
        </View>
      </Footer>
      {isConfirmingDiscard && (
        <ConfirmSheet
          isDestructive
          title={t(isNewEntry ? 'journal.discardStampTitle' : 'journal.discardChangesTitle')}
          message={t(isNewEntry ? 'journal.discardStampMessage' : 'journal.discardChangesMessage')}
          confirmLabel={t(isNewEntry ? 'journal.discardStamp' : 'journal.discardChanges')}
          cancelLabel={t('journal.keepEditing')}
          onConfirm={() => discardDraft(draft, { onSuccess: goBack })}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', gap: spacing.sm }, save: { flex: 1 } });
