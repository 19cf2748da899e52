import { useRef } from 'react';

import type { RiderPickerProps } from '../components/rider-picker';
import type { TextFieldHandle } from '../components/text-field';
import { toggleRider, type RiderSelection } from '../domain/rider';
import { parseRiderName } from '../domain/rider-name';
import { useGuardedForm, type GuardedFormOptions } from './use-guarded-form';
import { useRiderPicker } from './use-rider-picker';
import { useRunAction } from './use-run-action';
import { useServices } from './use-services';

export interface RiderFormValues extends RiderSelection {
  /** A name that is typed into the picker and not stored yet. */
  newRiderName: string;
}

/**
 * A guarded form with a RiderPicker. Saving also adds the rider of an unconfirmed name, and counts
 * a rider who was deleted in the meantime as a guest.
 */
export function useRiderForm<Values extends RiderFormValues, Result>(
  options: GuardedFormOptions<Values, Result>,
) {
  const { riders } = useServices();
  const runAction = useRunAction();
  const nameFieldRef = useRef<TextFieldHandle>(null);

  function omitDeletedRiders(values: Values): Values {
    const storedIds = riders.getRiders().map(({ id }) => id);
    return { ...values, riderIds: values.riderIds.filter((id) => storedIds.includes(id)) };
  }

  function findNameError({ newRiderName }: Values) {
    return newRiderName.trim() === ''
      ? null
      : parseRiderName(newRiderName, riders.getRiders()).error;
  }

  /** Stores and selects the rider of `newRiderName`. Returns the resulting values. */
  function addNewRider(values: Values): Values {
    if (values.newRiderName.trim() === '') {
      return values;
    }
    const selection = toggleRider(values, riders.addRider(values.newRiderName));
    const changes = { ...selection, newRiderName: '' } as Partial<Values>;
    form.changeValues(changes);
    return { ...values, ...changes };
  }

  const form = useGuardedForm({
    ...options,
    validate: (values) => ({
      ...options.validate?.(omitDeletedRiders(values)),
      newRiderName: findNameError(values),
    }),
    onInvalid: (errors) =>
      errors.newRiderName ? nameFieldRef.current?.focus() : options.onInvalid?.(errors),
    onSave: (values): Result => options.onSave(addNewRider(omitDeletedRiders(values))),
  });
  const nameFieldProps = form.getFieldProps('newRiderName');

  async function confirmName(): Promise<boolean> {
    if (findNameError(form.values) !== null) {
      nameFieldProps.onBlur();
      return false;
    }
    return runAction(() => addNewRider(form.values));
  }

  const pickerProps: RiderPickerProps = {
    ...useRiderPicker(form.values, (selection) => form.changeValues(selection as Partial<Values>)),
    nameEntry: { ...nameFieldProps, ref: nameFieldRef, onConfirm: confirmName },
  };
  return { ...form, pickerProps };
}
