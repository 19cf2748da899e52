import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/durations';
import { useNow } from '../../hooks/use-now';

function formatAge(ageMs: number, t: TFunction): string {
  if (ageMs < MINUTE_MS) {
    return t('home.price.age.now');
  }
  if (ageMs < HOUR_MS) {
    return t('home.price.age.minutes', { count: Math.floor(ageMs / MINUTE_MS) });
  }
  if (ageMs < DAY_MS) {
    return t('home.price.age.hours', { count: Math.floor(ageMs / HOUR_MS) });
  }
  return t('home.price.age.days', { count: Math.floor(ageMs / DAY_MS) });
}

/** "updated 12 min ago", for use inside a Text. It re-renders by itself once a minute. */
export function PriceAge({ fetchedAtMs }: { fetchedAtMs: number }) {
  const { t } = useTranslation();
  return formatAge(useNow() - fetchedAtMs, t);
}
