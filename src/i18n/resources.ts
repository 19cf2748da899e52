import { activeTrip as activeTripDe } from './de/active-trip';
import { backup as backupDe } from './de/backup';
import { common as commonDe } from './de/common';
import { detection as detectionDe } from './de/detection';
import { home as homeDe } from './de/home';
import { manualPrice as manualPriceDe } from './de/manual-price';
import { notifications as notificationsDe } from './de/notifications';
import { history as historyDe } from './de/history';
import { review as reviewDe } from './de/review';
import { rules as rulesDe } from './de/rules';
import { payoutDetails as payoutDetailsDe } from './de/payout-details';
import { rider as riderDe } from './de/rider';
import { riders as ridersDe } from './de/riders';
import { shell as shellDe } from './de/shell';
import { trip as tripDe } from './de/trip';
import { validation as validationDe } from './de/validation';
import { activeTrip } from './en/active-trip';
import { backup } from './en/backup';
import { common } from './en/common';
import { detection } from './en/detection';
import { home } from './en/home';
import { manualPrice } from './en/manual-price';
import { notifications } from './en/notifications';
import { history } from './en/history';
import { review } from './en/review';
import { rules } from './en/rules';
import { payoutDetails } from './en/payout-details';
import { rider } from './en/rider';
import { riders } from './en/riders';
import { shell } from './en/shell';
import { trip } from './en/trip';
import { validation } from './en/validation';

export const english = {
  activeTrip,
  backup,
  common,
  detection,
  home,
  manualPrice,
  notifications,
  history,
  review,
  rules,
  payoutDetails,
  rider,
  riders,
  shell,
  trip,
  validation,
};

export const german: typeof english = {
  activeTrip: activeTripDe,
  backup: backupDe,
  common: commonDe,
  detection: detectionDe,
  home: homeDe,
  manualPrice: manualPriceDe,
  notifications: notificationsDe,
  history: historyDe,
  review: reviewDe,
  rules: rulesDe,
  payoutDetails: payoutDetailsDe,
  rider: riderDe,
  riders: ridersDe,
  shell: shellDe,
  trip: tripDe,
  validation: validationDe,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}
