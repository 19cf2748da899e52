import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { calculateTripCost } from '../src/domain/cost';
import { HOUR_MS, MINUTE_MS } from '../src/domain/durations';
import type { Rider } from '../src/domain/rider';
import { roundToCents, roundToDecimals } from '../src/domain/rounding';
import type { Trip } from '../src/domain/trip';
import type { Storage } from '../src/storage/create-storage';

export const SAMPLE_RIDERS: Rider[] = ['Anna', 'Ben', 'Cem', 'Dana'].map((name) => ({
  id: name.toLowerCase(),
  name,
  isArchived: false,
}));

const COMMUTE_RIDER_IDS = [
  ['anna', 'ben', 'cem'],
  ['anna', 'ben'],
  ['anna'],
  ['anna', 'ben', 'cem'],
  ['anna', 'ben'],
];

type TripOutline = Pick<Trip, 'distanceKm' | 'riderIds' | 'source'> &
  Partial<Pick<Trip, 'note' | 'riderCount'>> & { startHour: number };

/** Two commutes on each working day and one or two trips at the weekend: about 50 a month. */
function getDayOutlines(day: Date): TripOutline[] {
  const dayOfMonth = day.getDate();
  if (day.getDay() === 6) {
    const distanceKm = 40 + ((dayOfMonth * 12 + day.getMonth() * 31) % 150);
    const note = dayOfMonth % 3 === 0 ? 'Weekend at the lake' : null;
    return [{ startHour: 10.1, distanceKm, riderIds: ['ben', 'dana'], source: 'live', note }];
  }
  if (day.getDay() === 0) {
    return dayOfMonth % 2 === 0
      ? [{ startHour: 15.5, distanceKm: 12.8, riderIds: [], riderCount: 2, source: 'manual' }]
      : [];
  }
  const riderIds = COMMUTE_RIDER_IDS[day.getDay() - 1] ?? [];
  return [
    { startHour: 17.2, distanceKm: 23.9, riderIds, source: 'auto' },
    { startHour: 7.7, distanceKm: 23.4, riderIds, source: 'auto' },
  ];
}

function buildSampleTrip(day: Date, { startHour, ...outline }: TripOutline, index: number): Trip {
  const startedAtMs = day.getTime() + Math.round(startHour * HOUR_MS);
  const endedAtMs = startedAtMs + Math.round(outline.distanceKm * 1.1) * MINUTE_MS;
  return {
    id: `sample-${index}`,
    startedAtMs,
    endedAtMs,
    riderCount: outline.riderIds.length + 1,
    fuelType: 'e10',
    consumptionL100: 7,
    pricePerLitre: roundToDecimals(1.769 + 0.08 * Math.sin(index / 25), 3),
    priceSource: outline.source === 'manual' ? 'manual' : 'live',
    status: 'completed',
    needsReview: false,
    note: null,
    createdAtMs: endedAtMs,
    updatedAtMs: endedAtMs,
    ...outline,
  };
}

/** Deterministic trips that ended before `nowMs`, newest first. */
export function generateSampleTrips(nowMs: number, tripCount: number): Trip[] {
  const trips: Trip[] = [];
  for (let day = startOfDay(nowMs); trips.length < tripCount; day = addDays(day, -1)) {
    for (const outline of getDayOutlines(day)) {
      const trip = buildSampleTrip(day, outline, trips.length);
      if (trip.endedAtMs <= nowMs) {
        trips.push(trip);
      }
    }
  }
  return trips.slice(0, tripCount);
}

function sumShareCents(trips: Trip[], riderId: string): number {
  const shares = trips
    .filter((trip) => trip.riderIds.includes(riderId))
    .map((trip) => calculateTripCost(trip)?.perPersonCost ?? 0);
  return roundToCents(shares.reduce((sum, share) => sum + share, 0));
}

/** A finished set-up with four riders and their trips. Dana is settled; the others owe for this month. */
export function seedSampleData(storage: Storage, nowMs: number, tripCount = 600): void {
  const trips = generateSampleTrips(nowMs, tripCount);
  storage.commit(() => {
    storage.records.set('settings', { ...storage.records.get('settings'), onboardingDone: true });
    SAMPLE_RIDERS.forEach(storage.riders.saveRider);
    trips.forEach(storage.trips.saveTrip);
    for (const { id } of SAMPLE_RIDERS) {
      const paidAtMs = id === 'dana' ? nowMs - HOUR_MS : startOfMonth(nowMs).getTime() - HOUR_MS;
      const paidTrips = trips.filter((trip) => trip.startedAtMs < paidAtMs);
      const amountCents = sumShareCents(paidTrips, id);
      if (amountCents > 0) {
        storage.payments.savePayment({ id: `payment-${id}`, riderId: id, amountCents, paidAtMs });
      }
    }
  });
}
