import type { Term } from '../catalogue/schemas/lesson';
import { matchesSearchQuery } from '../text/searchText';
import type { RecordedLesson } from './recordedLessons';

export interface LearnedTerm extends RecordedLesson {
  term: Term;
}

/** Returns each term of the completed lessons once, with the first of recordedLessons that teaches it. */
export function listLearnedTerms(recordedLessons: readonly RecordedLesson[]): LearnedTerm[] {
  const termsById = new Map<string, LearnedTerm>();
  for (const recordedLesson of recordedLessons.filter(({ record }) => record.completedAt !== null)) {
    for (const term of recordedLesson.lesson.terms) {
      if (!termsById.has(term.id)) termsById.set(term.id, { ...recordedLesson, term });
    }
  }
  return [...termsById.values()];
}

/** Matches names and definitions of both languages. */
export function searchLearnedTerms(learnedTerms: readonly LearnedTerm[], query: string): LearnedTerm[] {
  return learnedTerms.filter(({ term }) =>
    matchesSearchQuery([...Object.values(term.name), ...Object.values(term.definition)], query),
  );
}
