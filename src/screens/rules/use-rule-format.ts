import { useTranslation } from 'react-i18next';

import { WEEKDAYS } from '../../domain/commute-rule';
import { getReferenceTimeMs } from '../../domain/time-of-day';
import { useFormat } from '../../hooks/use-format';

const MINIMUM_RANGE_DAY_COUNT = 3;

export function useRuleFormat() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();

  function formatWeekday(weekday: number, style: 'weekday' | 'shortWeekday'): string {
    return formatDate(getReferenceTimeMs({ weekday }), style);
  }

  return {
    formatWeekday,

    formatMinuteOfDay(minuteOfDay: number): string {
      return formatDate(getReferenceTimeMs({ minuteOfDay }), 'time');
    },

    /** "Every day", "Mon–Fri" or "Mon, Wed" */
    formatWeekdays(weekdays: number[]): string {
      const names = WEEKDAYS.filter((weekday) => weekdays.includes(weekday)).map((weekday) =>
        formatWeekday(weekday, 'shortWeekday'),
      );
      if (names.length === WEEKDAYS.length) {
        return t('rules.everyDay');
      }
      const isConsecutive = Math.max(...weekdays) - Math.min(...weekdays) + 1 === names.length;
      return isConsecutive && names.length >= MINIMUM_RANGE_DAY_COUNT
        ? `${names[0]}–${names.at(-1)}`
        : names.join(', ');
    },
  };
}
