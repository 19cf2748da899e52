/** Ids that the router would take for the route /new or for a relative path. */
const RESERVED_SEGMENTS = new Map([
  ['new', '%6Eew'],
  ['.', '%2E'],
  ['..', '%2E%2E'],
]);

/**
 * An imported id may be any text. expo-router decodes a parameter twice: when it parses the path,
 * and in `useLocalSearchParams`.
 */
function encodeParameter(value: string): string {
  return encodeURIComponent(RESERVED_SEGMENTS.get(value) ?? encodeURIComponent(value));
}

export function getTripPath(tripId: string): string {
  return `/trip/${encodeParameter(tripId)}`;
}

export function getRiderPath(riderId: string): string {
  return `/rider/${encodeParameter(riderId)}`;
}

export function getRulePath(ruleId: string): string {
  return `/rules/${encodeParameter(ruleId)}`;
}

/** The new rule is prefilled from the trip. */
export function getNewRulePath(tripId: string): string {
  return `/rules/new?tripId=${encodeParameter(tripId)}`;
}

/** The parameter `ids` is a JSON array. */
export function getSetRidersPath(trips: { id: string }[]): string {
  return `/set-riders?ids=${encodeParameter(JSON.stringify(trips.map(({ id }) => id)))}`;
}
