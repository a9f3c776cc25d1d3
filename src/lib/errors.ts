import type { ParseKeys } from 'i18next';

/** An error with its own explanation for the user. `message` is for developers; `messageKey` selects the user's text. */
export class AppError extends Error {
  readonly messageKey: ParseKeys;

  constructor(messageKey: ParseKeys, message: string, options?: ErrorOptions) {
    super(message, options);
    this.messageKey = messageKey;
  }
}

export function getErrorMessageKey(error: unknown): ParseKeys {
  return error instanceof AppError ? error.messageKey : 'common.unexpectedError';
}
