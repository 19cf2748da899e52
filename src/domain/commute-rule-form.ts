import { findInvalidRuleFields, WORKING_WEEKDAYS, type CommuteRuleInput } from './commute-rule';
import { parseNumberInput, type NumberError } from './number-input';

export interface RuleFormValues extends Omit<CommuteRuleInput, 'distanceKm'> {
  /** As typed. */
  distance: string;
}

type ChoiceField = 'weekdays' | 'endMinute' | 'riderIds';

/** Message keys. */
export type RuleFormErrors = { [Field in ChoiceField]?: `rules.errors.${Field}` } & {
  distance?: NumberError;
};

export const EMPTY_RULE_FORM: RuleFormValues = {
  weekdays: WORKING_WEEKDAYS,
  startMinute: 7 * 60,
  endMinute: 9 * 60,
  distance: '',
  riderIds: [],
};

/** The result is valid only if `validateRuleForm` finds no error. */
export function toRuleInput({ distance, ...values }: RuleFormValues): CommuteRuleInput {
  return { ...values, distanceKm: parseNumberInput('distance', distance).value ?? NaN };
}

export function validateRuleForm(values: RuleFormValues): RuleFormErrors {
  const invalidFields = findInvalidRuleFields(toRuleInput(values));
  const { error: distanceError } = parseNumberInput('distance', values.distance);
  return {
    ...(invalidFields.includes('weekdays') && { weekdays: 'rules.errors.weekdays' }),
    ...(invalidFields.includes('endMinute') && { endMinute: 'rules.errors.endMinute' }),
    ...(invalidFields.includes('riderIds') && { riderIds: 'rules.errors.riderIds' }),
    ...(distanceError !== null && { distance: distanceError }),
  };
}
