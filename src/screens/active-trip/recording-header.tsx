import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Satellite from 'lucide-react-native/icons/satellite';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/icon-button';
import { StatusPill } from '../../components/status-pill';
import { Text } from '../../components/text';
import { MIN_TARGET_SIZE, spacing } from '../../components/theme';
import { SECOND_MS } from '../../domain/durations';
import { getSignalStatus } from '../../domain/recording-status';
import type { Trip } from '../../domain/trip';
import { useLiveFigures } from '../../hooks/use-live-figures';
import { useNow } from '../../hooks/use-now';
import { useStoreValue } from '../../hooks/use-store-value';

const PILL_STYLES = {
  recording: { tone: 'accent', hasDot: true },
  detected: { tone: 'accent', hasDot: true },
  waitingForGps: { tone: 'neutral', icon: Satellite },
  signalLost: { tone: 'warning', icon: LocateOff },
  notRecording: { tone: 'warning', icon: TriangleAlert },
} as const;

type RecordingStatus = keyof typeof PILL_STYLES;

/** Memoised, because its parent renders every second and the status rarely changes. */
const StatusHeader = memo(function StatusHeader({ status }: { status: RecordingStatus }) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <IconButton
        label={t('activeTrip.minimize')}
        icon={ChevronDown}
        onPress={() => router.back()}
      />
      <View aria-live="polite" style={styles.status}>
        <StatusPill {...PILL_STYLES[status]} label={t(`activeTrip.status.${status}`)} />
        {(status === 'waitingForGps' || status === 'signalLost') && (
          <Text variant="footnote" tone="secondary" align="center" style={styles.hint}>
            {t(`activeTrip.signalHint.${status}`)}
          </Text>
        )}
      </View>
    </View>
  );
});

export function RecordingHeader({ trip }: { trip: Trip }) {
  const signalStatus = getSignalStatus(useLiveFigures(trip), useNow(SECOND_MS));
  const problem = useStoreValue('activeTripProblem');

  if (problem) {
    return <StatusHeader status="notRecording" />;
  }
  const isDetected = signalStatus === 'recording' && trip.source === 'auto';
  return <StatusHeader status={isDetected ? 'detected' : signalStatus} />;
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  status: { flex: 1, alignItems: 'center', marginRight: MIN_TARGET_SIZE, paddingTop: 7 },
  hint: { marginTop: spacing.sm, marginHorizontal: -spacing.xxxl, pointerEvents: 'none' },
});
