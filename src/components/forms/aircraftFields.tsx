import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField } from './choiceFields';
import { TextField, type TextFieldProps } from './TextField';
import { AIRCRAFT_CLASSES, MAX_TEXT_LENGTHS } from '../../utils/logbook/records';

type BoundProps<Values extends FieldValues, Output> = Omit<TextFieldProps<Values, Output>, 'label'>;

export function RegistrationField<Values extends FieldValues, Output>(
  props: BoundProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      isFigure
      label={t('aircraft.registration')}
      placeholder="G-ABCD"
      autoCapitalize="characters"
      autoCorrect={false}
      maxLength={MAX_TEXT_LENGTHS.registration}
      {...props}
    />
  );
}

export function AircraftTypeField<Values extends FieldValues, Output>(
  props: BoundProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      isFigure
      label={t('aircraft.type')}
      placeholder="PA-28"
      autoCorrect={false}
      maxLength={MAX_TEXT_LENGTHS.aircraftType}
      {...props}
    />
  );
}

export function AircraftClassField<Values extends FieldValues, Output>(props: {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}): ReactNode {
  const { t } = useTranslation();
  const options = AIRCRAFT_CLASSES.map((value) => ({
    value,
    label: t(`aircraft.classes.${value}`),
  }));
  return (
    <SelectField
      {...props}
      title={t('aircraft.class')}
      options={options}
      placeholder={t('aircraft.classUnknown')}
    />
  );
}
