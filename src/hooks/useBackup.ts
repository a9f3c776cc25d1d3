import { type UseQueryResult } from '@tanstack/react-query';

import { countStoredRows, estimateBackupSize, hasStoredData, isBackupReminderDue } from '@/lib/backup/backupStatus';
import { createBackup, type CreatedBackup } from '@/lib/backup/createBackup';
import type { BackupCounts } from '@/lib/backup/manifest';
import { restoreBackup } from '@/lib/backup/restoreBackup';
import { verifyBackup, type VerifiedBackup } from '@/lib/backup/verifyBackup';
import type { PickedDocument } from '@/services/documentPicker';
import { useServices } from '@/services/ServicesContext';

import { useScreenQuery } from './useScreenQuery';
import { useTask, type Task } from './useTask';

export function useCreateBackup(): Task<void, CreatedBackup> {
  const services = useServices();
  return useTask((_input, control) => createBackup(services, control));
}

export function useVerifyBackup(): Task<PickedDocument, VerifiedBackup> {
  const services = useServices();
  return useTask((pickedDocument, control) => verifyBackup(services, pickedDocument, control));
}

export function useRestoreBackup(): Task<VerifiedBackup, void> {
  const services = useServices();
  return useTask((backup, control) => restoreBackup(services, backup, control));
}

export function useStoredRowCounts(): UseQueryResult<BackupCounts> {
  const { database } = useServices();
  return useScreenQuery(['storedRowCounts'], () => countStoredRows(database));
}

/** True until the database is known to be empty. */
export function useHasStoredData(): boolean {
  const { database } = useServices();
  return useScreenQuery(['hasStoredData'], () => hasStoredData(database)).data ?? true;
}

export function useEstimatedBackupSize(): UseQueryResult<number> {
  const services = useServices();
  return useScreenQuery(['estimatedBackupSize'], () => estimateBackupSize(services));
}

export function useIsBackupReminderDue(): boolean {
  const { database } = useServices();
  return useScreenQuery(['isBackupReminderDue'], () => isBackupReminderDue(database)).data === true;
}
