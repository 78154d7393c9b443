import type { ReactNode } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { StripCard } from './StripCard';
import { Button } from '../../../components/Button';
import type { AirfieldFormValues } from '../../../utils/airfieldEditing/airfieldForm';
import { createStripValues, MAX_STRIP_COUNT } from '../../../utils/airfieldEditing/stripForm';

export function RunwayFields(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<AirfieldFormValues>();
  const { fields, append, remove } = useFieldArray({ control, name: 'runways' });
  return (
    <>
      {fields.map(({ id }, index) => (
        <StripCard key={id} index={index} onRemove={() => remove(index)} />
      ))}
      <Button
        variant="surface"
        icon="plus"
        label={t('airfieldEditing.runways.add')}
        isDisabled={fields.length >= MAX_STRIP_COUNT}
        onPress={() => append(createStripValues())}
      />
    </>
  );
}
