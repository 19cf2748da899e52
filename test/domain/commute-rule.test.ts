import * as fc from 'fast-check';
import {
  createRuleDraft,
  findInvalidRuleFields,
  findMatchingRule,
} from '../../src/domain/commute-rule';
import { buildRule } from '../support/build-rule';

// 11 January 2027 is a Monday.
function buildDeparture(start, distanceKm = 23.4) {
  return { startedAtMs: Date.parse(start), distanceKm, riderIds: ['anna'] };
}

describe('findMatchingRule', () => {
  const isMatch = (rule, departure) => findMatchingRule([rule], departure) !== null;

  test.each([
    ['2027-01-11T06:59:59', false],
    ['2027-01-11T07:00:00', true],
    ['2027-01-11T08:30:59', true],
    ['2027-01-11T08:31:00', false],
  ])('includes both end minutes of the window: %s is %s', (start, expected) => {
    expect(isMatch(buildRule(), buildDeparture(start))).toBe(expected);
  });

  test('ignores a trip on another weekday', () => {
    expect(isMatch(buildRule(), buildDeparture('2027-01-16T07:42'))).toBe(false);
  });

  test('numbers Sunday as 7', () => {
    expect(isMatch(buildRule({ weekdays: [7] }), buildDeparture('2027-01-17T07:42'))).toBe(true);
  });

  test('follows the local clock in summer time', () => {
    expect(isMatch(buildRule(), buildDeparture('2027-07-12T05:10:00Z'))).toBe(true);
  });

  test.each([
    ['2027-01-17T23:30', true],
    ['2027-01-18T00:30', true],
    ['2027-01-17T00:30', false],
    ['2027-01-18T23:30', false],
  ])('assigns a window across midnight to its first day: %s is %s', (start, expected) => {
    const sundayNightRule = buildRule({ weekdays: [7], startMinute: 1380, endMinute: 60 });

    expect(isMatch(sundayNightRule, buildDeparture(start))).toBe(expected);
  });

  test.each([
    [50, 39.9, false],
    [50, 40, true],
    [50, 60, true],
    [50, 60.1, false],
    [2, 3, true],
    [2, 3.1, false],
  ])('tolerates a fifth, and at least 1 km: for %d km, %d km is %s', (ruleKm, tripKm, expected) => {
    const rule = buildRule({ distanceKm: ruleKm });

    expect(isMatch(rule, buildDeparture('2027-01-11T07:42', tripKm))).toBe(expected);
  });

  test('prefers the rule with the closest distance', () => {
    const rules = [buildRule({ distanceKm: 21 }), buildRule({ id: 'closest', distanceKm: 24 })];

    expect(findMatchingRule(rules, buildDeparture('2027-01-11T07:42')).id).toBe('closest');
  });
});

describe('createRuleDraft', () => {
  test('covers all working days, 45 minutes around the nearest quarter hour', () => {
    expect(createRuleDraft(buildDeparture('2027-01-11T07:42', 23.4321))).toEqual({
      weekdays: [1, 2, 3, 4, 5],
      startMinute: 420,
      endMinute: 510,
      distanceKm: 23.4,
      riderIds: ['anna'],
    });
  });

  test('covers only the weekday of a weekend trip', () => {
    expect(createRuleDraft(buildDeparture('2027-01-16T10:00')).weekdays).toEqual([6]);
  });

  test('is a valid rule that matches its trip', () => {
    const departures = fc.record({
      startedAtMs: fc.integer({ min: Date.parse('2027-01-01'), max: Date.parse('2028-01-01') }),
      distanceKm: fc.double({ min: 0.001, max: 2000, noNaN: true }),
      riderIds: fc.constant(['anna']),
    });

    return fc.assert(
      fc.property(departures, (departure) => {
        const rule = buildRule(createRuleDraft(departure));

        expect(findInvalidRuleFields(rule)).toEqual([]);
        expect(findMatchingRule([rule], departure)).toBe(rule);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('findInvalidRuleFields', () => {
  test.each([
    ['weekdays', []],
    ['weekdays', [0]],
    ['startMinute', 1440],
    ['endMinute', -1],
    ['endMinute', 420],
    ['distanceKm', 0],
    ['distanceKm', NaN],
    ['riderIds', []],
    ['riderIds', [...'abcdefghi']],
  ])('reports %s = %j', (field, value) => {
    expect(findInvalidRuleFields(buildRule({ [field]: value }))).toEqual([field]);
  });
});
