import { router } from 'expo-router';
import { useFormik, type FormikErrors } from 'formik';
import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';

import { useRunAction } from './use-run-action';
import { useServices } from './use-services';
import { useSingleSubmit } from './use-single-submit';
import { useUnsavedChangesGuard } from './use-unsaved-changes-guard';

type ErrorKey = Extract<ParseKeys, `${'validation' | 'rules.errors'}.${string}`>;

/** A valid field is absent or null. */
export type FormErrors<Values> = { [Field in keyof Values]?: ErrorKey | null };

export interface GuardedFormOptions<Values, Result> {
  initialValues: Values;
  validate?: (values: Values) => FormErrors<Values>;
  /** Brings the first invalid field into view after a submit. */
  onInvalid?: (errors: FormErrors<Values>) => void;
  /** Receives valid values. If it throws, the form stays open and shows an error. */
  onSave: (values: Values) => Result;
  /** Leaves the screen. The default goes back. */
  onSaved?: (result: Awaited<Result>) => unknown;
}

function omitValidFields<Values>(errors: FormErrors<Values>) {
  const entries = Object.entries(errors).filter(([, error]) => error);
  return Object.fromEntries(entries) as FormikErrors<Values>;
}

/** A Formik form that saves once, leaves its screen, and asks before changes are discarded. */
export function useGuardedForm<Values extends object, Result>({
  initialValues,
  validate = () => ({}),
  onInvalid,
  onSave,
  onSaved = () => router.back(),
}: GuardedFormOptions<Values, Result>) {
  type Field = keyof Values & string;
  const { t } = useTranslation();
  const { nativeUi } = useServices();
  const runAction = useRunAction();

  const formik = useFormik({
    initialValues,
    validate: (values) => omitValidFields(validate(values)),
    onSubmit: (values): Promise<void> => saveAndLeave(values),
  });
  const allowLeaving = useUnsavedChangesGuard(formik.dirty);
  const saveAndLeave = useSingleSubmit((values: Values) =>
    runAction(async () => {
      const result = await onSave(values);
      nativeUi.playHaptic('success');
      allowLeaving();
      await onSaved(result);
    }),
  );

  const { values } = formik;
  // Formik's own errors follow only the values. These also follow stored data, such as a new price.
  const errors = validate(values);

  /** An error appears after a submit, or once the user has changed the field and left it. */
  function getError(field: Field): string | undefined {
    const error: ErrorKey | null | undefined = errors[field];
    const isEdited = formik.touched[field] && values[field] !== formik.initialValues[field];
    return error && (isEdited || formik.submitCount > 0) ? t(error) : undefined;
  }

  return {
    values,
    isDirty: formik.dirty,
    getError,
    /** Disables the guard, for an action other than saving that closes the form. */
    allowLeaving,

    /** For a control without a blur event, whose error appears as soon as it has changed. */
    changeValues(changes: Partial<Values>): void {
      void formik.setValues((currentValues) => ({ ...currentValues, ...changes }));
      for (const field of Object.keys(changes) as Field[]) {
        void formik.setFieldTouched(field, changes[field] !== formik.initialValues[field]);
      }
    },

    /** For a TextField. A null value is displayed as empty. */
    getFieldProps: (field: Field) => ({
      value: String(values[field] ?? ''),
      error: getError(field),
      onChangeText: (text: string) => void formik.setFieldValue(field, text),
      onBlur: () => void formik.setFieldTouched(field),
    }),

    submit(): void {
      if (Object.values(errors).some(Boolean)) {
        onInvalid?.(errors);
      }
      void formik.submitForm();
    },
  };
}
