import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { DAY_MS, MINUTE_MS } from '../../../src/domain/durations';
import { createDetectingPhone } from './create-test-phone';

// The car drives due north, so every fix has this longitude.
const EXACT_LONGITUDE = '13.4056789';
const ROUNDED_LONGITUDE = '13.406';

let directory;
let phone;

/** The database, its write-ahead log and its index. */
function isInDatabaseFiles(text) {
  return readdirSync(directory).some((name) =>
    readFileSync(path.join(directory, name)).includes(text),
  );
}

beforeEach(async () => {
  directory = mkdtempSync(path.join(tmpdir(), 'fuel-split-'));
  phone = await createDetectingPhone({ databasePath: path.join(directory, 'app.db') });
  phone.car.position = { latitude: 52.52, longitude: Number(EXACT_LONGITUDE) };
  await phone.car.drive(6);
});

afterEach(() => rmSync(directory, { recursive: true }));

test('the files hold track points during a trip', () => {
  expect(isInDatabaseFiles(EXACT_LONGITUDE)).toBe(true);
});

test.each([
  ['the stop rule', () => phone.car.standStill(6 * MINUTE_MS)],
  ['a stop by hand', () => phone.services.recording.stopTrip()],
  ['a discard', () => phone.services.recording.discardTrip()],
  ['switching detection off', () => phone.services.detection.disable()],
])('the files hold no track point after %s', async (_, endTrip) => {
  await endTrip();

  expect(isInDatabaseFiles(EXACT_LONGITUDE)).toBe(false);
});

describe('the parked position', () => {
  beforeEach(() => phone.car.standStill(6 * MINUTE_MS));

  test('is in the files while detection is on', () => {
    expect(isInDatabaseFiles(ROUNDED_LONGITUDE)).toBe(true);
  });

  test.each([
    ['switched off', () => phone.services.detection.disable()],
    ['paused', () => phone.services.detection.pause(phone.ports.clock.getTimeMs() + DAY_MS)],
  ])('is erased when detection is %s', async (_, endDetection) => {
    await endDetection();

    expect(isInDatabaseFiles(ROUNDED_LONGITUDE)).toBe(false);
  });
});
