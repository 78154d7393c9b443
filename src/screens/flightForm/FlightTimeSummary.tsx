import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FlightSectionProps } from './useFlightForm';
import { Badge } from '../../components/Badge';
import { Column, Row } from '../../components/layout';
import { LinkButton, type LinkButtonProps } from '../../components/LinkButton';
import { Text } from '../../components/Text';
import { useAirfieldFinder } from '../../state/logbook/airfieldFinder';
import { estimateNight } from '../../utils/flightForm/formValues';
import { formatDuration } from '../../utils/format/durations';
import { formatClockTime } from '../../utils/time/clockTimes';
import { formatDate } from '../../utils/time/plainDates';

/** Shows what the times add up to. Until there are block times, it offers `modeAction`. */
export function FlightTimeSummary({
  form,
  modeAction,
}: FlightSectionProps & { modeAction: LinkButtonProps }): ReactNode {
  const { t } = useTranslation();
  const findAirfield = useAirfieldFinder();
  const { date, offBlocksAt, onBlocksAt, blockMinutes, nightMinutes } = form.flight;

  function describeNight(): string {
    if (nightMinutes > 0)
      return t('flightForm.nightTime', { duration: formatDuration(nightMinutes) });
    const isKnownDaylight = estimateNight(form.flight, findAirfield)?.nightMinutes === 0;
    return t(isKnownDaylight ? 'flightForm.daylight' : 'flightForm.nightUnknown');
  }

  return (
    <Row justify="space-between" style={{ minHeight: 46, paddingVertical: 6 }}>
      {offBlocksAt && onBlocksAt ? (
        <Column flex={1}>
          <Text variant="caption">{describeNight()}</Text>
          {form.values.clockZone === 'uk' && (
            <Text variant="caption">
              {t('flightForm.loggedAs', {
                date: formatDate(date, 'dayMonth'),
                time: formatClockTime(offBlocksAt, 'utc'),
              })}
            </Text>
          )}
        </Column>
      ) : (
        <LinkButton {...modeAction} />
      )}
      {blockMinutes > 0 && (
        <Badge
          tone="success"
          label={t('flightForm.flightTime', { duration: formatDuration(blockMinutes) })}
        />
      )}
    </Row>
  );
}
