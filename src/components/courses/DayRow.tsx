import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getDayHref } from '@/hooks/navigation';
import { useLanguage } from '@/hooks/useLanguage';
import type { Course } from '@/lib/catalogue/schemas/course';
import { getDayStatus, type LearnerState } from '@/lib/progress/courseStatus';
import { joinDetails } from '@/lib/text/joinDetails';
import { useServices } from '@/services/ServicesContext';

import { ContentThumbnail } from '../ui/ContentThumbnail';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

const MARKS = {
  done: { icon: 'check', color: 'text', labelKey: 'courses.dayDone' },
  current: { icon: 'arrow-right', color: 'text', labelKey: null },
  locked: { icon: 'lock', color: 'textSecondary', labelKey: 'courses.locked' },
  available: { icon: 'chevron-right', color: 'textSecondary', labelKey: null },
} as const;

interface DayRowProps {
  course: Course;
  day: number;
  learnerState: LearnerState;
  caption: string;
  hasDivider?: boolean;
}

/** A link to one day of a course, with its thumbnail and its done, current or locked mark. */
export function DayRow({ course, day, learnerState, caption, hasDivider }: DayRowProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { title, coverImageId } = useServices().catalogue.getLesson(course, day);
  const { icon, color, labelKey } = MARKS[getDayStatus(course, day, learnerState).mark];
  return (
    <ListRow
      label={joinDetails(caption, title[language], labelKey && t(labelKey))}
      caption={caption}
      title={title[language]}
      leading={<ContentThumbnail imageId={coverImageId} />}
      trailing={<Icon name={icon} size={18} color={color} />}
      hasDivider={hasDivider}
      onPress={() => router.navigate(getDayHref(course, day, learnerState))}
    />
  );
}
