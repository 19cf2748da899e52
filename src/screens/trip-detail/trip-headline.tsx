import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatusPill } from '../../components/status-pill';
import { Text } from '../../components/text';
import { spacing } from '../../components/theme';
import { TRIP_SOURCE_ICONS } from '../../components/trip-row';
import { calculateTripCost } from '../../domain/cost';
import type { Trip } from '../../domain/trip';
import { useFormat } from '../../hooks/use-format';

/** The share, or the distance of a trip without a price, with the trip's source and times. */
export function TripHeadline({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const { formatCurrency, formatDate, formatDistance } = useFormat();
  const cost = calculateTripCost(trip);
  const startTime = formatDate(trip.startedAtMs, 'time');
  const endTime = formatDate(trip.endedAtMs, 'time');
  const times = startTime === endTime ? startTime : `${startTime}–${endTime}`;

  return (
    <View style={styles.container}>
      <Text variant="display" align="center" isTabular>
        {cost ? formatCurrency(cost.perPersonCost) : formatDistance(trip.distanceKm)}
      </Text>
      {cost && trip.riderCount === 1 && <Text tone="secondary">{t('trip.detail.soloCost')}</Text>}
      {cost && trip.riderCount > 1 && (
        <Text tone="secondary" align="center">
          {t('trip.detail.perPerson')} ·{' '}
          <Text tone="default" weight="semibold" isTabular>
            {formatCurrency(cost.totalCost)}
          </Text>{' '}
          {t('trip.detail.total')}
        </Text>
      )}
      <View style={styles.source}>
        <StatusPill
          icon={TRIP_SOURCE_ICONS[trip.source]}
          label={`${t(`common.tripSource.${trip.source}`)} · ${times}`}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingVertical: spacing.sm },
  source: { maxWidth: '100%', marginTop: spacing.sm },
});
