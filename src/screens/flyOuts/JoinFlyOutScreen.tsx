import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDefaultRegistration } from './RegistrationSection';
import { useOpenFlyOut } from './useOpenFlyOut';
import { JoinByCodeForm } from '../../components/invites/JoinByCodeForm';
import { showToast } from '../../components/toast';
import { useProfile } from '../../state/account/profile';
import { useJoinFlyOutMutation } from '../../state/flyOuts/flyOuts';
import { type FlyOut, INVITE_CODE_LENGTH } from '../../utils/flyOuts/flyOuts';

export function JoinFlyOutScreen(): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const registration = useDefaultRegistration();
  const openFlyOut = useOpenFlyOut();
  const mutation = useJoinFlyOutMutation();

  function finishForm({ id }: FlyOut): void {
    showToast(t('flyOuts.join.done'));
    openFlyOut(id);
  }

  return (
    <JoinByCodeForm
      title={t('flyOuts.join.title')}
      hint={t('flyOuts.join.hint')}
      codeLength={INVITE_CODE_LENGTH}
      userName={profile?.name ?? ''}
      isBusy={mutation.isPending}
      error={mutation.error}
      onSubmit={(values) => mutation.mutate({ ...values, registration }, { onSuccess: finishForm })}
    />
  );
}
