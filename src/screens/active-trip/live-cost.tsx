import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/button';
import { FigurePulse } from '../../components/figure-pulse';
import { Text } from '../../components/text';
import { spacing, useIsShortWindow } from '../../components/theme';
import { calculateFuelLitres, calculateTripCost } from '../../domain/cost';
import type { Trip } from '../../domain/trip';
import { useFormat } from '../../hooks/use-format';
import { useLiveFigures } from '../../hooks/use-live-figures';

function CostFigures({ trip, pricePerLitre }: { trip: Trip; pricePerLitre: number }) {
  const { t } = useTranslation();
  const { formatCurrency, formatDecimal } = useFormat();
  const { distanceKm } = useLiveFigures(trip);
  const { totalCost, perPersonCost } = calculateTripCost({ ...trip, pricePerLitre, distanceKm });
  const litres = formatDecimal(calculateFuelLitres(distanceKm, trip.consumptionL100), 1);
  const isShared = trip.riderCount > 1;

  return (
    <View accessible style={styles.block}>
      <Text tone="secondary" align="center">
        {t(isShared ? 'activeTrip.eachPays' : 'activeTrip.costSoFar')}
      </Text>
      <FigurePulse trigger={trip.riderCount}>
        <Text
          variant={useIsShortWindow() ? 'display' : 'displayLarge'}
          tone="highlight"
          align="center"
        >
          {formatCurrency(perPersonCost)}
        </Text>
      </FigurePulse>
      <Text variant="heading" weight="regular" tone="secondary" align="center">
        {isShared ? (
          <>
            <Text weight="semibold" tone="default">
              {formatCurrency(totalCost)}
            </Text>{' '}
            {t('activeTrip.totalSoFar')}
          </>
        ) : (
          t('activeTrip.fuelUsed', { litres })
        )}
      </Text>
    </View>
  );
}

function PricePrompt() {
  const { t } = useTranslation();
  return (
    <View style={[styles.block, styles.prompt]}>
      <Text variant={useIsShortWindow() ? 'amount' : 'title'} align="center">
        {t('common.priceNeeded')}
      </Text>
      <Text tone="secondary" align="center">
        {t('activeTrip.priceNeeded')}
      </Text>
      <View style={styles.promptButton}>
        <Button
          label={t('activeTrip.enterPrice')}
          variant="secondary"
          onPress={() => router.push('/price?target=trip')}
        />
      </View>
    </View>
  );
}

export function LiveCost({ trip }: { trip: Trip }) {
  return trip.pricePerLitre === null ? (
    <PricePrompt />
  ) : (
    <CostFigures trip={trip} pricePerLitre={trip.pricePerLitre} />
  );
}

const styles = StyleSheet.create({
  block: { flexGrow: 1, justifyContent: 'center' },
  prompt: { gap: spacing.xs },
  promptButton: { alignSelf: 'center', minWidth: 200, marginTop: spacing.sm },
});
