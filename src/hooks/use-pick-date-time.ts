import { useTranslation } from 'react-i18next';

import type { DateTimeRequest } from '../services/ports/native-ui';
import { useServices } from './use-services';

/** Returns a function that opens the native picker, and resolves with null if it is cancelled. */
export function usePickDateTime() {
  const { t } = useTranslation();
  const { nativeUi } = useServices();

  return (request: Omit<DateTimeRequest, 'confirmLabel' | 'cancelLabel'>) =>
    nativeUi.pickDateTime({
      ...request,
      confirmLabel: t('common.done'),
      cancelLabel: t('common.cancel'),
    });
}
