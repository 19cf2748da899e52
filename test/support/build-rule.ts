import type { CommuteRule } from '../../src/domain/commute-rule';

/** Monday to Friday, 07:00 to 08:30, 23.4 km, with Anna. */
export function buildRule(overrides: Partial<CommuteRule> = {}): CommuteRule {
  return {
    id: 'rule-1',
    weekdays: [1, 2, 3, 4, 5],
    startMinute: 420,
    endMinute: 510,
    distanceKm: 23.4,
    riderIds: ['anna'],
    ...overrides,
  };
}
