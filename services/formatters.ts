import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import { isThisYear } from 'date-fns/isThisYear';
import { ar } from 'date-fns/locale/ar';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { id } from 'date-fns/locale/id';
import { ja } from 'date-fns/locale/ja';
import { ko } from 'date-fns/locale/ko';
import { ru } from 'date-fns/locale/ru';
import { th } from 'date-fns/locale/th';
import { vi } from 'date-fns/locale/vi';
import { zhCN } from 'date-fns/locale/zh-CN';
import { getCalendars } from 'expo-localization';

import type { Language } from '@/constants/languages';

import { i18n } from './i18n';

type DateValue = Date | string | number;

/** With inline requires, a locale is evaluated only when its function is called. */
const DATE_LOCALES = {
  en: () => enUS,
  zh: () => zhCN,
  es: () => es,
  fr: () => fr,
  de: () => de,
  ru: () => ru,
  ja: () => ja,
  ko: () => ko,
  vi: () => vi,
  th: () => th,
  id: () => id,
  ar: () => ar,
};

function createFormatters(language: Language) {
  const t = i18n.getFixedT(language, 'common');
  // Scores and counters use Western digits in every language, so dates do too.
  const locale = `${language}-u-nu-latn`;
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
  const createDateFormatter = (options: Intl.DateTimeFormatOptions) => {
    let dateFormat: Intl.DateTimeFormat | undefined;
    return (date: DateValue) => {
      dateFormat ??= new Intl.DateTimeFormat(locale, options);
      return dateFormat.format(new Date(date));
    };
  };

  const formatMonthDay = createDateFormatter({ month: 'short', day: 'numeric' });
  const formatFullDate = createDateFormatter({ year: 'numeric', month: 'short', day: 'numeric' });
  const formatWeekday = createDateFormatter({ weekday: 'short' });
  const formatLongWeekday = createDateFormatter({ weekday: 'long' });
  const formatTime = createDateFormatter({
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: getCalendars()[0].uses24hourClock ? 'h23' : undefined,
  });
  const formatDate = (date: DateValue) =>
    isThisYear(date) ? formatMonthDay(date) : formatFullDate(date);

  function formatRelativeDate(date: DateValue): string {
    const dayCount = differenceInCalendarDays(date, new Date());
    if (dayCount === 0) return t('dates.today');
    if (dayCount === 1) return t('dates.tomorrow');
    if (dayCount === -1) return t('dates.yesterday');
    return dayCount > 1 && dayCount < 7 ? formatLongWeekday(date) : formatDate(date);
  }

  return {
    /** "Jan 8", with the year if it is not the current one. */
    formatDate,
    formatTime,
    /** "Fri" */
    formatWeekday,
    /** "Friday" */
    formatLongWeekday,
    /** "Today", "Tomorrow", "Yesterday", a weekday of the coming week, or the date. */
    formatRelativeDate,
    /** "Today, 18:00" */
    formatDateTime: (date: DateValue) =>
      t('dates.dateTime', { date: formatRelativeDate(date), time: formatTime(date) }),
    /** "2 days ago" or "in 4 days". */
    formatDistanceToNow: (date: DateValue) =>
      formatDistanceToNowStrict(date, { addSuffix: true, locale: DATE_LOCALES[language]() }),
    formatNumber: (value: number) => numberFormat.format(value),
  };
}

export type Formatters = ReturnType<typeof createFormatters>;

// Constructing an Intl formatter is too slow to repeat for each list row.
const formattersByLanguage: Partial<Record<Language, Formatters>> = {};

export function getFormatters(language: Language): Formatters {
  return (formattersByLanguage[language] ??= createFormatters(language));
}
