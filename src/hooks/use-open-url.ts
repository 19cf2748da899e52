import { useTranslation } from 'react-i18next';

import { useRunAction } from './use-run-action';
import { useServices } from './use-services';

/** Returns a function that opens a web page, or shows an error if no app can. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const { nativeUi } = useServices();
  const runAction = useRunAction();
  return (url) => void runAction(() => nativeUi.openUrl(url), t('shell.actionFailed'));
}
