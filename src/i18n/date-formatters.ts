import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import type { TFunction } from 'i18next';
import type { Language } from './language';

const LOCALES = { en: enGB, de };

const ENGLISH_PATTERNS = {
  time: 'HH:mm',
  dayMonth: 'd MMM',
  date: 'd MMM yyyy',
  weekdayDayMonth: 'EEE, d MMM',
  weekday: 'EEEE',
  shortWeekday: 'ccc',
  month: 'LLLL',
  shortMonth: 'LLL',
  monthYear: 'LLLL yyyy',
};

export type DateStyle = keyof typeof ENGLISH_PATTERNS;

const PATTERNS: Record<Language, Record<DateStyle, string>> = {
  en: ENGLISH_PATTERNS,
  de: {
    ...ENGLISH_PATTERNS,
    dayMonth: 'd. MMM',
    date: 'd. MMM yyyy',
    weekdayDayMonth: 'EEE, d. MMM',
  },
};

/** True for the current month and the eleven before it, in which a date needs no year. */
export function isWithinLastYear(timeMs: number, nowMs: number): boolean {
  const monthCount = differenceInCalendarMonths(nowMs, timeMs);
  return monthCount >= 0 && monthCount < 12;
}

/** All results are in the phone's current time zone. */
export function createDateFormatters(language: Language, t: TFunction) {
  function formatDate(timeMs: number, style: DateStyle): string {
    return format(timeMs, PATTERNS[language][style], { locale: LOCALES[language] });
  }

  /** "Today", "Yesterday", "Sat, 9 Jan", or "9 Jan 2026" in another year. */
  function formatDay(timeMs: number, nowMs: number): string {
    switch (differenceInCalendarDays(nowMs, timeMs)) {
      case 0:
        return t('common.today');
      case 1:
        return t('common.yesterday');
      default:
        return formatDate(timeMs, isSameYear(timeMs, nowMs) ? 'weekdayDayMonth' : 'date');
    }
  }

  return {
    formatDate,
    formatDay,

    /** "9 Jan" within the last twelve months, and otherwise "9 Jan 2026". */
    formatShortDate(timeMs: number, nowMs: number): string {
      return formatDate(timeMs, isWithinLastYear(timeMs, nowMs) ? 'dayMonth' : 'date');
    },

    /** "Today, 07:42" */
    formatDayAndTime(timeMs: number, nowMs: number): string {
      return `${formatDay(timeMs, nowMs)}, ${formatDate(timeMs, 'time')}`;
    },
  };
}
