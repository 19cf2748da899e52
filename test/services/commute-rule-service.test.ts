import { createServices } from '../../src/services/create-services';
import { buildRule } from '../support/build-rule';
import { createTestServices } from '../support/create-test-services';
import { buildDetectedTrip, seedTrips } from '../support/seed-trips';

const MONDAY_MORNING = '2027-01-11T07:42';

function createServicesWith({ rules = [], trips = [] }) {
  const context = createTestServices();
  seedTrips(context.storage, trips);
  context.storage.records.set('commuteRules', rules);
  return { ...context, commuteRules: context.services.commuteRules };
}

const archiveAnna = (storage) =>
  storage.riders.saveRider({ id: 'anna', name: 'Anna', isArchived: true });

describe('saveRule', () => {
  test('stores a rule that a restarted app can read', () => {
    const { commuteRules, ports } = createServicesWith({});

    const id = commuteRules.saveRule(buildRule());

    expect(createServices(ports).commuteRules.getRules()).toEqual([buildRule({ id })]);
  });

  test('replaces the rule with the given id', () => {
    const { commuteRules } = createServicesWith({ rules: [buildRule()] });

    commuteRules.saveRule(buildRule({ distanceKm: 30 }), 'rule-1');

    expect(commuteRules.getRules()).toEqual([buildRule({ distanceKm: 30 })]);
  });

  test('rejects an invalid rule', () => {
    const { commuteRules } = createServicesWith({});

    expect(() => commuteRules.saveRule(buildRule({ weekdays: [] }))).toThrow('invalid weekdays');
  });
});

test('getRules sorts by the start of the time window', () => {
  const { commuteRules } = createServicesWith({
    rules: [buildRule({ id: 'evening', startMinute: 1000, endMinute: 1100 }), buildRule()],
  });

  expect(commuteRules.getRules().map((rule) => rule.id)).toEqual(['rule-1', 'evening']);
});

test('deleteRule keeps the other rules', () => {
  const { commuteRules } = createServicesWith({ rules: [buildRule(), buildRule({ id: 'other' })] });

  commuteRules.deleteRule('rule-1');

  expect(commuteRules.getRules()).toEqual([buildRule({ id: 'other' })]);
});

describe('findRuleRiders', () => {
  const findNames = (commuteRules, start = MONDAY_MORNING) =>
    commuteRules.findRuleRiders(buildDetectedTrip(start)).map((rider) => rider.name);

  test('returns the riders of the matching rule', () => {
    const { commuteRules } = createServicesWith({
      rules: [buildRule({ riderIds: ['anna', 'ben'] })],
    });

    expect(findNames(commuteRules)).toEqual(['Anna', 'Ben']);
  });

  test('returns nobody without a matching rule', () => {
    const { commuteRules } = createServicesWith({ rules: [buildRule()] });

    expect(findNames(commuteRules, '2027-01-11T17:12')).toEqual([]);
  });

  test('omits archived and deleted riders', () => {
    const { commuteRules, storage } = createServicesWith({
      rules: [buildRule({ riderIds: ['anna', 'ben', 'cem'] })],
    });

    archiveAnna(storage);
    storage.riders.deleteRider('ben');

    expect(findNames(commuteRules)).toEqual(['Cem']);
  });

  test('skips a closer rule whose riders are all archived', () => {
    const { commuteRules, storage } = createServicesWith({
      rules: [buildRule(), buildRule({ id: 'other', distanceKm: 25, riderIds: ['ben'] })],
    });

    archiveAnna(storage);

    expect(findNames(commuteRules)).toEqual(['Ben']);
  });
});

describe('getRuleDraft', () => {
  const buildTripWithAnna = (overrides = {}) =>
    buildDetectedTrip(MONDAY_MORNING, { riderIds: ['anna'], ...overrides });

  test('derives a rule from a detected trip with named riders', () => {
    const { commuteRules } = createServicesWith({ trips: [buildTripWithAnna()] });

    expect(commuteRules.getRuleDraft(MONDAY_MORNING)).toMatchObject({ riderIds: ['anna'] });
  });

  test.each([
    ['a manual trip', { trips: [buildTripWithAnna({ source: 'manual' })] }],
    ['a trip without named riders', { trips: [buildTripWithAnna({ riderIds: [] })] }],
    ['a trip that a rule covers', { trips: [buildTripWithAnna()], rules: [buildRule()] }],
    ['an unknown trip', {}],
  ])('returns null for %s', (_description, data) => {
    expect(createServicesWith(data).commuteRules.getRuleDraft(MONDAY_MORNING)).toBeNull();
  });
});

test('findUnreviewedTripIds returns only matching trips that need a review', () => {
  const { commuteRules } = createServicesWith({
    rules: [buildRule()],
    trips: [
      buildDetectedTrip(MONDAY_MORNING),
      buildDetectedTrip('2027-01-08T17:12'),
      buildDetectedTrip('2027-01-08T07:42', { needsReview: false }),
    ],
  });

  expect(commuteRules.findUnreviewedTripIds('rule-1')).toEqual([MONDAY_MORNING]);
});
