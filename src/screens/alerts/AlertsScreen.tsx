import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { ALERT_ICONS } from './alertIcons';
import { NotificationPermissionBanner } from './NotificationPermissionBanner';
import { useTargetOpener } from './notificationTargets';
import { UnreadDot } from './UnreadDot';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/layout';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { SignInPrompt } from '../../components/SignInPrompt';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsSignedIn } from '../../state/account/profile';
import {
  type Alert,
  getAlertTarget,
  useAlertsQuery,
  useMarkAlertsReadMutation,
  useUnreadAlertIds,
} from '../../state/alerts/alerts';
import { useNowMs } from '../../state/clock';
import { describeAge } from '../../utils/time/ages';
import type { ScreenProps } from '../navigation/types';

function AlertRow({ alert, nowMs }: { alert: Alert; nowMs: number }): ReactNode {
  const { t } = useTranslation();
  const openTarget = useTargetOpener();
  return (
    <Touchable onPress={() => openTarget(getAlertTarget(alert))}>
      <Row gap={12} align="flex-start" style={{ paddingVertical: 13 }}>
        <IconTile icon={ALERT_ICONS[alert.type]} />
        <Column flex={1} gap={2}>
          <Text variant="bodyStrong">{alert.title}</Text>
          <Text variant="caption" color="text" numberOfLines={4}>
            {alert.body}
          </Text>
          <Text variant="caption">{describeAge(alert.createdAt, nowMs)}</Text>
        </Column>
        {!alert.isRead && <UnreadDot role="img" aria-label={t('alerts.new')} />}
      </Row>
    </Touchable>
  );
}

/** Alerts keep their dot while the list is on screen, and are read once the user leaves it. */
function useMarkReadOnLeave(): void {
  const isFocused = useIsFocused();
  const unreadIds = useUnreadAlertIds();
  const { mutate: markRead } = useMarkAlertsReadMutation();
  const markAllRead = useEffectEvent(() => {
    if (unreadIds.length > 0) markRead(unreadIds);
  });
  useEffect(() => {
    if (isFocused) return () => markAllRead();
  }, [isFocused]);
}

function AlertList(): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const query = useAlertsQuery();
  useMarkReadOnLeave();
  return (
    <CardList
      items={query.data ?? []}
      getKey={({ id }) => id}
      renderRow={(alert) => <AlertRow alert={alert} nowMs={nowMs} />}
      header={
        <>
          <NotificationPermissionBanner />
          <QueryContent query={query}>
            {(alerts) =>
              alerts.length === 0 && (
                <EmptyState
                  icon="bell-outline"
                  title={t('alerts.emptyTitle')}
                  message={t('alerts.emptyMessage')}
                />
              )
            }
          </QueryContent>
        </>
      }
    />
  );
}

export function AlertsScreen({ navigation }: ScreenProps<'Alerts'>): ReactNode {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  return (
    <Screen
      title={t('alerts.title')}
      isScrolling={!isSignedIn}
      actions={
        isSignedIn && (
          <IconButton
            icon="cog-outline"
            label={t('alerts.settings')}
            onPress={() => navigation.navigate('AlertSettings')}
          />
        )
      }
    >
      {isSignedIn ? (
        <AlertList />
      ) : (
        <SignInPrompt
          icon="bell-outline"
          title={t('alerts.signInTitle')}
          message={t('alerts.signIn')}
        />
      )}
    </Screen>
  );
}
