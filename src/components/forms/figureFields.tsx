/** TextFields with the keypad and mask for one kind of figure. utils/forms has their schemas. */

import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';
import { maskClockTime } from '../../utils/time/clockTimes';

export function TimeField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactNode {
  return (
    <TextField
      isFigure
      selectTextOnFocus
      inputMode="numeric"
      placeholder="hh:mm"
      maskText={maskClockTime}
      {...props}
    />
  );
}

export function DurationField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactNode {
  // The decimal pad has no colon.
  return (
    <TextField
      isFigure
      selectTextOnFocus
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      placeholder="h:mm"
      {...props}
    />
  );
}

export function NumberField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactNode {
  return <TextField isFigure selectTextOnFocus inputMode="decimal" maxLength={12} {...props} />;
}

export function MoneyField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactNode {
  return <NumberField prefix="£" {...props} />;
}
