import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Banner } from '../../components/banner';
import { useDetectionFix } from '../../hooks/use-detection-fix';
import { useStoreValue } from '../../hooks/use-store-value';

/** Only Settings explains a refused attempt to enable detection: the driver may mean to refuse. */
export function DetectionBanner() {
  const fix = useDetectionFix();
  const { state } = useStoreValue('detectionStatus');
  return fix && state === 'needsAttention' ? <Banner icon={TriangleAlert} {...fix} /> : null;
}
