import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/hooks/useLanguage';
import { joinDetails } from '@/lib/text/joinDetails';
import { getWorkTitle, type Work } from '@/lib/works/work';
import { useServices } from '@/services/ServicesContext';

import { formatWorkStatus } from './formatWorkStatus';
import { WorkCard } from './WorkCard';

/** Opens the work's editor. Renders nothing for a lesson that this build does not know. */
export function LessonWorkCard({ work }: { work: Work }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { catalogue } = useServices();
  const lesson = catalogue.findLesson(work.lessonId);
  if (!lesson) return null;
  return (
    <WorkCard
      overline={joinDetails(catalogue.getCourseOfLesson(lesson).title[language], t('courses.day', { day: lesson.day }))}
      title={getWorkTitle(work.title, lesson, language)}
      status={formatWorkStatus(work, t)}
      content={work.draft}
      onPress={() => router.navigate(`/work/${lesson.id}`)}
    />
  );
}
