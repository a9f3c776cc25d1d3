import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { searchCourses } from '@/lib/catalogue/searchCourses';
import type { LearnerState } from '@/lib/progress/courseStatus';
import { useServices } from '@/services/ServicesContext';

import { MessageView } from '../ui/MessageView';
import { Section } from '../ui/Section';
import { CourseGrid } from './CourseGrid';

export function CourseSearchResults({ query, learnerState }: { query: string; learnerState: LearnerState }): ReactNode {
  const { t } = useTranslation();
  const courses = searchCourses(useServices().catalogue.listCourses(), query);
  if (courses.length === 0) {
    // The wrapper keeps the message at the top, above the keyboard.
    return (
      <View>
        <MessageView icon="search" title={t('courses.noResultsTitle')} message={t('courses.noResultsMessage')} />
      </View>
    );
  }
  return (
    <Section title={t('courses.courseCount', { count: courses.length })}>
      <CourseGrid courses={courses} learnerState={learnerState} />
    </Section>
  );
}
