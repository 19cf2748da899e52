import { activeTrip as activeTripDe } from './de/active-trip';
import { backup as backupDe } from './de/backup';
import { common as commonDe } from './de/common';
import { home as homeDe } from './de/home';
import { manualPrice as manualPriceDe } from './de/manual-price';
import { notifications as notificationsDe } from './de/notifications';
import { shell as shellDe } from './de/shell';
import { trip as tripDe } from './de/trip';
import { validation as validationDe } from './de/validation';
import { activeTrip } from './en/active-trip';
import { backup } from './en/backup';
import { common } from './en/common';
import { home } from './en/home';
import { manualPrice } from './en/manual-price';
import { notifications } from './en/notifications';
import { shell } from './en/shell';
import { trip } from './en/trip';
import { validation } from './en/validation';

export const english = {
  activeTrip,
  backup,
  common,
  home,
  manualPrice,
  notifications,
  shell,
  trip,
  validation,
};

export const german: typeof english = {
  activeTrip: activeTripDe,
  backup: backupDe,
  common: commonDe,
  home: homeDe,
  manualPrice: manualPriceDe,
  notifications: notificationsDe,
  shell: shellDe,
  trip: tripDe,
  validation: validationDe,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}
