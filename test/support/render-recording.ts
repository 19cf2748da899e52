import { act } from 'expo-router/testing-library';

import { DriveSimulator } from '../../dev/fakes/drive-simulator';
import { renderApp } from './render-app';

/** `renderApp` plus a simulated car that delivers its fixes to the running app. */
export async function renderAppWithCar(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp(options);
  const car = new DriveSimulator(app.services.recording, app.ports.clock);
  return {
    ...app,

    drive: (distanceKm: number, speedKmh?: number) => act(() => car.drive(distanceKm, speedKmh)),
    standStill: (durationMs: number) => act(() => car.standStill(durationMs)),
    enterForeground: () => act(async () => app.ports.lifecycle.enterForeground()),
  };
}

/** Active trip, opened by "Start trip" on Home. */
export async function renderLiveTrip(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderAppWithCar(options);
  await app.pressButton('Start trip');
  return app;
}

/** A `prepare` step that stores the fake service's prices as fetched `ageMs` ago. */
export async function seedSnapshot({ ports, services }, ageMs: number) {
  const nowMs = ports.clock.getTimeMs();
  ports.clock.setTime(nowMs - ageMs);
  await services.prices.refreshPrices();
  ports.clock.setTime(nowMs);
  ports.priceServer.requestUrls.length = 0;
}
