import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from './use-confirm';

/**
 * Asks before the close button, Android back or a swipe removes a screen with unsaved changes.
 * Returns `allowLeaving`, to be called after a save and before the navigation that follows it.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): () => void {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [isLeaving, setIsLeaving] = useState(false);

  const disablePrevention = usePreventRemove(
    hasUnsavedChanges && !isLeaving,
    async ({ repeat }) => {
      const isConfirmed = await confirm({
        title: t('shell.unsavedChanges.title'),
        message: t('shell.unsavedChanges.message'),
        confirmLabel: t('shell.unsavedChanges.discard'),
        isDestructive: true,
        cancelLabel: t('shell.unsavedChanges.keepEditing'),
      });
      if (isConfirmed) {
        setIsLeaving(true);
        repeat();
      }
    },
  );

  return function allowLeaving() {
    setIsLeaving(true);
    disablePrevention();
  };
}
