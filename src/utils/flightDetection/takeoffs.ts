import { MAX_ROAD_CLIMB_M, MAX_ROAD_SPEED_MPS } from './limits';
import { computeDistanceM, computeMedian, countSecondsBetween, type Sample } from './samples';

const CONFIRMATION_HEIGHT_M = 60;
// 200 ft in this time is a poorer climb than any light aircraft's.
const MAX_CLIMB_DURATION_S = 55;
// The take-off roll starts below this fraction of the climb speed.
const ROLL_SPEED_RATIO = 0.6;
const ELEVATION_WINDOW_S = 30;
const LIFT_OFF_HEIGHT_M = 8;
// Excludes a train, which is as fast as an aircraft.
const MIN_CRUISE_HEIGHT_M = 200;

export interface Takeoff {
  /** The lift-off, at the runway's altitude. */
  sample: Sample;
  /** False if the aircraft was first seen in the air. `sample` is then that sighting. */
  isObserved: boolean;
  /** From the acceleration to the lift-off. Null unless `isObserved`. */
  runLengthM: number | null;
}

/** Looks for an acceleration on the ground that leads straight into a sustained climb. */
function findObservedTakeoff(history: Sample[], current: Sample): Takeoff | null {
  const slowSamples = history.filter(
    (sample) => sample.speedMps < current.speedMps * ROLL_SPEED_RATIO,
  );
  const rollStart = slowSamples.findLast(
    (sample) => sample.altitudeM <= current.altitudeM - CONFIRMATION_HEIGHT_M,
  );
  if (!rollStart) return null;
  const groundSamples = slowSamples.filter(
    (sample) => Math.abs(countSecondsBetween(sample, rollStart)) <= ELEVATION_WINDOW_S,
  );
  const altitudeM = computeMedian(groundSamples, 'altitudeM');
  const index = history.findLastIndex(
    (sample) => sample.altitudeM <= altitudeM + LIFT_OFF_HEIGHT_M,
  );
  const [liftOff, climbStart] = history.slice(index);
  if (!liftOff || !climbStart) return null;
  if (countSecondsBetween(climbStart, current) > MAX_CLIMB_DURATION_S) return null;
  return {
    sample: { ...liftOff, altitudeM },
    isObserved: true,
    runLengthM: computeDistanceM(rollStart, liftOff),
  };
}

/** `groundAltitudeM` is the altitude at which the phone was last too slow to be flying. */
export function findTakeoff(
  history: Sample[],
  current: Sample,
  groundAltitudeM: number,
): Takeoff | null {
  const takeoff = findObservedTakeoff(history, current);
  if (takeoff) return takeoff;

  const minHeightM = current.speedMps > MAX_ROAD_SPEED_MPS ? MIN_CRUISE_HEIGHT_M : MAX_ROAD_CLIMB_M;
  if (current.altitudeM - groundAltitudeM <= minHeightM) return null;
  return {
    sample: { ...current, altitudeM: groundAltitudeM },
    isObserved: false,
    runLengthM: null,
  };
}
