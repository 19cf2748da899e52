import { existsSync, readFileSync } from 'node:fs';

import Papa from 'papaparse';

import {
  type LocationFix,
  MOTION_ACTIVITIES,
  MOTION_CONFIDENCES,
  type MotionConfidence,
  type MotionEvent,
} from '../../src/domain/detection/events';

/** Both lists are in the order of their file, which is the order of delivery. */
export interface Trace {
  fixes: LocationFix[];
  motionEvents: MotionEvent[];
}

const FIX_COLUMNS = ['timestamp_ms', 'latitude', 'longitude', 'accuracy_m', 'speed_mps'] as const;
const ACTIVITY_COLUMNS = ['timestamp_ms', 'activity', 'confidence'] as const;

const WALKING_ALIASES = ['on_foot', 'running'];

// expo-location's thresholds for Android's confidence of 0 to 100.
const ANDROID_DETECTED_CONFIDENCE = 50;
const ANDROID_HIGH_CONFIDENCE = 75;

function readRows<Column extends string>(filePath: string, columns: readonly Column[]) {
  const { data, meta } = Papa.parse<Record<Column, string>>(readFileSync(filePath, 'utf8'), {
    header: true,
    delimiter: ',',
    skipEmptyLines: true,
  });
  const missingColumns = columns.filter((column) => !meta.fields?.includes(column));
  if (missingColumns.length > 0) {
    throw new Error(`filePath=${filePath} lacks the columns ${missingColumns.join(', ')}`);
  }
  return data;
}

function parseOptionalNumber(text: string): number | null {
  return text ? Number(text) : null;
}

function readFixes(filePath: string): LocationFix[] {
  return readRows(filePath, FIX_COLUMNS).map((row) => ({
    timestampMs: Number.parseFloat(row.timestamp_ms),
    latitude: Number.parseFloat(row.latitude),
    longitude: Number.parseFloat(row.longitude),
    accuracyM: parseOptionalNumber(row.accuracy_m),
    speedMps: parseOptionalNumber(row.speed_mps),
  }));
}

function convertAndroidConfidence(percentage: number): MotionConfidence {
  if (percentage >= ANDROID_HIGH_CONFIDENCE) {
    return 'high';
  }
  return percentage >= ANDROID_DETECTED_CONFIDENCE ? 'medium' : 'low';
}

function readMotionEvents(filePath: string): MotionEvent[] {
  return readRows(filePath, ACTIVITY_COLUMNS).map((row) => {
    const iosConfidence = MOTION_CONFIDENCES.find((level) => level === row.confidence);
    const confidence = iosConfidence ?? convertAndroidConfidence(Number(row.confidence));
    const isDetected = iosConfidence !== undefined || confidence !== 'low';
    const flags = row.activity
      .split('+')
      .map((flag) => (WALKING_ALIASES.includes(flag) ? 'walking' : flag));
    const activity = MOTION_ACTIVITIES.find((name) => isDetected && flags.includes(name));
    return { timestampMs: Number(row.timestamp_ms), activity: activity ?? 'unknown', confidence };
  });
}

/** Reads `<name>.csv` and, where it exists, `<name>.activity.csv`. Sentinel values are kept. */
export function readTrace(tracePath: string): Trace {
  const activityPath = `${tracePath.replace(/\.csv$/, '')}.activity.csv`;
  return {
    fixes: readFixes(tracePath),
    motionEvents: existsSync(activityPath) ? readMotionEvents(activityPath) : [],
  };
}
