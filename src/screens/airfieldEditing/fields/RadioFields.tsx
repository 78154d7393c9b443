import type { ReactNode } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { NumberField } from '../../../components/forms/figureFields';
import { TextField } from '../../../components/forms/TextField';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/layout';
import {
  type AirfieldFormValues,
  MAX_FREQUENCY_COUNT,
} from '../../../utils/airfieldEditing/airfieldForm';

function FrequencyRow({ index, onRemove }: { index: number; onRemove(): void }): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<AirfieldFormValues>();
  return (
    <Row align="flex-start">
      <Column flex={2}>
        <NumberField
          control={control}
          name={`frequencies.${index}.mhz`}
          label={t('airfieldEditing.radio.frequency')}
          placeholder={t('airfieldEditing.radio.unit')}
        />
      </Column>
      <Column flex={3}>
        <TextField
          control={control}
          name={`frequencies.${index}.label`}
          label={t('airfieldEditing.radio.callsign')}
          placeholder={t('common.optional')}
          autoCapitalize="words"
          maxLength={100}
        />
      </Column>
      <Column style={styles.removeButton}>
        <IconButton
          icon="minus-circle-outline"
          color="danger"
          label={t('airfieldEditing.radio.remove')}
          onPress={onRemove}
        />
      </Column>
    </Row>
  );
}

export function RadioFields(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<AirfieldFormValues>();
  const { fields, append, remove } = useFieldArray({ control, name: 'frequencies' });
  return (
    <>
      {fields.length > 0 && (
        <ListCard>
          {fields.map(({ id }, index) => (
            <FrequencyRow key={id} index={index} onRemove={() => remove(index)} />
          ))}
        </ListCard>
      )}
      <Button
        variant="surface"
        icon="plus"
        label={t('airfieldEditing.radio.add')}
        isDisabled={fields.length >= MAX_FREQUENCY_COUNT}
        onPress={() => append({ mhz: '', label: '' })}
      />
    </>
  );
}

const styles = StyleSheet.create({ removeButton: { marginTop: 12, marginHorizontal: -10 } });
