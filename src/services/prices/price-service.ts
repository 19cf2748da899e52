import type { Coordinates } from '../../domain/coordinates';
import { isInRange, PRICE_PER_LITRE_RANGE } from '../../domain/limits';
import { isDemoApiKey } from '../../domain/prices/api-key';
import {
  applyAverages,
  applyFailure,
  hasLiveSnapshot,
  isRequestAllowed,
  selectCurrentPrice,
  type CurrentPrice,
  type FuelPriceState,
  type PriceFailure,
  type PriceState,
} from '../../domain/prices/price-state';
import type { FuelType } from '../../domain/vehicle';
import type { Storage } from '../../storage/create-storage';
import type { Ports } from '../ports/ports';
import type { PositionResult } from '../ports/position';
import { fetchPrices } from './price-client';

export type RefreshOutcome = 'updated' | 'failed' | 'rateLimited' | 'notNeeded';

export interface PriceStatus extends Pick<FuelPriceState, 'manualPrice' | 'failure'> {
  currentPrice: CurrentPrice | null;
}

export type PriceService = ReturnType<typeof createPriceService>;

export function createPriceService({ records, store, commit }: Storage, ports: Ports) {
  const { clock, config, permissions, position } = ports;
  let pendingRefresh: Promise<RefreshOutcome> | null = null;

  function getApiKey(): string | null {
    const apiKey = records.get('personalApiKey') ?? config.apiKey;
    return apiKey !== null && !isDemoApiKey(apiKey) ? apiKey : null;
  }

  function updatePriceState(update: (state: PriceState) => PriceState): void {
    commit(() => records.set('priceState', update(records.get('priceState'))));
  }

  function storeFailure(failure: PriceFailure): 'failed' {
    updatePriceState((state) => applyFailure(state, failure));
    return 'failed';
  }

  function getPriceStatus(fuelType: FuelType): PriceStatus {
    const state = records.get('priceState')[fuelType];
    const isKeyMissing = fuelType !== 'superplus' && getApiKey() === null;
    return {
      currentPrice: selectCurrentPrice(state, clock.getTimeMs()),
      manualPrice: state.manualPrice,
      failure: isKeyMissing ? 'missingKey' : state.failure,
    };
  }

  async function requestPrices(apiKey: string, coordinates?: Coordinates): Promise<RefreshOutcome> {
    const positionResult: PositionResult = coordinates
      ? { status: 'available', coordinates }
      : await position.getPosition();
    if (positionResult.status !== 'available') {
      return storeFailure(positionResult.status === 'noPermission' ? 'noPermission' : 'noPosition');
    }
    // Stored before the request, so that a failure or a process kill counts towards the limit.
    records.set('lastPriceRequestAtMs', clock.getTimeMs());
    const { radiusKm } = records.get('settings');
    const reply = await fetchPrices(ports, {
      coordinates: positionResult.coordinates,
      radiusKm,
      apiKey,
    });
    if (reply.failure !== null) {
      return storeFailure(reply.failure);
    }
    const origin = { radiusKm, fetchedAtMs: clock.getTimeMs() };
    updatePriceState((state) => applyAverages(state, reply.averages, origin));
    return reply.averages[records.get('vehicle').fuelType] ? 'updated' : 'failed';
  }

  /**
   * Requests prices at `coordinates`, or at the phone's position. Concurrent callers share one
   * request. Rejects only when the database cannot be written.
   */
  async function refreshPrices(coordinates?: Coordinates): Promise<RefreshOutcome> {
    if (pendingRefresh !== null) {
      return pendingRefresh;
    }
    if (records.get('vehicle').fuelType === 'superplus') {
      return 'notNeeded';
    }
    const apiKey = getApiKey();
    if (apiKey === null) {
      return 'failed';
    }
    if (!isRequestAllowed(records.get('lastPriceRequestAtMs'), clock.getTimeMs())) {
      return 'rateLimited';
    }
    store.set('isRefreshingPrice', true);
    pendingRefresh = requestPrices(apiKey, coordinates).finally(() => {
      pendingRefresh = null;
      store.set('isRefreshingPrice', false);
    });
    return pendingRefresh;
  }

  return {
    getPriceStatus,
    refreshPrices,

    getCurrentPrice(fuelType: FuelType): CurrentPrice | null {
      return getPriceStatus(fuelType).currentPrice;
    },

    async refreshStalePrices(): Promise<RefreshOutcome> {
      const state = records.get('priceState')[records.get('vehicle').fuelType];
      const isCurrent =
        hasLiveSnapshot(state, clock.getTimeMs()) &&
        state.snapshot?.radiusKm === records.get('settings').radiusKm;
      return isCurrent ? 'notNeeded' : refreshPrices();
    },

    /** Asks for "while using" and refreshes, or opens the settings where no prompt can help. */
    async requestLocationAccess(): Promise<void> {
      const { location, areLocationServicesEnabled } = await permissions.getState();
      if (!areLocationServicesEnabled) {
        return permissions.openLocationSettings();
      }
      if (location === 'denied') {
        return permissions.openAppSettings();
      }
      await permissions.requestWhileUsingLocation();
      await refreshPrices();
    },

    /** The price applies until the next snapshot of this fuel type arrives. */
    setManualPrice(
      fuelType: FuelType,
      pricePerLitre: number,
      enteredAtMs = clock.getTimeMs(),
    ): void {
      if (!isInRange(pricePerLitre, PRICE_PER_LITRE_RANGE)) {
        throw new RangeError(`pricePerLitre must be 0.5..5, received ${pricePerLitre}`);
      }
      const manualPrice = { pricePerLitre, enteredAtMs };
      updatePriceState((state) => ({
        ...state,
        [fuelType]: { ...state[fuelType], manualPrice, isManualPriceNewer: true },
      }));
    },

    hasBuildApiKey(): boolean {
      return config.apiKey !== null && !isDemoApiKey(config.apiKey);
    },

    getPersonalApiKey(): string | null {
      return records.get('personalApiKey');
    },

    /** `apiKey` is a result of `parseApiKey`, or null to use the key of the build. */
    setPersonalApiKey(apiKey: string | null): void {
      commit(() => {
        records.set('personalApiKey', apiKey);
        updatePriceState((state) => applyFailure(state, null));
      });
    },
  };
}
