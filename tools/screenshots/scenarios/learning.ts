import type { Scenario } from '../scenario';

const captureSections: Scenario['run'] = async (app, captureScreen) => {
  for (const sectionName of ['preferences', 'glossary', 'records', 'works'] as const) {
    await app.pressControl('radio', app.t(`learning.${sectionName}`));
    await captureScreen(sectionName);
  }
};

export default [
  { name: 'learning-empty', path: '/learning', run: captureSections },
  {
    name: 'learning-first-choices',
    path: '/learning',
    actions: ['completeFreeDays'],
    run: (_app, captureScreen) => captureScreen('preferences'),
  },
  {
    name: 'learning',
    hasVariants: true,
    path: '/learning',
    actions: ['completeEveryCourse', 'createWork', 'fillJournal'],
    async run(app, captureScreen) {
      await captureSections(app, captureScreen);
      await app.openPath('/term/hard-light');
      await captureScreen('term');
      await app.openPath('/preference/light');
      await captureScreen('share-card');
      await app.openPath('/course/general/summary');
      await captureScreen('course-summary');
    },
  },
] satisfies Scenario[];
