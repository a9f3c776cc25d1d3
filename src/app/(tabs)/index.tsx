import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CourseSearchResults } from '@/components/courses/CourseSearchResults';
import { CoursesOverview } from '@/components/courses/CoursesOverview';
import { LearningLink } from '@/components/learning/LearningLink';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SearchField } from '@/components/ui/SearchField';
import { sizes, spacing } from '@/design/tokens';
import { useLearnerState } from '@/hooks/useProgress';

export default function CoursesScreen(): ReactNode {
  const { t } = useTranslation();
  const learnerStateQuery = useLearnerState();
  const [query, setQuery] = useState('');
  return (
    <Screen>
      <ScrollContent maxWidth={sizes.maxGridWidth}>
        <View style={{ gap: spacing.sm }}>
          <ScreenTitle title={t('common.coursesTab')}>
            <LearningLink />
          </ScreenTitle>
          <SearchField label={t('courses.search')} onChangeQuery={setQuery} />
        </View>
        <QueryView query={learnerStateQuery}>
          {(learnerState) =>
            query.trim() === '' ? (
              <CoursesOverview learnerState={learnerState} />
            ) : (
              <CourseSearchResults query={query} learnerState={learnerState} />
            )
          }
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
