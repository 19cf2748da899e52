import type { manualPrice as english } from '../en/manual-price';

export const manualPrice: typeof english = {
  title: 'Preis für {{fuel}}',
  label: 'Preis pro Liter',
  save: 'Preis speichern',
  hint: {
    trip: 'Gilt für diese Fahrt und für weitere, bis es einen neueren Preis gibt.',
    superPlus: 'Gilt für neue Fahrten, bis du ihn änderst.',
    feed: 'Gilt für neue Fahrten, bis ein Live-Preis da ist.',
  },
};
