import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorView } from '../ui/ErrorView';
import { Screen } from '../ui/Screen';

interface FatalErrorScreenProps {
  titleKey: 'common.crashTitle' | 'common.databaseFailedTitle';
  error: unknown;
  onRetry(): void;
}

export function FatalErrorScreen({ titleKey, error, onRetry }: FatalErrorScreenProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ErrorView title={t(titleKey)} error={error} onRetry={onRetry} />
    </Screen>
  );
}
