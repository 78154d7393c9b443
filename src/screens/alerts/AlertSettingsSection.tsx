import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ALERT_ICONS } from './alertIcons';
import { NotificationPermissionBanner } from './NotificationPermissionBanner';
import { Banner } from '../../components/Banner';
import { ListCard } from '../../components/Card';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { QueryContent } from '../../components/QueryContent';
import { Section } from '../../components/Section';
import { ListSkeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { showErrorToast } from '../../components/toast';
import { useIsSignedIn } from '../../state/account/profile';
import {
  type AlertSettings,
  useAlertSettingsQuery,
  useAlertSwitchMutation,
} from '../../state/alerts/alertSettings';

function AlertSwitch({
  type,
  settings,
}: {
  type: keyof AlertSettings;
  settings: AlertSettings;
}): ReactNode {
  const { t } = useTranslation();
  const mutation = useAlertSwitchMutation(type);
  return (
    <SwitchRow
      icon={ALERT_ICONS[type]}
      title={t(`alerts.types.${type}.title`)}
      caption={t(`alerts.types.${type}.caption`)}
      value={mutation.isPending ? mutation.variables : settings[type]}
      onChange={(isEnabled) => mutation.mutate(isEnabled, { onError: showErrorToast })}
    />
  );
}

function AlertSwitches(): ReactNode {
  const { t } = useTranslation();
  const query = useAlertSettingsQuery();
  return (
    <QueryContent query={query} skeleton={<ListSkeleton rowCount={3} />}>
      {(settings) => (
        <>
          <NotificationPermissionBanner />
          <ListCard>
            <AlertSwitch type="ppr" settings={settings} />
            <AlertSwitch type="groups" settings={settings} />
            <AlertSwitch type="events" settings={settings} />
          </ListCard>
          <Text variant="caption" style={{ paddingHorizontal: 4 }}>
            {t('alerts.delay')}
          </Text>
        </>
      )}
    </QueryContent>
  );
}

export function AlertSettingsContent(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  if (isSignedIn) return <AlertSwitches />;
  return (
    <Banner
      icon="bell-outline"
      message={t('alerts.signIn')}
      action={{ label: t('common.signIn'), onPress: () => navigation.navigate('SignIn') }}
    />
  );
}

export function AlertSettingsSection(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('alerts.title')}>
      <AlertSettingsContent />
    </Section>
  );
}
