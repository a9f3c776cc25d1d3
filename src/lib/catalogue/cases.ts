import { DAY_MS } from '../time';
import type { Catalogue } from './catalogue';
import { CASE_CATEGORIES, type DesignCase } from './schemas/designCase';
import type { LessonKey } from './schemas/lesson';

/** Orders `cases` so that consecutive ones come from different categories. */
export function interleaveCategories(cases: readonly DesignCase[]): DesignCase[] {
  const groups = CASE_CATEGORIES.map((category) => cases.filter((designCase) => designCase.category === category));
  const roundCount = Math.max(...groups.map((group) => group.length));
  return Array.from({ length: roundCount }, (_, index) => groups.flatMap((group) => group[index] ?? [])).flat();
}

/** Cycles through `cases` by local calendar date, so none repeats until all have been shown. */
export function getDailyCase(cases: readonly DesignCase[], currentTime: Date): DesignCase {
  const dayNumber = Date.UTC(currentTime.getFullYear(), currentTime.getMonth(), currentTime.getDate()) / DAY_MS;
  return interleaveCategories(cases)[dayNumber % cases.length];
}

export function listRelatedCases(catalogue: Catalogue, { courseId, day }: LessonKey): DesignCase[] {
  return catalogue
    .listCases()
    .filter(({ relatedLesson }) => relatedLesson.courseId === courseId && relatedLesson.day === day);
}
