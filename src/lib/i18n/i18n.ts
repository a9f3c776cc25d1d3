import { createInstance, type i18n } from 'i18next';

import type { Language, LocalizedText } from '../catalogue/schemas/primitives';
import { messages } from './messages';

type Messages = typeof messages;
type EnglishText<Message> = Message extends LocalizedText ? Message['en'] : never;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {
      translation: {
        [Feature in keyof Messages]: { [Key in keyof Messages[Feature]]: EnglishText<Messages[Feature][Key]> };
      };
    };
  }
}

/** Returns the texts of `language`, keyed by "<feature>.<key>". */
function getTranslations(language: Language): Record<string, string> {
  return Object.fromEntries(
    Object.entries<Record<string, LocalizedText>>(messages).flatMap(([feature, featureMessages]) =>
      Object.entries(featureMessages).map(([key, text]) => [`${feature}.${key}`, text[language]]),
    ),
  );
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation: getTranslations(language) } },
    keySeparator: false,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}

/** Returns the first supported language of the device's preference list, or English. */
export function resolveDeviceLanguage(languageCodes: readonly (string | null)[]): Language {
  return languageCodes.find((code) => code === 'en' || code === 'zh') ?? 'en';
}
