import type { ScenarioName } from '../../../dev/scenarios/scenarios';
import type { ScreenshotState } from '../screenshot-state';

function createState(
  name: string,
  scenarios: ScenarioName[],
  steps?: ScreenshotState['steps'],
): ScreenshotState {
  return { name: `active-trip-${name}`, scenarios, path: '/active-trip', steps };
}

export const states: ScreenshotState[] = [
  createState('recording', ['sample', 'liveTrip', 'sharedTrip']),
  createState('waiting-for-gps', ['empty', 'livePrice', 'startedTrip']),
  createState('signal-lost', ['sample', 'lostSignal', 'sharedTrip']),
  createState('detected', ['sample', 'detectedTrip']),
  createState('price-needed', ['empty', 'noKey', 'liveTrip']),
  createState('permission-missing', ['sample', 'liveTrip', 'locationDenied']),
  createState('approximate', ['empty', 'liveTrip', 'locationApproximate']),
  createState('long', ['sample', 'longLiveTrip']),
  createState('no-distance', ['empty', 'livePrice', 'startedTrip'], (page, t) =>
    page.getByRole('button', { name: t('activeTrip.stop') }).click(),
  ),
  {
    name: 'active-trip-distance-form',
    scenarios: ['empty', 'livePrice', 'startedTrip'],
    path: '/trip-distance',
    hasKeyboard: true,
  },
  {
    name: 'active-trip-start-blocked',
    scenarios: ['empty', 'livePrice', 'locationDenied'],
    path: '/',
    steps: (page, t) => page.getByRole('button', { name: t('home.startTrip') }).click(),
  },
];
