import * as v from 'valibot';
import type { Range } from '../limits';
import { BackupError, type EntryLocation, type ValueProblemKind } from './backup-error';
import { isTimestampWithoutOffset, parseTimestamp } from './timestamp';

const INVALID_TIMESTAMP_MESSAGE = 'timestamp must be ISO 8601 with an offset';
const QUOTED_NUMBER_PATTERN = /^\s*-?\d[\d.,]*\s*$/;

/** SQLite would store another id for one with a NUL or an unpaired surrogate. */
export const idSchema = v.pipe(v.string(), v.regex(/^[^\p{Cc}\p{Cs}]+$/u));

/** An absent list is empty. */
export const riderIdsSchema = v.nullish(v.array(idSchema), () => []);

/** ISO 8601 text in, epoch milliseconds out. */
export const timestampSchema = v.pipe(
  v.string(),
  v.rawTransform(({ dataset, addIssue, NEVER }) => {
    const timeMs = parseTimestamp(dataset.value);
    if (timeMs === null) {
      addIssue({ message: INVALID_TIMESTAMP_MESSAGE });
      return NEVER;
    }
    return timeMs;
  }),
);

/** Ignores case and surrounding spaces, so that a typed "E10" is accepted. */
export function createEnumSchema<const Options extends readonly string[]>(options: Options) {
  return v.pipe(v.string(), v.trim(), v.toLowerCase(), v.picklist(options));
}

export function createNumberSchema({ minimum, maximum }: Range) {
  return v.pipe(v.number(), v.minValue(minimum), v.maxValue(maximum));
}

function classifyIssue({ input, message, type }: v.GenericIssue): ValueProblemKind {
  if (input === undefined || input === null) {
    return 'missingValue';
  }
  if (typeof input !== 'string') {
    return 'invalidValue';
  }
  if (message === INVALID_TIMESTAMP_MESSAGE) {
    return isTimestampWithoutOffset(input) ? 'missingOffset' : 'invalidTimestamp';
  }
  return type === 'number' && QUOTED_NUMBER_PATTERN.test(input) ? 'quotedNumber' : 'invalidValue';
}

/** Throws a BackupError for the first issue in `input`. */
export function parseValue<Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
  entry: EntryLocation | null,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (result.success) {
    return result.output;
  }
  const [issue] = result.issues;
  const keys = (issue.path ?? []).map(({ key }) => key).filter((key) => typeof key === 'string');
  throw new BackupError({
    kind: classifyIssue(issue),
    entry,
    field: keys.join('.'),
    value: issue.input,
  });
}
