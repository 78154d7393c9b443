/** SVG elements centred on the origin. They must be inside an Svg. */

import type { ReactNode } from 'react';
import { G, Line, Path, Rect, Text as SvgText } from 'react-native-svg';

import { CLOSED_OR_UNKNOWN_COLOR, getSurfaceColor } from './surfaceColors';
import { layOutRunwayPlan } from '../../utils/airfields/runwayPlan';
import { isStripClosed, type RunwayStrip } from '../../utils/airfields/runways';
import type { Runway } from '../../utils/airfields/types';
import { WHITE } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { fonts } from '../theme/typography';

const PARALLEL_SPACING = 1.2;

interface RunwayShapeProps {
  strip: RunwayStrip;
  length: number;
  width: number;
  isClosed: boolean;
}

function CrossShape({ y, size }: { y: number; size: number }): ReactNode {
  return (
    <Path
      d="M-1-1L1 1M1-1L-1 1"
      transform={`translate(0 ${y}) scale(${size / 2})`}
      stroke={WHITE}
      strokeWidth={0.36}
    />
  );
}

/** One strip, with the threshold of its first end at the bottom. A closed one is grey and crossed. */
export function RunwayShape({ strip, length, width, isClosed }: RunwayShapeProps): ReactNode {
  const { colors } = useTheme();
  const fill = isClosed ? CLOSED_OR_UNKNOWN_COLOR : getSurfaceColor(strip[0], colors);
  const centrelineEnd = length / 2 - width * 1.1;
  return (
    <G>
      <Rect x={-width / 2} y={-length / 2} width={width} height={length} rx={2.5} fill={fill} />
      {isClosed ? (
        [-1, 1].map((side) => (
          <CrossShape key={side} y={side * (centrelineEnd - width * 0.4)} size={width * 0.55} />
        ))
      ) : (
        <Line
          y1={-centrelineEnd}
          y2={centrelineEnd}
          stroke={WHITE}
          strokeWidth={1.2}
          strokeDasharray="5 5"
        />
      )}
      {strip.map(({ designator }, index) => (
        <SvgText
          key={designator}
          y={length / 2 - width * 0.25}
          transform={`rotate(${index * 180})`}
          textAnchor="middle"
          fontFamily={fonts.signage}
          fontSize={width * (designator.length > 2 ? 0.58 : 0.72)}
          fill={WHITE}
        >
          {designator}
        </SvgText>
      ))}
    </G>
  );
}

/** All of `runways`, with true north up. The longest is `diameter` long. */
export function RunwayPlanShape({
  runways,
  diameter,
}: {
  runways: Runway[];
  diameter: number;
}): ReactNode {
  const placements = layOutRunwayPlan(runways);
  const width = diameter * (placements.length > 2 ? 0.11 : 0.135);
  return placements.map(({ strip, headingDeg, relativeLength, lateralOffset }, index) => (
    <G
      key={index}
      transform={`rotate(${headingDeg}) translate(${lateralOffset * width * PARALLEL_SPACING} 0)`}
    >
      <RunwayShape
        strip={strip}
        length={diameter * relativeLength}
        width={width}
        isClosed={isStripClosed(strip)}
      />
    </G>
  ));
}
