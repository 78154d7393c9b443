import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PprButton } from './PprButton';
import { RemoveFlyInButton } from './RemoveFlyInButton';
import { Badge } from '../../components/Badge';
import { Card, Divider, ListCard, SummaryCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Column, Row } from '../../components/layout';
import { openLink } from '../../components/links';
import { ListRow } from '../../components/ListRow';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { ListSkeleton } from '../../components/Skeleton';
import { Stat, StatRow } from '../../components/Stat';
import { Text } from '../../components/Text';
import { useNowMs, useToday } from '../../state/clock';
import { useCalendarFileUrl, useFlyInsQuery } from '../../state/events/events';
import { useUnits } from '../../state/preferences';
import {
  describeCountdown,
  describeDates,
  type FlyIn,
  getFirstVisit,
} from '../../utils/events/flyIns';
import { formatDistance } from '../../utils/format/units';
import { formatClockTime } from '../../utils/time/clockTimes';
import { AirfieldRow } from '../airfields/AirfieldRow';
import type { ScreenProps } from '../navigation/types';

function FlyInHeadline({ flyIn }: { flyIn: FlyIn }): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const nowMs = useNowMs();
  return (
    <SummaryCard>
      <Column gap={4}>
        <Row justify="space-between">
          <Text variant="caption">{describeDates(flyIn)}</Text>
          <Badge label={describeCountdown(flyIn, nowMs)} />
        </Row>
        <Text role="heading" variant="title">
          {flyIn.title}
        </Text>
      </Column>
      <Divider />
      <StatRow>
        <Stat label={t('events.startsInUkTime')} value={formatClockTime(flyIn.startsAt, 'uk')} />
        <Stat label={t('events.ends')} value={formatClockTime(flyIn.endsAt, 'uk')} />
        {flyIn.distanceFromHomeNm ? (
          <Stat
            label={t('airfields.location.fromHome')}
            {...formatDistance(flyIn.distanceFromHomeNm, units)}
          />
        ) : null}
      </StatRow>
    </SummaryCard>
  );
}

function FlyInDetails({ flyIn }: { flyIn: FlyIn }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const calendarFileUrl = useCalendarFileUrl(flyIn.id);
  return (
    <>
      <FlyInHeadline flyIn={flyIn} />
      <ListCard>
        <AirfieldRow airfield={flyIn.airfield} />
      </ListCard>
      {flyIn.description !== '' && (
        <Section title={t('events.detail.about')}>
          <Card>
            <Text selectable>{flyIn.description}</Text>
          </Card>
        </Section>
      )}
      <ListCard>
        <ListRow
          icon="map-marker-multiple-outline"
          title={t('events.detail.startFlyOut')}
          onPress={() => navigation.navigate('FlyOutForm', getFirstVisit(flyIn, today))}
        />
        <ListRow
          icon="calendar-plus"
          title={t('events.detail.addToCalendar')}
          onPress={() => openLink(calendarFileUrl)}
        />
      </ListCard>
      <RemoveFlyInButton flyIn={flyIn} />
    </>
  );
}

export function EventScreen({ route }: ScreenProps<'Event'>): ReactNode {
  const { t } = useTranslation();
  const query = useFlyInsQuery();
  const flyIn = query.data?.find(({ id }) => id === route.params.eventId);

  function renderContent(): ReactNode {
    if (flyIn) return <FlyInDetails flyIn={flyIn} />;
    // An alert can open a fly-in that the stored list does not have yet.
    if (query.isFetching) return <ListSkeleton />;
    return (
      <EmptyState
        icon="flag-off-outline"
        title={t('events.detail.goneTitle')}
        message={t(query.error ? 'events.detail.notStored' : 'events.detail.goneMessage')}
      />
    );
  }

  return (
    <Screen title={t('contributions.kinds.event')} footer={flyIn && <PprButton flyIn={flyIn} />}>
      <QueryContent query={query}>{renderContent}</QueryContent>
    </Screen>
  );
}
