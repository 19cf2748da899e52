import { createFakePorts } from '../../dev/fakes/create-fake-ports';
import { openNodeDatabase } from '../../dev/node-database';
import { BATCH_INTERVAL_MS } from '../../src/domain/detection/constants';
import type { LocationFix, MotionEvent } from '../../src/domain/detection/events';
import { HOUR_MS } from '../../src/domain/durations';
import type { Trip } from '../../src/domain/trip';
import { createServices } from '../../src/services/create-services';
import { queryTrips } from '../../src/storage/trip-rows';
import type { Trace } from './read-trace';

interface Delivery {
  deliveredAtMs: number;
  fixes: LocationFix[];
  motionEvents: MotionEvent[];
}

/** Groups the rows into batches. A row is never delivered before the rows above it in its file. */
function createDeliveries(trace: Trace): Delivery[] {
  const deliveries = new Map<number, Delivery>();

  function addRows<Row extends { timestampMs: number }>(
    rows: Row[],
    selectList: (delivery: Delivery) => Row[],
  ): void {
    let newestAtMs = 0;
    for (const row of rows) {
      newestAtMs = row.timestampMs > newestAtMs ? row.timestampMs : newestAtMs;
      const deliveredAtMs = Math.ceil(newestAtMs / BATCH_INTERVAL_MS) * BATCH_INTERVAL_MS;
      const delivery = deliveries.get(deliveredAtMs) ?? {
        deliveredAtMs,
        fixes: [],
        motionEvents: [],
      };
      deliveries.set(deliveredAtMs, delivery);
      selectList(delivery).push(row);
    }
  }

  addRows(trace.fixes, (delivery) => delivery.fixes);
  addRows(trace.motionEvents, (delivery) => delivery.motionEvents);
  return [...deliveries.values()].sort((left, right) => left.deliveredAtMs - right.deliveredAtMs);
}

/** Feeds every row to the recorder on an empty database. Returns the stored trips, oldest first. */
export async function replayTrace(trace: Trace): Promise<Trip[]> {
  const deliveries = createDeliveries(trace);
  const ports = createFakePorts(openNodeDatabase());
  ports.clock.setTime(deliveries[0]?.deliveredAtMs ?? 0);
  const { recording, detection } = createServices(ports);
  await detection.enable();

  for (const { deliveredAtMs, ...events } of deliveries) {
    ports.clock.advanceTo(deliveredAtMs);
    await recording.handleEvents(events);
  }
  // A trace ends without the standstill that completes its last trip.
  ports.clock.advanceBy(HOUR_MS);
  await recording.handleEvents({});

  return queryTrips(ports.database, 'FROM visible_trips AS trip ORDER BY started_at_ms');
}
