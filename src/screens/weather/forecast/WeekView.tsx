import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoForecast } from './NoForecast';
import { OutlookRow } from './OutlookRow';
import { Banner } from '../../../components/Banner';
import { ListCard } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { formatDate } from '../../../utils/time/plainDates';
import { getUkDate } from '../../../utils/time/ukTime';
import { getForecastProvenance } from '../../../utils/weather/currentWeather';
import { describeSource, formatDegrees } from '../../../utils/weather/labels';
import type { WeatherViewProps } from '../viewProps';

export function WeekView({ airfield, snapshot, nowMs }: WeatherViewProps): ReactNode {
  const { t } = useTranslation();
  const today = getUkDate(nowMs);
  const { forecast } = snapshot;
  const days = forecast?.days.filter(({ date }) => date >= today) ?? [];
  if (!forecast || days.length === 0) return <NoForecast airfieldId={airfield.id} />;

  const provenance = getForecastProvenance(forecast, nowMs);
  return (
    <>
      <Section
        title={describeSource(provenance, nowMs)}
        detail={provenance.isStale ? undefined : t('weather.outlook.crosswind')}
      >
        <ListCard>
          {days.map((day) => (
            <OutlookRow
              key={day.date}
              title={day.date === today ? t('common.today') : formatDate(day.date, 'weekday')}
              weatherCode={day.weatherCode}
              temperature={[day.maxTemperatureC, day.minTemperatureC].map(formatDegrees).join('/')}
              winds={day.daylightWinds}
              runways={airfield.runways}
              isStale={provenance.isStale}
            />
          ))}
        </ListCard>
      </Section>
      <Banner
        icon="information-outline"
        message={t(`weather.outlook.${provenance.isStale ? 'staleCaption' : 'weekCaption'}`)}
      />
    </>
  );
}
