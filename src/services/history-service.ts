import { getMonthStartMs, type MonthSummary } from '../domain/month-summary';
import type { Storage } from '../storage/create-storage';

const CHART_MONTH_COUNT = 6;

export function createHistoryService({ history }: Storage) {
  /** Covers the whole local month that contains `timeMs`. */
  function getMonthSummary(timeMs: number): MonthSummary {
    const monthStartMs = getMonthStartMs(timeMs);
    return { monthStartMs, ...history.getTotals(monthStartMs, getMonthStartMs(timeMs, 1)) };
  }

  return {
    getTripPage: history.getTripPage,
    getMonthSummary,

    /** The six months up to the one that contains `timeMs`, oldest first. */
    getChartMonths(timeMs: number): MonthSummary[] {
      return Array.from({ length: CHART_MONTH_COUNT }, (_, index) =>
        getMonthSummary(getMonthStartMs(timeMs, index + 1 - CHART_MONTH_COUNT)),
      );
    },
  };
}
