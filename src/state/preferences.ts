import { useCallback } from 'react';
import { z } from 'zod';

import { createPersistedStore } from './persistedStore';
import { DURATION_FORMATS, formatDuration } from '../utils/format/durations';
import { DEFAULT_UNITS, type Units, unitsSchema } from '../utils/format/units';
import { CLOCK_ZONES } from '../utils/time/clockTimes';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export const usePreferences = createPersistedStore({
  key: 'preferences',
  scope: 'device',
  schema: z.object({
    hasAcceptedNotice: z.boolean(),
    theme: z.enum(THEME_PREFERENCES),
    durationFormat: z.enum(DURATION_FORMATS),
    entryClockZone: z.enum(CLOCK_ZONES),
    units: unitsSchema,
  }),
  initialState: {
    hasAcceptedNotice: false,
    theme: 'system',
    durationFormat: 'hoursMinutes',
    entryClockZone: 'utc',
    units: DEFAULT_UNITS,
  },
});

export function useUnits(): Units {
  return usePreferences((preferences) => preferences.units);
}

/** Returns a formatter for logbook hours that follows the H:MM or decimal setting. */
export function useDurationFormatter(): (minutes: number) => string {
  const format = usePreferences((preferences) => preferences.durationFormat);
  return useCallback((minutes) => formatDuration(minutes, format), [format]);
}
