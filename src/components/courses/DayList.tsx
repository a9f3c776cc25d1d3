import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getDayHref } from '@/hooks/navigation';
import { useLanguage } from '@/hooks/useLanguage';
import { getDayStatus } from '@/lib/progress/courseStatus';
import { joinDetails } from '@/lib/text/joinDetails';
import { useServices } from '@/services/ServicesContext';

import { ContentThumbnail } from '../ui/ContentThumbnail';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import type { CourseDetailProps } from './CourseDetail';

const MARKS = {
  done: { icon: 'check', color: 'text', labelKey: 'courses.dayDone' },
  current: { icon: 'arrow-right', color: 'text', labelKey: 'courses.dayCurrent' },
  locked: { icon: 'lock', color: 'textSecondary', labelKey: 'courses.locked' },
  available: { icon: 'chevron-right', color: 'textSecondary', labelKey: null },
} as const;

export function DayList({ course, learnerState }: CourseDetailProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { catalogue } = useServices();
  return (
    <View>
      {catalogue.listLessons(course).map(({ day, title, coverImageId }) => {
        const { mark } = getDayStatus(course, day, learnerState);
        const { icon, color, labelKey } = MARKS[mark];
        const dayLabel = t('courses.day', { day });
        const markLabel = labelKey && t(labelKey);
        return (
          <ListRow
            key={day}
            label={joinDetails(dayLabel, title[language], markLabel)}
            caption={joinDetails(dayLabel, mark === 'current' && markLabel)}
            title={title[language]}
            leading={<ContentThumbnail imageId={coverImageId} />}
            trailing={<Icon name={icon} size={18} color={color} />}
            onPress={() => router.navigate(getDayHref(course, day, learnerState))}
          />
        );
      })}
    </View>
  );
}
