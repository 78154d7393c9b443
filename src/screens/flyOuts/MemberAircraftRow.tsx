import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Column, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { radii } from '../../components/theme/metrics';
import { useTheme } from '../../components/theme/theme';
import { Touchable } from '../../components/Touchable';
import { describeMember, type MemberAircraft } from '../../utils/flyOuts/flyOuts';
import { AircraftSymbol } from '../positions/AircraftSymbol';
import { ProgressFigures } from '../positions/ProgressFigures';
import { ProgressStatus } from '../positions/ProgressStatus';

interface MemberAircraftRowProps {
  aircraft: MemberAircraft;
  /** Whether a missing position means that the pilot is not sharing. */
  isSharingKnown: boolean;
  isSelected: boolean;
  onSelect(aircraftId: string | null): void;
}

export function MemberAircraftRow({
  aircraft,
  isSharingKnown,
  isSelected,
  onSelect,
}: MemberAircraftRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { id, label, member, isOwn, progress } = aircraft;
  const tileColor = isSelected && progress ? colors.text : colors.surfaceMuted;

  const content = (
    <Row gap={12} style={styles.row}>
      <View style={[styles.tile, { backgroundColor: tileColor }]}>
        <AircraftSymbol aircraft={aircraft} size={30} />
      </View>
      <Column flex={1}>
        <Row>
          <View style={styles.names}>
            <Text variant="bodyStrong" numberOfLines={1}>
              {label}
            </Text>
            <Text variant="caption" numberOfLines={1}>
              {describeMember(member, isOwn)}
            </Text>
          </View>
          {progress && <ProgressStatus progress={progress} />}
          {!progress && isSharingKnown && <Badge label={t('positions.notSharing')} />}
        </Row>
        {progress && <ProgressFigures progress={progress} />}
      </Column>
    </Row>
  );
  return progress ? (
    <Touchable onPress={() => onSelect(isSelected ? null : id)}>{content}</Touchable>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
  tile: { padding: 5, borderRadius: radii.tile },
  names: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
});
