import * as v from 'valibot';
import { calculateTripCost } from '../cost';
import { PRICE_SOURCES, TRIP_SOURCES, type Trip } from '../trip';
import { findInvalidTripField, type ValidatedTripField } from '../trip-validation';
import { FUEL_TYPES } from '../vehicle';
import { BackupError, type EntryLocation, type ValueProblem } from './backup-error';
import { formatTimestamp } from './timestamp';
import {
  createEnumSchema,
  idSchema,
  parseValue,
  riderIdsSchema,
  timestampSchema,
} from './value-schemas';

/** Checks types only: `findInvalidTripField` holds the ranges. The file's costs are not read. */
const tripSchema = v.object({
  id: idSchema,
  startedAt: timestampSchema,
  endedAt: timestampSchema,
  distanceKm: v.number(),
  riders: v.number(),
  fuelType: createEnumSchema(FUEL_TYPES),
  consumptionL100: v.number(),
  pricePerLitre: v.nullish(v.number(), null),
  priceSource: v.nullish(createEnumSchema(PRICE_SOURCES), null),
  source: createEnumSchema(TRIP_SOURCES),
  status: createEnumSchema(['recording', 'completed']),
  note: v.nullish(v.string(), null),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  riderIds: riderIdsSchema,
  needsReview: v.nullish(v.boolean(), false),
});

export function toBackupTrip(trip: Trip) {
  const cost = calculateTripCost(trip);
  return {
    id: trip.id,
    startedAt: formatTimestamp(trip.startedAtMs),
    endedAt: formatTimestamp(trip.endedAtMs),
    distanceKm: trip.distanceKm,
    riders: trip.riderCount,
    fuelType: trip.fuelType,
    consumptionL100: trip.consumptionL100,
    pricePerLitre: trip.pricePerLitre,
    priceSource: trip.priceSource,
    totalCost: cost?.totalCost ?? null,
    perPersonCost: cost?.perPersonCost ?? null,
    source: trip.source,
    status: trip.status,
    note: trip.note,
    createdAt: formatTimestamp(trip.createdAtMs),
    updatedAt: formatTimestamp(trip.updatedAtMs),
    riderIds: trip.riderIds,
    needsReview: trip.needsReview,
  } satisfies v.InferInput<typeof tripSchema> & Record<'totalCost' | 'perPersonCost', unknown>;
}

function fromBackupTrip(entry: v.InferOutput<typeof tripSchema>): Trip {
  return {
    id: entry.id,
    startedAtMs: entry.startedAt,
    endedAtMs: entry.endedAt,
    distanceKm: entry.distanceKm,
    riderCount: entry.riders,
    fuelType: entry.fuelType,
    consumptionL100: entry.consumptionL100,
    pricePerLitre: entry.pricePerLitre,
    priceSource: entry.priceSource,
    source: entry.source,
    // A recording cannot resume from a file: it becomes a completed trip in the review list.
    status: 'completed',
    needsReview: entry.needsReview || entry.status === 'recording',
    note: entry.note,
    createdAtMs: entry.createdAt,
    updatedAtMs: entry.updatedAt,
    riderIds: entry.riderIds.sort(),
  };
}

function describeInvalidField(trip: Trip, field: ValidatedTripField): Omit<ValueProblem, 'entry'> {
  switch (field) {
    case 'endedAtMs':
      // timestampSchema has checked the range, so only the order can be wrong.
      return { kind: 'endBeforeStart', field: 'endedAt', value: formatTimestamp(trip.endedAtMs) };
    case 'priceSource': {
      const missingField = trip.priceSource === null ? 'priceSource' : 'pricePerLitre';
      return { kind: 'missingValue', field: missingField, value: null };
    }
    case 'riderIds':
      return { kind: 'riderIdsMismatch', field, value: trip.riderIds };
    case 'riderCount':
      return { kind: 'invalidValue', field: 'riders', value: trip.riderCount };
    default:
      return { kind: 'invalidValue', field, value: trip[field] };
  }
}

export function parseBackupTrip(input: unknown, entry: EntryLocation): Trip {
  const trip = fromBackupTrip(parseValue(tripSchema, input, entry));
  const invalidField = findInvalidTripField(trip);
  if (invalidField !== null) {
    throw new BackupError({ ...describeInvalidField(trip, invalidField), entry });
  }
  return trip;
}
