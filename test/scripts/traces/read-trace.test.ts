import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { readTrace } from '../../../scripts/traces/read-trace';

const FIX_HEADER = 'timestamp_ms,latitude,longitude,accuracy_m,speed_mps';

let directory;
beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'trace-'));
});
afterEach(() => rmSync(directory, { recursive: true }));

function writeFile(name, ...lines) {
  const filePath = path.join(directory, name);
  writeFileSync(filePath, `${lines.join('\r\n')}\r\n`);
  return filePath;
}

test('reads fixes in file order and keeps sentinel values', () => {
  const tracePath = writeFile('a.csv', FIX_HEADER, '2000.5,50.1,8.7,5,-1', '1000,50.2,8.8,0,');

  expect(readTrace(tracePath)).toEqual({
    fixes: [
      { timestampMs: 2000.5, latitude: 50.1, longitude: 8.7, accuracyM: 5, speedMps: -1 },
      { timestampMs: 1000, latitude: 50.2, longitude: 8.8, accuracyM: 0, speedMps: null },
    ],
    motionEvents: [],
  });
});

test.each([
  ['automotive+stationary,high', 'automotive', 'high'],
  ['none,high', 'unknown', 'high'],
  ['running,low', 'walking', 'low'],
  ['on_foot,75', 'walking', 'high'],
  ['cycling,50', 'cycling', 'medium'],
  ['cycling,49', 'unknown', 'low'],
  ['tilting,100', 'unknown', 'high'],
])('maps the activity row %s to %s with %s confidence', (row, activity, confidence) => {
  writeFile('a.activity.csv', 'timestamp_ms,activity,confidence', `1000,${row}`);

  expect(readTrace(writeFile('a.csv', FIX_HEADER)).motionEvents).toEqual([
    { timestampMs: 1000, activity, confidence },
  ]);
});

test('names the columns that a file lacks', () => {
  const tracePath = writeFile('a.csv', 'timestamp_ms,latitude,longitude');

  expect(() => readTrace(tracePath)).toThrow('lacks the columns accuracy_m, speed_mps');
});
