import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createDatabase } from '@/lib/database/database';
import { listDrafts } from '@/lib/journal/draftRepository';
import { listEntries } from '@/lib/journal/entryRepository';
import { listLessonPhotos } from '@/lib/progress/lessonPhotos';
import { findLessonRecord } from '@/lib/progress/lessonRecordRepository';
import { listWorkVersions } from '@/lib/works/workRepository';

import { restoreBackupBytes } from '../../dev/node/backupTasks';
import { createNodeEnvironment } from '../../dev/node/createNodeEnvironment';
import { openSqlJsConnection } from '../../dev/node/sqlJsConnection';

// The fixtures were written by version 1 of each format. Every later release must open them, so never regenerate them.
function readFixture(fileName) {
  return readFileSync(path.join(__dirname, 'fixtures', fileName));
}

async function openDatabaseFixture(fileName) {
  return createDatabase(() => openSqlJsConnection(readFixture(fileName)));
}

async function restoreBackupFixture(fileName) {
  const { services } = createNodeEnvironment();
  await restoreBackupBytes(services, readFixture(fileName));
  return services.database;
}

describe.each([
  ['database-v1.sqlite', openDatabaseFixture],
  ['backup-v1.zip', restoreBackupFixture],
])('%s', (fileName, openFixture) => {
  let database;

  beforeAll(async () => {
    database = await openFixture(fileName);
  });

  test('has its journal entry, found by search', async () => {
    expect(await listEntries(database, { query: '光' })).toMatchObject([
      { note: 'Light on the stairs', tags: ['window', '光'], effect: 'warm', favourite: true },
    ]);
  });

  test('has its journal draft', async () => {
    expect(await listDrafts(database)).toMatchObject([{ note: 'Unfinished' }]);
  });

  test('has its half-done lesson', async () => {
    expect(await findLessonRecord(database, 'general-v1-day-1')).toMatchObject({
      stepId: 'reflection',
      reflection: '写到一半 🌸',
    });
  });

  test('has its lesson photo', async () => {
    expect(await listLessonPhotos(database, 'general-v1-day-3')).toHaveLength(1);
  });

  test('has both versions of its work', async () => {
    const versions = await listWorkVersions(database, 'general-v1-day-3');
    expect(versions.map(({ images }) => images.length)).toEqual([4, 2]);
  });
});
