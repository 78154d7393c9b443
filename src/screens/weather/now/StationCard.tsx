import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Reading, ReadingGrid } from './ReadingGrid';
import { SourceCaption } from './SourceCaption';
import { Card, Divider } from '../../../components/Card';
import { Row } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { useUnits } from '../../../state/preferences';
import { formatPressure } from '../../../utils/format/units';
import { getStationProvenance } from '../../../utils/weather/currentWeather';
import { describeWind, formatTemperature } from '../../../utils/weather/labels';
import type { StationObservation } from '../../../utils/weather/types';

interface StationCardProps {
  observation: StationObservation;
  nowMs: number;
}

export function StationCard({ observation, nowMs }: StationCardProps): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const { reading } = observation;
  return (
    <Card>
      <Row isWrapping gap={2} justify="space-between">
        <Text variant="bodyStrong">{describeWind(reading.wind, units)}</Text>
        <SourceCaption provenance={getStationProvenance(observation, nowMs)} nowMs={nowMs} />
      </Row>
      <Divider />
      <ReadingGrid>
        <Reading
          label={t('weather.conditions.temperature')}
          value={reading.temperatureC}
          formatValue={formatTemperature}
        />
        <Reading
          label={t('weather.conditions.dewPoint')}
          value={reading.dewPointC}
          formatValue={formatTemperature}
        />
        <Reading
          label={t('weather.conditions.barometer')}
          value={reading.pressureHpa}
          formatValue={formatPressure}
        />
      </ReadingGrid>
    </Card>
  );
}
