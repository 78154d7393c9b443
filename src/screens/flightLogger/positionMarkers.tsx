import Svg from 'react-native-svg';

import { AircraftShape } from '../../components/illustrations/AircraftShape';
import { createWaypointMarker, LabelledMarker } from '../../components/map/markers';
import type { MapMarker } from '../../components/map/types';
import { getShortName } from '../../utils/airfields/names';
import type { Airfield } from '../../utils/airfields/types';
import { findSiteAt } from '../../utils/flightDetection/sites';
import type { Fix } from '../../utils/geo/fixes';
import { arePinsOverlapping } from '../../utils/geo/mapLabels';
import { t } from '../../utils/i18n';

const AIRCRAFT_SIZE = 40;
const HEADING_STEP_DEG = 5;

function createOwnAircraftMarker(fix: Fix, label: string): MapMarker {
  const headingDeg = Math.round((fix.trackDeg ?? 0) / HEADING_STEP_DEG) * HEADING_STEP_DEG;
  return {
    id: 'ownAircraft',
    position: fix,
    accessibilityLabel: t('flightLogger.yourAircraft'),
    zIndex: 1,
    contentKey: `${headingDeg} ${label}`,
    content: (
      <LabelledMarker label={label}>
        <Svg width={AIRCRAFT_SIZE} height={AIRCRAFT_SIZE}>
          <AircraftShape x={AIRCRAFT_SIZE / 2} y={AIRCRAFT_SIZE / 2} headingDeg={headingDeg} />
        </Svg>
      </LabelledMarker>
    ),
  };
}

/** Omits each label that the aircraft would cover. It carries the name of an airfield that it is at. */
export function listPositionMarkers(fix: Fix, airfields: Airfield[], zoom: number): MapMarker[] {
  const coveredAirfields = airfields.filter((airfield) =>
    arePinsOverlapping(
      { position: airfield, label: getShortName(airfield) },
      { position: fix, label: '' },
      zoom,
      AIRCRAFT_SIZE,
    ),
  );
  const currentAirfield = findSiteAt(coveredAirfields, fix);
  const airfieldMarkers = airfields
    .filter((airfield) => airfield !== currentAirfield)
    .map((airfield) => {
      const name = getShortName(airfield);
      const label = coveredAirfields.includes(airfield) ? '' : name;
      return { ...createWaypointMarker(airfield.id, airfield, label), accessibilityLabel: name };
    });
  const aircraftLabel = currentAirfield ? getShortName(currentAirfield) : '';
  return [...airfieldMarkers, createOwnAircraftMarker(fix, aircraftLabel)];
}
