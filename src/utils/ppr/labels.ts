import type { Movement } from './types';
import { formatDuration } from '../format/durations';
import { joinDetails } from '../format/text';
import { t } from '../i18n';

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
