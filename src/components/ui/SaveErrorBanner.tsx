import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Autosave } from '@/hooks/useAutosave';

import { Banner } from './Banner';
import { ConfirmSheet } from './ConfirmSheet';

/** While an autosave has failed, says so, offers Retry, and asks before the screen closes. */
export function SaveErrorBanner({
  autosave,
}: {
  autosave: Pick<Autosave<unknown>, 'error' | 'flushChanges'>;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(autosave.error !== null, async ({ data }) => {
    if (await autosave.flushChanges()) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  if (!autosave.error) return null;
  return (
    <>
      <Banner isError message={t('common.saveFailed')} onRetry={autosave.flushChanges} />
      {blockedAction && (
        <ConfirmSheet
          isDestructive
          title={t('common.unsavedTitle')}
          message={t('common.unsavedMessage')}
          confirmLabel={t('common.leaveAnyway')}
          onConfirm={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </>
  );
}
