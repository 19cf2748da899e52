import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';

import type { ScreenshotState } from '../screenshot-state';

function acceptDetection(page: Page, t: TFunction) {
  return page.getByRole('button', { name: t('onboarding.detection.enable') }).click();
}

export const states: ScreenshotState[] = [
  { name: 'onboarding-fuel-type', scenarios: ['fresh'], path: '/onboarding' },
  { name: 'onboarding-consumption', scenarios: ['fresh'], path: '/onboarding/consumption' },
  {
    name: 'onboarding-consumption-invalid',
    scenarios: ['fresh'],
    path: '/onboarding/consumption',
    hasKeyboard: true,
    async steps(page, t) {
      await page.getByRole('radio', { name: t('vehicle.preset.custom') }).click();
      await page.getByRole('textbox', { name: t('vehicle.customLabel') }).fill('1.5');
      await page.getByRole('button', { name: t('onboarding.continue') }).click();
    },
  },
  { name: 'onboarding-detection', scenarios: ['fresh'], path: '/onboarding/detection' },
  {
    name: 'onboarding-detection-enabled',
    scenarios: ['fresh', 'detectionOn'],
    path: '/onboarding/detection',
  },
  {
    name: 'onboarding-always-denied',
    scenarios: ['fresh', 'denyAlwaysPrompt'],
    path: '/onboarding/detection',
    steps: acceptDetection,
  },
  {
    name: 'onboarding-location-denied',
    scenarios: ['fresh', 'denyLocationPrompt'],
    path: '/onboarding/detection',
    steps: acceptDetection,
  },
  {
    name: 'onboarding-declined',
    scenarios: ['fresh'],
    path: '/onboarding/detection',
    steps: (page, t) =>
      page.getByRole('button', { name: t('onboarding.detection.decline') }).click(),
  },
];
