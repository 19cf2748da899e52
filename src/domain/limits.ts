/** Both bounds are inclusive. */
export interface Range {
  minimum: number;
  maximum: number;
}

/** `Number.MIN_VALUE` is the smallest positive number, so 0 is out of range. */
export const DISTANCE_KM_RANGE: Range = { minimum: Number.MIN_VALUE, maximum: 2000 };
export const CONSUMPTION_L100_RANGE: Range = { minimum: 2, maximum: 30 };
export const PRICE_PER_LITRE_RANGE: Range = { minimum: 0.5, maximum: 5 };
export const RIDER_COUNT_RANGE: Range = { minimum: 1, maximum: 9 };
export const PAYMENT_CENTS_RANGE: Range = { minimum: 1, maximum: 99_999_999 };
export const PAYMENT_EUROS_RANGE: Range = {
  minimum: PAYMENT_CENTS_RANGE.minimum / 100,
  maximum: PAYMENT_CENTS_RANGE.maximum / 100,
};

/** The years 1970 to 9999, which a four-digit ISO 8601 timestamp can hold. */
export const TIMESTAMP_MS_RANGE: Range = { minimum: 0, maximum: Date.UTC(10_000, 0, 1) - 1 };

export function isInRange(value: number, range: Range): boolean {
  return value >= range.minimum && value <= range.maximum;
}

export function isIntegerInRange(value: number, range: Range): boolean {
  return Number.isInteger(value) && isInRange(value, range);
}

export function clampToRange(value: number, range: Range): number {
  return Math.min(Math.max(value, range.minimum), range.maximum);
}
