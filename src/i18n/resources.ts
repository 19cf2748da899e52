import { common as commonDe } from './de/common';
import { validation as validationDe } from './de/validation';
import { common } from './en/common';
import { validation } from './en/validation';

export const english = {
  common,
  validation,
};

export const german: typeof english = {
  common: commonDe,
  validation: validationDe,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}
