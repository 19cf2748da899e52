import { parseNumberInput, type NumberField } from '../domain/number-input';
import { useGuardedForm } from './use-guarded-form';

/** A modal form with one number. It closes once `save` has succeeded, and keeps the text if not. */
export function useNumberForm(
  field: NumberField,
  initialText: string,
  save: (value: number) => unknown,
) {
  const { getFieldProps, submit } = useGuardedForm({
    initialValues: { text: initialText },
    validate: ({ text }) => ({ text: parseNumberInput(field, text).error }),
    onSave({ text }) {
      const { value } = parseNumberInput(field, text);
      return value !== null && save(value);
    },
  });

  return {
    submit,
    fieldProps: {
      ...getFieldProps('text'),
      onSubmitEditing: submit,
      isDecimal: true,
      autoFocus: true,
      selectTextOnFocus: true,
    },
  };
}
