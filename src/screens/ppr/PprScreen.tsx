import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AirfieldTiles } from './AirfieldTiles';
import { AirfieldWarnings } from './AirfieldWarnings';
import { MovementContent } from './MovementContent';
import { MovementFacts } from './MovementFacts';
import { PprCard } from './PprCard';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DestructiveButton } from '../../components/destructiveActions';
import { Screen } from '../../components/Screen';
import { useAirfield } from '../../state/airfields/guide';
import { useNowMs, useToday } from '../../state/clock';
import { useCancelPprMutation, usePprsQuery } from '../../state/ppr/pprs';
import { getShortName } from '../../utils/airfields/names';
import { canCancel, isActive, isUpcoming } from '../../utils/ppr/pprStates';
import type { Ppr } from '../../utils/ppr/types';
import { BriefingSection } from '../airfields/page/BriefingSection';
import { NotificationPermissionBanner } from '../alerts/NotificationPermissionBanner';
import { PprSharingCard } from '../inbound/PprSharingCard';
import type { ScreenProps } from '../navigation/types';

function PermissionBanners({ ppr }: { ppr: Ppr }): ReactNode {
  const { t } = useTranslation();
  if (ppr.status === 'declined') {
    return (
      <Banner tone="danger" icon="close-octagon-outline" title={t('ppr.detail.noPermission')} />
    );
  }
  if (ppr.status !== 'pending') return null;
  return (
    <>
      <Banner
        tone="warning"
        icon="clock-outline"
        title={t('ppr.detail.waiting', { name: getShortName(ppr.airfield) })}
        message={t('ppr.detail.waitingMessage')}
      />
      <NotificationPermissionBanner />
    </>
  );
}

/** Cancels the PPR while that is possible, and afterwards starts a new request from it. */
function CancelOrRepeatButton({ ppr }: { ppr: Ppr }): ReactNode {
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
      onPress={() =>
        navigation.navigate('RequestPpr', { airfieldId: ppr.airfield.id, previousPpr: ppr })
      }
    />
  );
}

function PprDetails({ ppr }: { ppr: Ppr }): ReactNode {
  const { t } = useTranslation();
  const airfield = useAirfield(ppr.airfield.id);
  const isCurrent = isUpcoming(ppr, useToday());
  const needsBriefing = airfield !== undefined && isCurrent && isActive(ppr);
  return (
    <>
      <PprCard ppr={ppr} />
      {isCurrent && <PermissionBanners ppr={ppr} />}
      <AirfieldTiles airfield={ppr.airfield} canBookOut={isCurrent && ppr.status === 'confirmed'} />
      <PprSharingCard ppr={ppr} />
      {needsBriefing && <AirfieldWarnings airfield={airfield} />}
      {needsBriefing && <BriefingSection airfield={airfield} />}
      <MovementFacts title={t('ppr.detail.request')} movement={ppr} />
      <CancelOrRepeatButton ppr={ppr} />
    </>
  );
}

export function PprScreen({ route }: ScreenProps<'Ppr'>): ReactNode {
  const { t } = useTranslation();
  const query = usePprsQuery();
  return (
    <Screen title={t('ppr.detail.title')}>
      <MovementContent kind="ppr" query={query} movementId={route.params.pprId}>
        {(ppr) => <PprDetails ppr={ppr} />}
      </MovementContent>
    </Screen>
  );
}
