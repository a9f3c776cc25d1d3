import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';

export interface Autosave<Value> {
  /** The edited value, including changes that are not stored yet. */
  value: Value;
  /** The error of the last save, or null if it succeeded. */
  error: Error | null;
  /** Applies `changes` at once and saves them in the background. */
  updateValue(changes: Partial<Value>): void;
  /** Saves all unsaved changes, and resolves to whether that succeeded. */
  flushChanges(): Promise<boolean>;
}

/** Holds an editor's value and saves each change. Changes that fail to save are included in the next attempt. */
export function useAutosave<Value extends object>(
  initialValue: Value,
  saveChanges: (changes: Partial<Value>) => Promise<unknown>,
): Autosave<Value> {
  const [value, setValue] = useState(initialValue);
  const [error, setError] = useState<Error | null>(null);
  const unsavedChanges = useRef<Partial<Value> | null>(null);

  const { mutateAsync } = useMutation({
    mutationFn: (changes: Partial<Value>) => saveChanges(changes),
    meta: { hasInlineError: true },
    onError: (saveError) => setError(saveError),
    onSuccess(_result, savedChanges) {
      if (unsavedChanges.current === savedChanges) unsavedChanges.current = null;
      setError(null);
    },
  });

  async function flushChanges(): Promise<boolean> {
    if (!unsavedChanges.current) return true;
    const [result] = await Promise.allSettled([mutateAsync(unsavedChanges.current)]);
    return result.status === 'fulfilled';
  }

  function updateValue(changes: Partial<Value>): void {
    setValue((currentValue) => ({ ...currentValue, ...changes }));
    unsavedChanges.current = { ...unsavedChanges.current, ...changes };
    void flushChanges();
  }

  return { value, error, updateValue, flushChanges };
}
