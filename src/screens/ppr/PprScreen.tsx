import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AirfieldWarnings } from './AirfieldWarnings';
import { CancelOrRepeatButton, PprTiles } from './pprActions';
import { PprCard } from './PprCard';
import { PprFacts } from './PprFacts';
import { PprSignInPrompt } from './PprSignInPrompt';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent, QueryError } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ListSkeleton } from '../../components/Skeleton';
import { useIsSignedIn } from '../../state/account/profile';
import { useAirfield } from '../../state/airfields/guide';
import { useToday } from '../../state/clock';
import { usePprsQuery } from '../../state/ppr/pprs';
import { getShortName } from '../../utils/airfields/names';
import { isActive, isUpcoming } from '../../utils/ppr/pprStates';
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

function PprDetails({ ppr }: { ppr: Ppr }): ReactNode {
  const { t } = useTranslation();
  const airfield = useAirfield(ppr.airfield.id);
  const isCurrent = isUpcoming(ppr, useToday());
  const needsBriefing = airfield !== undefined && isCurrent && isActive(ppr);
  return (
    <>
      <PprCard ppr={ppr} />
      {isCurrent && <PermissionBanners ppr={ppr} />}
      <PprTiles ppr={ppr} />
      <PprSharingCard ppr={ppr} />
      {needsBriefing && <AirfieldWarnings airfield={airfield} />}
      {needsBriefing && <BriefingSection airfield={airfield} />}
      <PprFacts title={t('ppr.detail.request')} ppr={ppr} />
      <CancelOrRepeatButton ppr={ppr} />
    </>
  );
}

function PprContent({ pprId }: { pprId: string }): ReactNode {
  const { t } = useTranslation();
  const query = usePprsQuery();
  const ppr = query.data?.find(({ id }) => id === pprId);
  if (ppr) return <QueryContent query={query}>{() => <PprDetails ppr={ppr} />}</QueryContent>;
  if (query.isFetching || query.isPending) return <ListSkeleton />;
  if (query.error) return <QueryError query={query} />;
  return (
    <EmptyState
      icon="clipboard-off-outline"
      title={t('ppr.detail.missingTitle')}
      message={t('ppr.detail.missingMessage')}
    />
  );
}

export function PprScreen({ route }: ScreenProps<'Ppr'>): ReactNode {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  return (
    <Screen title={t('ppr.detail.title')}>
      {isSignedIn ? <PprContent pprId={route.params.pprId} /> : <PprSignInPrompt />}
    </Screen>
  );
}
