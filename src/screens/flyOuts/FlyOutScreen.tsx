import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DestinationCard } from './DestinationCard';
import { FlyOutGate, type FlyOutProps } from './FlyOutGate';
import { FlyOutInviteCard } from './FlyOutInviteCard';
import { FlyOutMenu } from './FlyOutMenu';
import { MemberAircraftRow } from './MemberAircraftRow';
import { ListCard } from '../../components/Card';
import { StaleDataBanner } from '../../components/QueryContent';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useNowMs } from '../../state/clock';
import { useFlyOutPositionsQuery, useFlyOutsQuery } from '../../state/flyOuts/flyOuts';
import { arePositionsUnavailable } from '../../state/positions/livePositions';
import { REPORT_INTERVAL_MS } from '../../state/positions/positionSharer';
import { useSharingTarget } from '../../state/positions/sharing';
import { listMemberAircraft } from '../../utils/flyOuts/flyOuts';
import { joinDetails } from '../../utils/format/text';
import { findNextEtaMs } from '../../utils/positions/progress';
import { formatClockTime } from '../../utils/time/clockTimes';
import { formatRelativeDay } from '../../utils/time/dayLabels';
import { getUkDate } from '../../utils/time/ukTime';
import type { ScreenProps } from '../navigation/types';
import { LiveMapScreen } from '../positions/LiveMapScreen';
import { SharingRow } from '../positions/SharingRow';

/** Positions are not stored, so after a restart the time shown is that of the stored group. */
function StaleFlyOutBanner({ positionsQuery }: { positionsQuery: UseQueryResult }): ReactNode {
  const flyOutsQuery = useFlyOutsQuery();
  const query = positionsQuery.data ? positionsQuery : flyOutsQuery;

  function refetchBoth(): ReturnType<UseQueryResult['refetch']> {
    void flyOutsQuery.refetch();
    return positionsQuery.refetch();
  }

  return <StaleDataBanner query={{ ...query, refetch: refetchBoth }} />;
}

function LiveFlyOut(props: FlyOutProps): ReactNode {
  const { flyOut, destination, ownMember } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nowMs = useNowMs(REPORT_INTERVAL_MS);
  const query = useFlyOutPositionsQuery(flyOut.id);
  const isSharing = useSharingTarget()?.contextId === flyOut.id;
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const today = getUkDate(nowMs);
  const isToday = flyOut.date === today;
  const fleet = listMemberAircraft(flyOut, {
    positions: query.data ?? [],
    destination,
    userId: ownMember.userId,
    nowMs,
  });
  const hasPositions = isToday && query.data !== undefined;
  const isLive = isToday && !arePositionsUnavailable(query);
  const footnote = t(isLive ? 'positions.footnote' : 'positions.unavailable');
  const nextEtaMs = findNextEtaMs(fleet);
  const figure =
    nextEtaMs === null
      ? { label: t('flyOuts.pilots'), value: String(fleet.length) }
      : { label: t('flyOuts.nextArrival'), value: formatClockTime(nextEtaMs, 'uk') };
  const inviteAction = {
    label: t('flyOuts.invite'),
    onPress: () => navigation.navigate('FlyOutMembers', { flyOutId: flyOut.id }),
  };

  return (
    <LiveMapScreen
      isLive={isLive}
      destination={destination}
      fleet={fleet}
      selectedId={selectedId}
      onSelect={setSelectedId}
      actions={<FlyOutMenu {...props} />}
      caption={joinDetails(t('flyOuts.flyOut'), formatRelativeDay(flyOut.date, today))}
      figure={figure}
    >
      <StaleFlyOutBanner positionsQuery={query} />
      {fleet.length === 1 && <FlyOutInviteCard {...props} />}
      {isToday && (
        <ListCard>
          <SharingRow target={{ kind: 'flyOut', contextId: flyOut.id, date: today, destination }} />
        </ListCard>
      )}
      <Section title={t('flyOuts.aircraft')} action={inviteAction}>
        <ListCard>
          {fleet.map((aircraft) => (
            <MemberAircraftRow
              key={aircraft.id}
              aircraft={aircraft}
              isSharingKnown={hasPositions && !(aircraft.isOwn && isSharing)}
              isSelected={aircraft.id === selectedId}
              onSelect={setSelectedId}
            />
          ))}
        </ListCard>
        <Text variant="caption" align="center">
          {isToday ? footnote : t('flyOuts.notYetLive')}
        </Text>
      </Section>
      <DestinationCard {...props} />
    </LiveMapScreen>
  );
}

export function FlyOutScreen({ route }: ScreenProps<'FlyOut'>): ReactNode {
  return (
    <FlyOutGate flyOutId={route.params.flyOutId}>{(props) => <LiveFlyOut {...props} />}</FlyOutGate>
  );
}
