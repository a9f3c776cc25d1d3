import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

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
    <View style={{ gap: spacing.lg, paddingBottom: spacing.sm }}>
      {learnerState.progressList.length === 0 ? (
        <FirstCourseCard course={courses[0]} learnerState={learnerState} />
      ) : (
        <InProgressCourses learnerState={learnerState} />
      )}
      {groupCourses(courses).map((group) => (
        <Section key={group.id} title={t(`courses.${group.id}`)}>
          <CourseGrid courses={group.courses} learnerState={learnerState} />
        </Section>
      ))}
    </View>
  );
}
