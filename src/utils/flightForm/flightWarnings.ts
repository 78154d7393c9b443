import { formatDuration } from '../format/durations';
import { t } from '../i18n';
import type { Flight } from '../logbook/records';
import { countMinutesBetween, formatClockTime } from '../time/clockTimes';
import { addDays } from '../time/plainDates';
import { filterByRange } from '../totals/periods';

// Usually the result of swapped times, which read as a flight past midnight.
const LONG_FLIGHT_MINUTES = 8 * 60;

type TimedFlight = Flight & { offBlocksAt: string; onBlocksAt: string };

function hasBlockTimes(flight: Flight): flight is TimedFlight {
  return flight.offBlocksAt !== null && flight.onBlocksAt !== null;
}

function findOverlap(flight: Flight, flights: Flight[]): TimedFlight | undefined {
  if (!hasBlockTimes(flight)) return undefined;
  // No flight lasts more than a day, and comparing dates is far quicker than parsing times.
  const range = { startDate: addDays(flight.date, -1), endDate: addDays(flight.date, 1) };
  return filterByRange(flights, range)
    .filter(hasBlockTimes)
    .find(
      (other) =>
        other.id !== flight.id &&
        countMinutesBetween(flight.offBlocksAt, other.onBlocksAt) > 0 &&
        countMinutesBetween(other.offBlocksAt, flight.onBlocksAt) > 0,
    );
}

/** What is unusual about `flight`, in the user's words. The pilot may save it regardless. */
export function listFlightWarnings(flight: Flight, flights: Flight[], pilotName: string): string[] {
  const warnings: string[] = [];
  const overlap = findOverlap(flight, flights);
  if (overlap) {
    warnings.push(
      t('flightForm.warnings.overlap', {
        start: formatClockTime(overlap.offBlocksAt, 'utc'),
        end: formatClockTime(overlap.onBlocksAt, 'utc'),
      }),
    );
  }
  const isOwnCommand = ['', 'self', pilotName.toLowerCase()].includes(flight.captain.toLowerCase());
  if (flight.capacity === 'p1' && !isOwnCommand) {
    warnings.push(t('flightForm.warnings.otherCaptain', { captain: flight.captain }));
  }
  if (flight.blockMinutes > LONG_FLIGHT_MINUTES) {
    warnings.push(
      t('flightForm.warnings.longFlight', { duration: formatDuration(flight.blockMinutes) }),
    );
  }
  return warnings;
}
