import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { MapCard } from './MapCard';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { useAirfieldFinder } from '../../state/logbook/airfieldFinder';
import { computeFlightCost } from '../../utils/costs/flightCost';
import type { Leg } from '../../utils/flightDetection/legs';
import { computeLongestGapMinutes } from '../../utils/flightDetection/legTrack';
import type { Sample } from '../../utils/flightDetection/samples';
import { formatGbp } from '../../utils/format/money';
import { countLandings } from '../../utils/logbook/flights';
import type { Flight, TrackPoint } from '../../utils/logbook/records';
import { getArrival, getDeparture } from '../../utils/logbook/routeEnds';
import { FlightHeadline } from '../flightDetail/FlightHeadline';
import { FlightMap } from '../flightDetail/FlightMap';
import { FlightTimesCard } from '../flightDetail/FlightTimesCard';

// Long enough to hide an approach and a touch-and-go.
const MIN_REPORTED_GAP_MINUTES = 2;
const MAP_PADDING = { top: 46, right: 44, bottom: 30, left: 44 };

interface LegSummaryProps {
  flight: Flight;
  leg: Leg;
  samples: Sample[];
  track: TrackPoint[];
}

/** The entry as the logbook will show it. It follows the form's values. */
export function LegSummary({ flight, leg, samples, track }: LegSummaryProps): ReactNode {
  const { t } = useTranslation();
  const findAirfield = useAirfieldFinder();
  const gapMinutes = useMemo(() => computeLongestGapMinutes(leg, samples), [leg, samples]);
  const costGbp = flight.blockMinutes > 0 ? computeFlightCost(flight) : null;
  const geography = {
    departure: findAirfield(getDeparture(flight)),
    arrival: findAirfield(getArrival(flight)),
    track,
  };

  function describeMissingData(): string | null {
    if (leg.isAssumed) return t('flightLogger.review.assumed');
    if (!leg.landing) return t('flightLogger.review.missingLanding');
    if (!leg.takeoff) return t('flightLogger.review.missingTakeoff');
    return gapMinutes >= MIN_REPORTED_GAP_MINUTES
      ? t('flightLogger.review.gap', { count: gapMinutes })
      : null;
  }

  const warning = describeMissingData();
  return (
    <>
      {warning && <Banner tone="warning" icon="crosshairs-off" message={warning} />}
      <MapCard
        badges={
          <>
            <Badge
              icon="airplane-landing"
              label={t('flightLogger.landingCount', { count: countLandings(flight) })}
            />
            {costGbp !== null && <Badge label={formatGbp(costGbp)} />}
          </>
        }
      >
        <FlightMap {...geography} padding={MAP_PADDING} />
      </MapCard>
      <FlightHeadline flight={flight} {...geography} />
      <FlightTimesCard flight={flight} track={track} />
    </>
  );
}
