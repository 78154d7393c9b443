import { getHeadingDeg, isStripClosed, listStrips, type RunwayStrip } from './runways';
import type { Airfield, CircuitDirection, Runway } from './types';
import { formatBearing, formatNumber, padNumber } from '../format/numbers';
import { formatRunwayLength, joinMeasurement, type Measurement, type Units } from '../format/units';
import type { Coordinates } from '../geo/coordinates';
import { t } from '../i18n';

/** `914 × 25 m` */
export function describeDimensions({ lengthM, widthM }: Runway, units: Units): string {
  if (lengthM === null) return t('airfields.runways.unknownLength');
  const length = formatRunwayLength(lengthM, units);
  if (widthM === null) return joinMeasurement(length);
  return `${length.value} × ${joinMeasurement(formatRunwayLength(widthM, units))}`;
}

/** `24`, or `24 Grass` if another of `runways` has the same designator. */
export function getRunwayName(runway: Runway, runways: Runway[]): string {
  const { designator, surface } = runway;
  const isAmbiguous = runways.some((other) => other !== runway && other.designator === designator);
  return isAmbiguous && surface
    ? `${designator} ${t(`airfields.surfaces.${surface}`)}`
    : designator;
}

/** The name of `runway`, as in `24 closed` if it is closed. */
export function describeRunwayEnd(runway: Runway, runways: Runway[]): string {
  const name = getRunwayName(runway, runways);
  return runway.isClosed ? t('airfields.runways.endClosed', { designator: name }) : name;
}

export function describeCircuitDirection(direction: CircuitDirection | null): string {
  return t(direction ? `airfields.circuit.${direction}` : 'common.unknown');
}

/** `1,000 ft QFE` */
export function formatQfeHeight(heightFt: number): Measurement {
  return { value: formatNumber(heightFt), unit: t('airfields.feetQfe') };
}

/** `079/259°T`, marked approximate if a heading comes from its designator. */
export function describeHeadings(strip: RunwayStrip): string {
  const headings = strip.map((runway) => formatBearing(getHeadingDeg(runway))).join('/');
  const isApproximate = strip.some(({ trueHeadingDeg }) => trueHeadingDeg === null);
  return t(isApproximate ? 'airfields.runways.approximateHeadings' : 'airfields.runways.headings', {
    headings,
  });
}

/** `914 m grass`, for the longest open runway. Empty if nothing is known. */
export function describeMainRunway({ runways }: Airfield, units: Units): string {
  const [strip] = listStrips(runways);
  if (!strip) return '';
  if (isStripClosed(strip)) return t('airfields.runways.allClosed');
  const [{ lengthM, surface }] = strip;
  const surfaceName = surface ? t(`airfields.surfaces.${surface}`) : '';
  if (lengthM === null) return surfaceName;
  return `${joinMeasurement(formatRunwayLength(lengthM, units))} ${surfaceName.toLowerCase()}`.trim();
}

function formatDegreesAndMinutes(angleDeg: number, degreeDigitCount: number): string {
  const totalMinutes = Math.round(Math.abs(angleDeg) * 6000) / 100;
  const minutes = (totalMinutes % 60).toFixed(2).padStart(5, '0');
  return `${padNumber(Math.floor(totalMinutes / 60), degreeDigitCount)}°${minutes}′`;
}

/** `51°11.63′N 001°14.08′W` */
export function formatCoordinates({ latitude, longitude }: Coordinates): string {
  const northing = formatDegreesAndMinutes(latitude, 2) + (latitude < 0 ? 'S' : 'N');
  const easting = formatDegreesAndMinutes(longitude, 3) + (longitude < 0 ? 'W' : 'E');
  return `${northing} ${easting}`;
}

/** The names of the details that a visitor needs and the guide lacks. */
export function listMissingDetails(airfield: Airfield): string[] {
  return [
    airfield.runways.length === 0 && t('airfields.runways.title'),
    airfield.frequencies.length === 0 && t('airfields.radio.title'),
    airfield.runways.every((runway) => !runway.circuitDirection) && t('airfields.missing.circuit'),
    airfield.elevationFt === null && t('airfields.location.elevation'),
    airfield.isPprRequired === null && t('airfields.missing.ppr'),
    airfield.landingFeeGbp === null && !airfield.feeNotes && t('airfields.visiting.landingFee'),
    !airfield.phone && !airfield.email && !airfield.websiteUrl && t('airfields.contact.title'),
  ].filter((name) => name !== false);
}
