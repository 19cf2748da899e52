import { jest } from '@jest/globals';

import { MINUTE_MS } from '../../../src/domain/durations';
import { buildDrive, splitIntoBatches } from '../../../dev/build-drive';
import { createDetectingPhone } from './create-test-phone';

// The route doubles back, so a lost or misplaced batch changes the distance.
const BATCHES = splitIntoBatches(
  buildDrive([
    { distanceKm: 3, speedKmh: 50 },
    { durationMs: MINUTE_MS },
    { distanceKm: -2, speedKmh: 70 },
    { durationMs: 7 * MINUTE_MS },
  ]),
);

function deliverBatch(phone, { nowMs, ...events }) {
  phone.ports.clock.setTime(nowMs);
  return phone.deliver(events);
}

async function recordBatches(batches, beforeBatch = () => {}) {
  const phone = await createDetectingPhone();
  for (const batch of batches) {
    beforeBatch(phone);
    await deliverBatch(phone, batch);
  }
  return describeResult(phone);
}

function describeResult({ getTrips, ports }) {
  return {
    trips: getTrips().map(({ startedAtMs, endedAtMs, distanceKm, pricePerLitre }) => ({
      startedAtMs,
      endedAtMs,
      distanceKm,
      pricePerLitre,
    })),
    notificationTitles: ports.notifications.shown.map(({ title }) => title),
  };
}

let expectedResult;
beforeAll(async () => {
  expectedResult = await recordBatches(BATCHES);
});

test('clean delivery gives one trip and one notification', () => {
  expect(expectedResult.notificationTitles).toEqual(['Trip recorded: 5.0\u00a0km, €0.62']);
});

test('a cold start before every batch gives the same result', async () => {
  expect(await recordBatches(BATCHES, (phone) => phone.restart())).toEqual(expectedResult);
});

test('batches that are 4 minutes late give the same result', async () => {
  const batches = BATCHES.map((batch) => ({ ...batch, nowMs: batch.nowMs + 4 * MINUTE_MS }));

  expect(await recordBatches(batches, (phone) => phone.restart())).toEqual(expectedResult);
});

test('a cold start applies its batch before it compares the clock', async () => {
  const earlyBatches = BATCHES.slice(0, 10);
  const fixes = BATCHES.slice(10).flatMap((batch) => batch.fixes);
  const lateBatch = { nowMs: BATCHES.at(-1).nowMs + 30 * MINUTE_MS, fixes };
  const phone = await createDetectingPhone();
  for (const batch of earlyBatches) {
    await deliverBatch(phone, batch);
  }
  phone.ports.clock.setTime(lateBatch.nowMs);

  phone.restart();
  await deliverBatch(phone, lateBatch);

  expect(describeResult(phone)).toEqual(expectedResult);
});

test('repeated batches give the same result', async () => {
  expect(await recordBatches(BATCHES.flatMap((batch) => [batch, batch]))).toEqual(expectedResult);
});

test('shuffled batches give the same result', async () => {
  const batches = BATCHES.map((batch, index) => {
    const swappedBatch = BATCHES[index % 2 === 0 ? index + 1 : index - 1] ?? batch;
    return { nowMs: batch.nowMs + 10_000, fixes: swappedBatch.fixes.toReversed() };
  });

  expect(await recordBatches(batches)).toEqual(expectedResult);
});

test('a whole drive in one batch gives the same result', async () => {
  const fixes = BATCHES.flatMap((batch) => batch.fixes);

  expect(await recordBatches([{ nowMs: BATCHES.at(-1).nowMs, fixes }])).toEqual(expectedResult);
});

test('overlapping handlers give the same result', async () => {
  const phone = await createDetectingPhone();

  await Promise.all(BATCHES.map((batch) => deliverBatch(phone, batch)));

  expect(describeResult(phone)).toEqual(expectedResult);
  expect(phone.ports.locationTracker.request.mode).toBe('idle');
});

test('a cold start and a drive scan no table of trips', async () => {
  const phone = await createDetectingPhone();
  const { database } = phone.ports;
  const queryAll = jest.spyOn(database, 'queryAll');

  phone.restart();
  await phone.car.driveAndPark(2);

  const queries = new Map(queryAll.mock.calls.filter(([sql]) => /^SELECT/.test(sql.trim())));
  const planSteps = [...queries].flatMap(([sql, parameters]) =>
    database.queryAll(`EXPLAIN QUERY PLAN ${sql}`, parameters).map((row) => row.detail),
  );
  expect(planSteps.filter((step) => /^SCAN trips?$/.test(step))).toEqual([]);
});
