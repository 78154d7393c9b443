import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAirfieldLinks } from './useAirfieldLinks';
import { Badge } from '../../../components/Badge';
import { Card, Divider } from '../../../components/Card';
import { Row } from '../../../components/layout';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import {
  describeCircuitDirection,
  describeRunwayEnd,
  formatQfeHeight,
} from '../../../utils/airfields/labels';
import { isStripClosed, listStrips } from '../../../utils/airfields/runways';
import type { Airfield, Runway } from '../../../utils/airfields/types';
import { joinDetails } from '../../../utils/format/text';
import { joinMeasurement } from '../../../utils/format/units';

function CircuitButton({ airfield, runway }: { airfield: Airfield; runway: Runway }): ReactNode {
  const { t } = useTranslation();
  const { openJoin } = useAirfieldLinks(airfield);
  const { circuitDirection, circuitHeightFt } = runway;
  const designator = describeRunwayEnd(runway, airfield.runways);
  return (
    <Touchable onPress={() => openJoin(runway)} style={styles.circuit}>
      <Text variant="caption">{t('airfields.runways.named', { designator })}</Text>
      <Text variant="numericValue">{describeCircuitDirection(circuitDirection)}</Text>
      <Text>
        {circuitHeightFt === null
          ? t('airfields.circuit.unknownHeight')
          : joinMeasurement(formatQfeHeight(circuitHeightFt))}
      </Text>
    </Touchable>
  );
}

function OverheadJoinBadge({
  airfield: { overheadJoin, overheadHeightFt },
}: {
  airfield: Airfield;
}): ReactNode {
  const { t } = useTranslation();
  if (overheadJoin === null) return <Badge label={t('common.unknown')} />;
  if (overheadJoin === 'prohibited')
    return <Badge tone="danger" label={t('airfields.circuit.prohibited')} />;
  const height = overheadHeightFt !== null && joinMeasurement(formatQfeHeight(overheadHeightFt));
  return <Badge tone="success" label={joinDetails(t('airfields.circuit.allowed'), height)} />;
}

export function CircuitSection({ airfield }: { airfield: Airfield }): ReactNode {
  const { t } = useTranslation();
  const strips = listStrips(airfield.runways).filter(
    (strip) =>
      !isStripClosed(strip) &&
      strip.some((runway) => runway.circuitDirection ?? runway.circuitHeightFt),
  );
  if (strips.length === 0 && !airfield.overheadJoin && !airfield.circuitNotes) return null;
  return (
    <Section title={t('airfields.circuit.title')}>
      <Card>
        {strips.map((strip, index) => (
          <Row key={index} align="flex-start">
            {strip.map((runway) => (
              <CircuitButton key={runway.designator} airfield={airfield} runway={runway} />
            ))}
          </Row>
        ))}
        {strips.length > 0 && <Divider />}
        <Row isWrapping justify="space-between">
          <Text variant="bodyMedium">{t('airfields.join.title')}</Text>
          <OverheadJoinBadge airfield={airfield} />
        </Row>
        {airfield.circuitNotes ? <Text color="textSecondary">{airfield.circuitNotes}</Text> : null}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ circuit: { flex: 1 } });
