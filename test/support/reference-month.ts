import { buildTripAt, seedTrips } from './seed-trips';

const WORKING_DAYS = [1, 2, 3, 4, 7, 8, 9, 10, 11, 14, 15, 16, 17, 18, 21, 22, 23];

/** The local start times of 34 commutes in December 2026. */
export const REFERENCE_STARTS = WORKING_DAYS.flatMap((day) =>
  ['07:40', '17:10'].map((time) => `2026-12-${String(day).padStart(2, '0')}T${time}`),
);

export const PAYOUT_DETAILS = {
  accountHolder: 'Erika Müller',
  iban: 'DE89370400440532013000',
  paypalName: 'Erika',
};

/** Anna's exact share is €0.7244055. */
export function buildCommute(start: string, overrides = {}) {
  const commute = { distanceKm: 23.4, pricePerLitre: 1.769, riderCount: 4, riderIds: ['anna'] };
  return buildTripAt(start, { ...commute, ...overrides });
}

/** Anna owes €24.63. Ben, Cem and Dana have only what `otherTrips` give them. */
export function seedReferenceMonth(storage, otherTrips = []) {
  seedTrips(storage, [...REFERENCE_STARTS.map((start) => buildCommute(start)), ...otherTrips]);
}

export function recordPayment(services, amountCents, time = '2027-01-09T12:00', riderId = 'anna') {
  return services.payments.recordPayment({ riderId, amountCents, paidAtMs: Date.parse(time) });
}
