import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/button';
import { FormScreen } from '../../components/form-screen';
import { TextField } from '../../components/text-field';
import { useFormat } from '../../hooks/use-format';
import { useNumberForm } from '../../hooks/use-number-form';
import { useQuery } from '../../hooks/use-query';
import { useServices } from '../../hooks/use-services';
import { useStoreValue } from '../../hooks/use-store-value';

/** Sets the manual price. A running trip that has no price gets it too. */
export function PriceScreen() {
  const { t } = useTranslation();
  const { prices, recording, trips } = useServices();
  const { formatDecimal } = useFormat();
  const vehicle = useStoreValue('vehicle');
  const isForTrip = useLocalSearchParams<{ target?: 'trip' }>().target === 'trip';
  // Read once, because a detected trip can end while the driver types.
  const [activeTrip] = useState(recording.getActiveTrip);
  const fuelType = isForTrip && activeTrip ? activeTrip.fuelType : vehicle.fuelType;
  const unpricedTrip =
    activeTrip?.pricePerLitre === null && activeTrip.fuelType === fuelType ? activeTrip : null;
  const { manualPrice } = useQuery(prices.getPriceStatus, fuelType);

  function savePrice(pricePerLitre: number) {
    if (unpricedTrip && recording.getActiveTrip()?.id === unpricedTrip.id) {
      recording.setPrice(pricePerLitre);
    } else if (unpricedTrip && trips.getTrip(unpricedTrip.id)) {
      trips.updateTrip(unpricedTrip.id, { pricePerLitre, priceSource: 'manual' });
    } else {
      prices.setManualPrice(fuelType, pricePerLitre);
    }
  }

  const initialText = manualPrice ? formatDecimal(manualPrice.pricePerLitre, 3) : '';
  const { fieldProps, submit } = useNumberForm('price', initialText, savePrice);
  const fuelHintKey = fuelType === 'superplus' ? 'superPlus' : 'feed';

  return (
    <FormScreen
      title={t('manualPrice.title', { fuel: t(`common.fuelName.${fuelType}`) })}
      footer={<Button label={t('manualPrice.save')} onPress={submit} />}
    >
      <TextField
        {...fieldProps}
        label={t('manualPrice.label')}
        unit="€"
        hint={t(`manualPrice.hint.${unpricedTrip ? 'trip' : fuelHintKey}`)}
      />
    </FormScreen>
  );
}
