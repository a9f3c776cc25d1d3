import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { createHash } from 'node:crypto';

import { createBackupBytes, restoreBackupBytes } from '../../../../dev/node/backupTasks';
import { createNodeEnvironment } from '../../../../dev/node/createNodeEnvironment';
import { seedEntry } from '../../../../dev/seed/journal';
import { readLearnerData, seedLearnerData } from '../../../../tests/utils/learnerData';
import { getArchiveLayout } from '../archiveLayout';

let source, target, archiveBytes, files, mediaPath;

beforeAll(async () => {
  source = createNodeEnvironment();
  await seedLearnerData(source);
  archiveBytes = await createBackupBytes(source.services);
});

beforeEach(async () => {
  files = unzipSync(archiveBytes);
  mediaPath = Object.keys(files).find((path) => path.startsWith('media/'));
  target = createNodeEnvironment();
  await seedEntry(target);
});

function editJsonFile(path, editJson) {
  const json = JSON.parse(strFromU8(files[path]));
  editJson(json);
  files[path] = strToU8(JSON.stringify(json));
}

function zipWithManifest(editManifest) {
  editJsonFile('manifest.json', editManifest);
  return zipSync(files);
}

/** Updates the checksum too, so that the edited rows reach validation. */
function zipWithTables(editTables) {
  editJsonFile('database.json', editTables);
  const bytes = files['database.json'];
  return zipWithManifest(
    ({ checksums }) =>
      (checksums['database.json'] = { size: bytes.length, md5: createHash('md5').update(bytes).digest('hex') }),
  );
}

function zipWithout(path) {
  delete files[path];
  return zipSync(files);
}

function renameFiles(getNewPath) {
  return Object.fromEntries(Object.entries(files).map(([path, bytes]) => [getNewPath(path), bytes]));
}

async function expectRefusal(bytes, expectedError) {
  const expectedData = await readLearnerData(target);
  await expect(restoreBackupBytes(target.services, bytes)).rejects.toMatchObject(expectedError);
  expect(await readLearnerData(target)).toEqual(expectedData);
}

test.each([
  ['an empty file', 'notBackup', () => new Uint8Array()],
  ['a photo', 'notBackup', () => files[mediaPath]],
  ['a zip without a manifest', 'notBackup', () => zipWithout('manifest.json')],
  ['a zip with an unrelated manifest', 'notBackup', () => zipSync({ 'manifest.json': strToU8('{"name":"other"}') })],
  [
    'a newer schemaVersion',
    'newerVersion',
    () => zipWithManifest((manifest) => Object.assign(manifest, { schemaVersion: 2, files: null })),
  ],
  ['a truncated zip', 'corrupt', () => archiveBytes.slice(0, archiveBytes.length / 2)],
  ['a manifest with invalid JSON', 'corrupt', () => zipSync({ ...files, 'manifest.json': strToU8('{') })],
  ['a manifest without checksums', 'corrupt', () => zipWithManifest((manifest) => delete manifest.checksums)],
  ['a missing database export', 'corrupt', () => zipWithout('database.json')],
  [
    'an altered database export',
    'corrupt',
    () =>
      zipSync({ ...files, 'database.json': strToU8(strFromU8(files['database.json']).replace('stairs', 'chairs')) }),
  ],
  ['a missing media file', 'missingMedia', () => zipWithout(mediaPath)],
  ['a row path that the manifest omits', 'missingMedia', () => zipWithManifest((manifest) => manifest.files.pop())],
  [
    'a media file with the same size and other bytes',
    'alteredMedia',
    () => zipSync({ ...files, [mediaPath]: files[mediaPath].slice().reverse() }),
  ],
  ['a count that differs', 'countMismatch', () => zipWithManifest(({ counts }) => (counts.works += 1))],
  ['an unknown effect', 'invalidRow', () => zipWithTables((tables) => (tables.journal_entries[0].effect = 'sepia'))],
  [
    'a column with invalid JSON',
    'invalidRow',
    () => zipWithTables((tables) => (tables.lesson_records[0].answers = '{')),
  ],
  ['a repeated id', 'invalidRow', () => zipWithTables((tables) => tables.work_versions.push(tables.work_versions[0]))],
  ['a row without its parent', 'invalidRow', () => zipWithTables((tables) => tables.work_versions.pop())],
  [
    'an archive entry outside its directory',
    'unsafePath',
    () => zipSync({ ...files, '../outside.jpg': files[mediaPath] }),
  ],
  ['an absolute archive entry', 'unsafePath', () => zipSync({ ...files, '/outside.jpg': files[mediaPath] })],
  ['an archive entry with a drive letter', 'unsafePath', () => zipSync({ ...files, 'C:\\a.jpg': files[mediaPath] })],
  [
    'a manifest path outside media/',
    'unsafePath',
    () => zipWithManifest((manifest) => manifest.files.push('database.json')),
  ],
  [
    'a row path outside media/',
    'unsafePath',
    () => zipWithTables((tables) => (tables.work_images[0].path = 'media/../outside.jpg')),
  ],
])('%s is refused as %s', (_description, reason, createArchive) => expectRefusal(createArchive(), { reason }));

test.each(['lowStorage', 'diskFull'])(
  'a restore is refused when %s begins after the archive is copied',
  async (fault) => {
    const { importFile } = target.fileStore;
    jest.spyOn(target.fileStore, 'importFile').mockImplementation(async (...parameters) => {
      await importFile(...parameters);
      target.faults.add(fault);
    });
    await expectRefusal(archiveBytes, { messageKey: 'media.lowStorage' });
  },
);

test('a restore is refused when storage is low', async () => {
  target.faults.add('lowStorage');
  await expectRefusal(archiveBytes, { messageKey: 'media.lowStorage' });
});

test('a refused backup leaves no extracted file behind', async () => {
  const expectedPaths = [...target.fileStore.files.keys(), 'cache/picker/backup.zip'];
  const bytes = zipWithManifest(({ counts }) => (counts.works += 1));
  await expect(restoreBackupBytes(target.services, bytes)).rejects.toMatchObject({ reason: 'countMismatch' });
  expect([...target.fileStore.files.keys()]).toEqual(expectedPaths);
});

test.each([
  ['more than 200,000 files', Array(200_000).fill({ path: 'media/a.jpg', size: 1 })],
  ['a manifest over 64 MB', [{ path: 'manifest.json', size: 64 * 1024 * 1024 + 1 }]],
  ['a database export over 256 MB', [{ path: 'database.json', size: 256 * 1024 * 1024 + 1 }]],
])('a listing with %s is refused before extraction', (_description, entries) => {
  expect(() => getArchiveLayout([...entries, { path: 'manifest.json', size: 1 }])).toThrow('exceeds');
});

test.each([
  [
    'macOS',
    () => ({
      '__MACOSX/我的 备份/._manifest.json': strToU8('x'),
      '我的 备份/media/.DS_Store': strToU8('x'),
      ...renameFiles((path) => `我的 备份/${path}`),
    }),
  ],
  [
    'Windows',
    () => ({
      'Backup (1)\\media\\Thumbs.db': strToU8('x'),
      ...renameFiles((path) => `Backup (1)/${path}`.replaceAll('/', '\\')),
    }),
  ],
])('a backup zipped again on %s is restored', async (_platform, getFiles) => {
  await restoreBackupBytes(target.services, zipSync(getFiles()));
  expect(await readLearnerData(target)).toEqual(await readLearnerData(source));
});
