import type { UseQueryResult } from '@tanstack/react-query';

import { listLearnedTerms } from '@/lib/learning/glossary';
import { listRecordedLessons, type RecordedLesson } from '@/lib/learning/recordedLessons';
import { useServices } from '@/services/ServicesContext';

import { useLanguage } from './useLanguage';
import { useInitialQuery, useScreenQuery } from './useScreenQuery';

export function useRecordedLessons(): UseQueryResult<RecordedLesson[]> {
  const services = useServices();
  return useScreenQuery(['recordedLessons'], () => listRecordedLessons(services));
}

/** Returns the names of the learned terms, most recently studied first. */
export function useLearnedTermNames(): string[] {
  const services = useServices();
  const language = useLanguage();
  const { data: recordedLessons = [] } = useInitialQuery(['recordedLessons'], () => listRecordedLessons(services));
  return listLearnedTerms(recordedLessons).map(({ term }) => term.name[language]);
}
