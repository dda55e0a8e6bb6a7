import { getLocales, type Locale } from 'expo-localization';

import { getDeviceLanguage, i18n } from './i18n';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => []) }));

it.each([
  [['de-AT'], 'de'],
  [['zh-Hans-CN'], 'zh'],
  [['pt-BR', 'ar-EG'], 'ar'],
  [['pt-BR'], 'en'],
])('resolves the device languages %j to %s', (languageTags, expected) => {
  const locales = languageTags.map((languageTag) => ({ languageTag }));
  jest.mocked(getLocales).mockReturnValue(locales as [Locale]);
  expect(getDeviceLanguage()).toBe(expected);
});

it.each([
  [1, 'طالب واحد'],
  [2, 'طالبان'],
  [5, '5 طلاب'],
  [11, '11 طالبًا'],
  [100, '100 طالب'],
])('selects the Arabic plural form for %i', (count, expected) => {
  expect(i18n.getFixedT('ar', 'teaching')('studentCount', { count })).toBe(expected);
});
