import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAirfieldLinks } from './useAirfieldLinks';
import { Badge } from '../../../components/Badge';
import { ListCard } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/layout';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useUnits } from '../../../state/preferences';
import { describeDimensions, describeHeadings } from '../../../utils/airfields/labels';
import {
  getDefaultEnd,
  getStripName,
  isStripClosed,
  listStrips,
  type RunwayStrip,
} from '../../../utils/airfields/runways';
import type { Airfield, Runway } from '../../../utils/airfields/types';
import { joinDetails } from '../../../utils/format/text';
import { joinMeasurement } from '../../../utils/format/units';
import { useWindSummary } from '../../weather/useWindSummary';

function ClosureBadge({ strip }: { strip: RunwayStrip }): ReactNode {
  const { t } = useTranslation();
  const designator = strip.find((runway) => runway.isClosed)?.designator;
  if (!designator) return null;
  const label = isStripClosed(strip)
    ? t('airfields.runways.closed')
    : t('airfields.runways.endClosed', { designator });
  return <Badge tone="danger" label={label} />;
}

interface StripRowProps {
  airfield: Airfield;
  strip: RunwayStrip;
  intoWindEnd: Runway | undefined;
}

function StripRow({ airfield, strip, intoWindEnd }: StripRowProps): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const { openJoin } = useAirfieldLinks(airfield);
  const hasSuffixes = airfield.runways.some(({ designator }) => designator.length > 2);
  const [{ surface }] = strip;
  const surfaceName = t(
    surface ? `airfields.surfaces.${surface}` : 'airfields.runways.unknownSurface',
  );
  return (
    <Touchable onPress={() => openJoin(intoWindEnd ?? getDefaultEnd(strip))} style={styles.row}>
      <Text variant="numericValue" style={hasSuffixes ? styles.longName : styles.name}>
        {getStripName(strip)}
      </Text>
      <Row flex={1} gap={4} isWrapping justify="space-between">
        <Column style={styles.details}>
          <Text>{describeDimensions(strip[0], units)}</Text>
          <Text variant="caption">{joinDetails(surfaceName, describeHeadings(strip))}</Text>
        </Column>
        {intoWindEnd && (
          <Badge
            tone="success"
            label={t('weather.wind.intoWind', { designator: intoWindEnd.designator })}
          />
        )}
        <ClosureBadge strip={strip} />
      </Row>
      <Icon name="chevron-right" color="textSecondary" />
    </Touchable>
  );
}

export function RunwaysSection({ airfield }: { airfield: Airfield }): ReactNode {
  const { t } = useTranslation();
  const summary = useWindSummary(airfield);
  if (airfield.runways.length === 0) return null;
  const windDetail = summary
    ? joinDetails(`${summary.source} ${joinMeasurement(summary.wind)}`, summary.age)
    : undefined;
  return (
    <Section title={t('airfields.runways.title')} detail={windDetail}>
      <ListCard>
        {listStrips(airfield.runways).map((strip, index) => (
          <StripRow
            key={index}
            airfield={airfield}
            strip={strip}
            intoWindEnd={strip.find((runway) => runway === summary?.intoWindRunway)}
          />
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 11 },
  name: { minWidth: 60 },
  longName: { minWidth: 82 },
  details: { flexShrink: 1 },
});
