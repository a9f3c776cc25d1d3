import type { Scenario } from '../scenario';

export default [
  {
    name: 'journal-entries',
    path: '/journal',
    actions: ['fillJournal'],
    hasVariants: true,
    async run(app, captureScreen) {
      await captureScreen('grid');
      await app.pressButton(/^The light/);
      await captureScreen('entry');
      await app.pressButton(app.t('journal.changeEffect'));
      await app.pressControl('radio', app.t('camera.warm'));
      await captureScreen('change-effect');
      await app.pressButton(app.t('journal.share'));
      await captureScreen('share');
    },
  },
  {
    name: 'journal-empty',
    path: '/journal',
    run: (_app, captureScreen) => captureScreen('empty'),
  },
  {
    name: 'journal-states',
    path: '/journal',
    actions: ['fillJournal'],
    async run(app, captureScreen) {
      const { page, t } = app;
      await page.getByRole('searchbox').fill('harbour');
      await captureScreen('no-results');
      await app.pressButton(t('common.clearSearch'));
      await app.pressButton(/^The light/);
      await app.pressButton(t('journal.filterByTag', { tag: 'window' }));
      await captureScreen('tag-filter');
      await app.pressButton(/^The light/);
      await app.pressButton(t('journal.stamp'));
      await captureScreen('zoom');
      await app.pressButton(t('common.close'));
      await app.pressButton(t('journal.delete'));
      await captureScreen('delete');
      await app.pressButton(t('common.cancel'));
      await app.pressButton(t('journal.edit'));
      await app.pressButton(t('journal.reframe'));
      await captureScreen('reframe');
      await app.pressButton(t('common.done'));
      await page
        .getByRole('textbox', { name: t('journal.note') })
        .fill('The shadow is longer than the branch. '.repeat(27));
      await page.getByRole('textbox', { name: t('journal.addTags') }).fill('late afternoon in the kitchen, ');
      await page.getByRole('button', { name: t('journal.addTag', { tag: 'white space' }) }).scrollIntoViewIfNeeded();
      await captureScreen('over-limit');
    },
  },
  {
    name: 'journal-failures',
    path: '/journal',
    actions: ['leaveJournalDraft'],
    async run(app, captureScreen) {
      const { page, t } = app;
      await app.pressButton(new RegExp(t('journal.continueDraft')));
      await app.setFault('databaseWrite', true);
      await page.getByRole('textbox', { name: t('journal.note') }).fill('The shadow is longer than the branch.');
      await captureScreen('autosave');
      await app.pressButton(t('common.close'));
      await captureScreen('leave-unsaved');
      await app.pressButton(t('common.cancel'));
      await app.setFault('databaseWrite', false);
      await app.pressButton(t('journal.save'));
      await app.pressControl('radio', t('journal.favourites'));
      await captureScreen('no-favourites');
      await app.pressControl('radio', t('common.all'));
      await app.setFault('databaseRead', true);
      await app.pressButton(/^The shadow/);
      await captureScreen('load');
    },
  },
  {
    name: 'journal-lesson-photos',
    path: '/lesson/general-v1-day-1/record',
    actions: ['completeTwoDays', 'fillJournal'],
    faults: ['cameraDenied'],
    async run(app, captureScreen) {
      const { t } = app;
      await app.pressButton(t('media.addPhotos'));
      await captureScreen('sources');
      await app.pressButton(t('media.takePhoto'));
      await captureScreen('camera-denied');
      await app.pressButton(t('media.openSettings'));
      await app.pressButton(t('media.fromLessons'));
      await captureScreen('empty-chooser');
      await app.pressButton(t('common.close'));
      await app.pressButton(t('media.addPhotos'));
      await app.pressButton(t('media.fromJournal'));
      for (const name of [/^One colour/, /^The light/]) await app.pressControl('checkbox', name);
      await captureScreen('chooser');
      await app.pressButton(t('media.addSelected', { count: 2 }));
      await captureScreen('photos');
      await app.pressButton(t('media.photoNumber', { number: 2 }));
      await captureScreen('viewer');
    },
  },
] satisfies Scenario[];
