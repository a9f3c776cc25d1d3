import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { MessageView } from './MessageView';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { ScrollContent } from './ScrollContent';

export function NotFoundView(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader />
      <ScrollContent hasBottomInset>
        <MessageView icon="compass" title={t('common.notFoundTitle')} message={t('common.notFoundMessage')}>
          <Button label={t('common.goToCourses')} onPress={() => router.dismissTo('/')} />
        </MessageView>
      </ScrollContent>
    </Screen>
  );
}
