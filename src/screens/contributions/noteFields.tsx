/** The contribution's note for the moderator, in the surrounding ContributionForm. */

import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ListCard } from '../../components/Card';
import { TextField } from '../../components/forms/TextField';
import { i18n } from '../../utils/i18n';

export const noteSchema = z.object({ note: z.string().trim() });

export const evidenceSchema = z.object({
  note: z.string().trim().min(1, i18n.t('contributions.claim.evidenceRequired')),
});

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

/** Asks how a moderator can confirm that the contributor runs the airfield. */
export function EvidenceField(): ReactNode {
  const { t } = useTranslation();
  return (
    <NoteField
      label={t('contributions.claim.evidence')}
      placeholder={t('contributions.claim.evidencePlaceholder')}
    />
  );
}
