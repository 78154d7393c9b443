/** Splits a recording at its stops, from which the block times follow. */

import { MAX_TAXI_SPEED_MPS } from './limits';
import { computeDistanceM, countSecondsBetween, type Sample } from './samples';
import { MS_PER_MINUTE } from '../time/plainDates';

const MIN_MOVING_SPEED_MPS = 0.9;
const MIN_STOP_DURATION_S = 10;
const MAX_GAP_S = 120;
const MAX_WALKING_SPEED_MPS = 2.1;
const MIN_DISPLACEMENT_M = 20;
const MAX_TAXI_DISPLACEMENT_M = 3000;
const MIN_MOVEMENT_DURATION_S = 6;
// After a landing, a stop of this length is parking.
const MIN_PARKING_MS = 5 * MS_PER_MINUTE;
// Before a take-off, power checks and a queue can take this long.
const MAX_HOLDING_MS = 20 * MS_PER_MINUTE;

/** From one stop to the next. It includes any flying in between. */
export interface Movement {
  start: Sample;
  end: Sample;
  maxSpeedMps: number;
  maxDisplacementM: number;
}

export interface MovementLog {
  completed: Movement[];
  current: Movement | null;
}

export function isMoving(sample: Sample): boolean {
  return sample.speedMps >= MIN_MOVING_SPEED_MPS;
}

/** False for walking and for the drift of a stationary receiver. */
function isVehicleMovement({ start, end, maxSpeedMps, maxDisplacementM }: Movement): boolean {
  return (
    maxSpeedMps > MAX_WALKING_SPEED_MPS &&
    maxDisplacementM > MIN_DISPLACEMENT_M &&
    countSecondsBetween(start, end) >= MIN_MOVEMENT_DURATION_S
  );
}

export function listMovements({ completed, current }: MovementLog): Movement[] {
  return current && isVehicleMovement(current) ? [...completed, current] : completed;
}

function extendMovement(movement: Movement | null, sample: Sample): Movement | null {
  if (!isMoving(sample)) return movement;
  const start = movement?.start ?? sample;
  return {
    start,
    end: sample,
    maxSpeedMps: Math.max(movement?.maxSpeedMps ?? 0, sample.speedMps),
    maxDisplacementM: Math.max(movement?.maxDisplacementM ?? 0, computeDistanceM(start, sample)),
  };
}

export function trackMovements(log: MovementLog, sample: Sample): MovementLog {
  const timeoutS = isMoving(sample) ? MAX_GAP_S : MIN_STOP_DURATION_S;
  return log.current && countSecondsBetween(log.current.end, sample) > timeoutS
    ? { completed: listMovements(log), current: extendMovement(null, sample) }
    : { completed: log.completed, current: extendMovement(log.current, sample) };
}

function isTaxiing({ maxSpeedMps, maxDisplacementM }: Movement): boolean {
  return maxSpeedMps <= MAX_TAXI_SPEED_MPS && maxDisplacementM <= MAX_TAXI_DISPLACEMENT_M;
}

/** The start of the taxiing that leads to `takeoffMs`, from the movements after `earliestMs`. */
export function findOffBlocksMs(
  movements: Movement[],
  takeoffMs: number,
  earliestMs: number,
): number {
  const candidates = movements.filter(
    ({ start }) => start.timestampMs > earliestMs && start.timestampMs <= takeoffMs,
  );
  let offBlocksMs = takeoffMs;
  for (const movement of candidates.reverse()) {
    const { start, end } = movement;
    const isDrive = end.timestampMs < takeoffMs && !isTaxiing(movement);
    if (isDrive || offBlocksMs - end.timestampMs > MAX_HOLDING_MS) break;
    offBlocksMs = start.timestampMs;
  }
  return offBlocksMs;
}

/** The end of the taxiing after `landingMs`. Null if it leads to `nextTakeoffMs` without parking. */
export function findOnBlocksMs(
  movements: Movement[],
  landingMs: number,
  nextTakeoffMs: number,
): number | null {
  const candidates = movements.filter(({ end }) => end.timestampMs >= landingMs);
  let onBlocksMs = landingMs;
  for (const movement of candidates) {
    const { start, end } = movement;
    if (start.timestampMs - onBlocksMs >= MIN_PARKING_MS) break;
    if (end.timestampMs >= nextTakeoffMs) return null;
    if (start.timestampMs > landingMs && !isTaxiing(movement)) break;
    onBlocksMs = end.timestampMs;
  }
  return onBlocksMs;
}
