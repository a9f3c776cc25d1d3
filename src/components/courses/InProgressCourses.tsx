import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/design/tokens';
import { getDayHref } from '@/hooks/navigation';
import { useLanguage } from '@/hooks/useLanguage';
import { useLayout } from '@/hooks/useLayout';
import {
  getDayStatus,
  listInProgressCourses,
  type InProgressCourse,
  type LearnerState,
} from '@/lib/progress/courseStatus';
import { joinDetails } from '@/lib/text/joinDetails';
import { useServices } from '@/services/ServicesContext';

import { TouchableCard } from '../ui/Card';
import { ContentImage } from '../ui/ContentImage';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { DayRow } from './DayRow';
import { FeaturedCardLayout } from './FeaturedCardLayout';

interface CurrentDayCardProps extends InProgressCourse {
  learnerState: LearnerState;
  caption: string;
}

function CurrentDayCard({
  course,
  currentLesson,
  completedDayCount,
  learnerState,
  caption,
}: CurrentDayCardProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isTablet } = useLayout();
  const { day, title, coverImageId } = currentLesson;
  const isLocked = getDayStatus(course, day, learnerState).mark === 'locked';
  return (
    <TouchableCard
      label={joinDetails(caption, title[language], isLocked && t('courses.locked'))}
      onPress={() => router.navigate(getDayHref(course, day, learnerState))}
      style={styles.card}
    >
      <FeaturedCardLayout
        image={<ContentImage isDecorative imageId={coverImageId} style={StyleSheet.absoluteFill} />}
        phoneAspectRatio={3 / 2}
      >
        <Text variant="overline">{caption}</Text>
        <View style={styles.titleRow}>
          <Text variant={isTablet ? 'title' : 'heading'} style={styles.title}>
            {title[language]}
          </Text>
          <Icon name={isLocked ? 'lock' : 'arrow-right'} />
        </View>
        <ProgressBar label={t('courses.daysCompleted')} value={completedDayCount} max={course.dayCount} />
      </FeaturedCardLayout>
    </TouchableCard>
  );
}

/** The most recently opened course as a large card, and the others as rows. */
export function InProgressCourses({ learnerState }: { learnerState: LearnerState }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const items = listInProgressCourses(useServices().catalogue, learnerState.progressList);
  if (items.length === 0) return null;

  function formatCaption({ course, currentLesson }: InProgressCourse): string {
    return joinDetails(
      course.title[language],
      t('courses.dayOfTotal', { day: currentLesson.day, dayCount: course.dayCount }),
      course.legacy && t('courses.legacy'),
    );
  }

  const [latestItem, ...otherItems] = items;
  return (
    <View>
      <CurrentDayCard {...latestItem} learnerState={learnerState} caption={formatCaption(latestItem)} />
      {otherItems.map((item) => (
        <DayRow
          key={item.currentLesson.id}
          course={item.course}
          day={item.currentLesson.day}
          learnerState={learnerState}
          caption={formatCaption(item)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: spacing.sm },
  title: { flex: 1 },
});
