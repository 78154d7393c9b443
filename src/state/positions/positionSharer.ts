import { createStore } from 'zustand';

import { type SharingTarget, useSharingStore } from './sharingStore';
import { hasErrorCode } from '../../utils/api/errors';
import type { Fix } from '../../utils/geo/fixes';
import { convertToReport, type PositionReport } from '../../utils/positions/positions';
import { getPhase, isAtAirfield } from '../../utils/positions/progress';
import { createTaskQueue } from '../../utils/taskQueue';
import { getUkDate } from '../../utils/time/ukTime';
import type { ApiClient } from '../api/client';
import type { LocationConsumer } from '../location/locationSubscription';

export const REPORT_INTERVAL_MS = 15_000;
// The first fix after a start can be a cached one, from wherever the phone was last used.
const MAX_FIX_AGE_MS = 120_000;
const FINAL_ERROR_CODES = ['sharing_ended', 'session_expired', 'not_authenticated'];

interface ReportOutcome {
  isDelivered: boolean;
  timestampMs: number;
}

/** Reports the phone's position for the target in `useSharingStore`. It needs no React tree. */
export class PositionSharer implements LocationConsumer {
  readonly store = createStore<{ lastOutcome: ReportOutcome | null }>(() => ({
    lastOutcome: null,
  }));
  /** Requests run in order, so that a slow report cannot undo a removal. */
  private readonly enqueueRequest = createTaskQueue();
  private lastReportAtMs = 0;

  constructor(private readonly api: ApiClient) {}

  needsFixes(): boolean {
    return useSharingStore.getState().target?.date === getUkDate(Date.now());
  }

  async handleFixes(fixes: Fix[]): Promise<void> {
    const { target, hasFixOutsideDestination } = useSharingStore.getState();
    const fix = fixes.at(-1);
    if (!target || !fix || Date.now() - fix.timestampMs > MAX_FIX_AGE_MS) return;

    const report = convertToReport(fix);
    if (!hasFixOutsideDestination && !isAtAirfield(report, target.destination))
      useSharingStore.setState({ hasFixOutsideDestination: true });
    if (
      target.kind === 'ppr' &&
      hasFixOutsideDestination &&
      getPhase(report, target.destination) === 'arrived'
    )
      return this.clearTarget();

    // The absolute value keeps reports going if the phone's clock is set back.
    if (Math.abs(Date.now() - this.lastReportAtMs) < REPORT_INTERVAL_MS) return;
    this.lastReportAtMs = Date.now();
    await this.sendReport(target, report);
  }

  /** The first report for a new target removes the position shared with the previous one. */
  setTarget(target: SharingTarget): void {
    this.lastReportAtMs = 0;
    this.store.setState({ lastOutcome: null });
    useSharingStore.setState({ target, hasFixOutsideDestination: false, isRemovalPending: false });
  }

  /** Stops reporting at once. Without signal, the removal stays pending. */
  async clearTarget(): Promise<void> {
    if (!useSharingStore.getState().target) return;
    useSharingStore.setState({ target: null, isRemovalPending: true });
    await this.sendPendingRemoval().catch(() => undefined);
  }

  sendPendingRemoval(): Promise<void> {
    return this.enqueueRequest(async () => {
      if (!useSharingStore.getState().isRemovalPending) return;
      await this.api.DELETE('/positions');
      useSharingStore.setState({ isRemovalPending: false });
    });
  }

  /** A failed report is not retried, since the next one supersedes it. */
  private async sendReport(target: SharingTarget, report: PositionReport): Promise<void> {
    const isCurrent = (): boolean => useSharingStore.getState().target === target;
    const body = { ...report, kind: target.kind, contextId: target.contextId };
    try {
      await this.enqueueRequest(async () => {
        if (isCurrent()) await this.api.POST('/positions', { body });
      });
      if (isCurrent()) this.recordOutcome(true);
    } catch (error) {
      if (!isCurrent()) return;
      this.recordOutcome(false);
      if (hasErrorCode(error, ...FINAL_ERROR_CODES)) await this.clearTarget();
    }
  }

  private recordOutcome(isDelivered: boolean): void {
    this.store.setState({ lastOutcome: { isDelivered, timestampMs: Date.now() } });
  }
}
