import { router } from 'expo-router';
import { useFormik } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/button';
import { FormScreen } from '../../components/form-screen';
import { TextField } from '../../components/text-field';
import type { Rider } from '../../domain/rider';
import { parseRiderName } from '../../domain/rider-name';
import { useRunAction } from '../../hooks/use-run-action';
import { useServices } from '../../hooks/use-services';
import { useSingleSubmit } from '../../hooks/use-single-submit';
import { useUnsavedChangesGuard } from '../../hooks/use-unsaved-changes-guard';

interface RiderNameFormProps {
  /** Null for a new rider. */
  rider: Rider | null;
  /** Rendered below the field. `allowLeaving` disables the unsaved changes guard. */
  renderActions?: (allowLeaving: () => void) => ReactNode;
}

export function RiderNameForm({ rider, renderActions }: RiderNameFormProps) {
  const { t } = useTranslation();
  const { riders } = useServices();
  const runAction = useRunAction();

  function saveName({ name }: { name: string }): Promise<boolean> {
    return runAction(() => {
      if (rider === null) {
        riders.addRider(name);
      } else {
        riders.renameRider(rider.id, name);
      }
      allowLeaving();
      router.back();
    });
  }

  const form = useFormik({
    initialValues: { name: rider?.name ?? '' },
    validate({ name }) {
      const otherRiders = riders.getRiders().filter(({ id }) => id !== rider?.id);
      const { error } = parseRiderName(name, otherRiders);
      return error === null ? {} : { name: t(error) };
    },
    onSubmit: saveName,
  });
  const allowLeaving = useUnsavedChangesGuard(form.dirty);
  // Also skips validation: a second tap would report the rider just added as a duplicate.
  const submitForm = useSingleSubmit(async () => (await form.submitForm()) === true);

  return (
    <FormScreen
      title={t(rider === null ? 'riders.add' : 'rider.form.editTitle')}
      footer={<Button label={t('common.save')} onPress={submitForm} />}
    >
      <TextField
        label={t('rider.form.name')}
        autoFocus={rider === null}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        value={form.values.name}
        onChangeText={form.handleChange('name')}
        onSubmitEditing={submitForm}
        error={form.submitCount > 0 ? form.errors.name : undefined}
      />
      {renderActions?.(allowLeaving)}
    </FormScreen>
  );
}
