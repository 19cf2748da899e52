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

interface CardContent {
  tone: 'onAccent' | 'warning';
  title: string;
  amount?: string;
  amountCaption?: string;
}

function useCardContent(trip: Trip, distanceKm: number): CardContent {
  const { t } = useTranslation();
  const { formatCurrency } = useFormat();
  const problem = useStoreValue('activeTripProblem');

  if (problem !== null) {
    return { tone: 'warning', title: t('home.activeTrip.notRecording') };
  }
  const title = t(trip.source === 'auto' ? 'home.activeTrip.auto' : 'home.activeTrip.live');
  const cost = calculateTripCost({ ...trip, distanceKm });
  if (cost === null) {
    return { tone: 'onAccent', title, amountCaption: t('common.priceNeeded') };
  }
  return {
    tone: 'onAccent',
    title,
    amount: formatCurrency(cost.perPersonCost),
    amountCaption: trip.riderCount > 1 ? t('home.activeTrip.each') : undefined,
  };
}

/** The only part of Home that a location batch re-renders. */
export function ActiveTripCard({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate, formatDistance } = useFormat();
  const { distanceKm, startedAtMs } = useLiveFigures(trip);
  const { tone, title, amount, amountCaption } = useCardContent(trip, distanceKm);
  const isWarning = tone === 'warning';
  const progress = t('home.activeTrip.progress', {
    distance: formatDistance(distanceKm),
    time: formatDate(startedAtMs, 'time'),
  });

  return (
    <Touchable
      label={joinLabels(title, progress, amount, amountCaption)}
      onPress={() => router.push('/active-trip')}
      style={[styles.card, { backgroundColor: isWarning ? colors.warningMuted : colors.accent }]}
    >
      <RowLayout
        leading={isWarning && <TriangleAlert size={20} color={colors.warning} />}
        values={
          <>
            {amount && (
              <Text variant="amount" tone={tone} isTabular>
                {amount}
              </Text>
            )}
            {amountCaption && (
              <Text variant="caption" tone={tone}>
                {amountCaption}
              </Text>
            )}
          </>
        }
        trailing={<ChevronRight size={20} color={colors[tone]} />}
      >
        <Text variant="heading" tone={tone}>
          {title}
        </Text>
        <Text variant="caption" tone={tone} isTabular>
          {progress}
        </Text>
      </RowLayout>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs, paddingLeft: spacing.xs, borderRadius: radii.card },
});
