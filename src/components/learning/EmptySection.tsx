import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/ServicesContext';

import { Button } from '../ui/Button';
import { ContentStamp } from '../ui/ContentStamp';
import { MessageView } from '../ui/MessageView';
import type { SectionName } from './LearningOverview';

/** The day of the general plan whose cover illustrates each section. */
const ILLUSTRATION_DAYS: Record<SectionName, number> = { preferences: 3, glossary: 2, records: 1, works: 4 };

export function EmptySection({ sectionName }: { sectionName: SectionName }): ReactNode {
  const { t } = useTranslation();
  const { catalogue } = useServices();
  const { coverImageId } = catalogue.getLesson(catalogue.listCourses()[0], ILLUSTRATION_DAYS[sectionName]);
  return (
    <MessageView
      illustration={<ContentStamp imageId={coverImageId} width={148} rotationDegrees={-3} />}
      title={t(`learning.${sectionName}EmptyTitle`)}
      message={t(`learning.${sectionName}EmptyMessage`)}
    >
      <Button variant="tonal" label={t('common.goToCourses')} onPress={() => router.dismissTo('/')} />
    </MessageView>
  );
}
