import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import {
  createReadingsFormValues,
  createReadingsSchema,
  type KnownReadings,
  type ReadingsFormValues,
} from '../../../utils/syndicates/readingsForm';
import type { MeterRange, Readings } from '../../../utils/syndicates/types';

export interface ReadingsForm extends UseFormReturn<ReadingsFormValues, unknown, Readings> {
  values: ReadingsFormValues;
  /** Undefined while `values` are invalid. */
  readings: Readings | undefined;
}

/** `initialReadings` is read on mount. See `createReadingsSchema` for `loggedRanges`. */
export function useReadingsForm(
  initialReadings: KnownReadings,
  loggedRanges: MeterRange[],
): ReadingsForm {
  const [defaultValues] = useState(() => createReadingsFormValues(initialReadings));
  const schema = createReadingsSchema(loggedRanges);
  const form = useForm({ defaultValues, resolver: zodResolver(schema), shouldFocusError: false });
  const values = useWatch({ control: form.control, compute: (allValues) => allValues });
  return { ...form, values, readings: schema.safeParse(values).data };
}
