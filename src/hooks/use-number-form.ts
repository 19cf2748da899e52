import { router } from 'expo-router';
import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';

import { parseNumberInput, type NumberField } from '../domain/number-input';
import { useRunAction } from './use-run-action';
import { useServices } from './use-services';
import { useSingleSubmit } from './use-single-submit';
import { useUnsavedChangesGuard } from './use-unsaved-changes-guard';

/** A modal form with one number. It closes once `save` has succeeded, and keeps the text if not. */
export function useNumberForm(
  field: NumberField,
  initialText: string,
  save: (value: number) => unknown,
) {
  const { t } = useTranslation();
  const { nativeUi } = useServices();
  const runAction = useRunAction();

  const form = useFormik({
    initialValues: { text: initialText },
    validate({ text }) {
      const { error } = parseNumberInput(field, text);
      return error ? { text: t(error) } : {};
    },
    onSubmit: ({ text }): Promise<void> => saveAndClose(text),
  });
  const allowLeaving = useUnsavedChangesGuard(form.dirty);

  const saveAndClose = useSingleSubmit(async (text: string) => {
    const { value } = parseNumberInput(field, text);
    const isSaved = value !== null && (await runAction(() => save(value)));
    if (isSaved) {
      nativeUi.playHaptic('success');
      allowLeaving();
      router.back();
    }
    return isSaved;
  });

  return {
    submit: form.submitForm,
    fieldProps: {
      value: form.values.text,
      error: form.submitCount > 0 ? form.errors.text : undefined,
      onChangeText: (text: string) => void form.setFieldValue('text', text),
      onSubmitEditing: () => void form.submitForm(),
      isDecimal: true,
      autoFocus: true,
      selectTextOnFocus: true,
    },
  };
}
