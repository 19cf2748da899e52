import { isInRange, TIMESTAMP_MS_RANGE } from '../../domain/limits';
import type { DetectionStatus, RecordingProblem } from '../../domain/recording-status';
import type { Storage } from '../../storage/create-storage';
import type { Ports } from '../ports/ports';
import { findDetectionProblem, findLiveTripProblem } from './permission-problems';
import type { RecordingEngine, RecordingParts } from './recording-engine';
import type { RecordingService } from './recording-service';

export type DetectionService = ReturnType<typeof createDetectionService>;

/** Switches automatic detection. Screens read its status from the store's `detectionStatus`. */
export function createDetectionService(
  { records, store, commit }: Storage,
  { clock, permissions }: Ports,
  { monitor }: RecordingParts,
  engine: RecordingEngine,
  recording: RecordingService,
) {
  function saveChoice(autoDetect: boolean, pausedUntilMs: number | null): void {
    commit(() => {
      records.set('settings', { ...records.get('settings'), autoDetect });
      records.set('detectionPausedUntilMs', pausedUntilMs);
    });
  }

  /** Prompts in order, and stops at the first refusal. Motion and notifications are optional. */
  async function requestPermissions(): Promise<RecordingProblem | null> {
    await permissions.requestWhileUsingLocation();
    if (findLiveTripProblem(await permissions.getState()) === null) {
      await permissions.requestAlwaysLocation();
    }
    const problem = findDetectionProblem(await permissions.getState());
    if (problem === null) {
      await permissions.requestMotion();
      await permissions.requestNotifications();
    }
    return problem;
  }

  /** After a refusal, detection stays off and the status names the problem. */
  async function enable(): Promise<DetectionStatus> {
    // Prompts cause foreground events, which must not start a second attempt.
    monitor.setEnableBlocked(false);
    const problem = await requestPermissions();
    monitor.setEnableBlocked(problem !== null);
    if (problem === null) {
      saveChoice(true, null);
    }
    await engine.refresh();
    return store.get('detectionStatus');
  }

  return {
    enable,

    /** Completes a detected trip that is running, and erases the parked position. */
    async disable(): Promise<void> {
      saveChoice(false, null);
      monitor.setEnableBlocked(false);
      await engine.synchronize();
    },

    /** Like `disable`, but detection resumes at `untilMs` without the app being opened. */
    async pause(untilMs: number): Promise<void> {
      const nowMs = clock.getTimeMs();
      if (untilMs <= nowMs || !isInRange(untilMs, TIMESTAMP_MS_RANGE)) {
        throw new RangeError(`untilMs must be a timestamp after ${nowMs}, received ${untilMs}`);
      }
      commit(() => records.set('detectionPausedUntilMs', untilMs));
      await engine.synchronize();
    },

    async resume(): Promise<void> {
      commit(() => records.set('detectionPausedUntilMs', null));
      await engine.refresh();
    },

    /** Takes the action that `FIX_ACTIONS` names for `problem`. */
    async fixProblem(problem: RecordingProblem): Promise<void> {
      await (problem === 'permissionNeeded' ? enable() : recording.fixProblem(problem));
    },

    /** Prompts for "while using" if the system still asks, and otherwise opens its settings. */
    async changeLocationAccess(): Promise<void> {
      const problem = findLiveTripProblem(await permissions.getState());
      await (problem === null ? permissions.openAppSettings() : recording.fixProblem(problem));
    },

    /**
     * Runs on every foreground. A blocked `enable` finishes here once the driver has removed its
     * cause in the system settings.
     */
    async refreshStatus(): Promise<void> {
      await engine.refresh();
      const status = store.get('detectionStatus');
      if (monitor.isEnableBlocked() && status.state === 'off' && status.problem === null) {
        await enable();
      }
    },
  };
}
