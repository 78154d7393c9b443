import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../../components/Text';
import { joinDetails } from '../../../utils/format/text';
import { isStale, type Provenance } from '../../../utils/weather/currentWeather';
import { describeSource } from '../../../utils/weather/labels';

export function SourceCaption({ data, nowMs }: { data: Provenance; nowMs: number }): ReactNode {
  const { t } = useTranslation();
  const isDataStale = isStale(data.time, nowMs);
  return (
    <Text variant="caption" color={isDataStale ? 'warning' : undefined}>
      {joinDetails(isDataStale && t('weather.reports.stale'), describeSource(data, nowMs))}
    </Text>
  );
}
