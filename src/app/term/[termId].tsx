import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { TermDetail } from '@/components/learning/TermDetail';
import { NotFoundView } from '@/components/ui/NotFoundView';
import { ScreenLoader } from '@/components/ui/ScreenLoader';
import { useRecordedLessons } from '@/hooks/useLearning';
import { listLearnedTerms } from '@/lib/learning/glossary';

export default function TermScreen(): ReactNode {
  const { termId } = useLocalSearchParams<{ termId: string }>();
  const recordedLessonsQuery = useRecordedLessons();
  return (
    <ScreenLoader query={recordedLessonsQuery}>
      {(recordedLessons) => {
        const learnedTerm = listLearnedTerms(recordedLessons).find(({ term }) => term.id === termId);
        return learnedTerm ? <TermDetail {...learnedTerm} /> : <NotFoundView />;
      }}
    </ScreenLoader>
  );
}
