import { activeTrip as activeTripDe } from './de/active-trip';
import { backup as backupDe } from './de/backup';
import { common as commonDe } from './de/common';
import { detection as detectionDe } from './de/detection';
import { home as homeDe } from './de/home';
import { manualPrice as manualPriceDe } from './de/manual-price';
import { notifications as notificationsDe } from './de/notifications';
import { history as historyDe } from './de/history';
import { onboarding as onboardingDe } from './de/onboarding';
import { review as reviewDe } from './de/review';
import { rules as rulesDe } from './de/rules';
import { payoutDetails as payoutDetailsDe } from './de/payout-details';
import { privacy as privacyDe } from './de/privacy';
import { rider as riderDe } from './de/rider';
import { riders as ridersDe } from './de/riders';
import { settings as settingsDe } from './de/settings';
import { shell as shellDe } from './de/shell';
import { trip as tripDe } from './de/trip';
import { validation as validationDe } from './de/validation';
import { vehicle as vehicleDe } from './de/vehicle';
import { activeTrip } from './en/active-trip';
import { backup } from './en/backup';
import { common } from './en/common';
import { detection } from './en/detection';
import { home } from './en/home';
import { manualPrice } from './en/manual-price';
import { notifications } from './en/notifications';
import { history } from './en/history';
import { onboarding } from './en/onboarding';
import { review } from './en/review';
import { rules } from './en/rules';
import { payoutDetails } from './en/payout-details';
import { privacy } from './en/privacy';
import { rider } from './en/rider';
import { riders } from './en/riders';
import { settings } from './en/settings';
import { shell } from './en/shell';
import { trip } from './en/trip';
import { validation } from './en/validation';
import { vehicle } from './en/vehicle';

export const english = {
  activeTrip,
  backup,
  common,
  detection,
  home,
  manualPrice,
  notifications,
  history,
  onboarding,
  review,
  rules,
  payoutDetails,
  privacy,
  rider,
  riders,
  settings,
  shell,
  trip,
  validation,
  vehicle,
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
  onboarding: onboardingDe,
  review: reviewDe,
  rules: rulesDe,
  payoutDetails: payoutDetailsDe,
  privacy: privacyDe,
  rider: riderDe,
  riders: ridersDe,
  settings: settingsDe,
  shell: shellDe,
  trip: tripDe,
  validation: validationDe,
  vehicle: vehicleDe,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}
