import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionTile } from '../../components/ActionTile';
import { Button } from '../../components/Button';
import { DestructiveButton } from '../../components/destructiveActions';
import { Row } from '../../components/layout';
import { callPhone } from '../../components/links';
import { useNowMs } from '../../state/clock';
import { useCancelPprMutation } from '../../state/ppr/pprs';
import { getShortName } from '../../utils/airfields/names';
import { canCancel } from '../../utils/ppr/pprStates';
import type { Ppr } from '../../utils/ppr/types';

export function PprTiles({ ppr }: { ppr: Ppr }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: airfieldId, phone } = ppr.airfield;
  return (
    <Row>
      <ActionTile
        icon="map-marker-radius-outline"
        label={t('ppr.detail.airfield')}
        onPress={() => navigation.navigate('Airfield', { airfieldId })}
      />
      <ActionTile
        icon="weather-partly-cloudy"
        label={t('weather.action')}
        onPress={() => navigation.navigate('Weather', { airfieldId })}
      />
      {phone ? (
        <ActionTile
          icon="phone-outline"
          label={t('common.call')}
          onPress={() => callPhone(phone)}
        />
      ) : null}
      {ppr.status === 'confirmed' && (
        <ActionTile
          icon="airplane-takeoff"
          label={t('ppr.titles.bookOut')}
          onPress={() => navigation.navigate('BookOut', { airfieldId })}
        />
      )}
    </Row>
  );
}

/** Cancels the PPR while that is possible, and afterwards starts a new request. */
export function CancelOrRepeatButton({ ppr }: { ppr: Ppr }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nowMs = useNowMs();
  const cancellation = useCancelPprMutation(ppr.id);
  const name = getShortName(ppr.airfield);

  return canCancel(ppr, nowMs) ? (
    <DestructiveButton
      label={t('ppr.detail.cancel')}
      title={t('ppr.detail.cancelTitle')}
      message={t('ppr.detail.cancelMessage', { name })}
      cancelLabel={t('ppr.detail.keep')}
      doneMessage={t('ppr.detail.cancelled', { name })}
      isBusy={cancellation.isPending}
      sendRequest={cancellation.mutateAsync}
    />
  ) : (
    <Button
      label={t('ppr.detail.requestAgain')}
      onPress={() => navigation.navigate('RequestPpr', { airfieldId: ppr.airfield.id })}
    />
  );
}
