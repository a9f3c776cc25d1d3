import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useWork } from '@/hooks/useWorks';
import { hasUnsavedChanges } from '@/lib/works/work';

import { Button } from '../ui/Button';
import { QueryView } from '../ui/QueryView';
import { LessonWorkCard } from './LessonWorkCard';

export function WorkExercise({ lessonId }: { lessonId: string }): ReactNode {
  const { t } = useTranslation();
  const workQuery = useWork(lessonId);
  return (
    <QueryView query={workQuery}>
      {(work) =>
        work.currentVersion || hasUnsavedChanges(work) ? (
          <View>
            <LessonWorkCard work={work} />
          </View>
        ) : (
          <Button
            variant="tonal"
            icon="layers"
            label={t('works.start')}
            onPress={() => router.navigate(`/work/${lessonId}`)}
          />
        )
      }
    </QueryView>
  );
}
