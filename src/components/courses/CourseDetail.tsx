import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { spacing } from '@/design/tokens';
import { useLanguage } from '@/hooks/useLanguage';
import type { Course } from '@/lib/catalogue/schemas/course';
import { getCourseStatus, type LearnerState } from '@/lib/progress/courseStatus';
import { joinDetails } from '@/lib/text/joinDetails';

import { Text } from '../ui/Text';
import { CourseCoverLayout } from './CourseCoverLayout';
import { CourseOptions } from './CourseOptions';
import { CoursePrimaryAction } from './CoursePrimaryAction';
import { DayList } from './DayList';
import { formatCourseStatus } from './formatCourseStatus';

export interface CourseDetailProps {
  course: Course;
  learnerState: LearnerState;
}

export function CourseDetail({ course, learnerState }: CourseDetailProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const statusText = formatCourseStatus(course, getCourseStatus(course, learnerState), t);
  return (
    <CourseCoverLayout
      imageId={course.coverImageId}
      title={course.title[language]}
      footer={<CoursePrimaryAction course={course} learnerState={learnerState} />}
    >
      <View style={{ gap: spacing.xs }}>
        <Text variant="overline">{joinDetails(statusText, t('courses.version', { version: course.version }))}</Text>
        <Text role="heading" variant="title">
          {course.title[language]}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {course.description[language]}
        </Text>
        {course.legacy && (
          <Text variant="bodySmall" style={{ marginTop: spacing.sm }}>
            {t('courses.legacyMessage')}
          </Text>
        )}
        <CourseOptions course={course} learnerState={learnerState} />
        <DayList course={course} learnerState={learnerState} />
      </View>
    </CourseCoverLayout>
  );
}
