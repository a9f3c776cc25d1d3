import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { countStoredRows, estimateBackupSize, isBackupReminderDue } from '@/lib/backup/backupStatus';
import { createBackup, type CreatedBackup } from '@/lib/backup/createBackup';
import type { BackupCounts } from '@/lib/backup/manifest';
import { restoreBackup } from '@/lib/backup/restoreBackup';
import { verifyBackup, type VerifiedBackup } from '@/lib/backup/verifyBackup';
import type { TaskControl } from '@/services/archiver';
import type { PickedDocument } from '@/services/documentPicker';
import { useServices } from '@/services/ServicesContext';

import { useScreenQuery } from './useScreenQuery';

export interface Task<Input, Result> {
  isRunning: boolean;
  percent: number;
  result: Result | undefined;
  error: Error | null;
  startTask(input: Input, options?: { onSuccess(result: Result): void }): void;
  cancelTask(): void;
  /** Clears `result` and `error`. */
  resetTask(): void;
}

/** A mutation with progress that can be cancelled, and that is cancelled on unmount. */
function useTask<Input, Result>(runTask: (input: Input, control: TaskControl) => Promise<Result>): Task<Input, Result> {
  const [percent, setPercent] = useState(0);
  const abortController = useRef<AbortController | null>(null);
  const { mutate, reset, data, error, isPending } = useMutation({
    meta: { hasInlineError: true },
    mutationFn(input: Input) {
      abortController.current = new AbortController();
      setPercent(0);
      return runTask(input, {
        signal: abortController.current.signal,
        onProgress: (fraction) => setPercent(Math.floor(fraction * 100)),
      });
    },
  });
  useEffect(() => () => abortController.current?.abort(), []);
  return {
    isRunning: isPending,
    percent,
    result: data,
    error,
    startTask: mutate,
    cancelTask: () => abortController.current?.abort(),
    resetTask: reset,
  };
}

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

export function useEstimatedBackupSize(): UseQueryResult<number> {
  const services = useServices();
  return useScreenQuery(['estimatedBackupSize'], () => estimateBackupSize(services));
}

export function useIsBackupReminderDue(): boolean {
  const { database } = useServices();
  return useScreenQuery(['isBackupReminderDue'], () => isBackupReminderDue(database)).data === true;
}
