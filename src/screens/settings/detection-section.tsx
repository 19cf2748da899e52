import { router } from 'expo-router';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Radar from 'lucide-react-native/icons/radar';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/banner';
import { ListCard } from '../../components/card';
import { ListRow, SwitchRow } from '../../components/list-row';
import { SectionHeader } from '../../components/section-header';
import { spacing } from '../../components/theme';
import { useDetectionFix } from '../../hooks/use-detection-fix';
import { useFormat } from '../../hooks/use-format';
import { useQuery } from '../../hooks/use-query';
import { useServices } from '../../hooks/use-services';
import { useStoreValue } from '../../hooks/use-store-value';
import { useDetectionControls } from './use-detection-controls';

export function DetectionSection() {
  const { t } = useTranslation();
  const { commuteRules } = useServices();
  const { formatDate } = useFormat();
  const status = useStoreValue('detectionStatus');
  const locationAccess = useStoreValue('locationAccess');
  const ruleCount = useQuery(commuteRules.getRules).length;
  const fix = useDetectionFix();
  const controls = useDetectionControls();

  const statusText =
    status.state === 'paused'
      ? t('settings.detection.status.paused', {
          date: formatDate(status.pausedUntilMs, 'weekdayDayMonth'),
        })
      : t(`settings.detection.status.${status.state}`);

  return (
    <>
      <SectionHeader title={t('settings.detection.title')} />
      <ListCard>
        <View>
          <SwitchRow
            icon={Radar}
            title={t('settings.detection.switch')}
            subtitle={statusText}
            value={status.state !== 'off'}
            isDisabled={controls.isSwitching}
            onChange={(isEnabled) => void controls.setEnabled(isEnabled)}
          />
          {fix && (
            <View style={styles.banner}>
              <Banner icon={TriangleAlert} {...fix} />
            </View>
          )}
        </View>
        {status.state === 'on' && (
          <ListRow
            icon={Pause}
            title={t('settings.detection.pause')}
            subtitle={t('settings.detection.pauseHint')}
            hasChevron
            onPress={controls.pause}
          />
        )}
        {status.state === 'paused' && (
          <ListRow
            icon={Play}
            title={t('settings.detection.resume')}
            tone="accent"
            onPress={controls.resume}
          />
        )}
        {locationAccess && (
          <ListRow
            icon={MapPin}
            title={t('settings.location.title')}
            subtitle={t(`settings.location.${locationAccess}`)}
            hasChevron
            onPress={controls.changeLocationAccess}
          />
        )}
        <ListRow
          icon={CalendarSync}
          title={t('rules.title')}
          subtitle={t('settings.detection.ruleCount', { count: ruleCount })}
          hasChevron
          onPress={() => router.navigate('/rules')}
        />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
