import { createHash } from 'node:crypto';

import { listReferencedPaths } from '@/lib/media/mediaReferences';
import { addLessonPhotos } from '@/lib/progress/lessonPhotos';

import { seedDraft, seedEntry } from '../../dev/seed/journal';
import { seedAnsweredLesson } from '../../dev/seed/lessons';
import { seedWork } from '../../dev/seed/works';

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
  await addLessonPhotos(services, lesson, [{ kind: 'stored', photo: entry.rendered, journalEntryId: entry.id }]);
}

/** Reads every row of learner data and hashes every referenced file, without using the backup code. */
export async function readLearnerData({ services: { database }, fileStore }) {
  const tables = {};
  const tableRows = await database.getRows(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT IN ('settings', 'entitlements')",
  );
  for (const { name } of tableRows)
    tables[name] = (await database.getRows(`SELECT * FROM ${name}`)).map((row) => JSON.stringify(row)).sort();

  const fileHashes = {};
  for (const path of await listReferencedPaths(database)) {
    fileHashes[path] = fileStore.files.has(path)
      ? createHash('sha256').update(fileStore.files.get(path)).digest('hex')
      : null;
  }
  return { tables, fileHashes };
}
