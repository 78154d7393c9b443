/** The SVG elements of the join diagram. */

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Path, Rect, Text as SvgText } from 'react-native-svg';

import { CHOCK_YELLOW, NAVY } from '../../../components/theme/colors';
import { CARD_PADDING } from '../../../components/theme/metrics';
import { useTheme } from '../../../components/theme/theme';
import { fonts } from '../../../components/theme/typography';
import {
  DIAGRAM_HEIGHT,
  DIAGRAM_WIDTH,
  type OrientedPoint,
  type Point,
} from '../../../utils/airfields/joinGeometry';
import type { CircuitDirection } from '../../../utils/airfields/types';

const SIDE_LABEL_LAYOUTS = {
  left: { x: CARD_PADDING, textAnchor: 'start' },
  right: { x: DIAGRAM_WIDTH - CARD_PADDING, textAnchor: 'end' },
} as const;

export function ArrowShape({
  x,
  y,
  headingDeg,
  color,
}: OrientedPoint & { color: string }): ReactNode {
  return (
    <Path d="M0-8L7 6H-7Z" transform={`translate(${x} ${y}) rotate(${headingDeg})`} fill={color} />
  );
}

export function StepShape({ x, y, stepNumber }: Point & { stepNumber: number }): ReactNode {
  return (
    <>
      <Circle cx={x} cy={y} r={12} fill={CHOCK_YELLOW} stroke={NAVY} strokeWidth={1.5} />
      <SvgText
        x={x}
        y={y + 4.5}
        textAnchor="middle"
        fontFamily={fonts.semiBold}
        fontSize={13}
        fill={NAVY}
      >
        {stepNumber}
      </SvgText>
    </>
  );
}

export function NorthArrowShape({ x, y, headingDeg }: OrientedPoint): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={20} fill={colors.surfaceMuted} />
      <Path d="M0-19L5-10H-5Z" transform={`rotate(${headingDeg})`} fill={colors.danger} />
      <SvgText
        y={4}
        textAnchor="middle"
        fontFamily={fonts.semiBold}
        fontSize={11}
        fill={colors.text}
      >
        {t('airfields.join.north')}
      </SvgText>
    </G>
  );
}

export function SidesShape({
  liveSide,
  centrelineX,
}: {
  liveSide: CircuitDirection;
  centrelineX: number;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLeft = liveSide === 'left';
  const font = { y: 28, fontFamily: fonts.semiBold, fontSize: 12, letterSpacing: 0.5 };
  return (
    <>
      <Rect
        x={isLeft ? 0 : centrelineX}
        width={isLeft ? centrelineX : DIAGRAM_WIDTH - centrelineX}
        height={DIAGRAM_HEIGHT}
        fill={colors.link}
        opacity={0.09}
      />
      <SvgText {...font} {...SIDE_LABEL_LAYOUTS[liveSide]} fill={colors.link}>
        {t('airfields.join.liveSide')}
      </SvgText>
      <SvgText
        {...font}
        {...SIDE_LABEL_LAYOUTS[isLeft ? 'right' : 'left']}
        fill={colors.textSecondary}
      >
        {t('airfields.join.deadSide')}
      </SvgText>
    </>
  );
}
