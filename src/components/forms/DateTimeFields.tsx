import type { ReactNode } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { DateField } from './DateField';
import { TimeField } from './figureFields';
import type { DateLimits } from '../deviceViews';
import { Column, Row } from '../layout';
import type { TextFieldProps } from './TextField';

interface DateTimeFieldsProps<Values extends FieldValues, Output> extends DateLimits {
  control: Control<Values, unknown, Output>;
  /** The field's value is a plain date, or empty text before one is picked. */
  date: { name: FieldPathByValue<Values, string>; label: string };
  time: Omit<TextFieldProps<Values, Output>, 'control'>;
  onDateChange?(date: string): void;
}

/** A date and a clock time on one row of a ListCard. */
export function DateTimeFields<Values extends FieldValues, Output>({
  control,
  date,
  time,
  onDateChange,
  ...limits
}: DateTimeFieldsProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name: date.name });
  return (
    <Row gap={12} align="flex-start">
      <Column flex={3}>
        <DateField
          label={date.label}
          value={field.value || null}
          errorMessage={fieldState.error?.message}
          onChange={(pickedDate) => {
            field.onChange(pickedDate);
            onDateChange?.(pickedDate);
          }}
          {...limits}
        />
      </Column>
      <Column flex={2}>
        <TimeField control={control} {...time} />
      </Column>
    </Row>
  );
}
