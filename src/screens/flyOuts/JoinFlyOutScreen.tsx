import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDefaultRegistration } from './RegistrationSection';
import { JoinByCodeForm } from '../../components/invites/JoinByCodeForm';
import { showToast } from '../../components/toast';
import { useProfile } from '../../state/account/profile';
import { useJoinFlyOutMutation } from '../../state/flyOuts/flyOuts';
import { type FlyOut, INVITE_CODE_LENGTH } from '../../utils/flyOuts/flyOuts';
import { useOpenInPlansTab } from '../plans/useOpenInPlansTab';

export function JoinFlyOutScreen(): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const registration = useDefaultRegistration();
  const openInPlansTab = useOpenInPlansTab();
  const mutation = useJoinFlyOutMutation();

  function closeForm({ id }: FlyOut): void {
    showToast(t('flyOuts.join.done'));
    openInPlansTab({ screen: 'FlyOut', params: { flyOutId: id } });
  }

  return (
    <JoinByCodeForm
      title={t('flyOuts.join.title')}
      hint={t('flyOuts.join.hint')}
      codeLength={INVITE_CODE_LENGTH}
      userName={profile?.name ?? ''}
      isBusy={mutation.isPending}
      error={mutation.error}
      onSubmit={(values) => mutation.mutate({ ...values, registration }, { onSuccess: closeForm })}
    />
  );
}
