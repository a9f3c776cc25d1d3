import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/hooks/useLanguage';
import type { LearnedTerm } from '@/lib/learning/glossary';

import { EntryStrip } from '../journal/EntryStrip';
import { StepLayout } from '../lesson/StepLayout';
import { Button } from '../ui/Button';
import { Footer } from '../ui/Footer';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Text } from '../ui/Text';
import { ZoomableContentImage } from '../ui/ZoomableContentImage';

/** Leaves room below the image for the learner's tagged entries. */
const IMAGE_SCALE = 0.75;

export function TermDetail({ term, course, lesson }: LearnedTerm): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Screen>
      <ScreenHeader />
      <StepLayout
        isMediaFirst
        title={term.name[language]}
        renderMedia={({ width, height }) => (
          <ZoomableContentImage imageId={term.imageId} maxSize={{ width, height: height * IMAGE_SCALE }} />
        )}
      >
        <Text variant="body">{term.definition[language]}</Text>
        <EntryStrip title={t('learning.taggedEntries')} filter={{ tags: Object.values(term.name) }} />
      </StepLayout>
      <Footer>
        <Button
          variant="tonal"
          label={t('learning.openTermDay', { day: lesson.day, course: course.title[language] })}
          onPress={() => router.navigate(`/lesson/${lesson.id}/record`)}
        />
      </Footer>
    </Screen>
  );
}
