import Lock from 'lucide-react-native/icons/lock';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/banner';
import { Button } from '../../components/button';
import { FormScreen } from '../../components/form-screen';
import { SectionHeader } from '../../components/section-header';
import { TextField, type TextFieldHandle } from '../../components/text-field';
import { showToast } from '../../components/toast';
import {
  findPayoutErrors,
  formatIban,
  normalizePayoutInput,
  type PayoutInput,
} from '../../domain/payout-input';
import { useGuardedForm } from '../../hooks/use-guarded-form';
import { useQuery } from '../../hooks/use-query';
import { useServices } from '../../hooks/use-services';

export function PayoutDetailsScreen() {
  const { t } = useTranslation();
  const { payments } = useServices();
  const { accountHolder, iban, paypalName } = useQuery(payments.getPayoutDetails);
  const accountHolderRef = useRef<TextFieldHandle>(null);
  const ibanRef = useRef<TextFieldHandle>(null);
  const paypalNameRef = useRef<TextFieldHandle>(null);

  const form = useGuardedForm({
    initialValues: {
      accountHolder: accountHolder ?? '',
      iban: formatIban(iban ?? ''),
      paypalName: paypalName ?? '',
    },
    validate: (input) => findPayoutErrors(normalizePayoutInput(input)),
    onInvalid(errors) {
      const invalidFieldRef =
        (errors.accountHolder && accountHolderRef) ?? (errors.iban && ibanRef) ?? paypalNameRef;
      invalidFieldRef.current?.focus();
    },
    onSave(input) {
      payments.savePayoutDetails(normalizePayoutInput(input));
      showToast(t('payoutDetails.saved'));
    },
  });

  const getFieldProps = (field: keyof PayoutInput) => ({
    ...form.getFieldProps(field),
    label: t(`payoutDetails.${field}`),
    autoCorrect: false,
  });

  return (
    <FormScreen
      title={t('payoutDetails.title')}
      footer={<Button label={t('common.save')} onPress={form.submit} />}
    >
      <SectionHeader title={t('payoutDetails.transfer')} />
      <TextField
        {...getFieldProps('accountHolder')}
        ref={accountHolderRef}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => ibanRef.current?.focus()}
        hint={t('payoutDetails.accountHolderHint')}
        autoCapitalize="words"
        autoComplete="name"
      />
      <TextField
        {...getFieldProps('iban')}
        ref={ibanRef}
        autoCapitalize="characters"
        autoComplete="off"
      />
      <SectionHeader title={t('payoutDetails.paypal')} />
      <TextField
        {...getFieldProps('paypalName')}
        ref={paypalNameRef}
        hint={t('payoutDetails.paypalNameHint')}
        autoCapitalize="none"
        autoComplete="off"
      />
      <Banner icon={Lock} tone="neutral" message={t('payoutDetails.privacyNote')} />
    </FormScreen>
  );
}
