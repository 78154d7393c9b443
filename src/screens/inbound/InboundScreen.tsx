import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ArrivalTimeline } from './ArrivalTimeline';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent, StaleDataBanner } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SignInPrompt } from '../../components/SignInPrompt';
import { Text } from '../../components/Text';
import { useIsSignedIn } from '../../state/account/profile';
import { useAirfield } from '../../state/airfields/guide';
import { useNowMs } from '../../state/clock';
import { useInboundPositionsQuery, useInboundScheduleQuery } from '../../state/inbound/inbound';
import { arePositionsUnavailable } from '../../state/positions/livePositions';
import { REPORT_INTERVAL_MS } from '../../state/positions/positionSharer';
import { useSharingTarget } from '../../state/positions/sharing';
import { getShortName } from '../../utils/airfields/names';
import type { Airfield } from '../../utils/airfields/types';
import { isAccessError } from '../../utils/api/errors';
import { buildTimeline, type InboundSchedule } from '../../utils/inbound/timeline';
import { UnavailableAirfieldScreen } from '../airfields/UnavailableAirfieldScreen';
import type { ScreenProps } from '../navigation/types';
import { LiveMapScreen } from '../positions/LiveMapScreen';
import { SharingRow } from '../positions/SharingRow';

/** Sharing that is already on needs no `schedule`, so that it can be turned off without signal. */
function OwnSharingCard({
  airfield,
  schedule,
}: {
  airfield: Airfield;
  schedule?: InboundSchedule;
}): ReactNode {
  const activeTarget = useSharingTarget();
  const isSharingHere = activeTarget?.kind === 'ppr' && activeTarget.destination.id === airfield.id;
  const arrival = schedule?.arrivals.find(({ isOwn, landedAt }) => isOwn && !landedAt);
  const target = isSharingHere
    ? activeTarget
    : schedule &&
      arrival &&
      ({ kind: 'ppr', contextId: arrival.id, date: schedule.date, destination: airfield } as const);
  if (!target) return null;
  return (
    <ListCard>
      <SharingRow target={target} />
    </ListCard>
  );
}

interface LiveScheduleProps {
  airfield: Airfield;
  schedule: InboundSchedule;
  banner: ReactNode;
}

function LiveSchedule({ airfield, schedule, banner }: LiveScheduleProps): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNowMs(REPORT_INTERVAL_MS);
  const query = useInboundPositionsQuery(airfield.id);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const fleet = buildTimeline(schedule.arrivals, { positions: query.data ?? [], airfield, nowMs });
  const canSeePositions = schedule.role !== 'observer';
  const isUnavailable = arePositionsUnavailable(query);
  const expectedCount = schedule.arrivals.filter(({ landedAt }) => !landedAt).length;

  return (
    <LiveMapScreen
      isLive={canSeePositions && !isUnavailable}
      destination={airfield}
      fleet={fleet}
      selectedId={selectedId}
      onSelect={setSelectedId}
      caption={t('inbound.title')}
      figure={{ label: t('inbound.expected'), value: String(expectedCount) }}
    >
      {banner}
      <OwnSharingCard airfield={airfield} schedule={schedule} />
      <Section title={t('inbound.arrivals')} detail={t('common.ukTime')}>
        <ArrivalTimeline
          fleet={fleet}
          nowMs={nowMs}
          selectedId={selectedId}
          onSelect={setSelectedId}
        />
        <Text variant="caption" align="center">
          {canSeePositions && isUnavailable
            ? t('positions.unavailable')
            : t(`inbound.footnotes.${schedule.role}`)}
        </Text>
      </Section>
    </LiveMapScreen>
  );
}

function Schedule({ airfield }: { airfield: Airfield }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useInboundScheduleQuery(airfield.id);
  if (query.data?.arrivals.length && !isAccessError(query.error))
    return (
      <LiveSchedule
        airfield={airfield}
        schedule={query.data}
        banner={<StaleDataBanner query={query} />}
      />
    );
  return (
    <Screen title={t('inbound.title')}>
      <OwnSharingCard airfield={airfield} />
      <QueryContent query={query}>
        {({ role, date }) => (
          <EmptyState
            icon="airplane-landing"
            title={t('inbound.empty.title')}
            message={t('inbound.empty.message', { name: getShortName(airfield) })}
            action={
              role === 'operator'
                ? undefined
                : {
                    label: t('inbound.empty.action'),
                    onPress: () =>
                      navigation.navigate('RequestPpr', { airfieldId: airfield.id, date }),
                  }
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}

export function InboundScreen({ route }: ScreenProps<'Inbound'>): ReactNode {
  const { t } = useTranslation();
  const airfield = useAirfield(route.params.airfieldId);
  const isSignedIn = useIsSignedIn();
  if (!airfield) return <UnavailableAirfieldScreen />;
  if (isSignedIn) return <Schedule airfield={airfield} />;
  return (
    <Screen title={t('inbound.title')}>
      <SignInPrompt
        icon="airplane-landing"
        title={t('inbound.signIn.title')}
        message={t('inbound.signIn.message', { name: getShortName(airfield) })}
      />
    </Screen>
  );
}
