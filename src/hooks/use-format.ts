import type { Formatters } from '../i18n/localization';
import { useServices } from './use-services';

export function useFormat(): Formatters {
  return useServices().localization.formatters;
}
