import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FlyOutGate, type FlyOutProps } from './FlyOutGate';
import { FlyOutInviteCard } from './FlyOutInviteCard';
import { Badge } from '../../components/Badge';
import { ListCard } from '../../components/Card';
import { runDestructiveAction } from '../../components/destructiveActions';
import { LinkButton } from '../../components/LinkButton';
import { ListRow } from '../../components/ListRow';
import { StaleDataBanner } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useFlyOutsQuery, useRemoveMemberMutation } from '../../state/flyOuts/flyOuts';
import { describeMember, type FlyOutMember, getMemberLabel } from '../../utils/flyOuts/flyOuts';
import type { ScreenProps } from '../navigation/types';

function RemoveButton({ flyOutId, member }: { flyOutId: string; member: FlyOutMember }): ReactNode {
  const { t } = useTranslation();
  const removal = useRemoveMemberMutation(flyOutId);
  const name = getMemberLabel(member);

  async function confirmRemoval(): Promise<void> {
    if (removal.isPending) return;
    await runDestructiveAction({
      title: t('flyOuts.remove.title', { name }),
      message: t('flyOuts.remove.message'),
      label: t('flyOuts.remove.action'),
      doneMessage: t('flyOuts.remove.done', { name }),
      sendRequest: () => removal.mutateAsync(member.id),
    });
  }

  return (
    <LinkButton
      label={t('flyOuts.remove.action')}
      accessibilityLabel={t('flyOuts.remove.named', { name })}
      onPress={confirmRemoval}
    />
  );
}

function Members(props: FlyOutProps): ReactNode {
  const { t } = useTranslation();
  const query = useFlyOutsQuery();
  const { flyOut, ownMember } = props;

  function renderRole(member: FlyOutMember): ReactNode {
    if (member.userId === flyOut.organiserId)
      return <Badge label={t('flyOuts.members.organiser')} />;
    return (
      ownMember.userId === flyOut.organiserId && (
        <RemoveButton flyOutId={flyOut.id} member={member} />
      )
    );
  }

  return (
    <Screen title={t('flyOuts.members.title')}>
      <StaleDataBanner query={query} />
      <FlyOutInviteCard {...props} />
      <Section title={t('flyOuts.pilotCount', { count: flyOut.members.length })}>
        <ListCard>
          {flyOut.members.map((member) => (
            <ListRow
              key={member.id}
              icon="account-outline"
              title={getMemberLabel(member)}
              caption={describeMember(member, member.id === ownMember.id)}
              trailing={renderRole(member)}
            />
          ))}
        </ListCard>
      </Section>
    </Screen>
  );
}

export function FlyOutMembersScreen({ route }: ScreenProps<'FlyOutMembers'>): ReactNode {
  return (
    <FlyOutGate flyOutId={route.params.flyOutId}>{(props) => <Members {...props} />}</FlyOutGate>
  );
}
