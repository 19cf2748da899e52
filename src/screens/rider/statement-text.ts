import type { Statement, StatementTrip } from '../../domain/statement';
import type { Localization } from '../../i18n/localization';
import { joinParagraphs } from './join-paragraphs';

interface StatementLine {
  label: string;
  value: string;
}

/** The summands and their total, which the screen and the shared text both print. */
export function getSummaryLines(statement: Statement, { t, formatters }: Localization) {
  const { carriedOverCents, trips, tripsCents, roundingCents, paidCents, openCents } = statement;
  const createLine = (label: string, amountCents: number): StatementLine => ({
    label,
    value: formatters.formatCents(amountCents),
  });
  const pricedTripCount = trips.filter((trip) => trip.shareCents !== null).length;

  return {
    summands: [
      createLine(t('rider.statement.carriedOver'), carriedOverCents),
      createLine(t('common.tripCount', { count: pricedTripCount }), tripsCents),
      ...(roundingCents === 0 ? [] : [createLine(t('rider.statement.rounding'), roundingCents)]),
      ...(paidCents === 0 ? [] : [createLine(t('rider.statement.paid'), -paidCents)]),
    ],
    total: createLine(
      t(openCents < 0 ? 'rider.statement.credit' : 'rider.statement.open'),
      Math.abs(openCents),
    ),
  };
}

export function formatShare(
  { shareCents }: StatementTrip,
  { t, formatters }: Localization,
): string {
  return shareCents === null ? t('common.priceNeeded') : formatters.formatCents(shareCents);
}

export function buildStatementText(
  statement: Statement,
  riderName: string,
  localization: Localization,
): string {
  const { t, formatters } = localization;
  const { formatCents, formatDate, formatDistance } = formatters;
  const { summands, total } = getSummaryLines(statement, localization);
  const month = formatDate(statement.monthStartMs, 'monthYear');
  const { unpricedTripCount } = statement;

  return joinParagraphs([
    [t('rider.statement.textTitle', { name: riderName, month })],
    statement.trips.map((trip) => {
      const date = formatDate(trip.startedAtMs, 'weekdayDayMonth');
      return `${date} · ${formatDistance(trip.distanceKm)} · ${formatShare(trip, localization)}`;
    }),
    statement.payments.map(({ paidAtMs, amountCents }) => {
      const date = formatDate(paidAtMs, 'weekdayDayMonth');
      return `${date} · ${t('rider.statement.paid')} · ${formatCents(-amountCents)}`;
    }),
    [...summands, total].map(({ label, value }) => `${label}: ${value}`),
    unpricedTripCount > 0 ? [t('rider.unpriced.message', { count: unpricedTripCount })] : [],
  ]);
}
