import type { MovementCounts, NinetyDayRecency } from './passengerRecency';
import { type ClassRecency, getPassengerStatus, type TimeOfDay } from './recency';
import type { MissingFlying } from './requirements';
import { formatDuration } from '../format/durations';
import { joinDetails } from '../format/text';
import { t } from '../i18n';
import { formatDate } from '../time/plainDates';

/** `a, b and c`, without the parts that are false. */
function joinWithAnd(parts: (string | false)[]): string {
  const phrases = parts.filter((part) => part !== false);
  if (phrases.length < 2) return phrases.join('');
  return t('recency.missing.list', {
    first: phrases.slice(0, -1).join(', '),
    last: phrases.at(-1),
  });
}

function describeMovements({ takeoffCount, landingCount }: MovementCounts): string {
  if (takeoffCount === landingCount) return t('recency.missing.circuits', { count: takeoffCount });
  return joinWithAnd([
    takeoffCount > 0 && t('recency.missing.takeoffs', { count: takeoffCount }),
    landingCount > 0 && t('recency.missing.landings', { count: landingCount }),
  ]);
}

function describeNightMovements({ takeoffCount, landingCount }: MovementCounts): string {
  if (takeoffCount === landingCount) return t('recency.missing.nightCircuit');
  return t(takeoffCount > 0 ? 'recency.missing.nightTakeoff' : 'recency.missing.nightLanding');
}

function describeMissingMovements(
  { anyTime, night }: NinetyDayRecency,
  timeOfDay: TimeOfDay,
): string {
  if (timeOfDay === 'day' || night.untilDate !== null) return describeMovements(anyTime.missing);
  // A night take-off or landing also counts among the three.
  const total = {
    takeoffCount: Math.max(anyTime.missing.takeoffCount, night.missing.takeoffCount),
    landingCount: Math.max(anyTime.missing.landingCount, night.missing.landingCount),
  };
  const isAllAtNight =
    total.takeoffCount === night.missing.takeoffCount &&
    total.landingCount === night.missing.landingCount;
  const nightText = describeNightMovements(night.missing);
  return isAllAtNight
    ? nightText
    : t('recency.missing.including', { total: describeMovements(total), part: nightText });
}

/** `Until 18 Mar`, or what is missing. */
export function describePassengerStatus(recency: ClassRecency, timeOfDay: TimeOfDay): string {
  const status = getPassengerStatus(recency, timeOfDay);
  switch (status.kind) {
    case 'current':
      return joinDetails(
        t(`recency.passengers.until.${status.limitedBy ?? 'movements'}`, {
          date: formatDate(status.untilDate, 'dayMonth'),
        }),
        timeOfDay === 'night' && !recency.hasNightRating && t('recency.passengers.withNightRating'),
      );
    case 'needsRating':
      return t('recency.passengers.needsRating');
    case 'lapsed':
      return t(`recency.lapsed.${status.prerequisite}`);
    case 'needsCommandTime':
      return t(
        `recency.passengers.${recency.licenceIssueDate ? 'needsCommandTime' : 'needsIssueDate'}`,
        { time: formatDuration(recency.missingPassengerMinutes) },
      );
    case 'needsMovements':
      return t('recency.passengers.needs', {
        missing: describeMissingMovements(recency.ninetyDays, timeOfDay),
      });
  }
}

/** `SEP (land), by day, until 18 Mar`, or the class and what is missing by day. */
export function summarisePassengerStatus(recency: ClassRecency): string {
  const aircraftClass = t(`aircraft.classes.${recency.aircraftClass}`);
  const day = getPassengerStatus(recency, 'day');
  if (day.kind !== 'current')
    return joinDetails(aircraftClass, describePassengerStatus(recency, 'day'));
  const night = getPassengerStatus(recency, 'night');
  const includesNight =
    recency.hasNightRating && night.kind === 'current' && night.untilDate === day.untilDate;
  return t(`recency.passengers.${includesNight ? 'dayAndNightUntil' : 'byDayUntil'}`, {
    aircraftClass,
    date: formatDate(day.untilDate, 'dayMonth'),
  });
}

/** `0:25 more with an instructor`, or `5:00 more, including 2:00 as P1 and 4 take-offs and landings`. */
export function describeMissingFlying(missing: MissingFlying): string {
  const { totalMinutes, commandMinutes, instructorMinutes, circuitCount } = missing;
  if (totalMinutes === 0) return t('recency.missing.moreCircuits', { count: circuitCount });

  const time = formatDuration(totalMinutes);
  let total: string = t('recency.missing.moreTime', { time });
  if (commandMinutes === totalMinutes) total = t('recency.missing.commandTime', { time: total });
  if (instructorMinutes === totalMinutes)
    total = t('recency.missing.instructorTime', { time: total });

  const isPart = (minutes: number): boolean => minutes > 0 && minutes < totalMinutes;
  const part = joinWithAnd([
    isPart(commandMinutes) &&
      t('recency.missing.commandTime', { time: formatDuration(commandMinutes) }),
    isPart(instructorMinutes) &&
      t('recency.missing.instructorTime', { time: formatDuration(instructorMinutes) }),
    circuitCount > 0 && t('recency.missing.circuits', { count: circuitCount }),
  ]);
  return part ? t('recency.missing.including', { total, part }) : total;
}
