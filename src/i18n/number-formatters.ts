import type { TFunction } from 'i18next';
import { roundToCents, roundToDecimals } from '../domain/rounding';
import type { Language } from './language';

const LOCALES: Record<Language, string> = { en: 'en-GB', de: 'de-DE' };
const MINUS_SIGN = '\u2212';
const NO_BREAK_SPACE = '\u00a0';

export function createNumberFormatters(language: Language, t: TFunction) {
  // Constructing an Intl.NumberFormat is slow, and list rows format many numbers.
  const formats = new Map<string, Intl.NumberFormat>();

  function formatNumber(value: number, options: Intl.NumberFormatOptions): string {
    const key = JSON.stringify(options);
    const format = formats.get(key) ?? new Intl.NumberFormat(LOCALES[language], options);
    formats.set(key, format);
    return format.format(value);
  }

  /** Without group separators, so the result can be typed back into a field. */
  function formatDecimal(value: number, minimumDigits: number, maximumDigits = minimumDigits) {
    return formatNumber(roundToDecimals(value, maximumDigits), {
      minimumFractionDigits: minimumDigits,
      maximumFractionDigits: maximumDigits,
      useGrouping: false,
    });
  }

  /** "€12.60" or "12,60 €" */
  function formatCents(amountCents: number): string {
    // Adding 0 turns -0 into 0, which Intl would print as "-€0.00".
    const text = formatNumber(amountCents / 100 + 0, { style: 'currency', currency: 'EUR' });
    return text.replace('-', MINUS_SIGN);
  }

  return {
    formatDecimal,
    formatCents,

    /** "20,000" or "20.000" */
    formatCount(count: number): string {
      return formatNumber(count, {});
    },

    /** "+€0.72" or "−0,72 €" */
    formatSignedCents(amountCents: number): string {
      return `${amountCents < 0 ? MINUS_SIGN : '+'}${formatCents(Math.abs(amountCents))}`;
    },

    formatCurrency(amountEuros: number): string {
      return formatCents(roundToCents(amountEuros));
    },

    /** "€1.769" or "1,769 €" */
    formatPrice(pricePerLitre: number): string {
      return formatNumber(roundToDecimals(pricePerLitre, 3), {
        style: 'currency',
        currency: 'EUR',
        minimumFractionDigits: 3,
        maximumFractionDigits: 3,
      });
    },

    /** "1,234.5 km" or "1.234,5 km" */
    formatDistance(distanceKm: number): string {
      const options = { minimumFractionDigits: 1, maximumFractionDigits: 1 };
      return `${formatNumber(roundToDecimals(distanceKm, 1), options)}${NO_BREAK_SPACE}km`;
    },

    /** "23.46 km", for a formula that the reader may recalculate. */
    formatExactDistance(distanceKm: number): string {
      return `${formatDecimal(distanceKm, 1, 2)}${NO_BREAK_SPACE}km`;
    },

    /** "7.0 L/100 km" or "7,0 l/100 km" */
    formatConsumption(consumptionL100: number): string {
      const unit = t('common.consumptionUnit');
      return `${formatDecimal(consumptionL100, 1, 2)}${NO_BREAK_SPACE}${unit}`;
    },
  };
}
