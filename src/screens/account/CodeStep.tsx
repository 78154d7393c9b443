import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { Row } from '../../components/layout';
import { showErrorToast, showToast } from '../../components/toast';
import { useRequestCodeMutation, useSignInMutation } from '../../state/account/accountMutations';
import { describeError, hasErrorCode } from '../../utils/api/errors';
import { i18n } from '../../utils/i18n';

const CODE_LENGTH = 6;

const formSchema = z.object({
  code: z.string().length(CODE_LENGTH, i18n.t('account.signIn.codeInvalid')),
});

/** Keeps the digits of typed or pasted text, such as `123 456`. */
function maskCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

function isWrongCode(error: unknown): boolean {
  return hasErrorCode(error, 'invalid_code');
}

export function CodeStep({
  email,
  onChangeEmail,
}: {
  email: string;
  onChangeEmail(): void;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signIn = useSignInMutation();
  const requestCode = useRequestCodeMutation();
  const { control, handleSubmit, formState, reset, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: '' },
  });

  const submitCode = handleSubmit(({ code }) => {
    if (signIn.isPending) return;
    signIn.mutate(
      { email, code },
      {
        onSuccess: () => {
          showToast(t('account.signIn.done'));
          navigation.goBack();
        },
        onError: (error) => {
          if (isWrongCode(error)) setError('code', { message: describeError(error) });
        },
      },
    );
  });

  function resendCode(): void {
    reset();
    signIn.reset();
    requestCode.mutate(email, {
      onSuccess: () => showToast(t('account.signIn.resent')),
      onError: showErrorToast,
    });
  }

  return (
    <FormScreen
      title={t('common.signIn')}
      submit={{ label: t('common.signIn'), onPress: submitCode, isBusy: signIn.isPending }}
      submitCount={formState.submitCount}
      error={isWrongCode(signIn.error) ? null : signIn.error}
    >
      <EmptyState
        icon="email-open-outline"
        title={t('account.signIn.codeTitle')}
        message={t('account.signIn.codeMessage', { email })}
      />
      <ListCard>
        <TextField
          control={control}
          name="code"
          label={t('account.signIn.code')}
          isFigure
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          maskText={maskCode}
          onChangeText={(code) => {
            if (code.length === CODE_LENGTH) void submitCode();
          }}
        />
      </ListCard>
      <Row>
        <Button
          flex={1}
          variant="secondary"
          label={t('account.signIn.resend')}
          isBusy={requestCode.isPending}
          onPress={resendCode}
        />
        <Button
          flex={1}
          variant="secondary"
          label={t('account.signIn.changeEmail')}
          onPress={onChangeEmail}
        />
      </Row>
    </FormScreen>
  );
}
