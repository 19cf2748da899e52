import { lightFormat } from 'date-fns/lightFormat';
import Papa from 'papaparse';
import { calculateTripCost } from '../../domain/cost';
import { getRiderNames, type Rider } from '../../domain/rider';
import { roundToDecimals } from '../../domain/rounding';
import type { Trip } from '../../domain/trip';
import type { Localization } from '../../i18n/localization';
import { mapInChunks } from './chunks';

const DIALECTS = {
  en: { delimiter: ',', decimalSeparator: '.', datePattern: 'yyyy-MM-dd' },
  de: { delimiter: ';', decimalSeparator: ',', datePattern: 'dd.MM.yyyy' },
};

/** Papa Parse's default pattern does not match a formula that contains a line break. */
const FORMULA_PATTERN = /^([\t\r\n]|\s*[=+\-@])/;

export async function createTripsCsv(
  trips: Trip[],
  riders: Rider[],
  { language, t }: Localization,
): Promise<string> {
  const { delimiter, decimalSeparator, datePattern } = DIALECTS[language];
  const headings = t('backup.csvColumns', { returnObjects: true });
  const fuelNames = t('common.fuelType', { returnObjects: true });
  const sourceNames = t('common.tripSource', { returnObjects: true });
  const columns = Object.keys(headings) as (keyof typeof headings)[];

  // Intl.NumberFormat crosses into native code for each of a file's 100,000 numbers.
  function formatDecimal(value: number | null | undefined, decimalCount: number): string {
    return typeof value === 'number'
      ? roundToDecimals(value, decimalCount).toFixed(decimalCount).replace('.', decimalSeparator)
      : '';
  }

  function formatLine(cells: typeof headings): string {
    const row = columns.map((column) => cells[column]);
    return `${Papa.unparse([row], { delimiter, escapeFormulae: FORMULA_PATTERN })}\r\n`;
  }

  const lines = await mapInChunks(trips, (trip) => {
    const cost = calculateTripCost(trip);
    return formatLine({
      date: lightFormat(trip.startedAtMs, datePattern),
      time: lightFormat(trip.startedAtMs, 'HH:mm'),
      distance: formatDecimal(trip.distanceKm, 3),
      fuel: fuelNames[trip.fuelType],
      consumption: formatDecimal(trip.consumptionL100, 2),
      price: formatDecimal(trip.pricePerLitre, 3),
      totalCost: formatDecimal(cost?.totalCost, 2),
      riderCount: String(trip.riderCount),
      perPersonCost: formatDecimal(cost?.perPersonCost, 2),
      riderNames: getRiderNames(riders, trip.riderIds).join(', '),
      source: sourceNames[trip.source],
      note: trip.note ?? '',
    });
  });
  // Without a byte order mark, Excel reads umlauts in the system's code page.
  return Papa.BYTE_ORDER_MARK + formatLine(headings) + lines.join('');
}
