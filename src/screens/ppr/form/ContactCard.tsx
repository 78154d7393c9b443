import { type ReactNode, useState } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DividedRows, ListCard } from '../../../components/Card';
import { ExpandingRows } from '../../../components/forms/ExpandingRows';
import { TextField } from '../../../components/forms/TextField';
import { joinDetails } from '../../../utils/format/text';
import { MAX_MESSAGE_LENGTH, type MovementFormValues } from '../../../utils/ppr/formSchemas';

/** The fields are folded away if the form starts with a name and a number, and without notes. */
export function ContactCard(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<MovementFormValues>();
  const { errors } = useFormState({ control });
  const [pilotName, phone, notes] = useWatch({ control, name: ['pilotName', 'phone', 'notes'] });
  const [isCollapsible] = useState(pilotName !== '' && phone !== '' && notes === '');
  const fields = (
    <DividedRows>
      <TextField
        control={control}
        name="pilotName"
        placeholder={t('ppr.fields.pilotNamePlaceholder')}
        label={t('ppr.fields.pilotName')}
        autoCapitalize="words"
        maxLength={100}
      />
      <TextField
        control={control}
        name="phone"
        placeholder={t('ppr.fields.phonePlaceholder')}
        label={t('ppr.fields.phone')}
        inputMode="tel"
      />
      <TextField
        multiline
        control={control}
        name="notes"
        label={t('ppr.fields.notes')}
        placeholder={t('ppr.fields.notesPlaceholder')}
        maxLength={MAX_MESSAGE_LENGTH}
      />
    </DividedRows>
  );
  if (!isCollapsible) return <ListCard>{fields}</ListCard>;
  return (
    <ListCard>
      <ExpandingRows
        title={t('ppr.fields.contact')}
        caption={joinDetails(pilotName, phone)}
        hasError={Boolean(errors.pilotName ?? errors.phone)}
      >
        {fields}
      </ExpandingRows>
    </ListCard>
  );
}
