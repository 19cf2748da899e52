import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Attribution } from '../../components/attribution';
import { Button } from '../../components/button';
import { HeroCard } from '../../components/card';
import { Divider } from '../../components/divider';
import { KeyValueRow } from '../../components/key-value-row';
import { Text } from '../../components/text';
import { TextButton } from '../../components/text-button';
import { spacing, useTheme } from '../../components/theme';
import { calculateTripCost } from '../../domain/cost';
import type { CurrentPrice } from '../../domain/prices/price-state';
import { useFormat } from '../../hooks/use-format';
import { useOpenUrl } from '../../hooks/use-open-url';
import { useStoreValue } from '../../hooks/use-store-value';
import type { PriceStatus } from '../../services/prices/price-service';
import { PriceAge } from './price-age';
import { PumpPrice } from './pump-price';

const REFERENCE_DISTANCE_KM = 100;

const openPriceForm = () => router.push('/price');

function PriceOrigin({ price }: { price: CurrentPrice }) {
  const { t } = useTranslation();
  const isRefreshing = useStoreValue('isRefreshingPrice');
  if (isRefreshing) {
    return t('home.price.updating');
  }
  return price.priceSource === 'manual' ? (
    t('home.price.ownPrice')
  ) : (
    <PriceAge fetchedAtMs={price.fetchedAtMs} />
  );
}

function KnownPrice({ price, hasFailed }: { price: CurrentPrice; hasFailed: boolean }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { formatCurrency, formatDate } = useFormat();
  const { consumptionL100 } = useStoreValue('vehicle');
  const isManual = price.priceSource === 'manual';
  const { totalCost } = calculateTripCost({
    distanceKm: REFERENCE_DISTANCE_KM,
    consumptionL100,
    pricePerLitre: price.pricePerLitre,
    riderCount: 1,
  });

  return (
    <>
      <PumpPrice pricePerLitre={price.pricePerLitre} />
      <Text variant="caption" tone="secondary">
        {isManual
          ? t('home.price.enteredOn', { date: formatDate(price.enteredAtMs, 'date') })
          : t('home.price.stations', { count: price.stationCount, radiusKm: price.radiusKm })}
      </Text>
      <View style={styles.divider}>
        <Divider />
      </View>
      <KeyValueRow
        label={t('home.price.referenceCost')}
        value={formatCurrency(totalCost)}
        valueTone="highlight"
      />
      {!isManual && <Attribution onOpenUrl={openUrl} />}
      {(isManual || hasFailed) && (
        <View style={[styles.action, isManual && styles.onlyAction]}>
          <TextButton
            label={t(isManual ? 'home.price.change' : 'home.price.enterOwn')}
            onPress={openPriceForm}
          />
        </View>
      )}
    </>
  );
}

function UnknownPrice({ hasFailed }: { hasFailed: boolean }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fuelType } = useStoreValue('vehicle');
  const isRefreshing = useStoreValue('isRefreshingPrice');

  // After a failure, the button stays in place while the next attempt runs.
  if (isRefreshing && !hasFailed) {
    return (
      <View style={styles.loading}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <Text tone="secondary" align="center">
          {t('home.price.loading')}
        </Text>
      </View>
    );
  }
  return (
    <>
      <Text variant="amount">{t('home.price.none')}</Text>
      {fuelType === 'superplus' && (
        <Text variant="caption" tone="secondary">
          {t('home.price.superPlus')}
        </Text>
      )}
      <View style={styles.enterButton}>
        <Button
          label={t('home.price.enter')}
          variant="secondary"
          size="small"
          onPress={openPriceForm}
        />
      </View>
    </>
  );
}

export function PriceCard({ status: { currentPrice, failure } }: { status: PriceStatus }) {
  const { t } = useTranslation();
  const { fuelType } = useStoreValue('vehicle');

  return (
    <HeroCard>
      <View style={styles.header}>
        <Text weight="semibold">{t(`common.fuelName.${fuelType}`)}</Text>
        {currentPrice && (
          <Text variant="caption" tone="secondary">
            <PriceOrigin price={currentPrice} />
          </Text>
        )}
      </View>
      {currentPrice ? (
        <KnownPrice price={currentPrice} hasFailed={failure !== null} />
      ) : (
        <UnknownPrice hasFailed={failure !== null} />
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  divider: { marginVertical: spacing.sm },
  // The negative margins give back the part of the 44 pt target that holds no text.
  action: { alignItems: 'flex-start', marginBottom: -spacing.md },
  onlyAction: { marginTop: -spacing.sm },
  enterButton: { marginTop: spacing.sm },
  // The height of a known price, so that the start button does not move when that arrives.
  loading: { minHeight: 159, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
});
