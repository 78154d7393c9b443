import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ContributionForm } from './ContributionForm';
import { EvidenceField, evidenceSchema } from './noteFields';
import { SummaryCard } from '../../components/Card';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../navigation/types';

/** Asks a moderator to add the operator's private airfield to the public guide. */
export function PublicationFormScreen({ route }: ScreenProps<'PublicationForm'>): ReactNode {
  const { t } = useTranslation();
  const { airfieldId } = route.params;
  const form = useForm({ resolver: zodResolver(evidenceSchema), defaultValues: { note: '' } });
  return (
    <ContributionForm
      title={t('contributions.actions.publication')}
      form={form}
      createDraft={({ note }) => ({ note, proposal: { kind: 'publication', airfieldId } })}
    >
      <SummaryCard gap={4}>
        <Text variant="subtitle">{t('contributions.publication.headline')}</Text>
        <Text color="textSecondary">{t('contributions.publication.message')}</Text>
      </SummaryCard>
      <EvidenceField />
    </ContributionForm>
  );
}
