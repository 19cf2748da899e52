import { calculateTripCost } from '../../domain/cost';
import type { Trip } from '../../domain/trip';
import type { Localization } from '../../i18n/localization';

/** The text for the share sheet. It omits the note, which is private. Null without a price. */
export function buildTripSummary(trip: Trip, { t, formatters }: Localization): string | null {
  const cost = calculateTripCost(trip);
  if (cost === null || trip.pricePerLitre === null) {
    return null;
  }
  const total = formatters.formatCurrency(cost.totalCost);
  const lines = [
    t('trip.summary.heading', { date: formatters.formatDate(trip.startedAtMs, 'date') }),
    t('trip.summary.formula', {
      distance: formatters.formatExactDistance(trip.distanceKm),
      consumption: formatters.formatConsumption(trip.consumptionL100),
      price: formatters.formatPrice(trip.pricePerLitre),
      fuel: t(`common.fuelType.${trip.fuelType}`),
      total,
    }),
  ];
  if (trip.riderCount > 1) {
    const riders = t('common.riderCount', { count: trip.riderCount });
    const share = formatters.formatCurrency(cost.perPersonCost);
    lines.push(t('trip.summary.split', { total, riders, share }));
  }
  if (trip.priceSource !== 'manual') {
    lines.push(t('trip.summary.attribution'));
  }
  return lines.join('\n');
}
