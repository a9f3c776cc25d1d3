import { catalogue } from '../../../dev/node/contentLoader';
import type { AppPage } from '../../browser/appPage';
import type { Scenario } from '../scenario';

async function takePhoto({ page, t, pressButton }: AppPage): Promise<void> {
  await pressButton(t('camera.shutter'));
  await page.getByRole('button', { name: t('camera.retake') }).waitFor({ timeout: 120_000 });
}

export default [
  {
    name: 'camera-capture',
    path: '/camera',
    hasVariants: true,
    async run(app, captureScreen) {
      const { t } = app;
      await captureScreen('not-asked');
      await app.pressButton(t('camera.allowCamera'));
      await app.pressControl('radio', t('camera.warm'));
      await captureScreen('live');
      await takePhoto(app);
      await app.pressControl('radio', t('camera.contrast'));
      await captureScreen('review');
      await app.pressButton(t('camera.saveToJournal'));
      await captureScreen('editor');
    },
  },
  {
    name: 'camera-states',
    path: '/camera',
    faults: ['cameraDenied', 'cameraUnavailable', 'captureFailed', 'lowStorage'],
    async run(app, captureScreen) {
      const { t } = app;
      await captureScreen('denied');
      await app.pressButton(t('media.openSettings'));
      await captureScreen('no-camera');
      await app.setFault('cameraUnavailable', false);
      await app.pressButton(t('common.retry'));
      await app.pressControl('radio', t('camera.landscape'));
      await app.pressControl('radio', t('camera.mono'));
      await app.pressButton(t('camera.shutter'));
      await captureScreen('capture-failed');
      await app.setFault('captureFailed', false);
      await app.pressControl('radio', t('camera.square'));
      await app.pressButton(t('camera.shutter'));
      await captureScreen('low-storage');
      await app.setFault('lowStorage', false);
      await app.openPath(`/case/${catalogue.listCases()[0].id}`);
      await app.openPath(`/capture?caseId=${catalogue.listCases()[0].id}`);
      await captureScreen('from-case');
      await takePhoto(app);
      await app.pressButton(t('camera.saveToJournal'));
      await app.setFault('diskFull', true);
      await app.pressButton(t('journal.save'));
      await captureScreen('save-failed');
      await app.setFault('diskFull', false);
      await app.pressButton(t('journal.save'));
      await app.page.getByText(t('journal.today'), { exact: true }).scrollIntoViewIfNeeded();
      await captureScreen('case-stamps');
      await app.pressButton(new RegExp(`${t('journal.today')}$`));
      await captureScreen('case-entry');
    },
  },
  {
    name: 'camera-from-picker',
    path: '/work/general-v1-day-3',
    async run(app, captureScreen) {
      const { t } = app;
      await app.pressButton(t('media.addPhotos'));
      await app.pressButton(new RegExp(`^${t('media.stampCamera')}`));
      await app.setFault('unreadableImage', true);
      await app.pressButton(t('camera.import'));
      await app.page.getByText(t('media.unreadableImage')).waitFor();
      await captureScreen('unreadable-import');
      await app.setFault('unreadableImage', false);
      await app.pressButton(t('common.dismiss'));
      await app.pressButton(t('camera.allowCamera'));
      await captureScreen('live');
      await takePhoto(app);
      await captureScreen('review');
      await app.pressButton(t('camera.saveToJournal'));
      await app.pressButton(t('journal.save'));
      await app.page.getByRole('button', { name: t('works.image', { number: 1, total: 1 }) }).waitFor();
      await captureScreen('added');
    },
  },
  {
    name: 'camera-draft',
    path: '/camera',
    actions: ['leaveJournalDraft'],
    async run(app, captureScreen) {
      await app.pressButton(app.t('camera.allowCamera'));
      await captureScreen('camera');
      await app.pressControl('tab', app.t('common.journalTab'));
      await captureScreen('journal');
      await app.pressControl('tab', app.t('common.cameraTab'));
      await takePhoto(app);
      await app.pressButton(app.t('camera.saveToJournal'));
      await app.pressButton(app.t('common.close'));
      await app.pressButton(app.t('camera.retake'));
      await captureScreen('confirm-retake');
    },
  },
] satisfies Scenario[];
