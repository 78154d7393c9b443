import type { ReactNode } from 'react';

import { EndedView } from './EndedView';
import { ManualTimerView } from './ManualTimerView';
import { ReadyView } from './ReadyView';
import { RunningView } from './RunningView';
import { useRecorder } from '../../state/flightLogger/recording';

export function FlyScreen(): ReactNode {
  const recording = useRecorder((state) => state.recording);
  if (!recording) return <ReadyView />;
  if (recording.endedAtMs !== null)
    return <EndedView recording={recording} endedAtMs={recording.endedAtMs} />;
  return recording.mode === 'gps' ? (
    <RunningView recording={recording} />
  ) : (
    <ManualTimerView recording={recording} />
  );
}
