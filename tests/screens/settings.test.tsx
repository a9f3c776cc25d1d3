import { screen } from '@testing-library/react-native';
import { strToU8, zipSync } from 'fflate';

import { createBackupBytes } from '../../dev/node/backupTasks';
import { createNodeEnvironment } from '../../dev/node/createNodeEnvironment';
import { seedEntry, seedLongJournal } from '../../dev/seed/journal';
import { pressButton, pressControl, relaunchApp, renderApp } from '../utils/renderApp';

let environment, entry;

beforeEach(async () => {
  environment = createNodeEnvironment();
  entry = await seedEntry(environment);
  await renderApp('/settings', environment);
});

test('a language applies at once', async () => {
  await pressControl('radio', '简体中文');
  expect(screen.getByRole('button', { name: '从备份恢复' })).toBeOnTheScreen();
});

test('a language persists across a relaunch', async () => {
  await pressControl('radio', '简体中文');
  await relaunchApp(environment);
  expect(screen.getByRole('tab', { name: '课程' })).toBeOnTheScreen();
});

test('a member sees Manage subscription after subscribing from See plans', async () => {
  for (const name of [/^See plans/, 'Subscribe', 'Done']) await pressButton(name);
  expect(await screen.findByRole('button', { name: 'Manage subscription, You’re a member' })).toBeOnTheScreen();
});

test('the credits name the source of the photographs', async () => {
  await pressButton('Image and font credits');
  expect(screen.getAllByText(/Getty/)).toHaveLength(9);
});

test.each([
  ['Yes, I saved it', /Last backup 9 Jan 2027/],
  ['Close', /No backup yet/],
])('answering "%s" after a backup shows %s', async (answer, expectedText) => {
  environment.clock.setTime(new Date(2027, 0, 9, 12).toISOString());
  await pressButton(/^Backup now/);
  await pressButton(answer);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a backup reports a file that was already missing', async () => {
  environment.fileStore.files.delete(entry.original.path);
  await pressButton(/^Backup now/);
  expect(screen.getByRole('alert')).toHaveTextContent(/^1 image file was already missing/);
});

test('cancelling a backup leaves no sheet open', async () => {
  environment.faults.add('backupSlow');
  await pressButton(/^Backup now/);
  await pressButton('Cancel');
  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
});

test('a backup from a newer app version is reported', async () => {
  environment.documentPicker.queueDocument(
    zipSync({ 'manifest.json': strToU8('{"format":"linger-backup","schemaVersion":99}') }),
  );
  await pressButton('Restore from backup');
  expect(screen.getByRole('alert')).toHaveTextContent(/^Backup is from a newer app version/);
});

describe('the confirmation of a restore', () => {
  beforeEach(async () => {
    environment.documentPicker.queueDocument(await createBackupBytes(createNodeEnvironment().services));
    await pressButton('Restore from backup');
  });

  test('shows the counts of the backup beside the current ones', () => {
    expect(screen.getByLabelText('Journal entries: 1 here now, 0 in the backup')).toBeOnTheScreen();
  });

  test('returns after the current data is backed up', async () => {
    await pressButton('Back up what’s here first');
    await pressButton('Yes, I saved it');
    expect(screen.getByRole('button', { name: 'Replace' })).toBeOnTheScreen();
  });
});

test('the journal’s backup reminder can be dismissed', async () => {
  await seedLongJournal(environment, 19);
  await relaunchApp(environment, '/journal');
  await pressButton('Dismiss backup reminder');
  expect(screen.queryByRole('button', { name: 'Back up' })).toBeNull();
});
