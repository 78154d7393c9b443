import { AircraftSymbol } from './AircraftSymbol';
import { LabelledMarker, MapLabel } from '../../components/map/markers';
import type { MapCircle, MapLine, MapMarker } from '../../components/map/types';
import type { Colors } from '../../components/theme/colors';
import { formatDistance, joinMeasurement, type Units } from '../../utils/format/units';
import { computeDestination, type Coordinates } from '../../utils/geo/coordinates';
import { truncateLabel } from '../../utils/geo/mapLabels';
import { t } from '../../utils/i18n';
import type { AircraftProgress, TrackedAircraft } from '../../utils/positions/progress';

type LocatedAircraft = TrackedAircraft & { progress: AircraftProgress };

export function isLocated(aircraft: TrackedAircraft): aircraft is LocatedAircraft {
  return aircraft.progress !== null;
}

export function createAircraftMarker(
  aircraft: LocatedAircraft,
  { isSelected, isLabelled }: { isSelected: boolean; isLabelled: boolean },
): MapMarker {
  const { id, label, progress } = aircraft;
  return {
    id,
    position: progress.position,
    accessibilityLabel: t(progress.isStale ? 'positions.staleMarker' : 'positions.marker', {
      label,
    }),
    zIndex: isLabelled ? 2 : 1,
    contentKey: [
      label,
      progress.position.trackDeg,
      progress.isStale,
      isSelected,
      isLabelled,
    ].join(),
    content: (
      <LabelledMarker label={isLabelled ? truncateLabel(label) : ''}>
        <AircraftSymbol aircraft={aircraft} size={isSelected ? 42 : 32} />
      </LabelledMarker>
    ),
  };
}

export function createRingLabel({ id, centre, radiusNm }: MapCircle, units: Units): MapMarker {
  const label = joinMeasurement(formatDistance(radiusNm, units));
  return {
    id,
    position: computeDestination(centre, 180, radiusNm),
    accessibilityLabel: label,
    contentKey: label,
    content: <MapLabel text={label} color="link" />,
  };
}

interface CourseLineOptions {
  destination: Coordinates;
  isSelected: boolean;
  colors: Colors;
}

export function createCourseLine(
  { id, progress }: LocatedAircraft,
  { destination, isSelected, colors }: CourseLineOptions,
): MapLine {
  return {
    id,
    points: [destination, progress.position],
    color: progress.isStale ? colors.textSecondary : colors.track,
    width: isSelected ? 3.5 : 1.5,
    isDashed: !isSelected,
  };
}
