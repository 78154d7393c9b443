/** The join diagram in drawing units. The landing direction is up, and y increases downwards. */

import type { CircuitDirection } from './types';

export const DIAGRAM_WIDTH = 358;
export const DIAGRAM_HEIGHT = 392;
export const DIAGRAM_CENTRE: Point = { x: DIAGRAM_WIDTH / 2, y: DIAGRAM_HEIGHT / 2 };
export const RUNWAY_LENGTH = 150;

const RUNWAY_CENTRE_Y = DIAGRAM_CENTRE.y;
const TURN_RADIUS = 84;
const THRESHOLD_Y = RUNWAY_CENTRE_Y + TURN_RADIUS;
const UPWIND_END_Y = RUNWAY_CENTRE_Y - TURN_RADIUS;
const CLIMB_OUT_Y = 62;
const BASE_Y = 356;
const FINAL_END_Y = 298;
const TURN_SEGMENT_COUNT = 36;
const NORTH_ARROW_INSET = 36;
const POSSIBLE_CIRCUIT_EXTENT = 126;

// Offsets are measured from the runway centreline, positive towards the dead side.
const JOIN_CENTRE_OFFSET = -17;
const DOWNWIND_OFFSET = -138;
const TURN_CENTRE_OFFSET = 36;

export interface Point {
  x: number;
  y: number;
}

/** `headingDeg` is clockwise from the top of the diagram. */
export type OrientedPoint = Point & { headingDeg: number };

export const CIRCUIT_LEGS = ['crosswind', 'downwind', 'base', 'final'] as const;

export interface JoinGeometry {
  runwayCentre: Point;
  /** The corners of the circuit as an arriving aircraft flies it, ending on final. */
  circuit: Point[];
  legs: Record<(typeof CIRCUIT_LEGS)[number], { arrow: OrientedPoint; label: Point }>;
  northArrow: OrientedPoint;
  overhead: OverheadGeometry | null;
}

export interface OverheadGeometry {
  aircraft: OrientedPoint;
  track: Point[];
  arrows: OrientedPoint[];
  steps: Point[];
  /** The path of departing traffic, which the join meets downwind. */
  climbOut: Point[];
}

/** Takes left-hand values, and mirrors them for a right-hand circuit. */
type CreatePoint = (offset: number, y: number, headingDeg?: number) => OrientedPoint;

function computeOverheadGeometry(createPoint: CreatePoint): OverheadGeometry {
  function createTurnPoint(turnFraction: number): OrientedPoint {
    const angle = Math.PI * turnFraction;
    return createPoint(
      TURN_CENTRE_OFFSET + TURN_RADIUS * Math.sin(angle),
      RUNWAY_CENTRE_Y + TURN_RADIUS * Math.cos(angle),
      90 - 180 * turnFraction,
    );
  }

  const aircraft = createPoint(-96, THRESHOLD_Y, 90);
  const turn = Array.from({ length: TURN_SEGMENT_COUNT + 1 }, (_, index) =>
    createTurnPoint(index / TURN_SEGMENT_COUNT),
  );
  return {
    aircraft,
    track: [aircraft, ...turn, createPoint(0, UPWIND_END_Y)],
    arrows: [createTurnPoint(0.25), createTurnPoint(0.75)],
    steps: [
      createPoint(-36, THRESHOLD_Y),
      createTurnPoint(0.5),
      createPoint(32, UPWIND_END_Y),
      createPoint(DOWNWIND_OFFSET, 180),
    ],
    climbOut: [
      createPoint(0, RUNWAY_CENTRE_Y),
      createPoint(0, CLIMB_OUT_Y),
      createPoint(DOWNWIND_OFFSET, CLIMB_OUT_Y),
      createPoint(DOWNWIND_OFFSET, RUNWAY_CENTRE_Y),
    ],
  };
}

/** The arrow sits in the bottom corner on `side`. */
export function computeNorthArrow(side: 'left' | 'right', runwayHeadingDeg: number): OrientedPoint {
  return {
    x: side === 'left' ? NORTH_ARROW_INSET : DIAGRAM_WIDTH - NORTH_ARROW_INSET,
    y: DIAGRAM_HEIGHT - NORTH_ARROW_INSET,
    headingDeg: (360 - runwayHeadingDeg) % 360,
  };
}

