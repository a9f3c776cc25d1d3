import type { AppPage } from '../../browser/appPage';
import type { Scenario } from '../scenario';

async function pickBackupFile(app: AppPage, filePath: string): Promise<void> {
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.pressButton(app.t('backup.restore')),
  ]);
  await fileChooser.setFiles(filePath);
  await app.page
    .getByRole('button', { name: app.t('common.done') })
    .or(app.page.getByText(app.t('backup.backupColumn'), { exact: true }))
    .waitFor();
}

export default [
  {
    name: 'settings',
    hasVariants: true,
    path: '/settings',
    actions: ['createWork'],
    async run(app, captureScreen) {
      await captureScreen('list');
      const [download] = await Promise.all([
        app.page.waitForEvent('download'),
        app.pressButton(new RegExp(app.t('backup.backUpNow'))),
      ]);
      await app.page.getByText(app.t('backup.confirmSavedTitle')).waitFor();
      await captureScreen('confirm-saved');
      await app.pressButton(app.t('backup.saved'));
      await pickBackupFile(app, __filename);
      await captureScreen('not-a-backup');
      await app.pressButton(app.t('common.done'));
      await pickBackupFile(app, await download.path());
      await captureScreen('confirm-restore');
      await app.pressButton(app.t('backup.replace'));
      await app.page.getByText(app.t('backup.restored')).waitFor();
      await captureScreen('restored');
      await app.pressButton(app.t('settings.credits'));
      await captureScreen('credits');
    },
  },
  {
    name: 'settings-new-device',
    path: '/settings',
    actions: ['becomeMember'],
    async run(app, captureScreen) {
      await captureScreen('member');
      await pickBackupFile(app, require.resolve('../../../tests/release/fixtures/backup-v1.zip'));
      await captureScreen('confirm-restore');
      await app.pressButton(app.t('common.close'));
      await app.pressButton(app.t('settings.privacy'));
      await captureScreen('privacy');
    },
  },
  {
    name: 'backup',
    path: '/journal',
    actions: ['fillLongJournal'],
    faults: ['backupSlow'],
    async run(app, captureScreen) {
      await captureScreen('reminder');
      await app.pressButton(app.t('backup.reminderAction'));
      await app.pressButton(new RegExp(app.t('backup.backUpNow')));
      await app.setFault('diskFull', true);
      await captureScreen('progress');
      await app.page.getByText(app.t('backup.notCreated')).waitFor();
      await captureScreen('disk-full');
    },
  },
] satisfies Scenario[];
