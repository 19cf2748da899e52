import { useKeepAwake } from 'expo-keep-awake';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import Square from 'lucide-react-native/icons/square';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/button';
import { RiderPicker } from '../../components/rider-picker';
import { Screen } from '../../components/screen';
import { HeroTheme, useIsShortWindow } from '../../components/theme';
import type { Trip } from '../../domain/trip';
import { useQuery } from '../../hooks/use-query';
import { useRiderPicker } from '../../hooks/use-rider-picker';
import { useRunAction } from '../../hooks/use-run-action';
import { useServices } from '../../hooks/use-services';
import { LiveCost } from './live-cost';
import { LiveTiles } from './live-tiles';
import { PriceBasis } from './price-basis';
import { ProblemBanner } from './problem-banner';
import { RecordingHeader } from './recording-header';
import { useEndedTripRedirect } from './use-ended-trip-redirect';
import { useStopTrip } from './use-stop-trip';

/** Mounted only while the screen is focused: a stack keeps a covered screen mounted. */
function DisplaySettings() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return <StatusBar style="light" />;
}

function RunningTrip({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const { recording } = useServices();
  const runAction = useRunAction();
  const stopTrip = useStopTrip();
  const isShortWindow = useIsShortWindow();
  const riderPickerProps = useRiderPicker(trip, (selection) =>
    runAction(() => recording.setRiders(selection)),
  );

  return (
    <Screen
      header={<RecordingHeader trip={trip} />}
      footer={<Button label={t('activeTrip.stop')} icon={Square} size="large" onPress={stopTrip} />}
    >
      <ProblemBanner />
      <LiveCost trip={trip} />
      <LiveTiles trip={trip} />
      {/* In a short window, the rider chips would push the attribution out of view. */}
      {isShortWindow && <PriceBasis trip={trip} />}
      <RiderPicker {...riderPickerProps} size="large" />
      {!isShortWindow && <PriceBasis trip={trip} />}
    </Screen>
  );
}

export function ActiveTripScreen() {
  const trip = useQuery(useServices().recording.getActiveTrip);
  const isFocused = useIsFocused();
  const [openedTrip] = useState(trip);
  // One late batch can end a detected trip and start the next.
  const isRunning = trip !== null && trip.id === openedTrip?.id;
  useEndedTripRedirect(openedTrip, !isRunning);

  return (
    <HeroTheme>
      {isFocused && <DisplaySettings />}
      {isRunning ? <RunningTrip trip={trip} /> : <Screen />}
    </HeroTheme>
  );
}
