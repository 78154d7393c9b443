import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { StepShape } from './joinShapes';
import { Divider, ListCard } from '../../../components/Card';
import { Column, Row } from '../../../components/layout';
import { Stat, StatRow } from '../../../components/Stat';
import { Text } from '../../../components/Text';
import { CARD_GAP, CARD_PADDING } from '../../../components/theme/metrics';
import { type JoinProcedure, listJoinSteps } from '../../../utils/airfields/joinProcedure';
import { describeCircuitDirection, formatQfeHeight } from '../../../utils/airfields/labels';

function HeightStat({ label, heightFt }: { label: string; heightFt: number | null }): ReactNode {
  const { t } = useTranslation();
  if (heightFt === null) return <Stat label={label} value={t('common.unknown')} />;
  return <Stat label={label} {...formatQfeHeight(heightFt)} />;
}

export function JoinFigures({ procedure }: { procedure: JoinProcedure }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Divider />
      <View style={styles.figures}>
        <StatRow>
          <Stat
            label={t('airfields.circuit.title')}
            value={describeCircuitDirection(procedure.direction)}
          />
          {procedure.hasOverheadJoin && (
            <HeightStat
              label={t('airfields.circuit.overhead')}
              heightFt={procedure.overheadHeightFt}
            />
          )}
          <HeightStat label={t('airfields.circuit.height')} heightFt={procedure.circuitHeightFt} />
        </StatRow>
      </View>
    </>
  );
}

export function JoinSteps({ procedure }: { procedure: JoinProcedure }): ReactNode {
  const steps = listJoinSteps(procedure);
  if (steps.length === 0) return null;
  return (
    <ListCard>
      {steps.map((step, index) => (
        <Row key={step} gap={12} style={styles.step}>
          <Svg aria-hidden width={26} height={26}>
            <StepShape x={13} y={13} stepNumber={index + 1} />
          </Svg>
          <Column flex={1}>
            <Text>{step}</Text>
          </Column>
        </Row>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  figures: { paddingHorizontal: CARD_PADDING, paddingVertical: CARD_GAP },
  step: { paddingVertical: 11 },
});
