import { useTranslation } from 'react-i18next';

import type { CommuteRuleInput } from '../../domain/commute-rule';
import { getMinimumRiderCount, getRiderNames } from '../../domain/rider';
import { useRunAction } from '../../hooks/use-run-action';
import { useServices } from '../../hooks/use-services';

/** Each action resolves with whether it changed the rule. */
export function useRuleActions() {
  const { t } = useTranslation();
  const { commuteRules, riders, trips, nativeUi } = useServices();
  const runAction = useRunAction();

  async function offerRuleForUnreviewedTrips(ruleId: string, riderIds: string[]) {
    const tripIds = commuteRules.findUnreviewedTripIds(ruleId);
    if (tripIds.length === 0) {
      return;
    }
    const actionId = await nativeUi.showDialog({
      title: t('rules.applyDialog.title'),
      message: t('rules.applyDialog.message', {
        count: tripIds.length,
        riders: getRiderNames(riders.getRiders(), riderIds).join(', '),
      }),
      actions: [{ id: 'apply', label: t('rules.applyDialog.apply') }],
      cancelLabel: t('rules.applyDialog.skip'),
    });
    if (actionId === 'apply') {
      const riderCount = getMinimumRiderCount(riderIds);
      await runAction(() => trips.setRiders(tripIds, { riderCount, riderIds }));
    }
  }

  return {
    saveRule: (input: CommuteRuleInput, id?: string) =>
      runAction(async () => {
        const savedId = commuteRules.saveRule(input, id);
        nativeUi.playHaptic('success');
        await offerRuleForUnreviewedTrips(savedId, input.riderIds);
      }),

    async deleteRule(id: string): Promise<boolean> {
      const actionId = await nativeUi.showDialog({
        title: t('rules.deleteDialog.title'),
        message: t('rules.deleteDialog.message'),
        actions: [{ id: 'delete', label: t('common.delete'), isDestructive: true }],
        cancelLabel: t('common.cancel'),
      });
      return actionId === 'delete' && runAction(() => commuteRules.deleteRule(id));
    },
  };
}
