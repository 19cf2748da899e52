import { DISTANCE_KM_RANGE, isInRange } from '../../domain/limits';
import { FIX_ACTIONS, type RecordingProblem } from '../../domain/recording-status';
import type { RiderSelection } from '../../domain/rider';
import type { Trip } from '../../domain/trip';
import type { Storage } from '../../storage/create-storage';
import type { Ports } from '../ports/ports';
import { findLiveTripProblem } from './permission-problems';
import type { RecordingEngine, RecordingParts } from './recording-engine';

/** Less than this is displayed as 0.0 km. */
const MIN_STOP_DISTANCE_KM = 0.05;

export type StartOutcome = { status: 'started' } | { status: 'blocked'; problem: RecordingProblem };

export type StopOutcome =
  | { status: 'completed'; tripId: string }
  /** The trip continues until `discardTrip` or `stopTripWithDistance`. */
  | { status: 'noDistance' }
  /** The trip has already ended, for example by the stop rule. */
  | { status: 'notRecording' };

export type RecordingService = ReturnType<typeof createRecordingService>;

/** The driver's operations on the active trip. Each fails without a change if its write fails. */
export function createRecordingService(
  { trips, commit }: Storage,
  { clock, permissions, notifications }: Ports,
  { recorder, pricing }: RecordingParts,
  engine: RecordingEngine,
) {
  function getExistingActiveTrip(): Trip {
    const trip = trips.getRecordingTrip();
    if (trip === null) {
      throw new Error("no trip has status 'recording'");
    }
    return trip;
  }

  /** Asks for "while using" only. Resolves with what still keeps a live trip from starting. */
  async function requestLocationPermission(): Promise<RecordingProblem | null> {
    await permissions.requestWhileUsingLocation();
    await engine.refresh();
    return findLiveTripProblem(await permissions.getState());
  }

  /** Without `distanceKm`, the trip keeps its measured distance. */
  async function completeTrip(distanceKm?: number): Promise<StopOutcome> {
    const { completedTrips } = recorder.stop((recordedTrips) =>
      recordedTrips.map((trip) => ({ ...trip, distanceKm: distanceKm ?? trip.distanceKm })),
    );
    await engine.synchronize();
    const [trip] = completedTrips;
    return trip ? { status: 'completed', tripId: trip.id } : { status: 'notRecording' };
  }

  return {
    handleEvents: engine.handleEvents,

    /** Its distance is as old as the query; the store's `liveFigures` has the current one. */
    getActiveTrip: trips.getRecordingTrip,

    subscribeToNotificationOpen: notifications.subscribeToOpen.bind(notifications),

    /** A detected trip that is running becomes the live trip, and a live trip just continues. */
    async startTrip(): Promise<StartOutcome> {
      const problem = await requestLocationPermission();
      if (problem) {
        return { status: 'blocked', problem };
      }
      await permissions.requestNotifications();
      // The trip has its known price already, so the screen does not wait for the network.
      void engine.refreshStartPrices(recorder.startLiveTrip());
      await engine.synchronize();
      return { status: 'started' };
    },

    /** Stops a live or a detected trip. */
    async stopTrip(): Promise<StopOutcome> {
      if (recorder.hasUnsavedInputs()) {
        await engine.applyClock();
      }
      if (recorder.hasUnsavedInputs()) {
        throw new Error('the trip cannot stop while its location batches cannot be written');
      }
      const { activeTrip } = recorder.getStatus();
      return activeTrip && activeTrip.distanceKm < MIN_STOP_DISTANCE_KM
        ? { status: 'noDistance' }
        : completeTrip();
    },

    async stopTripWithDistance(distanceKm: number): Promise<StopOutcome> {
      if (!isInRange(distanceKm, DISTANCE_KM_RANGE)) {
        throw new RangeError(`distanceKm must be above 0 and at most 2000, received ${distanceKm}`);
      }
      return completeTrip(distanceKm);
    },

    async discardTrip(): Promise<void> {
      recorder.stop(() => []);
      await engine.synchronize();
    },

    /** On a detected trip this counts as its review, so no commute rule replaces the riders. */
    setRiders({ riderCount, riderIds }: RiderSelection): void {
      const trip = getExistingActiveTrip();
      const updatedAtMs = clock.getTimeMs();
      commit(() =>
        trips.saveTrip({ ...trip, riderCount, riderIds, needsReview: false, updatedAtMs }),
      );
    },

    setPrice(pricePerLitre: number): void {
      pricing.setManualPrice(getExistingActiveTrip(), pricePerLitre);
    },

    /** Takes the action that `FIX_ACTIONS` names for `problem`. */
    async fixProblem(problem: RecordingProblem): Promise<void> {
      switch (FIX_ACTIONS[problem]) {
        case 'requestPermission':
          await requestLocationPermission();
          return;
        case 'openSettings':
          return problem === 'locationServicesOff'
            ? permissions.openLocationSettings()
            : permissions.openAppSettings();
        case 'retry':
          return engine.refresh();
      }
    },
  };
}
