/** The reducer over fixes. Its cost for one fix does not depend on the length of the recording. */

import {
  advanceAirbornePeriod,
  type AirbornePeriod,
  hasStopped,
  startAirbornePeriod,
} from './airbornePeriods';
import { MIN_FLYING_SPEED_MPS } from './limits';
import { type MovementLog, trackMovements } from './movements';
import {
  filterFix,
  INITIAL_SAMPLE_FILTER,
  type Sample,
  type SampleFilter,
  takeLastSeconds,
} from './samples';
import { findTakeoff } from './takeoffs';
import type { Fix } from '../geo/fixes';

// Long enough for a take-off roll and its climb, or an approach and its rollout.
const HISTORY_DURATION_S = 120;

export interface Detection {
  filter: SampleFilter;
  history: Sample[];
  movements: MovementLog;
  /** The altitude at which the phone was last on the ground. Sea level until then. */
  groundAltitudeM: number;
  completedPeriods: AirbornePeriod[];
  currentPeriod: AirbornePeriod | null;
}

export const INITIAL_DETECTION: Detection = {
  filter: INITIAL_SAMPLE_FILTER,
  history: [],
  movements: { completed: [], current: null },
  groundAltitudeM: 0,
  completedPeriods: [],
  currentPeriod: null,
};

function reduceOnGround(detection: Detection, sample: Sample): Detection {
  if (sample.speedMps < MIN_FLYING_SPEED_MPS)
    return { ...detection, groundAltitudeM: sample.altitudeM };
  const takeoff = findTakeoff(detection.history, sample, detection.groundAltitudeM);
  return takeoff
    ? { ...detection, currentPeriod: startAirbornePeriod(takeoff, sample) }
    : detection;
}

function reduceInAir(detection: Detection, previous: AirbornePeriod, sample: Sample): Detection {
  const period = advanceAirbornePeriod(previous, detection.history, sample);
  if (!hasStopped(period, sample)) return { ...detection, currentPeriod: period };
  return {
    ...detection,
    groundAltitudeM: sample.altitudeM,
    completedPeriods: [...detection.completedPeriods, period],
    currentPeriod: null,
  };
}

export function reduceFix(previous: Detection, fix: Fix): Detection {
  const filter = filterFix(previous.filter, fix);
  const { sample } = filter;
  if (!sample || sample === previous.filter.sample) return { ...previous, filter };
  const detection = {
    ...previous,
    filter,
    history: takeLastSeconds(previous.history.concat(sample), HISTORY_DURATION_S),
    movements: trackMovements(previous.movements, sample),
  };
  return detection.currentPeriod
    ? reduceInAir(detection, detection.currentPeriod, sample)
    : reduceOnGround(detection, sample);
}

export function reduceFixes(fixes: Fix[]): Detection {
  return fixes.reduce(reduceFix, INITIAL_DETECTION);
}
