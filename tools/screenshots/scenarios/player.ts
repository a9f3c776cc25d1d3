import { catalogue } from '../../../dev/node/contentLoader';
import { getVersionOneLesson } from '../../../dev/seed/lessons';
import { playLesson } from '../../browser/playLesson';
import type { Scenario } from '../scenario';

export default [
  {
    name: 'player',
    hasVariants: true,
    path: '/lesson/general-v1-day-3',
    actions: ['completeTwoDays'],
    async run(app, captureScreen) {
      const lesson = getVersionOneLesson({ catalogue }, 'general', 3);
      await playLesson(app, lesson, { onStep: (step) => captureScreen(step.id) });
      await captureScreen('complete');
      await app.pressButton(lesson.terms[0].name[app.language]);
      await captureScreen('term');
      await app.pressButton(app.t('common.close'));
      await app.openPath(`/lesson/${lesson.id}/record`);
      await captureScreen('record');
      await app.pressButton(/^A · /);
      await captureScreen('pair-viewer');
    },
  },
  {
    name: 'player-first-day',
    path: '/lesson/general-v1-day-1',
    async run(app, captureScreen) {
      const lesson = getVersionOneLesson({ catalogue }, 'general', 1);
      await app.pressButton(catalogue.getImage(lesson.coverImageId).description[app.language]);
      await captureScreen('image-viewer');
      await app.pressButton(app.t('common.close'));
      await playLesson(app, lesson, { endIndex: lesson.pages.length });
      await captureScreen('unanswered');
      await playLesson(app, lesson, { startIndex: lesson.pages.length, endIndex: -1 });
      await captureScreen('photo-exercise');
    },
  },
  {
    name: 'player-self-check',
    path: '/lesson/general-v1-day-4',
    actions: ['becomeMember', 'reachSelfCheck'],
    async run(app, captureScreen) {
      await app.page.getByRole('checkbox').first().click();
      await captureScreen('one-checked');
      await app.pressButton(app.t('lesson.finish'));
      await captureScreen('completed-out-of-order');
    },
  },
  {
    name: 'player-errors',
    path: '/lesson/general-v1-day-1',
    actions: ['reachReflection'],
    async run(app, captureScreen) {
      const field = app.page.getByLabel(app.t('lesson.reflectionLabel'));
      await field.fill('The light moved while I was looking. '.repeat(56));
      await captureScreen('too-long');
      await app.setFault('databaseWrite', true);
      await field.fill('The light moved while I was looking.');
      await captureScreen('save-failed');
      await app.pressButton(app.t('lesson.leave'));
      await captureScreen('leave-unsaved');
    },
  },
  {
    name: 'player-load-failed',
    async run(app, captureScreen) {
      await app.setFault('databaseRead', true);
      await app.pressButton(app.t('courses.start'));
      await captureScreen('screen');
    },
  },
] satisfies Scenario[];
