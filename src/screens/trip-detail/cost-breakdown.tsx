import { useTranslation } from 'react-i18next';

import { Attribution } from '../../components/attribution';
import { Card } from '../../components/card';
import { Divider } from '../../components/divider';
import { KeyValueRow } from '../../components/key-value-row';
import { Text } from '../../components/text';
import { calculateTripCost } from '../../domain/cost';
import type { Trip } from '../../domain/trip';
import { useFormat } from '../../hooks/use-format';
import { useOpenUrl } from '../../hooks/use-open-url';

export function CostBreakdown({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { formatConsumption, formatCurrency, formatExactDistance, formatPrice } = useFormat();
  const { pricePerLitre, priceSource } = trip;
  const cost = calculateTripCost(trip);
  const fuel = t(`common.fuelType.${trip.fuelType}`);

  return (
    <Card>
      <Text role="heading" variant="heading">
        {t('trip.detail.breakdown')}
      </Text>
      <KeyValueRow label={t('trip.form.distance')} value={formatExactDistance(trip.distanceKm)} />
      <KeyValueRow
        label={t('trip.form.consumption')}
        value={`× ${formatConsumption(trip.consumptionL100)}`}
      />
      {pricePerLitre === null || priceSource === null ? (
        <KeyValueRow label={fuel} value={t('common.priceNeeded')} valueTone="warning" />
      ) : (
        <KeyValueRow
          label={t(`trip.detail.priceSource.${priceSource}`, { fuel })}
          value={`× ${formatPrice(pricePerLitre)}`}
        />
      )}
      {cost && (
        <>
          <Divider isDashed />
          <KeyValueRow
            label={t('trip.form.total')}
            value={formatCurrency(cost.totalCost)}
            isStrong
          />
        </>
      )}
      {cost && trip.riderCount > 1 && (
        <>
          <KeyValueRow label={t('trip.detail.ridersIncludingYou')} value={`÷ ${trip.riderCount}`} />
          <Divider isDashed />
          <KeyValueRow
            label={t('trip.detail.perPersonCost')}
            value={formatCurrency(cost.perPersonCost)}
            valueTone="accent"
            isStrong
          />
        </>
      )}
      {cost && priceSource !== 'manual' && <Attribution onOpenUrl={openUrl} />}
    </Card>
  );
}
