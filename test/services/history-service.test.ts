import { jest } from '@jest/globals';
import { roundToCents } from '../../src/domain/rounding';
import { createTestServices } from '../support/create-test-services';
import { buildTripAt, seedTrips } from '../support/seed-trips';

const JANUARY_MS = Date.parse('2027-01-11T09:41');

function createServicesWithTrips(trips) {
  const context = createTestServices();
  seedTrips(context.storage, trips);
  return { ...context, history: context.services.history };
}

const getIds = (trips) => trips.map((trip) => trip.id);

describe('getTripPage', () => {
  test('starts with the newest trips', () => {
    const { history } = createServicesWithTrips(
      ['2027-01-02T08:00', '2027-01-03T08:00', '2027-01-01T08:00'].map((start) =>
        buildTripAt(start),
      ),
    );

    expect(getIds(history.getTripPage(null, 2))).toEqual(['2027-01-03T08:00', '2027-01-02T08:00']);
  });

  test('continues between trips with the same start time', () => {
    const { history } = createServicesWithTrips(
      ['a', 'b', 'c'].map((id) => buildTripAt('2027-01-02T08:00', { id })),
    );

    const cursor = history.getTripPage(null, 2).at(-1);

    expect(getIds(history.getTripPage(cursor, 2))).toEqual(['a']);
  });

  test('omits a trip that is still recording', () => {
    const { history } = createServicesWithTrips([
      buildTripAt('2027-01-02T08:00', { status: 'recording' }),
    ]);

    expect(history.getTripPage(null, 10)).toEqual([]);
  });
});

describe('getMonthSummary', () => {
  test('counts 00:30 on 1 November in Berlin as November', () => {
    const { history } = createServicesWithTrips([buildTripAt('2026-10-31T23:30:00Z')]);

    expect(history.getMonthSummary(Date.parse('2026-10-15')).tripCount).toBe(0);
    expect(history.getMonthSummary(Date.parse('2026-11-15')).tripCount).toBe(1);
  });

  test('includes the first millisecond of the month and not that of the next', () => {
    const { history } = createServicesWithTrips([
      buildTripAt('2027-01-01T00:00', { distanceKm: 1 }),
      buildTripAt('2027-02-01T00:00', { distanceKm: 2 }),
    ]);

    expect(history.getMonthSummary(JANUARY_MS).distanceKm).toBe(1);
  });

  test('sums unrounded costs', () => {
    // Each trip costs €2.897622. Rounded rows would sum to €98.60.
    const { history } = createServicesWithTrips(
      Array.from({ length: 34 }, (_, index) =>
        buildTripAt('2027-01-02T08:00', { id: `${index}`, distanceKm: 23.4, pricePerLitre: 1.769 }),
      ),
    );

    expect(roundToCents(history.getMonthSummary(JANUARY_MS).totalCost)).toBe(9852);
  });

  test('counts a trip without a price separately', () => {
    const { history } = createServicesWithTrips([
      buildTripAt('2027-01-02T08:00'),
      buildTripAt('2027-01-03T08:00', { pricePerLitre: null }),
    ]);

    expect(history.getMonthSummary(JANUARY_MS)).toMatchObject({
      tripCount: 2,
      unpricedTripCount: 1,
      distanceKm: 200,
      totalCost: expect.closeTo(12.6),
    });
  });

  test('omits a pending deletion', () => {
    const { history, services } = createServicesWithTrips([buildTripAt('2027-01-02T08:00')]);

    services.tripDeletion.deleteTrips(['2027-01-02T08:00']);

    expect(history.getMonthSummary(JANUARY_MS)).toMatchObject({ tripCount: 0, totalCost: 0 });
  });
});

test('getChartMonths returns six consecutive months, also from the 31st', () => {
  const { history } = createServicesWithTrips([]);

  const months = history.getChartMonths(Date.parse('2027-03-31T12:00'));

  expect(months.map((month) => month.monthStartMs)).toEqual(
    ['2026-10', '2026-11', '2026-12', '2027-01', '2027-02', '2027-03'].map((month) =>
      Date.parse(`${month}-01T00:00`),
    ),
  );
});

test.each([
  ['getTripPage', 'trips_by_start', ({ history }) => history.getTripPage(null, 50)],
  ['getMonthSummary', 'trips_by_start', ({ history }) => history.getMonthSummary(JANUARY_MS)],
  ['getReviewPage', 'trips_to_review', ({ review }) => review.getReviewPage(null, 50)],
])('%s searches the index %s and sorts nothing', (_name, indexName, runQuery) => {
  const { services, ports } = createTestServices();
  const queryAll = jest.spyOn(ports.database, 'queryAll');
  runQuery(services);
  const [sql, parameters] = queryAll.mock.lastCall;

  const steps = ports.database.queryAll(`EXPLAIN QUERY PLAN ${sql}`, parameters);

  const plan = steps.map((step) => step.detail).join('\n');
  expect(plan).toContain(`SEARCH trips USING INDEX ${indexName}`);
  expect(plan).not.toMatch(/SCAN|TEMP B-TREE/);
});
