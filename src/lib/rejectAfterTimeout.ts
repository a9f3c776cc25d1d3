/** Settles as `promise` does, or rejects with timeoutError after timeoutMs. The underlying operation is not cancelled. */
export function rejectAfterTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
  timeoutError: Error,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(timeoutError), timeoutMs);
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
