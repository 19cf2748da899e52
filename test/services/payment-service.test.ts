import { createTestServices } from '../support/create-test-services';
import { PAYOUT_DETAILS, recordPayment } from '../support/reference-month';
import { seedTrips } from '../support/seed-trips';

function createServicesWithRiders() {
  const { services, storage } = createTestServices();
  seedTrips(storage, []);
  return services;
}

test.each([0, -100, 10.5, NaN, 100_000_000])('refuses a payment of %d cents', (amountCents) => {
  expect(() => recordPayment(createServicesWithRiders(), amountCents)).toThrow(RangeError);
});

test('refuses a date that an import would refuse', () => {
  expect(() => recordPayment(createServicesWithRiders(), 100, '1969-12-31T12:00')).toThrow(
    RangeError,
  );
});

test('refuses an IBAN with a wrong checksum', () => {
  const { payments } = createServicesWithRiders();

  expect(() =>
    payments.savePayoutDetails({ ...PAYOUT_DETAILS, iban: 'DE89370400440532013001' }),
  ).toThrow(RangeError);
});

describe('the recent income', () => {
  test("sums this month's payments of all riders", () => {
    const services = createServicesWithRiders();
    recordPayment(services, 900, '2026-12-31T23:59');
    recordPayment(services, 100, '2027-01-01T00:00');
    recordPayment(services, 200, '2027-01-09T12:00', 'ben');

    expect(services.payments.getRecentIncome().paidCents).toBe(300);
  });

  test('falls back to the previous month', () => {
    const services = createServicesWithRiders();
    recordPayment(services, 900, '2026-12-31T23:59');

    expect(services.payments.getRecentIncome()).toEqual({
      monthStartMs: Date.parse('2026-12-01T00:00'),
      paidCents: 900,
    });
  });

  test('ignores older payments', () => {
    const services = createServicesWithRiders();
    recordPayment(services, 900, '2026-11-30T23:59');

    expect(services.payments.getRecentIncome()).toBeNull();
  });
});
