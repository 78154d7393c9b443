import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Reading, ReadingGrid } from './ReadingGrid';
import { Card } from '../../../components/Card';
import { formatAltitude, formatPressure } from '../../../utils/format/units';
import { computeQfeHpa, type Sourced } from '../../../utils/weather/currentWeather';
import { formatTemperature, formatVisibility } from '../../../utils/weather/labels';
import type { Conditions } from '../../../utils/weather/types';

interface ConditionsCardProps {
  conditions: Sourced<Conditions>;
  elevationFt: number | null;
  footer: ReactNode;
}

export function ConditionsCard({
  conditions,
  elevationFt,
  footer,
}: ConditionsCardProps): ReactNode {
  const { t } = useTranslation();
  const { value, source } = conditions;
  return (
    <Card>
      <ReadingGrid>
        <Reading
          label={t(`weather.conditions.qnh.${source}`)}
          value={value.qnhHpa}
          formatValue={formatPressure}
        />
        <Reading
          label={t(`weather.conditions.qfe.${source}`)}
          value={computeQfeHpa(value.qnhHpa, elevationFt)}
          formatValue={formatPressure}
        />
        <Reading
          label={t('weather.conditions.temperature')}
          value={value.temperatureC}
          formatValue={formatTemperature}
        />
        <Reading
          label={t('weather.conditions.visibility')}
          value={value.visibilityM}
          formatValue={formatVisibility}
        />
        <Reading
          label={t(`weather.conditions.${value.isClearOfLowCloud ? 'lowCloud' : 'cloudBase'}`)}
          value={value.cloudBaseFt}
          formatValue={(baseFt) => ({
            ...formatAltitude(baseFt),
            unit: t('weather.feetAboveGround'),
          })}
          nullText={value.isClearOfLowCloud ? t('common.none') : undefined}
        />
        <Reading
          label={t('weather.conditions.dewPoint')}
          value={value.dewPointC}
          formatValue={formatTemperature}
        />
      </ReadingGrid>
      {footer}
    </Card>
  );
}
