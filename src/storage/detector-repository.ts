import {
  getDetectorStatus,
  INITIAL_DETECTOR_STATE,
  type DetectorState,
  type DetectorStatus,
} from '../domain/detection/detector';
import type { Database } from './database';

/** The only stored positions: the recent track points, and the parked position in the summary. */
export function createDetectorRepository(database: Database) {
  return {
    hasState(): boolean {
      return database.queryAll('SELECT id FROM detector_state').length > 0;
    },

    getState(): DetectorState {
      const [row] = database.queryAll<{ trackPoints: string; summary: string }>(
        'SELECT track_points_json AS trackPoints, summary_json AS summary FROM detector_state',
      );
      return row
        ? { recentFixes: JSON.parse(row.trackPoints), summary: JSON.parse(row.summary) }
        : INITIAL_DETECTOR_STATE;
    },

    /** Cheaper than `getState`, because it leaves the track points unread. */
    getStatus(): DetectorStatus {
      const [row] = database.queryAll<{ status: string }>(
        "SELECT summary_json -> 'status' AS status FROM detector_state",
      );
      return row ? JSON.parse(row.status) : getDetectorStatus(INITIAL_DETECTOR_STATE);
    },

    saveState({ recentFixes, summary }: DetectorState): void {
      database.run(
        'INSERT OR REPLACE INTO detector_state (id, track_points_json, summary_json) VALUES (1, ?, ?)',
        [JSON.stringify(recentFixes), JSON.stringify(summary)],
      );
    },

    deleteState(): void {
      database.run('DELETE FROM detector_state');
    },
  };
}
