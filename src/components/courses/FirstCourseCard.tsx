import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { spacing } from '@/design/tokens';
import { getDayHref } from '@/hooks/navigation';
import { useLanguage } from '@/hooks/useLanguage';
import { useLayout } from '@/hooks/useLayout';
import type { Course } from '@/lib/catalogue/schemas/course';
import type { LearnerState } from '@/lib/progress/courseStatus';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { FeaturedCardLayout } from './FeaturedCardLayout';

/** Below this height the image is shorter, so that Start is visible without scrolling. */
const MIN_TALL_SCREEN_HEIGHT = 700;

export function FirstCourseCard({ course, learnerState }: { course: Course; learnerState: LearnerState }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { height } = useLayout();
  return (
    <Card style={{ padding: 0 }}>
      <FeaturedCardLayout
        imageId={course.coverImageId}
        phoneAspectRatio={height < MIN_TALL_SCREEN_HEIGHT ? 16 / 9 : 8 / 7}
      >
        <Text variant="overline">{t('courses.firstCourse')}</Text>
        <Text role="heading" variant="heading">
          {course.title[language]}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {t('courses.firstCourseMessage')}
        </Text>
        <Button
          label={t('courses.start')}
          onPress={() => router.navigate(getDayHref(course, 1, learnerState))}
          style={{ marginTop: spacing.sm }}
        />
      </FeaturedCardLayout>
    </Card>
  );
}
