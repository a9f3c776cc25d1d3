import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/design/tokens';
import { getCourseHref, getDayHref } from '@/hooks/navigation';
import { useLanguage } from '@/hooks/useLanguage';
import { useLayout } from '@/hooks/useLayout';
import type { Course } from '@/lib/catalogue/schemas/course';
import type { LearnerState } from '@/lib/progress/courseStatus';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ContentImage } from '../ui/ContentImage';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { FeaturedCardLayout } from './FeaturedCardLayout';

/** Below this height the image is shorter, so that Start is visible without scrolling. */
const MIN_TALL_SCREEN_HEIGHT = 700;

export function FirstCourseCard({ course, learnerState }: { course: Course; learnerState: LearnerState }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { height, isTablet } = useLayout();
  const cover = (
    <Touchable
      label={t('courses.about', { course: course.title[language] })}
      onPress={() => router.navigate(getCourseHref(course))}
      style={StyleSheet.absoluteFill}
    >
      <ContentImage isDecorative imageId={course.coverImageId} style={StyleSheet.absoluteFill} />
    </Touchable>
  );
  return (
    <Card style={{ padding: 0 }}>
      <FeaturedCardLayout image={cover} phoneAspectRatio={height < MIN_TALL_SCREEN_HEIGHT ? 16 / 9 : 8 / 7}>
        <Text variant="overline">{t('courses.firstCourse')}</Text>
        <Text role="heading" variant={isTablet ? 'title' : 'heading'}>
          {course.title[language]}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {t('courses.firstCourseMessage')}
        </Text>
        <Button
          label={t('courses.start')}
          onPress={() => router.navigate(getDayHref(course, 1, learnerState))}
          style={{ maxWidth: sizes.maxActionWidth, marginTop: spacing.sm }}
        />
      </FeaturedCardLayout>
    </Card>
  );
}
