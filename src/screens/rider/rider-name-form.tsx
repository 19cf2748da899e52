import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/button';
import { FormScreen } from '../../components/form-screen';
import { TextField } from '../../components/text-field';
import type { Rider } from '../../domain/rider';
import { parseRiderName } from '../../domain/rider-name';
import { useGuardedForm } from '../../hooks/use-guarded-form';
import { useServices } from '../../hooks/use-services';

interface RiderNameFormProps {
  /** Null for a new rider. */
  rider: Rider | null;
  /** Rendered below the field. `allowLeaving` disables the unsaved changes guard. */
  renderActions?: (allowLeaving: () => void) => ReactNode;
}

export function RiderNameForm({ rider, renderActions }: RiderNameFormProps) {
  const { t } = useTranslation();
  const { riders } = useServices();

  const { getFieldProps, submit, allowLeaving } = useGuardedForm({
    initialValues: { name: rider?.name ?? '' },
    validate({ name }) {
      const otherRiders = riders.getRiders().filter(({ id }) => id !== rider?.id);
      return { name: parseRiderName(name, otherRiders).error };
    },
    onSave: ({ name }) =>
      rider === null ? riders.addRider(name) : riders.renameRider(rider.id, name),
  });

  return (
    <FormScreen
      title={t(rider === null ? 'riders.add' : 'rider.form.editTitle')}
      footer={<Button label={t('common.save')} onPress={submit} />}
    >
      <TextField
        {...getFieldProps('name')}
        label={t('rider.form.name')}
        autoFocus={rider === null}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      {renderActions?.(allowLeaving)}
    </FormScreen>
  );
}
