import { focusManager } from '@tanstack/react-query';
import { type ReactNode, useEffect, useRef, useState } from 'react';

import { LOCATION_STATUSES, type LocationStatus } from '../../src/state/device/location';
import { getRuntime } from '../../src/state/runtime';
import { previewServices } from '../services/previewServices';
import {
  connectReplay,
  getReplayFix,
  type ReplayReceiver,
  selectTrack,
  useReplay,
} from '../services/replay/replay';

const SPEED_FACTORS = [0, 1, 10, 60, 300, 1200];

const STATUS_LABELS: Record<LocationStatus, string> = {
  undetermined: 'Not asked yet',
  denied: 'Denied',
  switchedOff: 'Switched off',
  approximate: 'Approximate',
  foregroundOnly: 'While in use',
  full: 'Always allowed',
};

/** Does the job of the phone's location task. */
const replayReceiver: ReplayReceiver = {
  isRecording: async () => (await getRuntime(previewServices)).flightRecorder.needsFixes(),
  async deliverFixes(fixes) {
    const { locationSubscription, positionSharer } = await getRuntime(previewServices);
    // The track is dated in the past, and sharing discards old fixes, so it gets a present copy.
    if (positionSharer.needsFixes()) void positionSharer.handleFixes([getReplayFix()]);
    await locationSubscription.deliverFixes(fixes);
  },
};

async function countRecordedFixes(): Promise<number> {
  return (await (await getRuntime(previewServices)).flightRecorder.listFixes()).length;
}

/** As if the user had changed it in Settings and returned to the app. */
function setStatus(status: LocationStatus): void {
  useReplay.setState({ status });
  focusManager.onFocus();
}

// The end-to-end tests run at phone width, where the panel is hidden.
Object.assign(window, { replay: { store: useReplay, selectTrack, setStatus, countRecordedFixes } });

export function LocationSection(): ReactNode {
  const { status, speedFactor, fileName, startedAtMs } = useReplay();
  const [errorMessage, setErrorMessage] = useState('');
  const fileInputRef = useRef<HTMLInputElement>(null);
  const isRunning = startedAtMs !== null;
  useEffect(() => connectReplay(replayReceiver), []);

  async function loadFile(input: HTMLInputElement): Promise<void> {
    const file = input.files?.[0];
    if (!file) return;
    try {
      selectTrack({ name: file.name, text: await file.text() });
      setErrorMessage('');
    } catch (error) {
      setErrorMessage(String(error));
    }
    input.value = '';
  }

  return (
    <section>
      <h2>Replay a flight</h2>
      <input
        ref={fileInputRef}
        hidden
        type="file"
        accept=".csv"
        onChange={(event) => loadFile(event.target)}
      />
      <div className="row">
        {fileName ?? 'Popham to Sandown'}
        {fileName === null ? (
          <button disabled={isRunning} onClick={() => fileInputRef.current?.click()}>
            Open a CSV
          </button>
        ) : (
          <button disabled={isRunning} onClick={() => selectTrack(null)}>
            Remove
          </button>
        )}
      </div>
      {errorMessage && <small role="alert">{errorMessage}</small>}
      <label className="row">
        Speed
        <select
          value={speedFactor}
          onChange={(event) => useReplay.setState({ speedFactor: Number(event.target.value) })}
        >
          {SPEED_FACTORS.map((factor) => (
            <option key={factor} value={factor}>
              {factor === 0 ? 'No GPS' : `${factor}×`}
            </option>
          ))}
        </select>
      </label>
      <label className="row">
        Location access
        <select
          value={status}
          onChange={(event) => setStatus(event.target.value as LocationStatus)}
        >
          {LOCATION_STATUSES.map((value) => (
            <option key={value} value={value}>
              {STATUS_LABELS[value]}
            </option>
          ))}
        </select>
      </label>
      <small>
        {isRunning
          ? 'End the flight and any sharing to choose another track.'
          : 'Press Start flight on the Fly tab to play it. Sharing a position plays it at 1×.'}
      </small>
    </section>
  );
}
