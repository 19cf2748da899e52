import { useState } from 'react';

import type { Trip, TripInput } from '../../domain/trip';
import {
  createTripFormValues,
  getTripFormPrefill,
  toTripInput,
  validateTripForm,
  type TripFormValues,
} from '../../domain/trip-form';
import type { FormErrors } from '../../hooks/use-guarded-form';
import { useQuery } from '../../hooks/use-query';
import { useRiderForm } from '../../hooks/use-rider-form';
import { useServices } from '../../hooks/use-services';
import { useStoreValue } from '../../hooks/use-store-value';

export type TripFormState = ReturnType<typeof useTripForm>;

export interface TripFormOptions<Result> {
  /** Null when the form adds a trip. */
  trip: Trip | null;
  onSave: (input: TripInput) => Result;
  /** Leaves the screen. The default goes back. */
  onSaved?: (result: Result) => void;
}

/** The form's values, and what follows from them. */
export function useTripForm<Result>(
  { trip, onSave, onSaved }: TripFormOptions<Result>,
  onInvalid: (errors: FormErrors<TripFormValues>) => void,
) {
  const { clock, prices } = useServices();
  const vehicle = useStoreValue('vehicle');
  const [initialValues] = useState(() => ({
    ...createTripFormValues(trip, vehicle, clock.getTimeMs()),
    newRiderName: '',
  }));

  function getPrefill({ fuelType }: TripFormValues) {
    const currentPrice = prices.getCurrentPrice(fuelType);
    return getTripFormPrefill({ trip, vehicle, fuelType, currentPrice });
  }

  const form = useRiderForm({
    initialValues,
    validate: (values) => validateTripForm(values, getPrefill(values)),
    onInvalid,
    // Valid values always give an input.
    onSave: (values) => onSave(toTripInput(values, getPrefill(values)) as TripInput),
    onSaved,
  });
  const currentPrice = useQuery(prices.getCurrentPrice, form.values.fuelType);
  const prefill = getPrefill(form.values);

  return { ...form, currentPrice, prefill, input: toTripInput(form.values, prefill) };
}
