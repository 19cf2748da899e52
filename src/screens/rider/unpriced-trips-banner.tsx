import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/banner';
import type { DetailedBalance } from '../../domain/balance';
import { getTripPath } from '../../hooks/route-paths';

export function UnpricedTripsBanner({ balance }: { balance: DetailedBalance }) {
  const { t } = useTranslation();
  const { unpricedTripId, unpricedTripCount: count } = balance;

  if (unpricedTripId === null) {
    return null;
  }
  return (
    <Banner
      icon={TriangleAlert}
      message={t('rider.unpriced.message', { count })}
      action={{
        label: t('rider.unpriced.action', { count }),
        onPress: () => router.push(`${getTripPath(unpricedTripId)}/edit`),
      }}
    />
  );
}
