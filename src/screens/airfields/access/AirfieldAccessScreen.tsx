import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { MyAccessRequests } from './MyAccessRequests';
import { Banner } from '../../../components/Banner';
import { ListCard } from '../../../components/Card';
import { FormScreen } from '../../../components/forms/FormScreen';
import { TextField } from '../../../components/forms/TextField';
import { useDiscardGuard } from '../../../components/forms/useDiscardGuard';
import { Screen } from '../../../components/Screen';
import { SignInPrompt } from '../../../components/SignInPrompt';
import { showToast } from '../../../components/toast';
import { useIsSignedIn } from '../../../state/account/profile';
import { useRequestAccessMutation } from '../../../state/airfields/accessRequests';
import {
  formatAccessCode,
  FORMATTED_ACCESS_CODE_LENGTH,
} from '../../../utils/airfields/accessCodes';
import { i18n } from '../../../utils/i18n';

const formSchema = z.object({
  accessCode: z
    .string()
    .length(FORMATTED_ACCESS_CODE_LENGTH, i18n.t('airfields.access.codeInvalid')),
  message: z.string().trim(),
});

function AccessForm(): ReactNode {
  const { t } = useTranslation();
  const requestAccess = useRequestAccessMutation();
  const { control, handleSubmit, formState, reset } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { accessCode: '', message: '' },
  });
  useDiscardGuard(formState.isDirty);

  const submitRequest = handleSubmit((values) =>
    requestAccess.mutate(values, {
      onSuccess: ({ status }) => {
        showToast(
          t(status === 'approved' ? 'airfields.access.alreadyApproved' : 'airfields.access.sent'),
        );
        Keyboard.dismiss();
        reset();
      },
    }),
  );

  return (
    <FormScreen
      title={t('airfields.access.title')}
      submit={{
        label: t('airfields.access.submit'),
        onPress: submitRequest,
        isBusy: requestAccess.isPending,
      }}
      submitCount={formState.submitCount}
      error={requestAccess.error}
    >
      <ListCard>
        <TextField
          control={control}
          name="accessCode"
          label={t('airfields.access.code')}
          placeholder={t('airfields.access.codeHint')}
          isFigure
          autoCapitalize="characters"
          autoCorrect={false}
          maskText={formatAccessCode}
        />
        <TextField
          control={control}
          name="message"
          label={t('airfields.access.message')}
          placeholder={t('airfields.access.messagePlaceholder')}
          multiline
          maxLength={300}
        />
      </ListCard>
      <Banner icon="lock-outline" message={t('airfields.access.privacy')} />
      <MyAccessRequests />
    </FormScreen>
  );
}

export function AirfieldAccessScreen(): ReactNode {
  const { t } = useTranslation();
  if (useIsSignedIn()) return <AccessForm />;
  return (
    <Screen kind="modal" title={t('airfields.access.title')}>
      <SignInPrompt
        icon="key-outline"
        title={t('airfields.access.signInTitle')}
        message={t('airfields.access.signInMessage')}
      />
    </Screen>
  );
}
