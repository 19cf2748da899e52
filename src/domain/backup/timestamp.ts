import { MINUTE_MS } from '../durations';
import { isInRange, TIMESTAMP_MS_RANGE } from '../limits';

const LOCAL_TIME_SOURCE = /(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(?::(\d\d)(?:[.,](\d+))?)?/.source;
const OFFSET_SOURCE = /Z|([+-])([01]\d|2[0-3])(?::?([0-5]\d))?/.source;
const LOCAL_TIME_PATTERN = new RegExp(`^${LOCAL_TIME_SOURCE}$`, 'i');
const TIMESTAMP_PATTERN = new RegExp(`^${LOCAL_TIME_SOURCE} ?(?:${OFFSET_SOURCE})$`, 'i');

export function formatTimestamp(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

/** Returns null unless `text` is an existing ISO 8601 date and time with `Z` or an offset. */
export function parseTimestamp(text: string): number | null {
  const match = TIMESTAMP_PATTERN.exec(text);
  if (match === null) {
    return null;
  }
  const [, date, time, seconds = '00', fraction = '', sign, hours = 0, minutes = 0] = match;
  const utcText = `${date}T${time}:${seconds}.${fraction.padEnd(3, '0').slice(0, 3)}Z`;
  const utcMs = Date.parse(utcText);
  // Date.parse reads 31 February as 3 March.
  if (Number.isNaN(utcMs) || formatTimestamp(utcMs) !== utcText) {
    return null;
  }
  const offsetMs = (Number(hours) * 60 + Number(minutes)) * MINUTE_MS;
  const timeMs = sign === '-' ? utcMs + offsetMs : utcMs - offsetMs;
  return isInRange(timeMs, TIMESTAMP_MS_RANGE) ? timeMs : null;
}

export function isTimestampWithoutOffset(text: string): boolean {
  return LOCAL_TIME_PATTERN.test(text);
}
