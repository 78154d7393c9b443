import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ContributionForm } from './ContributionForm';
import { EvidenceField, evidenceSchema } from './noteFields';
import { ListCard, SummaryCard } from '../../components/Card';
import { TextField } from '../../components/forms/TextField';
import { Text } from '../../components/Text';
import { i18n } from '../../utils/i18n';
import { AirfieldField } from '../airfields/AirfieldField';
import type { ScreenProps } from '../navigation/types';

const formSchema = evidenceSchema.extend({
  airfieldId: z.string().min(1, i18n.t('contributions.claim.airfieldRequired')),
  role: z.string().trim().min(1, i18n.t('contributions.claim.roleRequired')),
});

export function OperatorClaimFormScreen({ route }: ScreenProps<'OperatorClaimForm'>): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { airfieldId: route.params?.airfieldId ?? '', role: '', note: '' },
  });
  return (
    <ContributionForm
      title={t('contributions.actions.operatorClaim')}
      form={form}
      createDraft={({ note, ...claim }) => ({
        note,
        proposal: { kind: 'operatorClaim', ...claim },
      })}
    >
      <SummaryCard gap={4}>
        <Text variant="subtitle">{t('contributions.claim.headline')}</Text>
        <Text color="textSecondary">{t('contributions.claim.benefits')}</Text>
      </SummaryCard>
      <ListCard>
        <AirfieldField
          control={form.control}
          name="airfieldId"
          label={t('contributions.claim.airfield')}
        />
        <TextField
          control={form.control}
          name="role"
          label={t('contributions.claim.role')}
          placeholder={t('contributions.claim.rolePlaceholder')}
          maxLength={100}
        />
      </ListCard>
      <EvidenceField />
    </ContributionForm>
  );
}
