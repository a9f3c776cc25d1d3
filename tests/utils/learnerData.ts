import { createHash } from 'node:crypto';

import { addLessonPhotos } from '@/lib/progress/lessonPhotos';

import { seedDraft, seedEntry } from '../../dev/seed/journal';
import { seedAnsweredLesson } from '../../dev/seed/lessons';
import { seedWork } from '../../dev/seed/works';

/** Returns the ImageSource of a picked journal entry. */
export function createEntrySource({ id, rendered }) {
  return { kind: 'stored', photo: rendered, journalEntryId: id };
}

/** Puts at least one row in every table of learner data. */
export async function seedLearnerData(environment) {
  const { services } = environment;
  const lesson = await seedWork(environment);
  await seedAnsweredLesson(services, 'general', 1, { stepId: 'reflection', reflection: '写到一半 🌸' });
  const entry = await seedEntry(environment, {
    note: 'Light on the stairs',
    tags: ['window', '光'],
    effect: 'warm',
    favourite: true,
  });
  await seedDraft(environment, { note: 'Unfinished', sampleIndex: 5 });
  await addLessonPhotos(services, lesson, [createEntrySource(entry)]);
}

async function readTables(database) {
  const tables = {};
  const schemaRows = await database.getRows(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT IN ('settings', 'entitlements')",
  );
  for (const { name } of schemaRows)
    tables[name] = (await database.getRows(`SELECT * FROM ${name}`)).map((row) => JSON.stringify(row)).sort();
  return tables;
}

/** Returns the distinct media paths in any column, sorted. It does not use the media_references view. */
export async function listStoredPaths(database) {
  const rowText = Object.values(await readTables(database)).join();
  return [...new Set(rowText.match(/media\/[\w-]+\.jpg/g))].sort();
}

/** Reads every row of learner data and hashes every referenced file, without using the backup code. */
export async function readLearnerData({ services: { database }, fileStore: { files } }) {
  const fileHashes = {};
  for (const path of await listStoredPaths(database))
    fileHashes[path] = files.has(path) ? createHash('sha256').update(files.get(path)).digest('hex') : null;
  return { tables: await readTables(database), fileHashes };
}
