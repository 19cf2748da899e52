import { createLocalization } from '../../src/i18n/localization';
import { english, german } from '../../src/i18n/resources';

const NOW_MS = Date.parse('2027-01-11T09:41:00+01:00');
const localizations = { en: createLocalization('en'), de: createLocalization('de') };

function getPlaceholdersByKey(messages) {
  if (typeof messages === 'string') {
    return [...new Set(messages.match(/{{(?!count)\w+}}/g))].sort();
  }
  return Object.fromEntries(
    Object.entries(messages).map(([key, value]) => [key, getPlaceholdersByKey(value)]),
  );
}

test('each German message has the placeholders of the English one', () => {
  expect(getPlaceholdersByKey(german)).toEqual(getPlaceholdersByKey(english));
});

test.each([
  ['en', 0, '0 trips'],
  ['en', 1, '1 trip'],
  ['de', 1, '1 Fahrt'],
  ['de', 2, '2 Fahrten'],
])('selects the %s plural for %d without Intl.PluralRules', (language, count, expectedText) => {
  expect(localizations[language].t('common.tripCount', { count })).toBe(expectedText);
});

test.each([
  ['en', 'formatCurrency', 1.005, '€1.01'],
  ['de', 'formatCurrency', 1234.5, '1.234,50\u00a0€'],
  ['en', 'formatCents', -0, '€0.00'],
  ['de', 'formatPrice', 1.769, '1,769\u00a0€'],
  ['en', 'formatDistance', 23.45, '23.5\u00a0km'],
  ['de', 'formatConsumption', 7, '7,0\u00a0l/100 km'],
])('%s %s(%d) is %s', (language, formatterName, value, expectedText) => {
  expect(localizations[language].formatters[formatterName](value)).toBe(expectedText);
});

test.each([
  ['en', '2027-01-11T00:30:00+01:00', 'Today'],
  ['de', '2027-01-10T23:59:00+01:00', 'Gestern'],
  ['en', '2027-01-09T12:00:00+01:00', 'Sat, 9 Jan'],
  ['de', '2026-12-23T12:00:00+01:00', '23. Dez. 2026'],
])('%s formatDay(%s) is %s', (language, time, expectedText) => {
  expect(localizations[language].formatters.formatDay(Date.parse(time), NOW_MS)).toBe(expectedText);
});
