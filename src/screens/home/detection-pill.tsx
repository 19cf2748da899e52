import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { StatusPill } from '../../components/status-pill';
import { useFormat } from '../../hooks/use-format';
import { useStoreValue } from '../../hooks/use-store-value';

const PILL_STYLES = {
  on: { tone: 'accent', hasDot: true },
  off: { tone: 'neutral' },
  paused: { tone: 'neutral' },
  needsAttention: { tone: 'warning', icon: TriangleAlert },
} as const;

export function DetectionPill() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const status = useStoreValue('detectionStatus');
  const label =
    status.state === 'paused'
      ? t('home.detection.paused', { date: formatDate(status.pausedUntilMs, 'dayMonth') })
      : t(`home.detection.${status.state}`);

  return (
    <StatusPill
      {...PILL_STYLES[status.state]}
      label={label}
      onPress={() => router.navigate('/settings')}
    />
  );
}
