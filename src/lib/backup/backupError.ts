import { AppError } from '../errors';

type BackupErrorReason =
  | 'newerVersion'
  | 'notBackup'
  | 'corrupt'
  | 'missingMedia'
  | 'alteredMedia'
  | 'countMismatch'
  | 'invalidRow'
  | 'unsafePath'
  | 'tooLarge'
  | 'exportFailed'
  | 'cancelled';

export class BackupError extends AppError {
  readonly reason: BackupErrorReason;

  constructor(reason: BackupErrorReason, message: string, options?: ErrorOptions) {
    super(`backup.${reason}Error`, message, options);
    this.reason = reason;
  }
}
