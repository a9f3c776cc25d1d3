import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import type { TaskControl } from '@/services/archiver';

export interface Task<Input, Result> {
  isRunning: boolean;
  percent: number;
  result: Result | undefined;
  /** Null after cancelTask, whatever the task then rejects with. */
  error: Error | null;
  startTask(input: Input, options?: { onSuccess(result: Result): void }): void;
  cancelTask(): void;
  /** Clears `result` and `error`. */
  resetTask(): void;
}

/** A mutation with progress that can be cancelled, and that is cancelled on unmount. */
export function useTask<Input, Result>(
  runTask: (input: Input, control: TaskControl) => Promise<Result>,
): Task<Input, Result> {
  const [percent, setPercent] = useState(0);
  const [isCancelled, setIsCancelled] = useState(false);
  const abortController = useRef<AbortController | null>(null);
  const { mutate, reset, data, error, isPending } = useMutation({
    meta: { hasInlineError: true },
    mutationFn(input: Input) {
      abortController.current = new AbortController();
      setPercent(0);
      setIsCancelled(false);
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
    error: isCancelled ? null : error,
    startTask: mutate,
    cancelTask() {
      setIsCancelled(true);
      abortController.current?.abort();
    },
    resetTask: reset,
  };
}
