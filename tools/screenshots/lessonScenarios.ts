import { catalogue } from '../../dev/node/contentLoader';
import { playLesson } from '../browser/playLesson';
import type { Scenario } from './scenario';

/** Returns one scenario per lesson, such as "lesson-colour-06", for reviewing content in the app. */
export function listLessonScenarios(): Scenario[] {
  return catalogue.listCourses().flatMap((course) =>
    Array.from({ length: course.dayCount }, (_, index): Scenario => {
      const lesson = catalogue.getLesson(course, index + 1);
      return {
        name: `lesson-${course.id}-${String(lesson.day).padStart(2, '0')}`,
        path: `/lesson/${lesson.id}`,
        actions: ['becomeMember'],
        async run(app, captureScreen) {
          await playLesson(app, lesson, { onStep: (step) => captureScreen(step.id) });
          await captureScreen('complete');
        },
      };
    }),
  );
}
