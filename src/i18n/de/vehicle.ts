import type { vehicle as english } from '../en/vehicle';

export const vehicle: typeof english = {
  title: 'Dein Auto',
  fuelType: 'Kraftstoff',
  fuelHint: {
    e5: 'Bis zu 5\u00a0% Ethanol',
    e10: 'Bis zu 10\u00a0% Ethanol',
    diesel: 'Standarddiesel, B7',
    superplus: 'Kein Live-Preis: Du trägst ihn ein',
  },
  consumption: 'Verbrauch',
  preset: { economy: 'Sparsam', normal: 'Normal', high: 'Hoch', custom: 'Eigener Wert' },
  presetHint: {
    economy: 'Kleinwagen, Hybrid',
    normal: 'Kompakt, Kombi',
    high: 'SUV, Van',
    custom: 'Aus deinem Bordcomputer',
  },
  customLabel: 'Durchschnittsverbrauch',
  scope: 'Änderungen gelten für neue Fahrten. Frühere Fahrten behalten ihre Kosten.',
};
