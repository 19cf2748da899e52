import { useTranslation } from 'react-i18next';

import { calculateTripCost } from '../domain/cost';
import { HOUR_MS } from '../domain/durations';
import { getGuestCount, getRiderNames } from '../domain/rider';
import type { Trip } from '../domain/trip';
import { useFormat } from './use-format';
import { useNow } from './use-now';
import { useQuery } from './use-query';
import { useServices } from './use-services';

/** Returns a function that gives a TripRow's props, except for its handlers. One serves a list. */
export function useTripRow() {
  const { t } = useTranslation();
  const { riders: riderService, clock } = useServices();
  const { formatCurrency, formatDay, formatDayAndTime, formatDistance } = useFormat();
  const riders = useQuery(riderService.getRiders);
  // Re-renders, so that "Today" becomes "Yesterday" although no data has changed.
  useNow(HOUR_MS);

  function describeRiders(trip: Trip): string | null {
    if (trip.riderIds.length === 0) {
      return trip.riderCount > 1 ? t('common.riderCount', { count: trip.riderCount }) : null;
    }
    const names = getRiderNames(riders, trip.riderIds).join(', ');
    return getGuestCount(trip) > 0 ? `${names} +${getGuestCount(trip)}` : names;
  }

  return function getTripRowProps(trip: Trip) {
    const cost = calculateTripCost(trip);
    const nowMs = clock.getTimeMs();
    const day = formatDay(trip.startedAtMs, nowMs);
    const isRecent = day === t('common.today') || day === t('common.yesterday');
    return {
      source: trip.source,
      title: isRecent ? formatDayAndTime(trip.startedAtMs, nowMs) : day,
      subtitle: [formatDistance(trip.distanceKm), describeRiders(trip)].filter(Boolean).join(' · '),
      amount: cost ? formatCurrency(cost.totalCost) : t('common.priceNeeded'),
      amountTone: cost ? ('default' as const) : ('warning' as const),
      amountCaption:
        cost && trip.riderCount > 1
          ? t('common.amountEach', { amount: formatCurrency(cost.perPersonCost) })
          : undefined,
    };
  };
}
