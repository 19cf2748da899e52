import { router } from 'expo-router';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Euro from 'lucide-react-native/icons/euro';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListCard } from '../../components/card';
import { ListRow } from '../../components/list-row';
import { SectionHeader } from '../../components/section-header';
import { SegmentedControl } from '../../components/segmented-control';
import { spacing } from '../../components/theme';
import { SEARCH_RADII_KM } from '../../domain/settings';
import { useFormat } from '../../hooks/use-format';
import { useQuery } from '../../hooks/use-query';
import { useRunAction } from '../../hooks/use-run-action';
import { useServices } from '../../hooks/use-services';
import { useStoreValue } from '../../hooks/use-store-value';

function RadiusRow() {
  const { t } = useTranslation();
  const { settings } = useServices();
  const runAction = useRunAction();
  const options = SEARCH_RADII_KM.map((radiusKm) => ({
    value: radiusKm,
    label: t('settings.prices.radiusOption', { radiusKm }),
  }));

  return (
    <View>
      <ListRow
        icon={CircleDot}
        title={t('settings.prices.radius')}
        subtitle={t('settings.prices.radiusHint')}
      />
      <View style={styles.radiusControl}>
        <SegmentedControl
          label={t('settings.prices.radius')}
          options={options}
          value={useStoreValue('settings').radiusKm}
          onChange={(radiusKm) => runAction(() => settings.updateSettings({ radiusKm }))}
        />
      </View>
    </View>
  );
}

function ManualPriceRow() {
  const { t } = useTranslation();
  const { prices } = useServices();
  const { formatPrice, formatDate } = useFormat();
  const { fuelType } = useStoreValue('vehicle');
  const price = useQuery(prices.getCurrentPrice, fuelType);
  const hint =
    fuelType === 'superplus'
      ? t('settings.prices.manualPriceRequired')
      : t('settings.prices.manualPriceOptional');

  return (
    <ListRow
      icon={Euro}
      title={t('settings.prices.manualPrice')}
      subtitle={
        price?.priceSource === 'manual'
          ? t('settings.prices.manualPriceEntered', {
              price: formatPrice(price.pricePerLitre),
              date: formatDate(price.enteredAtMs, 'dayMonth'),
            })
          : hint
      }
      hasChevron
      onPress={() => router.navigate('/price')}
    />
  );
}

export function PriceSection() {
  const { t } = useTranslation();
  const { prices } = useServices();
  const hasPersonalKey = useQuery(prices.getPersonalApiKey) !== null;
  const fallbackKeySource = prices.hasBuildApiKey() ? 'build' : 'none';

  return (
    <>
      <SectionHeader title={t('settings.prices.title')} />
      <ListCard>
        <RadiusRow />
        <ManualPriceRow />
        <ListRow
          icon={KeyRound}
          title={t('settings.apiKey.title')}
          subtitle={t(
            `settings.prices.keyStatus.${hasPersonalKey ? 'personal' : fallbackKeySource}`,
          )}
          hasChevron
          onPress={() => router.navigate('/settings/api-key')}
        />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  radiusControl: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
