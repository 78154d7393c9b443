import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { runDestructiveAction } from '../../../components/destructiveActions';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import {
  useChangeRoleMutation,
  useRemoveMemberMutation,
} from '../../../state/syndicates/syndicates';
import { getPersonName } from '../../../utils/syndicates/labels';
import type { Syndicate, SyndicateMember } from '../../../utils/syndicates/types';

interface RoleSwitchProps {
  syndicateId: string;
  member: SyndicateMember;
}

function RoleSwitch({ syndicateId, member }: RoleSwitchProps): ReactNode {
  const { t } = useTranslation();
  const changeRole = useChangeRoleMutation(syndicateId, member.id);
  const role = changeRole.isPending ? changeRole.variables : member.role;
  return (
    <>
      <ListCard>
        <SwitchRow
          title={t('syndicates.members.admin')}
          caption={t('syndicates.members.adminCaption')}
          value={role === 'admin'}
          isDisabled={changeRole.isPending}
          onChange={(isAdmin) => changeRole.mutate(isAdmin ? 'admin' : 'member')}
        />
      </ListCard>
      <ErrorBanner error={changeRole.error} />
    </>
  );
}

interface MembersSectionProps {
  syndicate: Syndicate;
  userId: string;
}

export function MembersSection({ syndicate, userId }: MembersSectionProps): ReactNode {
  const { t } = useTranslation();
  const removal = useRemoveMemberMutation(syndicate.id);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selected = syndicate.members.find(({ id }) => id === selectedId);
  const isAdmin = syndicate.role === 'admin';

  function removeMember(member: SyndicateMember): Promise<void> {
    const name = getPersonName(member);
    setSelectedId(null);
    return runDestructiveAction({
      label: t('syndicates.members.remove'),
      title: t('syndicates.members.removeTitle', { name }),
      message: t('syndicates.members.removeMessage'),
      doneMessage: t('syndicates.members.removed', { name }),
      sendRequest: () => removal.mutateAsync(member.id),
    });
  }

  return (
    <Section title={t('syndicates.members.title')}>
      <ListCard>
        {syndicate.members.map((member) => (
          <ListRow
            key={member.id}
            icon="account-outline"
            title={getPersonName(member)}
            caption={member.id === userId ? t('syndicates.people.you') : undefined}
            trailing={member.role === 'admin' && <Badge label={t('syndicates.members.admin')} />}
            onPress={isAdmin ? () => setSelectedId(member.id) : undefined}
          />
        ))}
      </ListCard>
      {isAdmin && selected && (
        <Sheet title={getPersonName(selected)} onClose={() => setSelectedId(null)}>
          <RoleSwitch syndicateId={syndicate.id} member={selected} />
          {selected.id !== userId && (
            <Button
              variant="destructive"
              label={t('syndicates.members.remove')}
              onPress={() => removeMember(selected)}
            />
          )}
        </Sheet>
      )}
    </Section>
  );
}
