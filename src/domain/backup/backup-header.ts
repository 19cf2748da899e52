import * as v from 'valibot';
import { CONSUMPTION_L100_RANGE, PAYMENT_CENTS_RANGE } from '../limits';
import { normalizePayoutInput } from '../payout-input';
import { SEARCH_RADII_KM } from '../settings';
import { toSingleLine } from '../text';
import { CONSUMPTION_PRESETS, FUEL_TYPES, PRESET_CONSUMPTION_L100 } from '../vehicle';
import { SCHEMA_VERSION, type BackupHeader } from './backup';
import { formatTimestamp } from './timestamp';
import {
  createEnumSchema,
  createNumberSchema,
  idSchema,
  riderIdsSchema,
  timestampSchema,
} from './value-schemas';

const vehicleSchema = v.pipe(
  v.object({
    fuelType: createEnumSchema(FUEL_TYPES),
    consumptionPreset: createEnumSchema(CONSUMPTION_PRESETS),
    consumptionL100: createNumberSchema(CONSUMPTION_L100_RANGE),
    updatedAt: timestampSchema,
  }),
  v.transform(({ fuelType, consumptionPreset: preset, consumptionL100, updatedAt }) => {
    const isPreset = preset !== 'custom' && PRESET_CONSUMPTION_L100[preset] === consumptionL100;
    const consumptionPreset = isPreset ? preset : ('custom' as const);
    return { fuelType, consumptionPreset, consumptionL100, updatedAtMs: updatedAt };
  }),
);

const settingsSchema = v.pipe(
  v.object({
    autoDetect: v.boolean(),
    radiusKm: v.picklist(SEARCH_RADII_KM),
    onboardingDone: v.boolean(),
    lastExportAt: v.nullish(timestampSchema, null),
  }),
  v.transform(({ lastExportAt, ...settings }) => ({ ...settings, lastExportAtMs: lastExportAt })),
);

/** Normalises as the form does. `findPayoutErrors` holds the rules. */
const payoutDetailsSchema = v.pipe(
  v.object({
    accountHolder: v.nullish(v.string(), ''),
    iban: v.nullish(v.string(), ''),
    paypalName: v.nullish(v.string(), ''),
  }),
  v.transform(normalizePayoutInput),
);

/** The entries are validated one at a time, so that an error can name its entry. */
const entriesSchema = v.array(v.unknown());

export const headerSchema = v.object({
  schemaVersion: v.pipe(v.number(), v.value(SCHEMA_VERSION)),
  exportedAt: timestampSchema,
  vehicle: vehicleSchema,
  settings: settingsSchema,
  riderProfiles: v.nullish(entriesSchema, []),
  payments: v.nullish(entriesSchema, []),
  commuteRules: v.nullish(entriesSchema, []),
  payoutDetails: v.nullish(payoutDetailsSchema, {}),
  trips: entriesSchema,
});

export const riderSchema = v.object({
  id: idSchema,
  name: v.pipe(v.string(), v.transform(toSingleLine), v.nonEmpty()),
  isArchived: v.nullish(v.boolean(), false),
});

export const paymentSchema = v.pipe(
  v.object({
    id: idSchema,
    riderId: idSchema,
    amountCents: v.pipe(createNumberSchema(PAYMENT_CENTS_RANGE), v.integer()),
    paidAt: timestampSchema,
  }),
  v.transform(({ paidAt, ...payment }) => ({ ...payment, paidAtMs: paidAt })),
);

/** Checks types only: `findInvalidRuleFields` holds the ranges. */
export const commuteRuleSchema = v.object({
  id: idSchema,
  weekdays: v.array(v.number()),
  startMinute: v.number(),
  endMinute: v.number(),
  distanceKm: v.number(),
  riderIds: riderIdsSchema,
});

/** The inverse of the schemas above. */
export function toBackupHeader(header: BackupHeader) {
  const { updatedAtMs, ...vehicle } = header.vehicle;
  const { autoDetect, radiusKm, onboardingDone, lastExportAtMs } = header.settings;
  const lastExportAt = lastExportAtMs === null ? null : formatTimestamp(lastExportAtMs);
  return {
    schemaVersion: SCHEMA_VERSION,
    exportedAt: formatTimestamp(header.exportedAtMs),
    vehicle: { ...vehicle, updatedAt: formatTimestamp(updatedAtMs) },
    settings: { autoDetect, radiusKm, onboardingDone, lastExportAt },
    riderProfiles: header.riders,
    payments: header.payments.map(({ paidAtMs, ...payment }) => ({
      ...payment,
      paidAt: formatTimestamp(paidAtMs),
    })),
    commuteRules: header.commuteRules,
    payoutDetails: header.payoutDetails,
  } satisfies Omit<v.InferInput<typeof headerSchema>, 'trips'>;
}
