import { router } from 'expo-router';
import Radar from 'lucide-react-native/icons/radar';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/banner';
import { useStoreValue } from '../../hooks/use-store-value';

/** Appears while no trips are detected, and therefore no rule applies. */
export function DetectionBanner({ hasAction = false }: { hasAction?: boolean }) {
  const { t } = useTranslation();
  const { state } = useStoreValue('detectionStatus');
  if (state === 'on') {
    return null;
  }
  const action = {
    label: t('rules.detection.action'),
    onPress: () => router.dismissTo('/settings'),
  };
  return (
    <Banner
      icon={Radar}
      message={t(`rules.detection.${state}`)}
      action={hasAction ? action : undefined}
    />
  );
}
