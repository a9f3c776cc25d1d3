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
import { ContentThumbnail } from '../ui/ContentThumbnail';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { FeaturedCardLayout } from './FeaturedCardLayout';

interface InProgressItemProps extends InProgressCourse {
  learnerState: LearnerState;
  isLatest: boolean;
}

function InProgressItem({
  course,
  currentLesson,
  completedDayCount,
  learnerState,
  isLatest,
}: InProgressItemProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isTablet } = useLayout();
  const { day, coverImageId } = currentLesson;
  const title = currentLesson.title[language];
  const caption = joinDetails(
    course.title[language],
    t('courses.dayOfTotal', { day, dayCount: course.dayCount }),
    course.legacy && t('courses.legacy'),
  );
  const icon = <Icon name={getDayStatus(course, day, learnerState).mark === 'locked' ? 'lock' : 'arrow-right'} />;

  function openCurrentDay(): void {
    router.navigate(getDayHref(course, day, learnerState));
  }

  if (!isLatest) {
    return (
      <ListRow
        caption={caption}
        title={title}
        leading={<ContentThumbnail imageId={coverImageId} />}
        trailing={icon}
        onPress={openCurrentDay}
      />
    );
  }
  return (
    <TouchableCard label={`${caption}, ${title}`} onPress={openCurrentDay} style={styles.card}>
      <FeaturedCardLayout imageId={coverImageId} phoneAspectRatio={8 / 5}>
        <Text variant="overline">{caption}</Text>
        <View style={styles.titleRow}>
          <Text variant={isTablet ? 'title' : 'heading'} style={styles.title}>
            {title}
          </Text>
          {icon}
        </View>
        <ProgressBar label={t('courses.daysCompleted')} value={completedDayCount} max={course.dayCount} />
      </FeaturedCardLayout>
    </TouchableCard>
  );
}

/** The most recently opened course as a large card, and the others as rows. */
export function InProgressCourses({ learnerState }: { learnerState: LearnerState }): ReactNode {
  const items = listInProgressCourses(useServices().catalogue, learnerState.progressList);
  if (items.length === 0) return null;
  return (
    <View>
      {items.map((item, index) => (
        <InProgressItem key={item.currentLesson.id} {...item} learnerState={learnerState} isLatest={index === 0} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: spacing.sm },
  title: { flex: 1 },
});
