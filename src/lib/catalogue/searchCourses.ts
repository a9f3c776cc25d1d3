import { matchesSearchQuery } from '../text/searchText';
import type { Course } from './schemas/course';

/** Matches titles and keywords of both languages, whatever the interface language. */
export function searchCourses(courses: readonly Course[], query: string): Course[] {
  return courses.filter((course) => matchesSearchQuery([course.title.en, course.title.zh, ...course.keywords], query));
}
