import { createTestServices } from '../support/create-test-services';
import { dumpDatabase, getDumpsAfterEachFailedWrite } from '../support/database-faults';
import { buildDetectedTrip, seedTrips } from '../support/seed-trips';

const NEW_TRIP = buildDetectedTrip('2027-01-11T07:42', { id: 'new' });

/** Stores NEW_TRIP and `otherTrips`. */
function createServicesWithTrips(...otherTrips) {
  const context = createTestServices();
  seedTrips(context.storage, [NEW_TRIP, ...otherTrips]);
  return { ...context, review: context.services.review };
}

const buildReviewedTrip = (start, overrides = {}) =>
  buildDetectedTrip(start, { needsReview: false, riderIds: ['anna'], ...overrides });

describe('the review list', () => {
  test('omits reviewed trips', () => {
    const { review } = createServicesWithTrips(buildReviewedTrip('2027-01-08T07:42'));

    expect(review.getReviewPage(null, 10)).toEqual([NEW_TRIP]);
    expect(review.getReviewCount()).toBe(1);
  });

  test('omits a pending deletion', () => {
    const { review, services } = createServicesWithTrips();

    services.tripDeletion.deleteTrips(['new']);

    expect(review.getReviewCount()).toBe(0);
  });
});

describe('confirmTrips', () => {
  test('marks only the given trips as reviewed', () => {
    const { review } = createServicesWithTrips(
      buildDetectedTrip('2027-01-08T07:42', { id: 'old' }),
    );

    review.confirmTrips(['old']);

    expect(review.getReviewPage(null, 10)).toEqual([NEW_TRIP]);
  });

  test('does not restore a pending deletion', () => {
    const { review, services } = createServicesWithTrips();
    services.tripDeletion.deleteTrips(['new']);

    review.confirmTrips(['new']);

    expect(services.trips.getTrip('new')).toBeNull();
  });

  test('changes nothing when any write fails', async () => {
    const { review, ports } = createServicesWithTrips(
      buildDetectedTrip('2027-01-08T07:42', { id: 'old' }),
    );
    const dumpBefore = dumpDatabase(ports.database);

    const dumps = await getDumpsAfterEachFailedWrite(ports.database, () =>
      review.confirmTrips(['new', 'old']),
    );

    expect(dumps).toEqual([dumpBefore]);
  });
});

describe('confirmAllTrips', () => {
  test('empties the review list', () => {
    const { review } = createServicesWithTrips(buildDetectedTrip('2027-01-08T07:42'));

    review.confirmAllTrips();

    expect(review.getReviewCount()).toBe(0);
  });

  test('leaves a trip that is still recording to be reviewed', () => {
    const { review, storage } = createServicesWithTrips(
      buildDetectedTrip('2027-01-11T09:30', { status: 'recording' }),
    );

    review.confirmAllTrips();

    expect(storage.trips.getRecordingTrip().needsReview).toBe(true);
  });
});

describe('getSuggestedRiders', () => {
  test('returns the riders of the last similar trip', () => {
    const { review } = createServicesWithTrips(
      buildReviewedTrip('2027-01-07T07:42'),
      buildReviewedTrip('2027-01-08T08:10', { riderIds: ['ben'], riderCount: 3, distanceKm: 25 }),
    );

    expect(review.getSuggestedRiders('new')).toEqual({ riderIds: ['ben'], riderCount: 3 });
  });

  test.each([
    ['at another time of day', buildReviewedTrip('2027-01-08T17:12')],
    ['of another distance', buildReviewedTrip('2027-01-08T07:42', { distanceKm: 40 })],
    ['from three months ago', buildReviewedTrip('2026-10-08T07:42')],
    ['that needs a review itself', buildReviewedTrip('2027-01-08T07:42', { needsReview: true })],
  ])('ignores a trip %s', (_description, trip) => {
    expect(createServicesWithTrips(trip).review.getSuggestedRiders('new')).toBeNull();
  });

  test('compares times of day across midnight', () => {
    const { review } = createServicesWithTrips(
      buildReviewedTrip('2027-01-07T23:50'),
      buildDetectedTrip('2027-01-09T00:10', { id: 'night' }),
    );

    expect(review.getSuggestedRiders('night').riderIds).toEqual(['anna']);
  });

  test('suggests nothing when the driver was alone on the last similar trip', () => {
    const { review } = createServicesWithTrips(
      buildReviewedTrip('2027-01-07T07:42'),
      buildReviewedTrip('2027-01-08T07:42', { riderIds: [] }),
    );

    expect(review.getSuggestedRiders('new')).toBeNull();
  });

  test('omits an archived rider from the names and the count', () => {
    const { review, storage } = createServicesWithTrips(
      buildReviewedTrip('2027-01-08T07:42', { riderIds: ['anna', 'ben'] }),
    );

    storage.riders.saveRider({ id: 'anna', name: 'Anna', isArchived: true });

    expect(review.getSuggestedRiders('new')).toEqual({ riderIds: ['ben'], riderCount: 2 });
  });
});

describe('mergeWithPreviousTrip', () => {
  const previousTrip = buildReviewedTrip('2027-01-11T07:00', { id: 'previous', distanceKm: 10 });

  test('replaces both trips with one', () => {
    const { review, services } = createServicesWithTrips(previousTrip);

    review.mergeWithPreviousTrip('new');

    expect(services.history.getTripPage(null, 10)).toMatchObject([
      { id: 'previous', distanceKm: 33.4, riderIds: ['anna'], needsReview: false },
    ]);
  });

  test('is not proposed across a trip in between', () => {
    const { review } = createServicesWithTrips(
      previousTrip,
      buildReviewedTrip('2027-01-11T07:20', { fuelType: 'diesel' }),
    );

    expect(review.getMergeProposal('new')).toBeNull();
  });

  test('throws for the oldest trip', () => {
    const { review } = createServicesWithTrips();

    expect(() => review.mergeWithPreviousTrip('new')).toThrow('trip id=new has no previous trip');
  });

  test('changes nothing when any write fails', async () => {
    const { review, ports } = createServicesWithTrips(previousTrip);
    const dumpBefore = dumpDatabase(ports.database);

    const dumps = await getDumpsAfterEachFailedWrite(ports.database, () =>
      review.mergeWithPreviousTrip('new'),
    );

    expect(dumps).toEqual([dumpBefore]);
  });
});
