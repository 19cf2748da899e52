export const MINUTES_PER_DAY = 24 * 60;

/** Minutes since midnight on the local clock. */
export function getMinuteOfDay(timeMs: number): number {
  const date = new Date(timeMs);
  return date.getHours() * 60 + date.getMinutes();
}

/** 1 is Monday and 7 is Sunday, on the local calendar. */
export function getIsoWeekday(timeMs: number): number {
  return new Date(timeMs).getDay() || 7;
}

/**
 * A timestamp with the given ISO weekday and local time, for formatters and pickers. It lies in
 * the first week of 2024, which starts on a Monday and has no daylight-saving change.
 */
export function getReferenceTimeMs({ weekday = 1, minuteOfDay = 0 }): number {
  return new Date(2024, 0, weekday, 0, minuteOfDay).getTime();
}
