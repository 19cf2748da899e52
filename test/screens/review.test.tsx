import { screen } from 'expo-router/testing-library';

import { DAY_MS } from '../../src/domain/durations';
import { buildRule } from '../support/build-rule';
import { renderApp } from '../support/render-app';
import { buildDetectedTrip, seedTrips } from '../support/seed-trips';
import { queryTripRows } from '../support/trip-list';

const MONDAY_TRIP = buildDetectedTrip('2027-01-11T07:42', { id: 'monday' });
const FRIDAY_TRIP = buildDetectedTrip('2027-01-08T07:42', { id: 'friday' });
const SHARED_FRIDAY_TRIP = {
  ...FRIDAY_TRIP,
  needsReview: false,
  riderIds: ['anna'],
  riderCount: 3,
};

function renderReview(trips, rules = []) {
  return renderApp({
    path: '/review',
    prepare({ storage }) {
      seedTrips(storage, trips);
      storage.records.set('commuteRules', rules);
    },
  });
}

const queryEmptyState = () => screen.queryByRole('heading', { name: 'Nothing to review' });

test('links to the commute rules when there is nothing to review', async () => {
  const app = await renderReview([SHARED_FRIDAY_TRIP]);

  await app.pressButton('Commute rules');

  expect(app.getPathname()).toBe('/rules');
});

test('mounts only a few of 3,000 trips', async () => {
  const trips = Array.from({ length: 3000 }, (_, index) => ({
    ...MONDAY_TRIP,
    id: `trip-${index}`,
    startedAtMs: MONDAY_TRIP.startedAtMs - index * DAY_MS,
  }));

  await renderReview(trips);

  expect(screen.getByText(/^3,000 detected trips/)).toBeOnTheScreen();
  expect(queryTripRows().length).toBeLessThan(25);
});

describe('confirming', () => {
  test('keeps the trip and removes it from the list', async () => {
    const app = await renderReview([MONDAY_TRIP]);

    await app.pressButton('Confirm');

    expect(queryEmptyState()).toBeOnTheScreen();
    expect(app.services.trips.getTrip('monday')).toMatchObject({ riderCount: 1 });
  });

  test('keeps the trip in the list when the write fails', async () => {
    const app = await renderReview([MONDAY_TRIP]);
    app.ports.database.remainingWriteCount = 0;

    await app.pressButton('Confirm');

    expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(queryTripRows()).toHaveLength(1);
  });

  test.each([
    ['Confirm all', 0],
    ['Cancel', 2],
  ])('all trips asks first: "%s" leaves %d', async (label, expectedCount) => {
    const app = await renderReview([MONDAY_TRIP, FRIDAY_TRIP]);

    await app.pressButton('Confirm all');
    await app.pressDialogButton(label);

    expect(queryTripRows()).toHaveLength(expectedCount);
  });

  test('a selection leaves the other trips', async () => {
    const app = await renderReview([MONDAY_TRIP, FRIDAY_TRIP]);
    await app.pressButton('Select');
    await app.user.press(screen.getByRole('checkbox', { name: /Today/ }));

    await app.pressButton('Confirm');

    expect(screen.getByRole('button', { name: /\skm/ })).toHaveAccessibleName(/Fri, 8 Jan, 07:42/);
  });
});

describe('"Not my car"', () => {
  test('deletes the trip', async () => {
    const app = await renderReview([MONDAY_TRIP]);

    await app.pressButton('Not my car');

    expect(app.services.trips.getTrip('monday')).toBeNull();
  });

  test('can be undone', async () => {
    const app = await renderReview([MONDAY_TRIP]);
    await app.pressButton('Not my car');

    await app.pressButton('Undo');

    expect(queryTripRows()).toHaveLength(1);
  });
});

describe('setting riders', () => {
  test('applies the riders of the last similar trip with one tap', async () => {
    const app = await renderReview([MONDAY_TRIP, SHARED_FRIDAY_TRIP]);

    await app.pressButton('With Anna, 1 guest');

    expect(app.services.trips.getTrip('monday')).toMatchObject({
      riderIds: ['anna'],
      riderCount: 3,
      needsReview: false,
    });
  });

  test('reviews all selected trips at once', async () => {
    const app = await renderReview([MONDAY_TRIP, FRIDAY_TRIP]);
    await app.user.longPress(screen.getByRole('button', { name: /Today/ }));
    await app.user.press(screen.getByRole('checkbox', { name: /Fri, 8 Jan/ }));

    await app.pressButton('Set riders');
    await app.user.press(screen.getByRole('checkbox', { name: 'Ben' }));
    await app.pressButton('Save');

    expect(queryEmptyState()).toBeOnTheScreen();
  });

  test('offers a rule that is prefilled from the trip', async () => {
    const app = await renderReview([MONDAY_TRIP, SHARED_FRIDAY_TRIP]);
    await app.pressButton('With Anna, 1 guest');

    await app.pressButton('Create rule');
    await app.pressButton('Save rule');

    expect(app.services.commuteRules.getRules()).toEqual([buildRule({ id: expect.any(String) })]);
  });

  test('offers no rule when one covers the trip', async () => {
    const app = await renderReview([MONDAY_TRIP, SHARED_FRIDAY_TRIP], [buildRule()]);

    await app.pressButton('With Anna, 1 guest');

    expect(await screen.findByText('Riders saved')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Create rule' })).toBeNull();
  });
});

describe('merging', () => {
  const earlierTrip = buildDetectedTrip('2027-01-11T06:30', { distanceKm: 76.6 });

  test('is not offered after a long gap', async () => {
    await renderReview([MONDAY_TRIP, FRIDAY_TRIP]);

    expect(screen.queryByRole('button', { name: 'Merge with previous trip' })).toBeNull();
  });

  test('describes the result in a dialog', async () => {
    const app = await renderReview([MONDAY_TRIP, earlierTrip]);

    await app.pressButton('Merge with previous trip');

    expect(app.ports.nativeUi.openDialog.message).toMatch(/Today, 06:30.*100\.0\skm · €12\.60/s);
  });

  test('leaves one trip with the summed cost', async () => {
    const app = await renderReview([MONDAY_TRIP, earlierTrip]);

    await app.pressButton('Merge with previous trip');
    await app.pressDialogButton('Merge');

    expect(screen.getByRole('button', { name: /\skm/ })).toHaveAccessibleName(
      /100\.0\skm, €12\.60/,
    );
  });

  test('changes nothing when it is cancelled', async () => {
    const app = await renderReview([MONDAY_TRIP, earlierTrip]);

    await app.pressButton('Merge with previous trip');
    await app.pressDialogButton('Cancel');

    expect(queryTripRows()).toHaveLength(2);
  });
});
