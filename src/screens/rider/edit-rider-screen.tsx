import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/card';
import { ListRow } from '../../components/list-row';
import { showToast } from '../../components/toast';
import type { Balance } from '../../domain/balance';
import { useConfirm } from '../../hooks/use-confirm';
import { useRunAction } from '../../hooks/use-run-action';
import { useServices } from '../../hooks/use-services';
import type { Localization } from '../../i18n/localization';
import { RiderNameForm } from './rider-name-form';
import { RiderRoute, type RiderContentProps } from './rider-route';

function describeDeletion(
  balance: Balance,
  ruleCount: number,
  { t, formatters }: Localization,
): string {
  const { rider, balanceCents, paymentCount, tripCount } = balance;
  const { name } = rider;
  const amount = formatters.formatCents(Math.abs(balanceCents));
  return [
    balanceCents > 0 && t('rider.deletion.open', { amount }),
    balanceCents < 0 && t('rider.deletion.credit', { amount }),
    paymentCount > 0 && t('rider.deletion.payments', { count: paymentCount }),
    tripCount > 0 && t('rider.deletion.trips', { name, count: tripCount }),
    ruleCount > 0 && t('rider.deletion.rules', { name, count: ruleCount }),
    t('rider.deletion.irreversible'),
  ]
    .filter(Boolean)
    .join(' ');
}

function RiderActions({ balance, allowLeaving }: RiderContentProps & { allowLeaving: () => void }) {
  const { t } = useTranslation();
  const { commuteRules, localization, riders } = useServices();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const { id, name, isArchived } = balance.rider;

  const toggleArchived = () =>
    runAction(() => {
      riders.setArchived(id, !isArchived);
      showToast(t(isArchived ? 'rider.form.restored' : 'rider.form.archived', { name }), { id });
    });

  async function confirmDeletion() {
    const ruleCount = commuteRules.getRules().filter((rule) => rule.riderIds.includes(id)).length;
    const isConfirmed = await confirm({
      title: t('rider.deletion.title', { name }),
      message: describeDeletion(balance, ruleCount, localization),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(() => {
        riders.deleteRider(id);
        showToast(t('rider.deletion.done', { name }), { id });
        allowLeaving();
        router.dismissTo('/riders');
      });
    }
  }

  return (
    <ListCard>
      <ListRow
        icon={isArchived ? ArchiveRestore : Archive}
        title={t(isArchived ? 'rider.form.restore' : 'rider.form.archive')}
        subtitle={t(isArchived ? 'rider.form.restoreHint' : 'rider.form.archiveHint')}
        onPress={toggleArchived}
      />
      <ListRow
        icon={Trash2}
        tone="danger"
        title={t('rider.form.delete')}
        onPress={confirmDeletion}
      />
    </ListCard>
  );
}

function EditRiderContent({ balance }: RiderContentProps) {
  return (
    <RiderNameForm
      rider={balance.rider}
      renderActions={(allowLeaving) => (
        <RiderActions balance={balance} allowLeaving={allowLeaving} />
      )}
    />
  );
}

export function EditRiderScreen() {
  return <RiderRoute content={EditRiderContent} />;
}
