import { useTranslation } from 'react-i18next';

import { useServices } from './use-services';

interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
}

/** Returns a function that shows a dialog with one action, and resolves with whether it was taken. */
export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const { t } = useTranslation();
  const { nativeUi } = useServices();

  return async ({ confirmLabel, isDestructive, cancelLabel = t('common.cancel'), ...texts }) => {
    const actions = [{ id: 'confirm', label: confirmLabel, isDestructive }];
    return (await nativeUi.showDialog({ ...texts, actions, cancelLabel })) !== null;
  };
}
