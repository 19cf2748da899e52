import BatteryFull from 'lucide-react-native/icons/battery-full';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { FactRow } from '../../components/fact-row';
import { spacing } from '../../components/theme';
import { useAlwaysOptionName } from '../../hooks/use-detection-fix';

export function DetectionFacts() {
  const { t } = useTranslation();
  const alwaysOption = useAlwaysOptionName();

  return (
    <View style={styles.list}>
      <FactRow
        icon={ShieldCheck}
        title={t('onboarding.detection.privacy.title')}
        message={t('onboarding.detection.privacy.message')}
      />
      <FactRow
        icon={BatteryFull}
        title={t('onboarding.detection.battery.title')}
        message={t(`onboarding.detection.battery.${Platform.OS === 'android' ? 'android' : 'ios'}`)}
      />
      <FactRow
        icon={MapPin}
        title={t('onboarding.detection.prompts.title')}
        message={t('onboarding.detection.prompts.message', { alwaysOption })}
      />
    </View>
  );
}

export function DetectionAlternatives() {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      <FactRow
        icon={Navigation}
        title={t('onboarding.blocked.liveTrip.title')}
        message={t('onboarding.blocked.liveTrip.message')}
      />
      <FactRow
        icon={Pencil}
        title={t('onboarding.blocked.manualTrip.title')}
        message={t('onboarding.blocked.manualTrip.message')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.lg, paddingTop: spacing.sm } });
