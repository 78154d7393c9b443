import type { Airfield } from '../../utils/airfields/types';
import type { WeatherSnapshot } from '../../utils/weather/types';

export interface WeatherViewProps {
  airfield: Airfield;
  snapshot: WeatherSnapshot;
  nowMs: number;
}
