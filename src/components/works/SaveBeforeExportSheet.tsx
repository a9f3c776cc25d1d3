import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Work } from '@/lib/works/work';

import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

interface SaveBeforeExportSheetProps {
  work: Work;
  onSave(): void;
  onSkip(): void;
  onClose(): void;
}

export function SaveBeforeExportSheet({
  work: { currentVersion },
  onSave,
  onSkip,
  onClose,
}: SaveBeforeExportSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('works.saveFirstTitle')}
      message={t('works.saveFirstMessage')}
      buttons={
        <>
          <Button label={t('works.saveAndExport')} onPress={onSave} />
          {currentVersion && (
            <Button
              variant="tonal"
              label={t('works.exportSaved', { number: currentVersion.number })}
              onPress={onSkip}
            />
          )}
        </>
      }
      onClose={onClose}
    />
  );
}
