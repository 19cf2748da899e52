import { createInstance } from 'i18next';
import { createDateFormatters } from './date-formatters';
import type { Language } from './language';
import { createNumberFormatters } from './number-formatters';
import { english, german } from './resources';

export type Localization = ReturnType<typeof createLocalization>;
export type Formatters = Localization['formatters'];

export function createLocalization(language: Language) {
  const i18n = createInstance();
  // With bundled resources, `init` completes synchronously. Hermes lacks Intl.PluralRules; for a
  // language code without a region, i18next then uses one/other, which suits English and German.
  void i18n.init({
    lng: language,
    resources: { en: { translation: english }, de: { translation: german } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  const { t } = i18n;

  return {
    language,
    i18n,
    t,
    formatters: { ...createNumberFormatters(language, t), ...createDateFormatters(language, t) },
  };
}
