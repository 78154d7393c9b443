import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import { useToday } from '../../state/clock';
import { useAirfieldFinder } from '../../state/logbook/airfieldFinder';
import { usePreferences } from '../../state/preferences';
import { createFlightFormSchema } from '../../utils/flightForm/formSchema';
import {
  applyFormValues,
  createFormValues,
  type FlightFormValues,
} from '../../utils/flightForm/formValues';
import type { Flight } from '../../utils/logbook/records';

export interface FlightFormModel extends Pick<
  UseFormReturn<FlightFormValues>,
  'control' | 'formState' | 'handleSubmit' | 'setFocus'
> {
  values: FlightFormValues;
  /** The flight that `values` describe. */
  flight: Flight;
  updateValues(changes: Partial<FlightFormValues>): void;
}

export interface FlightSectionProps {
  form: FlightFormModel;
}

export function useFlightForm(initialFlight: Flight, isNew: boolean): FlightFormModel {
  const findAirfield = useAirfieldFinder();
  const today = useToday();
  const buildFlight = (values: FlightFormValues): Flight =>
    applyFormValues(initialFlight, values, findAirfield);

  const [defaultValues] = useState(() =>
    createFormValues(initialFlight, usePreferences.getState().entryClockZone, findAirfield),
  );
  const { control, formState, handleSubmit, setFocus, setValue } = useForm({
    defaultValues,
    resolver: zodResolver(
      createFlightFormSchema({ buildFlight, today, requiresAllDetails: isNew }),
    ),
  });
  const values = useWatch({ control, compute: (allValues) => allValues });

  function updateValues(changes: Partial<FlightFormValues>): void {
    for (const [name, value] of Object.entries(changes)) {
      setValue(name as keyof FlightFormValues, value, {
        shouldDirty: true,
        shouldValidate: formState.isSubmitted,
      });
    }
  }

  return {
    control,
    formState,
    handleSubmit,
    setFocus,
    values,
    flight: buildFlight(values),
    updateValues,
  };
}
