import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../../components/Text';
import { joinDetails } from '../../../utils/format/text';
import type { Provenance } from '../../../utils/weather/currentWeather';
import { describeSource } from '../../../utils/weather/labels';

interface SourceCaptionProps {
  provenance: Provenance;
  nowMs: number;
}

export function SourceCaption({ provenance, nowMs }: SourceCaptionProps): ReactNode {
  const { t } = useTranslation();
  const { isStale } = provenance;
  return (
    <Text variant="caption" color={isStale ? 'warning' : undefined}>
      {joinDetails(isStale && t('weather.reports.stale'), describeSource(provenance, nowMs))}
    </Text>
  );
}
