import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/hooks/useLanguage';
import { useLayout } from '@/hooks/useLayout';
import type { LearnedTerm } from '@/lib/learning/glossary';

import { EntryStrip } from '../journal/EntryStrip';
import { ImageStepLayout } from '../lesson/ImageStepLayout';
import { Button } from '../ui/Button';
import { Footer } from '../ui/Footer';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Text } from '../ui/Text';

export function TermDetail({ term, course, lesson }: LearnedTerm): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isWide } = useLayout();
  return (
    <Screen>
      <ScreenHeader />
      <ImageStepLayout imageId={term.imageId} title={term.name[language]}>
        <Text variant="body">{term.definition[language]}</Text>
        <EntryStrip title={t('learning.taggedEntries')} filter={{ tags: Object.values(term.name) }} />
      </ImageStepLayout>
      <Footer isInSidePane={isWide}>
        <Button
          variant="tonal"
          label={t('learning.openTermDay', { day: lesson.day, course: course.title[language] })}
          onPress={() => router.navigate(`/lesson/${lesson.id}/record`)}
        />
      </Footer>
    </Screen>
  );
}
