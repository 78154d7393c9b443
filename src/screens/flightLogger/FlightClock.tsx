import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row } from '../../components/layout';
import { Stat } from '../../components/Stat';
import { formatDuration } from '../../utils/format/durations';
import { padNumber } from '../../utils/format/numbers';

export const CLOCK_INTERVAL_MS = 1000;

/** The flight time to the second, with `children` stacked beside it. */
export function FlightClock({
  elapsedMs,
  children,
}: {
  elapsedMs: number;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const seconds = Math.max(0, Math.floor(elapsedMs / 1000));
  return (
    <Row>
      <Stat
        size="display"
        label={t('flightLogger.flightTime')}
        value={`${formatDuration(Math.floor(seconds / 60))}:${padNumber(seconds % 60, 2)}`}
      />
      <Column gap={4} align="flex-end" style={{ flexShrink: 1 }}>
        {children}
      </Column>
    </Row>
  );
}
