import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/durations';
import { DriveSimulator } from '../fakes/drive-simulator';
import type { Scenario, ScenarioContext } from './scenario';

interface Drive {
  distanceKm: number;
  speedKmh: number;
  /** The time between the last fix and the start of the app. */
  silenceMs?: number;
}

const COMMUTE: Drive = { distanceKm: 42.6, speedKmh: 67 };

/** Sets the clock back, calls `startRecording`, and drives up to the present. */
async function recordDrive(
  { ports: { clock }, services }: ScenarioContext,
  { distanceKm, speedKmh, silenceMs = 0 }: Drive,
  startRecording: () => Promise<unknown> = services.recording.startTrip,
) {
  const nowMs = clock.getTimeMs();
  clock.setTime(nowMs - silenceMs - Math.round((distanceKm / speedKmh) * HOUR_MS));
  await startRecording();
  await new DriveSimulator(services.recording, clock).drive(distanceKm, speedKmh);
  clock.setTime(nowMs);
}

export const RECORDING_SCENARIOS = {
  detectionOn: { label: 'Detection on', prepare: ({ services }) => services.detection.enable() },
  detectionPaused: {
    label: 'Detection paused',
    async prepare({ services: { detection, clock } }) {
      await detection.enable();
      await detection.pause(clock.getTimeMs() + 7 * DAY_MS);
    },
  },
  startedTrip: {
    label: 'Live trip without GPS yet',
    prepare: ({ services }) => services.recording.startTrip(),
  },
  liveTrip: { label: 'Live trip running', prepare: (context) => recordDrive(context, COMMUTE) },
  longLiveTrip: {
    label: 'Live trip of over an hour',
    prepare: (context) => recordDrive(context, { distanceKm: 148, speedKmh: 125 }),
  },
  lostSignal: {
    label: 'Live trip in a tunnel',
    prepare: (context) => recordDrive(context, { ...COMMUTE, silenceMs: 2 * MINUTE_MS }),
  },
  detectedTrip: {
    label: 'Detected trip running',
    prepare: (context) =>
      recordDrive(context, { distanceKm: 8.4, speedKmh: 48 }, context.services.detection.enable),
  },
  sharedTrip: {
    label: 'Named riders in the running trip',
    prepare({ services: { recording, riders } }) {
      const riderIds = riders
        .getRiders()
        .map(({ id }) => id)
        .slice(0, 3)
        .sort();
      recording.setRiders({ riderCount: 4, riderIds });
    },
  },
} satisfies Record<string, Scenario>;
