import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { spacing } from '@/design/tokens';
import { useLanguage } from '@/hooks/useLanguage';
import { useWorkVersions } from '@/hooks/useWorks';
import { formatDate } from '@/lib/i18n/formatDate';
import { joinDetails } from '@/lib/text/joinDetails';

import { ColumnList } from '../ui/ColumnList';
import { MessageView } from '../ui/MessageView';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { ScreenHeader, ScreenTitle } from '../ui/ScreenHeader';
import { WorkCard } from './WorkCard';
import type { WorkScreenProps } from './WorkLoader';

export function WorkHistory({ lesson }: WorkScreenProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const versionsQuery = useWorkVersions(lesson.id);
  return (
    <Screen>
      <ScreenHeader />
      <QueryView query={versionsQuery}>
        {(versions) => (
          <ColumnList
            items={versions}
            itemGap={spacing.gutter}
            getKey={(version) => version.id}
            header={<ScreenTitle title={t('works.history')} />}
            emptyState={
              <MessageView icon="clock" title={t('works.historyEmptyTitle')} message={t('works.historyEmptyMessage')} />
            }
            renderItem={(version) => (
              <WorkCard
                overline={joinDetails(
                  formatDate(version.createdAt, language, 'dateAndTime'),
                  version === versions[0] && t('works.current'),
                )}
                title={t('works.version', { number: version.number })}
                content={version}
                onPress={() => router.navigate(`/work/${lesson.id}/version/${version.number}`)}
              />
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
