import { openNodeApp } from '../../dev/node-app';
import { BATCH_INTERVAL_MS, MAX_DELIVERY_DELAY_MS } from '../../src/domain/detection/constants';
import type { LocationFix, MotionEvent } from '../../src/domain/detection/events';
import { HOUR_MS } from '../../src/domain/durations';
import { isInRange, TIMESTAMP_MS_RANGE } from '../../src/domain/limits';
import type { Trip } from '../../src/domain/trip';
import { queryTrips } from '../../src/storage/trip-rows';
import type { Trace } from './read-trace';

interface Delivery {
  deliveredAtMs: number;
  fixes: LocationFix[];
  motionEvents: MotionEvent[];
}

/** With the wait for its batch, a row is then at most MAX_DELIVERY_DELAY_MS late. */
const MAX_ROW_DELAY_MS = MAX_DELIVERY_DELAY_MS - BATCH_INTERVAL_MS;

/** Groups the rows into batches. A row waits for the rows above it, for up to MAX_ROW_DELAY_MS. */
function createDeliveries(trace: Trace): Delivery[] {
  const deliveries = new Map<number, Delivery>();

  function addRows<Row extends { timestampMs: number }>(
    rows: Row[],
    selectList: (delivery: Delivery) => Row[],
  ): void {
    let newestAtMs = 0;
    for (const row of rows.filter(({ timestampMs }) =>
      isInRange(timestampMs, TIMESTAMP_MS_RANGE),
    )) {
      newestAtMs = Math.max(newestAtMs, row.timestampMs);
      const readyAtMs = Math.min(newestAtMs, row.timestampMs + MAX_ROW_DELAY_MS);
      const deliveredAtMs = Math.ceil(readyAtMs / BATCH_INTERVAL_MS) * BATCH_INTERVAL_MS;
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
  const { ports, services } = openNodeApp();
  const { recording, detection } = services;
  ports.clock.setTime(deliveries[0]?.deliveredAtMs ?? 0);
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
