import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { Divider } from '../../components/divider';
import { FormScreen } from '../../components/form-screen';
import { KeyValueRow } from '../../components/key-value-row';
import { PickerField } from '../../components/picker-field';
import { TextField } from '../../components/text-field';
import { showToast } from '../../components/toast';
import { parseNumberInput } from '../../domain/number-input';
import { roundToCents } from '../../domain/rounding';
import { getRiderPath } from '../../hooks/route-paths';
import { useFormat } from '../../hooks/use-format';
import { useGuardedForm } from '../../hooks/use-guarded-form';
import { usePickDateTime } from '../../hooks/use-pick-date-time';
import { useRunAction } from '../../hooks/use-run-action';
import { useServices } from '../../hooks/use-services';
import { RiderRoute, type RiderContentProps } from './rider-route';

const UNDO_DURATION_MS = 6000;

interface PaymentValues {
  amount: string;
  paidAtMs: number;
}

/** 0 for invalid text. */
function parseAmountCents(text: string): number {
  return roundToCents(parseNumberInput('payment', text).value ?? 0);
}

function BalancePreview({
  balanceCents,
  amountCents,
}: {
  balanceCents: number;
  amountCents: number;
}) {
  const { t } = useTranslation();
  const { formatCents } = useFormat();
  const remainingCents = balanceCents - amountCents;
  return (
    <Card>
      <KeyValueRow
        label={t(balanceCents < 0 ? 'rider.statement.credit' : 'rider.statement.open')}
        value={formatCents(Math.abs(balanceCents))}
      />
      <KeyValueRow label={t('rider.payment.thisPayment')} value={formatCents(amountCents)} />
      <Divider isDashed />
      <KeyValueRow
        label={t(
          remainingCents < 0 ? 'rider.payment.creditAfterwards' : 'rider.payment.openAfterwards',
        )}
        value={formatCents(Math.abs(remainingCents))}
        isStrong
      />
    </Card>
  );
}

function PaymentContent({ balance }: RiderContentProps) {
  const { t } = useTranslation();
  const { formatCents, formatDay, formatDecimal } = useFormat();
  const { clock, payments } = useServices();
  const pickDateTime = usePickDateTime();
  const runAction = useRunAction();
  const { rider } = balance;
  // The saved payment must not change the preview while the screen closes.
  const [balanceCents] = useState(balance.balanceCents);
  const [initialValues] = useState<PaymentValues>(() => ({
    amount: balanceCents > 0 ? formatDecimal(balanceCents / 100, 2) : '',
    paidAtMs: clock.getTimeMs(),
  }));

  function savePayment({ amount, paidAtMs }: PaymentValues) {
    const amountCents = parseAmountCents(amount);
    const id = payments.recordPayment({ riderId: rider.id, amountCents, paidAtMs });
    const undoPayment = () => runAction(() => payments.deletePayment(id));
    showToast(t('rider.payment.recorded', { amount: formatCents(amountCents), name: rider.name }), {
      id,
      durationMs: UNDO_DURATION_MS,
      action: { label: t('common.undo'), onPress: undoPayment },
    });
  }

  const form = useGuardedForm({
    initialValues,
    validate: ({ amount }) => ({ amount: parseNumberInput('payment', amount).error }),
    onSave: savePayment,
    onSaved: () => router.dismissTo(getRiderPath(rider.id)),
  });

  async function pickDate() {
    const paidAtMs = await pickDateTime({
      mode: 'date',
      title: t('rider.payment.date'),
      initialTimeMs: form.values.paidAtMs,
      maximumTimeMs: clock.getTimeMs(),
    });
    if (paidAtMs !== null) {
      form.changeValues({ paidAtMs });
    }
  }

  return (
    <FormScreen
      title={t('rider.payment.title', { name: rider.name })}
      footer={<Button label={t('rider.payment.save')} onPress={form.submit} />}
    >
      <TextField
        {...form.getFieldProps('amount')}
        label={t('rider.payment.amount')}
        unit="€"
        isDecimal
        selectTextOnFocus
        autoFocus={balanceCents <= 0}
      />
      <PickerField
        label={t('rider.payment.date')}
        value={formatDay(form.values.paidAtMs, clock.getTimeMs())}
        onPress={pickDate}
      />
      <BalancePreview
        balanceCents={balanceCents}
        amountCents={parseAmountCents(form.values.amount)}
      />
    </FormScreen>
  );
}

export function PaymentScreen() {
  return <RiderRoute content={PaymentContent} />;
}
