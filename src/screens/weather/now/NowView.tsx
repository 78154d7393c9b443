import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConditionsCard } from './ConditionsCard';
import { ReportsSection } from './ReportsSection';
import { RunwayWindsSection } from './RunwayWindsSection';
import { SourceCaption } from './SourceCaption';
import { StationCard } from './StationCard';
import { WebcamSection } from './WebcamSection';
import { WindCard } from './WindCard';
import { Banner } from '../../../components/Banner';
import { Section } from '../../../components/Section';
import { getCurrentConditions, getCurrentWind } from '../../../utils/weather/currentWeather';
import type { WeatherViewProps } from '../viewProps';

export function NowView({ airfield, snapshot, nowMs }: WeatherViewProps): ReactNode {
  const { t } = useTranslation();
  const wind = getCurrentWind(snapshot, airfield, nowMs);
  const conditions = getCurrentConditions(snapshot, airfield, nowMs);
  return (
    <>
      {(wind ?? conditions) && <WindCard runways={airfield.runways} wind={wind} nowMs={nowMs} />}
      {conditions ? (
        <ConditionsCard
          conditions={conditions}
          elevationFt={airfield.elevationFt}
          footer={
            (conditions.isStale || conditions.time !== wind?.time) && (
              <SourceCaption provenance={conditions} nowMs={nowMs} />
            )
          }
        />
      ) : (
        <Banner
          tone="warning"
          icon="weather-cloudy-alert"
          title={t('weather.noForecastTitle')}
          message={t('weather.noForecastMessage')}
        />
      )}
      <ReportsSection airfield={airfield} snapshot={snapshot} nowMs={nowMs} />
      {wind && !wind.isStale && <RunwayWindsSection runways={airfield.runways} wind={wind.value} />}
      {snapshot.station && (
        <Section title={t('weather.station.title')}>
          <StationCard observation={snapshot.station} nowMs={nowMs} />
        </Section>
      )}
      {airfield.webcamUrl ? <WebcamSection url={airfield.webcamUrl} /> : null}
    </>
  );
}
