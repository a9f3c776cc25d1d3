import type { Course, CourseTheme } from './schemas/course';

const GROUP_IDS = ['groupDesign', 'groupSeeing', 'groupLife'] as const;

interface CourseGroup {
  id: (typeof GROUP_IDS)[number];
  courses: Course[];
}

const GROUP_ID_BY_THEME: Record<CourseTheme, CourseGroup['id']> = {
  general: 'groupSeeing',
  photography: 'groupSeeing',
  colour: 'groupDesign',
  typography: 'groupDesign',
  visual_story: 'groupDesign',
  home: 'groupLife',
  clothing: 'groupLife',
  objects: 'groupLife',
  table: 'groupLife',
  flowers: 'groupLife',
};

/** Returns the non-empty groups in display order. */
export function groupCourses(courses: readonly Course[]): CourseGroup[] {
  return GROUP_IDS.map((id) => ({
    id,
    courses: courses.filter((course) => GROUP_ID_BY_THEME[course.theme] === id),
  })).filter((group) => group.courses.length > 0);
}
