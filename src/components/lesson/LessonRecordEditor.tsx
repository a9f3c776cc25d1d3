import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { spacing } from '@/design/tokens';
import { getDayHref } from '@/hooks/navigation';
import { useLanguage } from '@/hooks/useLanguage';
import { useLessonPhotos } from '@/hooks/useLessonPhotos';
import { useLessonEditor, useSetLessonStatus } from '@/hooks/useProgress';
import { formatDate } from '@/lib/i18n/formatDate';
import { joinDetails } from '@/lib/text/joinDetails';

import { Button } from '../ui/Button';
import { Footer } from '../ui/Footer';
import { SaveErrorBanner } from '../ui/SaveErrorBanner';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScrollContent } from '../ui/ScrollContent';
import { Text } from '../ui/Text';
import { ExerciseContent } from './ExerciseContent';
import type { LessonScreenProps } from './LessonLoader';
import { LessonPhotoGrid } from './LessonPhotoGrid';
import { RecordedAnswer } from './RecordedAnswer';
import { RecordSection } from './RecordSection';
import { ReflectionField } from './ReflectionField';

/** Everything that the learner chose, wrote and made in a lesson, on one editable page. */
export function LessonRecordEditor({
  course,
  lesson,
  access,
  learnerState,
  initialRecord,
}: LessonScreenProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const editor = useLessonEditor(lesson, initialRecord);
  const setStatus = useSetLessonStatus(lesson);
  const { data: photos = [] } = useLessonPhotos(lesson.id);
  if (!initialRecord) return <Redirect href={`/lesson/${lesson.id}`} />;

  async function redoLesson(): Promise<void> {
    if (!(await editor.flushChanges())) return;
    setStatus.mutate('in_progress', { onSuccess: () => router.replace(`/lesson/${lesson.id}`) });
  }

  const { completedAt } = initialRecord;
  const { reflection, exercise } = lesson;
  return (
    <Screen>
      <ScreenHeader />
      <ScrollContent columnStyle={{ gap: spacing.lg }}>
        <View style={{ gap: spacing.xs }}>
          <Text variant="overline">
            {joinDetails(
              course.title[language],
              t('courses.day', { day: lesson.day }),
              course.legacy && t('courses.legacy'),
            )}
          </Text>
          <Text role="heading" variant="title">
            {lesson.title[language]}
          </Text>
          <Text variant="bodySmall" color="textSecondary">
            {completedAt
              ? t('lesson.completedOn', { date: formatDate(completedAt, language, 'full') })
              : t('lesson.inProgress')}
          </Text>
        </View>
        {lesson.questions.map((question) => (
          <RecordedAnswer key={question.id} question={question} editor={editor} />
        ))}
        {reflection && (
          <RecordSection title={reflection.prompt[language]}>
            <ReflectionField lesson={lesson} reflection={reflection} editor={editor} />
          </RecordSection>
        )}
        {exercise.kind !== 'none' && (
          <RecordSection title={exercise.title[language]}>
            <ExerciseContent lesson={lesson} exercise={exercise} editor={editor} />
          </RecordSection>
        )}
        {exercise.kind !== 'photo' && photos.length > 0 && (
          <RecordSection title={t('media.lessonPhotos')}>
            <LessonPhotoGrid lesson={lesson} />
          </RecordSection>
        )}
      </ScrollContent>
      <Footer>
        <SaveErrorBanner autosave={editor} />
        {completedAt ? (
          <Button variant="tonal" icon="rotate-ccw" label={t('lesson.redo')} onPress={redoLesson} />
        ) : (
          <Button
            label={t(access === 'full' ? 'lesson.continueLesson' : 'courses.unlock')}
            onPress={() => router.replace(getDayHref(course, lesson.day, learnerState))}
          />
        )}
      </Footer>
    </Screen>
  );
}
