import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Attribution } from '../../components/attribution';
import { Text } from '../../components/text';
import { spacing } from '../../components/theme';
import { useFormat } from '../../hooks/use-format';
import { useOpenUrl } from '../../hooks/use-open-url';
import { useServices } from '../../hooks/use-services';
import type { TripFormState } from './use-trip-form';

/** Names the current price of the selected fuel type, or says that there is none. */
export function PriceHint({ form }: { form: TripFormState }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const openUrl = useOpenUrl();
  const { formatDay, formatPrice } = useFormat();
  const { currentPrice, prefill, values } = form;
  const hasServicePrice = [currentPrice?.priceSource, prefill.priceSource].some(
    (source) => source === 'live' || source === 'cached',
  );

  function getHint(): string | null {
    if (currentPrice === null) {
      const isSuperPlus = values.fuelType === 'superplus';
      const key = isSuperPlus ? 'trip.form.noSuperPlusPrice' : 'trip.form.noPrice';
      return prefill.price === null ? t(key) : null;
    }
    const price = formatPrice(currentPrice.pricePerLitre);
    const nowMs = clock.getTimeMs();
    switch (currentPrice.priceSource) {
      case 'live':
        return t('trip.form.regionAverage', { price });
      case 'cached':
        return t('trip.form.earlierRegionAverage', {
          price,
          day: formatDay(currentPrice.fetchedAtMs, nowMs),
        });
      case 'manual':
        return t('trip.form.manualPrice', {
          price,
          day: formatDay(currentPrice.enteredAtMs, nowMs),
        });
    }
  }

  const hint = getHint();
  if (hint === null && !hasServicePrice) {
    return null;
  }
  return (
    <View style={styles.container}>
      {hint !== null && (
        <Text variant="caption" tone="secondary">
          {hint}
        </Text>
      )}
      {hasServicePrice && <Attribution onOpenUrl={openUrl} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: -spacing.xs, paddingHorizontal: spacing.xs },
});
