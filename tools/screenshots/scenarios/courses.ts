import type { Scenario } from '../scenario';

export default [
  {
    name: 'courses',
    hasVariants: true,
    async run(app, captureScreen) {
      await captureScreen('first-run');
      await app.page.getByRole('searchbox').fill('light');
      await captureScreen('search');
      await app.page.getByRole('searchbox').fill('zebra');
      await captureScreen('no-results');
      await app.openPath('/course/general');
      await captureScreen('detail-new');
      await app.openPath('/course/typography');
      await captureScreen('detail-locked');
      await app.page.getByRole('button', { name: app.t('courses.day', { day: 14 }) }).scrollIntoViewIfNeeded();
      await captureScreen('detail-scrolled');
    },
  },
  {
    name: 'courses-in-progress',
    hasVariants: true,
    actions: ['startThreeCourses'],
    async run(app, captureScreen) {
      await app.page.locator('img').first().waitFor();
      await captureScreen('home');
      await app.page.getByRole('heading').last().scrollIntoViewIfNeeded();
      await captureScreen('catalogue');
      await app.openPath('/course/general');
      await captureScreen('detail');
      await app.pressButton(app.t('courses.pause'));
      await captureScreen('paused');
    },
  },
  {
    name: 'courses-relocked',
    actions: ['completeFreeDays', 'reachSelfCheck'],
    async run(app, captureScreen) {
      await app.page.locator('img').first().waitFor();
      await captureScreen('home');
      await app.openPath('/course/general');
      await app.page.getByRole('button', { name: app.t('courses.day', { day: 5 }) }).scrollIntoViewIfNeeded();
      await captureScreen('detail');
      await app.openPath('/lesson/general-v1-day-4/record');
      await captureScreen('record');
      await app.page.getByRole('checkbox').last().scrollIntoViewIfNeeded();
      await captureScreen('record-end');
    },
  },
  {
    name: 'courses-finished-legacy',
    path: '/course/general?version=1',
    actions: ['completeGeneralPlan', 'publishVersionTwo'],
    run: (_app, captureScreen) => captureScreen('detail'),
  },
  { name: 'not-found', path: '/nowhere', run: (_app, captureScreen) => captureScreen('screen') },
  { name: 'database-error', faults: ['databaseOpen'], run: (_app, captureScreen) => captureScreen('screen') },
  {
    name: 'crash',
    actions: ['crashApp'],
    async run(app, captureScreen) {
      await captureScreen('screen');
      app.errors = app.errors.filter((message) => !message.includes('action=crashApp'));
    },
  },
  {
    name: 'dev-menu',
    async run(app, captureScreen) {
      // BrowserRoot shows its bar only if navigator.webdriver is false.
      await app.page.addInitScript(() => Object.defineProperty(navigator, 'webdriver', { value: false }));
      await app.page.reload();
      await app.pressButton('Dev menu');
      await captureScreen('open');
      await app.pressButton('General plan: two days done');
      await app.page.getByRole('progressbar', { name: app.t('courses.daysCompleted') }).waitFor();
      await captureScreen('seeded');
    },
  },
] satisfies Scenario[];
