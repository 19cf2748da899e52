import { router } from 'expo-router';
import Car from 'lucide-react-native/icons/car';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/card';
import { IconTile } from '../../components/icon-tile';
import { ListRow } from '../../components/list-row';
import { SectionHeader } from '../../components/section-header';
import { TabScreen } from '../../components/tab-screen';
import { Text } from '../../components/text';
import { useFormat } from '../../hooks/use-format';
import { useServices } from '../../hooks/use-services';
import { useStoreValue } from '../../hooks/use-store-value';
import { DataSection } from './data-section';
import { DetectionSection } from './detection-section';
import { PriceSection } from './price-section';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  const { formatConsumption } = useFormat();
  const { fuelType, consumptionL100 } = useStoreValue('vehicle');

  return (
    <TabScreen title={t('shell.tabs.settings')}>
      <ListCard>
        <ListRow
          leading={<IconTile icon={Car} tone="solid" size={46} />}
          title={t('vehicle.title')}
          subtitle={`${t(`common.fuelName.${fuelType}`)} · ${formatConsumption(consumptionL100)}`}
          hasChevron
          onPress={() => router.navigate('/settings/vehicle')}
        />
      </ListCard>
      <DetectionSection />
      <PriceSection />
      <DataSection />
      <SectionHeader title={t('settings.about')} />
      <ListCard>
        <ListRow
          icon={ShieldCheck}
          title={t('privacy.title')}
          hasChevron
          onPress={() => router.navigate('/settings/privacy')}
        />
        <ListRow
          icon={Scale}
          title={t('settings.licenses.title')}
          hasChevron
          onPress={() => router.navigate('/settings/licenses')}
        />
      </ListCard>
      <Text variant="caption" tone="secondary" align="center" selectable>
        {t('settings.version', { version: appVersion })}
      </Text>
    </TabScreen>
  );
}
