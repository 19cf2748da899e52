import { addMonths } from 'date-fns/addMonths';
import * as fc from 'fast-check';
import { calculateTripCost } from '../../src/domain/cost';
import { roundToCents } from '../../src/domain/rounding';
import { createBackupFixture } from '../support/backup-files';
import { buildTripInput } from '../support/build-trip';
import { seedTrips } from '../support/seed-trips';

// The months include both changes of daylight saving time.
const MONTH_STARTS = Array.from({ length: 9 }, (_, index) =>
  addMonths(Date.parse('2026-03-01T00:00'), index).getTime(),
);

const timeMs = fc.oneof(
  fc.integer({ min: MONTH_STARTS[0], max: MONTH_STARTS.at(-1) }),
  fc.constantFrom(...MONTH_STARTS.slice(1).flatMap((startMs) => [startMs - 1, startMs])),
);
const tripInput = fc
  .record({
    startedAtMs: timeMs,
    distanceKm: fc.integer({ min: 1, max: 5000 }).map((tenths) => tenths / 10),
    pricePerLitre: fc.option(fc.integer({ min: 1400, max: 2400 }).map((mills) => mills / 1000)),
    riderCount: fc.integer({ min: 3, max: 9 }),
    riderIds: fc.constantFrom(['anna'], ['anna', 'ben'], ['ben']),
  })
  .map(buildTripInput);
const operation = fc.record({
  type: fc.constantFrom(
    'add',
    'add',
    'edit',
    'merge',
    'delete',
    'deleteAndUndo',
    'pay',
    'undoPayment',
  ),
  input: tripInput,
  amountCents: fc.integer({ min: 1, max: 5000 }),
  index: fc.nat(),
});

/** Adds a trip that starts right after `previousTrip`, and merges it if that is offered. */
function continueAndMerge({ trips, review }, previousTrip, input) {
  const id = trips.createTrip({ ...input, startedAtMs: previousTrip.endedAtMs + 1 });
  if (review.getMergeProposal(id) !== null) {
    review.mergeWithPreviousTrip(id);
  }
}

function applyOperation({ services, storage }, { type, input, amountCents, index }) {
  const pickId = (rows) => rows[index % rows.length]?.id;
  const tripId = pickId(storage.trips.getNewestTrips(1000));
  const paymentId = pickId(storage.payments.getPayments());
  const { trips, tripDeletion, payments } = services;

  const operations = {
    add: () => trips.createTrip(input),
    edit: () => tripId && trips.updateTrip(tripId, input),
    merge: () => tripId && continueAndMerge(services, trips.getTrip(tripId), input),
    delete: () => tripId && tripDeletion.deleteTrips([tripId]),
    deleteAndUndo: () => tripId && tripDeletion.undoDeletion(tripDeletion.deleteTrips([tripId])),
    pay: () =>
      payments.recordPayment({ riderId: 'anna', amountCents, paidAtMs: input.startedAtMs }),
    undoPayment: () => paymentId && payments.deletePayment(paymentId),
  };
  operations[type]();
}

/** Calls `check` with Anna's statements after each of 60 random sequences of operations. */
function checkProperty(check) {
  return fc.assert(
    fc.property(fc.array(operation, { maxLength: 50, size: 'max' }), (operations) => {
      const context = createBackupFixture();
      seedTrips(context.storage, []);
      operations.forEach((entry) => applyOperation(context, entry));
      const { balances } = context.services;

      return check({
        ...context,
        balance: balances.getDetailedBalance('anna'),
        statements: MONTH_STARTS.map((startMs) => balances.getStatement('anna', startMs)),
      });
    }),
    { seed: 2463, numRuns: 60 },
  );
}

const sum = (values) => values.reduce((total, value) => total + value, 0);

test('the printed rows of a statement add up to its open amount', () => {
  return checkProperty(({ statements }) => {
    for (const { carriedOverCents, trips, roundingCents, payments, openCents } of statements) {
      const sharesCents = sum(trips.map((trip) => trip.shareCents ?? 0));
      const paidCents = sum(payments.map((payment) => payment.amountCents));

      expect(carriedOverCents + sharesCents + roundingCents - paidCents).toBe(openCents);
    }
  });
});

test('the rounding amount is at most half a cent a trip, plus one cent', () => {
  return checkProperty(({ statements }) => {
    for (const { trips, roundingCents } of statements) {
      expect(Math.abs(roundingCents)).toBeLessThanOrEqual(trips.length / 2 + 1);
    }
  });
});

test("each month's open amount is the next month's carry-over, and the last is the balance", () => {
  return checkProperty(({ statements, balance }) => {
    expect([0, ...statements.map((statement) => statement.openCents)]).toEqual([
      ...statements.map((statement) => statement.carriedOverCents),
      balance.balanceCents,
    ]);
  });
});

test('the balance equals the shares of the visible trips minus the payments', () => {
  return checkProperty(({ storage, balance }) => {
    const trips = storage.trips
      .getNewestTrips(1000)
      .filter((trip) => trip.riderIds.includes('anna'));
    const sharesEuros = sum(trips.map((trip) => calculateTripCost(trip)?.perPersonCost ?? 0));
    const paidCents = sum(storage.payments.getPayments().map((payment) => payment.amountCents));

    expect(balance.balanceCents).toBe(roundToCents(sharesEuros) - paidCents);
  });
});

test('a balance has unpaid trips exactly when it is open', () => {
  return checkProperty(({ balance }) => {
    expect(balance.unpaidTrips !== null).toBe(balance.balanceCents > 0);
  });
});

test('every balance survives an export and an import into a new app', () => {
  return checkProperty(async ({ services, exportBackupText }) => {
    const newApp = createBackupFixture();

    await newApp.importText(await exportBackupText());

    expect(newApp.services.balances.getBalances()).toEqual(services.balances.getBalances());
  });
});
