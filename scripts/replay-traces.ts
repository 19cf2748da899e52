// Usage: npm run -s replay:traces -- a.csv b.csv …
// Prints one JSON line per trace, with the trips that the recorder stored.
import { readTrace } from './traces/read-trace';
import { replayTrace } from './traces/replay-trace';

async function printTrips(tracePaths: string[]): Promise<void> {
  if (tracePaths.length === 0) {
    throw new Error('expected at least one trace path: npm run -s replay:traces -- a.csv');
  }
  for (const file of tracePaths) {
    const trips = (await replayTrace(readTrace(file))).map((trip) => ({
      startedAt: new Date(trip.startedAtMs).toISOString(),
      endedAt: new Date(trip.endedAtMs).toISOString(),
      distanceKm: Number(trip.distanceKm.toFixed(3)),
    }));
    console.log(JSON.stringify({ file, trips }));
  }
}

printTrips(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
