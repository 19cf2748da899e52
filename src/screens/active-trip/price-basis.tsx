import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Attribution } from '../../components/attribution';
import { Text } from '../../components/text';
import type { Trip } from '../../domain/trip';
import { useFormat } from '../../hooks/use-format';
import { useOpenUrl } from '../../hooks/use-open-url';

export function PriceBasis({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { formatConsumption, formatPrice } = useFormat();

  if (trip.pricePerLitre === null) {
    return null;
  }
  return (
    <View>
      <Text variant="footnote" tone="secondary" align="center">
        {t('activeTrip.priceBasis', {
          fuel: t(`common.fuelType.${trip.fuelType}`),
          price: formatPrice(trip.pricePerLitre),
          consumption: formatConsumption(trip.consumptionL100),
        })}
      </Text>
      {trip.priceSource !== 'manual' && <Attribution align="center" onOpenUrl={openUrl} />}
    </View>
  );
}
