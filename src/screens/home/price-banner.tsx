import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Fuel from 'lucide-react-native/icons/fuel';
import KeyRound from 'lucide-react-native/icons/key-round';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/banner';
import type { CurrentPrice, PriceFailure } from '../../domain/prices/price-state';
import { useFormat } from '../../hooks/use-format';
import { useNow } from '../../hooks/use-now';
import { useRunAction } from '../../hooks/use-run-action';
import { useServices } from '../../hooks/use-services';
import { useStoreValue } from '../../hooks/use-store-value';

const FAILURE_ICONS: Record<PriceFailure, LucideIcon> = {
  offline: WifiOff,
  serviceError: CloudAlert,
  rejectedKey: KeyRound,
  missingKey: KeyRound,
  noOpenStation: Fuel,
  noPermission: MapPin,
  noPosition: LocateOff,
};

/** These can last for months by the driver's choice, so they do not look like a warning. */
const OPTIONAL_SETUP_FAILURES: PriceFailure[] = ['missingKey', 'noPermission'];

function OfflineBanner({ fetchedAtMs }: { fetchedAtMs: number }) {
  const { t } = useTranslation();
  const { formatDate, formatDayAndTime } = useFormat();
  const nowMs = useNow();
  // Inside a sentence, "today" and "yesterday" are lower case.
  const relativeDay = (['today', 'yesterday'] as const)[
    differenceInCalendarDays(nowMs, fetchedAtMs)
  ];
  const time = relativeDay
    ? t(`home.priceFailure.${relativeDay}`, { time: formatDate(fetchedAtMs, 'time') })
    : formatDayAndTime(fetchedAtMs, nowMs);

  return <Banner icon={WifiOff} message={t('home.priceFailure.offlineWithPrice', { time })} />;
}

interface PriceBannerProps {
  failure: PriceFailure;
  currentPrice: CurrentPrice | null;
}

export function PriceBanner({ failure, currentPrice }: PriceBannerProps) {
  const { t } = useTranslation();
  const { prices } = useServices();
  const runAction = useRunAction();
  const { radiusKm } = useStoreValue('settings');
  const fuel = t(`common.fuelType.${useStoreValue('vehicle').fuelType}`);

  if (failure === 'offline' && currentPrice !== null && currentPrice.priceSource !== 'manual') {
    return <OfflineBanner fetchedAtMs={currentPrice.fetchedAtMs} />;
  }

  const openKeyForm = () => router.push('/settings/api-key');
  const requestLocation = () => runAction(prices.requestLocationAccess, t('shell.actionFailed'));
  const actions: Partial<Record<PriceFailure, { label: string; onPress: () => void }>> = {
    rejectedKey: { label: t('home.priceFailure.checkKey'), onPress: openKeyForm },
    missingKey: { label: t('home.priceFailure.addKey'), onPress: openKeyForm },
    noPermission: { label: t('home.priceFailure.allowLocation'), onPress: requestLocation },
    noPosition: { label: t('home.priceFailure.checkLocation'), onPress: requestLocation },
  };

  return (
    <Banner
      icon={FAILURE_ICONS[failure]}
      tone={OPTIONAL_SETUP_FAILURES.includes(failure) ? 'accent' : 'warning'}
      message={t(`home.priceFailure.${failure}`, { radiusKm, fuel })}
      action={actions[failure]}
    />
  );
}
