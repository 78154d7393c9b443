import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, type BadgeProps } from '../../../components/Badge';
import { DatedRow } from '../../../components/DatedRow';
import { Row } from '../../../components/layout';
import { Figure } from '../../../components/Stat';
import { Text } from '../../../components/Text';
import { useUnits } from '../../../state/preferences';
import { formatGbp } from '../../../utils/format/money';
import { joinDetails } from '../../../utils/format/text';
import { t } from '../../../utils/i18n';
import { describeFuel } from '../../../utils/syndicates/labels';
import {
  computeMeterHours,
  formatMeterHours,
  formatMeterRange,
} from '../../../utils/syndicates/meter';
import type { Charge, SyndicateFlight } from '../../../utils/syndicates/types';

interface LogRowProps {
  flight: SyndicateFlight | Charge;
  pilotName: string;
  /** Undefined if the user may not see it. */
  costGbp: string | undefined;
  badges?: BadgeProps[];
  onPress(): void;
}

export function LogRow({
  flight,
  pilotName,
  costGbp,
  badges = [],
  onPress,
}: LogRowProps): ReactNode {
  const units = useUnits();
  const { date, fuelLitres, isVoid } = flight;
  return (
    <DatedRow
      date={date}
      figures={
        !isVoid && (
          <>
            <Figure
              value={formatMeterHours(computeMeterHours(flight))}
              unit={t('syndicates.hourUnit')}
            />
            {costGbp !== undefined && <Text variant="caption">{formatGbp(costGbp)}</Text>}
          </>
        )
      }
      onPress={onPress}
    >
      <Text variant="bodyStrong" numberOfLines={1}>
        {pilotName}
      </Text>
      <Text variant="caption" style={isVoid && styles.void}>
        {joinDetails(formatMeterRange(flight), fuelLitres && describeFuel(fuelLitres, units))}
      </Text>
      {badges.length > 0 && (
        <Row isWrapping gap={4} style={styles.badges}>
          {badges.map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </Row>
      )}
    </DatedRow>
  );
}

const styles = StyleSheet.create({
  badges: { paddingTop: 2 },
  void: { textDecorationLine: 'line-through' },
});
