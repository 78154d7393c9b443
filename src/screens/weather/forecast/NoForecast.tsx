import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryError } from '../../../components/QueryContent';
import { useWeatherQuery } from '../../../state/weather/snapshots';

export function NoForecast({ airfieldId }: { airfieldId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useWeatherQuery(airfieldId);
  return (
    <QueryError
      query={query}
      icon="weather-cloudy-alert"
      title={t('weather.noForecastTitle')}
      message={t('weather.noForecastMessage')}
    />
  );
}
