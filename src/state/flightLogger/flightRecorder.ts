import { createStore } from 'zustand';

import {
  clearRecordingTables,
  insertFixes,
  type Recording,
  selectFixes,
  selectRecording,
  upsertRecording,
} from './recordingTables';
import {
  advanceProgress,
  INITIAL_PROGRESS,
  type Progress,
} from '../../utils/flightDetection/progress';
import type { Fix } from '../../utils/geo/fixes';
import type { Database, Transaction } from '../database/database';
import type { LocationConsumer } from '../location/locationSubscription';

export interface RecorderState {
  recording: Recording | null;
  progress: Progress;
  /** When `progress.lastFix` arrived, by the phone's clock. Null if that was before this launch. */
  lastFixReceivedAtMs: number | null;
  /** The app was terminated during this recording, and the pilot has not resumed or ended it. */
  isInterrupted: boolean;
  hasWriteFailed: boolean;
}

const IDLE_STATE: RecorderState = {
  recording: null,
  progress: INITIAL_PROGRESS,
  lastFixReceivedAtMs: null,
  isInterrupted: false,
  hasWriteFailed: false,
};

/** The recording in SQLite, and its progress in memory. It needs no React tree. */
export class FlightRecorder implements LocationConsumer {
  readonly store = createStore<RecorderState>(() => IDLE_STATE);
  /** A failed write leaves its fixes here for the next one. */
  private unwrittenFixes: Fix[] = [];

  constructor(private readonly database: Database) {}

  async loadRecording(): Promise<void> {
    const recording = await selectRecording(this.database);
    if (!recording) return;
    const progress = (await this.listFixes()).reduce(advanceProgress, INITIAL_PROGRESS);
    this.store.setState({ recording, progress });
    this.store.setState({ isInterrupted: this.needsFixes() });
  }

  async listFixes(): Promise<Fix[]> {
    return (await selectFixes(this.database)).concat(this.unwrittenFixes);
  }

  /** An interrupted recording also takes fixes, since the system can restart the updates itself. */
  needsFixes(): boolean {
    const { recording } = this.store.getState();
    return recording?.mode === 'gps' && recording.endedAtMs === null;
  }

  async handleFixes(fixes: Fix[]): Promise<void> {
    this.unwrittenFixes = this.unwrittenFixes.concat(fixes);
    this.store.setState((state) => {
      const progress = fixes.reduce(advanceProgress, state.progress);
      const hasNewFix = progress.lastFix !== state.progress.lastFix;
      return { progress, lastFixReceivedAtMs: hasNewFix ? Date.now() : state.lastFixReceivedAtMs };
    });
    try {
      await this.database.runTransaction((transaction) => this.writeFixes(transaction));
    } catch (error) {
      this.store.setState({ hasWriteFailed: true });
      throw error;
    }
  }

  /** Does nothing if a recording exists, so a second tap cannot replace one. */
  createRecording(options: Pick<Recording, 'mode' | 'registration'>): Promise<void> {
    return this.database.runTransaction(async (transaction) => {
      if (this.store.getState().recording) return;
      await this.writeRecording(transaction, {
        ...options,
        startedAtMs: Date.now(),
        endedAtMs: null,
        reviewedLegCount: 0,
      });
    });
  }

  async writeUpdate(transaction: Transaction, changes: Partial<Recording>): Promise<void> {
    const { recording } = this.store.getState();
    if (recording) await this.writeRecording(transaction, { ...recording, ...changes });
  }

  async writeRemoval(transaction: Transaction): Promise<void> {
    await clearRecordingTables(transaction);
    transaction.onCommit(() => {
      this.unwrittenFixes = [];
      this.store.setState(IDLE_STATE);
    });
  }

  private async writeRecording(transaction: Transaction, recording: Recording): Promise<void> {
    await upsertRecording(transaction, recording);
    transaction.onCommit(() => this.store.setState({ recording, isInterrupted: false }));
  }

  private async writeFixes(transaction: Transaction): Promise<void> {
    const fixes = this.unwrittenFixes;
    await insertFixes(transaction, fixes);
    transaction.onCommit(() => {
      this.unwrittenFixes = this.unwrittenFixes.slice(fixes.length);
      this.store.setState({ hasWriteFailed: false });
    });
  }
}
