import { MIN_TRIP_DISTANCE_M } from '../../domain/detection/constants';
import { MINUTE_MS } from '../../domain/durations';
import type { Storage } from '../../storage/create-storage';
import type { TrackerEvents } from '../ports/location-tracker';
import type { Ports } from '../ports/ports';
import { getDetectionChoice } from './detection-choice';
import type { RecordingNotifier } from './recording-notifier';
import type { StatusMonitor } from './status-monitor';
import type { TrackingController } from './tracking-controller';
import type { TripPricing } from './trip-pricing';
import type { TripChanges, TripRecorder } from './trip-recorder';

const TICK_INTERVAL_MS = MINUTE_MS;

export interface RecordingParts {
  recorder: TripRecorder;
  pricing: TripPricing;
  tracking: TrackingController;
  notifier: RecordingNotifier;
  monitor: StatusMonitor;
}

export type RecordingEngine = ReturnType<typeof createRecordingEngine>;

/** The trip is on disk before any effect runs, so a failed effect is logged and stops no other. */
export async function runEffect(effect: () => unknown): Promise<void> {
  try {
    await effect();
  } catch (error) {
    console.warn('A recording side effect failed', error);
  }
}

/** Feeds events to the recorder, and then brings hardware, prices and notifications up to date. */
export function createRecordingEngine(storage: Storage, { clock }: Ports, parts: RecordingParts) {
  const { recorder, pricing, tracking, notifier, monitor } = parts;
  let lastSynchronization = Promise.resolve();
  let lastPriceRefresh = Promise.resolve();
  let cancelTick: (() => void) | null = null;

  /** Ends a detected trip whose fixes have stopped. In Android's background, the next task does. */
  function scheduleTick(): void {
    const { phase, activeTrip } = recorder.getStatus();
    cancelTick?.();
    cancelTick =
      phase === 'idle' || activeTrip?.source === 'live'
        ? null
        : clock.startTimer(TICK_INTERVAL_MS, () => void runEffect(() => handleEvents({})));
  }

  /** Completes a detected trip and erases the parked position once detection is off or paused. */
  async function releaseDetector(): Promise<void> {
    if (
      getDetectionChoice(storage, clock).state !== 'on' &&
      storage.detector.hasState() &&
      recorder.getStatus().activeTrip?.source !== 'live'
    ) {
      const changes = recorder.stop((recordedTrips) =>
        recordedTrips.filter((trip) => trip.distanceKm * 1000 >= MIN_TRIP_DISTANCE_M),
      );
      await announceTrips(changes);
    }
  }

  async function applyEffects(): Promise<void> {
    await runEffect(releaseDetector);
    await runEffect(async () => {
      await monitor.loadPermissions();
      await tracking.apply(monitor.getPermittedChoice(), recorder.getStatus());
    });
    await runEffect(() => notifier.updateParkedReminder(recorder.getStatus().activeTrip));
    await runEffect(() => notifier.clearAttention(monitor.publishStatus()));
    await runEffect(scheduleTick);
  }

  /** Runs are queued, and each reads the state anew, so the last one leaves the right mode. */
  function synchronize(): Promise<void> {
    lastSynchronization = lastSynchronization.then(applyEffects);
    return lastSynchronization;
  }

  async function refreshStartPrices({ startedTrips }: TripChanges): Promise<void> {
    for (const trip of startedTrips) {
      // A headless task cannot wait for a new position, so it passes a recorded one.
      const position = trip.source === 'auto' ? recorder.getPosition() : undefined;
      lastPriceRefresh = runEffect(() => pricing.refreshStartPrice(trip, position));
      await lastPriceRefresh;
    }
  }

  async function announceTrips({ completedTrips }: TripChanges): Promise<void> {
    for (const { id } of completedTrips) {
      // Late batches can complete a trip while an overlapping handler still refreshes its price.
      await lastPriceRefresh;
      const trip = storage.trips.getTrip(id);
      await runEffect(() => trip && notifier.notifyTripRecorded(trip));
    }
  }

  /** Commits `events` before its first await. While detection is off or paused, it drops them. */
  async function processEvents(events: TrackerEvents): Promise<void> {
    if (monitor.getPermittedChoice().state !== 'on' && !storage.trips.getRecordingTrip()) {
      return synchronize();
    }
    const changes = recorder.applyInput({ ...events, nowMs: clock.getTimeMs() });
    await Promise.all([
      synchronize(),
      refreshStartPrices(changes).then(() => announceTrips(changes)),
    ]);
  }

  async function handleEvents(events: TrackerEvents): Promise<void> {
    // iOS reports a revoked permission as a task error, which arrives as an empty delivery.
    if (!events.fixes && !events.motionEvents) {
      monitor.invalidatePermissions();
    }
    await processEvents(events);
    await runEffect(() => notifier.notifyAttention(storage.store.get('detectionStatus')));
  }

  function applyClock(): Promise<void> {
    return runEffect(() => processEvents({}));
  }

  return {
    applyClock,
    handleEvents,
    synchronize,
    refreshStartPrices,

    /** Rechecks the permissions and the stop rule, and repeats the requests. Never rejects. */
    refresh(): Promise<void> {
      monitor.invalidatePermissions();
      tracking.invalidate();
      return applyClock();
    },
  };
}
