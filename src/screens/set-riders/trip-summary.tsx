import { useTranslation } from 'react-i18next';

import { Card } from '../../components/card';
import { Text } from '../../components/text';
import { calculateTripCost } from '../../domain/cost';
import type { Trip } from '../../domain/trip';
import { useFormat } from '../../hooks/use-format';
import { useServices } from '../../hooks/use-services';

const sumValues = (values: number[]) => values.reduce((sum, value) => sum + value, 0);

/** What `trips` cost each of `riderCount` people. */
export function TripSummary({ trips, riderCount }: { trips: Trip[]; riderCount: number }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatCurrency, formatDayAndTime, formatDistance } = useFormat();
  const costs = trips.flatMap((trip) => calculateTripCost({ ...trip, riderCount }) ?? []);
  const unpricedTripCount = trips.length - costs.length;
  const [firstTrip] = trips;
  const subject =
    firstTrip && trips.length === 1
      ? formatDayAndTime(firstTrip.startedAtMs, clock.getTimeMs())
      : t('common.tripCount', { count: trips.length });
  const amount = formatCurrency(sumValues(costs.map((cost) => cost.perPersonCost)));
  const share = riderCount > 1 ? t('common.amountEach', { amount }) : amount;

  return (
    <Card gap={0}>
      <Text variant="caption" tone="secondary">
        {`${subject} · ${formatDistance(sumValues(trips.map((trip) => trip.distanceKm)))}`}
      </Text>
      <Text variant="figure" isTabular>
        {costs.length > 0 ? share : t('common.priceNeeded')}
      </Text>
      {costs.length > 0 && unpricedTripCount > 0 && (
        <Text variant="caption" tone="warning">
          {t('history.unpriced', { count: unpricedTripCount })}
        </Text>
      )}
    </Card>
  );
}
