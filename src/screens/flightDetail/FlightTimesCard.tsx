import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeightProfile } from './HeightProfile';
import { Card } from '../../components/Card';
import { Stat, StatRow } from '../../components/Stat';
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
      <StatRow>{stats}</StatRow>
      {track && <HeightProfile track={track} />}
    </Card>
  );
}
