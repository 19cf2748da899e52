import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListCard } from '../../components/card';
import { RowLayout } from '../../components/row-layout';
import { SectionHeader } from '../../components/section-header';
import { Text } from '../../components/text';
import { joinLabels, Touchable } from '../../components/touchable';
import type { Statement, StatementTrip } from '../../domain/statement';
import { getTripPath } from '../../hooks/route-paths';
import { useFormat } from '../../hooks/use-format';
import { useServices } from '../../hooks/use-services';
import { formatShare } from './statement-text';

function ShareRow({ trip }: { trip: StatementTrip }) {
  const { t } = useTranslation();
  const { formatDate, formatDistance } = useFormat();
  const share = formatShare(trip, useServices().localization);
  const date = formatDate(trip.startedAtMs, 'weekdayDayMonth');
  const details = [
    formatDate(trip.startedAtMs, 'time'),
    formatDistance(trip.distanceKm),
    t('common.riderCount', { count: trip.riderCount }),
  ].join(' · ');

  return (
    <Touchable
      label={joinLabels(date, share, details)}
      onPress={() => router.push(getTripPath(trip.tripId))}
    >
      <RowLayout>
        <View style={styles.firstLine}>
          <Text>{date}</Text>
          <Text weight="semibold" tone={trip.shareCents === null ? 'warning' : 'default'} isTabular>
            {share}
          </Text>
        </View>
        <Text variant="caption" tone="secondary">
          {details}
        </Text>
      </RowLayout>
    </Touchable>
  );
}

/** The rider's share of each trip in the statement's month. */
export function ShareList({ statement }: { statement: Statement }) {
  const { t } = useTranslation();
  const { trips, roundingCents } = statement;
  return (
    <>
      <SectionHeader title={t('rider.statement.trips')} />
      <ListCard>
        {trips.map((trip) => (
          <ShareRow key={trip.tripId} trip={trip} />
        ))}
        {trips.length === 0 && (
          <RowLayout>
            <Text tone="secondary">{t('rider.statement.noTrips')}</Text>
          </RowLayout>
        )}
      </ListCard>
      {roundingCents !== 0 && (
        <Text variant="caption" tone="secondary" align="center">
          {t('rider.statement.roundingHint')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  firstLine: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
