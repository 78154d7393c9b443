import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { openSyndicateFromModal } from './openFromModal';
import { JoinByCodeForm } from '../../components/invites/JoinByCodeForm';
import { showToast } from '../../components/toast';
import { useProfile } from '../../state/account/profile';
import { useJoinSyndicateMutation } from '../../state/syndicates/syndicates';
import type { Syndicate } from '../../utils/syndicates/types';
import type { ScreenProps } from '../navigation/types';

const INVITE_CODE_LENGTH = 8;

export function JoinSyndicateScreen({ navigation }: ScreenProps<'JoinSyndicate'>): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const joinSyndicate = useJoinSyndicateMutation();

  function openSyndicate({ id, name }: Syndicate): void {
    showToast(t('syndicates.join.joined', { name }));
    openSyndicateFromModal(navigation, id);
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
