import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ListCard } from '../../components/Card';
import { TextField } from '../../components/forms/TextField';

export const noteSchema = z.object({ note: z.string().trim() });

/** The note for the moderator, in the surrounding ContributionForm. */
export function NoteField(labels: { label?: string; placeholder?: string }): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<z.input<typeof noteSchema>>();
  return (
    <ListCard>
      <TextField
        control={control}
        name="note"
        label={t('contributions.note')}
        placeholder={t('contributions.notePlaceholder')}
        multiline
        maxLength={500}
        {...labels}
      />
    </ListCard>
  );
}
