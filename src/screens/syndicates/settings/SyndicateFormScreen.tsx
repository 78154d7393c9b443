import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AircraftFields, HoursFields, RateFields } from './formSections';
import { ListCard } from '../../../components/Card';
import { FormScreen } from '../../../components/forms/FormScreen';
import { TextField } from '../../../components/forms/TextField';
import { useDiscardGuard } from '../../../components/forms/useDiscardGuard';
import { UserNameField, userNameSchema } from '../../../components/invites/UserNameField';
import { showToast } from '../../../components/toast';
import { useProfile } from '../../../state/account/profile';
import { useSaveSyndicateMutation } from '../../../state/syndicates/syndicates';
import {
  createSettingsFormValues,
  MAX_NAME_LENGTH,
  settingsSchema,
} from '../../../utils/syndicates/settingsForm';
import type { Syndicate } from '../../../utils/syndicates/types';
import type { ScreenProps } from '../../navigation/types';
import { useOpenInPlansTab } from '../../plans/useOpenInPlansTab';

const formSchema = settingsSchema.safeExtend({ userName: userNameSchema });

export function SyndicateFormScreen({ route }: ScreenProps<'SyndicateForm'>): ReactNode {
  const { t } = useTranslation();
  const openInPlansTab = useOpenInPlansTab();
  const existing = route.params?.syndicate;
  const profileName = useProfile()?.name ?? '';
  const [id] = useState(() => existing?.id ?? randomUUID());
  const saveSyndicate = useSaveSyndicateMutation(id, !existing);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { ...createSettingsFormValues(existing), userName: profileName },
  });
  const leaveForm = useDiscardGuard(formState.isDirty);

  function closeForm({ name }: Syndicate): void {
    showToast(t('syndicates.form.saved', { name }));
    leaveForm(
      existing
        ? undefined
        : () => openInPlansTab({ screen: 'Syndicate', params: { syndicateId: id } }),
    );
  }

  return (
    <FormScreen
      title={t(existing ? 'syndicates.form.editTitle' : 'syndicates.create')}
      submit={{
        label: t(existing ? 'syndicates.form.save' : 'syndicates.form.create'),
        isBusy: saveSyndicate.isPending,
        onPress: handleSubmit(({ userName, ...body }) =>
          saveSyndicate.mutate({ body, userName }, { onSuccess: closeForm }),
        ),
      }}
      submitCount={formState.submitCount}
      error={saveSyndicate.error}
    >
      <ListCard>
        <TextField
          control={control}
          name="name"
          label={t('syndicates.form.name')}
          placeholder={t('syndicates.form.namePlaceholder')}
          autoCapitalize="words"
          maxLength={MAX_NAME_LENGTH}
        />
        {profileName === '' && <UserNameField control={control} name="userName" />}
      </ListCard>
      <AircraftFields control={control} />
      <RateFields control={control} />
      <HoursFields control={control} />
    </FormScreen>
  );
}
