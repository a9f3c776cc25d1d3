import type { Scenario } from '../scenario';

const REFLECTION = {
  en: 'The kitchen lamp makes even the washing-up look friendly.',
  zh: '厨房的灯一开，连没洗的碗都显得亲切。',
};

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
    actions: ['reachReflection'],
    async run(app, captureScreen) {
      await captureScreen('day-1');
      await app.runAction('completeFreeDays');
      await app.page.reload();
      await app.page.getByRole('radiogroup').waitFor();
      await captureScreen('day-3');
      await app.pressControl('radio', app.t('learning.glossary'));
      await app.page.getByRole('searchbox').fill('zebra');
      await captureScreen('no-words');
    },
  },
  {
    name: 'learning',
    hasVariants: true,
    path: '/lesson/general-v1-day-4/record',
    actions: ['completeEveryCourse', 'createWork', 'fillJournal'],
    async run(app, captureScreen) {
      await app.page.getByLabel(app.t('lesson.reflectionLabel')).fill(REFLECTION[app.language]);
      await app.openPath('/learning');
      await captureSections(app, captureScreen);
      await app.openPath('/term/hard-light');
      await captureScreen('term');
      await app.openPath('/preference/temperature');
      await captureScreen('share-card');
      await app.openPath('/course/general/summary');
      await captureScreen('course-summary');
      await app.page.getByText(app.t('lesson.wordsLearned')).scrollIntoViewIfNeeded();
      await captureScreen('course-summary-words');
    },
  },
] satisfies Scenario[];
