import { useTranslation } from 'react-i18next';

import { hasOnlyUnpricedTrips, type MonthSummary } from '../../domain/month-summary';
import { useFormat } from '../../hooks/use-format';

/** Returns a function that words a month's figures, for the chart and the month headers. */
export function useMonthTexts() {
  const { t } = useTranslation();
  const { formatCurrency, formatDate, formatDistance } = useFormat();

  return function getMonthTexts(month: MonthSummary) {
    const { monthStartMs, tripCount, unpricedTripCount, distanceKm, totalCost } = month;
    return {
      title: formatDate(monthStartMs, 'monthYear'),
      total: hasOnlyUnpricedTrips(month) ? t('common.priceNeeded') : formatCurrency(totalCost),
      details: `${t('common.tripCount', { count: tripCount })} · ${formatDistance(distanceKm)}`,
      unpricedNote:
        unpricedTripCount > 0 ? t('history.unpriced', { count: unpricedTripCount }) : undefined,
    };
  };
}
