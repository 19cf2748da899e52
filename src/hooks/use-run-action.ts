import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../components/toast';

type RunAction = (action: () => unknown, errorMessage?: string) => Promise<boolean>;

/**
 * Returns a function that runs `action` and resolves with whether it succeeded. A failure shows
 * `errorMessage` in a toast; the default says that saving failed.
 */
export function useRunAction(): RunAction {
  const { t } = useTranslation();
  return useCallback(
    async (action, errorMessage = t('common.saveFailed')) => {
      try {
        await action();
        return true;
      } catch {
        showErrorToast(errorMessage);
        return false;
      }
    },
    [t],
  );
}
