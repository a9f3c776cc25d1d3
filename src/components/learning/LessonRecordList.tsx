import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { spacing } from '@/design/tokens';
import { useLanguage } from '@/hooks/useLanguage';
import { formatDate } from '@/lib/i18n/formatDate';
import { sortByCourseAndDay, type RecordedLesson } from '@/lib/learning/recordedLessons';
import { joinDetails } from '@/lib/text/joinDetails';

import { ColumnList } from '../ui/ColumnList';
import { ContentThumbnail } from '../ui/ContentThumbnail';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { EmptySection } from './EmptySection';

function RecordRow({ lesson, record }: RecordedLesson): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <ListRow
      caption={joinDetails(
        t('courses.day', { day: lesson.day }),
        record.completedAt ? formatDate(record.completedAt, language, 'short') : t('lesson.inProgress'),
      )}
      title={lesson.title[language]}
      leading={<ContentThumbnail imageId={lesson.coverImageId} />}
      trailing={<Icon name="chevron-right" size={18} color="textSecondary" />}
      onPress={() => router.navigate(`/lesson/${lesson.id}/record`)}
    />
  );
}

export function LessonRecordList({ recordedLessons }: { recordedLessons: RecordedLesson[] }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const sortedLessons = sortByCourseAndDay(recordedLessons);
  return (
    <ColumnList
      items={[...new Set(sortedLessons.map(({ course }) => course))]}
      itemGap={spacing.md}
      getKey={({ id, version }) => `${id}-${version}`}
      emptyState={<EmptySection sectionName="records" />}
      renderItem={(course) => (
        <View>
          <Text role="heading" variant="overline" style={{ paddingTop: spacing.sm }}>
            {joinDetails(
              course.title[language],
              course.legacy && t('courses.version', { version: course.version }),
              course.legacy && t('courses.legacy'),
            )}
          </Text>
          {sortedLessons
            .filter((item) => item.course === course)
            .map((item) => (
              <RecordRow key={item.lesson.id} {...item} />
            ))}
        </View>
      )}
    />
  );
}
