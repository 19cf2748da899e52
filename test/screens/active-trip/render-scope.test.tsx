import { seedSampleData } from '../../../dev/sample-data';
import * as textModule from '../../../src/components/text';
import { SECOND_MS } from '../../../src/domain/durations';
import { renderLiveTrip } from '../../support/render-recording';

// Every visible string passes through Text, so its calls show which components have rendered.
const textSpy = jest.spyOn(textModule, 'Text');

async function getTextsRenderedBy(action) {
  textSpy.mockClear();
  await action();
  const texts = textSpy.mock.calls.map(([{ children }]) => children);
  return new Set(texts.filter((text) => typeof text !== 'object'));
}

/** A live trip at 10 km and 10:00 minutes, with Home and its recent trips mounted below it. */
async function renderRunningTrip() {
  const app = await renderLiveTrip({
    prepare: ({ storage, ports }) => seedSampleData(storage, ports.clock.getTimeMs(), 5),
  });
  await app.drive(10);
  return app;
}

const HOME_CARD_TEXTS = ['Trip running', '10.1\u00a0km · since 09:41', '€1.25'];

test('a second re-renders only the time on Active trip', async () => {
  const app = await renderRunningTrip();

  const texts = await getTextsRenderedBy(() => app.advanceTime(SECOND_MS));

  expect(texts).toEqual(new Set(['Time', '10:01', 'min']));
});

test('a location batch re-renders only the live figures on Active trip', async () => {
  const app = await renderRunningTrip();

  const texts = await getTextsRenderedBy(() => app.drive(0.1));

  expect([...texts].filter((text) => !/\d/.test(text)).sort()).toEqual([
    'Distance',
    'Fuel cost so far',
    'Time',
    'Trip running',
    'km',
    'min',
  ]);
});

test('a second re-renders nothing on Home', async () => {
  const app = await renderRunningTrip();
  await app.pressButton('Minimise');

  const texts = await getTextsRenderedBy(() => app.advanceTime(SECOND_MS));

  expect(texts).toEqual(new Set());
});

test('a location batch re-renders only the trip card on Home', async () => {
  const app = await renderRunningTrip();
  await app.pressButton('Minimise');

  const texts = await getTextsRenderedBy(() => app.drive(0.1));

  expect(texts).toEqual(new Set(HOME_CARD_TEXTS));
});
