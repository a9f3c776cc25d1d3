import type { Services } from '@/services/services';
import type { SqlExecutor } from '@/services/sqlConnection';

import { MEDIA_DIRECTORY } from './storedPhoto';

type ReferenceServices = Pick<Services, 'database' | 'fileStore'>;

export async function listReferencedPaths(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.getRows<{ path: string }>('SELECT DISTINCT path FROM media_references');
  return rows.map(({ path }) => path);
}

/** Deletes each of `paths` that no row references, using only index lookups. The caller holds the media mutex. */
export async function deleteUnreferencedFiles(
  { database, fileStore }: ReferenceServices,
  paths: Iterable<string>,
): Promise<void> {
  for (const path of paths) {
    const references = await database.getRows('SELECT 1 FROM media_references WHERE path = ? LIMIT 1', [path]);
    if (references.length === 0) await fileStore.deleteFile(path);
  }
}

/** Scans the whole media directory and deletes every file that no row references. The caller holds the media mutex. */
export async function deleteOrphanedFiles({ database, fileStore }: ReferenceServices): Promise<void> {
  const referencedPaths = new Set(await listReferencedPaths(database));
  for (const path of await fileStore.listFiles(MEDIA_DIRECTORY)) {
    if (!referencedPaths.has(path)) await fileStore.deleteFile(path);
  }
}
