import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { z } from 'zod';
import { useStore } from 'zustand';

import type { RecorderState } from './flightRecorder';
import type { Recording } from './recordingTables';
import { buildGroundModel, computeAltitudeOffsetM } from '../../utils/flightDetection/ground';
import { createAssumedLeg, type Leg, listLegs } from '../../utils/flightDetection/legs';
import { convertToSamples, type Sample } from '../../utils/flightDetection/samples';
import { useAirfields } from '../airfields/guide';
import { createPersistedStore } from '../persistedStore';
import { useRuntime } from '../runtimeContext';

export const useLoggerPreferences = createPersistedStore({
  key: 'flightLogger',
  scope: 'device',
  schema: z.object({ keepsScreenAwake: z.boolean() }),
  initialState: { keepsScreenAwake: false },
});

export function useRecorder<Selected>(selector: (state: RecorderState) => Selected): Selected {
  return useStore(useRuntime().flightRecorder.store, selector);
}

export interface Review {
  recording: Recording;
  legs: Leg[];
  /** What the pilot can still log if `legs` is empty. */
  assumedLeg: Leg | null;
  samples: Sample[];
  altitudeOffsetM: number | null;
}

/** A snapshot of the ended recording. It outlasts the recording until its screen closes. */
export function useReviewQuery(): UseQueryResult<Review> {
  const { flightRecorder } = useRuntime();
  const airfields = useAirfields();
  return useQuery({
    queryKey: ['recordingReview'],
    queryFn: async () => {
      const { recording, progress } = flightRecorder.store.getState();
      if (!recording) throw new Error('There is no recording to review.');
      const legs = listLegs(progress.detection, airfields);
      const assumedLeg = legs.length === 0 ? createAssumedLeg(progress.detection) : null;
      return {
        recording,
        legs,
        assumedLeg,
        samples: convertToSamples(await flightRecorder.listFixes()),
        altitudeOffsetM: assumedLeg?.takeoff
          ? computeAltitudeOffsetM(airfields, [assumedLeg.takeoff])
          : buildGroundModel(progress.detection, airfields).altitudeOffsetM,
      };
    },
    staleTime: 'static',
    gcTime: 0,
  });
}