/** One of the two outlines beside a runway at DIAGRAM_CENTRE whose circuit direction is unknown. */
export function computePossibleCircuit(direction: CircuitDirection): {
  circuit: Point[];
  label: Point;
} {
  const { x, y } = DIAGRAM_CENTRE;
  const downwindX =
    direction === 'left' ? x - POSSIBLE_CIRCUIT_EXTENT : x + POSSIBLE_CIRCUIT_EXTENT;
  const crosswindY = y - POSSIBLE_CIRCUIT_EXTENT;
  const baseY = y + POSSIBLE_CIRCUIT_EXTENT;
  return {
    circuit: [
      DIAGRAM_CENTRE,
      { x, y: crosswindY },
      { x: downwindX, y: crosswindY },
      { x: downwindX, y: baseY },
      { x, y: baseY },
      DIAGRAM_CENTRE,
    ],
    label: { x: (x + downwindX) / 2, y },
  };
}

export function computeJoinGeometry(
  { direction, hasOverheadJoin }: { direction: CircuitDirection; hasOverheadJoin: boolean },
  runwayHeadingDeg: number,
): JoinGeometry {
  const mirror = direction === 'left' ? 1 : -1;
  const midLegOffset = DOWNWIND_OFFSET / 2;
  const centreOffset = hasOverheadJoin ? JOIN_CENTRE_OFFSET : midLegOffset;
  const createPoint: CreatePoint = (offset, y, headingDeg = 0) => ({
    x: DIAGRAM_CENTRE.x + mirror * (offset - centreOffset),
    y,
    headingDeg: (mirror * headingDeg + 360) % 360,
  });
  const runwayCentre = createPoint(0, RUNWAY_CENTRE_Y);
  const crosswindY = hasOverheadJoin ? UPWIND_END_Y : CLIMB_OUT_Y;
  return {
    runwayCentre,
    circuit: [
      ...(hasOverheadJoin ? [] : [runwayCentre]),
      createPoint(0, crosswindY),
      createPoint(DOWNWIND_OFFSET, crosswindY),
      createPoint(DOWNWIND_OFFSET, BASE_Y),
      createPoint(0, BASE_Y),
      createPoint(0, FINAL_END_Y),
    ],
    legs: {
      crosswind: {
        arrow: createPoint(midLegOffset, crosswindY, 270),
        label: createPoint(midLegOffset, crosswindY - 18),
      },
      downwind: {
        arrow: createPoint(DOWNWIND_OFFSET, 240, 180),
        label: createPoint(DOWNWIND_OFFSET - 20, 240),
      },
      base: {
        arrow: createPoint(midLegOffset, BASE_Y, 90),
        label: createPoint(midLegOffset, BASE_Y + 19),
      },
      final: { arrow: createPoint(0, FINAL_END_Y), label: createPoint(26, 322) },
    },
    northArrow: computeNorthArrow(direction === 'left' ? 'right' : 'left', runwayHeadingDeg),
    overhead: hasOverheadJoin ? computeOverheadGeometry(createPoint) : null,
  };
}

function formatPointTowards(from: Point, to: Point, distance: number): string {
  const fraction = distance / Math.hypot(to.x - from.x, to.y - from.y);
  return `${from.x + (to.x - from.x) * fraction} ${from.y + (to.y - from.y) * fraction}`;
}

/** SVG path data through `points`, with each corner rounded. */
export function buildRoundedPath(points: Point[], cornerRadius: number): string {
  return points
    .map((point, index) => {
      const [previous, next] = [points[index - 1], points[index + 1]];
      if (!previous || !next) return `${previous ? 'L' : 'M'}${point.x} ${point.y}`;
      const entry = formatPointTowards(point, previous, cornerRadius);
      const exit = formatPointTowards(point, next, cornerRadius);
      return `L${entry} Q${point.x} ${point.y} ${exit}`;
    })
    .join(' ');
}
