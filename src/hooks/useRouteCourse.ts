import { useLocalSearchParams } from 'expo-router';

import type { Course } from '@/lib/catalogue/schemas/course';
import { useServices } from '@/services/ServicesContext';

/** Returns the course that the route's courseId and optional version name, or null if it is unknown. */
export function useRouteCourse(): Course | null {
  const { courseId, version } = useLocalSearchParams<{ courseId: string; version?: string }>();
  return useServices().catalogue.findCourse(courseId, version ? Number(version) : undefined);
}
