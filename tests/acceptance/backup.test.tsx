import { screen } from '@testing-library/react-native';
import { testRouter } from 'expo-router/testing-library';
import { strFromU8, unzipSync } from 'fflate';

import { countStoredRows } from '@/lib/backup/backupStatus';

import { createNodeEnvironment } from '../../dev/node/createNodeEnvironment';
import { readLearnerData, seedLearnerData } from '../utils/learnerData';
import { pressButton, pressControl, relaunchApp, renderApp } from '../utils/renderApp';

describe('acceptance 11: a backup restores on a new install', () => {
  let oldInstall, newInstall, archiveBytes;

  beforeEach(async () => {
    oldInstall = createNodeEnvironment();
    await seedLearnerData(oldInstall);
    await renderApp('/settings', oldInstall);
    await pressButton(/^Backup now/);
    await pressButton('Yes, I saved it');
    archiveBytes = oldInstall.shareSheet.sharedFiles[0].bytes;

    newInstall = createNodeEnvironment();
    newInstall.documentPicker.queueDocument(archiveBytes, '我的 备份');
    await relaunchApp(newInstall, '/journal');
    for (const name of ['Settings', 'Restore from backup', 'Restore']) await pressButton(name);
    await screen.findByText('Your backup is restored.');
  });

  test('the counts match the manifest', async () => {
    const { counts } = JSON.parse(strFromU8(unzipSync(archiveBytes)['manifest.json']));
    expect(await countStoredRows(newInstall.services.database)).toEqual(counts);
  });

  test('every row and every media byte matches', async () => {
    expect(await readLearnerData(newInstall)).toEqual(await readLearnerData(oldInstall));
  });

  test('the journal shows the restored entry without a restart', async () => {
    testRouter.back();
    await pressControl('tab', 'Journal');
    expect(await screen.findByText('Light on the stairs')).toBeOnTheScreen();
  });
});
