import { createI18n, resolveDeviceLanguage } from '../i18n';
import { messages } from '../messages';

test.each([
  [['zh', 'en'], 'zh'],
  [['fr', 'zh'], 'zh'],
  [['fr'], 'en'],
])('device languages %j resolve to %s', (languageCodes, expectedLanguage) => {
  expect(resolveDeviceLanguage(languageCodes)).toBe(expectedLanguage);
});

test('both languages of each message have the same placeholders', () => {
  const getPlaceholders = (text) => String(text.match(/{{\w+}}/g)?.sort());
  const allMessages = Object.values(messages).flatMap(Object.values);
  expect(allMessages.filter(({ en, zh }) => getPlaceholders(en) !== getPlaceholders(zh))).toEqual([]);
});

describe('without Intl.PluralRules', () => {
  const { PluralRules } = Intl;
  beforeAll(() => {
    delete Intl.PluralRules;
  });
  afterAll(() => {
    Intl.PluralRules = PluralRules;
  });

  test.each([
    ['zh', 1, '1 天'],
    ['zh', 7, '7 天'],
    ['en', 1, '1 day'],
    ['en', 7, '7 days'],
  ])('%s formats count=%d as "%s"', (language, count, expectedText) => {
    expect(createI18n(language).t('courses.dayCount', { count })).toBe(expectedText);
  });
});
