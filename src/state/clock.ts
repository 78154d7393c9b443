import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { MS_PER_MINUTE } from '../utils/time/plainDates';
import { getUkDate } from '../utils/time/ukTime';

/** The current timestamp, updated every `intervalMs` and on returning to the foreground. */
export function useNowMs(intervalMs = MS_PER_MINUTE): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const updateNow = (): void => setNowMs(Date.now());
    const timer = setInterval(updateNow, intervalMs);
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);
  return nowMs;
}

/** Today's plain date in the UK. */
export function useToday(): string {
  return getUkDate(useNowMs());
}
