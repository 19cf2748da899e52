import {
  createRuleDraft,
  findInvalidRuleFields,
  findMatchingRule,
  type CommuteRule,
  type CommuteRuleInput,
  type TripDeparture,
} from '../domain/commute-rule';
import type { Rider } from '../domain/rider';
import type { Storage } from '../storage/create-storage';
import type { Ports } from './ports/ports';

export type CommuteRuleService = ReturnType<typeof createCommuteRuleService>;

export function createCommuteRuleService(
  { records, riders, trips, history, commit }: Storage,
  { createId }: Ports,
) {
  function getActiveRiders(riderIds: string[]): Rider[] {
    return riders.getRiders().filter((rider) => !rider.isArchived && riderIds.includes(rider.id));
  }

  function omitInactiveRiders<Rule extends CommuteRuleInput>(rule: Rule): Rule {
    const riderIds = getActiveRiders(rule.riderIds).map((rider) => rider.id);
    return { ...rule, riderIds: riderIds.sort() };
  }

  /** Sorted by the start of the time window, without archived and deleted riders. */
  function getRules(): CommuteRule[] {
    return records
      .get('commuteRules')
      .map(omitInactiveRiders)
      .sort((left, right) => left.startMinute - right.startMinute);
  }

  /** A rule without riders assigns nothing, and must not take precedence over one that does. */
  function getEffectiveRules(): CommuteRule[] {
    return getRules().filter((rule) => rule.riderIds.length > 0);
  }

  function getOtherRules(id: string): CommuteRule[] {
    return records.get('commuteRules').filter((rule) => rule.id !== id);
  }

  return {
    getRules,

    getRule(id: string): CommuteRule | null {
      return getRules().find((rule) => rule.id === id) ?? null;
    },

    /** Replaces the rule `id`, or adds one. Returns the id. Throws a RangeError for invalid input. */
    saveRule(input: CommuteRuleInput, id = createId()): string {
      const [field] = findInvalidRuleFields(input);
      if (field !== undefined) {
        throw new RangeError(`rule id=${id} has an invalid ${field}, received ${input[field]}`);
      }
      commit(() => records.set('commuteRules', [...getOtherRules(id), { ...input, id }]));
      return id;
    },

    deleteRule(id: string): void {
      commit(() => records.set('commuteRules', getOtherRules(id)));
    },

    /** The riders that a rule assigns to the trip, without archived ones. Empty without a match. */
    findRuleRiders(trip: TripDeparture): Rider[] {
      return getActiveRiders(findMatchingRule(getEffectiveRules(), trip)?.riderIds ?? []);
    },

    /** A new rule for a detected trip with named riders. Null if a rule covers the trip already. */
    getRuleDraft(tripId: string): CommuteRuleInput | null {
      const trip = trips.getTrip(tripId);
      if (trip?.source !== 'auto' || findMatchingRule(getEffectiveRules(), trip) !== null) {
        return null;
      }
      const draft = omitInactiveRiders(createRuleDraft(trip));
      return draft.riderIds.length > 0 ? draft : null;
    },

    /** The trips that need a review and to which the rule `id` applies. */
    findUnreviewedTripIds(id: string): string[] {
      const rules = getEffectiveRules();
      return history
        .getReviewDepartures()
        .filter((trip) => findMatchingRule(rules, trip)?.id === id)
        .map((trip) => trip.id);
    },
  };
}
