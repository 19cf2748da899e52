import type { Coordinates } from '../../src/domain/coordinates';
import { STOP_DURATION_MS } from '../../src/domain/detection/constants';
import type { LocationFix } from '../../src/domain/detection/events';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/domain/durations';
import type { TrackerEventHandler } from '../../src/services/ports/location-tracker';
import type { FakeClock } from './fake-clock';

const FIX_INTERVAL_MS = 2 * SECOND_MS;
const BATCH_INTERVAL_MS = 10 * SECOND_MS;
const KM_PER_DEGREE_LATITUDE = 111.195;
const DEFAULT_SPEED_KMH = 60;

export interface DriveSimulatorOptions {
  /** Simulated seconds per real second. By default the simulation does not wait at all. */
  speedFactor?: number;
}

/** Delivers a car's fixes in batches, as a background task would, and advances the clock. */
export class DriveSimulator {
  position: Coordinates = { latitude: 52.52, longitude: 13.405 };
  /** 1 is due north, -1 due south. */
  private direction = 1;
  private readonly recording: TrackerEventHandler;
  private readonly clock: Pick<FakeClock, 'getTimeMs' | 'advanceBy'>;
  private readonly speedFactor: number | undefined;

  constructor(
    recording: TrackerEventHandler,
    clock: Pick<FakeClock, 'getTimeMs' | 'advanceBy'>,
    options: DriveSimulatorOptions = {},
  ) {
    this.recording = recording;
    this.clock = clock;
    this.speedFactor = options.speedFactor;
  }

  /** Drives, and stands for long enough to end a detected trip. The next call drives back. */
  async driveAndPark(distanceKm: number, speedKmh = DEFAULT_SPEED_KMH): Promise<void> {
    await this.drive(distanceKm, speedKmh);
    await this.standStill(STOP_DURATION_MS + MINUTE_MS / 2);
    this.direction = -this.direction;
  }

  async drive(distanceKm: number, speedKmh = DEFAULT_SPEED_KMH): Promise<void> {
    const timestampMs = this.clock.getTimeMs();
    await this.recording.handleEvents({
      fixes: [this.createFix(timestampMs, speedKmh)],
      motionEvents: [{ timestampMs, activity: 'automotive', confidence: 'high' }],
    });
    await this.deliverBatches(Math.round((distanceKm / speedKmh) * HOUR_MS), speedKmh);
  }

  standStill(durationMs: number): Promise<void> {
    return this.deliverBatches(durationMs, 0);
  }

  private createFix(timestampMs: number, speedKmh: number): LocationFix {
    return { ...this.position, timestampMs, accuracyM: 5, speedMps: speedKmh / 3.6 };
  }

  /** Continues at `speedKmh` without a motion event, with one batch for each 10 s. */
  async deliverBatches(durationMs: number, speedKmh: number): Promise<void> {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += BATCH_INTERVAL_MS) {
      const batchDurationMs = Math.min(BATCH_INTERVAL_MS, durationMs - elapsedMs);
      const fixes = this.moveCar(batchDurationMs, speedKmh);
      this.clock.advanceBy(batchDurationMs);
      await this.recording.handleEvents({ fixes });
      if (this.speedFactor !== undefined) {
        const delayMs = batchDurationMs / this.speedFactor;
        await new Promise((resolve) => setTimeout(resolve, delayMs));
      }
    }
  }

  /** Returns the fixes of the next `durationMs`. */
  private moveCar(durationMs: number, speedKmh: number): LocationFix[] {
    const startAtMs = this.clock.getTimeMs();
    const fixes: LocationFix[] = [];
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += FIX_INTERVAL_MS) {
      const stepMs = Math.min(FIX_INTERVAL_MS, durationMs - elapsedMs);
      const stepDegrees = (this.direction * speedKmh * stepMs) / HOUR_MS / KM_PER_DEGREE_LATITUDE;
      this.position = { ...this.position, latitude: this.position.latitude + stepDegrees };
      fixes.push(this.createFix(startAtMs + elapsedMs + stepMs, speedKmh));
    }
    return fixes;
  }
}
