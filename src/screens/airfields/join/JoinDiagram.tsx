import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Polyline, Text as SvgText } from 'react-native-svg';

import { ArrowShape, NorthArrowShape, SidesShape, StepShape } from './joinShapes';
import { RunwayShape } from '../../../components/airfields/RunwayPlan';
import { AircraftShape } from '../../../components/illustrations/AircraftShape';
import { useTheme } from '../../../components/theme/theme';
import { fonts } from '../../../components/theme/typography';
import {
  buildRoundedPath,
  CIRCUIT_LEGS,
  computeJoinGeometry,
  DIAGRAM_HEIGHT,
  DIAGRAM_WIDTH,
  type JoinGeometry,
  type OverheadGeometry,
  RUNWAY_LENGTH,
} from '../../../utils/airfields/joinGeometry';
import type { JoinProcedure } from '../../../utils/airfields/joinProcedure';
import { getHeadingDeg, type RunwayStrip } from '../../../utils/airfields/runways';

const CORNER_RADIUS = 28;

function CircuitShape({ circuit, legs }: JoinGeometry): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <>
      <Path
        d={buildRoundedPath(circuit, CORNER_RADIUS)}
        fill="none"
        stroke={colors.link}
        strokeWidth={3.5}
      />
      {CIRCUIT_LEGS.map((name) => {
        const { arrow, label } = legs[name];
        return (
          <Fragment key={name}>
            <ArrowShape {...arrow} color={colors.link} />
            <SvgText
              y={4}
              transform={`translate(${label.x} ${label.y}) rotate(${name === 'downwind' ? -90 : 0})`}
              textAnchor="middle"
              fontFamily={fonts.medium}
              fontSize={12}
              fill={colors.link}
            >
              {t(`airfields.join.legs.${name}`)}
            </SvgText>
          </Fragment>
        );
      })}
    </>
  );
}

function OverheadShape({ aircraft, track, arrows, steps, climbOut }: OverheadGeometry): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <Path
        d={buildRoundedPath(climbOut, CORNER_RADIUS)}
        fill="none"
        stroke={colors.link}
        strokeWidth={2}
        opacity={0.4}
      />
      <Polyline
        points={track.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={colors.track}
        strokeWidth={3.5}
        strokeDasharray="8 6"
      />
      {arrows.map((arrow, index) => (
        <ArrowShape key={index} {...arrow} color={colors.track} />
      ))}
      <AircraftShape {...aircraft} scale={0.9} />
      {steps.map((step, index) => (
        <StepShape key={index} {...step} stepNumber={index + 1} />
      ))}
    </>
  );
}

/** Draws `procedure` for a landing on the first end of `strip`. */
export function JoinDiagram({
  strip,
  procedure,
}: {
  strip: RunwayStrip;
  procedure: JoinProcedure;
}): ReactNode {
  const { t } = useTranslation();
  const [runway] = strip;
  const geometry = computeJoinGeometry(procedure, getHeadingDeg(runway));
  const { runwayCentre, overhead } = geometry;
  const description = t(overhead ? 'airfields.join.joinDiagram' : 'airfields.join.circuitDiagram', {
    designator: runway.designator,
    direction: t(`airfields.join.directions.${procedure.direction}`),
  });
  return (
    <View accessible role="img" aria-label={description} style={styles.diagram}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${DIAGRAM_WIDTH} ${DIAGRAM_HEIGHT}`}>
        {overhead && <SidesShape liveSide={procedure.direction} centrelineX={runwayCentre.x} />}
        <CircuitShape {...geometry} />
        {overhead && <OverheadShape {...overhead} />}
        <G transform={`translate(${runwayCentre.x} ${runwayCentre.y})`}>
          <RunwayShape strip={strip} length={RUNWAY_LENGTH} width={26} />
        </G>
        <NorthArrowShape {...geometry.northArrow} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ diagram: { aspectRatio: DIAGRAM_WIDTH / DIAGRAM_HEIGHT } });
