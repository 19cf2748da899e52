import {
  CONSUMPTION_L100_RANGE,
  DISTANCE_KM_RANGE,
  isInRange,
  PAYMENT_EUROS_RANGE,
  PRICE_PER_LITRE_RANGE,
  type Range,
} from './limits';
import { roundToDecimals } from './rounding';
import { toSingleLine } from './text';

export type NumberField = 'distance' | 'consumption' | 'price' | 'payment';

/** A message key. */
export type NumberError =
  | `validation.${'required' | 'range'}.${NumberField}`
  | 'validation.notANumber'
  | 'validation.ambiguous'
  | 'validation.wholeCents';

export type NumberResult = { value: number; error: null } | { value: null; error: NumberError };

interface FieldRules {
  range: Range;
  /** The unit that a pasted value may carry, as in "23 km", "€1.80" or "1,80 €/l". */
  unitPattern: RegExp;
}

const FIELD_RULES: Record<NumberField, FieldRules> = {
  distance: { range: DISTANCE_KM_RANGE, unitPattern: /km$/i },
  consumption: { range: CONSUMPTION_L100_RANGE, unitPattern: /l(\/100\s?km)?$/i },
  price: { range: PRICE_PER_LITRE_RANGE, unitPattern: /^(€|euro?)|(€|euro?)?(\/l)?$/gi },
  payment: { range: PAYMENT_EUROS_RANGE, unitPattern: /^(€|euro?)|(€|euro?)$/i },
};

const MAXIMUM_TEXT_LENGTH = 40;
/** 12, 12.5, 12, or ,5 */
const PLAIN_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
/** 1.200,5 or 1,200.5 or 1 200: the group separator differs from the decimal separator. */
const GROUPED_PATTERN = /^[1-9]\d{0,2}([.,\s])\d{3}((?!\1)[.,]\d+)?$/;
/** 1.200 or 1,200: either 1.2 or 1200. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

function parseDecimal(text: string): number | null {
  if (PLAIN_PATTERN.test(text)) {
    return Number(text.replace(',', '.'));
  }
  if (GROUPED_PATTERN.test(text)) {
    return Number(text.replace(/[.,\s]/, '').replace(',', '.'));
  }
  return null;
}

/** Parses typed text. A comma and a point both separate decimals, in either language. */
export function parseNumberInput(field: NumberField, input: string): NumberResult {
  const { range, unitPattern } = FIELD_RULES[field];
  const text = toSingleLine(input).replace(unitPattern, '').trim();
  if (text === '') {
    return { value: null, error: `validation.required.${field}` };
  }
  if (range.maximum >= 1000 && AMBIGUOUS_PATTERN.test(text)) {
    return { value: null, error: 'validation.ambiguous' };
  }
  const value = text.length <= MAXIMUM_TEXT_LENGTH ? parseDecimal(text) : null;
  if (value === null) {
    return { value: null, error: 'validation.notANumber' };
  }
  if (!isInRange(value, range)) {
    return { value: null, error: `validation.range.${field}` };
  }
  if (field === 'payment' && roundToDecimals(value, 2) !== value) {
    return { value: null, error: 'validation.wholeCents' };
  }
  return { value, error: null };
}
