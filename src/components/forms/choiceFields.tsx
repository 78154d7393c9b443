/** SelectRow and SwitchRow, bound to react-hook-form. */

import type { ComponentProps, ReactNode } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { SelectRow } from './SelectRow';
import { SwitchRow } from './SwitchRow';

type BoundProps<RowProps, Values extends FieldValues, Output> = Omit<
  RowProps,
  'value' | 'onChange'
> & { control: Control<Values, unknown, Output>; name: FieldPath<Values> };

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...row
}: BoundProps<ComponentProps<typeof SelectRow>, Values, Output>): ReactNode {
  const { field } = useController({ control, name });
  return <SelectRow {...row} value={field.value} onChange={field.onChange} />;
}

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  ...row
}: BoundProps<ComponentProps<typeof SwitchRow>, Values, Output>): ReactNode {
  const { field } = useController({ control, name });
  return <SwitchRow {...row} value={field.value} onChange={field.onChange} />;
}
