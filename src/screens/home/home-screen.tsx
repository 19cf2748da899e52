import { useTranslation } from 'react-i18next';

import { TabScreen } from '../../components/tab-screen';
import { useQuery } from '../../hooks/use-query';
import { useServices } from '../../hooks/use-services';
import { useStoreValue } from '../../hooks/use-store-value';
import { BackupReminder } from './backup-reminder';
import { DetectionBanner } from './detection-banner';
import { DetectionPill } from './detection-pill';
import { PriceBanner } from './price-banner';
import { PriceCard } from './price-card';
import { RecentTrips } from './recent-trips';
import { TripActions } from './trip-actions';
import { usePriceRefresh } from './use-price-refresh';

/** At most one banner precedes the price and the start button, so both fit on a small phone. */
export function HomeScreen() {
  const { t } = useTranslation();
  const { fuelType } = useStoreValue('vehicle');
  const priceStatus = useQuery(useServices().prices.getPriceStatus, fuelType);
  const refresh = usePriceRefresh();
  const needsAttention = useStoreValue('detectionStatus').state === 'needsAttention';
  const priceBanner = priceStatus.failure && (
    <PriceBanner failure={priceStatus.failure} currentPrice={priceStatus.currentPrice} />
  );

  return (
    <TabScreen
      title={t('common.appName')}
      trailing={<DetectionPill />}
      refresh={fuelType === 'superplus' ? undefined : refresh}
    >
      {needsAttention ? <DetectionBanner /> : priceBanner}
      <PriceCard status={priceStatus} />
      <TripActions />
      {needsAttention && priceBanner}
      <RecentTrips />
      <BackupReminder />
    </TabScreen>
  );
}
