import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Banner } from '../../components/Banner';
import { ListCard } from '../../components/Card';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { showToast } from '../../components/toast';
import { useProfile, useUpdateProfileMutation } from '../../state/account/profile';
import { phoneSchema } from '../../utils/forms/fieldSchemas';

const formSchema = z.object({ name: z.string().trim(), phone: phoneSchema });

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const updateProfile = useUpdateProfileMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: profile?.name ?? '', phone: profile?.phone ?? '' },
  });
  const leaveForm = useDiscardGuard(formState.isDirty);

  const saveProfile = handleSubmit((values) =>
    updateProfile.mutate(values, {
      onSuccess: () => {
        showToast(t('account.profile.saved'));
        leaveForm();
      },
    }),
  );

  return (
    <FormScreen
      title={t('account.profile.title')}
      submit={{
        label: t('account.profile.save'),
        onPress: saveProfile,
        isBusy: updateProfile.isPending,
      }}
      submitCount={formState.submitCount}
      error={updateProfile.error}
    >
      <ListCard>
        <TextField
          control={control}
          name="name"
          label={t('account.profile.name')}
          autoComplete="name"
          autoCapitalize="words"
          maxLength={100}
        />
        <TextField
          control={control}
          name="phone"
          label={t('account.profile.phone')}
          inputMode="tel"
          autoComplete="tel"
        />
      </ListCard>
      <Banner icon="information-outline" message={t('account.profile.hint')} />
    </FormScreen>
  );
}
