import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { runDestructiveAction } from '../../../components/destructiveActions';
import { InviteCodeCard } from '../../../components/invites/InviteCodeCard';
import { Section } from '../../../components/Section';
import { showErrorToast } from '../../../components/toast';
import { useInviteCodeMutation } from '../../../state/syndicates/syndicates';
import type { Syndicate } from '../../../utils/syndicates/types';

export function InviteSection({ syndicate }: { syndicate: Syndicate }): ReactNode {
  const { t } = useTranslation();
  const { name, registration, inviteCode: code } = syndicate;
  const changeCode = useInviteCodeMutation(syndicate.id);

  function revokeCode(): Promise<void> {
    return runDestructiveAction({
      label: t('syndicates.invite.revoke'),
      title: t('syndicates.invite.revokeTitle'),
      message: t('syndicates.invite.revokeMessage'),
      doneMessage: t('syndicates.invite.revoked'),
      sendRequest: () => changeCode.mutateAsync('revoke'),
    });
  }

  return code === null ? (
    <Section title={t('invites.code')} detail={t('syndicates.invite.createCaption')}>
      <Button
        icon="ticket-confirmation-outline"
        label={t('syndicates.invite.create')}
        isBusy={changeCode.isPending}
        onPress={() => changeCode.mutate('create', { onError: showErrorToast })}
      />
    </Section>
  ) : (
    <Section
      title={t('invites.code')}
      action={{ label: t('syndicates.invite.revoke'), onPress: revokeCode }}
    >
      <InviteCodeCard
        code={code}
        shareMessage={t('syndicates.invite.shareMessage', { name, registration, code })}
      />
    </Section>
  );
}
