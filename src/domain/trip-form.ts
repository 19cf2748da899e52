import {
  parseNumberInput,
  type NumberError,
  type NumberField,
  type NumberResult,
} from './number-input';
import type { RiderSelection } from './rider';
import type { PriceSource, Trip, TripInput } from './trip';
import type { FuelType, Vehicle } from './vehicle';

const NUMBER_FIELDS = ['distance', 'consumption', 'price'] as const satisfies NumberField[];
export type TripNumberField = (typeof NUMBER_FIELDS)[number];

/** A number field is null until the user types in it, and then holds the typed text. */
export interface TripFormValues extends RiderSelection, Record<TripNumberField, string | null> {
  startedAtMs: number;
  fuelType: FuelType;
  note: string;
}

/** The exact numbers behind the fields that the user has not typed in. */
export interface TripFormPrefill extends Record<TripNumberField, number | null> {
  priceSource: PriceSource | null;
}

export type TripFormErrors = Partial<Record<TripNumberField, NumberError>>;

/** `trip` is null when the form adds a trip. */
export function createTripFormValues(
  trip: Trip | null,
  vehicle: Vehicle,
  nowMs: number,
): TripFormValues {
  return {
    startedAtMs: trip?.startedAtMs ?? nowMs,
    riderCount: trip?.riderCount ?? 1,
    riderIds: trip?.riderIds ?? [],
    fuelType: (trip ?? vehicle).fuelType,
    note: trip?.note ?? '',
    distance: null,
    consumption: null,
    price: null,
  };
}

interface PrefillSources {
  trip: Trip | null;
  vehicle: Vehicle;
  /** The selected fuel type, and its current price. */
  fuelType: FuelType;
  currentPrice: { pricePerLitre: number; priceSource: PriceSource } | null;
}

/** A price from the service follows the selected fuel type; one that the driver typed does not. */
export function getTripFormPrefill({
  trip,
  vehicle,
  fuelType,
  currentPrice,
}: PrefillSources): TripFormPrefill {
  const keepsStoredPrice = trip?.fuelType === fuelType || trip?.priceSource === 'manual';
  const price = keepsStoredPrice ? trip : currentPrice;
  return {
    distance: trip?.distanceKm ?? null,
    consumption: (trip ?? vehicle).consumptionL100,
    price: price?.pricePerLitre ?? null,
    priceSource: price?.priceSource ?? null,
  };
}

function resolveNumber(
  field: TripNumberField,
  values: TripFormValues,
  prefill: TripFormPrefill,
): NumberResult {
  const prefilledValue = prefill[field];
  if (values[field] === null && prefilledValue !== null) {
    return { value: prefilledValue, error: null };
  }
  return parseNumberInput(field, values[field] ?? '');
}

export function validateTripForm(values: TripFormValues, prefill: TripFormPrefill): TripFormErrors {
  const errors: TripFormErrors = {};
  for (const field of NUMBER_FIELDS) {
    const { error } = resolveNumber(field, values, prefill);
    if (error !== null) {
      errors[field] = error;
    }
  }
  return errors;
}

/** Returns null while a field is invalid. */
export function toTripInput(values: TripFormValues, prefill: TripFormPrefill): TripInput | null {
  const distanceKm = resolveNumber('distance', values, prefill).value;
  const consumptionL100 = resolveNumber('consumption', values, prefill).value;
  const pricePerLitre = resolveNumber('price', values, prefill).value;
  if (distanceKm === null || consumptionL100 === null || pricePerLitre === null) {
    return null;
  }
  return {
    startedAtMs: values.startedAtMs,
    distanceKm,
    riderCount: values.riderCount,
    riderIds: values.riderIds,
    fuelType: values.fuelType,
    consumptionL100,
    pricePerLitre,
    priceSource: pricePerLitre === prefill.price ? prefill.priceSource : 'manual',
    note: values.note.trim() === '' ? null : values.note,
  };
}
