import { type ReactNode, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '../../../components/forms/FieldRow';
import { NumberField } from '../../../components/forms/figureFields';
import { PickerField } from '../../../components/forms/PickerField';
import { OptionSheet } from '../../../components/OptionSheet';
import type { AirfieldFormValues } from '../../../utils/airfieldEditing/airfieldForm';

interface CircuitRowProps {
  endPath: `runways.${number}.ends.${number}`;
  designator: string;
}

/** The circuit direction and height of one runway end. */
export function CircuitRow({ endPath, designator }: CircuitRowProps): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<AirfieldFormValues>();
  const { field } = useController({ control, name: `${endPath}.circuitDirection` });
  const [isOpen, setIsOpen] = useState(false);
  const label = t('airfieldEditing.runways.circuit', { designator });
  return (
    <>
      <FieldRow>
        <PickerField
          label={label}
          value={field.value && t(`airfields.circuit.${field.value}`)}
          placeholder={t('airfieldEditing.runways.choose')}
          onPress={() => setIsOpen(true)}
        />
        <NumberField
          control={control}
          name={`${endPath}.circuitHeightFt`}
          label={t('airfieldEditing.runways.circuitHeight', { designator })}
          inputMode="numeric"
          suffix={t('airfields.feetQfe')}
        />
      </FieldRow>
      {isOpen && (
        <OptionSheet
          title={label}
          options={[
            { value: 'left', label: t('airfields.circuit.left'), icon: 'rotate-left' },
            { value: 'right', label: t('airfields.circuit.right'), icon: 'rotate-right' },
            { value: null, label: t('common.unknown'), icon: 'help' },
          ]}
          value={field.value}
          onSelect={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
