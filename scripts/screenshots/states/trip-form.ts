import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';

import type { TripNumberField } from '../../../src/domain/trip-form';
import type { ScreenshotState } from '../screenshot-state';

const scenarios: ScreenshotState['scenarios'] = ['sample', 'livePrice'];
const path = '/trip/new';

function fillField(page: Page, t: TFunction, field: TripNumberField, text: string) {
  return page.getByRole('textbox', { name: t(`trip.form.${field}`) }).fill(text);
}

async function saveDistance(page: Page, t: TFunction, distance = '100') {
  await fillField(page, t, 'distance', distance);
  await page.getByRole('button', { name: t('trip.form.save') }).click();
}

async function fillForm(page: Page, t: TFunction) {
  await page.getByRole('checkbox', { name: 'Anna' }).click();
  await page.getByRole('checkbox', { name: 'Ben' }).click();
  await fillField(page, t, 'distance', '100');
}

export const states: ScreenshotState[] = [
  { name: 'trip-form-new', scenarios: ['empty', 'livePrice'], path },
  { name: 'trip-form-filled', scenarios, path, steps: fillForm },
  { name: 'trip-form-keyboard', scenarios, path, steps: fillForm, hasKeyboard: true },
  { name: 'trip-form-price-required', scenarios: ['empty', 'offline'], path, steps: saveDistance },
  {
    name: 'trip-form-save-failed',
    scenarios: [...scenarios, 'failingWrites'],
    path,
    steps: saveDistance,
  },
  {
    name: 'trip-form-edit',
    scenarios: ['empty', 'exampleTrips', 'livePrice'],
    path: '/trip/live/edit',
    steps: (page, t) => fillField(page, t, 'distance', '162'),
  },
  {
    name: 'trip-form-nine-riders',
    scenarios: ['empty', 'exampleTrips'],
    path: '/trip/manual/edit',
  },
  {
    name: 'trip-form-errors',
    scenarios,
    path,
    async steps(page, t) {
      await fillField(page, t, 'consumption', '1.5');
      await fillField(page, t, 'price', '179');
      await saveDistance(page, t, '1.200');
    },
  },
  {
    name: 'trip-form-new-rider',
    scenarios,
    path,
    async steps(page, t) {
      await page.getByRole('button', { name: t('trip.riders.addName') }).click();
      await page.getByRole('textbox', { name: t('trip.riders.name') }).fill('Elif');
    },
  },
  {
    name: 'trip-form-unsaved-changes',
    scenarios,
    path,
    async steps(page, t) {
      await fillForm(page, t);
      await page.getByRole('button', { name: t('common.close') }).click();
    },
  },
];
