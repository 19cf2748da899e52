import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Banner } from '../../components/banner';
import { useDetectionFix } from '../../hooks/use-detection-fix';

export function DetectionBanner() {
  const fix = useDetectionFix();
  return fix && <Banner icon={TriangleAlert} {...fix} />;
}
