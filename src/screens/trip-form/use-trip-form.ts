import { useFormik } from 'formik';
import { useState } from 'react';

import type { Trip } from '../../domain/trip';
import {
  createTripFormValues,
  getTripFormPrefill,
  toTripInput,
  validateTripForm,
  type TripFormValues,
} from '../../domain/trip-form';
import { useQuery } from '../../hooks/use-query';
import { useServices } from '../../hooks/use-services';
import { useStoreValue } from '../../hooks/use-store-value';

export type TripFormState = ReturnType<typeof useTripForm>;

/** The form's values, and what follows from them. `trip` is null when the form adds a trip. */
export function useTripForm(trip: Trip | null) {
  const { clock, prices } = useServices();
  const vehicle = useStoreValue('vehicle');
  const [initialValues] = useState(() => createTripFormValues(trip, vehicle, clock.getTimeMs()));

  // `submitForm` reveals the errors. The caller saves `input`, which includes the prefilled numbers.
  const formik = useFormik<TripFormValues>({ initialValues, onSubmit: async () => undefined });
  const { values } = formik;
  const currentPrice = useQuery(prices.getCurrentPrice, values.fuelType);
  const prefill = getTripFormPrefill({ trip, vehicle, fuelType: values.fuelType, currentPrice });
  const input = toTripInput(values, prefill);

  // The errors are derived on each render, because a price that arrives changes them too.
  return { formik, currentPrice, prefill, input, errors: validateTripForm(values, prefill) };
}
