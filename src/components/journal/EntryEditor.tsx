import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/design/tokens';
import { playHaptic } from '@/hooks/haptics';
import { goBack } from '@/hooks/navigation';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useDiscardDraft, useDraftEditor, useSaveDraft } from '@/hooks/useJournalDrafts';
import { isTabletDevice, useLayout } from '@/hooks/useLayout';
import { isDraftWithinLimits, MAX_NOTE_LENGTH, type JournalDraft } from '@/lib/journal/journalEntry';
import { showToast } from '@/lib/state/toastStore';

import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Footer } from '../ui/Footer';
import { SaveErrorBanner } from '../ui/SaveErrorBanner';
import { Screen } from '../ui/Screen';
import { ModalHeader } from '../ui/ScreenHeader';
import { ScrollContent } from '../ui/ScrollContent';
import { Section } from '../ui/Section';
import { SplitLayout } from '../ui/SplitLayout';
import { TextField } from '../ui/TextField';
import { DiscardDraftSheet } from './DiscardDraftSheet';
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
  const { isWide } = useLayout();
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

  const photoFields = <DraftPhotoFields draft={draft} onChange={updateValue} />;
  return (
    <Screen topInset={isTabletDevice() ? 'safeArea' : 'modal'}>
      <ModalHeader title={t(isNewEntry ? 'journal.newStamp' : 'journal.editStamp')} />
      <SplitLayout mainPane={photoFields}>
        <ScrollContent columnStyle={isWide && styles.sideColumn}>
          {!isWide && photoFields}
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
              style={styles.discard}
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
      </SplitLayout>
      {isConfirmingDiscard && (
        <DiscardDraftSheet
          isNewEntry={isNewEntry}
          onConfirm={() => discardDraft(draft, { onSuccess: goBack })}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sideColumn: { paddingTop: spacing.xxl },
  actions: { flexDirection: 'row', gap: spacing.sm },
  discard: { flexGrow: 1 },
  save: { flexGrow: 6 },
});
