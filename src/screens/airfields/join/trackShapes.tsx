/** The flight paths of the join diagram, as SVG elements. */

import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Path, Polyline, Text as SvgText } from 'react-native-svg';

import { ArrowShape, StepShape } from './joinShapes';
import { AircraftShape } from '../../../components/illustrations/AircraftShape';
import { useTheme } from '../../../components/theme/theme';
import { fonts } from '../../../components/theme/typography';
import {
  buildRoundedPath,
  CIRCUIT_LEGS,
  computePossibleCircuit,
  type JoinGeometry,
  type OverheadGeometry,
} from '../../../utils/airfields/joinGeometry';
import type { CircuitDirection } from '../../../utils/airfields/types';

const CORNER_RADIUS = 28;

export function CircuitShape({ circuit, legs }: JoinGeometry): ReactNode {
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

export function OverheadShape({
  aircraft,
  track,
  arrows,
  steps,
  climbOut,
}: OverheadGeometry): ReactNode {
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

export function PossibleCircuitShape({ direction }: { direction: CircuitDirection }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { circuit, label } = computePossibleCircuit(direction);
  return (
    <>
      <Path
        d={buildRoundedPath(circuit, CORNER_RADIUS)}
        fill="none"
        stroke={colors.textSecondary}
        strokeWidth={2}
        strokeDasharray="6 6"
      />
      <SvgText
        x={label.x}
        y={label.y + 5}
        textAnchor="middle"
        fontFamily={fonts.medium}
        fontSize={14}
        fill={colors.textSecondary}
      >
        {t(`airfields.join.possibleCircuits.${direction}`)}
      </SvgText>
    </>
  );
}
