import { type ReactNode, useState } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AirfieldSheet } from './AirfieldSheet';
import { PickerField } from '../../components/forms/PickerField';
import { useAirfield } from '../../state/airfields/guide';
import { getShortName } from '../../utils/airfields/names';

interface AirfieldFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
}

/** A form field whose value is an airfield ID, or empty text before one is picked. */
export function AirfieldField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: AirfieldFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const airfield = useAirfield(field.value);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        value={airfield ? getShortName(airfield) : null}
        detail={airfield?.icao ?? undefined}
        placeholder={t('airfields.choose')}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AirfieldSheet
          title={label}
          onSelect={({ id }) => field.onChange(id)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
