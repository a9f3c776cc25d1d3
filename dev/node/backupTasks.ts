import { createBackup } from '@/lib/backup/createBackup';
import { restoreBackup } from '@/lib/backup/restoreBackup';
import { verifyBackup } from '@/lib/backup/verifyBackup';
import type { TaskControl } from '@/services/archiver';
import type { Services } from '@/services/services';

const PICKED_PATH = 'cache/picker/backup.zip';

function createTaskControl(): TaskControl {
  return { signal: new AbortController().signal, onProgress: () => undefined };
}

/** Returns the bytes of a backup, as the share sheet would receive them. */
export async function createBackupBytes(services: Services, control = createTaskControl()): Promise<Uint8Array> {
  const { archivePath } = await createBackup(services, control);
  return services.fileStore.readBytes(archivePath);
}

/** Verifies and restores archiveBytes, as if they were picked and confirmed. */
export async function restoreBackupBytes(
  services: Services,
  archiveBytes: Uint8Array,
  control = createTaskControl(),
): Promise<void> {
  await services.fileStore.writeBytes(PICKED_PATH, archiveBytes);
  const backup = await verifyBackup(
    services,
    { uri: services.fileStore.getUri(PICKED_PATH), size: archiveBytes.length },
    control,
  );
  await restoreBackup(services, backup, control);
}
