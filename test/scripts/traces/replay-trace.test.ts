import { buildDrive } from '../../../dev/build-drive';
import { replayTrace } from '../../../scripts/traces/replay-trace';

// The route doubles back, so a lost row changes the distance.
const { fixes } = buildDrive([
  { distanceKm: 8, speedKmh: 60 },
  { distanceKm: -4, speedKmh: 60 },
]);

test.each([
  ['in order', fixes],
  ['repeated', [...fixes, ...fixes]],
  ['reversed', fixes.toReversed()],
  ['after one without a timestamp', [{ ...fixes[0], timestampMs: NaN }, ...fixes]],
])('stores one trip of 12 km for rows that are %s', async (_, rows) => {
  const trips = await replayTrace({ fixes: rows, motionEvents: [] });

  expect(trips).toMatchObject([{ distanceKm: expect.closeTo(12, 1) }]);
});
