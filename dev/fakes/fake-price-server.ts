import type { Fetch } from '../../src/services/ports/system';

export type PriceServerBehavior =
  | 'available'
  | 'offline'
  | 'unresponsive'
  | 'rateLimited'
  | 'serviceError'
  | 'rejectedKey'
  | 'noOpenStation';

const OPEN_STATION_COUNT = 23;

function createReply(status: number, body: string) {
  return { ok: status === 200, status, text: async () => body };
}

function createErrorReply(message: string) {
  return createReply(200, JSON.stringify({ ok: false, status: 'error', message }));
}

/** Answers in the price service's format, so the real client and parser run against it. */
export class FakePriceServer {
  behavior: PriceServerBehavior = 'available';
  averagePrices = { e5: 1.829, e10: 1.769, diesel: 1.689 };
  readonly requestUrls: string[] = [];

  readonly fetch: Fetch = async (url, { signal }) => {
    this.requestUrls.push(url);
    switch (this.behavior) {
      case 'offline':
        throw new TypeError('Network request failed');
      case 'unresponsive':
        return new Promise((_resolve, reject) => {
          signal.addEventListener('abort', () => reject(new Error('The request was aborted')));
        });
      case 'rateLimited':
        return createReply(503, '<html><body>503 Service Temporarily Unavailable</body></html>');
      case 'serviceError':
        return createErrorReply('parameter error');
      case 'rejectedKey':
        return createErrorReply('Key existiert nicht oder ist deaktiviert');
      case 'noOpenStation':
      case 'available':
        return createReply(200, JSON.stringify({ ok: true, stations: this.buildStations() }));
    }
  };

  /** The prices spread evenly around `averagePrices`. */
  private buildStations() {
    return Array.from({ length: OPEN_STATION_COUNT }, (_, index) => {
      const offset = (index - (OPEN_STATION_COUNT - 1) / 2) / 100;
      return {
        dist: (index + 1) / 5,
        isOpen: this.behavior === 'available',
        e5: this.averagePrices.e5 + offset,
        e10: this.averagePrices.e10 + offset,
        diesel: this.averagePrices.diesel + offset,
      };
    });
  }
}
