import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeightProfile } from './HeightProfile';
import { Card } from '../../components/Card';
import { FieldRow } from '../../components/forms/FieldRow';
import { Stat, StatRow } from '../../components/Stat';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import { splitIntoChunks } from '../../utils/collections';
import type { Flight, TrackPoint } from '../../utils/logbook/records';
import { formatClockTime } from '../../utils/time/clockTimes';

const EVENT_NAMES = ['offBlocks', 'takeoff', 'landing', 'onBlocks'] as const;

export function FlightTimesCard({
  flight,
  track,
}: {
  flight: Flight;
  track: TrackPoint[] | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const stats = EVENT_NAMES.flatMap((name) => {
    const instant = flight[`${name}At`];
    return instant
      ? [
          <Stat
            key={name}
            label={t(`flightForm.${name}`)}
            value={formatClockTime(instant, 'utc')}
            unit="Z"
          />,
        ]
      : [];
  });
  if (stats.length === 0 && !track) return null;
  return (
    <Card gap={8}>
      {isNarrow ? (
        splitIntoChunks(stats, 2).map((pair, index) => <FieldRow key={index}>{pair}</FieldRow>)
      ) : (
        <StatRow>{stats}</StatRow>
      )}
      {track && <HeightProfile track={track} />}
    </Card>
  );
}
