import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { UserNameField, userNameSchema } from './UserNameField';
import { extractInviteCode } from '../../utils/inviteCodes';
import { ListCard } from '../Card';
import { FormScreen } from '../forms/FormScreen';
import { TextField } from '../forms/TextField';
import { IconIllustration } from '../illustrations/IconIllustration';
import { Column } from '../layout';

interface JoinByCodeFormProps {
  title: string;
  /** Where to get a code. */
  hint: string;
  codeLength: number;
  /** The name in the user's profile. If it is empty, the form asks for one. */
  userName: string;
  isBusy: boolean;
  error: unknown;
  onSubmit(values: { inviteCode: string; userName: string }): void;
}

export function JoinByCodeForm({
  title,
  hint,
  codeLength,
  userName,
  isBusy,
  error,
  onSubmit,
}: JoinByCodeFormProps): ReactNode {
  const { t } = useTranslation();
  const schema = z.object({
    inviteCode: z.string().length(codeLength, t('invites.codeLength', { count: codeLength })),
    userName: userNameSchema,
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { inviteCode: '', userName },
  });
  return (
    <FormScreen
      title={title}
      submit={{
        label: t('invites.join'),
        isBusy,
        onPress: handleSubmit((values) => onSubmit(values)),
      }}
      submitCount={formState.submitCount}
      error={error}
    >
      <Column align="center">
        <IconIllustration icon="ticket-confirmation-outline" />
      </Column>
      <ListCard>
        <TextField
          control={control}
          name="inviteCode"
          label={t('invites.code')}
          placeholder={t('invites.codePlaceholder', { count: codeLength })}
          hint={hint}
          isFigure
          autoFocus
          autoCapitalize="characters"
          autoCorrect={false}
          maskText={(text) => extractInviteCode(text, codeLength)}
        />
        {userName === '' && <UserNameField control={control} name="userName" />}
      </ListCard>
    </FormScreen>
  );
}
