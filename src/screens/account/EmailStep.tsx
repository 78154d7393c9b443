import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ListCard } from '../../components/Card';
import { requestConfirmation } from '../../components/confirmation';
import { EmptyState } from '../../components/EmptyState';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { useRequestCodeMutation } from '../../state/account/accountMutations';
import { emailSchema } from '../../utils/forms/fieldSchemas';

const formSchema = z.object({ email: emailSchema });

interface EmailStepProps {
  initialEmail: string;
  /** The account whose logbook is on the phone, if any. */
  ownerEmail: string | null;
  onCodeSent(email: string): void;
}

export function EmailStep({ initialEmail, ownerEmail, onCodeSent }: EmailStepProps): ReactNode {
  const { t } = useTranslation();
  const requestCode = useRequestCodeMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: initialEmail },
  });

  const submitEmail = handleSubmit(async ({ email }) => {
    if (ownerEmail !== null && ownerEmail !== email) {
      const isConfirmed = await requestConfirmation({
        title: t('account.signIn.otherOwnerTitle'),
        message: t('account.signIn.otherOwnerMessage', { email: ownerEmail }),
        confirmLabel: t('account.signIn.otherOwnerConfirm'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
    }
    requestCode.mutate(email, { onSuccess: () => onCodeSent(email) });
  });

  return (
    <FormScreen
      title={t('common.signIn')}
      submit={{
        label: t('account.signIn.sendCode'),
        onPress: submitEmail,
        isBusy: requestCode.isPending,
      }}
      submitCount={formState.submitCount}
      error={requestCode.error}
    >
      <EmptyState
        icon="email-outline"
        title={t('account.signIn.emailTitle')}
        message={t('account.signIn.emailMessage')}
      />
      <ListCard>
        <TextField
          control={control}
          name="email"
          label={t('account.signIn.email')}
          placeholder="you@example.com"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          maxLength={254}
          onSubmitEditing={() => submitEmail()}
        />
      </ListCard>
    </FormScreen>
  );
}
