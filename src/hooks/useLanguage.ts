import { createContext, use } from 'react';

import type { Language } from '@/lib/catalogue/schemas/primitives';

export const LanguageContext = createContext<Language>('en');

/** Returns the interface language, which indexes a LocalizedText: `lesson.title[language]`. */
export function useLanguage(): Language {
  return use(LanguageContext);
}
