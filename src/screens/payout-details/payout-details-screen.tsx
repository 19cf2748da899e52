import { router } from 'expo-router';
import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/button';
import { FormScreen } from '../../components/form-screen';
import { SectionHeader } from '../../components/section-header';
import { Text } from '../../components/text';
import { TextField } from '../../components/text-field';
import { showToast } from '../../components/toast';
import {
  findPayoutErrors,
  formatIban,
  normalizePayoutInput,
  type PayoutInput,
} from '../../domain/payout-input';
import { useQuery } from '../../hooks/use-query';
import { useRunAction } from '../../hooks/use-run-action';
import { useServices } from '../../hooks/use-services';
import { useSingleSubmit } from '../../hooks/use-single-submit';
import { useUnsavedChangesGuard } from '../../hooks/use-unsaved-changes-guard';

export function PayoutDetailsScreen() {
  const { t } = useTranslation();
  const { payments } = useServices();
  const runAction = useRunAction();
  const { accountHolder, iban, paypalName } = useQuery(payments.getPayoutDetails);

  const submit = useSingleSubmit((input: PayoutInput) =>
    runAction(() => {
      payments.savePayoutDetails(normalizePayoutInput(input));
      showToast(t('payoutDetails.saved'));
      allowLeaving();
      router.back();
    }),
  );
  const form = useFormik<PayoutInput>({
    initialValues: {
      accountHolder: accountHolder ?? '',
      iban: formatIban(iban ?? ''),
      paypalName: paypalName ?? '',
    },
    validate: (input) =>
      Object.fromEntries(
        Object.entries(findPayoutErrors(normalizePayoutInput(input))).map(([field, error]) => [
          field,
          t(error),
        ]),
      ),
    onSubmit: submit,
  });
  const allowLeaving = useUnsavedChangesGuard(form.dirty);

  const getFieldProps = (field: keyof PayoutInput) => ({
    label: t(`payoutDetails.${field}`),
    value: form.values[field],
    onChangeText: form.handleChange(field),
    onBlur: () => form.setFieldTouched(field),
    error: form.touched[field] ? form.errors[field] : undefined,
    autoCorrect: false,
  });

  return (
    <FormScreen
      title={t('payoutDetails.title')}
      footer={<Button label={t('common.save')} onPress={form.submitForm} />}
    >
      <SectionHeader title={t('payoutDetails.transfer')} />
      <TextField
        {...getFieldProps('accountHolder')}
        hint={t('payoutDetails.accountHolderHint')}
        autoCapitalize="words"
        autoComplete="name"
      />
      <TextField {...getFieldProps('iban')} autoCapitalize="characters" autoComplete="off" />
      <SectionHeader title={t('payoutDetails.paypal')} />
      <TextField
        {...getFieldProps('paypalName')}
        hint={t('payoutDetails.paypalNameHint')}
        autoCapitalize="none"
        autoComplete="off"
      />
      <Text variant="caption" tone="secondary" align="center">
        {t('payoutDetails.privacyNote')}
      </Text>
    </FormScreen>
  );
}
