import { isSameDay } from 'date-fns/isSameDay';
import { isSameMonth } from 'date-fns/isSameMonth';

import type { UnpaidTrips } from '../../domain/balance';
import { isWithinLastYear } from '../../i18n/date-formatters';
import type { Localization } from '../../i18n/localization';

const NO_BREAK_SPACE = '\u00a0';

function formatPeriod(trips: UnpaidTrips, nowMs: number, { t, formatters }: Localization): string {
  const { firstStartedAtMs, lastStartedAtMs } = trips;
  const lastDate = formatters.formatShortDate(lastStartedAtMs, nowMs);
  if (isSameDay(firstStartedAtMs, lastStartedAtMs)) {
    return lastDate;
  }
  if (isSameMonth(firstStartedAtMs, lastStartedAtMs)) {
    const firstDay = new Date(firstStartedAtMs).getDate();
    return t('rider.balance.periodInMonth', { firstDay, lastDate });
  }
  const style = isWithinLastYear(firstStartedAtMs, nowMs) ? 'dayMonth' : 'date';
  return [firstStartedAtMs, lastStartedAtMs]
    .map((timeMs) => formatters.formatDate(timeMs, style).replaceAll(' ', NO_BREAK_SPACE))
    .join(' – ');
}

/** "34 trips · 795.6 km · 1–23 Dec" */
export function describeUnpaidTrips(
  trips: UnpaidTrips,
  nowMs: number,
  localization: Localization,
): string {
  return [
    localization.t('common.tripCount', { count: trips.tripCount }),
    localization.formatters.formatDistance(trips.distanceKm),
    formatPeriod(trips, nowMs, localization),
  ].join(' · ');
}
