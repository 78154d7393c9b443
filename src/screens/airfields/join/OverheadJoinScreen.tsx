import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { JoinBanners } from './JoinBanners';
import { JoinFigures, JoinSteps } from './joinDetails';
import { JoinDiagram } from './JoinDiagram';
import { RunwaySelector } from './RunwaySelector';
import { Card } from '../../../components/Card';
import { Screen } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useAirfield } from '../../../state/airfields/guide';
import { getJoinProcedure, getJoinTitle } from '../../../utils/airfields/joinProcedure';
import { orientStrip } from '../../../utils/airfields/runways';
import type { CircuitDirection, Runway } from '../../../utils/airfields/types';
import type { ScreenProps } from '../../navigation/types';
import { UnavailableAirfieldScreen } from '../UnavailableAirfieldScreen';

const DIRECTIONS: CircuitDirection[] = ['left', 'right'];

export function OverheadJoinScreen({ route }: ScreenProps<'OverheadJoin'>): ReactNode {
  const { t } = useTranslation();
  const airfield = useAirfield(route.params.airfieldId);
  const [runwayIndex, setRunwayIndex] = useState(route.params.runwayIndex);
  const [selectedDirection, setSelectedDirection] = useState<CircuitDirection>();
  const runways = airfield?.runways ?? [];
  const strip = orientStrip(runways, runwayIndex);
  if (!airfield || !strip) return <UnavailableAirfieldScreen />;

  const [runway] = strip;
  const procedure = getJoinProcedure(airfield, runway, selectedDirection);

  function selectRunway(selected: Runway): void {
    setRunwayIndex(runways.indexOf(selected));
    setSelectedDirection(undefined);
  }

  return (
    <Screen title={getJoinTitle(procedure)}>
      <RunwaySelector runways={runways} value={runway} onChange={selectRunway} />
      <JoinBanners airfield={airfield} runway={runway} />
      {procedure.isGeneric && (
        <SegmentedControl
          options={DIRECTIONS.map((value) => ({ value, label: t(`airfields.circuit.${value}`) }))}
          value={procedure.direction ?? undefined}
          onChange={setSelectedDirection}
        />
      )}
      <Card gap={0} style={styles.card}>
        <JoinDiagram strip={strip} procedure={procedure} />
        {!procedure.isGeneric && <JoinFigures procedure={procedure} />}
      </Card>
      <JoinSteps procedure={procedure} />
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { padding: 0, overflow: 'hidden' } });
