import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/design/tokens';
import { getCourseHref } from '@/hooks/navigation';
import { useLanguage } from '@/hooks/useLanguage';
import { useLayout } from '@/hooks/useLayout';
import type { Course } from '@/lib/catalogue/schemas/course';
import { getCourseStatus, listAvailableVersions, type LearnerState } from '@/lib/progress/courseStatus';
import { useServices } from '@/services/ServicesContext';

import { CoverTile } from '../ui/CoverTile';
import { formatCourseStatus } from './formatCourseStatus';

/** Each tile shows and opens the version of its course that the learner last used. */
export function CourseGrid({ courses, learnerState }: { courses: Course[]; learnerState: LearnerState }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { catalogue } = useServices();
  const { columnCount, columnWidth } = useLayout();
  // In two columns, an odd last course fills the spare cell with its description.
  const spanningCourse = columnCount === 2 && courses.length % 2 === 1 ? courses.at(-1) : undefined;
  const cellCount = courses.length + (spanningCourse ? 1 : 0);
  const width = Math.min(cellCount, columnCount) * (columnWidth + spacing.gutter) - spacing.gutter;
  return (
    <View style={[styles.grid, { width }]}>
      {courses.map(({ id }) => {
        const [course] = listAvailableVersions(catalogue, id, learnerState.progressList);
        return (
          <CoverTile
            key={id}
            imageId={course.coverImageId}
            title={course.title[language]}
            caption={formatCourseStatus(course, getCourseStatus(course, learnerState), t)}
            description={id === spanningCourse?.id ? course.description[language] : undefined}
            onPress={() => router.navigate(getCourseHref(course))}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.gutter, rowGap: spacing.md },
});
