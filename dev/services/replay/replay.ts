/** Plays a track into the app faster than real time. Its position survives a page reload. */

import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { generateSampleFlight, parkAtPopham } from './sampleFlight';
import { parseTrackCsv } from './trackCsv';
import { convertStateToFix } from './trackGenerator';
import type { LocationStatus } from '../../../src/state/device/location';
import type { Fix } from '../../../src/utils/geo/fixes';

const TICK_INTERVAL_MS = 250;
const CSV_STORAGE_KEY = 'replayCsv';

interface ReplayState {
  status: LocationStatus;
  /** Track seconds per real second. At 0 the app receives no fixes. */
  speedFactor: number;
  /** Null for the generated flight. */
  fileName: string | null;
  /** The generated flight ends at this time, so that none of it lies in the future. */
  startedAtMs: number | null;
  /** The track time up to which fixes have been delivered, from the track's start. */
  elapsedMs: number;
  /** The track time at which the replay waits. */
  limitMs: number | null;
}

export const useReplay = create<ReplayState>()(
  persist(
    (): ReplayState => ({
      status: 'undetermined',
      speedFactor: 60,
      fileName: null,
      startedAtMs: null,
      elapsedMs: 0,
      limitMs: null,
    }),
    { name: 'replay' },
  ),
);

function loadTrack(startedAtMs: number): Fix[] {
  const csvText = localStorage.getItem(CSV_STORAGE_KEY);
  return csvText === null ? generateSampleFlight(startedAtMs) : parseTrackCsv(csvText);
}

/** Empty unless the replay is running. A reload stops it, as terminating the app stops updates. */
let track: Fix[] = [];
let latestFix: Fix | undefined;

export function startReplay(): void {
  const startedAtMs = useReplay.getState().startedAtMs ?? Date.now();
  useReplay.setState({ startedAtMs });
  track = loadTrack(startedAtMs);
}

export function stopReplay(): void {
  track = [];
  latestFix = undefined;
  useReplay.setState({ startedAtMs: null, elapsedMs: 0 });
}

/** Null selects the generated flight. Throws if `file` is not a track CSV. */
export function selectTrack(file: { name: string; text: string } | null): void {
  if (file) {
    parseTrackCsv(file.text);
    localStorage.setItem(CSV_STORAGE_KEY, file.text);
  } else {
    localStorage.removeItem(CSV_STORAGE_KEY);
  }
  stopReplay();
  useReplay.setState({ fileName: file?.name ?? null });
}

/** Where the replay is, or where it will start. */
export function getReplayFix(): Fix {
  latestFix ??= loadTrack(Date.now())[0];
  return { ...(latestFix ?? convertStateToFix(parkAtPopham(0))), timestampMs: Date.now() };
}

export interface ReplayReceiver {
  /** Only a recording is played faster than real time. */
  isRecording(): Promise<boolean>;
  deliverFixes(fixes: Fix[]): Promise<void>;
}

async function playTick(receiver: ReplayReceiver): Promise<void> {
  const isRecording = await receiver.isRecording();
  const { speedFactor, elapsedMs, limitMs } = useReplay.getState();
  const [first, last] = [track[0], track.at(-1)];
  if (!first || !last || speedFactor === 0) return;

  // After the track ends, the aircraft stays where it is and time passes at its real rate.
  const startMs = first.timestampMs + elapsedMs;
  const hasEnded = startMs > last.timestampMs;
  const nextElapsedMs = hasEnded
    ? elapsedMs + TICK_INTERVAL_MS
    : Math.min(
        elapsedMs + TICK_INTERVAL_MS * (isRecording ? speedFactor : 1),
        last.timestampMs - first.timestampMs + 1,
        limitMs ?? Infinity,
      );
  const fixes = hasEnded
    ? [{ ...last, timestampMs: startMs }]
    : track.filter(
        ({ timestampMs }) =>
          timestampMs >= startMs && timestampMs < first.timestampMs + nextElapsedMs,
      );
  latestFix = fixes.at(-1) ?? latestFix;
  await receiver.deliverFixes(fixes);
  if (track[0] === first) useReplay.setState({ elapsedMs: nextElapsedMs });
}

/** Delivers fixes whenever the replay is running. Returns a function that disconnects. */
export function connectReplay(receiver: ReplayReceiver): () => void {
  let pendingTick: Promise<void> | null = null;
  const timer = setInterval(() => {
    pendingTick ??= playTick(receiver).finally(() => (pendingTick = null));
  }, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}
