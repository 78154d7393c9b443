import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SourceCaption } from './SourceCaption';
import { WindRose } from './WindRose';
import { Card, Divider } from '../../../components/Card';
import { Column, Row } from '../../../components/layout';
import { Stat } from '../../../components/Stat';
import { Text } from '../../../components/Text';
import { useUnits } from '../../../state/preferences';
import type { Runway } from '../../../utils/airfields/types';
import type { Sourced } from '../../../utils/weather/currentWeather';
import { describeWind, formatCrosswind, formatHeadwind } from '../../../utils/weather/labels';
import { suggestRunway } from '../../../utils/weather/runwayWind';
import type { Wind } from '../../../utils/weather/types';

interface WindProps {
  runways: Runway[];
  wind: Sourced<Wind> | null;
}

function Suggestion({ runways, wind }: WindProps): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const suggestion = suggestRunway(runways, wind);
  if (typeof suggestion === 'string') {
    return (
      <Column gap={4} style={styles.reason}>
        <Stat
          flexGrow={0}
          size="title"
          label={t('weather.wind.suggestedRunway')}
          value={t('common.none')}
        />
        <Text variant="bodyMedium">{t(`weather.wind.noSuggestion.${suggestion}`)}</Text>
      </Column>
    );
  }
  return (
    <Column gap={4} style={styles.figures}>
      <Stat
        flexGrow={0}
        size="display"
        label={t('weather.wind.suggestedRunway')}
        value={suggestion.runway.designator}
      />
      <Stat flexGrow={0} {...formatHeadwind(suggestion, units)} />
      <Stat flexGrow={0} {...formatCrosswind(suggestion, units)} />
    </Column>
  );
}

export function WindCard({ runways, wind, nowMs }: WindProps & { nowMs: number }): ReactNode {
  const units = useUnits();
  return (
    <Card>
      <Row gap={16} justify="space-between">
        <WindRose runways={runways} wind={wind} />
        <Suggestion runways={runways} wind={wind} />
      </Row>
      <Divider />
      <Row isWrapping gap={2} justify="space-between">
        <Text variant="bodyStrong">{describeWind(wind?.value ?? null, units)}</Text>
        {wind && <SourceCaption provenance={wind} nowMs={nowMs} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ figures: { minWidth: 120 }, reason: { width: 120 } });
