import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldHandle } from '../../components/text-field';
import type { TripNumberField } from '../../domain/trip-form';
import { useFormat } from '../../hooks/use-format';
import type { TripFormState } from './use-trip-form';

/** The minimum and maximum for a prefilled value. Three would make a distance ambiguous. */
const DECIMAL_COUNTS = { distance: [0, 2], consumption: [1, 2], price: [2, 3] } as const;

interface NumberFieldProps {
  form: TripFormState;
  field: TripNumberField;
  unit: string;
  autoFocus?: boolean;
  ref: Ref<TextFieldHandle>;
}

export function NumberField({ form, field, ...fieldProps }: NumberFieldProps) {
  const { t } = useTranslation();
  const { formatDecimal } = useFormat();
  const typedText = form.values[field];
  const [minimumDecimalCount, maximumDecimalCount] = DECIMAL_COUNTS[field];
  const prefilledValue = form.prefill[field];
  const prefilledText =
    prefilledValue === null
      ? ''
      : formatDecimal(prefilledValue, minimumDecimalCount, maximumDecimalCount);

  return (
    <TextField
      {...fieldProps}
      {...form.getFieldProps(field)}
      label={t(`trip.form.${field}`)}
      value={typedText ?? prefilledText}
      isDecimal
      placeholder={formatDecimal(0, minimumDecimalCount)}
      selectTextOnFocus={typedText === null}
    />
  );
}
