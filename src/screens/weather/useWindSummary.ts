import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useNowMs } from '../../state/clock';
import { useUnits } from '../../state/preferences';
import { useWeatherQuery } from '../../state/weather/snapshots';
import type { Airfield, Runway } from '../../utils/airfields/types';
import type { Measurement } from '../../utils/format/units';
import { describeAge } from '../../utils/time/ages';
import { getCurrentWind } from '../../utils/weather/currentWeather';
import { formatWindCode } from '../../utils/weather/labels';
import { findIntoWindRunway } from '../../utils/weather/runwayWind';

interface WindSummary {
  wind: Measurement;
  source: string;
  age: string;
  /** Undefined once the wind is stale. */
  intoWindRunway: Runway | undefined;
}

/** The current wind, for screens other than Weather. Null while it is unknown. */
export function useWindSummary(airfield: Airfield): WindSummary | null {
  const { t } = useTranslation();
  const units = useUnits();
  const nowMs = useNowMs();
  const { data: snapshot } = useWeatherQuery(airfield.id, useIsFocused());
  const wind = snapshot && getCurrentWind(snapshot, airfield, nowMs);
  if (!wind) return null;
  return {
    wind: formatWindCode(wind.value, units),
    source: t(`weather.${snapshot.isSample ? 'sampleSources' : 'sources'}.${wind.source}`),
    age: describeAge(wind.time, nowMs),
    intoWindRunway: findIntoWindRunway(airfield.runways, wind),
  };
}
