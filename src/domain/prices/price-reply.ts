import { isInRange, PRICE_PER_LITRE_RANGE } from '../limits';
import { roundToDecimals } from '../rounding';
import type { FuelType } from '../vehicle';
import { FEED_FUEL_TYPES, type RegionAverage } from './price-state';

export type PriceReply =
  | { failure: null; averages: Partial<Record<FuelType, RegionAverage>> }
  | { failure: 'offline' | 'serviceError' | 'rejectedKey' };

type JsonObject = Record<string, unknown>;

function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null;
}

function parseJsonObject(text: string): JsonObject | null {
  try {
    const value: unknown = JSON.parse(text);
    return isJsonObject(value) ? value : null;
  } catch {
    return null;
  }
}

/** The feed reports a missing price as null, 0, false or no field, and has outliers such as 9.999. */
function isPlausiblePrice(value: unknown): value is number {
  return typeof value === 'number' && isInRange(value, PRICE_PER_LITRE_RANGE);
}

function isOpenWithinRadius(station: JsonObject, radiusKm: number): boolean {
  const isOutside = typeof station.dist === 'number' && station.dist > radiusKm;
  return station.isOpen === true && !isOutside;
}

/** Reduces the body of a `list.php` reply to the mean price of each fuel type at open stations. */
export function parsePriceReply(body: string, radiusKm: number): PriceReply {
  const reply = parseJsonObject(body);
  if (reply?.ok !== true || !Array.isArray(reply.stations)) {
    // The service has no error codes. Its messages about a rejected key contain "Key" or "apikey".
    const isKeyError = typeof reply?.message === 'string' && /key/i.test(reply.message);
    return { failure: isKeyError ? 'rejectedKey' : 'serviceError' };
  }
  const openStations = reply.stations
    .filter(isJsonObject)
    .filter((station) => isOpenWithinRadius(station, radiusKm));

  const averages: Partial<Record<FuelType, RegionAverage>> = {};
  for (const fuelType of FEED_FUEL_TYPES) {
    const prices = openStations.map((station) => station[fuelType]).filter(isPlausiblePrice);
    if (prices.length > 0) {
      const mean = prices.reduce((sum, price) => sum + price, 0) / prices.length;
      averages[fuelType] = { pricePerLitre: roundToDecimals(mean, 3), stationCount: prices.length };
    }
  }
  return { failure: null, averages };
}
