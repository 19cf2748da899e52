import type { Rider } from './rider';
import { countCharacters, toSingleLine } from './text';

const MAXIMUM_RIDER_NAME_LENGTH = 40;

/** A message key. */
export type RiderNameError =
  `validation.riderName.${'empty' | 'tooLong' | 'duplicate' | 'duplicateArchived'}`;

export type RiderNameResult =
  { value: string; error: null } | { value: null; error: RiderNameError };

/** For a rename, `existingRiders` excludes the renamed rider. */
export function parseRiderName(input: string, existingRiders: readonly Rider[]): RiderNameResult {
  const name = toSingleLine(input);
  if (name === '') {
    return { value: null, error: 'validation.riderName.empty' };
  }
  if (countCharacters(name) > MAXIMUM_RIDER_NAME_LENGTH) {
    return { value: null, error: 'validation.riderName.tooLong' };
  }
  const duplicate = existingRiders.find(
    (rider) => toSingleLine(rider.name).toLowerCase() === name.toLowerCase(),
  );
  if (duplicate !== undefined) {
    const reason = duplicate.isArchived ? 'duplicateArchived' : 'duplicate';
    return { value: null, error: `validation.riderName.${reason}` };
  }
  return { value: name, error: null };
}
