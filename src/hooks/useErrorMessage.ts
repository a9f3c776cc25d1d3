import { useTranslation } from 'react-i18next';

import { getErrorMessageKey } from '@/lib/errors';

/** Returns the function that turns any error into the user's words. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => t(getErrorMessageKey(error));
}
