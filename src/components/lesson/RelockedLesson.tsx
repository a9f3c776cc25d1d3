import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LessonEditor } from '@/hooks/useProgress';
import type { Lesson } from '@/lib/catalogue/schemas/lesson';

import { Button } from '../ui/Button';
import { ContentStamp } from '../ui/ContentStamp';
import { Footer } from '../ui/Footer';
import { MessageView } from '../ui/MessageView';
import { SaveErrorBanner } from '../ui/SaveErrorBanner';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScrollContent } from '../ui/ScrollContent';

/** Replaces the player when the entitlement to a half-done day ends. */
export function RelockedLesson({ lesson, editor }: { lesson: Lesson; editor: LessonEditor }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader />
      <ScrollContent>
        <MessageView
          illustration={<ContentStamp imageId={lesson.coverImageId} width={160} />}
          title={t('lesson.lockedTitle')}
          message={t('lesson.lockedMessage')}
        />
      </ScrollContent>
      <Footer>
        <SaveErrorBanner autosave={editor} />
        <Button
          label={t('courses.unlock')}
          onPress={() => router.replace({ pathname: '/paywall', params: { lessonId: lesson.id } })}
        />
        <Button
          variant="tonal"
          label={t('lesson.openRecord')}
          onPress={() => router.replace(`/lesson/${lesson.id}/record`)}
        />
      </Footer>
    </Screen>
  );
}
