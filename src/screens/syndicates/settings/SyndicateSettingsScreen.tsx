import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InviteSection } from './InviteSection';
import { MembersSection } from './MembersSection';
import { ListCard } from '../../../components/Card';
import { DestructiveButton } from '../../../components/destructiveActions';
import { ListRow } from '../../../components/ListRow';
import { StaleDataBanner } from '../../../components/QueryContent';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { useProfile } from '../../../state/account/profile';
import {
  useRemoveMemberMutation,
  useSyndicate,
  useSyndicatesQuery,
} from '../../../state/syndicates/syndicates';
import { formatGbp } from '../../../utils/format/money';
import { joinDetails, UNKNOWN_VALUE } from '../../../utils/format/text';
import { describeHours, describeRate } from '../../../utils/syndicates/labels';
import type { Syndicate } from '../../../utils/syndicates/types';
import { formatDate } from '../../../utils/time/plainDates';
import type { ScreenProps } from '../../navigation/types';
import { MissingSyndicate } from '../MissingSyndicate';

function AircraftFacts({ syndicate }: { syndicate: Syndicate }): ReactNode {
  const { t } = useTranslation();
  const { fuelPricePerLitreGbp, checkDueAirframeHours, checkDueDate } = syndicate;
  const nextCheck = joinDetails(
    checkDueAirframeHours && describeHours(checkDueAirframeHours),
    checkDueDate && formatDate(checkDueDate),
  );
  return (
    <ListCard>
      <ListRow
        title={t('flightForm.aircraft')}
        value={joinDetails(syndicate.registration, syndicate.aircraftType)}
      />
      <ListRow title={t('syndicates.settings.rate')} value={describeRate(syndicate)} />
      <ListRow
        title={t('syndicates.form.fuelPrice')}
        value={fuelPricePerLitreGbp ? formatGbp(fuelPricePerLitreGbp) : UNKNOWN_VALUE}
      />
      <ListRow title={t('syndicates.check.title')} value={nextCheck || UNKNOWN_VALUE} />
    </ListCard>
  );
}

export function SyndicateSettingsScreen({
  navigation,
  route,
}: ScreenProps<'SyndicateSettings'>): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const query = useSyndicatesQuery();
  const syndicate = useSyndicate(route.params.syndicateId);
  const removeMember = useRemoveMemberMutation(route.params.syndicateId);
  if (!syndicate || !profile) return <MissingSyndicate />;

  const { name, members } = syndicate;
  const isAdmin = syndicate.role === 'admin';
  const editAction = {
    label: t('common.edit'),
    accessibilityLabel: t('syndicates.form.editTitle'),
    onPress: () => navigation.navigate('SyndicateForm', { syndicate }),
  };
  return (
    <Screen title={t('syndicates.settings.title')}>
      {query.data && <StaleDataBanner query={query} />}
      {isAdmin && <InviteSection syndicate={syndicate} />}
      <Section title={t('syndicates.settings.aircraft')} action={isAdmin ? editAction : undefined}>
        <AircraftFacts syndicate={syndicate} />
      </Section>
      <MembersSection syndicate={syndicate} userId={profile.id} />
      <ListCard>
        <ListRow
          icon="account-multiple-plus-outline"
          title={t('syndicates.settings.another')}
          onPress={() => navigation.navigate('Syndicates')}
        />
      </ListCard>
      <DestructiveButton
        label={t('syndicates.settings.leave')}
        title={t('syndicates.settings.leaveTitle', { name })}
        message={t(`syndicates.settings.${members.length > 1 ? 'leaveMessage' : 'closeMessage'}`)}
        doneMessage={t('syndicates.settings.left', { name })}
        isBusy={removeMember.isPending}
        sendRequest={() => removeMember.mutateAsync(profile.id)}
        onDone={navigation.popToTop}
      />
    </Screen>
  );
}
