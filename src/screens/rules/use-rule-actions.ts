import { useTranslation } from 'react-i18next';

import { getMinimumRiderCount, getRiderNames } from '../../domain/rider';
import { useConfirm } from '../../hooks/use-confirm';
import { useRunAction } from '../../hooks/use-run-action';
import { useServices } from '../../hooks/use-services';

export function useRuleActions() {
  const { t } = useTranslation();
  const { commuteRules, riders, trips } = useServices();
  const confirm = useConfirm();
  const runAction = useRunAction();

  return {
    async offerRuleForUnreviewedTrips(ruleId: string): Promise<void> {
      const rule = commuteRules.getRule(ruleId);
      const tripIds = commuteRules.findUnreviewedTripIds(ruleId);
      if (rule === null || tripIds.length === 0) {
        return;
      }
      const { riderIds } = rule;
      const isConfirmed = await confirm({
        title: t('rules.applyDialog.title'),
        message: t('rules.applyDialog.message', {
          count: tripIds.length,
          riders: getRiderNames(riders.getRiders(), riderIds).join(', '),
        }),
        confirmLabel: t('rules.applyDialog.apply'),
        cancelLabel: t('rules.applyDialog.skip'),
      });
      if (isConfirmed) {
        const riderCount = getMinimumRiderCount(riderIds);
        await runAction(() => trips.setRiders(tripIds, { riderCount, riderIds }));
      }
    },

    /** Resolves with whether the rule was deleted. */
    async deleteRule(id: string): Promise<boolean> {
      const isConfirmed = await confirm({
        title: t('rules.deleteDialog.title'),
        message: t('rules.deleteDialog.message'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      return isConfirmed && runAction(() => commuteRules.deleteRule(id));
    },
  };
}
