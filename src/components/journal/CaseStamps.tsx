import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryStrip } from './EntryStrip';

/** The learner's own stamps for a case. It renders nothing if there is none. */
export function CaseStamps({ caseId }: { caseId: string }): ReactNode {
  const { t } = useTranslation();
  return <EntryStrip title={t('journal.caseStamps')} filter={{ sourceCaseId: caseId }} />;
}
