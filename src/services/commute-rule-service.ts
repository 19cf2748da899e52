import { findMatchingRule, type CommuteRule, type TripDeparture } from '../domain/commute-rule';
import type { Rider } from '../domain/rider';
import type { Storage } from '../storage/create-storage';

export type CommuteRuleService = ReturnType<typeof createCommuteRuleService>;

export function createCommuteRuleService({ records, riders }: Storage) {
  return {
    getRules(): CommuteRule[] {
      return records.get('commuteRules');
    },

    /** The riders that a rule assigns to the trip, without archived ones. Empty without a match. */
    findRuleRiders(trip: TripDeparture): Rider[] {
      const rule = findMatchingRule(records.get('commuteRules'), trip);
      return riders
        .getRiders()
        .filter((rider) => !rider.isArchived && rule?.riderIds.includes(rider.id));
    },
  };
}
