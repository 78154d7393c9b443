import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { JoinByCodeForm } from '../../components/invites/JoinByCodeForm';
import { showToast } from '../../components/toast';
import { useProfile } from '../../state/account/profile';
import { useJoinSyndicateMutation } from '../../state/syndicates/syndicates';
import type { Syndicate } from '../../utils/syndicates/types';
import { useOpenInPlansTab } from '../plans/useOpenInPlansTab';

const INVITE_CODE_LENGTH = 8;

export function JoinSyndicateScreen(): ReactNode {
  const { t } = useTranslation();
  const openInPlansTab = useOpenInPlansTab();
  const profile = useProfile();
  const joinSyndicate = useJoinSyndicateMutation();

  function openSyndicate({ id, name }: Syndicate): void {
    showToast(t('syndicates.join.joined', { name }));
    openInPlansTab({ screen: 'Syndicate', params: { syndicateId: id } });
  }

  return (
    <JoinByCodeForm
      title={t('syndicates.join.title')}
      hint={t('syndicates.join.hint')}
      codeLength={INVITE_CODE_LENGTH}
      userName={profile?.name ?? ''}
      isBusy={joinSyndicate.isPending}
      error={joinSyndicate.error}
      onSubmit={({ userName, ...body }) =>
        joinSyndicate.mutate({ body, userName }, { onSuccess: openSyndicate })
      }
    />
  );
}
