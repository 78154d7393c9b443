import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TrafficRow } from './TrafficRow';
import { TrafficStats } from './TrafficStats';
import { ListCard, SummaryCard } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/layout';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { useAirfield } from '../../state/airfields/guide';
import { useTrafficQuery } from '../../state/traffic/traffic';
import { getShortName } from '../../utils/airfields/names';
import { joinDetails } from '../../utils/format/text';
import { type Traffic, TRAFFIC_DIRECTIONS, type TrafficDirection } from '../../utils/ppr/types';
import { formatDate } from '../../utils/time/plainDates';
import { InboundRow } from '../inbound/InboundRow';
import type { ScreenProps } from '../navigation/types';

function TrafficSummary({
  airfieldId,
  traffic,
}: {
  airfieldId: string;
  traffic: Traffic;
}): ReactNode {
  const { t } = useTranslation();
  const airfield = useAirfield(airfieldId);
  if (traffic.inbound.length === 0 && traffic.outbound.length === 0) return null;
  return (
    <SummaryCard>
      <Row justify="space-between">
        <Text variant="bodyStrong">
          {joinDetails(
            airfield && getShortName(airfield),
            formatDate(traffic.date, 'weekdayDayMonth'),
          )}
        </Text>
        <Text variant="caption" style={{ flexShrink: 0 }}>
          {t('common.ukTime')}
        </Text>
      </Row>
      <TrafficStats traffic={traffic} />
    </SummaryCard>
  );
}

export function TrafficScreen({ navigation, route }: ScreenProps<'Traffic'>): ReactNode {
  const { t } = useTranslation();
  const { airfieldId } = route.params;
  const query = useTrafficQuery(airfieldId);
  const [direction, setDirection] = useState<TrafficDirection>('inbound');
  const isInbound = direction === 'inbound';
  const entries = query.data?.[direction] ?? [];
  const addAction = {
    label: t(`traffic.phoned.add.${direction}`),
    onPress: () =>
      navigation.navigate(isInbound ? 'PhonedArrival' : 'PhonedDeparture', { airfieldId }),
  };
  const header = (
    <>
      <QueryContent query={query}>
        {(traffic) => <TrafficSummary airfieldId={airfieldId} traffic={traffic} />}
      </QueryContent>
      {isInbound && entries.length > 0 && (
        <ListCard>
          <InboundRow airfieldId={airfieldId} />
        </ListCard>
      )}
      {query.data && entries.length === 0 && (
        <EmptyState
          icon={isInbound ? 'airplane-landing' : 'airplane-takeoff'}
          title={t(`traffic.empty.${direction}`)}
          message={t('traffic.emptyMessage')}
          action={addAction}
        />
      )}
    </>
  );
  return (
    <Screen
      title={t('traffic.title')}
      isScrolling={false}
      actions={entries.length > 0 && <IconButton icon="plus" variant="primary" {...addAction} />}
      toolbar={
        <SegmentedControl
          options={TRAFFIC_DIRECTIONS.map((value) => ({
            value,
            label: t(`traffic.directions.${value}`),
          }))}
          value={direction}
          onChange={setDirection}
        />
      }
    >
      <CardList
        items={entries}
        getKey={({ movement }) => movement.id}
        header={header}
        renderRow={(entry) => <TrafficRow entry={entry} direction={direction} />}
      />
    </Screen>
  );
}
