import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DetailField } from './DetailField';
import { Card, ListCard } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { ChipGrid } from '../../../components/ChipGrid';
import { SelectField } from '../../../components/forms/choiceFields';
import type { AirfieldFormValues } from '../../../utils/airfieldEditing/airfieldForm';
import { FORM_URL_PLACEHOLDERS } from '../../../utils/ppr/formUrl';

export function PprFields(): ReactNode {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<AirfieldFormValues>();
  const template = useWatch({ control, name: 'pprFormUrlTemplate' });

  function appendToTemplate(text: string): void {
    setValue('pprFormUrlTemplate', template + text, { shouldDirty: true });
  }

  return (
    <>
      <ListCard>
        <SelectField
          control={control}
          name="isPprRequired"
          title={t('airfieldEditing.fields.isPprRequired')}
          options={[
            { value: true, label: t('common.yes') },
            { value: false, label: t('common.no') },
            { value: null, label: t('common.unknown') },
          ]}
        />
        <DetailField name="pprNotes" placeholder={t('airfieldEditing.placeholders.pprNotes')} />
      </ListCard>
      <Card gap={0} style={styles.templateCard}>
        <DetailField
          name="pprFormUrlTemplate"
          placeholder={t('airfieldEditing.placeholders.url')}
          hint={t(`airfieldEditing.hints.${template ? 'placeholders' : 'pprFormUrlTemplate'}`)}
        />
        {template !== '' && (
          <ChipGrid>
            {FORM_URL_PLACEHOLDERS.map((name) => (
              <Chip key={name} label={`{${name}}`} onPress={() => appendToTemplate(`{${name}}`)} />
            ))}
          </ChipGrid>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ templateCard: { paddingTop: 0 } });
