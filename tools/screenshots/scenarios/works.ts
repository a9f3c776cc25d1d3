import type { Scenario } from '../scenario';

const WORK_PATH = '/work/general-v1-day-3';

export default [
  {
    name: 'work',
    hasVariants: true,
    path: WORK_PATH,
    actions: ['createWork'],
    async run(app, captureScreen) {
      await captureScreen('editor');
      await app.pressButton(app.t('works.export'));
      await captureScreen('export');
      await app.setFault('photoLibraryDenied', true);
      await app.pressButton(new RegExp(`^${app.t('works.imageSet')}`));
      await captureScreen('library-denied');
      await app.pressButton(app.t('common.close'));
      await app.pressButton(app.t('works.image', { number: 1, total: 4 }));
      await captureScreen('viewer');
      await app.pressButton(app.t('works.removeImage'));
      await app.pressButton(app.t('works.history'));
      await captureScreen('history');
      await app.pressButton(new RegExp(`^${app.t('works.version', { number: 1 })}`));
      await captureScreen('version');
    },
  },
  {
    name: 'work-remove-image',
    path: WORK_PATH,
    async run(app, captureScreen) {
      await app.pressButton(app.t('media.addPhotos'));
      await app.pressButton(app.t('media.fromLibrary'));
      await app.pressButton(app.t('works.image', { number: 1, total: 3 }));
      await app.pressButton(app.t('works.removeImage'));
      await captureScreen('confirmation');
    },
  },
  {
    name: 'work-new',
    path: WORK_PATH,
    async run(app, captureScreen) {
      await captureScreen('empty');
      await app.pressButton(app.t('works.saveVersion'));
      await captureScreen('no-images');
      await app.pressButton(app.t('works.history'));
      await captureScreen('no-history');
      await app.pressButton(app.t('common.back'));
      for (const [index, total] of [3, 6, 9].entries()) {
        await app.pressButton(app.t('media.addPhotos'));
        await app.pressButton(app.t('media.fromLibrary'));
        await app.page.getByRole('button', { name: app.t('works.image', { number: total, total }) }).waitFor();
        await app.pressButton(app.t('works.saveVersion'));
        await app.page.getByText(app.t('works.versionSaved', { number: index + 1 })).waitFor();
      }
      await captureScreen('nine-images');
      await app.pressButton(app.t('works.history'));
      await captureScreen('history');
    },
  },
  {
    name: 'work-warnings',
    path: WORK_PATH,
    actions: ['fillWorkHistory'],
    async run(app, captureScreen) {
      await app.page
        .getByLabel(app.t('works.titleLabel'))
        .fill('Everything the light did in my kitchen on one long day in January');
      await captureScreen('long-title');
      await app.page.getByLabel(app.t('works.titleLabel')).fill('One day of light');
      await app.page.getByLabel(app.t('works.captionLabel')).fill('A second thought.');
      await app.pressButton(app.t('works.export'));
      await captureScreen('save-first');
      await app.pressButton(app.t('works.saveAndExport'));
      await captureScreen('prune');
      await app.pressButton(app.t('common.cancel'));
      await app.openPath(`${WORK_PATH}/version/1`);
      await app.pressButton(app.t('works.restore'));
      await captureScreen('replace');
    },
  },
] satisfies Scenario[];
