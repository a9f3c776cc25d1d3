import { useLocales } from 'expo-localization';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { LanguageContext } from '@/hooks/useLanguage';
import { createI18n, resolveDeviceLanguage } from '@/lib/i18n/i18n';
import type { Settings } from '@/lib/settings/settings';

export function LanguageProvider({
  preference = 'system',
  children,
}: PropsWithChildren<{ preference?: Settings['language'] }>): ReactNode {
  const deviceLanguage = resolveDeviceLanguage(useLocales().map((locale) => locale.languageCode));
  const language = preference === 'system' ? deviceLanguage : preference;
  const i18n = useMemo(() => createI18n(language), [language]);
  return (
    <LanguageContext value={language}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </LanguageContext>
  );
}
