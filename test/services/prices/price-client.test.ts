import { delay, http, HttpResponse } from 'msw';
import { setupServer } from 'msw/node';
import { FakeClock } from '../../../dev/fakes/fake-clock';
import { fetchPrices } from '../../../src/services/prices/price-client';

const MOCK_ORIGIN = 'http://127.0.0.1';
const server = setupServer();

beforeAll(() => server.listen());
afterEach(() => server.resetHandlers());
afterAll(() => server.close());

function requestPrices(resolver, clock = new FakeClock()) {
  server.use(http.get(`${MOCK_ORIGIN}/json/list.php`, resolver));
  const ports = {
    // Replacing the origin keeps a request that msw misses away from the real service.
    fetch: (url, options) => fetch(url.replace(/^https:\/\/[^/]+/, MOCK_ORIGIN), options),
    clock,
    config: { apiKey: null, appVersion: '1.2.3' },
  };
  const coordinates = { latitude: 52.520008, longitude: 13.404954 };
  return fetchPrices(ports, { coordinates, radiusKm: 10, apiKey: 'test-key' });
}

async function captureRequest() {
  let capturedRequest;
  await requestPrices(({ request }) => {
    capturedRequest = request;
    return HttpResponse.json({ ok: true, stations: [] });
  });
  return capturedRequest;
}

test('sends the position rounded to two decimals', async () => {
  const request = await captureRequest();

  expect(new URL(request.url).search).toBe(
    '?lat=52.52&lng=13.40&rad=10&sort=dist&type=all&apikey=test-key',
  );
});

test('names the app and its version in the User-Agent header', async () => {
  const request = await captureRequest();

  expect(request.headers.get('User-Agent')).toBe('FuelSplit/1.2.3');
});

test('returns the averages of a successful reply', async () => {
  const stations = [{ isOpen: true, dist: 1.2, diesel: 1.689 }];

  const reply = await requestPrices(() => HttpResponse.json({ ok: true, stations }));

  expect(reply.averages).toEqual({ diesel: { pricePerLitre: 1.689, stationCount: 1 } });
});

test('reports HTTP 503 with an HTML body as a service error', async () => {
  const reply = await requestPrices(() => HttpResponse.html('<h1>Busy</h1>', { status: 503 }));

  expect(reply).toEqual({ failure: 'serviceError' });
});

test('reports a network error as offline', async () => {
  expect(await requestPrices(() => HttpResponse.error())).toEqual({ failure: 'offline' });
});

test.each([
  [7999, null],
  [8000, 'serviceError'],
])('a reply after %d ms has the failure %s', async (latencyMs, expectedFailure) => {
  const clock = new FakeClock();

  const reply = await requestPrices(async () => {
    clock.advanceBy(latencyMs);
    await delay(0);
    return HttpResponse.json({ ok: true, stations: [] });
  }, clock);

  expect(reply.failure).toBe(expectedFailure);
});
