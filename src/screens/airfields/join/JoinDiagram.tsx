import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import { NorthArrowShape, SidesShape } from './joinShapes';
import { CircuitShape, OverheadShape, PossibleCircuitShape } from './trackShapes';
import { RunwayShape } from '../../../components/airfields/RunwayPlan';
import {
  computeJoinGeometry,
  computeNorthArrow,
  DIAGRAM_CENTRE,
  DIAGRAM_HEIGHT,
  DIAGRAM_WIDTH,
  type JoinGeometry,
  RUNWAY_LENGTH,
} from '../../../utils/airfields/joinGeometry';
import type { JoinProcedure } from '../../../utils/airfields/joinProcedure';
import { getHeadingDeg, type RunwayStrip } from '../../../utils/airfields/runways';

interface DiagramFrameProps extends Pick<JoinGeometry, 'runwayCentre' | 'northArrow'> {
  strip: RunwayStrip;
  description: string;
  /** SVG elements, drawn under the runway. */
  children: ReactNode;
}

function DiagramFrame({
  strip,
  description,
  runwayCentre,
  northArrow,
  children,
}: DiagramFrameProps): ReactNode {
  return (
    <View accessible role="img" aria-label={description} style={styles.diagram}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${DIAGRAM_WIDTH} ${DIAGRAM_HEIGHT}`}>
        {children}
        <G transform={`translate(${runwayCentre.x} ${runwayCentre.y})`}>
          <RunwayShape
            strip={strip}
            length={RUNWAY_LENGTH}
            width={26}
            isClosed={strip[0].isClosed}
          />
        </G>
        <NorthArrowShape {...northArrow} />
      </Svg>
    </View>
  );
}

/** Draws `procedure` for a landing on the first end of `strip`. */
export function JoinDiagram({
  strip,
  procedure: { direction, hasOverheadJoin },
}: {
  strip: RunwayStrip;
  procedure: JoinProcedure;
}): ReactNode {
  const { t } = useTranslation();
  const [runway] = strip;
  const { designator } = runway;
  if (direction === null) {
    return (
      <DiagramFrame
        strip={strip}
        description={t('airfields.join.unknownDiagram', { designator })}
        runwayCentre={DIAGRAM_CENTRE}
        northArrow={computeNorthArrow('right', getHeadingDeg(runway))}
      >
        <PossibleCircuitShape direction="left" />
        <PossibleCircuitShape direction="right" />
      </DiagramFrame>
    );
  }

  const geometry = computeJoinGeometry({ direction, hasOverheadJoin }, getHeadingDeg(runway));
  const { runwayCentre, northArrow, overhead } = geometry;
  const description = t(overhead ? 'airfields.join.joinDiagram' : 'airfields.join.circuitDiagram', {
    designator,
    direction: t(`airfields.join.directions.${direction}`),
  });
  return (
    <DiagramFrame
      strip={strip}
      description={description}
      runwayCentre={runwayCentre}
      northArrow={northArrow}
    >
      {overhead && <SidesShape liveSide={direction} centrelineX={runwayCentre.x} />}
      <CircuitShape {...geometry} />
      {overhead && <OverheadShape {...overhead} />}
    </DiagramFrame>
  );
}

const styles = StyleSheet.create({ diagram: { aspectRatio: DIAGRAM_WIDTH / DIAGRAM_HEIGHT } });
