import { screen } from 'expo-router/testing-library';

import { DriveSimulator } from '../../dev/fakes/drive-simulator';
import { buildRule } from '../support/build-rule';
import { PAYOUT_DETAILS, REFERENCE_STARTS } from '../support/reference-month';
import { renderApp } from '../support/render-app';

/** One rule, and 34 detected drives of 23.4 km at 7.0 L/100 km and €1.769. */
async function driveReferenceMonth({ ports, services }) {
  const { clock } = ports;
  const nowMs = clock.getTimeMs();
  clock.setTime(Date.parse('2026-12-01T06:00'));
  const riderIds = ['Anna', 'Ben', 'Cem'].map((name) => services.riders.addRider(name));
  services.commuteRules.saveRule(buildRule({ startMinute: 420, endMinute: 1080, riderIds }));
  services.payments.savePayoutDetails(PAYOUT_DETAILS);
  await services.detection.enable();

  const car = new DriveSimulator(services.recording, clock);
  for (const start of REFERENCE_STARTS) {
    clock.advanceTo(Date.parse(start));
    await car.driveAndPark(23.4);
  }
  clock.advanceTo(nowMs);
}

test('the reference month takes four taps from Home to a request for €24.63', async () => {
  const app = await renderApp({ prepare: driveReferenceMonth });

  await app.user.press(screen.getByLabelText('Riders'));
  await app.pressButton(/^Anna, .*34 trips/);
  await app.pressButton('Settle up');
  await app.pressButton('Send request');

  expect(app.ports.shareSheet.sharedTexts).toEqual([
    expect.stringContaining('https://paypal.me/Erika/24.63EUR'),
  ]);
});
