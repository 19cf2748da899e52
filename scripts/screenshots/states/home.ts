import type { ScenarioName } from '../../../dev/scenarios/scenarios';
import type { ScreenshotState } from '../screenshot-state';

const HOME_SCENARIOS: Record<string, ScenarioName[]> = {
  fresh: ['sample', 'detectionOn'],
  'detection-paused': ['sample', 'detectionPaused'],
  'detection-needs-attention': ['sample', 'detectionOn', 'locationWhileUsing'],
  'no-trips': ['empty'],
  loading: ['empty', 'unresponsive'],
  offline: ['sample', 'cachedPrice', 'offline'],
  'service-error': ['sample', 'cachedPrice', 'serviceError'],
  'rejected-key': ['sample', 'cachedPrice', 'rejectedKey'],
  'missing-key': ['sample', 'noKey', 'manualPrice'],
  'no-open-station': ['sample', 'cachedPrice', 'noOpenStation'],
  'no-permission': ['empty', 'locationUndetermined'],
  'no-position': ['sample', 'cachedPrice', 'locationServicesOff'],
  'no-price': ['empty', 'offline'],
  'super-plus-no-price': ['empty', 'superPlus'],
  'super-plus': ['sample', 'superPlus', 'manualPrice'],
  'trip-running': ['sample', 'liveTrip', 'sharedTrip'],
  'trip-interrupted': ['empty', 'noKey', 'liveTrip', 'locationDenied'],
};

export const states: ScreenshotState[] = [
  ...Object.entries(HOME_SCENARIOS).map(([name, scenarios]) => ({
    name: `home-${name}`,
    scenarios,
    path: '/',
  })),
  {
    name: 'home-backup-reminder',
    scenarios: ['sample'],
    path: '/',
    steps: (page, t) =>
      page
        .getByText(t('home.backupReminder.title'))
        .evaluate((element) => element.scrollIntoView({ block: 'center' })),
  },
  { name: 'price-form', scenarios: ['empty', 'superPlus', 'manualPrice'], path: '/price' },
  {
    name: 'price-form-error',
    hasKeyboard: true,
    scenarios: ['empty', 'offline'],
    path: '/price',
    async steps(page, t) {
      await page.getByLabel(t('manualPrice.label')).fill('176,9');
      await page.getByLabel(t('manualPrice.label')).press('Enter');
    },
  },
];
