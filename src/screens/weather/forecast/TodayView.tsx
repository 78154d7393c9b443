import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CloudCard } from './CloudCard';
import { NoForecast } from './NoForecast';
import { OutlookRow } from './OutlookRow';
import { ThermalCard } from './ThermalCard';
import { ListCard } from '../../../components/Card';
import { Chip, ChipRow } from '../../../components/Chip';
import { Section } from '../../../components/Section';
import { formatClockTime } from '../../../utils/time/clockTimes';
import { formatDate } from '../../../utils/time/plainDates';
import { getForecastProvenance } from '../../../utils/weather/currentWeather';
import { groupRemainingDays, listRemainingHours } from '../../../utils/weather/dayForecast';
import { describeSource, formatDegrees } from '../../../utils/weather/labels';
import type { WeatherViewProps } from '../viewProps';

/** The daylight hours of today or tomorrow. After sunset, only tomorrow remains. */
export function TodayView({ airfield, snapshot, nowMs }: WeatherViewProps): ReactNode {
  const { t } = useTranslation();
  const [requestedDate, setRequestedDate] = useState<string>();
  const { forecast } = snapshot;
  const days = groupRemainingDays(forecast?.hours ?? [], nowMs);
  const day = days.find(([date]) => date === requestedDate) ?? days[0];
  if (!forecast || !day) return <NoForecast airfieldId={airfield.id} />;

  const [selectedDate, hours] = day;
  const provenance = getForecastProvenance(forecast, nowMs);
  return (
    <>
      <ChipRow>
        {days.map(([date]) => (
          <Chip
            key={date}
            label={formatDate(date, 'weekdayDayMonth')}
            isSelected={date === selectedDate}
            onPress={() => setRequestedDate(date)}
          />
        ))}
      </ChipRow>
      <Section title={t('weather.today.cloud')} detail={describeSource(provenance, nowMs)}>
        <CloudCard hours={hours} nowMs={nowMs} />
      </Section>
      <Section title={t('weather.today.thermals')}>
        <ThermalCard hours={hours} />
      </Section>
      <Section
        title={t('weather.wind.title')}
        detail={provenance.isStale ? undefined : t('weather.outlook.crosswind')}
      >
        <ListCard>
          {listRemainingHours(hours, nowMs).map((hour) => (
            <OutlookRow
              key={hour.startsAt}
              title={formatClockTime(hour.startsAt, 'uk')}
              weatherCode={hour.weatherCode}
              temperature={formatDegrees(hour.temperatureC)}
              winds={hour.wind ? [hour.wind] : []}
              runways={airfield.runways}
              isStale={provenance.isStale}
            />
          ))}
        </ListCard>
      </Section>
    </>
  );
}
