import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { useWeatherQuery } from '../../../state/weather/snapshots';

export function NoForecast({ airfieldId }: { airfieldId: string }): ReactNode {
  const { t } = useTranslation();
  const { refetch, isFetching } = useWeatherQuery(airfieldId);
  return (
    <EmptyState
      icon="weather-cloudy-alert"
      title={t('weather.noForecastTitle')}
      message={t('weather.noForecastMessage')}
      action={{
        label: t('common.retry'),
        variant: 'surface',
        onPress: refetch,
        isBusy: isFetching,
      }}
    />
  );
}
