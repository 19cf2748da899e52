import { calculateTripCost } from '../domain/cost';
import type { Trip } from '../domain/trip';
import type { Database, SqlValue } from './database';

/** `riderIds` and `note` are JSON. */
interface TripRow extends Omit<Trip, 'riderIds' | 'needsReview' | 'note'> {
  riderIds: string;
  needsReview: number;
  note: string;
}

const TRIP_PROJECTION = `
  trip.id, started_at_ms AS startedAtMs, ended_at_ms AS endedAtMs, distance_km AS distanceKm,
  rider_count AS riderCount, fuel_type AS fuelType, consumption_l100 AS consumptionL100,
  price_per_litre AS pricePerLitre, price_source AS priceSource, source, status,
  needs_review AS needsReview, note_json AS note, created_at_ms AS createdAtMs,
  updated_at_ms AS updatedAtMs,
  (SELECT json_group_array(rider_id) FROM trip_riders WHERE trip_id = trip.id) AS riderIds`;

/** `clauses` starts with FROM and names the trips table or view `trip`. */
export function queryTrips(
  database: Database,
  clauses: string,
  parameters: readonly SqlValue[] = [],
): Trip[] {
  return database
    .queryAll<TripRow>(`SELECT ${TRIP_PROJECTION} ${clauses}`, parameters)
    .map((row) => ({
      ...row,
      riderIds: (JSON.parse(row.riderIds) as string[]).sort(),
      needsReview: row.needsReview === 1,
      note: JSON.parse(row.note) as string | null,
    }));
}

/** In the order of `toColumnValues`. */
export const TRIP_COLUMNS = [
  'id',
  'started_at_ms',
  'ended_at_ms',
  'distance_km',
  'rider_count',
  'fuel_type',
  'consumption_l100',
  'price_per_litre',
  'price_source',
  'total_cost',
  'per_person_cost',
  'source',
  'status',
  'needs_review',
  'note_json',
  'created_at_ms',
  'updated_at_ms',
];

export function toColumnValues(trip: Trip): SqlValue[] {
  const cost = calculateTripCost(trip);
  return [
    trip.id,
    trip.startedAtMs,
    trip.endedAtMs,
    trip.distanceKm,
    trip.riderCount,
    trip.fuelType,
    trip.consumptionL100,
    trip.pricePerLitre,
    trip.priceSource,
    cost?.totalCost ?? null,
    cost?.perPersonCost ?? null,
    trip.source,
    trip.status,
    Number(trip.needsReview),
    JSON.stringify(trip.note),
    trip.createdAtMs,
    trip.updatedAtMs,
  ];
}
