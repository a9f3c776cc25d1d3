import type { FileStore } from '@/services/fileStore';

import { AppError } from '../errors';

/** Room for one photo with its renders, and for the database's write-ahead log. */
const RESERVED_BYTES = 30 * 1024 * 1024;
/** iOS reports only a localised description, so the pattern covers both app languages. */
const DISK_FULL_MESSAGE = /ENOSPC|no space left|enough space|out of space|disk is full|空间不足|足够的?空间/i;

export class LowStorageError extends AppError {
  constructor(message: string, options?: ErrorOptions) {
    super('media.lowStorage', message, options);
  }
}

/** Throws LowStorageError unless requiredBytes fit in addition to RESERVED_BYTES. */
export function ensureFreeSpace(fileStore: FileStore, requiredBytes = 0): void {
  const availableBytes = fileStore.getAvailableBytes();
  if (availableBytes < requiredBytes + RESERVED_BYTES) {
    throw new LowStorageError(`availableBytes=${availableBytes} is too low for requiredBytes=${requiredBytes}`);
  }
}

/** Returns a LowStorageError if `error` reports a full disk, and otherwise `error` itself. */
export function mapStorageError(error: unknown): unknown {
  return DISK_FULL_MESSAGE.test(String(error))
    ? new LowStorageError('A write ran out of storage', { cause: error })
    : error;
}
