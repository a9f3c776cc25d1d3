import type { z } from 'zod';

import { getLessonId, parseLessonId } from './lessonId';
import { spriteSchema, type Sprite } from './schemas/compositionEditorPage';
import { COURSE_THEMES, courseFileSchema, type Course } from './schemas/course';
import { caseFileSchema, type DesignCase } from './schemas/designCase';
import { imageRecordSchema, type ImageRecord } from './schemas/image';
import { lessonFileSchema, type Lesson } from './schemas/lesson';
import type { Language } from './schemas/primitives';

/** The shape of `require.context` over content/. Paths start with "./". */
export interface ContentLoader {
  (path: string): unknown;
  keys(): string[];
}

/** Read access to the bundled content. `find` methods return null for an unknown id; `get` methods throw. */
export interface Catalogue {
  /** Returns the newest version of each course, in catalogue order. */
  listCourses(): Course[];
  /** Returns the newest version if `version` is omitted. */
  findCourse(courseId: string, version?: number): Course | null;
  getCourseOfLesson(lesson: Lesson): Course;
  getLesson(course: Course, day: number): Lesson;
  listLessons(course: Course): Lesson[];
  findLesson(lessonId: string): Lesson | null;
  listCases(): DesignCase[];
  findCase(caseId: string): DesignCase | null;
  listImageIds(): string[];
  getImage(imageId: string): ImageRecord;
  /** Returns the bundler's asset reference. */
  getImageSource(imageId: string, language: Language): number;
  getSprite(spriteId: string): Sprite;
}

function loadCourseVersions(loadContent: ContentLoader): Course[] {
  const courseFiles = loadContent
    .keys()
    .filter((path) => path.endsWith('/course.json'))
    .map((path) => courseFileSchema.parse(loadContent(path)));
  return courseFiles
    .map((file) => ({
      ...file,
      id: file.slug,
      legacy: courseFiles.some((other) => other.slug === file.slug && other.version > file.version),
    }))
    .sort((a, b) => COURSE_THEMES.indexOf(a.theme) - COURSE_THEMES.indexOf(b.theme));
}

/** Only the course files load here. Every other file is parsed on first use and then keeps its identity. */
export function createCatalogue(loadContent: ContentLoader): Catalogue {
  const courseVersions = loadCourseVersions(loadContent);
  const parsedFiles = new Map<string, object>();

  function loadFile<File extends object, Extra extends object>(
    path: string,
    schema: z.ZodType<File>,
    extraFields: Extra,
  ): File & Extra {
    if (!parsedFiles.has(path)) parsedFiles.set(path, { ...schema.parse(loadContent(path)), ...extraFields });
    return parsedFiles.get(path) as File & Extra;
  }

  function listIds(directory: string): string[] {
    const pathPattern = new RegExp(`^\\./${directory}/(.+)\\.json$`);
    return loadContent
      .keys()
      .flatMap((path) => pathPattern.exec(path)?.[1] ?? [])
      .sort();
  }

  function findCourse(courseId: string, version?: number): Course | null {
    const versions = courseVersions.filter((course) => course.id === courseId);
    return versions.find((course) => (version === undefined ? !course.legacy : course.version === version)) ?? null;
  }

  function getLesson(course: Course, day: number): Lesson {
    const path = `./courses/${course.slug}/v${course.version}/day-${String(day).padStart(2, '0')}.json`;
    return loadFile(path, lessonFileSchema, {
      id: getLessonId(course, day),
      courseId: course.id,
      courseVersion: course.version,
      day,
    });
  }

  function getCase(caseId: string): DesignCase {
    return loadFile(`./cases/${caseId}.json`, caseFileSchema, { id: caseId });
  }

  function getImage(imageId: string): ImageRecord {
    return loadFile(`./images/${imageId}.json`, imageRecordSchema, {});
  }

  return {
    findCourse,
    getLesson,
    getImage,
    listCourses: () => courseVersions.filter((course) => !course.legacy),
    listLessons: (course) => Array.from({ length: course.dayCount }, (_, index) => getLesson(course, index + 1)),
    listCases: () => listIds('cases').map(getCase),
    findCase: (caseId) => (listIds('cases').includes(caseId) ? getCase(caseId) : null),
    listImageIds: () => listIds('images'),
    getSprite: (spriteId) => loadFile(`./sprites/${spriteId}.json`, spriteSchema, {}),

    getCourseOfLesson(lesson) {
      const course = findCourse(lesson.courseId, lesson.courseVersion);
      if (!course) throw new Error(`No course for lessonId=${lesson.id}`);
      return course;
    },

    findLesson(lessonId) {
      const key = parseLessonId(lessonId);
      const course = key && findCourse(key.courseId, key.courseVersion);
      return course && key.day <= course.dayCount ? getLesson(course, key.day) : null;
    },

    getImageSource(imageId, language) {
      const fileName = getImage(imageId).isLocalized ? `${imageId}_${language}` : imageId;
      return loadContent(`./images/${fileName}.webp`) as number;
    },
  };
}
