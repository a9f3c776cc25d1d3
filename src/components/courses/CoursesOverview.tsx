import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/design/tokens';
import { groupCourses } from '@/lib/catalogue/courseGroups';
import type { LearnerState } from '@/lib/progress/courseStatus';
import { useServices } from '@/services/ServicesContext';

import { Section } from '../ui/Section';
import { CourseGrid } from './CourseGrid';
import { FirstCourseCard } from './FirstCourseCard';
import { InProgressCourses } from './InProgressCourses';

export function CoursesOverview({ learnerState }: { learnerState: LearnerState }): ReactNode {
  const { t } = useTranslation();
  const courses = useServices().catalogue.listCourses();
  return (
    <View style={styles.overview}>
      {learnerState.progressList.length === 0 ? (
        <FirstCourseCard course={courses[0]} learnerState={learnerState} />
      ) : (
        <InProgressCourses learnerState={learnerState} />
      )}
      <View style={styles.groups}>
        {groupCourses(courses).map((group) => (
          <Section key={group.id} title={t(`courses.${group.id}`)}>
            <CourseGrid courses={group.courses} learnerState={learnerState} />
          </Section>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.lg, paddingBottom: spacing.sm },
  // On a tablet, short groups share a row.
  groups: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.gutter, rowGap: spacing.lg },
});
