import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GuestCard, ProfileCard } from './accountCards';
import { SignOutRow } from './SignOutRow';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useIsSessionExpired, useProfile } from '../../state/account/profile';
import { useRecords } from '../../state/logbook/records';
import { ContributionsCard } from '../contributions/ContributionsCard';
import type { ScreenProps } from '../navigation/types';
import { OperatorConsoleCard } from '../operator/OperatorConsoleCard';
import { BackupStatusRow } from '../sync/BackupStatusRow';

export function AccountScreen({ navigation }: ScreenProps<'Account'>): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const isExpired = useIsSessionExpired();
  const aircraftCount = useRecords('aircraft').length;
  return (
    <Screen kind="tab" title={t('account.title')}>
      {profile && !isExpired ? <ProfileCard profile={profile} /> : <GuestCard />}
      <OperatorConsoleCard />
      <ListCard>
        {profile && !isExpired && <BackupStatusRow />}
        <ListRow
          icon="airplane"
          title={t('aircraft.title')}
          caption={t('aircraft.count', { count: aircraftCount })}
          onPress={() => navigation.navigate('AircraftList')}
        />
      </ListCard>
      <ContributionsCard />
      <ListCard>
        <ListRow
          icon="cog-outline"
          title={t('settings.title')}
          caption={t('settings.caption')}
          onPress={() => navigation.navigate('Settings')}
        />
        <ListRow
          icon="information-outline"
          title={t('settings.about.title')}
          caption={t('settings.about.caption')}
          onPress={() => navigation.navigate('About')}
        />
      </ListCard>
      {profile && (
        <ListCard>
          <SignOutRow />
          <ListRow
            icon="trash-can-outline"
            tone="danger"
            title={t('account.deletion.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListCard>
      )}
    </Screen>
  );
}
