import type { Movement } from './types';
import { formatDuration } from '../format/durations';
import { joinDetails } from '../format/text';
import { t } from '../i18n';
import { formatClockTime } from '../time/clockTimes';
import { addDays, formatDate, type Instant } from '../time/plainDates';
import { getUkDate } from '../time/ukTime';

/** `Sat 9 Jan`, or `Tomorrow · Sat 9 Jan` for today and tomorrow. */
export function describeDay(date: string, today: string): string {
  return joinDetails(
    date === today && t('common.today'),
    date === addDays(today, 1) && t('common.tomorrow'),
    formatDate(date, 'weekdayDayMonth'),
  );
}

/** `Sat 9 Jan · 10:35`, in UK time. */
export function describeUkTime(instant: Instant): string {
  return joinDetails(
    formatDate(getUkDate(instant), 'weekdayDayMonth'),
    formatClockTime(instant, 'uk'),
  );
}

/** The registration is empty after its pilot's account is deleted. */
export function getRegistrationLabel({ registration }: Pick<Movement, 'registration'>): string {
  return registration || t('traffic.deletedPilot');
}

/** Two lines for an operator: the flight, then its crew. */
export function describeMovement(movement: Partial<Movement>): string {
  const { origin, destination, enduranceMinutes } = movement;
  const isLocal = destination === t('ppr.fields.local');
  const flight = joinDetails(
    movement.aircraftType,
    origin && t('traffic.from', { place: origin }),
    destination && (isLocal ? destination : t('traffic.to', { place: destination })),
    enduranceMinutes
      ? t('traffic.endurance', { duration: formatDuration(enduranceMinutes) })
      : null,
  );
  const crew = joinDetails(
    movement.pilotName,
    t('traffic.onBoard', { count: movement.personsOnBoard }),
  );
  return `${flight}\n${crew}`.trim();
}
