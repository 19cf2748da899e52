import type { Page } from 'playwright-core';

import type { ScreenshotState } from '../screenshot-state';

const pressButton = (page: Page, name: string) => page.getByRole('button', { name }).last().click();
const fillField = (page: Page, name: string, text: string) =>
  page.getByRole('textbox', { name }).fill(text);

const TAB_STATES: ScreenshotState[] = [
  { name: 'riders-empty', scenarios: ['empty'], path: '/riders' },
  { name: 'riders-balances', scenarios: ['sample'], path: '/riders' },
  { name: 'riders-review', scenarios: ['sample', 'reviewBacklog'], path: '/riders' },
  {
    name: 'riders-mixed',
    scenarios: ['sample', 'mixedBalances', 'unpricedShare', 'riderWithoutTrips'],
    path: '/riders',
    steps: (page, t) => pressButton(page, t('riders.archivedRiders')),
  },
];

const RIDER_STATES: ScreenshotState[] = [
  { name: 'rider-open', scenarios: ['sample'], path: '/rider/anna' },
  { name: 'rider-settled', scenarios: ['sample'], path: '/rider/dana' },
  { name: 'rider-credit', scenarios: ['sample', 'mixedBalances'], path: '/rider/ben' },
  { name: 'rider-long-name', scenarios: ['sample', 'mixedBalances'], path: '/rider/max' },
  { name: 'rider-unpriced', scenarios: ['sample', 'unpricedShare'], path: '/rider/anna' },
  { name: 'rider-no-trips', scenarios: ['sample', 'riderWithoutTrips'], path: '/rider/emil' },
  { name: 'rider-not-found', scenarios: ['empty'], path: '/rider/anna' },
  {
    name: 'rider-statement-rows',
    scenarios: ['sample'],
    path: '/rider/dana',
    steps: (page) => page.getByRole('button', { name: /km/ }).last().scrollIntoViewIfNeeded(),
  },
  {
    name: 'rider-new-duplicate',
    scenarios: ['sample'],
    path: '/rider/new',
    async steps(page, t) {
      await fillField(page, t('rider.form.name'), 'anna');
      await pressButton(page, t('common.save'));
    },
  },
  { name: 'rider-edit', scenarios: ['sample'], path: '/rider/anna/edit' },
  {
    name: 'rider-delete',
    scenarios: ['sample'],
    path: '/rider/anna/edit',
    steps: (page, t) => pressButton(page, t('rider.form.delete')),
  },
];

const PAYMENT_STATES: ScreenshotState[] = [
  { name: 'payment-full', scenarios: ['sample'], path: '/rider/anna/payment' },
  {
    name: 'payment-credit',
    scenarios: ['sample'],
    path: '/rider/anna/payment',
    steps: (page, t) => fillField(page, t('rider.payment.amount'), '50'),
  },
  {
    name: 'payment-recorded',
    scenarios: ['sample'],
    path: '/rider/anna',
    async steps(page, t) {
      await pressButton(page, t('rider.settleUp.action'));
      await pressButton(page, t('rider.payment.record'));
      await pressButton(page, t('rider.payment.save'));
    },
  },
];

const SETTLE_UP_STATES: ScreenshotState[] = [
  {
    name: 'settle-up-giro-code',
    scenarios: ['sample', 'bankDetails'],
    path: '/rider/anna/settle-up',
  },
  { name: 'settle-up-no-details', scenarios: ['sample'], path: '/rider/anna/settle-up' },
  { name: 'settle-up-paypal', scenarios: ['sample', 'paypalOnly'], path: '/rider/anna/settle-up' },
  { name: 'settle-up-nothing-open', scenarios: ['sample'], path: '/rider/dana/settle-up' },
  {
    name: 'settle-up-unpriced',
    scenarios: ['sample', 'bankDetails', 'unpricedShare'],
    path: '/rider/anna/settle-up',
  },
  {
    name: 'settle-up-long-name',
    scenarios: ['sample', 'bankDetails', 'mixedBalances'],
    path: '/rider/max/settle-up',
  },
  { name: 'payout-details-filled', scenarios: ['sample', 'bankDetails'], path: '/payout-details' },
  {
    name: 'payout-details-errors',
    scenarios: ['empty'],
    path: '/payout-details',
    async steps(page, t) {
      await fillField(page, t('payoutDetails.iban'), 'DE89 3704 0044 0532 0130 01');
      await fillField(page, t('payoutDetails.paypalName'), 'erika@example.com');
      await pressButton(page, t('common.save'));
    },
  },
];

export const states = [...TAB_STATES, ...RIDER_STATES, ...PAYMENT_STATES, ...SETTLE_UP_STATES];
