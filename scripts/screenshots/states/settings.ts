import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';

import type { ScreenshotState } from '../screenshot-state';

const path = '/settings';
const keyPath = '/settings/api-key';

function pressSwitch(page: Page, t: TFunction) {
  return page.getByRole('switch', { name: t('settings.detection.switch') }).click();
}

export const states: ScreenshotState[] = [
  { name: 'settings-detection-off', scenarios: ['empty', 'locationUndetermined'], path },
  { name: 'settings-detection-on', scenarios: ['sample', 'detectionOn'], path },
  { name: 'settings-detection-paused', scenarios: ['sample', 'detectionPaused'], path },
  { name: 'settings-detection-consent', scenarios: ['empty'], path, steps: pressSwitch },
  {
    name: 'settings-always-denied',
    scenarios: ['empty', 'denyAlwaysPrompt'],
    path,
    async steps(page, t) {
      await pressSwitch(page, t);
      await page.getByRole('button', { name: t('settings.detection.consent.confirm') }).click();
    },
  },
  {
    name: 'settings-location-denied',
    scenarios: ['empty', 'locationDenied'],
    path,
    steps: pressSwitch,
  },
  {
    name: 'settings-location-approximate',
    scenarios: ['empty', 'detectionOn', 'locationApproximate'],
    path,
  },
  {
    name: 'settings-location-services-off',
    scenarios: ['empty', 'detectionOn', 'locationServicesOff'],
    path,
  },
  {
    name: 'settings-data',
    scenarios: ['sample'],
    path,
    steps: (page, t) =>
      page.getByText(t('settings.version', { version: '1.0.0' })).scrollIntoViewIfNeeded(),
  },
  {
    name: 'settings-pause-picker',
    scenarios: ['empty', 'detectionOn'],
    path,
    steps: (page, t) => page.getByRole('button', { name: t('settings.detection.pause') }).click(),
  },
  { name: 'settings-vehicle', scenarios: ['empty'], path: '/settings/vehicle' },
  { name: 'settings-key-optional', scenarios: ['empty'], path: keyPath },
  {
    name: 'settings-key-required',
    scenarios: ['empty', 'noKey'],
    path: keyPath,
    async steps(page, t) {
      await page.getByRole('textbox').fill('fa4efa4e-0000');
      await page.getByRole('button', { name: t('settings.apiKey.save') }).click();
    },
  },
  { name: 'settings-key-saved', scenarios: ['empty', 'personalKey'], path: keyPath },
  {
    name: 'settings-key-rejected',
    scenarios: ['empty', 'personalKey', 'rejectedKey', 'livePrice'],
    path: keyPath,
  },
  { name: 'settings-privacy', scenarios: ['empty'], path: '/settings/privacy' },
  { name: 'settings-licenses', scenarios: ['empty'], path: '/settings/licenses' },
  { name: 'settings-license-text', scenarios: ['empty'], path: '/settings/licenses/0' },
];
