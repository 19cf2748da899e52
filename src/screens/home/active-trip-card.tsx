import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RowLayout } from '../../components/row-layout';
import { Text } from '../../components/text';
import { radii, spacing, useTheme } from '../../components/theme';
import { joinLabels, Touchable } from '../../components/touchable';
import { calculateTripCost } from '../../domain/cost';
import type { Trip } from '../../domain/trip';
import { useFormat } from '../../hooks/use-format';
import { useLiveFigures } from '../../hooks/use-live-figures';
import { useStoreValue } from '../../hooks/use-store-value';

/** The only part of Home that a location batch re-renders. */
export function ActiveTripCard({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatCurrency, formatDate, formatDistance } = useFormat();
  const { distanceKm, startedAtMs } = useLiveFigures(trip);
  const hasProblem = useStoreValue('activeTripProblem') !== null;
  const cost = calculateTripCost({ ...trip, distanceKm });

  const runningKey = trip.source === 'auto' ? 'auto' : 'live';
  const title = t(`home.activeTrip.${hasProblem ? 'notRecording' : runningKey}`);
  const progress = t('home.activeTrip.progress', {
    distance: formatDistance(distanceKm),
    time: formatDate(startedAtMs, 'time'),
  });
  const amount = cost ? formatCurrency(cost.perPersonCost) : t('common.priceNeeded');
  const amountCaption = cost && trip.riderCount > 1 ? t('home.activeTrip.each') : undefined;

  return (
    <Touchable
      label={joinLabels(title, progress, amount, amountCaption)}
      onPress={() => router.push('/active-trip')}
      style={[styles.card, { backgroundColor: colors.accent }]}
    >
      <RowLayout
        leading={hasProblem && <TriangleAlert size={20} color={colors.onAccent} />}
        values={
          <>
            <Text variant={cost ? 'amount' : 'label'} tone="onAccent" isTabular>
              {amount}
            </Text>
            {amountCaption && (
              <Text variant="caption" tone="onAccent">
                {amountCaption}
              </Text>
            )}
          </>
        }
        trailing={<ChevronRight size={20} color={colors.onAccent} />}
      >
        <Text variant="heading" tone="onAccent">
          {title}
        </Text>
        <Text variant="caption" tone="onAccent" isTabular>
          {progress}
        </Text>
      </RowLayout>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs, paddingLeft: spacing.xs, borderRadius: radii.card },
});
