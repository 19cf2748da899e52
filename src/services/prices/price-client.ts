import type { Coordinates } from '../../domain/coordinates';
import { SECOND_MS } from '../../domain/durations';
import { parsePriceReply, type PriceReply } from '../../domain/prices/price-reply';
import type { Ports } from '../ports/ports';

const PRICE_SERVICE_URL = 'https://creativecommons.tankerkoenig.de/json/list.php';

const TIMEOUT_MS = 8 * SECOND_MS;
/** Two decimals are about 1 km. No more precise position leaves the phone. */
const POSITION_DECIMAL_COUNT = 2;

interface PriceRequest {
  coordinates: Coordinates;
  radiusKm: number;
  apiKey: string;
}

function buildRequestUrl({ coordinates, radiusKm, apiKey }: PriceRequest): string {
  const query = new URLSearchParams({
    lat: coordinates.latitude.toFixed(POSITION_DECIMAL_COUNT),
    lng: coordinates.longitude.toFixed(POSITION_DECIMAL_COUNT),
    rad: String(radiusKm),
    sort: 'dist',
    type: 'all',
    apikey: apiKey,
  });
  return `${PRICE_SERVICE_URL}?${query}`;
}

/** Makes one request and never rejects. */
export async function fetchPrices(
  { fetch, clock, config }: Pick<Ports, 'fetch' | 'clock' | 'config'>,
  request: PriceRequest,
): Promise<PriceReply> {
  const controller = new AbortController();
  const cancelTimeout = clock.startTimer(TIMEOUT_MS, () => controller.abort());
  try {
    const response = await fetch(buildRequestUrl(request), {
      headers: { 'User-Agent': `FuelSplit/${config.appVersion}` },
      signal: controller.signal,
    });
    return response.ok
      ? parsePriceReply(await response.text(), request.radiusKm)
      : { failure: 'serviceError' };
  } catch {
    // The error is dropped because its message can contain the URL, and with it the key.
    return { failure: controller.signal.aborted ? 'serviceError' : 'offline' };
  } finally {
    cancelTimeout();
  }
}
