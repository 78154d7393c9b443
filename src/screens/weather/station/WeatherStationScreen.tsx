import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StationSettings } from './StationSettings';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { requestConfirmation } from '../../../components/confirmation';
import { DestructiveButton } from '../../../components/destructiveActions';
import { EmptyState } from '../../../components/EmptyState';
import { QueryContent } from '../../../components/QueryContent';
import { Screen } from '../../../components/Screen';
import { showErrorToast } from '../../../components/toast';
import { useNowMs } from '../../../state/clock';
import {
  useDisconnectStationMutation,
  useIssueStationKeyMutation,
  useStationQuery,
} from '../../../state/weather/stations';
import type { ScreenProps } from '../../navigation/types';
import { StationCard } from '../now/StationCard';

function DisconnectButton({ airfieldId }: { airfieldId: string }): ReactNode {
  const { t } = useTranslation();
  const disconnection = useDisconnectStationMutation(airfieldId);
  return (
    <DestructiveButton
      label={t('weather.station.disconnect')}
      title={t('weather.station.disconnectTitle')}
      message={t('weather.station.disconnectMessage')}
      doneMessage={t('weather.station.disconnected')}
      isBusy={disconnection.isPending}
      sendRequest={disconnection.mutateAsync}
    />
  );
}

export function WeatherStationScreen({ route }: ScreenProps<'WeatherStation'>): ReactNode {
  const { airfieldId } = route.params;
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const query = useStationQuery(airfieldId);
  const keyMutation = useIssueStationKeyMutation(airfieldId);
  const stationKey = keyMutation.data?.key;

  function issueKey(): void {
    keyMutation.mutate(undefined, { onError: showErrorToast });
  }

  async function confirmReplacement(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('weather.station.replaceTitle'),
      message: t('weather.station.replaceMessage'),
      confirmLabel: t('weather.station.replaceConfirm'),
    });
    if (isConfirmed) issueKey();
  }

  return (
    <Screen title={t('weather.station.title')}>
      <QueryContent query={query}>
        {({ stationId, observation }) =>
          stationId === null ? (
            <EmptyState
              icon="windsock"
              title={t('weather.station.emptyTitle')}
              message={t('weather.station.emptyMessage')}
              action={{
                label: t('weather.station.connect'),
                onPress: issueKey,
                isBusy: keyMutation.isPending,
              }}
            />
          ) : (
            <>
              {observation ? (
                <StationCard observation={observation} nowMs={nowMs} />
              ) : (
                <Banner icon="timer-sand" title={t('weather.station.waiting')} />
              )}
              {stationKey ? (
                <Banner
                  tone="warning"
                  icon="key-outline"
                  message={t('weather.station.keyNotice')}
                />
              ) : null}
              <StationSettings stationId={stationId} stationKey={stationKey} />
              <Button
                variant="surface"
                label={t('weather.station.replace')}
                isBusy={keyMutation.isPending}
                onPress={confirmReplacement}
              />
              <DisconnectButton airfieldId={airfieldId} />
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}
