import { router } from 'expo-router';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/card';
import { IconButton } from '../../components/icon-button';
import { RowLayout } from '../../components/row-layout';
import { SectionHeader } from '../../components/section-header';
import { Text } from '../../components/text';
import type { Payment } from '../../domain/rider';
import { getRiderPath } from '../../hooks/route-paths';
import { useConfirm } from '../../hooks/use-confirm';
import { useFormat } from '../../hooks/use-format';
import { useRunAction } from '../../hooks/use-run-action';
import { useServices } from '../../hooks/use-services';

function PaymentRow({ payment }: { payment: Payment }) {
  const { t } = useTranslation();
  const { formatCents, formatDate } = useFormat();
  const { payments } = useServices();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const description = {
    amount: formatCents(payment.amountCents),
    date: formatDate(payment.paidAtMs, 'date'),
  };

  async function confirmUndo() {
    const isConfirmed = await confirm({
      title: t('rider.payment.undoTitle'),
      message: t('rider.payment.undoMessage', description),
      confirmLabel: t('rider.payment.undo'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(() => payments.deletePayment(payment.id));
    }
  }

  return (
    <RowLayout
      values={
        <Text weight="semibold" isTabular>
          {formatCents(-payment.amountCents)}
        </Text>
      }
      trailing={
        <IconButton
          label={t('rider.payment.undoLabel', description)}
          icon={Undo2}
          variant="muted"
          onPress={confirmUndo}
        />
      }
    >
      <Text>{formatDate(payment.paidAtMs, 'weekdayDayMonth')}</Text>
    </RowLayout>
  );
}

export function PaymentList({ riderId, payments }: { riderId: string; payments: Payment[] }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader
        title={t('rider.statement.payments')}
        action={{
          label: t('rider.statement.addPayment'),
          onPress: () => router.push(`${getRiderPath(riderId)}/payment`),
        }}
      />
      <ListCard>
        {payments.map((payment) => (
          <PaymentRow key={payment.id} payment={payment} />
        ))}
        {payments.length === 0 && (
          <RowLayout>
            <Text tone="secondary">{t('rider.statement.noPayments')}</Text>
          </RowLayout>
        )}
      </ListCard>
    </>
  );
}
