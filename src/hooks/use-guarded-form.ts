import { useFormik, type FormikErrors, type FormikValues } from 'formik';

import { useRunAction } from './use-run-action';
import { useSingleSubmit } from './use-single-submit';
import { useUnsavedChangesGuard } from './use-unsaved-changes-guard';

interface GuardedFormOptions<Values> {
  initialValues: Values;
  validate: (values: Values) => FormikErrors<Values>;
  /** Receives valid values. If it throws, the form stays open and shows an error. */
  onSave: (values: Values) => void;
  /** Leaves the screen. */
  onSaved: () => void;
}

/** A Formik form that saves once and asks before unsaved changes are discarded. */
export function useGuardedForm<Values extends FormikValues>(options: GuardedFormOptions<Values>) {
  const { initialValues, validate, onSave, onSaved } = options;
  const runAction = useRunAction();
  // `submitForm` resolves with the result of `onSubmit`, which runs for valid values only.
  const form = useFormik({ initialValues, validate, onSubmit: async () => true });
  const allowLeaving = useUnsavedChangesGuard(form.dirty);

  const submit = useSingleSubmit(async () => {
    const isValid = Boolean(await form.submitForm());
    return (
      isValid &&
      runAction(() => {
        onSave(form.values);
        allowLeaving();
        onSaved();
      })
    );
  });

  return { form, submit, allowLeaving };
}
