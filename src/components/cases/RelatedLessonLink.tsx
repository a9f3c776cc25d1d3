import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getDayHref } from '@/hooks/navigation';
import { useLanguage } from '@/hooks/useLanguage';
import { useLearnerState } from '@/hooks/useProgress';
import type { DesignCase } from '@/lib/catalogue/schemas/designCase';
import { getDayStatus } from '@/lib/progress/courseStatus';
import { joinDetails } from '@/lib/text/joinDetails';
import { useServices } from '@/services/ServicesContext';

import { ContentThumbnail } from '../ui/ContentThumbnail';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

export function RelatedLessonLink({ designCase }: { designCase: DesignCase }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { catalogue } = useServices();
  const { data: learnerState } = useLearnerState();
  const { courseId, day } = designCase.relatedLesson;
  const course = catalogue.findCourse(courseId);
  if (!course || !learnerState) return null;

  const lesson = catalogue.getLesson(course, day);
  const isLocked = getDayStatus(course, day, learnerState).mark === 'locked';
  return (
    <Section title={t('cases.relatedLesson')}>
      <ListRow
        caption={joinDetails(course.title[language], t('courses.day', { day }))}
        title={lesson.title[language]}
        leading={<ContentThumbnail imageId={lesson.coverImageId} />}
        trailing={<Icon name={isLocked ? 'lock' : 'chevron-right'} size={18} color="textSecondary" />}
        hasDivider={false}
        onPress={() => router.navigate(getDayHref(course, day, learnerState))}
      />
    </Section>
  );
}
