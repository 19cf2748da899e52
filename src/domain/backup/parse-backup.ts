import * as v from 'valibot';
import { findInvalidRuleFields, type CommuteRule } from '../commute-rule';
import type { PayoutDetails } from '../payout-details';
import { findPayoutErrors } from '../payout-input';
import type { Payment, Rider } from '../rider';
import type { Trip } from '../trip';
import { SCHEMA_VERSION, type BackupHeader } from './backup';
import { BackupError, type EntryLocation } from './backup-error';
import { commuteRuleSchema, headerSchema, paymentSchema, riderSchema } from './backup-header';
import { parseBackupTrip } from './backup-trip';
import { idSchema, parseValue } from './value-schemas';

export interface ParsedBackup {
  header: BackupHeader;
  /** Not yet validated. */
  tripEntries: unknown[];
  /** Validates `tripEntries[index]`. Call it once per entry: it detects duplicate ids. */
  parseTrip(input: unknown, index: number): Trip;
}

interface Entry {
  id: string;
  riderId?: string;
  riderIds?: string[];
}

const identifiedSchema = v.object({ id: idSchema });
const versionedSchema = v.object({ schemaVersion: v.unknown() });

function parseJson(text: string): unknown {
  // `trim` also removes a byte order mark.
  const json = text.trim();
  if (json === '') {
    throw new BackupError({ kind: 'empty' });
  }
  // Decoding replaces the umlauts of another encoding with U+FFFD. An export escapes a real one.
  if (json.includes('\ufffd')) {
    throw new BackupError({ kind: json.includes('{') ? 'notUtf8' : 'notJson' });
  }
  try {
    return JSON.parse(json);
  } catch {
    const syntaxProblem = json.endsWith('}') ? 'damagedJson' : 'truncatedJson';
    throw new BackupError({ kind: /^{\s*"/.test(json) ? syntaxProblem : 'notJson' });
  }
}

/** Runs before the other checks, because a newer version may have another shape. */
function assertSupportedVersion(file: unknown): void {
  if (!v.is(versionedSchema, file)) {
    throw new BackupError({ kind: 'notBackup' });
  }
  if (Number.isInteger(file.schemaVersion) && Number(file.schemaVersion) > SCHEMA_VERSION) {
    throw new BackupError({ kind: 'newerVersion' });
  }
}

function assertValidPayoutDetails(details: PayoutDetails): void {
  const [field] = Object.keys(findPayoutErrors(details)) as (keyof PayoutDetails)[];
  if (field !== undefined) {
    const value = details[field];
    const kind = value === null ? 'missingValue' : 'invalidValue';
    throw new BackupError({ kind, entry: null, field: `payoutDetails.${field}`, value });
  }
}

function parseRider(input: unknown, entry: EntryLocation): Rider {
  return parseValue(riderSchema, input, entry);
}

function parsePayment(input: unknown, entry: EntryLocation): Payment {
  return parseValue(paymentSchema, input, entry);
}

function parseCommuteRule(input: unknown, entry: EntryLocation): CommuteRule {
  const rule = parseValue(commuteRuleSchema, input, entry);
  const [field] = findInvalidRuleFields(rule);
  if (field !== undefined) {
    throw new BackupError({ kind: 'invalidValue', entry, field, value: rule[field] });
  }
  return rule;
}

/** Adds the checks that span entries to `parseEntry`: unique ids and known riders. */
function createEntryParser<Output extends Entry>(
  list: EntryLocation['list'],
  knownRiderIds: ReadonlySet<string>,
  parseEntry: (input: unknown, entry: EntryLocation) => Output,
) {
  const seenIds = new Set<string>();
  return (input: unknown, index: number): Output => {
    const entry = { list, index, id: v.is(identifiedSchema, input) ? input.id : null };
    const output = parseEntry(input, entry);
    if (seenIds.has(output.id)) {
      throw new BackupError({ kind: 'duplicateId', entry, field: 'id', value: output.id });
    }
    seenIds.add(output.id);
    const field = output.riderIds ? 'riderIds' : 'riderId';
    const value = (output.riderIds ?? [output.riderId]).find(
      (riderId) => riderId !== undefined && !knownRiderIds.has(riderId),
    );
    if (value !== undefined) {
      throw new BackupError({ kind: 'unknownRider', entry, field, value });
    }
    return output;
  };
}

/** Validates everything except the trips. Throws a BackupError. */
export function parseBackup(text: string): ParsedBackup {
  const json = parseJson(text);
  assertSupportedVersion(json);
  const file = parseValue(headerSchema, json, null);
  assertValidPayoutDetails(file.payoutDetails);
  const riders = file.riderProfiles.map(createEntryParser('riderProfiles', new Set(), parseRider));
  const riderIds = new Set(riders.map((rider) => rider.id));

  return {
    header: {
      exportedAtMs: file.exportedAt,
      vehicle: file.vehicle,
      settings: file.settings,
      riders,
      payments: file.payments.map(createEntryParser('payments', riderIds, parsePayment)),
      commuteRules: file.commuteRules.map(
        createEntryParser('commuteRules', riderIds, parseCommuteRule),
      ),
      payoutDetails: file.payoutDetails,
    },
    tripEntries: file.trips,
    parseTrip: createEntryParser('trips', riderIds, parseBackupTrip),
  };
}
