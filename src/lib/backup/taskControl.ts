import type { TaskControl } from '@/services/archiver';

import { BackupError } from './backupError';

export function throwIfCancelled({ signal }: Pick<TaskControl, 'signal'>): void {
  if (signal.aborted) throw new BackupError('cancelled', 'The task was cancelled');
}

/** Returns a control whose progress from 0 to 1 covers startFraction to endFraction of the whole task. */
export function createPhaseControl(
  { signal, onProgress }: TaskControl,
  startFraction: number,
  endFraction: number,
): TaskControl {
  return { signal, onProgress: (fraction) => onProgress(startFraction + fraction * (endFraction - startFraction)) };
}

/** Processes `items` in order, reporting progress and stopping if the task is cancelled. */
export async function processItems<Item>(
  items: readonly Item[],
  control: TaskControl,
  processItem: (item: Item) => Promise<void>,
): Promise<void> {
  for (const [index, item] of items.entries()) {
    throwIfCancelled(control);
    await processItem(item);
    control.onProgress((index + 1) / items.length);
  }
}
