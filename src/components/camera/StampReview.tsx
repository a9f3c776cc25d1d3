import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDiscardDraft, useUpdateDraft } from '@/hooks/useJournalDrafts';
import type { JournalDraft } from '@/lib/journal/journalEntry';
import { getCenteredFraming } from '@/lib/journal/stampFormat';

import { DiscardDraftSheet } from '../journal/DiscardDraftSheet';
import { DraftStamp } from '../journal/DraftStamp';
import { Button } from '../ui/Button';
import { CameraLayout } from './CameraLayout';
import { LiftAnimation } from './LiftAnimation';

/** The stamp just taken, which can still be reframed and given another effect. */
export function StampReview({ draft, onOpenEditor }: { draft: JournalDraft; onOpenEditor(): void }): ReactNode {
  const { t } = useTranslation();
  const { mutate: updateDraft } = useUpdateDraft(draft.id);
  const { mutate: discardDraft, isPending: isDiscarding } = useDiscardDraft();
  const [wasEditorOpened, setWasEditorOpened] = useState(false);
  const [isConfirmingRetake, setIsConfirmingRetake] = useState(false);

  function openEditor(): void {
    setWasEditorOpened(true);
    onOpenEditor();
  }

  /** Asks first if the draft may hold text from the editor. */
  function requestRetake(): void {
    if (wasEditorOpened) setIsConfirmingRetake(true);
    else discardDraft(draft);
  }

  return (
    <>
      <CameraLayout
        format={draft.format}
        hint={t('camera.framingHint')}
        effect={draft.effect}
        photo={draft.original}
        onChangeEffect={(effect) => updateDraft({ effect })}
        onChangeFormat={(format) => updateDraft(getCenteredFraming(draft.original, format))}
        renderStamp={(width) => (
          <LiftAnimation>
            <DraftStamp key={draft.format} draft={draft} width={width} onChangeCrop={(crop) => updateDraft({ crop })} />
          </LiftAnimation>
        )}
      >
        <Button variant="tonal" label={t('camera.retake')} onPress={requestRetake} style={styles.retake} />
        <Button label={t('camera.saveToJournal')} disabled={isDiscarding} onPress={openEditor} style={styles.save} />
      </CameraLayout>
      {isConfirmingRetake && (
        <DiscardDraftSheet
          isNewEntry
          onConfirm={() => discardDraft(draft)}
          onClose={() => setIsConfirmingRetake(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ retake: { flexGrow: 1 }, save: { flexGrow: 2, flexShrink: 1 } });
