import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { SummaryCard } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import type { Profile } from '../../state/account/profile';
import { useLogbookOwnerEmail } from '../../state/logbook/records';

export function ProfileCard({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SummaryCard>
      <Row gap={12}>
        <Column flex={1} gap={2}>
          <Text variant="subtitle">{profile.name || t('account.profile.noName')}</Text>
          <Text color="textSecondary" numberOfLines={1}>
            {profile.email}
          </Text>
          {profile.phone !== '' && <Text color="textSecondary">{profile.phone}</Text>}
        </Column>
        <IconButton
          icon="pencil-outline"
          label={t('account.profile.edit')}
          onPress={() => navigation.navigate('Profile')}
        />
      </Row>
    </SummaryCard>
  );
}

export function GuestCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const email = useLogbookOwnerEmail();
  return (
    <SummaryCard>
      <Column gap={4}>
        <Text variant="subtitle">
          {email ? t('account.expired.title') : t('account.guest.title')}
        </Text>
        <Text color="textSecondary">
          {email ? t('account.expired.message', { email }) : t('account.guest.message')}
        </Text>
      </Column>
      <Button label={t('common.signIn')} onPress={() => navigation.navigate('SignIn')} />
    </SummaryCard>
  );
}
